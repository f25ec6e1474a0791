export const home = {
  mapLabel: 'Map of your vehicles',
  welcome: 'Welcome, {{name}}',
  vehicleCount_one: '{{count}} vehicle',
  vehicleCount_other: '{{count}} vehicles',
  sharedWithYou: 'Shared with you',
  alarms: 'Alarms',
  unreadAlarms: 'Alarms, {{count}} unread',
  fitFleet: 'Show all vehicles',
  noneOnMap: 'No vehicles to show on the map',
  details: 'Details',
  nearbyVehicles: 'Vehicles here',
} as const;
