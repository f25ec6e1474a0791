export const plateSearch = {
  title: 'Find a vehicle',
  hint: 'Type {{count}} or more characters of the plate',
  placeholder: 'Search by plate',
  matchCount_one: '{{count}} match',
  matchCount_other: '{{count}} matches',
  truncated: 'First {{count}} matches. Type more to narrow them down.',
  trackPlate: 'Track {{plate}}',
  trackAgain: 'Track {{plate}} again',
  recent: 'Recently tracked',
  offline: 'Recent vehicles show their saved positions',
  start: {
    title: 'Track any vehicle',
    message: 'Any part of the plate will do. Spaces and hyphens don’t matter.',
  },
  noMatch: {
    title: 'No plate matches “{{plateKey}}”',
    message: 'Check the characters, or try a shorter part of the plate.',
  },
} as const;
