import { HttpResponse } from 'msw';

import {
  API_URL,
  buildPage,
  mockNetworkError,
  mockRoute,
  mockRouteError,
} from '../../../../test/server';
import { getServerTime } from '../../../lib/serverClock';
import { ConnectivityMonitor } from '../../ConnectivityMonitor';
import { createApiClient, fetchAllPages, unwrapData } from '../client';

const api = createApiClient({ baseUrl: API_URL, token: 'token-1' });

it('sends the token as a bearer header', async () => {
  const requests = mockRoute('get', '/me', {});

  await api.GET('/me');

  expect(requests[0]?.headers.get('Authorization')).toBe('Bearer token-1');
});

it('encodes reserved characters in a query parameter', async () => {
  const requests = mockRoute('get', '/vehicles', buildPage([]));

  await api.GET('/vehicles', { params: { query: { plate: '沪A&state=#+' } } });

  expect(requests[0]?.query).toEqual({ plate: '沪A&state=#+' });
});

it('rejects with the status, code and field errors of an error response', async () => {
  const fieldErrors = [{ field: 'plate', code: 'plate_taken' as const, message: 'Duplicate' }];
  mockRouteError('get', '/me', 409, 'plate_taken', fieldErrors);

  await expect(api.GET('/me')).rejects.toMatchObject({
    status: 409,
    code: 'plate_taken',
    fieldErrors,
  });
});

it('rejects with code=network when the connection fails', async () => {
  mockNetworkError('get', '/me');

  await expect(api.GET('/me')).rejects.toMatchObject({ status: 0, code: 'network' });
});

it.each(['', '{"name":"Da'])(
  'rejects with code=network for the truncated body %j',
  async (body) => {
    const headers = { 'Content-Type': 'application/json' };
    mockRoute('get', '/me', () => new Response(body, { headers }));

    await expect(api.GET('/me')).rejects.toMatchObject({ status: 0, code: 'network' });
  },
);

it('accepts status=204 with a JSON content type and no body', async () => {
  const headers = { 'Content-Type': 'application/json' };
  mockRoute('post', '/auth/logout', () => new Response(null, { status: 204, headers }));

  const { response } = await api.POST('/auth/logout');

  expect(response.status).toBe(204);
});

it('rejects with code=timeout after 15 seconds', async () => {
  mockRoute('get', '/me', () => new Promise(() => undefined));

  const request = api.GET('/me');
  jest.advanceTimersByTime(15_000);

  await expect(request).rejects.toMatchObject({ code: 'timeout' });
});

it.each([200, 401, 404, 502])(
  'treats an HTML page with status=%d as no response',
  async (status) => {
    mockRoute('get', '/me', () => HttpResponse.html('<h1>Proxy</h1>', { status }));

    await expect(api.GET('/me')).rejects.toMatchObject({ status: 0, code: 'unexpectedResponse' });
  },
);

it('does not count a cancelled request as a connection failure', async () => {
  mockRoute('get', '/me', () => new Promise(() => undefined));
  const connectivity = new ConnectivityMonitor();
  const controller = new AbortController();
  const client = createApiClient({ baseUrl: API_URL, connectivity });

  const request = client.GET('/me', { signal: controller.signal });
  controller.abort();
  await request.catch(() => undefined);

  expect(connectivity.getSnapshot().status).toBe('online');
});

it.each([
  [503, 'service_unavailable', 'serverUnreachable'],
  [500, 'internal_error', 'online'],
] as const)('maps status=%d, code=%s to connectivity=%s', async (status, code, expectedStatus) => {
  mockRouteError('get', '/me', status, code);
  const connectivity = new ConnectivityMonitor();
  const client = createApiClient({ baseUrl: API_URL, connectivity });

  await client.GET('/me').catch(() => undefined);

  expect(connectivity.getSnapshot().status).toBe(expectedStatus);
});

it("keeps the token after a proxy's JSON response with status=401", async () => {
  mockRoute('get', '/me', () => HttpResponse.json({ message: 'Unauthorized' }, { status: 401 }));
  const onTokenRejected = jest.fn();
  const client = createApiClient({ baseUrl: API_URL, token: 'token-1', onTokenRejected });

  await client.GET('/me').catch(() => undefined);

  expect(onTokenRejected).not.toHaveBeenCalled();
});

it('sets the server clock from the Date header', async () => {
  const serverDate = 'Tue, 10 Mar 2026 12:00:00 GMT';
  mockRoute('get', '/me', () => HttpResponse.json({}, { headers: { Date: serverDate } }));

  await api.GET('/me');

  expect(getServerTime()).toBe(Date.parse(serverDate));
});

it('follows the cursor to the last page', async () => {
  mockRoute('get', '/vehicles', ({ query }) =>
    query.cursor === 'page-2' ? buildPage(['second']) : buildPage(['first'], 'page-2'),
  );

  const items = await fetchAllPages((cursor) =>
    unwrapData(api.GET('/vehicles', { params: { query: { cursor } } })),
  );

  expect(items).toEqual(['first', 'second']);
});
