import AsyncStorage from '@react-native-async-storage/async-storage';
import { http, HttpResponse, type JsonBodyType } from 'msw';
import { setupServer } from 'msw/native';

import type { Schemas } from '../src/services/api/types';
import { storageKeys } from '../src/services/storageKeys';

export const API_URL = 'http://api.test';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export interface RecordedRequest {
  path: string;
  query: Record<string, string>;
  headers: Headers;
  /** The parsed JSON body, or undefined for any other body. */
  body: unknown;
}

type MockResponse = JsonBodyType | Response;
type Responder = (request: RecordedRequest) => MockResponse | Promise<MockResponse>;

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

export const server = setupServer(
  http.get(`${API_URL}/health`, () => HttpResponse.json({ status: 'ok' })),
  http.get(`${API_URL}/vehicles`, () => HttpResponse.json(buildPage([]))),
  http.get(`${API_URL}/sos-calls`, () => HttpResponse.json(buildPage([]))),
  http.get(`${API_URL}/:topic/unread-count`, () => HttpResponse.json({ count: 0 })),
  http.get(`${API_URL}/me`, async () =>
    HttpResponse.json(JSON.parse((await AsyncStorage.getItem(storageKeys.user)) ?? 'null')),
  ),
);

/**
 * Responds to `path` (which may have `:parameters`) with JSON, or with status 204 if `response` is
 * omitted. Returns the list to which each matching request is appended.
 */
export function mockRoute(
  method: Method,
  path: string,
  response?: Responder | Record<string, unknown> | unknown[] | null,
) {
  const requests: RecordedRequest[] = [];
  server.use(
    http[method](`${API_URL}${path}`, async ({ request }) => {
      const url = new URL(request.url);
      const isJson = request.headers.get('Content-Type') === 'application/json';
      const recordedRequest = {
        path: url.pathname,
        query: Object.fromEntries(url.searchParams),
        headers: request.headers,
        body: isJson ? await request.json() : undefined,
      };
      requests.push(recordedRequest);
      const result = typeof response === 'function' ? await response(recordedRequest) : response;
      if (result instanceof Response) return result;
      return result === undefined ? new Response(null, { status: 204 }) : HttpResponse.json(result);
    }),
  );
  return requests;
}

export function mockRouteError(
  method: Method,
  path: string,
  status: number,
  code: Schemas['ErrorCode'],
  fieldErrors?: Schemas['FieldError'][],
) {
  return mockRoute(method, path, () =>
    HttpResponse.json({ code, message: `Mock error with code=${code}`, fieldErrors }, { status }),
  );
}

export function mockNetworkError(method: Method, path: string) {
  return mockRoute(method, path, () => HttpResponse.error());
}

/** Fails every request until the returned function is called. */
export function mockServerOutage() {
  let isActive = true;
  server.use(http.all(`${API_URL}/*`, () => (isActive ? HttpResponse.error() : undefined)));
  return () => {
    isActive = false;
  };
}
