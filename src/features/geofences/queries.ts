import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../../context/api';
import { queryKeys } from '../../lib/queryKeys';
import { fetchAllPages, unwrapData } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';

export type Geofence = Schemas['GeofenceSchema'];

export function useGeofences(): UseQueryResult<Geofence[]> {
  const api = useApi();

  return useQuery({
    queryKey: queryKeys.geofences,
    queryFn: ({ signal }) =>
      fetchAllPages((cursor) =>
        unwrapData(api.GET('/geofences', { params: { query: { cursor } }, signal })),
      ),
  });
}

interface GeofenceRequests {
  createGeofence: (body: Schemas['GeofenceCreate']) => Promise<string>;
  updateGeofence: (geofenceId: string, body: Schemas['GeofenceUpdate']) => Promise<void>;
  deleteGeofence: (geofenceId: string) => Promise<void>;
}

/** Each request resolves once the geofence list has been refetched. */
export function useGeofenceRequests(): GeofenceRequests {
  const api = useApi();
  const queryClient = useQueryClient();
  const refetchGeofences = () => queryClient.invalidateQueries({ queryKey: queryKeys.geofences });

  return {
    async createGeofence(body) {
      const { id } = await unwrapData(api.POST('/geofences', { body }));
      await refetchGeofences();
      return id;
    },
    async updateGeofence(geofenceId, body) {
      const params = { path: { geofence_id: geofenceId } };
      await api.PATCH('/geofences/{geofence_id}', { params, body });
      void queryClient.invalidateQueries({ queryKey: queryKeys.vehicles.details });
      await refetchGeofences();
    },
    async deleteGeofence(geofenceId) {
      const params = { path: { geofence_id: geofenceId } };
      await api.DELETE('/geofences/{geofence_id}', { params });
      await refetchGeofences();
    },
  };
}
