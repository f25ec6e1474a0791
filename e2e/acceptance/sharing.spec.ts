import { expect, test } from '../support/fixtures';
import { createDrivenVehicle, createShareCode, openShareScreen } from '../support/sharing';

test('a family member who scans a code sees the vehicle read-only until revoked', async ({
  app: ownerApp,
  secondApp: familyApp,
  backend,
}) => {
  const { driver, vehicle } = await createDrivenVehicle(backend);
  await ownerApp.launch(driver);
  await familyApp.launch(await backend.createUser({ role: 'family', name: 'Ana Ortega' }));

  const code = await test.step('the owner creates a code', async () => {
    await openShareScreen(ownerApp, vehicle.plate);
    await ownerApp.getButton('Create code').click();
    return (await ownerApp.getText(/^[A-Z\d]{4} [A-Z\d]{4}$/).innerText()).replace(' ', '');
  });

  await test.step('the family member scans it and sees the vehicle read-only', async () => {
    await familyApp.getButton('Scan share code').click();
    await familyApp.scanQrCode(`sweepline://join/${code}`);

    await expect(familyApp.getText(vehicle.companyName)).toBeVisible();
    await expect(familyApp.getButton(/^(Edit|Share)$/)).toHaveCount(0);
    await familyApp.waitForPersistedText(vehicle.plate);
  });

  await test.step('the owner revokes them and the vehicle disappears', async () => {
    await ownerApp.getButton('Remove Ana Ortega').click();
    await ownerApp.getButton('Remove member').click();

    await familyApp.getButton('Back to map').click();
    await expect(familyApp.getText('No vehicles yet')).toBeVisible();
    await expect.poll(() => familyApp.readPersistedCache()).not.toContain(vehicle.plate);
  });
});

test('a code that is 25 hours old is refused', async ({ app, backend, page }) => {
  const { driver, vehicle } = await createDrivenVehicle(backend);
  const code = await createShareCode(backend, driver, vehicle.id);
  await backend.callDevRoute('POST', `/share-codes/${code}/age`, { hours: 25 });
  await app.launch(await backend.createUser({ role: 'family' }));

  await app.getButton('Scan share code').click();
  await app.getButton('Enter code instead').click();
  await page.getByRole('textbox', { name: 'Share code' }).fill(code);
  await app.getButton('Join').click();

  await expect(app.getText('Code invalid or expired')).toBeVisible();
});

test('a user who scans a driver invitation gets the SOS tab', async ({ app, backend, page }) => {
  const admin = await backend.createAdmin();
  const { data: invitation } = await backend.createClient(admin).POST('/driver-invitations');
  await app.launch(await backend.createUser({ role: 'family' }));

  await app.getButton('Join as a driver').click();
  await app.scanQrCode(`sweepline://drive/${invitation!.code}`);

  await expect(page.getByRole('tab', { name: 'SOS' })).toBeVisible();
});
