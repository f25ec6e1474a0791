import { act, screen, waitFor } from '@testing-library/react-native';

import type { VehicleSummary } from '../src/features/vehicles/types';
import { HomeScreen } from '../src/screens/HomeScreen';
import type { Schemas } from '../src/services/api/types';
import { buildUser } from './factories/users';
import { getMapFeatures, getMapSource } from './fakes/FakeMap';
import { renderScreen } from './render';
import { buildPage, mockRoute } from './server';

/** Renders Home with 3 unread alarms, and waits until `vehicles` have loaded. */
export async function renderHome(vehicles: VehicleSummary[], role: Schemas['Role'] = 'admin') {
  mockRoute('get', '/vehicles', buildPage(vehicles));
  mockRoute('get', '/alarms/unread-count', { count: 3 });
  const result = await renderScreen('Home', HomeScreen, { user: buildUser({ role }) });
  await waitFor(() => expect(screen.queryAllByRole('progressbar').length).toBe(0));
  return result;
}

export function pressPin(vehicleId: string) {
  const pins = getMapFeatures('fleet').filter(({ properties }) => properties?.id === vehicleId);
  act(() => getMapSource('fleet').onPress!(pins));
}
