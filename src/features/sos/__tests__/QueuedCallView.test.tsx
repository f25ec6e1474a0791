import { act, screen, waitFor } from '@testing-library/react-native';

import { setAppState } from '../../../../test/appState';
import { advanceTime } from '../../../../test/clock';
import { buildSosCall } from '../../../../test/factories/sosCalls';
import { buildUser } from '../../../../test/factories/users';
import { pressButton } from '../../../../test/interactions';
import { renderComponent } from '../../../../test/render';
import {
  DRIVER,
  findSosButton,
  mockSosRoutes,
  renderSosScreen,
  sendSos,
} from '../../../../test/renderSos';
import { buildPage, mockRoute, mockRouteError, mockServerOutage } from '../../../../test/server';
import { connectSocket } from '../../../../test/socket';
import { SosQueueProvider } from '../SosQueueProvider';
import type { SosRequest } from '../types';

/** Status 500 fails the call without changing the connectivity status. */
async function queueCall() {
  const failedRequests = mockRouteError('post', '/sos-calls', 500, 'internal_error');
  const view = await renderSosScreen();
  await sendSos();
  await screen.findByText(/^Trying again in/);
  return { ...view, failedRequests };
}

it('shows a call without a response as sending', async () => {
  mockRoute('post', '/sos-calls', () => new Promise(() => undefined));
  await renderSosScreen();

  await sendSos();

  expect(await screen.findByText('Sending SOS')).toBeOnTheScreen();
});

it('tells the driver to keep the app open while the call is queued', async () => {
  mockServerOutage();
  await renderSosScreen();

  await sendSos();

  expect(await screen.findByText('SOS queued')).toBeOnTheScreen();
  expect(screen.getByText(/^Keep Sweepline open/)).toBeOnTheScreen();
});

it('reports a server error as an unconfirmed call, not as a missing connection', async () => {
  await queueCall();

  expect(screen.getByText(/^It may not have got through yet/)).toBeOnTheScreen();
});

it('offers the emergency number while the call is queued', async () => {
  const { services } = await queueCall();

  await pressButton('Call emergency services');

  expect(services.urlOpener.openedUrls).toEqual(['tel:911']);
});

it('counts down to the next attempt', async () => {
  await queueCall();

  await advanceTime(6_000);

  expect(screen.getByText('Trying again in 9 s')).toBeOnTheScreen();
});

it('retries at once on reconnect', async () => {
  const { services } = await queueCall();
  act(() => services.network.setConnected(false));
  mockSosRoutes();

  act(() => services.network.setConnected(true));

  expect(await screen.findByText('SOS sent')).toBeOnTheScreen();
});

it('retries at once on return to the foreground', async () => {
  await queueCall();
  await setAppState('background');
  mockSosRoutes();

  await setAppState('active');

  expect(await screen.findByText('SOS sent')).toBeOnTheScreen();
});

it('retries while the phone reports that it is offline', async () => {
  const { services } = await queueCall();
  act(() => services.network.setConnected(false));
  mockServerOutage();
  mockSosRoutes();

  await advanceTime(15_000);

  expect(await screen.findByText('SOS sent')).toBeOnTheScreen();
});

it('retries while another screen is open', async () => {
  const { navigation } = await queueCall();
  act(() => navigation.navigate('Notices'));
  const requests = mockSosRoutes();

  await advanceTime(15_000);

  await waitFor(() => expect(requests).toHaveLength(1));
});

it('restores a queued call after a restart', async () => {
  await queueCall();
  screen.unmount();

  await renderSosScreen();

  expect(await screen.findByText('SOS queued')).toBeOnTheScreen();
});

it('shows the call as sent when the server lists it after a lost response', async () => {
  const { failedRequests } = await queueCall();
  const { clientRef } = failedRequests[0]!.body as SosRequest;
  mockRoute('get', '/sos-calls', buildPage([buildSosCall({ clientRef })]));

  await connectSocket();

  expect(await screen.findByText('SOS sent')).toBeOnTheScreen();
});

it('keeps the call queued when the server lists an earlier call', async () => {
  mockRoute('get', '/sos-calls', buildPage([buildSosCall()]));
  mockRouteError('post', '/sos-calls', 500, 'internal_error');
  await renderSosScreen();
  await pressButton('Send another SOS');

  await sendSos();

  expect(await screen.findByText('SOS queued')).toBeOnTheScreen();
});

it('stops retrying a cancelled call', async () => {
  const { failedRequests } = await queueCall();

  await pressButton('Cancel SOS');
  await pressButton('Stop sending');
  await advanceTime(30_000);

  expect(await findSosButton()).toBeOnTheScreen();
  expect(failedRequests).toHaveLength(1);
});

it('keeps the screen awake only while the call is queued', async () => {
  const { services } = await queueCall();
  const queuedLockCount = services.keepAwake.lockCount;
  mockSosRoutes();

  await advanceTime(15_000);
  await screen.findByText('SOS sent');

  expect([queuedLockCount, services.keepAwake.lockCount]).toEqual([1, 0]);
});

it('says that nobody was alerted when the server refuses the call', async () => {
  mockRouteError('post', '/sos-calls', 403, 'forbidden');
  await renderSosScreen();

  await sendSos();

  expect(await screen.findByText('Nobody was alerted')).toBeOnTheScreen();
  expect(screen.getAllByRole('button')[0]).toHaveAccessibleName('Call emergency services');
});

it('reports a refused call to a user who is no longer a driver', async () => {
  await queueCall();
  screen.unmount();
  mockRouteError('post', '/sos-calls', 403, 'forbidden');

  await renderComponent(<SosQueueProvider />, {
    user: buildUser({ id: DRIVER.id, role: 'family' }),
  });

  expect(await screen.findByText('Nobody was alerted')).toBeOnTheScreen();
});
