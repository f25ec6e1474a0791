import { dehydrate, type QueryClient } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { buildPosition, buildVehicle } from '../../../../test/factories/vehicles';
import { queryKeys } from '../../../lib/queryKeys';
import { ApiError } from '../../api/errors';
import {
  dehydrateOptions,
  MAX_CACHE_BYTES,
  MAX_QUERY_AGE_MS,
  serializeCache,
} from '../persistence';
import { createQueryClient } from '../queryClient';

const fleetKey = queryKeys.vehicles.fleet;

function serializeClient(queryClient: QueryClient) {
  const clientState = dehydrate(queryClient, dehydrateOptions);
  const json = serializeCache({ buster: '', timestamp: Date.now(), clientState });
  const { queries } = (JSON.parse(json) as PersistedClient).clientState;
  return { byteCount: Buffer.byteLength(json), keys: queries.map(({ queryKey }) => queryKey) };
}

function buildLargeVehicle() {
  const id = crypto.randomUUID();
  return buildVehicle({
    id,
    plate: '沪A·D12345',
    driverName: 'Maximiliana Featherstonehaugh',
    photoUrl: `/vehicles/${id}/photo?version=${crypto.randomUUID()}`,
    activeAlarmTypes: ['overspeed', 'lowVoltage'],
    position: buildPosition({ lat: 31.230416123456789, lng: 121.47370112345678 }),
    address: '延安东路高架入口匝道, 南京东路街道',
    road: '延安东路高架入口匝道',
    district: '南京东路街道',
  });
}

function failRefetch(queryClient: QueryClient, error: ApiError) {
  const queryFn = () => Promise.reject(error);
  return queryClient.prefetchQuery({ queryKey: fleetKey, queryFn, staleTime: 0 });
}

it('persists only the queries on the allowlist', () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(fleetKey, []);
  queryClient.setQueryData(queryKeys.share('vehicle-1'), { code: 'K7QM4XPD' });

  expect(serializeClient(queryClient).keys).toEqual([fleetKey]);
});

it('persists 2,000 vehicles in under 2 MB', () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(fleetKey, Array.from({ length: 2_000 }, buildLargeVehicle));

  const { keys, byteCount } = serializeClient(queryClient);

  expect(keys).toEqual([fleetKey]);
  expect(byteCount).toBeLessThan(2_000_000);
});

it('leaves out the query of lower priority when the UTF-8 size exceeds the limit', () => {
  const queryClient = createQueryClient();
  const threeByteText = '沪'.repeat(MAX_CACHE_BYTES / 5);
  queryClient.setQueryData(queryKeys.geofences, threeByteText);
  queryClient.setQueryData(fleetKey, threeByteText);

  expect(serializeClient(queryClient).keys).toEqual([fleetKey]);
});

it('keeps the other queries when one query alone exceeds the limit', () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(fleetKey, 'x'.repeat(MAX_CACHE_BYTES));
  queryClient.setQueryData(queryKeys.geofences, []);

  expect(serializeClient(queryClient).keys).toEqual([queryKeys.geofences]);
});

it('stops persisting a query that has not been updated for a week', () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKeys.vehicles.detail('vehicle-1'), buildVehicle());

  jest.advanceTimersByTime(MAX_QUERY_AGE_MS + 1);

  expect(serializeClient(queryClient).keys).toEqual([]);
});

it('keeps a query whose refetch failed', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(fleetKey, [buildVehicle()]);

  await failRefetch(queryClient, new ApiError(0, { code: 'network', message: 'No connection' }));

  expect(serializeClient(queryClient).keys).toEqual([fleetKey]);
});

it('drops a query whose refetch returned status=404', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(fleetKey, [buildVehicle()]);

  await failRefetch(queryClient, new ApiError(404, { code: 'not_found', message: 'Not visible' }));

  expect(serializeClient(queryClient).keys).toEqual([]);
});
