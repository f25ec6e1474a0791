import { test } from '../support/fixtures';
import {
  createDrivenVehicle,
  createShareCode,
  createShareMember,
  openShareScreen,
} from '../support/sharing';

test('share screen content', async ({ app, backend }) => {
  const { driver, vehicle } = await createDrivenVehicle(backend);
  await app.launch(driver);
  await openShareScreen(app, vehicle.plate);
  await app.getButton('Create code').waitFor();
  await app.captureScreen('sharing/empty');

  const code = await createShareCode(backend, driver, vehicle.id);
  await createShareMember(backend, code, 'Ana Ortega');
  await createShareMember(backend, code, 'Rafael Ortega-Featherstonehaugh');
  await app.getText('2 of 5').waitFor();
  await app.captureVariants('sharing/code');

  await app.getButton('Remove Ana Ortega').click();
  await app.captureScreen('sharing/revoke');
  await app.getButton('Cancel').click();

  for (const name of ['Mei Chen', 'Sam Okafor', '王秀英']) {
    await createShareMember(backend, code, name);
  }
  await app.getText('5 of 5').waitFor();
  await app.captureScreen('sharing/full');
});

test('share screen states', async ({ app, backend }) => {
  const { driver, vehicle } = await createDrivenVehicle(backend);
  await app.launch(driver);
  const stopFailing = await app.network.failRequests(/\/members$/);
  await openShareScreen(app, vehicle.plate);
  await app.getButton('Try again').waitFor();
  await app.captureScreen('sharing/error');

  await stopFailing();
  const expiredCode = { code: 'K7QM4XPD', expiresAt: '2026-01-01T00:00:00Z', usedCount: 0 };
  await app.network.stubRequests(/\/share-codes\/current$/, expiredCode);
  await app.getButton('Try again').click();
  await app.getText('This code has expired').waitFor();
  await app.captureScreen('sharing/expired');

  await app.setOnline(false);
  await app.captureScreen('sharing/offline');
});

test('share screen loading', async ({ app, backend }) => {
  const { driver, vehicle } = await createDrivenVehicle(backend);
  await app.network.holdRequests(/\/members$/);
  await app.launch(driver);
  await openShareScreen(app, vehicle.plate);
  await app.captureScreen('sharing/loading');
});

test('share member', async ({ app, backend }) => {
  const { driver, vehicle } = await createDrivenVehicle(backend);
  const code = await createShareCode(backend, driver, vehicle.id);
  await app.launch(await createShareMember(backend, code, 'Ana Ortega'));
  await app.openVehicleFile(vehicle.plate);
  await app.getText('Speed limit').waitFor();
  await app.captureScreen('sharing/member-file');

  await app.getButton('Stop following this vehicle').click();
  await app.captureScreen('sharing/leave');
});

test('scanner and manual entry', async ({ app, backend, page }) => {
  await app.configureFakes({ qrScanner: { permission: 'undetermined' } });
  await app.launch(await backend.createUser({ role: 'family' }));
  await app.getButton('Scan share code').click();
  await app.getButton('Continue').waitFor();
  await app.captureScreen('join/explanation');

  await app.getButton('Continue').click();
  await app.captureVariants('join/scanner');

  await app.scanQrCode('https://example.com');
  await app.captureScreen('join/foreign-code');

  await app.getButton('Enter code instead').click();
  await page.getByRole('textbox').fill('K7QM 4XPD');
  await app.getButton('Join').click();
  await app.getText('Code invalid or expired').waitFor();
  await app.captureVariants('join/invalid-code');

  await app.setOnline(false);
  await app.getButton('Scan the QR code instead').click();
  await app.captureScreen('join/offline');
});

test('camera denied', async ({ app, backend }) => {
  await app.configureFakes({ qrScanner: { permission: 'blocked' } });
  await app.launch(await backend.createUser({ role: 'family' }));
  await app.getButton('Join as a driver').click();
  await app.getButton('Open Settings').waitFor();
  await app.captureScreen('join/camera-denied');
});

test('deep link', async ({ app, backend }) => {
  await app.configureFakes({ incomingLinks: { initialUrl: 'sweepline://join/K7QM4XPD' } });
  await app.launch(await backend.createUser({ role: 'family' }));
  await app.getButton('Follow vehicle').waitFor();
  await app.captureScreen('join/link-confirmation');
});
