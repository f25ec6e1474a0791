import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../../context/api';
import { queryKeys } from '../../lib/queryKeys';
import { fetchAllPages, unwrapData } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';

const PAGE_SIZE = 1_000;

export type Driver = Schemas['DriverSchema'];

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

export function useRemoveDriver(driverId: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () =>
      api.DELETE('/drivers/{driver_id}', { params: { path: { driver_id: driverId } } }),
    onSuccess: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: queryKeys.drivers }),
        queryClient.invalidateQueries({ queryKey: queryKeys.vehicles.all }),
      ]),
  });
}
