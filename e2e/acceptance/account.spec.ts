import { generatePhone, PASSWORD } from '../support/Backend';
import { expect, test } from '../support/fixtures';
import { submitSignIn } from '../support/signIn';

test('a deleted account cannot sign in and loses its share memberships', async ({
  app,
  page,
  backend,
}) => {
  const admin = await backend.createAdmin();
  const adminApi = backend.createClient(admin);
  const member = await backend.createUser({ role: 'family' });
  const params = { path: { vehicle_id: (await backend.createVehicle(admin)).id } };
  const { data: shareCode } = await adminApi.POST('/vehicles/{vehicle_id}/share-codes', { params });
  await backend
    .createClient(member)
    .POST('/share-codes/redeem', { body: { code: shareCode!.code } });
  await app.launch(member);

  await app.openTab('Me');
  await app.getButton('Delete account').click();
  await page.getByLabel('Confirm with your password').fill(PASSWORD);
  await app.getButton('Delete account').click();
  await app.getButton('Delete permanently').click();
  await submitSignIn(page, member.user.email!, PASSWORD);

  await expect(app.getText('That phone, email or password isn’t right.')).toBeVisible();
  const { data: members } = await adminApi.GET('/vehicles/{vehicle_id}/members', { params });
  expect(members!.items).toEqual([]);
});

test('a new user registers with a phone number and starts with no vehicles', async ({
  app,
  page,
}) => {
  await app.launch();

  await app.getButton('Create an account').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ana Ortega');
  await page
    .getByRole('textbox', { name: 'Phone or email' })
    .fill(generatePhone().replace('+1', ''));
  await page.getByRole('textbox', { name: 'Password' }).fill('correct horse');
  await app.getButton('Create account').click();

  await expect(app.getText('No vehicles yet')).toBeVisible();
});

test('a forgotten password is reset with the code from a text message', async ({
  app,
  page,
  backend,
}) => {
  const phone = generatePhone();
  await backend.createUser({ role: 'family', phone });
  async function readCode() {
    const { sms } = await backend.callDevRoute<{ sms: { text: string }[] }>(
      'GET',
      `/messages?to=${encodeURIComponent(phone)}`,
    );
    return sms[0]?.text.match(/\d{6}/)?.[0] ?? '';
  }
  await app.launch();

  await page.getByLabel('Phone or email').fill(phone);
  await app.getButton('Forgot password?').click();
  await app.getButton('Send code').click();
  await expect.poll(readCode).not.toBe('');
  await page.getByLabel('Six-digit code').fill(await readCode());
  await page.getByLabel('New password').fill('correct horse');
  await app.getButton('Save and sign in').click();

  await expect(app.getText('No vehicles yet')).toBeVisible();
});
