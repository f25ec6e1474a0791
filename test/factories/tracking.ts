import type { Position } from '../../src/features/tracking/trail';
import type { VehicleDetail } from '../../src/features/vehicles/types';
import type { Schemas } from '../../src/services/api/types';
import { buildPastTimestamp } from '../clock';
import { buildPosition, buildVehicleDetail } from './vehicles';

/** The position `seconds` after the start of the test. Its longitude is also `seconds`. */
export function buildPositionAt(seconds: number, overrides: Partial<Position> = {}) {
  return buildPosition({ ts: buildPastTimestamp(-seconds), lng: seconds, lat: 1, ...overrides });
}

export function buildTrackResponse(
  positions: Position[],
  overrides: Partial<VehicleDetail> = {},
): Schemas['TrackResponse'] {
  return {
    vehicle: buildVehicleDetail({ position: positions.at(-1) ?? null, ...overrides }),
    positions,
    hasMore: false,
    serverTime: new Date().toISOString(),
  };
}
