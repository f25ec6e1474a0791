import { act, screen, waitFor } from '@testing-library/react-native';

import { advanceTime } from '../../../test/clock';
import { FakeWebSocket } from '../../../test/fakes/FakeWebSocket';
import { renderComponent } from '../../../test/render';
import { mockRoute, mockServerOutage } from '../../../test/server';
import { connectSocket } from '../../../test/socket';
import { HEALTH_CHECK_INTERVAL_MS } from '../../context/connectivity';
import { ConnectivityBanner } from '../ConnectivityBanner';

it('renders nothing while online', async () => {
  await renderComponent(<ConnectivityBanner />);

  expect(screen.queryByRole('alert')).toBeNull();
});

it('states since when the phone is offline', async () => {
  const { services } = await renderComponent(<ConnectivityBanner />);

  act(() => services.network.setConnected(false));

  expect(screen.getByText('Offline since 9:41')).toBeOnTheScreen();
});

it('reports an unreachable server when the socket closes and the health check fails', async () => {
  await renderComponent(<ConnectivityBanner />);
  mockServerOutage();

  act(() => FakeWebSocket.getLatest().simulateClose());

  expect(await screen.findByText('Server unreachable since 9:41')).toBeOnTheScreen();
});

it('stays online when only the socket is blocked', async () => {
  const healthChecks = mockRoute('get', '/health', { status: 'ok' });
  await renderComponent(<ConnectivityBanner />);
  await connectSocket();

  act(() => FakeWebSocket.getLatest().simulateClose());

  await waitFor(() => expect(healthChecks).toHaveLength(1));
  expect(screen.queryByRole('alert')).toBeNull();
});

it('recovers when the server responds although the network state stays offline', async () => {
  const { services } = await renderComponent(<ConnectivityBanner />);
  act(() => services.network.setConnected(false));

  await advanceTime(HEALTH_CHECK_INTERVAL_MS);

  await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
});
