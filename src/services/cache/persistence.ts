import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type DehydrateOptions, partialMatchKey, type QueryKey } from '@tanstack/react-query';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';
import { millisecondsInWeek } from 'date-fns/constants';

import { queryKeys } from '../../lib/queryKeys';
import { storageKeys } from '../storageKeys';

type PersistedQuery = PersistedClient['clientState']['queries'][number];

/** Android's AsyncStorage cannot read a larger value. */
export const MAX_CACHE_BYTES = 2_000_000;
export const CACHE_WRITE_INTERVAL_MS = 5_000;
export const MAX_QUERY_AGE_MS = millisecondsInWeek;

/** Key prefixes of the queries that survive a restart, in descending priority. */
export const PERSISTED_QUERY_KEYS: QueryKey[] = [
  queryKeys.vehicles.fleet,
  queryKeys.sos.all,
  queryKeys.notices.all,
  queryKeys.vehicles.details,
  queryKeys.alarms.all,
  queryKeys.drivers,
  queryKeys.geofences,
];

function findPriorityIndex(queryKey: QueryKey): number {
  return PERSISTED_QUERY_KEYS.findIndex((prefix) => partialMatchKey(queryKey, prefix));
}

export const dehydrateOptions: DehydrateOptions = {
  // The default also requires status=success, which would drop a query whose refetch failed.
  shouldDehydrateQuery: ({ queryKey, state }) =>
    state.data !== undefined &&
    Date.now() - state.dataUpdatedAt <= MAX_QUERY_AGE_MS &&
    findPriorityIndex(queryKey) >= 0,
  shouldDehydrateMutation: () => false,
};

function comparePriority(first: PersistedQuery, second: PersistedQuery): number {
  return (
    findPriorityIndex(first.queryKey) - findPriorityIndex(second.queryKey) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

/** A restored query has no error, and is refetched when it is first used. */
function resetQueryStatus(query: PersistedQuery): PersistedQuery {
  const status = { status: 'success', error: null, fetchFailureReason: null } as const;
  return { ...query, state: { ...query.state, ...status, isInvalidated: true } };
}

function countJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

/** Leaves out the queries of lowest priority that do not fit in `MAX_CACHE_BYTES`. */
export function serializeCache(client: PersistedClient): string {
  const queries: PersistedQuery[] = [];
  const boundedClient = { ...client, clientState: { mutations: [], queries } };
  let remainingBytes = MAX_CACHE_BYTES - countJsonBytes(boundedClient);
  for (const query of client.clientState.queries.map(resetQueryStatus).sort(comparePriority)) {
    const byteCount = countJsonBytes(query) + ','.length;
    if (byteCount <= remainingBytes) {
      queries.push(query);
      remainingBytes -= byteCount;
    }
  }
  return JSON.stringify(boundedClient);
}

export function createCachePersister(): Persister {
  return createAsyncStoragePersister({
    storage: AsyncStorage,
    key: storageKeys.queryCache,
    throttleTime: CACHE_WRITE_INTERVAL_MS,
    serialize: serializeCache,
  });
}
