import type { Geofence } from '../../src/features/geofences/queries';
import type { Coordinate } from '../../src/services/device/map';

export const SOUTH_WEST: Coordinate = [-87.65, 41.87];
export const SOUTH_EAST: Coordinate = [-87.63, 41.87];
export const NORTH_EAST: Coordinate = [-87.63, 41.89];
export const NORTH_WEST: Coordinate = [-87.65, 41.89];
export const RECTANGLE = [SOUTH_WEST, SOUTH_EAST, NORTH_EAST, NORTH_WEST];

export function buildGeofence(overrides: Partial<Geofence> = {}): Geofence {
  return { id: 'geofence-1', name: 'Near North', polygon: RECTANGLE, vehicles: [], ...overrides };
}
