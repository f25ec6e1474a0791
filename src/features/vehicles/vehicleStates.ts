import type { VehicleState, VehicleSummary } from './types';

const STALE_POSITION_THRESHOLD_MS = 5 * 60_000;

type StateCounts = Record<VehicleState, number>;

export function isPositionStale(position: { ts: string }, serverTime: number): boolean {
  return serverTime - Date.parse(position.ts) > STALE_POSITION_THRESHOLD_MS;
}

export function countVehiclesByState(vehicles: VehicleSummary[]): StateCounts {
  const counts = { moving: 0, parked: 0, offline: 0, alarm: 0 };
  for (const { state } of vehicles) counts[state] += 1;
  return counts;
}
