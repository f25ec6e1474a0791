import { act, screen } from '@testing-library/react-native';

import { advanceTime, buildPastTimestamp } from '../../../../test/clock';
import {
  buildReceivedSosCall,
  buildResolvedSosCall,
  buildSosCall,
} from '../../../../test/factories/sosCalls';
import { pressButton } from '../../../../test/interactions';
import { findSosButton, mockSosRoutes, renderSosScreen, sendSos } from '../../../../test/renderSos';
import { buildPage, mockRoute } from '../../../../test/server';
import { sendServerMessage } from '../../../../test/socket';
import type { SosCall } from '../types';

function renderCall(call: SosCall) {
  mockRoute('get', '/sos-calls', buildPage([call]));
  return renderSosScreen();
}

it('states how many administrators a new call alerted', async () => {
  mockSosRoutes({ alertedAdminCount: 3 });
  await renderSosScreen();

  await sendSos();

  expect(await screen.findByText('3 administrators alerted')).toBeOnTheScreen();
});

it.each([
  ['SOS sent', buildSosCall()],
  ['SOS received', buildReceivedSosCall()],
  ['SOS resolved', buildResolvedSosCall()],
  ['Nobody was alerted', buildSosCall({ alertedAdminCount: 0 })],
])('restores the status "%s" from the server', async (expectedTitle, call) => {
  await renderCall(call);

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('shows who answered when the socket reports a change', async () => {
  await renderCall(buildSosCall());
  await screen.findByText('SOS sent');
  mockRoute('get', '/sos-calls', buildPage([buildReceivedSosCall()]));

  await sendServerMessage({ type: 'changed', topic: 'sosCalls' });

  expect(await screen.findByText('Answered by Dana Reyes')).toBeOnTheScreen();
});

it.each([
  [58, 'SOS sent'],
  [61, 'No response yet'],
])('after %i seconds without a response shows "%s"', async (seconds, expectedTitle) => {
  await renderCall(buildSosCall({ createdAt: buildPastTimestamp(50) }));
  await screen.findByText('SOS sent');

  await advanceTime((seconds - 50) * 1000);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('warns that the status may be out of date while offline', async () => {
  const { services } = await renderCall(buildSosCall());
  await screen.findByText('SOS sent');

  act(() => services.network.setConnected(false));

  expect(screen.getByText('This status may be out of date')).toBeOnTheScreen();
});

it('omits the received step of a call that was resolved without an acknowledgement', async () => {
  await renderCall(buildResolvedSosCall({ acknowledgedAt: null, acknowledgedByName: null }));

  await screen.findByText('SOS resolved');

  expect(screen.queryByText(/^Received/)).toBeNull();
});

it('returns to the SOS button when a resolved call is dismissed', async () => {
  await renderCall(buildResolvedSosCall());

  await pressButton('Done');

  expect(await findSosButton()).toBeOnTheScreen();
});

it('returns to the SOS button 10 minutes after the call is resolved', async () => {
  await renderCall(buildResolvedSosCall({ resolvedAt: buildPastTimestamp(9 * 60) }));
  await screen.findByText('SOS resolved');

  await advanceTime(60_000);

  expect(await findSosButton()).toBeOnTheScreen();
});

it('links from the SOS button back to a call that is still open', async () => {
  await renderCall(buildReceivedSosCall());
  await pressButton('Send another SOS');

  await pressButton('View');

  expect(screen.getByText('SOS received')).toBeOnTheScreen();
});

describe('a call from yesterday that is still open', () => {
  beforeEach(async () => {
    await renderCall(buildSosCall({ createdAt: buildPastTimestamp(24 * 3600) }));
    await screen.findByText('Your last SOS is still open');
  });

  it('does not cover the SOS button', async () => {
    expect(await findSosButton()).toBeOnTheScreen();
  });

  it('shows its day', async () => {
    await pressButton('View');

    expect(screen.getByText(/^Sent yesterday/)).toBeOnTheScreen();
  });
});
