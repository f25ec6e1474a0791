import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildDriver, buildUnassignedDriver } from '../../../../test/factories/drivers';
import { buildVehicle } from '../../../../test/factories/vehicles';
import { pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';
import { buildPage, mockRoute, mockRouteError } from '../../../../test/server';
import { DriversScreen } from '../../../screens/DriversScreen';
import { MIN_SEARCHABLE_DRIVER_COUNT } from '../filterDrivers';
import type { Driver } from '../queries';

function renderDrivers(drivers: Driver[]) {
  mockRoute('get', '/drivers', buildPage(drivers));
  return renderScreen('Drivers', DriversScreen);
}

async function selectAction(name: RegExp) {
  await pressButton(/Luis Ortega/);
  await pressButton(name);
}

it('shows the contact and the vehicle of each driver', async () => {
  await renderDrivers([buildDriver(), buildUnassignedDriver()]);

  expect(await screen.findByRole('button', { name: /Luis Ortega/ })).toHaveTextContent(
    /\+1 312 555 0102.*SW-4821/,
  );
  expect(screen.getByRole('button', { name: /Mei Chen/ })).toHaveTextContent(
    /mei@example.com.*No vehicle/,
  );
});

it('opens the invitation from the empty state', async () => {
  const { navigation } = await renderDrivers([]);

  await pressButton('Invite a driver');

  expect(navigation.getCurrentRoute()?.name).toBe('DriverInvitation');
});

it('loads the list on retry after an error', async () => {
  mockRouteError('get', '/drivers', 500, 'internal_error');
  await renderScreen('Drivers', DriversScreen);
  await screen.findByText('Couldn’t load this');
  mockRoute('get', '/drivers', buildPage([buildDriver()]));

  await pressButton('Try again');

  expect(await screen.findByText('Luis Ortega')).toBeOnTheScreen();
});

it('filters a long list by the search text', async () => {
  const otherDrivers = Array.from({ length: MIN_SEARCHABLE_DRIVER_COUNT }, (_, index) =>
    buildUnassignedDriver({ id: `other-${index}` }),
  );
  await renderDrivers([...otherDrivers, buildDriver()]);

  fireEvent.changeText(await screen.findByLabelText('Name, phone or plate'), 'luis');

  expect(await screen.findByText('Luis Ortega')).toBeOnTheScreen();
  expect(screen.queryByText('Mei Chen')).toBeNull();
});

it('opens the dialer with the phone number of the driver', async () => {
  const { services } = await renderDrivers([buildDriver()]);

  await selectAction(/Call/);

  await waitFor(() => expect(services.urlOpener.openedUrls).toEqual(['tel:+13125550102']));
});

it('copies the phone number on a device that cannot call', async () => {
  const { services } = await renderDrivers([buildDriver()]);
  services.urlOpener.canOpenUrls = false;

  await selectAction(/Call/);

  await waitFor(() => expect(services.clipboard.copyText).toHaveBeenCalledWith('+13125550102'));
});

describe('assigning a vehicle', () => {
  const driver = buildUnassignedDriver({ name: 'Luis Ortega' });
  const vehicle = buildVehicle({ id: 'vehicle-2', plate: 'TK-2207', driverId: null });

  beforeEach(async () => {
    mockRoute(
      'get',
      '/vehicles',
      buildPage([buildVehicle({ plate: 'CP-1094', driverId: 'driver-9' }), vehicle]),
    );
    await renderDrivers([driver]);
    await selectAction(/Assign a vehicle/);
  });

  it('lists only the vehicles without a driver', async () => {
    expect(await screen.findByText('TK-2207')).toBeOnTheScreen();
    expect(screen.queryByText('CP-1094')).toBeNull();
  });

  it('saves the driver on the selected vehicle', async () => {
    const requests = mockRoute('patch', '/vehicles/vehicle-2', vehicle);

    await pressButton(/TK-2207/);

    await waitFor(() => expect(requests[0]?.body).toEqual({ driverId: driver.id }));
  });
});

it('opens the file of the assigned vehicle', async () => {
  const { navigation } = await renderDrivers([buildDriver()]);

  await selectAction(/Open SW-4821/);

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('VehicleFile'));
});

it('names the vehicle and the share members that a removal affects', async () => {
  await renderDrivers([buildDriver({ shareMemberCount: 2 })]);

  await selectAction(/Remove driver/);

  expect(await screen.findByText('SW-4821 will have no driver')).toBeOnTheScreen();
  expect(screen.getByText('2 family members lose access to it.')).toBeOnTheScreen();
});

it('removes a driver after confirmation', async () => {
  const drivers = [buildDriver()];
  mockRoute('delete', '/drivers/driver-1', () => void drivers.pop());
  await renderDrivers(drivers);
  await selectAction(/Remove driver/);

  await pressButton('Remove driver');

  expect(await screen.findByText('No drivers yet')).toBeOnTheScreen();
});

it('shows a failed removal in the confirmation sheet', async () => {
  mockRouteError('delete', '/drivers/driver-1', 500, 'internal_error');
  await renderDrivers([buildDriver()]);
  await selectAction(/Remove driver/);

  await pressButton('Remove driver');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByText('Remove Luis Ortega?')).toBeOnTheScreen();
});
