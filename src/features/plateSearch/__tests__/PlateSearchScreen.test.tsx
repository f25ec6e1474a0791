import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../../../../test/clock';
import { buildUser } from '../../../../test/factories/users';
import { buildVehicle } from '../../../../test/factories/vehicles';
import { renderScreen } from '../../../../test/render';
import { buildPage, mockRoute, mockRouteError } from '../../../../test/server';
import { sendStatusUpdate } from '../../../../test/socket';
import { PlateSearchScreen } from '../../../screens/PlateSearchScreen';
import type { VehicleSummary } from '../../vehicles/types';
import { MATCH_REFRESH_INTERVAL_MS } from '../usePlateSearch';

const SWEEPER = buildVehicle({ id: 'sweeper', plate: 'SW-4821' });
const TANKER = buildVehicle({ id: 'tanker', plate: 'TK-0482' });

function mockMatches(matches: VehicleSummary[]) {
  return mockRoute('get', '/vehicles', ({ query }) => buildPage(query.plate ? matches : []));
}

async function renderSearch(recentVehicles: VehicleSummary[] = []) {
  mockRoute('get', '/vehicles', buildPage(recentVehicles));
  const user = buildUser({ role: 'officer' });
  const result = await renderScreen('PlateSearch', PlateSearchScreen, { user });
  await screen.findByText(recentVehicles.length > 0 ? 'Recently tracked' : 'Track any vehicle');
  return result;
}

const typeText = (text: string) =>
  fireEvent.changeText(screen.getByLabelText('Search by plate'), text);

it('sends no search for fewer than 3 plate characters', async () => {
  await renderSearch();
  const requests = mockMatches([SWEEPER]);

  typeText(' s-w ');
  await advanceTime(1000);

  expect(requests).toHaveLength(0);
});

it('searches for the plate whatever its case, width and separators', async () => {
  await renderSearch();
  const requests = mockMatches([SWEEPER]);

  typeText('ｓw 48');

  expect(await screen.findByText('1 match')).toBeOnTheScreen();
  expect(requests[0]!.query.plate).toBe('SW48');
});

it('opens tracking with one tap on a match', async () => {
  const { navigation } = await renderSearch();
  mockMatches([SWEEPER, TANKER]);
  typeText('482');

  fireEvent.press(await screen.findByRole('button', { name: 'Track TK-0482' }));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Tracking',
    params: { vehicleId: 'tanker' },
  });
});

it('keeps only the results that still match while the next search loads', async () => {
  await renderSearch();
  mockMatches([SWEEPER, TANKER]);
  typeText('482');
  await screen.findByText('2 matches');
  mockRoute('get', '/vehicles', () => new Promise(() => undefined));

  typeText('4821');

  expect(screen.getByText('SW-4821')).toBeOnTheScreen();
  expect(screen.queryByText('TK-0482')).toBeNull();
});

it('refreshes the matches although one of them receives socket updates', async () => {
  await renderSearch();
  mockMatches([SWEEPER, TANKER]);
  typeText('482');
  await screen.findByText('2 matches');
  mockMatches([{ ...SWEEPER, address: 'W Lake St, West Loop' }]);

  await advanceTime(MATCH_REFRESH_INTERVAL_MS / 2);
  await sendStatusUpdate({ id: 'tanker', state: 'parked' });
  await advanceTime(MATCH_REFRESH_INTERVAL_MS / 2);

  expect(await screen.findByText('W Lake St, West Loop')).toBeOnTheScreen();
});

it('says that a full page may not hold every match', async () => {
  await renderSearch();
  mockMatches(Array.from({ length: 20 }, (_, index) => buildVehicle({ id: String(index) })));

  typeText('482');

  expect(await screen.findByText(/First 20 matches/)).toBeOnTheScreen();
});

it('names the search that matches no plate', async () => {
  await renderSearch();

  typeText('xyz');

  expect(await screen.findByText('No plate matches “XYZ”')).toBeOnTheScreen();
});

it('repeats a failed search on retry', async () => {
  await renderSearch();
  mockRouteError('get', '/vehicles', 500, 'internal_error');
  typeText('482');
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  mockMatches([SWEEPER]);

  fireEvent.press(retryButton);

  expect(await screen.findByText('1 match')).toBeOnTheScreen();
});

it('offers the recently tracked vehicles before a search', async () => {
  await renderSearch([TANKER]);

  expect(screen.getByRole('button', { name: 'Track TK-0482' })).toBeOnTheScreen();
});

it('shows the time of day of a cached position while offline', async () => {
  const { services } = await renderSearch([TANKER]);

  act(() => services.network.setConnected(false));

  expect(screen.getByText('Moving · 9:40')).toBeOnTheScreen();
});

it('tracks a recent vehicle from its shortcut below the results', async () => {
  const { navigation } = await renderSearch([TANKER]);
  mockMatches([SWEEPER]);
  typeText('4821');
  await screen.findByText('1 match');

  fireEvent.press(screen.getByRole('button', { name: 'Track TK-0482 again' }));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Tracking',
    params: { vehicleId: 'tanker' },
  });
});
