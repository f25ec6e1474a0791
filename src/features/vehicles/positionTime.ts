import { useConnectivity } from '../../context/connectivity';
import { formatAge, formatRelativeTime, formatTimestamp } from '../../lib/formatTime';
import { useServerTime } from '../../lib/serverClock';
import type { VehicleSummary } from './types';

const CLOCK_INTERVAL_MS = 15_000;

/** Epoch milliseconds, or 0 if the vehicle has no position. */
export function getPositionTime({ position }: Pick<VehicleSummary, 'position'>): number {
  return position ? Date.parse(position.ts) : 0;
}

/** "3 s ago" or "7 min ago". */
export function formatPositionAge(position: { ts: string }, serverTime: number): string {
  return formatAge((serverTime - Date.parse(position.ts)) / 1000);
}

/** The time of the vehicle's position, for a list row. */
export function usePositionTimeText({ position }: VehicleSummary): string | undefined {
  const serverTime = useServerTime(CLOCK_INTERVAL_MS);
  // "Just now" would make a cached position look live.
  const formatPositionTime = useConnectivity().isOnline ? formatRelativeTime : formatTimestamp;
  return position ? formatPositionTime(position.ts, serverTime) : undefined;
}
