import { isPositionStale } from '../vehicles/vehicleStates';
import type { Position } from './trail';

const MIN_MOVING_SPEED_KMH = 3;

export type Motion = 'moving' | 'parked' | 'stale';

/** Uses the position rather than the vehicle's state, because the `alarm` state hides motion. */
export function getMotion(position: Position, serverTime: number): Motion {
  if (isPositionStale(position, serverTime)) return 'stale';
  return (position.speedKmh ?? 0) >= MIN_MOVING_SPEED_KMH ? 'moving' : 'parked';
}
