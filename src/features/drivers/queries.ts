import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../../context/api';
import { queryKeys } from '../../lib/queryKeys';
import { fetchAllPages, unwrapData } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';

const PAGE_SIZE = 1_000;

export type Driver = Schemas['DriverSchema'];
export type DriverInvitation = Schemas['DriverInvitationSchema'];

export function useDrivers(): UseQueryResult<Driver[]> {
  const api = useApi();

  return useQuery({
    queryKey: queryKeys.drivers,
    queryFn: ({ signal }) =>
      fetchAllPages((cursor) => {
        const query = { limit: PAGE_SIZE, cursor };
        return unwrapData(api.GET('/drivers', { params: { query }, signal }));
      }),
  });
}

/** Writes resolve once the driver list has been refetched. */
interface DriverRequests {
  createInvitation: () => Promise<DriverInvitation>;
  assignVehicle: (driverId: string, vehicleId: string) => Promise<void>;
  removeDriver: (driverId: string) => Promise<void>;
}

export function useDriverRequests(): DriverRequests {
  const api = useApi();
  const queryClient = useQueryClient();

  function refetchLists(): Promise<void> {
    void queryClient.invalidateQueries({ queryKey: queryKeys.vehicles.all });
    return queryClient.invalidateQueries({ queryKey: queryKeys.drivers });
  }

  return {
    createInvitation: () => unwrapData(api.POST('/driver-invitations')),
    async assignVehicle(driverId, vehicleId) {
      const params = { path: { vehicle_id: vehicleId } };
      await api.PATCH('/vehicles/{vehicle_id}', { params, body: { driverId } });
      await refetchLists();
    },
    async removeDriver(driverId) {
      await api.DELETE('/drivers/{driver_id}', { params: { path: { driver_id: driverId } } });
      await refetchLists();
    },
  };
}
