import { useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useServerMessage } from '../../context/socket';
import { isNotFoundError } from '../../services/api/errors';
import { findCachedVehicle } from '../vehicles/findCachedVehicle';
import { getPositionTime } from '../vehicles/positionTime';
import type { VehicleDetail, VehicleStatusUpdate, VehicleSummary } from '../vehicles/types';
import { extendTrail, isLater, type Position } from './trail';
import { useTrackPoll } from './useTrackPoll';

export interface Track {
  /** A cached summary until the first poll succeeds. */
  vehicle: VehicleSummary | VehicleDetail | undefined;
  /** Every position since the screen opened, oldest first. */
  trail: Position[];
  hasServerResponse: boolean;
  /** True from a 404 response until a poll succeeds. */
  isAccessLost: boolean;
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
  const differenceMs =
    getPositionTime(report.vehicle) - getPositionTime(other.vehicle) ||
    Date.parse(report.serverTime) - Date.parse(other.serverTime);
  return differenceMs > 0;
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

  // A refetch clears `error`, which must not restore the cached position.
  const [wasAccessLost, setWasAccessLost] = useState(false);
  const isAccessLost = isNotFoundError(error) || (wasAccessLost && !poll);
  if (isAccessLost !== wasAccessLost) setWasAccessLost(isAccessLost);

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

  const hasServerResponse = Boolean(poll ?? socket);
  return { vehicle, trail, hasServerResponse, isAccessLost, error, refetch };
}
