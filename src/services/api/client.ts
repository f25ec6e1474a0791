import createClient, { type Client } from 'openapi-fetch';

import { syncServerClock } from '../../lib/serverClock';
import type { ConnectivityMonitor } from '../ConnectivityMonitor';
import { ApiError, isConnectionError } from './errors';
import type { paths } from './schema';
import { sendRequest } from './sendRequest';

/** Every method rejects with an `ApiError` unless the response status is 2xx. */
export type ApiClient = Client<paths>;

interface ApiClientOptions {
  baseUrl: string;
  token?: string | null;
  connectivity?: ConnectivityMonitor;
  /** Called when the server no longer accepts `token`. */
  onTokenRejected?: (token: string) => void;
}

export function buildAuthorizationHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { baseUrl, token = null, connectivity, onTokenRejected } = options;
  const client = createClient<paths>({
    baseUrl,
    headers: buildAuthorizationHeaders(token),
    fetch: sendRequest,
  });
  client.use({
    onError({ error }) {
      if (isConnectionError(error)) connectivity?.recordFailure();
    },
    async onResponse({ response }) {
      const serverTime = response.headers.get('Date');
      if (serverTime) syncServerClock(serverTime);

      const error = response.ok ? null : new ApiError(response.status, await response.json());
      if (error?.code === 'service_unavailable') connectivity?.recordFailure();
      else connectivity?.recordResponse();
      if (error?.code === 'unauthenticated' && token) onTokenRejected?.(token);
      if (error) throw error;
    },
  });
  return client;
}

/** Resolves to the body of a response that always has one. */
export async function unwrapData<Data>(
  request: Promise<{ data?: Data; response: Response }>,
): Promise<Data> {
  const { data, response } = await request;
  if (data === undefined) throw new Error(`Response with status=${response.status} has no body`);
  return data;
}

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Follows `nextCursor` to the end of a paginated list. */
export async function fetchAllPages<Item>(
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

/** Options of `useInfiniteQuery` for a paginated list. */
export const cursorOptions = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Page<unknown>) => page.nextCursor,
};

export function flattenPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap((page) => page.items);
}
