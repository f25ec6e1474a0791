import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { advanceTime } from '../../../test/clock';
import { buildVehicle } from '../../../test/factories/vehicles';
import { FakeWebSocket } from '../../../test/fakes/FakeWebSocket';
import { createFakeServices } from '../../../test/fakes/services';
import { renderComponent } from '../../../test/render';
import {
  mockNetworkError,
  mockRoute,
  mockRouteError,
  mockServerOutage,
} from '../../../test/server';
import { TOKEN } from '../../../test/session';
import { connectSocket } from '../../../test/socket';
import { Button } from '../../components/ui';
import { queryKeys } from '../../lib/queryKeys';
import { CACHE_WRITE_INTERVAL_MS } from '../../services/cache/persistence';
import { TOKEN_REJECTED_CLOSE_CODE } from '../../services/socket/SocketClient';
import { storageKeys } from '../../services/storageKeys';
import { useAuthentication } from '../authentication';
import { HEALTH_CHECK_INTERVAL_MS } from '../connectivity';

function SessionControls() {
  const { user, signOut, handleRejectedToken } = useAuthentication();
  if (!user) return null;
  return (
    <>
      <Button label="Sign out" onPress={signOut} />
      <Button label="Reject previous token" onPress={() => handleRejectedToken('previous-token')} />
    </>
  );
}

async function expectSignedOut() {
  await waitFor(() => expect(screen.queryByText('Sign out')).toBeNull());
}

async function pressSignOut() {
  fireEvent.press(screen.getByText('Sign out'));
  await expectSignedOut();
}

beforeEach(() => {
  mockRoute('post', '/auth/logout');
});

it('stays signed in after a cold start without a connection', async () => {
  const services = createFakeServices();
  services.network.isConnected = false;
  mockServerOutage();

  await renderComponent(<SessionControls />, { services });
  await advanceTime(60_000);

  expect(screen.getByText('Sign out')).toBeOnTheScreen();
});

it('starts signed out when the token cannot be decrypted', async () => {
  const services = createFakeServices();
  jest.spyOn(services.tokenStore, 'getItem').mockRejectedValueOnce(new Error('Decryption failed'));

  await renderComponent(<Button label="Sign in" onPress={jest.fn()} />, { services, user: null });

  expect(screen.getByText('Sign in')).toBeOnTheScreen();
});

it('deletes the stored token on sign-out', async () => {
  const { services } = await renderComponent(<SessionControls />);

  await pressSignOut();

  expect(await services.tokenStore.getItem(storageKeys.token)).toBeNull();
});

it('unregisters the device for pushes on sign-out', async () => {
  const { services } = await renderComponent(<SessionControls />);
  services.pushGateway.isRegistered = true;

  await pressSignOut();

  expect(services.pushGateway.isRegistered).toBe(false);
});

it('clears the persisted cache, including a pending write, on sign-out', async () => {
  const { queryClient } = await renderComponent(<SessionControls />);
  queryClient.setQueryData(queryKeys.vehicles.fleet, [buildVehicle()]);
  await advanceTime(CACHE_WRITE_INTERVAL_MS);
  queryClient.setQueryData(queryKeys.vehicles.fleet, [buildVehicle({ state: 'parked' })]);

  await pressSignOut();
  await advanceTime(2 * CACHE_WRITE_INTERVAL_MS);

  expect(String(await AsyncStorage.getItem(storageKeys.queryCache))).not.toContain('SW-4821');
});

it('revokes the token on the server on sign-out', async () => {
  const requests = mockRoute('post', '/auth/logout');
  await renderComponent(<SessionControls />);

  await pressSignOut();

  await waitFor(() => expect(requests[0]?.headers.get('Authorization')).toBe(`Bearer ${TOKEN}`));
});

it('revokes the token of an offline sign-out when the server responds again', async () => {
  const failedRequests = mockNetworkError('post', '/auth/logout');
  await renderComponent(<SessionControls />);
  await pressSignOut();
  await waitFor(() => expect(failedRequests).toHaveLength(1));
  const requests = mockRoute('post', '/auth/logout');

  await advanceTime(HEALTH_CHECK_INTERVAL_MS);

  await waitFor(() => expect(requests).toHaveLength(1));
});

it('revokes the token of an offline sign-out after a restart', async () => {
  const failedRequests = mockNetworkError('post', '/auth/logout');
  const { services } = await renderComponent(<SessionControls />);
  await pressSignOut();
  await waitFor(() => expect(failedRequests).toHaveLength(1));
  screen.unmount();
  const requests = mockRoute('post', '/auth/logout');

  await renderComponent(<SessionControls />, { services, user: null });

  await waitFor(() => expect(requests).toHaveLength(1));
});

it('discards a queued token that the server no longer accepts', async () => {
  mockRouteError('post', '/auth/logout', 401, 'unauthenticated');
  const { services } = await renderComponent(<SessionControls />);

  await pressSignOut();

  await waitFor(async () =>
    expect(await services.tokenStore.getItem(storageKeys.revocationQueue)).toBe('[]'),
  );
});

it('signs out when a request returns status=401', async () => {
  mockRouteError('get', '/me', 401, 'unauthenticated');
  await renderComponent(<SessionControls />);

  await connectSocket();

  await expectSignedOut();
});

it('signs out when the socket rejects the token', async () => {
  await renderComponent(<SessionControls />);

  act(() => FakeWebSocket.getLatest().simulateClose(TOKEN_REJECTED_CLOSE_CODE));

  await expectSignedOut();
});

it('stays signed in when the token of a previous session is rejected', async () => {
  await renderComponent(<SessionControls />);

  fireEvent.press(screen.getByText('Reject previous token'));

  expect(screen.getByText('Sign out')).toBeOnTheScreen();
});
