import { generatePhone } from '../support/Backend';
import { test } from '../support/fixtures';

for (const accountName of ['admin', 'driver', 'officer', 'family', 'longAdmin'] as const) {
  test(`Me as ${accountName}`, async ({ app, backend }) => {
    const session = await backend.signInSeededAccount(accountName);
    await app.launch(session);
    await app.openTab('Me');
    await app.getButton(session.user.role === 'admin' ? /Drivers \d/ : 'Scan share code').waitFor();
    await app.captureVariants(`account/me-${accountName}`);
  });
}

test('Me states', async ({ app, page, backend }) => {
  await app.configureFakes({ pushGateway: { permission: 'blocked' } });
  await app.launch(await backend.createUser({ role: 'family' }));
  await app.openTab('Me');
  await app.getText('Off in your phone’s settings').waitFor();
  await app.captureScreen('account/me-permission-denied');

  await app.getButton(/^Language/).click();
  await page.getByRole('radio', { name: 'English' }).click({ trial: true });
  await app.captureScreen('account/language');
  await app.getButton('Close').click();

  await app.getButton('Sign out').click();
  await app.getButton('Stay signed in').click({ trial: true });
  await app.captureVariants('account/sign-out');
  await app.getButton('Stay signed in').click();

  await app.setOnline(false);
  await app.getText('Reconnect to make changes.').scrollIntoViewIfNeeded();
  await app.captureScreen('account/me-offline');
});

test('profile', async ({ app, page, backend }) => {
  await app.launch(await backend.signInSeededAccount('driver'));
  await app.openTab('Me');
  await app.getButton(/Luis Ortega/).click();
  await app.getButton('Save changes').waitFor();
  await app.captureVariants('account/profile');

  await page.getByLabel('Phone').fill(generatePhone());
  await page.getByLabel('Email').fill('luis@');
  await app.getButton('Save changes').click();
  await app.getText('Enter a full email address').waitFor();
  await app.captureScreen('account/profile-invalid');

  await app.setOnline(false);
  await app.getText('Reconnect to make changes.').waitFor();
  await app.captureScreen('account/profile-offline');

  await app.getButton('Back').click();
  await app.getButton('Keep editing').click({ trial: true });
  await app.captureScreen('account/profile-discard');
});

test('password change', async ({ app, page, backend }) => {
  await app.launch(await backend.createUser({ role: 'family' }));
  await app.openTab('Me');
  await app.getButton('Change password').click();
  await app.getButton('Save password').waitFor();
  await app.captureVariants('account/change-password');

  await page.getByLabel('Current password').fill('wrong password');
  await page.getByLabel('New password').fill('another password');
  await app.getButton('Save password').click();
  await app.getText('That password isn’t right').waitFor();
  await app.captureScreen('account/change-password-refused');

  await app.setOnline(false);
  await app.captureScreen('account/change-password-offline');
});

test('account deletion', async ({ app, page, backend }) => {
  await app.launch(await backend.createUser({ role: 'family' }));
  await app.openTab('Me');
  await app.getButton('Delete account').click();
  await app.getText('What stays').waitFor();
  await app.captureVariants('account/delete');

  await page.getByLabel('Confirm with your password').fill('wrong password');
  await app.getButton('Delete account').click();
  await app.getButton('Delete permanently').click({ trial: true });
  await app.captureScreen('account/delete-confirmation');

  await app.getButton('Delete permanently').click();
  await app.getText('That password isn’t right').waitFor();
  await app.captureScreen('account/delete-refused');

  await app.setOnline(false);
  await app.captureScreen('account/delete-offline');
});
