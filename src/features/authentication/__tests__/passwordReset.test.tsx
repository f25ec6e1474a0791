import { screen, waitFor } from '@testing-library/react-native';

import { advanceTime } from '../../../../test/clock';
import { buildUser } from '../../../../test/factories/users';
import { fillField, pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';
import { mockRoute, mockRouteError } from '../../../../test/server';
import { PasswordResetScreen } from '../../../screens/PasswordResetScreen';

async function submitIdentifier(identifier: string) {
  await renderScreen('PasswordReset', PasswordResetScreen, { user: null, params: { identifier } });
  await pressButton('Send code');
}

async function openConfirmationStep() {
  const codeRequests = mockRoute('post', '/auth/password-reset');
  await submitIdentifier('312 555 0142');
  await screen.findByText('Check your messages');
  return codeRequests;
}

async function submitCode(code: string) {
  await fillField('Six-digit code', code);
  await fillField('New password', 'correct horse');
  await pressButton('Save and sign in');
}

it('confirms the reset with a code that was pasted with spaces', async () => {
  const requests = mockRoute('post', '/auth/password-reset/confirm', {
    token: 'new-token',
    user: buildUser(),
  });
  await openConfirmationStep();

  await submitCode(' 012 345 ');

  await waitFor(() =>
    expect(requests[0]?.body).toEqual({
      identifier: '+13125550142',
      code: '012345',
      newPassword: 'correct horse',
    }),
  );
});

it('reports a code that the server rejects', async () => {
  mockRouteError('post', '/auth/password-reset/confirm', 422, 'code_invalid', [
    { field: 'code', code: 'code_invalid', message: 'code is invalid' },
  ]);
  await openConfirmationStep();

  await submitCode('000000');

  expect(await screen.findByText('Code invalid or expired')).toBeOnTheScreen();
});

it.each([
  ['312 555 0142', 'Text message codes aren’t available'],
  ['dana@example.com', 'Email codes aren’t available'],
])('names the unconfigured channel for %s', async (identifier, expectedMessage) => {
  mockRouteError('post', '/auth/password-reset', 409, 'channel_unavailable');

  await submitIdentifier(identifier);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('disables resending directly after a request', async () => {
  await openConfirmationStep();

  expect(screen.getByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();
});

it('requests another code after 30 seconds', async () => {
  const codeRequests = await openConfirmationStep();
  await advanceTime(30_000);

  await pressButton('Send a new code');

  expect(await screen.findByText('New code requested')).toBeOnTheScreen();
  expect(codeRequests).toHaveLength(2);
});

it('returns to the identifier step on back', async () => {
  await openConfirmationStep();

  await pressButton('Back');

  expect(screen.getByLabelText('Phone or email')).toHaveDisplayValue('+13125550142');
});
