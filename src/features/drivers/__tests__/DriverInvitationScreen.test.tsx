import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { buildDriver, buildUnassignedDriver } from '../../../../test/factories/drivers';
import { pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';
import { buildPage, mockRoute, mockRouteError } from '../../../../test/server';
import { sendServerMessage } from '../../../../test/socket';
import { DriverInvitationScreen } from '../../../screens/DriverInvitationScreen';

function mockInvitation(code: string) {
  return mockRoute('post', '/driver-invitations', { code, expiresAt: '2026-03-17T09:41:00Z' });
}

async function renderInvitation() {
  const requests = mockInvitation('K7QM4XPD');
  await renderScreen('DriverInvitation', DriverInvitationScreen);
  await screen.findByText('K7QM 4XPD');
  return requests;
}

beforeEach(() => {
  mockRoute('get', '/drivers', buildPage([buildDriver()]));
});

it('creates one invitation when it opens', async () => {
  expect(await renderInvitation()).toHaveLength(1);
});

it('encodes the driver link in the QR code', async () => {
  await renderInvitation();

  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe('sweepline://drive/K7QM4XPD');
});

it('shows a new code on request', async () => {
  await renderInvitation();
  mockInvitation('W3HT8NRB');

  await pressButton('New code');

  expect(await screen.findByText('W3HT 8NRB')).toBeOnTheScreen();
});

it('keeps the current code when the request for a new one fails', async () => {
  await renderInvitation();
  mockRouteError('post', '/driver-invitations', 500, 'internal_error');

  await pressButton('New code');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByText('K7QM 4XPD')).toBeOnTheScreen();
});

it('offers a retry when the first request fails', async () => {
  mockRouteError('post', '/driver-invitations', 500, 'internal_error');

  await renderScreen('DriverInvitation', DriverInvitationScreen);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('names a driver who joins while the code is displayed', async () => {
  await renderInvitation();
  mockRoute('get', '/drivers', buildPage([buildDriver(), buildUnassignedDriver()]));

  await sendServerMessage({ type: 'changed', topic: 'drivers' });

  expect(await screen.findByText('Mei Chen joined')).toBeOnTheScreen();
});

it('hides the code once a driver has joined', async () => {
  await renderInvitation();
  mockRoute('get', '/drivers', buildPage([buildDriver(), buildUnassignedDriver()]));

  await sendServerMessage({ type: 'changed', topic: 'drivers' });

  await screen.findByText('Mei Chen joined');
  expect(screen.queryByText('K7QM 4XPD')).toBeNull();
});
