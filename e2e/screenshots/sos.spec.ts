import { expect, test } from '../support/fixtures';
import {
  createSosCall,
  createSosCompany,
  handleSosCall,
  holdSosButton,
  pressSosButton,
  sendSos,
} from '../support/sos';

test('SOS button and confirmation', async ({ app, backend }) => {
  const { driver, vehicle } = await createSosCompany(backend);
  await app.launch(driver);
  await app.openTab('SOS');
  await expect(app.getText('Your vehicle').last()).toBeVisible();
  await expect(app.getText(vehicle.plate).last()).toBeVisible();
  await app.captureVariants('sos/ready');

  await holdSosButton(app);
  await app.captureScreen('sos/confirmation');
});

test('SOS button during the hold', async ({ app, backend }) => {
  const { driver } = await createSosCompany(backend);
  await app.page.clock.install();
  await app.launch(driver);
  await app.openTab('SOS');
  await expect(app.getText('Ready')).toBeVisible();
  await app.page.clock.pauseAt(Date.now() + 5000);

  await pressSosButton(app);
  await app.page.clock.runFor(1400);

  await expect(app.getText('Keep holding · 2')).toBeVisible();
  // `captureScreen` waits for animation frames, which the paused clock does not run.
  await app.page.screenshot({ path: 'screenshots/sos/holding.png' });
});

test('SOS before the location prompt, without a vehicle', async ({ app, backend }) => {
  await app.configureFakes({ location: { permission: 'undetermined' } });
  await app.launch(await backend.createDriver(await backend.createAdmin()));
  await app.openTab('SOS');
  await expect(app.getText('No vehicle assigned').last()).toBeVisible();
  await app.captureScreen('sos/no-vehicle');
});

test('SOS with location denied', async ({ app, backend }) => {
  const { driver } = await createSosCompany(backend);
  await app.configureFakes({ location: { permission: 'blocked' } });
  await app.launch(driver);
  await app.openTab('SOS');
  await expect(app.getText(/last position is sent instead/)).toBeVisible();
  await app.captureVariants('sos/location-denied');
});

test('SOS without a location signal', async ({ app, backend }) => {
  const { driver } = await createSosCompany(backend);
  await app.configureFakes({ location: { coordinates: null } });
  await app.launch(driver);
  await app.openTab('SOS');
  await expect(app.getText(/has no signal/)).toBeVisible();
  await app.captureScreen('sos/no-signal');
});

test('SOS sending and queued', async ({ app, backend }) => {
  const { driver } = await createSosCompany(backend);
  await app.launch(driver);
  await app.setOnline(false);
  await sendSos(app);
  await expect(app.getText(/^Trying again in/)).toBeVisible();
  await app.captureVariants('sos/queued');

  await app.getButton('Cancel SOS').click();
  await app.captureScreen('sos/cancellation');
  await app.getButton('Stop sending').click();

  await app.setOnline(true);
  await holdSosButton(app);
  await app.network.holdRequests('/sos-calls');
  await app.getButton('Send SOS').click();
  await expect(app.getText('Sending SOS')).toBeVisible();
  await app.captureScreen('sos/sending');
});

test('SOS sent, received and resolved', async ({ app, backend }) => {
  const { admin, driver } = await createSosCompany(backend);
  await app.launch(driver);
  await app.openTab('SOS');
  const call = await createSosCall(backend, driver);
  await expect(app.getText('SOS sent')).toBeVisible();
  await app.captureScreen('sos/sent');

  await app.getButton('Send another SOS').click();
  await app.captureScreen('sos/another-call');
  await app.getButton('View').click();

  await handleSosCall(backend, admin, call, 'acknowledge');
  await expect(app.getText('SOS received')).toBeVisible();
  await app.captureVariants('sos/received');

  await app.setOnline(false);
  await expect(app.getText('This status may be out of date')).toBeVisible();
  await app.captureScreen('sos/received-offline');

  await handleSosCall(backend, admin, call, 'resolve');
  await app.setOnline(true);
  await expect(app.getText('SOS resolved')).toBeVisible();
  await app.captureScreen('sos/resolved');
});

const unansweredCalls = [
  { name: 'unanswered', title: 'No response yet', alertedAdminCount: 2 },
  { name: 'no-administrator', title: 'Nobody was alerted', alertedAdminCount: 0 },
];

for (const { name, title, alertedAdminCount } of unansweredCalls) {
  test(`SOS ${name}`, async ({ app, backend }) => {
    const { driver } = await createSosCompany(backend);
    const createdAt = new Date(Date.now() - 90_000).toISOString();
    const call = { ...(await createSosCall(backend, driver)), createdAt, alertedAdminCount };
    await app.network.stubRequests('/sos-calls', { items: [call], nextCursor: null });
    await app.launch(driver);
    await app.openTab('SOS');
    await expect(app.getText(title)).toBeVisible();
    await app.captureScreen(`sos/${name}`);
  });
}

test('SOS refused', async ({ app, backend }) => {
  const { admin, driver } = await createSosCompany(backend);
  await app.launch(driver);
  await app.network.stubRequests('/sos-calls', { code: 'forbidden', message: 'Stubbed' }, 403);
  await sendSos(app);
  await expect(app.getText('Nobody was alerted')).toBeVisible();
  await app.captureScreen('sos/refused');

  const params = { path: { driver_id: driver.user.id } };
  await backend.createClient(admin).DELETE('/drivers/{driver_id}', { params });
  await expect(app.getButton('Done')).toBeVisible();
  await app.captureScreen('sos/refused-after-removal');
});

test('SOS unconfirmed, then signed out', async ({ app, backend }) => {
  const { driver } = await createSosCompany(backend);
  await app.launch(driver);
  await app.network.failRequests('/sos-calls');
  await sendSos(app);
  await expect(app.getText(/^Trying again in/)).toBeVisible();
  await app.captureScreen('sos/unconfirmed');

  await app.openTab('Me');
  await app.getButton('Sign out').click();
  await app.captureScreen('sos/sign-out');

  await app.getButton('Sign out anyway').click();
  await expect(app.getText(/^Sign in again to send it/)).toBeVisible();
  await app.captureVariants('sos/signed-out');
});
