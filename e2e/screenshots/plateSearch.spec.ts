import { expect, test } from '../support/fixtures';
import { searchPlate } from '../support/tracking';

test('plate search', async ({ app, backend }) => {
  await app.launch(await backend.signInSeededAccount('officer'));
  await searchPlate(app, '48');
  await expect(app.getText('Recently tracked')).toBeVisible();
  await app.captureScreen('plateSearch/recent');

  await app.page.keyboard.type('2');
  await expect(app.getText(/^\d+ matches$/)).toBeVisible();
  await app.captureVariants('plateSearch/matches');

  await app.page.keyboard.type('XYZ');
  await expect(app.getText(/^No plate matches/)).toBeVisible();
  await app.captureScreen('plateSearch/no-match');

  await app.setOnline(false);
  await app.page.keyboard.type('1');
  await expect(app.getButton('Try again')).toBeVisible();
  await app.captureScreen('plateSearch/offline');
});

test('long plates and addresses', async ({ app, backend }) => {
  await app.launch(await backend.signInSeededAccount('longOfficer'));
  await searchPlate(app, 'PWM');
  await expect(app.getText(/^\d+ match(es)?$/)).toBeVisible();
  await app.captureVariants('plateSearch/long-names');

  await app.getButton(/^CPWM-88046/).click();
  await expect(app.getText('Speed limit')).toBeVisible();
  await app.captureScreen('vehicles/file-officer');
});

test('first search', async ({ app, backend }) => {
  await app.launch(await backend.createUser({ role: 'officer' }));
  await app.openTab('Vehicles');
  await expect(app.getText('Track any vehicle')).toBeVisible();
  await app.captureScreen('plateSearch/empty');

  await app.network.holdRequests('/vehicles');
  await app.page.getByRole('searchbox').fill('482');
  await app.captureScreen('plateSearch/loading');

  await app.network.failRequests('/vehicles');
  await app.page.getByRole('searchbox').fill('4821');
  await expect(app.getButton('Try again')).toBeVisible();
  await app.captureScreen('plateSearch/error');
});
