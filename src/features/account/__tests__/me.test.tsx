import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../../test/factories/users';
import { createFakeServices } from '../../../../test/fakes/services';
import { pressButton } from '../../../../test/interactions';
import { renderScreen, type RenderOptions } from '../../../../test/render';
import { buildPage, mockRoute, mockServerOutage } from '../../../../test/server';
import { MeScreen } from '../../../screens/MeScreen';
import { useHasQueuedSosCall } from '../../sos/useHasQueuedSosCall';

jest.mock('../../sos/useHasQueuedSosCall');

const driver = buildUser({ role: 'driver' });

beforeEach(() => {
  jest.mocked(useHasQueuedSosCall).mockReturnValue(false);
  mockRoute('get', '/drivers', buildPage([]));
  mockRoute('get', '/geofences', buildPage([]));
});

function renderMe(options: RenderOptions = {}) {
  return renderScreen('Me', MeScreen, { user: driver, ...options });
}

it.each([
  ['admin', 'Drivers', { name: 'Drivers' }],
  ['admin', 'Allowed areas', { name: 'Geofences' }],
  ['family', 'Scan share code', { name: 'Join', params: { kind: 'share' } }],
  ['family', 'Join as a driver', { name: 'Join', params: { kind: 'driver' } }],
] as const)('lets role=%s open "%s"', async (role, rowTitle, expectedRoute) => {
  const { navigation } = await renderMe({ user: buildUser({ role }) });

  await pressButton(rowTitle);

  expect(navigation.getCurrentRoute()).toMatchObject(expectedRoute);
});

it.each(['driver', 'officer'] as const)(
  'hides the rows of other roles from role=%s',
  async (role) => {
    await renderMe({ user: buildUser({ role }) });

    expect(await screen.findByText('Settings')).toBeOnTheScreen();
    expect(screen.queryByText(/Drivers|Allowed areas|Join as a driver/)).not.toBeOnTheScreen();
  },
);

it('switches the app to the selected language', async () => {
  await renderMe();
  await pressButton('Language');

  await userEvent.press(screen.getByRole('radio', { name: '简体中文' }));

  expect(await screen.findByRole('heading', { name: '我的' })).toBeOnTheScreen();
});

it('saves the notification toggle', async () => {
  const requests = mockRoute('patch', '/me', { ...driver, pushEnabled: false });
  await renderMe();

  await userEvent.press(screen.getByRole('switch', { name: 'Notifications' }));

  await waitFor(() => expect(requests[0]?.body).toEqual({ pushEnabled: false }));
});

it('leads to the system settings if notifications are blocked', async () => {
  const services = createFakeServices();
  services.pushGateway.permission = 'blocked';
  await renderMe({ services });

  await pressButton('Off in your phone’s settings');
  await pressButton('Open Settings');

  expect(services.urlOpener.hasOpenedSettings).toBe(true);
});

it('disables the notification toggle while the server is unreachable', async () => {
  mockServerOutage();

  await renderMe({ user: buildUser() });

  expect(await screen.findByText('Reconnect to make changes.')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Notifications' })).toBeDisabled();
});

it('revokes the token after the sign-out is confirmed', async () => {
  const requests = mockRoute('post', '/auth/logout');
  await renderMe();
  await pressButton('Sign out');
  const confirmButton = screen.getByLabelText('Sign out');

  await userEvent.press(confirmButton);

  await waitFor(() => expect(requests).toHaveLength(1));
});

it('warns about a queued SOS call before signing out', async () => {
  jest.mocked(useHasQueuedSosCall).mockReturnValue(true);
  await renderMe();

  await pressButton('Sign out');

  expect(screen.getByText('Your SOS hasn’t been sent')).toBeOnTheScreen();
});
