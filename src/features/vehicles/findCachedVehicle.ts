import type { QueryClient } from '@tanstack/react-query';

import { queryKeys } from '../../lib/queryKeys';
import { getPositionTime } from './positionTime';
import type { VehicleSummary } from './types';

/** A vehicle appears once for each cached list or file that holds it. */
export function listCachedVehicles(queryClient: QueryClient): VehicleSummary[] {
  return queryClient
    .getQueriesData<VehicleSummary | VehicleSummary[]>({ queryKey: queryKeys.vehicles.all })
    .flatMap(([, data]) => data ?? []);
}

/** Returns the cached copy of the vehicle that has the newest position. */
export function findCachedVehicle(
  queryClient: QueryClient,
  vehicleId: string,
): VehicleSummary | undefined {
  return listCachedVehicles(queryClient)
    .filter(({ id }) => id === vehicleId)
    .sort((first, second) => getPositionTime(second) - getPositionTime(first))[0];
}
