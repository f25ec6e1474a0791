import { act, screen, waitFor } from '@testing-library/react-native';
import { delay } from 'msw';

import { advanceTime } from '../../../../test/clock';
import { buildUser } from '../../../../test/factories/users';
import { fillField, pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';
import { mockRoute, mockRouteError } from '../../../../test/server';
import { ProfileScreen } from '../../../screens/ProfileScreen';

async function saveProfile(textByLabel: Record<string, string>) {
  const view = await renderScreen('Profile', ProfileScreen);
  for (const [label, text] of Object.entries(textByLabel)) await fillField(label, text);
  await pressButton('Save changes');
  return view;
}

it('saves a new name without the password', async () => {
  const requests = mockRoute('patch', '/me', buildUser({ name: 'Dana Park' }));

  await saveProfile({ Name: 'Dana Park' });

  await screen.findByText('Profile saved');
  expect(requests[0]?.body).toEqual({ name: 'Dana Park' });
});

it('leaves the screen without a discard prompt after saving', async () => {
  mockRoute('patch', '/me', buildUser({ name: 'Dana Park' }));

  const { navigation } = await saveProfile({ Name: 'Dana Park' });

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Tabs'));
});

it('stays on the next screen if a save completes after the user has left', async () => {
  mockRoute('patch', '/me', async () => {
    await delay(10_000);
    return buildUser();
  });
  const { navigation } = await saveProfile({ Name: 'Dana Park' });
  await pressButton('Back');
  await pressButton('Discard changes');
  act(() => navigation.navigate('Drivers'));

  await advanceTime(10_000);

  await screen.findByText('Profile saved');
  expect(navigation.getCurrentRoute()?.name).toBe('Drivers');
});

it('treats another spelling of an identifier as unchanged', async () => {
  const requests = mockRoute('patch', '/me', buildUser());

  await saveProfile({ Phone: '(312) 555-0101', Email: 'DANA@example.com ' });

  await screen.findByText('Profile saved');
  expect(requests[0]?.body).toEqual({ name: 'Dana Reyes' });
});

it('requires the password for a new phone number', async () => {
  await saveProfile({ Phone: '312 555 0199' });

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter your password');
});

it('sends null for a cleared identifier', async () => {
  const requests = mockRoute('patch', '/me', buildUser({ email: null }));

  await saveProfile({ Email: '', Password: 'correct horse' });

  await screen.findByText('Profile saved');
  expect(requests[0]?.body).toMatchObject({ email: null, password: 'correct horse' });
});

it.each([
  ['an incomplete phone number', { Phone: '555' }, 'Enter a full phone number'],
  ['an incomplete e-mail address', { Email: 'dana@' }, 'Enter a full email address'],
  [
    'clearing both identifiers',
    { Phone: '', Email: '' },
    'Keep a phone number or an email, so you can sign in',
  ],
])('rejects %s', async (_description, textByLabel, expectedMessage) => {
  await saveProfile(textByLabel);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('keeps the input after a failed save', async () => {
  mockRouteError('patch', '/me', 500, 'internal_error');

  await saveProfile({ Name: 'Dana Park' });

  expect(await screen.findByRole('alert')).toHaveTextContent(/Something went wrong/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dana Park');
});
