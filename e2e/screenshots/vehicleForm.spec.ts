import type { AppDriver } from '../support/AppDriver';
import { generatePlate, generateTerminalId } from '../support/Backend';
import { expect, test } from '../support/fixtures';
import { choosePhoto, tapMap } from '../support/fleet';

async function captureSheet(app: AppDriver, opener: RegExp, name: string): Promise<void> {
  await app.getButton(opener).click();
  await app.captureScreen(`vehicleForm/${name}`);
}

test('new vehicle', async ({ app, backend, page }) => {
  await app.launch(await backend.signInSeededAccount('admin'));
  await app.openTab('Vehicles');
  await app.getButton('Add vehicle').click();
  await app.captureVariants('vehicleForm/new');

  await page.getByLabel('Plate', { exact: true }).fill('SW48');
  await app.getButton('Save vehicle').click();
  await app.captureScreen('vehicleForm/invalid');

  await captureSheet(app, /^Driver/, 'driver-picker');
  await page.getByRole('radio', { name: 'No driver' }).click();
  await captureSheet(app, /^Allowed area/, 'geofence-picker');
  await page
    .getByRole('radio', { name: /vehicles/ })
    .first()
    .click();
  await captureSheet(app, /^Speed limit/, 'speed-limit');
  await app.getButton('Done').click();
  await app.getButton(/^Depot/).click();
  await app.captureVariants('vehicleForm/depot');
  await app.getButton('Use this depot').click();

  await page.getByLabel('Plate', { exact: true }).fill('sw 4821');
  await page.getByLabel('Terminal ID').fill(generateTerminalId());
  await app.getButton('Save vehicle').click();
  await expect(app.getText('Another vehicle has this plate')).toBeVisible();
  await app.captureScreen('vehicleForm/conflict');

  await app.setOnline(false);
  await app.captureScreen('vehicleForm/offline');
  await app.getButton('Back').click();
  await app.captureScreen('vehicleForm/discard');
});

test('saved vehicle', async ({ app, backend, page }) => {
  await app.launch(await backend.signInSeededAccount('admin'));
  await app.openVehicleFile('SW-4821');
  await app.getButton('Edit').click();
  await app.captureVariants('vehicleForm/edit');

  await captureSheet(app, /^Driver/, 'driver-picker-assigned');
  await page.getByRole('radio', { name: 'No driver' }).click();
  await expect(app.getText('Change the driver?')).toBeVisible();
  await app.captureScreen('vehicleForm/driver-change');
  await app.getButton('Change driver').click();
  await app.captureScreen('vehicleForm/driver-changed');

  await app.getButton('Delete vehicle').scrollIntoViewIfNeeded();
  await app.captureVariants('vehicleForm/terminal');
  await captureSheet(app, /^Detach tracker/, 'detach');
  await app.getButton('Cancel').click();
  await captureSheet(app, /^Delete vehicle/, 'delete');
});

test('first vehicle without location access', async ({ app, backend, page }) => {
  await app.configureFakes({
    location: { permission: 'undetermined', permissionResponse: 'blocked' },
  });
  await app.launch(await backend.createAdmin());
  await app.getButton('Add vehicle').click();
  await page.getByLabel('Plate', { exact: true }).fill(generatePlate());
  await page.getByLabel('Terminal ID').fill(generateTerminalId());

  await app.getButton(/^Depot/).click();
  await app.captureScreen('vehicleForm/depot-empty');
  await app.getButton('Go to my location').click();
  await app.captureScreen('vehicleForm/depot-permission');
  await app.getButton('Continue').click();
  await app.getButton('Go to my location').click();
  await app.captureScreen('vehicleForm/depot-permission-denied');
  await app.getButton('Not now').click();
  await app.getButton('Enter coordinates').click();
  await page.getByLabel('Latitude, longitude').fill('41.8857, -87.6522');
  await app.captureScreen('vehicleForm/depot-coordinates');
  await app.getButton('Show on map').click();
  await tapMap(page, [[195, 360]]);
  await app.getButton('Use this depot').click();

  await choosePhoto(app, 'assets/icon.png');
  await app.network.stubRequests(/photo$/, { code: 'photo_too_large', message: 'Stubbed' }, 413);
  await app.getButton('Save vehicle').click();
  await expect(app.getText(/its photo isn’t/)).toBeVisible();
  await app.captureScreen('vehicleForm/photo-rejected');
  await captureSheet(app, /^Change photo/, 'photo-sources');
});

test('loading and error', async ({ app, backend }) => {
  await app.launch(await backend.signInSeededAccount('admin'));
  // This path opens the form without the vehicle file, which would have cached the vehicle.
  await app.openTab('Me');
  await app.getButton(/^Allowed areas/).click();

  await app.network.failRequests(/^\/vehicles\//);
  await app
    .getButton(/^Actions for/)
    .first()
    .click();
  await app.getButton('Delete area').click();
  await app
    .getButton(/^Edit \w+-/)
    .first()
    .click();
  await expect(app.getButton('Try again')).toBeVisible();
  await app.captureScreen('vehicleForm/error');
  await app.network.holdRequests(/^\/vehicles\//);
  await app.getButton('Try again').click();
  await app.captureScreen('vehicleForm/loading');
});

test('pickers of a new company', async ({ app, backend, page }) => {
  await app.network.holdRequests('/drivers');
  const stopFailing = await app.network.failRequests('/geofences');
  await app.launch(await backend.createAdmin());
  await app.getButton('Add vehicle').click();

  await captureSheet(app, /^Driver/, 'picker-loading');
  await page.getByRole('radio', { name: 'No driver' }).click();
  await captureSheet(app, /^Allowed area/, 'picker-error');
  await stopFailing();
  await app.getButton('Try again').click();
  await app.getButton('Draw an area').waitFor();
  await app.captureScreen('vehicleForm/picker-empty');
});

test('vehicle without a terminal', async ({ app, backend }) => {
  const admin = await backend.createAdmin();
  const { id, plate } = await backend.createVehicle(admin);
  await backend.createClient(admin).PATCH('/vehicles/{vehicle_id}', {
    params: { path: { vehicle_id: id } },
    body: { terminalId: null },
  });
  await app.launch(admin);
  await app.openVehicleFile(plate);
  await app.getButton('Edit').click();
  await app.getText(/^No tracker is fitted/).waitFor();
  await app.captureScreen('vehicleForm/no-terminal');
});

test('camera denied', async ({ app, backend }) => {
  await app.configureFakes({ qrScanner: { permission: 'blocked' } });
  await app.launch(await backend.createAdmin());
  await app.getButton('Add vehicle').click();
  await app.getButton(/^Add a photo/).click();
  await app.getButton(/^Take a photo/).click();
  await app.getText('Camera access is off').waitFor();
  await app.captureScreen('vehicleForm/camera-denied');
});
