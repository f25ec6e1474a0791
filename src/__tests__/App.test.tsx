import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildQueuedCall } from '../../test/factories/sosCalls';
import { buildUser } from '../../test/factories/users';
import { buildVehicleDetail } from '../../test/factories/vehicles';
import { FakeWebSocket } from '../../test/fakes/FakeWebSocket';
import { createFakeServices } from '../../test/fakes/services';
import { renderApp } from '../../test/renderApp';
import { mockNetworkError, mockRoute } from '../../test/server';
import { storeCall } from '../features/sos/callStorage';
import { TOKEN_REJECTED_CLOSE_CODE } from '../services/socket/SocketClient';

const SHARE_LINK = 'sweepline://join/K7QM4XPD';
const familyUser = buildUser({ role: 'family' });

function getTabLabels() {
  const tabs = screen.getAllByLabelText(/^(Map|Vehicles|SOS|SOS desk|Notices|Me)$/);
  return tabs.map(({ props }) => props.accessibilityLabel);
}

function mockRedemption() {
  mockRoute('get', '/vehicles/:id', buildVehicleDetail());
  const result = { vehicleId: 'vehicle-1', plate: 'SW-4821', wasAlreadyMember: false };
  return mockRoute('post', '/share-codes/redeem', result);
}

it('explains a sign-out that the server caused', async () => {
  await renderApp();

  act(() => FakeWebSocket.getLatest().simulateClose(TOKEN_REJECTED_CLOSE_CODE));

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.getByText('You’ve been signed out. Sign in again.')).toBeOnTheScreen();
});

describe('tabs', () => {
  it.each([
    ['admin', ['Map', 'Vehicles', 'SOS desk', 'Notices', 'Me']],
    ['driver', ['Map', 'Vehicles', 'SOS', 'Notices', 'Me']],
    ['officer', ['Map', 'Vehicles', 'Notices', 'Me']],
    ['family', ['Map', 'Vehicles', 'Notices', 'Me']],
  ] as const)('gives role=%s the tabs %j', async (role, expectedLabels) => {
    await renderApp({ user: buildUser({ role }) });

    expect(getTabLabels()).toEqual(expectedLabels);
  });

  it("opens the plate search from an officer's Vehicles tab", async () => {
    await renderApp({ user: buildUser({ role: 'officer' }) });

    fireEvent.press(screen.getByLabelText('Vehicles'));

    expect(await screen.findByRole('heading', { name: 'Find a vehicle' })).toBeOnTheScreen();
  });

  it('shows a badge for an unsent SOS call after a restart', async () => {
    const user = buildUser({ role: 'driver' });
    await storeCall(user.id, buildQueuedCall());
    mockNetworkError('post', '/sos-calls');

    await renderApp({ user });

    expect(await screen.findByLabelText('SOS, 1 waiting')).toBeOnTheScreen();
  });

  it('shows the unread notice count as a badge', async () => {
    mockRoute('get', '/notices/unread-count', { count: 3 });

    await renderApp();

    expect(await screen.findByLabelText('Notices, 3 waiting')).toBeOnTheScreen();
  });
});

describe('join link', () => {
  it('sends no request if the user cancels', async () => {
    const requests = mockRedemption();
    const { services } = await renderApp({ user: familyUser });
    act(() => services.incomingLinks.receiveUrl(SHARE_LINK));

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    await screen.findByText('No vehicles yet');

    expect(requests).toEqual([]);
  });

  it("opens the vehicle's file if the user confirms", async () => {
    mockRedemption();
    const { services } = await renderApp({ user: familyUser });
    act(() => services.incomingLinks.receiveUrl(SHARE_LINK));

    fireEvent.press(screen.getByRole('button', { name: 'Follow vehicle' }));

    expect(await screen.findByRole('heading', { name: 'SW-4821' })).toBeOnTheScreen();
  });

  it('survives sign-in', async () => {
    mockRoute('post', '/auth/login', { token: 'token-1', user: familyUser });
    const services = createFakeServices();
    services.incomingLinks.initialUrl = SHARE_LINK;
    await renderApp({ services, user: null });

    fireEvent.changeText(screen.getByLabelText('Phone or email'), 'dana@example.com');
    fireEvent.changeText(screen.getByLabelText('Password'), 'correct-password');
    fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

    expect(await screen.findByText('K7QM 4XPD')).toBeOnTheScreen();
  });

  it('is ignored if its code is malformed', async () => {
    const { services } = await renderApp({ user: familyUser });

    act(() => services.incomingLinks.receiveUrl('sweepline://join/TOOLONGCODE'));

    expect(screen.queryByText('Follow this vehicle?')).toBeNull();
  });
});
