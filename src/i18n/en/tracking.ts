export const tracking = {
  title: 'Live tracking',
  mapLabel: 'Map showing {{plate}} and its trail',
  openFile: 'Open the file of {{plate}}',
  recenter: 'Follow the vehicle',
  useHeadingUp: 'Turn the map with the vehicle',
  useNorthUp: 'Keep north at the top',
  signal: {
    live: 'Live',
    stale: 'Stale',
    offline: 'Offline',
    none: 'No signal',
    connecting: 'Connecting',
  },
  stale: {
    title: 'Position may be stale',
    message: 'Last update: {{time}} ({{age}})',
  },
  refreshFailed: {
    title: 'Couldn’t refresh the position',
    message: 'Trying again every 10 seconds',
  },
  lead: {
    road: {
      heading: 'Heading {{direction}} on',
      moving: 'Moving on',
      parked: 'Parked on',
      lastSeen: 'Last seen on',
    },
    area: {
      heading: 'Heading {{direction}} near',
      moving: 'Moving near',
      parked: 'Parked near',
      lastSeen: 'Last seen near',
    },
  },
  directions: {
    n: 'north',
    ne: 'north-east',
    e: 'east',
    se: 'south-east',
    s: 'south',
    sw: 'south-west',
    w: 'west',
    nw: 'north-west',
  },
  compassPoints: { n: 'N', ne: 'NE', e: 'E', se: 'SE', s: 'S', sw: 'SW', w: 'W', nw: 'NW' },
  speedUnit: 'km/h',
  heading: 'Heading',
  lastUpdate: 'Last update',
  distance: {
    value: '{{distance}} from you',
    show: 'Show my distance',
    title: 'See how far away it is',
    explanation:
      'Sweepline uses your location to show your distance to the vehicle. It stays on this phone.',
    blocked:
      'Location is turned off for Sweepline. Turn it on in Settings to see your distance to the vehicle.',
    allow: 'Use my location',
  },
  navigate: 'Navigate to vehicle',
  noMapApp: {
    title: 'No map app found',
    message: 'Copy {{coordinates}} and paste it into any map or message.',
    copy: 'Copy coordinates',
    copied: 'Coordinates copied',
  },
  noPosition: {
    title: 'Waiting for first signal',
    message: 'The vehicle appears here as soon as its tracker reports a position.',
  },
  noTerminal: {
    title: 'No tracker fitted',
    message: 'An administrator can add a tracker in the vehicle’s file.',
  },
  accessRemoved: {
    title: 'You can no longer see this vehicle',
    message: 'It was deleted, or your access was removed.',
    action: 'Back to map',
  },
} as const;
