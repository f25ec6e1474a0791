import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../../context/api';
import { queryKeys } from '../../lib/queryKeys';
import { cursorOptions, flattenPages, unwrapData } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import type { AlarmDetail, AlarmFilters, AlarmSummary } from './types';

/** The loaded pages as one list, newest first. */
export function useAlarms(filters: AlarmFilters): UseInfiniteQueryResult<AlarmSummary[]> {
  const api = useApi();
  const { vehicleId, ...otherFilters } = filters;
  return useInfiniteQuery({
    queryKey: queryKeys.alarms.list(vehicleId, otherFilters),
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapData(api.GET('/alarms', { params: { query: { ...filters, cursor } }, signal })),
    ...cursorOptions,
    select: flattenPages,
  });
}

export function useAlarmCounts({
  vehicleId,
  type,
}: AlarmFilters): UseQueryResult<Schemas['AlarmCounts']> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.alarms.counts(vehicleId, type),
    queryFn: ({ signal }) =>
      unwrapData(api.GET('/alarms/counts', { params: { query: { vehicleId, type } }, signal })),
  });
}

export function useUnreadAlarmCount(): UseQueryResult<number> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.alarms.unreadCount,
    queryFn: ({ signal }) => unwrapData(api.GET('/alarms/unread-count', { signal })),
    select: ({ count }) => count,
    refetchOnMount: 'always',
  });
}

export function useAlarm(alarmId: string): UseQueryResult<AlarmDetail> {
  const api = useApi();
  const params = { path: { alarm_id: alarmId } };
  return useQuery({
    queryKey: queryKeys.alarms.detail(alarmId),
    queryFn: ({ signal }) => unwrapData(api.GET('/alarms/{alarm_id}', { params, signal })),
  });
}

/** Finds the alarm in an open list, so that its screen opens at once and without a connection. */
export function useListedAlarm(alarmId: string): AlarmSummary | undefined {
  return useQueryClient()
    .getQueriesData<InfiniteData<{ items: AlarmSummary[] }>>({
      queryKey: queryKeys.alarms.lists,
      type: 'active',
    })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .find(({ id }) => id === alarmId);
}
