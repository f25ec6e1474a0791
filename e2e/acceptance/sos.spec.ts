import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { createSosCompany, listSosCalls, sendSos } from '../support/sos';

test('an SOS held while offline is queued, and creates one call on reconnect', async ({
  app,
  backend,
}) => {
  const { admin, driver } = await createSosCompany(backend);
  await app.launch(driver);
  await app.setOnline(false);

  await sendSos(app);

  await expect(app.getText('SOS queued')).toBeVisible();
  expect(await listSosCalls(backend, admin)).toHaveLength(0);

  await app.setOnline(true);

  await expect(app.getText('SOS sent')).toBeVisible();
  expect(await listSosCalls(backend, admin)).toHaveLength(1);
});

test('a queued SOS survives an app reload, and creates one call', async ({ app, backend }) => {
  const { admin, driver } = await createSosCompany(backend);
  await app.launch(driver);
  await app.setOnline(false);
  await sendSos(app);
  await expect(app.getText('SOS queued')).toBeVisible();

  await app.launch();
  await app.openTab('SOS');

  await expect(app.getText('SOS queued')).toBeVisible();

  await app.setOnline(true);

  await expect(app.getText('SOS sent')).toBeVisible();
  expect(await listSosCalls(backend, admin)).toHaveLength(1);
});

test('an SOS whose first response is lost is sent again, and creates one call', async ({
  app,
  backend,
}) => {
  const { admin, driver } = await createSosCompany(backend);
  let postCount = 0;
  await app.page.route(`${API_URL}/sos-calls*`, async (route) => {
    // The list would confirm the call and make the second request unnecessary.
    if (route.request().method() !== 'POST') return route.abort();
    const response = await route.fetch();
    postCount += 1;
    return postCount === 1 ? route.abort() : route.fulfill({ response });
  });
  await app.launch(driver);

  await sendSos(app);

  await expect(app.getText('SOS sent')).toBeVisible();
  expect(postCount).toBeGreaterThan(1);
  expect(await listSosCalls(backend, admin)).toHaveLength(1);
});

test('the driver sees an administrator acknowledge and resolve the call', async ({
  app: driverApp,
  secondApp: adminApp,
  backend,
}) => {
  const { admin, driver } = await createSosCompany(backend);
  await Promise.all([driverApp.launch(driver), adminApp.launch(admin)]);
  await sendSos(driverApp);

  await adminApp.getButton(/^SOS from Luis Ortega/).click();
  await adminApp.getButton('Acknowledge').click();

  await expect(driverApp.getText('SOS received')).toBeVisible();

  await adminApp.getButton('Resolve').click();
  await adminApp.getButton('Resolve call').click();

  await expect(driverApp.getText('SOS resolved')).toBeVisible();
  await expect(adminApp.getText('No open calls')).toBeVisible();
});
