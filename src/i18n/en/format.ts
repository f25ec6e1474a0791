export const format = {
  /** date-fns format patterns. */
  patterns: {
    time24: 'H:mm',
    time12: 'h:mm a',
    date: 'd MMM',
    dateWithYear: 'd MMM yyyy',
  },
  today: 'today',
  yesterday: 'yesterday',
  dayAndTime: '{{day}}, {{time}}',
  justNow: 'just now',
  ago: '{{duration}} ago',
  seconds: '{{count}} s',
  minutes: '{{count}} min',
  hours: '{{count}} h',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  meters: '{{value}} m',
  kilometers: '{{value}} km',
  speed: '{{value}} km/h',
  voltage: '{{value}} V',
} as const;
