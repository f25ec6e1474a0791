import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../../context/api';
import { queryKeys } from '../../lib/queryKeys';
import { unwrapData } from '../../services/api/client';
import type { Period } from './period';
import type { Playback } from './types';

export function usePlayback(vehicleId: string, period: Period): UseQueryResult<Playback> {
  const api = useApi();
  const query = { start: period.start.toISOString(), end: period.end.toISOString() };
  const params = { path: { vehicle_id: vehicleId }, query };
  return useQuery({
    queryKey: queryKeys.playback(vehicleId, query.start, query.end),
    queryFn: ({ signal }) =>
      unwrapData(api.GET('/vehicles/{vehicle_id}/playback', { params, signal })),
  });
}
