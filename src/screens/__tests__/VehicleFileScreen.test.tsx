import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../test/factories/users';
import { buildVehicle, buildVehicleDetail } from '../../../test/factories/vehicles';
import { type RenderOptions, renderScreen } from '../../../test/render';
import { API_URL, mockNetworkError, mockRoute, mockRouteError } from '../../../test/server';
import { TOKEN } from '../../../test/session';
import { sendServerMessage, sendStatusUpdate } from '../../../test/socket';
import type { VehicleDetail } from '../../features/vehicles/types';
import { queryKeys } from '../../lib/queryKeys';
import { VehicleFileScreen } from '../VehicleFileScreen';

const params = { vehicleId: 'vehicle-1' };

async function renderFile(overrides: Partial<VehicleDetail> = {}, options?: RenderOptions) {
  mockRoute('get', '/vehicles/:id', buildVehicleDetail(overrides));
  const result = await renderScreen('VehicleFile', VehicleFileScreen, { params, ...options });
  await screen.findByText('Speed limit');
  return result;
}

function renderSharedFile() {
  return renderFile(
    { canEdit: false, canShare: false, isShareMember: true, driverPhone: null },
    { user: buildUser({ role: 'family' }) },
  );
}

it.each([
  'Sweeper',
  'Lakeshore Sanitation',
  'Luis Ortega',
  'Near North',
  '60 km/h',
  'W Lake St, West Loop',
  '013800482100',
  'Online',
  '13.8 V · 12 V system',
  '8901260000000004821',
  '2 Jun 2025',
])('shows the field value %s', async (value) => {
  await renderFile();

  expect(screen.getByText(value)).toBeOnTheScreen();
});

it.each([
  ['Track', 'Tracking'],
  ['Playback', 'Playback'],
  ['Share', 'Share'],
  ['Alarms', 'Alarms'],
  ['Edit', 'VehicleForm'],
])('navigates from the button %s to the route %s', async (label, name) => {
  const { navigation } = await renderFile();

  fireEvent.press(screen.getByRole('button', { name: label }));

  expect(navigation.getCurrentRoute()).toMatchObject({ name, params });
});

it.each([
  ['vehicle-1', ['Tabs', 'Tracking']],
  ['vehicle-2', ['Tabs', 'Tracking', 'VehicleFile', 'Tracking']],
])(
  'above the tracking screen of %s, Track leaves the stack %j',
  async (vehicleId, expectedNames) => {
    const { navigation } = await renderFile();
    const routes = [
      { name: 'Tabs' },
      { name: 'Tracking', params: { vehicleId } },
      { name: 'VehicleFile', params },
    ];
    await act(async () => navigation.resetRoot({ routes }));

    fireEvent.press(screen.getByRole('button', { name: 'Track' }));

    expect(navigation.getRootState()?.routes.map(({ name }) => name)).toEqual(expectedNames);
  },
);

it('calls the driver', async () => {
  const { services } = await renderFile();

  fireEvent.press(screen.getByRole('button', { name: 'Call Luis Ortega' }));

  expect(services.urlOpener.openedUrls).toEqual(['tel:+13125550102']);
});

it('loads the photo with the bearer token', async () => {
  await renderFile({ photoUrl: '/vehicles/vehicle-1/photo?version=2' });

  expect(screen.getByLabelText('Photo of SW-4821')).toHaveProp('source', [
    {
      uri: `${API_URL}/vehicles/vehicle-1/photo?version=2`,
      headers: { Authorization: `Bearer ${TOKEN}` },
    },
  ]);
});

it('names every active alarm', async () => {
  await renderFile({ state: 'alarm', activeAlarmTypes: ['overspeed', 'lowVoltage'] });

  expect(screen.getByRole('alert')).toHaveTextContent('Speeding · Low voltage');
});

it('says that a vehicle has no terminal', async () => {
  await renderFile({ terminal: null, terminalId: null, hasTerminal: false });

  expect(screen.getByText('No tracker fitted')).toBeOnTheScreen();
});

it('updates the voltage from the socket', async () => {
  await renderFile();

  await sendStatusUpdate({ batteryVolts: 12.1 });

  expect(screen.getByText('12.1 V · 12 V system')).toBeOnTheScreen();
});

it('refetches the terminal status when an alarm opens', async () => {
  await renderFile();
  const terminal = { ...buildVehicleDetail().terminal!, status: 'removed' as const };
  mockRoute('get', '/vehicles/:id', buildVehicleDetail({ terminal }));

  await sendStatusUpdate({ state: 'alarm', activeAlarmTypes: ['tamper'] });

  expect(await screen.findByText('Removed')).toBeOnTheScreen();
});

it('disables editing while offline', async () => {
  const { services } = await renderFile();

  act(() => services.network.setConnected(false));

  expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled();
});

it('shows the position from the cached fleet when the file cannot load', async () => {
  mockNetworkError('get', '/vehicles/:id');
  const { queryClient } = await renderScreen('VehicleFile', VehicleFileScreen, { params });
  queryClient.setQueryData(queryKeys.vehicles.fleet, [buildVehicle()]);

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('N Orleans St')).toBeOnTheScreen();
});

it('replaces the file when access is lost', async () => {
  await renderSharedFile();
  mockRouteError('get', '/vehicles/:id', 404, 'not_found');

  await sendServerMessage({ type: 'accessChanged' });

  expect(await screen.findByText('Vehicle no longer available')).toBeOnTheScreen();
});

it('shows a share member neither Edit nor Share', async () => {
  await renderSharedFile();

  expect(screen.queryByRole('button', { name: /^(Edit|Share)$/ })).toBeNull();
});

it('lets a share member leave after a confirmation', async () => {
  const requests = mockRoute('delete', '/vehicles/:id/members/:userId');
  const { navigation } = await renderSharedFile();

  fireEvent.press(screen.getByRole('button', { name: 'Stop following this vehicle' }));
  fireEvent.press(screen.getByRole('button', { name: 'Stop following' }));

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Tabs'));
  expect(requests).toMatchObject([{ path: '/vehicles/vehicle-1/members/user-1' }]);
});
