import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { compareAsc } from 'date-fns/compareAsc';
import { compareDesc } from 'date-fns/compareDesc';

import { useApi } from '../../context/api';
import { useCurrentUser } from '../../context/authentication';
import { queryKeys } from '../../lib/queryKeys';
import { cursorOptions, fetchAllPages, flattenPages, unwrapData } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { getRetryInterval } from '../sos/queries';
import type { SosCall } from '../sos/types';

function isWaiting(call: SosCall): boolean {
  return call.state === 'sent';
}

/** Unacknowledged calls, oldest first; then the others, most recently acknowledged first. */
function sortByUrgency(calls: SosCall[]): SosCall[] {
  return [...calls].sort((first, second) => {
    if (first.acknowledgedAt && second.acknowledgedAt) {
      return compareDesc(first.acknowledgedAt, second.acknowledgedAt);
    }
    if (first.state === second.state) return compareAsc(first.triggeredAt, second.triggeredAt);
    return isWaiting(first) ? -1 : 1;
  });
}

/** Sends no request unless the user is an administrator. */
export function useOpenCalls(): UseQueryResult<SosCall[]> {
  const api = useApi();
  const { role } = useCurrentUser();

  return useQuery({
    queryKey: queryKeys.sos.open,
    queryFn: ({ signal }) =>
      fetchAllPages((cursor) =>
        unwrapData(api.GET('/sos-calls', { params: { query: { state: 'open', cursor } }, signal })),
      ),
    select: sortByUrgency,
    refetchInterval: getRetryInterval,
    enabled: role === 'admin',
  });
}

/** The calls that nobody has acknowledged, oldest first. */
export function useWaitingCalls(): SosCall[] {
  return useOpenCalls().data?.filter(isWaiting) ?? [];
}

export function useResolvedCalls(): UseInfiniteQueryResult<SosCall[]> {
  const api = useApi();

  return useInfiniteQuery({
    queryKey: queryKeys.sos.resolved,
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapData(
        api.GET('/sos-calls', { params: { query: { state: 'resolved', cursor } }, signal }),
      ),
    ...cursorOptions,
    select: flattenPages,
  });
}

export function useReachability(): UseQueryResult<Schemas['SosReachability']> {
  const api = useApi();

  return useQuery({
    queryKey: queryKeys.sos.reachability,
    queryFn: ({ signal }) => unwrapData(api.GET('/sos-calls/reachability', { signal })),
  });
}

export function useCallAction(
  action: 'acknowledge' | 'resolve',
): UseMutationResult<SosCall, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (callId) => {
      const params = { path: { call_id: callId } };
      return unwrapData(api.POST(`/sos-calls/{call_id}/${action}`, { params }));
    },
    // An error can mean that a colleague has handled the call, so it refetches too.
    onSettled: () => queryClient.invalidateQueries({ queryKey: queryKeys.sos.all }),
  });
}
