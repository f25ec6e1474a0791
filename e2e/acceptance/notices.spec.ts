import { generatePhone } from '../support/Backend';
import { expect, test } from '../support/fixtures';

test('a notice on app and SMS reaches the drivers and counts those with a phone', async ({
  app,
  page,
  secondApp,
  backend,
}) => {
  const admin = await backend.createAdmin({ phone: generatePhone() });
  const phones = [generatePhone(), generatePhone()];
  for (const phone of phones) await backend.createDriver(admin, { phone });
  await secondApp.launch(await backend.createDriver(admin));
  await app.launch(admin);

  await test.step('the administrator sends the notice', async () => {
    await app.openTab('Notices');
    await app.getButton('Write a notice').click();
    await page.getByLabel('Title').fill('Snow routes');
    await page.getByLabel('Message', { exact: true }).fill('Start at 4:00 tomorrow.');
    await page.getByRole('checkbox', { name: 'Text message' }).click();
    await app.getButton('Review and send').click();
    await expect(page.getByLabel('Text message · 2 drivers with a phone')).toBeVisible();
    await app.getButton('Send notice').click();
  });

  await test.step('the SMS count equals the number of drivers with a phone', async () => {
    await expect(page.getByLabel('Text message · 2 of 2')).toBeVisible();
    for (const phone of phones) {
      const messages = await backend.callDevRoute(
        'GET',
        `/messages?to=${encodeURIComponent(phone)}`,
      );
      expect(messages).toMatchObject({ sms: [{ text: expect.stringContaining('Snow routes') }] });
    }
  });

  await test.step('a driver reads it in Notices', async () => {
    const noticesTab = secondApp.page.getByRole('tab', { name: 'Notices' });
    await expect(noticesTab).toContainText('1');
    await noticesTab.click();
    await secondApp.getButton(/Snow routes.*New/).click();
    await expect(secondApp.page.getByRole('heading', { name: 'Snow routes' })).toBeVisible();
    await secondApp.getButton('Back').click();
    await expect(secondApp.getText('Nothing unread')).toBeVisible();
  });
});
