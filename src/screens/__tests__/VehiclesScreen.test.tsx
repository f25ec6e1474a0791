import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, buildPastTimestamp } from '../../../test/clock';
import { buildUser } from '../../../test/factories/users';
import { buildPosition, buildVehicle, neverReportedStatus } from '../../../test/factories/vehicles';
import { type RenderOptions, renderScreen } from '../../../test/render';
import { buildPage, mockRoute, mockRouteError, mockServerOutage } from '../../../test/server';
import { sendStatusUpdate } from '../../../test/socket';
import type { VehicleSummary } from '../../features/vehicles/types';
import { VehicleTile } from '../../features/vehicles/VehicleTile';
import { CACHE_WRITE_INTERVAL_MS } from '../../services/cache/persistence';
import { VehiclesScreen } from '../VehiclesScreen';

// Each row renders one tile, so the tile's calls count row renders.
jest.mock('../../features/vehicles/VehicleTile', () => ({ VehicleTile: jest.fn(() => null) }));

const fleet = [
  buildVehicle(),
  buildVehicle({ id: 'vehicle-2', plate: '沪A·12345', state: 'parked' }),
  buildVehicle({
    id: 'vehicle-3',
    plate: 'TK-2207',
    state: 'alarm',
    activeAlarmTypes: ['overspeed'],
  }),
];

async function renderList(vehicles: VehicleSummary[], options?: RenderOptions) {
  mockRoute('get', '/vehicles', buildPage(vehicles));
  const result = await renderScreen('Vehicles', VehiclesScreen, options);
  await screen.findByText(vehicles[0]?.plate ?? 'No vehicles yet');
  return result;
}

function getListedPlates() {
  return screen.queryAllByText(/^\S+[-·]\d+$/).map(({ props }) => props.children);
}

it('shows the plate, state, address and position age in a row', async () => {
  const position = buildPosition({ ts: buildPastTimestamp(120) });

  await renderList([buildVehicle({ state: 'parked', position })]);

  expect(screen.getByRole('button', { name: /SW-4821/ })).toHaveTextContent(
    /Parked.*N Orleans St, River North.*2 min ago/,
  );
});

it('says that a vehicle without a position is waiting for its first signal', async () => {
  await renderList([buildVehicle(neverReportedStatus)]);

  expect(screen.getByText('Waiting for first signal')).toBeOnTheScreen();
});

it('lists vehicles in alarm first', async () => {
  await renderList(fleet);

  expect(getListedPlates()).toEqual(['TK-2207', 'SW-4821', '沪A·12345']);
});

it.each([
  ['sw 4821', 'SW-4821'],
  ['ＳＷ４８', 'SW-4821'],
  ['沪a12345', '沪A·12345'],
])('matches the search text %s to the plate %s', async (searchText, expectedPlate) => {
  await renderList(fleet);

  fireEvent.changeText(screen.getByRole('searchbox'), searchText);
  await screen.findByText(expectedPlate);

  expect(getListedPlates()).toEqual([expectedPlate]);
});

it('filters by state', async () => {
  await renderList(fleet);

  fireEvent.press(screen.getByRole('button', { name: 'Parked 1' }));
  await screen.findByText('沪A·12345');

  expect(getListedPlates()).toEqual(['沪A·12345']);
});

it('offers to clear a search that has no match', async () => {
  await renderList(fleet);
  fireEvent.changeText(screen.getByRole('searchbox'), 'ZZZ');

  fireEvent.press(await screen.findByRole('button', { name: 'Show all vehicles' }));

  expect(await screen.findByText('SW-4821')).toBeOnTheScreen();
});

it('opens the file of a pressed vehicle', async () => {
  const { navigation } = await renderList(fleet);

  fireEvent.press(screen.getByText('TK-2207'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'VehicleFile',
    params: { vehicleId: 'vehicle-3' },
  });
});

it('re-renders only the changed row of 2,000 vehicles', async () => {
  await renderList(
    Array.from({ length: 2_000 }, (_, index) =>
      buildVehicle({ id: `vehicle-${index}`, plate: `SW-${1_000 + index}` }),
    ),
  );
  await advanceTime(1_000);
  jest.mocked(VehicleTile).mockClear();

  await sendStatusUpdate({ id: 'vehicle-1', state: 'parked' });

  const renderedVehicles = jest.mocked(VehicleTile).mock.calls.map(([props]) => props.vehicle);
  expect(renderedVehicles).toMatchObject([{ id: 'vehicle-1' }]);
});

it.each([
  ['admin', 'Add vehicle', 'VehicleForm'],
  ['family', 'Scan share code', 'Join'],
] as const)('offers role=%s without vehicles the button %s', async (role, label, expectedRoute) => {
  const { navigation } = await renderList([], { user: buildUser({ role }) });

  fireEvent.press(screen.getByRole('button', { name: label }));

  expect(navigation.getCurrentRoute()?.name).toBe(expectedRoute);
});

it('has no add button for a driver', async () => {
  await renderList(fleet, { user: buildUser({ role: 'driver' }) });

  expect(screen.queryByRole('button', { name: 'Add vehicle' })).toBeNull();
});

it('disables the add button while offline', async () => {
  const { services } = await renderList(fleet);

  act(() => services.network.setConnected(false));

  expect(screen.getByRole('button', { name: 'Add vehicle' })).toBeDisabled();
});

it('shows the time of day and no speed while offline', async () => {
  const { services } = await renderList([buildVehicle()]);

  act(() => services.network.setConnected(false));

  expect(screen.getByRole('button', { name: /SW-4821/ })).toHaveTextContent(/Moving.*9:40/);
});

it('loads the list on retry after a server error', async () => {
  mockRouteError('get', '/vehicles', 500, 'internal_error');
  await renderScreen('Vehicles', VehiclesScreen);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  mockRoute('get', '/vehicles', buildPage(fleet));

  fireEvent.press(retryButton);

  expect(await screen.findByText('SW-4821')).toBeOnTheScreen();
});

describe('after a cold start without a network', () => {
  async function restartOffline(user = buildUser()) {
    const { services } = await renderList(fleet);
    await advanceTime(CACHE_WRITE_INTERVAL_MS);
    screen.unmount();
    jest.advanceTimersByTime(3_600_000);
    services.network.isConnected = false;
    mockServerOutage();
    await renderScreen('Vehicles', VehiclesScreen, { services, user });
  }

  it('shows cached positions with the time of the last response', async () => {
    await restartOffline();

    expect(await screen.findByText('SW-4821')).toBeOnTheScreen();
    expect(screen.getByText('Offline since 9:41')).toBeOnTheScreen();
  });

  it('does not show the cache of another user', async () => {
    await restartOffline(buildUser({ id: 'user-2' }));

    expect(await screen.findByText("Can't connect")).toBeOnTheScreen();
  });
});
