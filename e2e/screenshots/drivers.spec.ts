import type { AppDriver } from '../support/AppDriver';
import type { Session } from '../support/Backend';
import { expect, test } from '../support/fixtures';

async function openDrivers(app: AppDriver, session: Session): Promise<void> {
  await app.launch(session);
  await app.openTab('Me');
  await app.getButton(/^Drivers/).click();
}

test('driver list', async ({ app, backend, page }) => {
  await openDrivers(app, await backend.signInSeededAccount('admin'));
  await expect(page.getByRole('searchbox')).toBeVisible();
  await app.captureVariants('drivers/list');

  await page.getByRole('searchbox').fill('Zelda');
  await app.captureScreen('drivers/no-match');
  await page.getByRole('searchbox').fill('Luis');
  await app.getButton(/Luis Ortega/).click();
  await app.captureScreen('drivers/menu');
  await app.getButton('Remove driver').click();
  await expect(app.getButton('Cancel')).toBeVisible();
  await app.captureVariants('drivers/remove');
  await app.getButton('Cancel').click();

  await app.getButton('Clear search').click();
  await app.setOnline(false);
  await app.captureScreen('drivers/offline');
});

test('first driver', async ({ app, backend, page }) => {
  const admin = await backend.createAdmin();
  await openDrivers(app, admin);
  await expect(app.getText('No drivers yet')).toBeVisible();
  await app.captureScreen('drivers/empty');

  const response = page.waitForResponse('**/driver-invitations');
  await app.getButton('Invite a driver').click();
  const { code } = await (await response).json();
  await expect(app.getButton('Copy code')).toBeVisible();
  await app.captureVariants('drivers/invitation');

  const user = await backend.createUser({
    role: 'family',
    name: 'María Guadalupe Hernández-Villanueva',
  });
  await backend.createClient(user).POST('/driver-invitations/redeem', { body: { code } });
  await expect(app.getText(/joined$/)).toBeVisible();
  await app.captureScreen('drivers/invitation-redeemed');
  await app.getButton('Back').click();
  await app.captureVariants('drivers/long-name');
  await app.getButton(/María/).click();
  await app.captureScreen('drivers/menu-unassigned');
  await app.getButton('Assign a vehicle').click();
  await expect(app.getText('No vehicle is free to assign.')).toBeVisible();
  await app.captureScreen('drivers/assignment-empty');
  const { plate } = await backend.createVehicle(admin);
  await expect(app.getButton(new RegExp(plate))).toBeVisible();
  await app.captureVariants('drivers/assignment');
  await app.getButton('Close').click();

  await app.network.holdRequests('/driver-invitations');
  await app.getButton('Invite a driver').click();
  await app.captureScreen('drivers/invitation-loading');
  await app.getButton('Back').click();
  await app.network.failRequests('/driver-invitations');
  await app.getButton('Invite a driver').click();
  await expect(app.getButton('Try again')).toBeVisible();
  await app.captureScreen('drivers/invitation-error');
});

test('loading', async ({ app, backend }) => {
  await app.network.holdRequests('/drivers');
  await openDrivers(app, await backend.createAdmin());
  await app.captureScreen('drivers/loading');
});

test('error', async ({ app, backend }) => {
  await app.network.failRequests('/drivers');
  await openDrivers(app, await backend.createAdmin());
  await expect(app.getButton('Try again')).toBeVisible();
  await app.captureScreen('drivers/error');
});
