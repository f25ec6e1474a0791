import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { advanceTime } from '../../../../test/clock';
import {
  buildReceivedSosCall,
  buildSosCall,
  buildSosReachability,
} from '../../../../test/factories/sosCalls';
import { buildUser } from '../../../../test/factories/users';
import type { FakeServices } from '../../../../test/fakes/services';
import { pressButton } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';
import { buildPage, mockRoute } from '../../../../test/server';
import { sendServerMessage } from '../../../../test/socket';

const BANNER_TEXT = 'SOS from Luis Ortega';

beforeEach(() => {
  mockRoute('get', '/sos-calls', buildPage([buildSosCall(), buildReceivedSosCall({ id: '2' })]));
  mockRoute('get', '/sos-calls/reachability', buildSosReachability());
  mockRoute('get', '/drivers', buildPage([]));
  mockRoute('get', '/geofences', buildPage([]));
});

async function renderAlert() {
  const { services } = await renderApp();
  await screen.findByText(BANNER_TEXT);
  return services;
}

function countVibrations({ haptics }: FakeServices) {
  return haptics.playFeedback.mock.calls.filter(([feedback]) => feedback === 'alarm').length;
}

it('counts only unacknowledged calls in the tab badge', async () => {
  await renderAlert();

  expect(screen.getByLabelText('SOS desk, 1 waiting')).toBeOnTheScreen();
});

it('counts several calls in one banner', async () => {
  mockRoute('get', '/sos-calls', buildPage([buildSosCall(), buildSosCall({ id: '2' })]));

  await renderApp();

  expect(await screen.findByText('2 SOS calls')).toBeOnTheScreen();
});

it('opens the SOS desk from the banner above a stack screen', async () => {
  await renderAlert();
  await userEvent.press(screen.getByLabelText('Me'));
  await pressButton('Change password');

  await userEvent.press(screen.getByText(BANNER_TEXT));

  expect(await screen.findByRole('button', { name: 'Acknowledge' })).toBeOnTheScreen();
  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

it('vibrates every 10 seconds', async () => {
  const services = await renderAlert();

  await advanceTime(20_000);

  expect(countVibrations(services)).toBe(3);
});

it('stops alerting when a colleague acknowledges the call', async () => {
  const services = await renderAlert();
  mockRoute('get', '/sos-calls', buildPage([buildReceivedSosCall()]));

  await sendServerMessage({ type: 'changed', topic: 'sosCalls' });
  await waitFor(() => expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen());
  await advanceTime(20_000);

  expect(countVibrations(services)).toBe(1);
});

it('does not alert a driver to their own call', async () => {
  const { services } = await renderApp({ user: buildUser({ role: 'driver' }) });

  await userEvent.press(screen.getByLabelText('SOS'));
  await screen.findByText('SOS sent');

  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  expect(countVibrations(services)).toBe(0);
});
