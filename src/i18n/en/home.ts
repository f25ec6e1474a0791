export const home = {
  mapLabel: 'Map of your vehicles',
  welcome: 'Welcome, {{name}}',
  vehicleCount: '{{count}} vehicles',
  recentCount: '{{count}} recently tracked',
  alarms: 'Alarms',
  unreadAlarms: 'Alarms, {{count}} unread',
  fitFleet: 'Fit the map to the vehicles',
  noneInState: 'Nothing to show for this filter',
  noPositions: 'Vehicles appear on the map with their first signal',
  clearFilter: 'Show all',
  details: 'Details',
  nearbyVehicles: 'Vehicles here',
} as const;
