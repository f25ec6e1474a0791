import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildVehicleDetail } from '../../../../test/factories/vehicles';
import { pressButton } from '../../../../test/interactions';
import {
  DEPOT,
  renderCreateForm,
  renderFilledCreateForm,
  saveVehicle,
  selectOption,
} from '../../../../test/renderVehicleForm';
import { mockRoute, mockRouteError } from '../../../../test/server';
import { queryKeys } from '../../../lib/queryKeys';

it('sends the required fields with the default speed limit and voltage', async () => {
  const { createRequests } = await renderFilledCreateForm();

  await saveVehicle();

  expect(createRequests.map(({ body }) => body)).toEqual([
    {
      plate: 'SW-4821',
      type: 'sweeper',
      terminalId: '013800482100',
      installedAt: null,
      driverId: null,
      geofenceId: null,
      speedLimitKmh: 60,
      systemVolts: 12,
      depotLat: DEPOT.lat,
      depotLng: DEPOT.lng,
    },
  ]);
});

it('opens the vehicle list after saving', async () => {
  const { navigation } = await renderFilledCreateForm();

  await saveVehicle();

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Tabs',
    params: { screen: 'Vehicles' },
  });
});

it('adds the vehicle to the cached fleet even if the refetch fails', async () => {
  const { queryClient } = await renderFilledCreateForm();
  await screen.findByText('W Lake St');
  const newVehicle = buildVehicleDetail({ id: 'vehicle-2' });
  mockRoute('post', '/vehicles', newVehicle);
  mockRouteError('get', '/vehicles', 500, 'internal_error');

  await saveVehicle();

  expect(queryClient.getQueryData(queryKeys.vehicles.fleet)).toContainEqual(newVehicle);
});

it('normalizes a plate typed in lower case with full-width characters', async () => {
  const { createRequests } = await renderFilledCreateForm();
  fireEvent.changeText(screen.getByLabelText('Plate'), ' ｓｗ－４８２１ ');

  await saveVehicle();

  expect(createRequests[0]?.body).toMatchObject({ plate: 'SW-4821' });
});

it('removes invisible characters from a pasted terminal ID', async () => {
  const { createRequests } = await renderFilledCreateForm();
  fireEvent.changeText(screen.getByLabelText('Terminal ID'), '\u202a013800482100\u202c');

  await saveVehicle();

  expect(createRequests[0]?.body).toMatchObject({ terminalId: '013800482100' });
});

it('sends the selected type, voltage, driver and geofence', async () => {
  const { createRequests } = await renderFilledCreateForm();
  fireEvent.press(screen.getByRole('radio', { name: /Tanker/ }));
  fireEvent.press(screen.getByRole('radio', { name: '24 V' }));
  await selectOption(/Driver/, /Mei Chen/);
  await selectOption(/Allowed area/, /Near North/);

  await saveVehicle();

  expect(createRequests[0]?.body).toMatchObject({
    type: 'tanker',
    systemVolts: 24,
    driverId: 'driver-2',
    geofenceId: 'geofence-1',
  });
});

it('sends the SIM number and the install date', async () => {
  const installedAt = '2026-03-02T00:00:00.000Z';
  const { createRequests, services } = await renderFilledCreateForm();
  services.datePicker.openDialog.mockResolvedValue(new Date(installedAt));
  fireEvent.changeText(screen.getByLabelText('SIM number'), '8901260');
  await pressButton(/Installed/);

  await saveVehicle();

  expect(createRequests[0]?.body).toMatchObject({ simNumber: '8901260', installedAt });
});

it('omits a driver who has another vehicle and states the reason', async () => {
  await renderCreateForm();

  await pressButton(/Driver/);

  expect(await screen.findByText(/^1 driver has another vehicle/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /Luis Ortega/ })).toBeNull();
});

it('opens the depot picker at the depot of another vehicle', async () => {
  const { navigation, queryClient } = await renderCreateForm();
  await waitFor(() =>
    expect(queryClient.getQueryData(queryKeys.vehicles.detail('vehicle-1'))).toBeDefined(),
  );

  await pressButton(/Depot/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'DepotPicker',
    params: { depot: DEPOT },
  });
});

it('selects the geofence that the editor returns', async () => {
  const { navigation } = await renderCreateForm();

  await act(async () => navigation.setParams({ geofenceId: 'geofence-1' }));

  expect(await screen.findByRole('button', { name: /Near North/ })).toBeOnTheScreen();
});

it('shows an error at each required field and sends no request', async () => {
  const { createRequests } = await renderCreateForm();

  await pressButton('Save vehicle');

  expect(await screen.findByText('A plate has 5 to 10 characters')).toBeOnTheScreen();
  expect(screen.getByText('Enter the ID on the tracker’s label')).toBeOnTheScreen();
  expect(screen.getByText('Choose it on the map')).toBeOnTheScreen();
  expect(createRequests).toHaveLength(0);
});

it('names an invalid picker field beside the save button', async () => {
  await renderCreateForm();

  await pressButton('Save vehicle');

  expect(await screen.findByText('Check “Depot” before saving.')).toBeOnTheScreen();
});

it.each(['SW48', 'SW-48210000'])('rejects plate=%s when the field loses focus', async (plate) => {
  await renderCreateForm();
  fireEvent.changeText(screen.getByLabelText('Plate'), plate);

  fireEvent(screen.getByLabelText('Plate'), 'blur');

  expect(await screen.findByText('A plate has 5 to 10 characters')).toBeOnTheScreen();
});

it.each(['9', '121', '45.5', ''])('rejects speedLimitKmh="%s"', async (text) => {
  await renderCreateForm();
  await pressButton(/Speed limit/);
  fireEvent.changeText(screen.getByLabelText('Limit in km/h'), text);

  await pressButton('Done');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a whole number from 10 to 120');
});

it.each([10, 120])('sends speedLimitKmh=%d', async (speedLimitKmh) => {
  const { createRequests } = await renderFilledCreateForm();
  await pressButton(/Speed limit/);
  fireEvent.changeText(screen.getByLabelText('Limit in km/h'), String(speedLimitKmh));
  await pressButton('Done');

  await saveVehicle();

  expect(createRequests[0]?.body).toMatchObject({ speedLimitKmh });
});

it.each([
  ['plate', 'plate_taken', 'Plate', 'Another vehicle has this plate'],
  ['terminalId', 'terminal_taken', 'Terminal ID', 'Another vehicle uses this tracker'],
] as const)('shows a server conflict at the %s field', async (field, code, label, message) => {
  await renderFilledCreateForm();
  mockRouteError('post', '/vehicles', 409, code, [{ field, code, message: 'In use' }]);

  await pressButton('Save vehicle');

  expect(await screen.findByHintText(message)).toHaveAccessibleName(label);
});

it('keeps the typed values after a failed request', async () => {
  await renderFilledCreateForm();
  mockRouteError('post', '/vehicles', 500, 'internal_error');

  await pressButton('Save vehicle');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Plate')).toHaveDisplayValue('SW-4821');
});

it('disables saving while offline and states the reason', async () => {
  const { services } = await renderFilledCreateForm();
  await screen.findByText('W Lake St');

  act(() => services.network.setConnected(false));

  expect(screen.getByRole('button', { name: 'Save vehicle' })).toBeDisabled();
  expect(screen.getByText('Reconnect to make changes.')).toBeOnTheScreen();
});

it('asks for confirmation before discarding changes', async () => {
  const { navigation } = await renderFilledCreateForm();

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(navigation.getCurrentRoute()?.name).toBe('VehicleForm');
});

it('closes without a prompt when nothing has changed', async () => {
  const { navigation } = await renderCreateForm();

  await pressButton('Back');

  expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
});
