import { generatePhone } from '../support/Backend';
import { test } from '../support/fixtures';
import { submitSignIn } from '../support/signIn';

test.beforeEach(({ app }) => app.launch());

test('sign-in', async ({ app, page }) => {
  await app.captureVariants('authentication/sign-in');

  await app.getButton('Sign in').click();
  await app.getText('Enter your password').waitFor();
  await app.captureScreen('authentication/sign-in-invalid');

  await submitSignIn(page, generatePhone(), 'wrong password');
  await app.getText(/password isn’t right/).waitFor();
  await app.captureScreen('authentication/sign-in-refused');

  await app.setOnline(false);
  await app.getButton('Sign in').click();
  await app.getText("Can't connect").waitFor();
  await app.captureScreen('authentication/sign-in-offline');

  await app.network.holdRequests('/auth/login');
  await app.getButton('Try again').click();
  await page.getByRole('progressbar').waitFor();
  await app.captureScreen('authentication/sign-in-pending');
});

test('sign-in from a join link', async ({ app, page }) => {
  await page.evaluate(() =>
    window.fakeServices.incomingLinks.receiveUrl('sweepline://join/K7QM4XPD'),
  );
  await app.getText('A vehicle was shared with you').waitFor();
  await app.captureScreen('authentication/sign-in-linked-code');
});

test('registration', async ({ app }) => {
  await app.getButton('Create an account').click();
  await app.getText('What comes next').waitFor();
  await app.captureVariants('authentication/register');

  await app.getButton('Create account').click();
  await app.getText('Enter your name').waitFor();
  await app.captureScreen('authentication/register-invalid');
});

test('password reset', async ({ app, page }) => {
  await page.getByLabel('Phone or email').fill('312 555 0142');
  await app.getButton('Forgot password?').click();
  await app.getButton('Send code').waitFor();
  await app.captureVariants('authentication/reset-request');

  await app.network.stubRequests(
    '/auth/password-reset',
    { code: 'channel_unavailable', message: 'channel=sms is not configured' },
    409,
  );
  await app.getButton('Send code').click();
  await app.getText('Text message codes aren’t available').waitFor();
  await app.captureScreen('authentication/reset-unavailable');

  await app.network.stubRequests('/auth/password-reset', {});
  await app.getButton('Send code').click();
  await page.getByLabel('Six-digit code').fill('482193');
  await app.captureVariants('authentication/reset-code');
});
