import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';
import { mockRoute, mockRouteError } from '../../../../test/server';
import { ChangePasswordScreen } from '../../../screens/ChangePasswordScreen';

async function submitPasswords() {
  await renderScreen('ChangePassword', ChangePasswordScreen);
  await fillField('Current password', 'old password');
  await fillField('New password', 'new password');
  await pressButton('Save password');
}

it('sends the current and the new password', async () => {
  const requests = mockRoute('put', '/me/password');

  await submitPasswords();

  await screen.findByText('Password changed');
  expect(requests[0]?.body).toEqual({
    currentPassword: 'old password',
    newPassword: 'new password',
  });
});

it('shows an incorrect current password at its field', async () => {
  mockRouteError('put', '/me/password', 403, 'password_incorrect', [
    { field: 'currentPassword', code: 'password_incorrect', message: 'Password mismatch' },
  ]);

  await submitPasswords();

  expect(await screen.findByHintText('That password isn’t right')).toHaveAccessibleName(
    'Current password',
  );
});
