import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildGeofence } from '../../../../test/factories/geofences';
import { pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';
import { buildPage, mockRoute } from '../../../../test/server';
import { GeofencesScreen } from '../../../screens/GeofencesScreen';
import type { Geofence } from '../queries';

const USED_GEOFENCE = buildGeofence({ vehicles: [{ id: 'vehicle-1', plate: 'SW-4821' }] });

function renderGeofences(geofences: Geofence[]) {
  mockRoute('get', '/geofences', buildPage(geofences));
  return renderScreen('Geofences', GeofencesScreen);
}

async function selectAction(name: RegExp) {
  await pressButton('Actions for Near North');
  await pressButton(name);
}

it('shows the vehicle count and the perimeter of each geofence', async () => {
  await renderGeofences([USED_GEOFENCE]);

  expect(await screen.findByText('1 vehicle · 7.8 km around')).toBeOnTheScreen();
});

it('opens the editor from the empty state', async () => {
  const { navigation } = await renderGeofences([]);

  await pressButton('Draw an area');

  expect(navigation.getCurrentRoute()?.name).toBe('GeofenceEditor');
});

it('opens a pressed geofence in the editor', async () => {
  const { navigation } = await renderGeofences([buildGeofence()]);

  await pressButton(/Not in use/);

  expect(navigation.getCurrentRoute()?.params).toEqual({ geofenceId: 'geofence-1' });
});

it('shows the new name after a rename', async () => {
  const geofence = buildGeofence();
  mockRoute('patch', '/geofences/geofence-1', ({ body }) => Object.assign(geofence, body));
  await renderGeofences([geofence]);
  await selectAction(/Rename/);
  fireEvent.changeText(await screen.findByLabelText('Name'), 'River North');

  await pressButton('Save area');

  expect(await screen.findByText('River North')).toBeOnTheScreen();
});

it('deletes an unused geofence after confirmation', async () => {
  const geofences = [buildGeofence()];
  mockRoute('delete', '/geofences/geofence-1', () => void geofences.pop());
  await renderGeofences(geofences);
  await selectAction(/Delete area/);

  await pressButton('Delete area');

  expect(await screen.findByText('No allowed areas yet')).toBeOnTheScreen();
});

it('refuses to delete a geofence in use', async () => {
  await renderGeofences([USED_GEOFENCE]);

  await selectAction(/Delete area/);

  expect(await screen.findByText('Near North is in use')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete area' })).toBeNull();
});

it('opens the form of a vehicle that prevents deletion', async () => {
  const { navigation } = await renderGeofences([USED_GEOFENCE]);
  await selectAction(/Delete area/);

  await pressButton(/Edit SW-4821/);

  await waitFor(() =>
    expect(navigation.getCurrentRoute()?.params).toEqual({ vehicleId: 'vehicle-1' }),
  );
});

it('disables edits while offline', async () => {
  const { services } = await renderGeofences([buildGeofence()]);
  await pressButton('Actions for Near North');

  act(() => services.network.setConnected(false));

  for (const name of [/Draw an area/, /Rename/, /Delete area/]) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});
