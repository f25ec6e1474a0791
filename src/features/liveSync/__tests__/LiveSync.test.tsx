import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { setAppState } from '../../../../test/appState';
import { advanceTime, buildPastTimestamp } from '../../../../test/clock';
import { buildUser } from '../../../../test/factories/users';
import {
  buildPosition,
  buildVehicle,
  buildVehicleDetail,
} from '../../../../test/factories/vehicles';
import { FakeWebSocket } from '../../../../test/fakes/FakeWebSocket';
import { renderComponent, type RenderOptions } from '../../../../test/render';
import { buildPage, mockRoute } from '../../../../test/server';
import { connectSocket, sendServerMessage, sendStatusUpdate } from '../../../../test/socket';
import { Text } from '../../../components/ui';
import { useCurrentUser } from '../../../context/authentication';
import { queryKeys } from '../../../lib/queryKeys';
import { CACHE_WRITE_INTERVAL_MS } from '../../../services/cache/persistence';
import { MIN_RECONNECT_DELAY_MS } from '../../../services/socket/SocketClient';
import { storageKeys } from '../../../services/storageKeys';
import { useFleet } from '../../vehicles/queries';
import type { VehicleSummary } from '../../vehicles/types';
import { UPDATE_INTERVAL_MS } from '../CacheUpdater';
import { SYNC_INTERVAL_MS } from '../useLiveSync';

function FleetSummary() {
  const { role } = useCurrentUser();
  const states = useFleet().data?.map(({ state }) => state);
  return (
    <>
      <Text>{role}</Text>
      {states && <Text>{states.join() || 'empty'}</Text>}
    </>
  );
}

function mockFleet(...vehicles: VehicleSummary[]) {
  return mockRoute('get', '/vehicles', buildPage(vehicles));
}

async function renderMovingVehicle(options?: RenderOptions, vehicle = buildVehicle()) {
  mockFleet(vehicle);
  const result = await renderComponent(<FleetSummary />, options);
  await screen.findByText('moving');
  return result;
}

describe('vehicle updates', () => {
  it('applies the first update at once', async () => {
    await renderMovingVehicle();

    await sendStatusUpdate({ state: 'parked' });

    expect(screen.getByText('parked')).toBeOnTheScreen();
  });

  it('holds further updates for one second', async () => {
    await renderMovingVehicle();
    await sendStatusUpdate({ state: 'parked' });

    await sendStatusUpdate({ state: 'alarm' });
    await advanceTime(UPDATE_INTERVAL_MS - 10);

    expect(screen.getByText('parked')).toBeOnTheScreen();
  });

  it('applies the newest held update after one second', async () => {
    await renderMovingVehicle();
    await sendStatusUpdate({ state: 'parked' });
    await sendStatusUpdate({ state: 'offline' });
    await sendStatusUpdate({ state: 'alarm' });

    await advanceTime(UPDATE_INTERVAL_MS + 1);

    expect(screen.getByText('alarm')).toBeOnTheScreen();
  });

  it('keeps an update that arrives while an older response is in flight', async () => {
    await renderMovingVehicle();
    let sendResponse = () => {};
    const requests = mockRoute('get', '/vehicles', async () => {
      await new Promise<void>((resolve) => (sendResponse = resolve));
      return buildPage([buildVehicle(), buildVehicle({ id: 'vehicle-2', state: 'parked' })]);
    });
    await sendServerMessage({ type: 'changed', topic: 'vehicles' });
    await waitFor(() => expect(requests).toHaveLength(1));

    await sendStatusUpdate({ state: 'alarm' });
    sendResponse();

    expect(await screen.findByText('alarm,parked')).toBeOnTheScreen();
  });

  it('stops counting a vehicle as moving when its position becomes stale', async () => {
    const position = buildPosition({ ts: buildPastTimestamp(290) });
    await renderMovingVehicle({}, buildVehicle({ position }));
    await connectSocket();
    await advanceTime(UPDATE_INTERVAL_MS);

    await advanceTime(2 * SYNC_INTERVAL_MS);

    expect(screen.getByText('parked')).toBeOnTheScreen();
  });
});

describe('connection', () => {
  it('refetches after a reconnect', async () => {
    await renderMovingVehicle();
    act(() => FakeWebSocket.getLatest().simulateClose());
    mockFleet(buildVehicle({ state: 'parked' }));
    await advanceTime(MIN_RECONNECT_DELAY_MS);

    await connectSocket();

    expect(await screen.findByText('parked')).toBeOnTheScreen();
  });

  it('polls while the socket is blocked', async () => {
    await renderMovingVehicle();
    mockFleet(buildVehicle({ state: 'parked' }));

    await advanceTime(SYNC_INTERVAL_MS);

    expect(await screen.findByText('parked')).toBeOnTheScreen();
  });

  it('closes the socket and sends no requests in the background', async () => {
    await renderMovingVehicle();
    const requests = mockFleet();

    await setAppState('background');
    await advanceTime(4 * SYNC_INTERVAL_MS);

    expect(FakeWebSocket.instances.map(({ isClosed }) => isClosed)).toEqual([true]);
    expect(requests).toEqual([]);
  });

  it('opens a new socket on return to the foreground', async () => {
    await renderMovingVehicle();
    await setAppState('background');

    await setAppState('active');

    expect(FakeWebSocket.instances.map(({ isClosed }) => isClosed)).toEqual([true, false]);
  });
});

describe('access changes', () => {
  it('removes a lost vehicle from every cached query', async () => {
    const { queryClient } = await renderMovingVehicle();
    const vehicle = buildVehicleDetail();
    queryClient.setQueryData(queryKeys.vehicles.detail(vehicle.id), vehicle);
    queryClient.setQueryData(queryKeys.vehicles.search('482'), [vehicle]);
    queryClient.setQueryData(queryKeys.tracking(vehicle.id), { vehicle });
    queryClient.setQueryData(queryKeys.alarms.detail('alarm-1'), { plate: vehicle.plate });
    mockFleet();

    await sendServerMessage({ type: 'accessChanged' });
    await screen.findByText('empty');

    expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain(vehicle.plate);
  });

  it('removes a lost vehicle from the persisted cache', async () => {
    const { queryClient } = await renderMovingVehicle();
    queryClient.setQueryData(queryKeys.vehicles.detail('vehicle-1'), buildVehicleDetail());
    await advanceTime(CACHE_WRITE_INTERVAL_MS);
    mockFleet();

    await sendServerMessage({ type: 'accessChanged' });
    await screen.findByText('empty');
    await advanceTime(CACHE_WRITE_INTERVAL_MS);

    expect(await AsyncStorage.getItem(storageKeys.queryCache)).not.toContain('SW-4821');
  });

  it('keeps the file of a vehicle that an officer has not tracked recently', async () => {
    const { queryClient } = await renderMovingVehicle({ user: buildUser({ role: 'officer' }) });
    const detailKey = queryKeys.vehicles.detail('vehicle-1');
    queryClient.setQueryData(detailKey, buildVehicleDetail());
    mockFleet();

    await sendServerMessage({ type: 'accessChanged' });
    await screen.findByText('empty');

    expect(queryClient.getQueryData(detailKey)).toBeDefined();
  });

  it('adopts a new role without a new sign-in', async () => {
    await renderMovingVehicle({ user: buildUser({ role: 'family' }) });
    mockRoute('get', '/me', buildUser({ role: 'driver' }));

    await sendServerMessage({ type: 'accessChanged' });

    expect(await screen.findByText('driver')).toBeOnTheScreen();
  });
});
