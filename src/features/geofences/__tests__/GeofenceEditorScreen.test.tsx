import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildGeofence,
  NORTH_EAST,
  NORTH_WEST,
  RECTANGLE,
  SOUTH_EAST,
  SOUTH_WEST,
} from '../../../../test/factories/geofences';
import { getMapProps } from '../../../../test/fakes/FakeMap';
import { pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';
import { buildPage, mockRoute, mockRouteError } from '../../../../test/server';
import type { StackParamList } from '../../../lib/routes';
import { GeofenceEditorScreen } from '../../../screens/GeofenceEditorScreen';
import type { Coordinate } from '../../../services/device/map';

const SAVED_GEOFENCE_PARAMS = { geofenceId: 'geofence-1' };
const SOUTH: Coordinate = [-87.64, 41.86];

async function renderEditor(params?: StackParamList['GeofenceEditor']) {
  mockRoute('get', '/geofences', buildPage([buildGeofence()]));
  const context = await renderScreen('GeofenceEditor', GeofenceEditorScreen, { params });
  await screen.findByRole('button', { name: 'Undo' });
  return context;
}

function pressMap(...coordinates: Coordinate[]) {
  for (const coordinate of coordinates) act(() => getMapProps().onPress?.(coordinate));
}

async function submitName(name: string) {
  await pressButton('Continue');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressButton('Save area');
}

it('creates a geofence from the pressed points and the typed name', async () => {
  const requests = mockRoute('post', '/geofences', buildGeofence());
  await renderEditor();
  pressMap(...RECTANGLE);

  await submitName(' Loop ');

  await screen.findByText('Area saved');
  expect(requests[0]?.body).toEqual({ name: 'Loop', polygon: RECTANGLE });
});

it('returns the new geofence to the vehicle form', async () => {
  mockRoute('post', '/geofences', buildGeofence({ id: 'geofence-2' }));
  const { navigation } = await renderEditor({ isForVehicleForm: true });
  pressMap(...RECTANGLE);

  await submitName('Loop');

  await screen.findByText('Area saved');
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'VehicleForm',
    params: { geofenceId: 'geofence-2' },
  });
});

it('shows a name conflict and keeps the vertices', async () => {
  const code = 'geofence_name_taken';
  mockRouteError('post', '/geofences', 409, code, [{ field: 'name', code, message: 'In use' }]);
  await renderEditor();
  pressMap(...RECTANGLE);

  await submitName('Near North');

  expect(await screen.findByText('Another allowed area has this name')).toBeOnTheScreen();
  expect(getMapProps().handles).toEqual(RECTANGLE);
});

it('requires three distinct vertices', async () => {
  await renderEditor();

  pressMap(SOUTH_WEST, SOUTH_EAST, SOUTH_EAST);

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('refuses a self-intersecting polygon and states the reason', async () => {
  await renderEditor();

  pressMap(SOUTH_WEST, NORTH_EAST, SOUTH_EAST, NORTH_WEST);

  expect(screen.getByText('The edges cross')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('undoes the last added vertex', async () => {
  await renderEditor();
  pressMap(SOUTH_WEST, SOUTH_EAST);

  await pressButton('Undo');

  expect(getMapProps().handles).toEqual([SOUTH_WEST]);
});

it('clears the polygon', async () => {
  await renderEditor(SAVED_GEOFENCE_PARAMS);

  await pressButton('Start over');

  expect(getMapProps().handles).toEqual([]);
});

it('undoes clearing the polygon', async () => {
  await renderEditor(SAVED_GEOFENCE_PARAMS);
  await pressButton('Start over');

  await pressButton('Undo');

  expect(getMapProps().handles).toEqual(RECTANGLE);
});

it('inserts a vertex into the nearest edge of a saved polygon', async () => {
  await renderEditor(SAVED_GEOFENCE_PARAMS);

  pressMap(SOUTH);

  expect(getMapProps().handles).toEqual([SOUTH_WEST, SOUTH, SOUTH_EAST, NORTH_EAST, NORTH_WEST]);
});

it('saves a moved vertex', async () => {
  const requests = mockRoute('patch', '/geofences/geofence-1', buildGeofence());
  await renderEditor(SAVED_GEOFENCE_PARAMS);
  act(() => getMapProps().onHandleDragEnd?.(0, SOUTH));

  await pressButton('Save area');

  await screen.findByText('Area saved');
  expect(requests[0]?.body).toEqual({ polygon: [SOUTH, SOUTH_EAST, NORTH_EAST, NORTH_WEST] });
});

it('asks for confirmation before discarding vertices', async () => {
  await renderEditor();
  pressMap(SOUTH_WEST);

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('states that a deleted geofence no longer exists', async () => {
  mockRoute('get', '/geofences', buildPage([]));

  await renderScreen('GeofenceEditor', GeofenceEditorScreen, { params: SAVED_GEOFENCE_PARAMS });

  expect(await screen.findByText('This area no longer exists')).toBeOnTheScreen();
});
