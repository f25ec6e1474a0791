import { isPositionStale } from '../vehicles/vehicleStates';
import type { Track } from './useTrack';

/** How current the shown position is. */
export type Signal = 'live' | 'connecting' | 'stale' | 'offline' | 'none';

export function getSignal(track: Track, isOnline: boolean, serverTime: number): Signal {
  const position = track.vehicle?.position;
  if (!isOnline) return 'offline';
  if (!track.hasServerResponse || track.error) return 'connecting';
  if (!position) return 'none';
  return isPositionStale(position, serverTime) ? 'stale' : 'live';
}
