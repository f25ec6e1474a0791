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

interface DriverRequests {
  createInvitation: () => Promise<DriverInvitation>;
  /** Resolves once the driver list has been refetched. */
  removeDriver: (driverId: string) => Promise<void>;
}

export function useDriverRequests(): DriverRequests {
  const api = useApi();
  const queryClient = useQueryClient();

  return {
    createInvitation: () => unwrapData(api.POST('/driver-invitations')),
    async removeDriver(driverId) {
      await api.DELETE('/drivers/{driver_id}', { params: { path: { driver_id: driverId } } });
      void queryClient.invalidateQueries({ queryKey: queryKeys.vehicles.all });
      await queryClient.invalidateQueries({ queryKey: queryKeys.drivers });
    },
  };
}
