import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { advanceTime } from '../../../../test/clock';
import { buildVehicle } from '../../../../test/factories/vehicles';
import { createFakeServices } from '../../../../test/fakes/services';
import { pressButton } from '../../../../test/interactions';
import {
  DRIVER,
  findSosButton,
  mockSosRoutes,
  renderSosScreen,
  sendSos,
} from '../../../../test/renderSos';
import { buildPage, mockRoute, mockServerOutage } from '../../../../test/server';
import type { PermissionState } from '../../../services/device/permission';

async function holdSosButton(durationMs: number) {
  fireEvent(await findSosButton(), 'pressIn');
  await advanceTime(durationMs);
}

function renderWithLocationPermission(permission: PermissionState) {
  const services = createFakeServices();
  services.location.permission = permission;
  return renderSosScreen({ services });
}

it('asks for confirmation after a hold of 3 seconds', async () => {
  await renderSosScreen();

  await holdSosButton(3_100);

  expect(screen.getByText('Send SOS?')).toBeOnTheScreen();
});

it('counts down during the hold', async () => {
  await renderSosScreen();

  await holdSosButton(1_500);

  expect(screen.getByText('Keep holding · 2')).toBeOnTheScreen();
});

it('plays haptic feedback for each second of the hold and at its end', async () => {
  const { services } = await renderSosScreen();

  await holdSosButton(1_100);
  await advanceTime(1_000);
  await advanceTime(1_000);

  const feedback = services.haptics.playFeedback.mock.calls.flat();
  expect(feedback).toEqual(['impact', 'impact', 'impact', 'warning']);
});

it('restarts the countdown after an early release', async () => {
  await renderSosScreen();
  await holdSosButton(2_900);
  fireEvent(await findSosButton(), 'pressOut');
  await advanceTime(1_000);

  await holdSosButton(2_900);

  expect(screen.queryByText('Send SOS?')).toBeNull();
});

it('ignores a tap', async () => {
  await renderSosScreen();

  await userEvent.press(await findSosButton());
  await advanceTime(5_000);

  expect(screen.queryByText('Send SOS?')).toBeNull();
});

it.each(['accessibilityTap', 'accessibilityAction'])(
  'asks for confirmation after the screen reader event %s',
  async (eventName) => {
    await renderSosScreen();

    fireEvent(await findSosButton(), eventName, { nativeEvent: { actionName: 'activate' } });

    expect(screen.getByText('Send SOS?')).toBeOnTheScreen();
  },
);

it('sends nothing when the confirmation is cancelled', async () => {
  const requests = mockSosRoutes();
  await renderSosScreen();
  await holdSosButton(3_100);

  await pressButton('Cancel');
  await advanceTime(15_000);

  expect(requests).toEqual([]);
});

it('sends the assigned vehicle rather than a shared one', async () => {
  const sharedVehicle = buildVehicle({ id: 'shared', plate: 'CP-1094', driverId: 'driver-2' });
  const assignedVehicle = buildVehicle({ id: 'assigned', driverId: DRIVER.id });
  mockRoute('get', '/vehicles', buildPage([sharedVehicle, assignedVehicle]));
  const requests = mockSosRoutes();
  await renderSosScreen();
  await screen.findByText(assignedVehicle.plate);

  await sendSos();

  await screen.findByText('SOS sent');
  expect(requests).toMatchObject([{ body: { vehicleId: 'assigned' } }]);
});

it('tells a driver without a vehicle that they can still call', async () => {
  await renderSosScreen();

  expect(await screen.findByText('No vehicle assigned')).toBeOnTheScreen();
  expect(screen.getByText('You can still send an SOS')).toBeOnTheScreen();
});

it('shows the SOS button when no request has succeeded', async () => {
  mockServerOutage();

  await renderSosScreen();

  expect(await findSosButton()).toBeEnabled();
});

it('requests location permission from the Allow button', async () => {
  await renderWithLocationPermission('undetermined');

  await pressButton(/Allow location/);

  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});

it('opens the system settings when location permission is blocked', async () => {
  const { services } = await renderWithLocationPermission('blocked');

  await pressButton(/Allow location in Settings/);

  expect(services.urlOpener.hasOpenedSettings).toBe(true);
});

it('says that the vehicle position replaces a denied location', async () => {
  mockRoute('get', '/vehicles', buildPage([buildVehicle({ driverId: DRIVER.id })]));

  await renderWithLocationPermission('denied');

  expect(await screen.findByText(/last position is sent instead/)).toBeOnTheScreen();
});

it('warns when the phone has permission but finds no location', async () => {
  const services = createFakeServices();
  services.location.coordinates = null;

  await renderSosScreen({ services });

  expect(await screen.findByText('Phone location is off or has no signal')).toBeOnTheScreen();
});

it('dials the configured emergency number', async () => {
  const { services } = await renderSosScreen();

  await pressButton('Call emergency services');

  expect(services.urlOpener.openedUrls).toEqual(['tel:911']);
});

it('copies the emergency number on a device that cannot call', async () => {
  const { services } = await renderSosScreen();
  services.urlOpener.canOpenUrls = false;

  await pressButton('Call emergency services');

  expect(await screen.findByText(/911 is copied/)).toBeOnTheScreen();
  expect(services.clipboard.copyText).toHaveBeenCalledWith('911');
});
