import { act, screen, waitFor } from '@testing-library/react-native';

import { advanceTime } from '../../../../test/clock';
import { buildUser } from '../../../../test/factories/users';
import { fillField, pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';
import { mockNetworkError, mockRoute, mockRouteError } from '../../../../test/server';
import { SignInScreen } from '../../../screens/SignInScreen';
import { storageKeys } from '../../../services/storageKeys';
import { LinkedCodeProvider } from '../../codes/linkedCode';

const session = { token: 'new-token', user: buildUser() };

function renderSignIn() {
  return renderScreen(
    'SignIn',
    (props) => (
      <LinkedCodeProvider>
        <SignInScreen {...props} />
      </LinkedCodeProvider>
    ),
    { user: null },
  );
}

async function submitCredentials(identifier = 'dana@example.com', password = 'correct horse') {
  await fillField('Phone or email', identifier);
  await fillField('Password', password);
  await pressButton('Sign in');
}

it('stores the token after a successful sign-in', async () => {
  mockRoute('post', '/auth/login', session);
  const { services } = await renderSignIn();

  await submitCredentials();

  await waitFor(async () =>
    expect(await services.tokenStore.getItem(storageKeys.token)).toBe('new-token'),
  );
});

it('sends the phone number in E.164 and the password as typed', async () => {
  const requests = mockRoute('post', '/auth/login', session);
  await renderSignIn();

  await submitCredentials('(312) 555-0142', ' spaced password ');

  await waitFor(() =>
    expect(requests[0]?.body).toEqual({
      identifier: '+13125550142',
      password: ' spaced password ',
    }),
  );
});

it('names the missing fields', async () => {
  await renderSignIn();

  await pressButton('Sign in');

  expect(await screen.findByText('Enter your phone number or email')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password')).toBeOnTheScreen();
});

it('shows a refusal inline and keeps the input', async () => {
  mockRouteError('post', '/auth/login', 401, 'invalid_credentials');
  await renderSignIn();

  await submitCredentials();

  expect(await screen.findByText('That phone, email or password isn’t right.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone or email')).toHaveDisplayValue('dana@example.com');
});

it('retries after a connection failure', async () => {
  mockNetworkError('post', '/auth/login');
  await renderSignIn();
  await submitCredentials();
  await screen.findByText("Can't connect");
  const requests = mockRoute('post', '/auth/login', session);

  await pressButton('Try again');

  await waitFor(() => expect(requests).toHaveLength(1));
});

it('reports a connection failure after 15 seconds without a response', async () => {
  mockRoute('post', '/auth/login', () => new Promise(() => undefined));
  await renderSignIn();
  await submitCredentials();
  await screen.findByRole('button', { name: 'Sign in', busy: true });

  await advanceTime(15_000);

  expect(await screen.findByText("Can't connect")).toBeOnTheScreen();
});

it('explains that a linked code needs an account', async () => {
  const { services } = await renderSignIn();

  act(() => services.incomingLinks.receiveUrl('sweepline://join/K7QM4XPD'));

  expect(screen.getByText('Sign in or create an account to accept.')).toBeOnTheScreen();
});

it('passes the typed identifier to the password reset', async () => {
  const { navigation } = await renderSignIn();
  await fillField('Phone or email', 'dana@example.com');

  await pressButton('Forgot password?');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'PasswordReset',
    params: { identifier: 'dana@example.com' },
  });
});
