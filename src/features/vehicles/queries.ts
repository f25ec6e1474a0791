import { skipToken, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../../context/api';
import { useCurrentUser } from '../../context/authentication';
import { queryKeys } from '../../lib/queryKeys';
import { fetchAllPages, unwrapData } from '../../services/api/client';
import { findCachedVehicle } from './findCachedVehicle';
import type { VehicleDetail, VehicleSummary } from './types';
import { clearLostVehicles, shareUnchangedVehicles } from './vehicleCache';

const FLEET_PAGE_SIZE = 2_000;

/** Every vehicle that the user can see; for an officer, the recently tracked vehicles. */
export function useFleet(): UseQueryResult<VehicleSummary[]> {
  const api = useApi();
  const { role } = useCurrentUser();

  return useQuery({
    queryKey: queryKeys.vehicles.fleet,
    queryFn: async ({ client, signal }) => {
      const vehicles = await fetchAllPages((cursor) => {
        const query = { recent: true, limit: FLEET_PAGE_SIZE, cursor };
        return unwrapData(api.GET('/vehicles', { params: { query }, signal }));
      });
      // An officer can also see the vehicles that are not in this list.
      if (role !== 'officer') clearLostVehicles(client, vehicles);
      return vehicles;
    },
    structuralSharing: shareUnchangedVehicles,
  });
}

/** Sends no request while `vehicleId` is undefined. */
export function useVehicle(vehicleId: string | undefined): UseQueryResult<VehicleDetail> {
  const api = useApi();

  return useQuery({
    queryKey: queryKeys.vehicles.detail(vehicleId ?? ''),
    queryFn: vehicleId
      ? ({ signal }) => {
          const params = { path: { vehicle_id: vehicleId } };
          return unwrapData(api.GET('/vehicles/{vehicle_id}', { params, signal }));
        }
      : skipToken,
  });
}

/** Reads the vehicle from the cache, without a request or a subscription. */
export function useCachedSummary(vehicleId: string): VehicleSummary | undefined {
  return findCachedVehicle(useQueryClient(), vehicleId);
}
