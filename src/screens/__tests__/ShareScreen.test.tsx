import { act, fireEvent, screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { advanceTime, buildPastTimestamp, NOW } from '../../../test/clock';
import { buildVehicleDetail } from '../../../test/factories/vehicles';
import { renderScreen } from '../../../test/render';
import { buildPage, mockRoute, mockRouteError } from '../../../test/server';
import { sendServerMessage } from '../../../test/socket';
import type { Share } from '../../features/sharing/queries';
import { ShareScreen } from '../ShareScreen';

const member = { userId: 'user-2', name: 'Ana Ortega', addedAt: NOW };

function buildCode(code = 'K7QM4XPD', remainingSeconds = 86_310) {
  return { code, expiresAt: buildPastTimestamp(-remainingSeconds), usedCount: 0 };
}

function mockShare({ code = buildCode(), members = [member] }: Partial<Share>) {
  mockRoute('get', '/vehicles/:id/share-codes/current', code);
  mockRoute('get', '/vehicles/:id/members', { ...buildPage(members), maxMemberCount: 5 });
}

async function renderShare(share: Partial<Share> = {}) {
  mockShare(share);
  mockRoute('get', '/vehicles/:id', buildVehicleDetail());
  const result = await renderScreen('Share', ShareScreen, { params: { vehicleId: 'vehicle-1' } });
  await screen.findByText('Members');
  return result;
}

function revokeMember() {
  fireEvent.press(screen.getByRole('button', { name: 'Remove Ana Ortega' }));
  fireEvent.press(screen.getByRole('button', { name: 'Remove member' }));
}

it('encodes the join link in the QR code', async () => {
  await renderShare();

  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe('sweepline://join/K7QM4XPD');
});

it('shows the remaining time', async () => {
  await renderShare();

  expect(screen.getByText('Expires in 23 h 58 min')).toBeOnTheScreen();
});

it('hides the QR code when the code expires', async () => {
  await renderShare({ code: buildCode('K7QM4XPD', 5) });

  await advanceTime(6_000);

  expect(screen.queryByRole('img', { name: 'QR code' })).toBeNull();
  expect(screen.getByText('This code has expired')).toBeOnTheScreen();
});

it('copies the code', async () => {
  const { services } = await renderShare();

  fireEvent.press(screen.getByRole('button', { name: 'Copy code' }));
  await screen.findByText('Code copied');

  expect(services.clipboard.copyText).toHaveBeenCalledWith('K7QM4XPD');
});

it.each([
  ['Create code', null],
  ['New code', buildCode()],
])('shows the code that the button %s creates', async (label, code) => {
  mockRoute('post', '/vehicles/:id/share-codes', buildCode('W3TN8HZC'));
  await renderShare({ code });

  fireEvent.press(screen.getByRole('button', { name: label }));

  expect(await screen.findByText('W3TN 8HZC')).toBeOnTheScreen();
});

it('offers no code while the member limit is reached', async () => {
  const members = ['1', '2', '3', '4', '5'].map((userId) => ({ ...member, userId }));

  await renderShare({ members });

  expect(screen.getByText('Member limit reached')).toBeOnTheScreen();
});

it('lists a member who joins while the screen is open', async () => {
  await renderShare({ members: [] });
  mockShare({ members: [member] });

  await sendServerMessage({ type: 'changed', topic: 'sharing' });

  expect(await screen.findByText('Ana Ortega')).toBeOnTheScreen();
});

it('revokes a member after a confirmation', async () => {
  const requests = mockRoute('delete', '/vehicles/:id/members/:userId');
  await renderShare();
  mockShare({ code: null, members: [] });

  revokeMember();

  expect(await screen.findByText('Nobody has joined yet')).toBeOnTheScreen();
  expect(requests).toMatchObject([{ path: '/vehicles/vehicle-1/members/user-2' }]);
});

it('shows the error of a failed revocation', async () => {
  mockRouteError('delete', '/vehicles/:id/members/:userId', 500, 'internal_error');
  await renderShare();

  revokeMember();

  expect(await screen.findByRole('alert')).toHaveTextContent(/Something went wrong/);
});

it('disables changes while offline', async () => {
  const { services } = await renderShare();

  act(() => services.network.setConnected(false));

  expect(screen.getByRole('button', { name: 'New code' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Remove Ana Ortega' })).toBeDisabled();
});
