import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useApi } from '../../context/api';
import { queryKeys } from '../../lib/queryKeys';
import { getServerTime } from '../../lib/serverClock';
import { unwrapData } from '../../services/api/client';
import { isNotFoundError } from '../../services/api/errors';
import type { Schemas } from '../../services/api/types';
import { extendTrail } from './trail';

export const POLL_INTERVAL_MS = 10_000;

type TrackResponse = Schemas['TrackResponse'];

/**
 * Polls a vehicle while `isEnabled`. The result is the newest response, except that `positions`
 * holds every position since the hook mounted.
 */
export function useTrackPoll(vehicleId: string, isEnabled: boolean): UseQueryResult<TrackResponse> {
  const api = useApi();
  const [mountedAt] = useState(() => new Date(getServerTime()).toISOString());

  return useQuery({
    queryKey: queryKeys.tracking(vehicleId),
    queryFn: async ({ client, queryKey, signal }) => {
      let trail = client.getQueryData<TrackResponse>(queryKey)?.positions ?? [];
      let response: TrackResponse;
      do {
        const afterTs = trail.at(-1)?.ts ?? mountedAt;
        const params = { path: { vehicle_id: vehicleId }, query: { afterTs } };
        response = await unwrapData(api.GET('/vehicles/{vehicle_id}/track', { params, signal }));
        trail = extendTrail(trail, response.positions);
      } while (response.hasMore);
      return { ...response, positions: extendTrail(trail, [response.vehicle.position]) };
    },
    enabled: isEnabled,
    refetchInterval: ({ state }) => !isNotFoundError(state.error) && POLL_INTERVAL_MS,
    staleTime: 0,
    gcTime: 0,
  });
}
