import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../../context/api';
import { queryKeys } from '../../lib/queryKeys';
import { unwrapData } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';

export type ShareMember = Schemas['ShareMemberSchema'];

export interface Share extends Pick<Schemas['ShareMemberList'], 'maxMemberCount'> {
  /** Null if the vehicle has no valid code. */
  code: Schemas['ShareCodeSchema'] | null;
  members: ShareMember[];
}

export function useShare(vehicleId: string): UseQueryResult<Share> {
  const api = useApi();

  return useQuery({
    queryKey: queryKeys.share(vehicleId),
    queryFn: async ({ signal }) => {
      const options = { params: { path: { vehicle_id: vehicleId } }, signal };
      const [code, { items, maxMemberCount }] = await Promise.all([
        unwrapData(api.GET('/vehicles/{vehicle_id}/share-codes/current', options)),
        unwrapData(api.GET('/vehicles/{vehicle_id}/members', options)),
      ]);
      return { code, members: items, maxMemberCount };
    },
  });
}

/** The new code replaces the vehicle's previous code. */
export function useCreateShareCode(vehicleId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async () => {
      const params = { path: { vehicle_id: vehicleId } };
      const code = await unwrapData(api.POST('/vehicles/{vehicle_id}/share-codes', { params }));
      queryClient.setQueryData<Share>(
        queryKeys.share(vehicleId),
        (share) => share && { ...share, code },
      );
    },
  });
}

/** The mutation takes a user ID. With the current user's ID, it leaves the share. */
export function useDeleteMember(
  vehicleId: string,
  onSuccess: () => unknown,
): UseMutationResult<void, Error, string> {
  const api = useApi();

  return useMutation({
    mutationFn: async (userId) => {
      const params = { path: { vehicle_id: vehicleId, user_id: userId } };
      await api.DELETE('/vehicles/{vehicle_id}/members/{user_id}', { params });
    },
    onSuccess,
  });
}
