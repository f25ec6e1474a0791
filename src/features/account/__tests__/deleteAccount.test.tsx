import { screen } from '@testing-library/react-native';

import { buildQueuedCall } from '../../../../test/factories/sosCalls';
import { buildUser } from '../../../../test/factories/users';
import { fillField, pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';
import { mockRoute, mockRouteError } from '../../../../test/server';
import { TOKEN } from '../../../../test/session';
import { DeleteAccountScreen } from '../../../screens/DeleteAccountScreen';
import { storageKeys } from '../../../services/storageKeys';
import { loadAllCalls, storeCall } from '../../sos/callStorage';

async function openConfirmation() {
  const view = await renderScreen('DeleteAccount', DeleteAccountScreen);
  await fillField('Confirm with your password', 'correct horse');
  await pressButton('Delete account');
  return view;
}

it('sends the password with the deletion', async () => {
  const requests = mockRoute('delete', '/me');
  await openConfirmation();

  await pressButton('Delete permanently');

  await screen.findByText('Your account has been deleted');
  expect(requests[0]?.body).toEqual({ password: 'correct horse' });
});

it('removes the stored token after the deletion', async () => {
  mockRoute('delete', '/me');
  const { services } = await openConfirmation();

  await pressButton('Delete permanently');

  await screen.findByText('Your account has been deleted');
  expect(await services.tokenStore.getItem(storageKeys.token)).toBeNull();
});

it('removes a queued SOS call from the device after the deletion', async () => {
  await storeCall(buildUser().id, buildQueuedCall());
  mockRoute('delete', '/me');
  await openConfirmation();

  await pressButton('Delete permanently');

  await screen.findByText('Your account has been deleted');
  expect(await loadAllCalls()).toEqual([]);
});

it('sends no request if the user keeps the account', async () => {
  const requests = mockRoute('delete', '/me');
  await openConfirmation();

  await pressButton('Keep my account');

  expect(requests).toHaveLength(0);
});

it('stays signed in after an incorrect password', async () => {
  mockRouteError('delete', '/me', 403, 'password_incorrect', [
    { field: 'password', code: 'password_incorrect', message: 'Password mismatch' },
  ]);
  const { services } = await openConfirmation();

  await pressButton('Delete permanently');

  await screen.findByText('That password isn’t right');
  expect(await services.tokenStore.getItem(storageKeys.token)).toBe(TOKEN);
});
