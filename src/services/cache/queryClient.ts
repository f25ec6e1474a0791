import { QueryCache, QueryClient } from '@tanstack/react-query';

import { isNotFoundError } from '../api/errors';
import { PERSISTED_QUERY_KEYS } from './persistence';

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        // A failed refetch keeps its data, unless the user may no longer see that data.
        if (isNotFoundError(error)) query.setState({ data: undefined });
      },
    }),
    defaultOptions: {
      // The reported network state can be wrong, so requests are always attempted. A failure shows
      // at once, and the query is refetched when the server responds again.
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true, staleTime: 10_000 },
      mutations: { networkMode: 'always' },
    },
  });
  for (const queryKey of PERSISTED_QUERY_KEYS) {
    queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
  }
  return queryClient;
}
