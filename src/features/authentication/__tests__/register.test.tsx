import { screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../../test/factories/users';
import { fillField, pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';
import { mockRoute, mockRouteError } from '../../../../test/server';
import { RegisterScreen } from '../../../screens/RegisterScreen';

async function submitRegistration({
  name = 'Ana Ortega',
  identifier = 'ana@example.com',
  password = 'correct horse',
}) {
  await renderScreen('Register', RegisterScreen, { user: null });
  await fillField('Name', name);
  await fillField('Phone or email', identifier);
  await fillField('Password', password);
  await pressButton('Create account');
}

it('registers with normalised values and the app language', async () => {
  const requests = mockRoute('post', '/auth/register', {
    token: 'new-token',
    user: buildUser({ role: 'family' }),
  });

  await submitRegistration({ name: ' Ana Ortega ', identifier: 'Ana@Example.com ' });

  await waitFor(() =>
    expect(requests[0]?.body).toEqual({
      name: 'Ana Ortega',
      identifier: 'ana@example.com',
      password: 'correct horse',
      language: 'en',
    }),
  );
});

it.each([
  ['a blank name', { name: '  ' }, 'Enter your name'],
  ['a name of 81 characters', { name: 'a'.repeat(81) }, 'Use 80 characters or fewer'],
  [
    'an incomplete phone number',
    { identifier: '555 01' },
    'Enter a full phone number or email address',
  ],
  ['a password of 7 characters', { password: '1234567' }, 'Use at least 8 characters'],
  [
    'a password of 75 bytes',
    { password: '密'.repeat(25) },
    'That password is too long. Use a shorter one.',
  ],
])('rejects %s', async (_description, values, expectedMessage) => {
  await submitRegistration(values);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

it('shows a duplicate identifier at its field', async () => {
  mockRouteError('post', '/auth/register', 409, 'email_taken', [
    { field: 'identifier', code: 'email_taken', message: 'Duplicate email' },
  ]);

  await submitRegistration({});

  expect(await screen.findByHintText('Another account uses this email')).toHaveAccessibleName(
    'Phone or email',
  );
});
