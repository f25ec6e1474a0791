import { expect, test } from '../support/fixtures';
import { createSosCall, createSosCompany, handleSosCall } from '../support/sos';

const PHONE_POSITION = { lat: 41.8916, lng: -87.6371 };

test('SOS desk with open and resolved calls', async ({ app, backend }) => {
  const { admin, driver } = await createSosCompany(backend);
  await app.launch(admin);
  const earlierCall = await createSosCall(backend, driver);
  await handleSosCall(backend, admin, earlierCall, 'acknowledge');
  await createSosCall(backend, driver, PHONE_POSITION);
  await app.openTab('SOS desk');
  await expect(app.getText('2 open calls')).toBeVisible();
  await app.captureVariants('sosDesk/open');

  await app.setOnline(false);
  await expect(app.getButton('Acknowledge')).toBeDisabled();
  await app.captureScreen('sosDesk/offline');
  await app.setOnline(true);

  await app.getButton('Acknowledge').click();
  await expect(app.getButton('Acknowledge')).toHaveCount(0);
  await app.captureScreen('sosDesk/received');

  await app.getButton('Resolve').first().click();
  await app.captureScreen('sosDesk/resolution');
});

test('SOS desk history', async ({ app, backend }) => {
  const { admin, driver } = await createSosCompany(backend);
  const otherDriver = await backend.createDriver(admin, { name: 'Maximiliana Wojciechowska-Chen' });
  for (const [index, session] of [driver, otherDriver, driver].entries()) {
    const triggeredAt = new Date(Date.now() - (30 - index * 11) * 60_000).toISOString();
    const call = await createSosCall(backend, session, { triggeredAt });
    await handleSosCall(backend, admin, call, 'resolve');
  }
  await app.launch(admin);
  await app.openTab('SOS desk');
  await app.getButton('Resolved').click();
  await expect(app.getText(/^Resolved by Dana Reyes/)).toHaveCount(3);
  await app.captureVariants('sosDesk/resolved');
});

test('SOS desk with a delayed call that has no phone, vehicle or position', async ({
  app,
  backend,
}) => {
  const admin = await backend.createAdmin();
  const driver = await backend.createDriver(admin, { name: 'Maximiliana Wojciechowska-Chen' });
  const triggeredAt = new Date(Date.now() - 12 * 60_000).toISOString();
  await createSosCall(backend, driver, { triggeredAt });
  await app.launch(admin);
  await app.openTab('SOS desk');
  await expect(app.getText('Location unknown')).toBeVisible();
  await app.captureVariants('sosDesk/no-position');
});

test('SOS desk empty, with notifications denied', async ({ app, backend }) => {
  await app.configureFakes({ pushGateway: { permission: 'blocked' } });
  await app.launch(await backend.createAdmin());
  await app.openTab('SOS desk');
  await expect(app.getText('No push alerts')).toBeVisible();
  await app.captureVariants('sosDesk/empty');

  await app.getButton('Resolved').click();
  await expect(app.getText('No resolved calls yet')).toBeVisible();
  await app.captureScreen('sosDesk/resolved-empty');
});

test('SOS desk loading', async ({ app, backend }) => {
  await app.network.holdRequests('/sos-calls');
  await app.launch(await backend.createAdmin());
  await app.openTab('SOS desk');
  await app.captureScreen('sosDesk/loading');
});

test('SOS desk error', async ({ app, backend }) => {
  await app.network.failRequests('/sos-calls');
  await app.launch(await backend.createAdmin());
  await app.openTab('SOS desk');
  await expect(app.getButton('Try again')).toBeVisible();
  await app.captureScreen('sosDesk/error');
});

test('SOS desk after a failed refetch', async ({ app, backend }) => {
  const { admin, driver } = await createSosCompany(backend);
  await app.launch(admin);
  await app.openTab('SOS desk');
  await expect(app.getText('No open calls')).toBeVisible();
  await app.network.failRequests('/sos-calls');
  await createSosCall(backend, driver);
  await expect(app.getText('Couldn’t check for new calls')).toBeVisible();
  await app.captureScreen('sosDesk/refetch-error');
});

test('SOS banner on other screens', async ({ app, backend }) => {
  const { admin, driver } = await createSosCompany(backend);
  await createSosCall(backend, driver);
  await app.launch(admin);
  await expect(app.getText('SOS from Luis Ortega')).toBeVisible();
  await app.captureVariants('sosDesk/banner-home');

  await createSosCall(backend, driver);
  await app.openTab('Vehicles');
  await expect(app.getText('2 SOS calls')).toBeVisible();
  await app.captureScreen('sosDesk/banner-vehicles');

  await app.openTab('SOS desk');
  await app.getButton('Track').first().click();
  await expect(app.getButton('Navigate to vehicle')).toBeVisible();
  await app.captureScreen('sosDesk/banner-tracking');
});
