import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useServerMessage } from '../../context/socket';
import { queryKeys } from '../../lib/queryKeys';
import type { VehicleDetail, VehicleStatusUpdate, VehicleSummary } from '../vehicles/types';
import { extendTrail, isLater, type Position } from './trail';
import { useTrackPoll } from './useTrackPoll';

export interface Track {
  /** A cached summary until the first poll succeeds. */
  vehicle: VehicleSummary | VehicleDetail | undefined;
  /** Every position since the screen opened, oldest first. */
  trail: Position[];
  hasServerResponse: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** What the poll or the socket has delivered so far. */
interface Report {
  vehicle: VehicleStatusUpdate;
  serverTime: string;
  positions: Position[];
}

/** Compares positions first, since a slow response can be sent later and still be older. */
function isNewerReport(report: Report, other: Report): boolean {
  const getPositionTime = ({ vehicle }: Report) =>
    vehicle.position ? Date.parse(vehicle.position.ts) : 0;
  const differenceMs =
    getPositionTime(report) - getPositionTime(other) ||
    Date.parse(report.serverTime) - Date.parse(other.serverTime);
  return differenceMs > 0;
}

function findCachedVehicle(
  queryClient: QueryClient,
  vehicleId: string,
): VehicleSummary | undefined {
  return queryClient
    .getQueriesData<VehicleSummary | VehicleSummary[]>({ queryKey: queryKeys.vehicles.all })
    .flatMap(([, data]) => data ?? [])
    .find(({ id }) => id === vehicleId);
}

/**
 * Merges the poll and the socket while `isActive`. Socket updates stay out of the poll's query:
 * they can skip positions, and each write to the query would restart its interval.
 */
export function useTrack(vehicleId: string, isActive: boolean): Track {
  const queryClient = useQueryClient();
  const { data: poll, error, refetch } = useTrackPoll(vehicleId, isActive);
  const [cachedVehicle] = useState(() => findCachedVehicle(queryClient, vehicleId));
  const [socket, setSocket] = useState<Report>();

  useServerMessage('vehicleUpdates', ({ updates, serverTime }) => {
    const status = updates.find(({ id }) => id === vehicleId);
    if (!status || !isActive) return;
    setSocket((previous) => {
      const positions = extendTrail(previous?.positions ?? [], [status.position]);
      const isUnpolled = (position: Position) => isLater(position, poll?.positions.at(-1));
      return { vehicle: status, serverTime, positions: positions.filter(isUnpolled) };
    });
  });

  useServerMessage('accessChanged', () => {
    if (isActive) void refetch();
  });

  const vehicle = useMemo(() => {
    const baseVehicle = poll?.vehicle ?? cachedVehicle;
    if (!baseVehicle || !socket || (poll && isNewerReport(poll, socket))) return baseVehicle;
    return { ...baseVehicle, ...socket.vehicle };
  }, [poll, cachedVehicle, socket]);

  const trail = useMemo(
    () => extendTrail(poll?.positions ?? [], socket?.positions ?? []),
    [poll?.positions, socket?.positions],
  );

  return { vehicle, trail, hasServerResponse: Boolean(poll ?? socket), error, refetch };
}
