export const navigation = {
  tabs: {
    Home: 'Map',
    Vehicles: 'Vehicles',
    PlateSearch: 'Vehicles',
    Sos: 'SOS',
    SosDesk: 'SOS desk',
    Notices: 'Notices',
    Me: 'Me',
  },
  tabWithBadge: '{{label}}, {{count}} waiting',
  connectivity: {
    phoneOffline: 'Offline since {{time}}',
    serverUnreachable: 'Server unreachable since {{time}}',
    savedPositions: 'Showing saved positions',
    savedData: 'Showing what was last saved',
    readOnly: 'Showing what was last saved. Reconnect to make changes.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Sweepline hit a problem on this screen.',
    restart: 'Restart Sweepline',
  },
} as const;
