import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

/** Taps the centre of the map area that an administrator's panel leaves uncovered. */
async function tapMapCenter(app: AppDriver) {
  await app.page.getByTestId('map').click({ position: { x: 195, y: 478 } });
}

test('fleet', async ({ app, backend }) => {
  await app.launch(await backend.signInSeededAccount('admin'));
  await expect(app.getText(/^\d+ vehicles$/)).toBeVisible();
  await app.captureVariants('home/fleet');

  await app.getButton(/^Alarm: /).click();
  await app.captureScreen('home/filtered');

  await app.getButton(/^Alarm: /).click();
  await app.setOnline(false);
  await expect(app.getText(/^Offline since/)).toBeVisible();
  await app.captureScreen('home/offline');
});

test('vehicles in one depot', async ({ app, backend }) => {
  const admin = await backend.createAdmin();
  const sweeper = await backend.createVehicle(admin);
  const tanker = await backend.createVehicle(admin, { type: 'tanker' });
  await backend.sendRecords(sweeper, [{ speedKmh: 0 }]);
  await backend.sendRecords(tanker, [{ speedKmh: 0 }]);
  await app.launch(admin);
  await app.getButton('Moving: 0').click();
  await app.captureScreen('home/filter-without-vehicles');
  await app.getButton('Show all').click();

  // The first tap splits the cluster, and the next one reaches the overlapping pins.
  await expect(async () => {
    await tapMapCenter(app);
    await expect(app.getText('Vehicles here')).toBeVisible({ timeout: 5000 });
  }).toPass();
  await app.captureScreen('home/overlapping-vehicles');

  await app.getText(tanker.plate).click();
  await expect(app.getButton('Track')).toBeInViewport();
  await app.captureScreen('home/vehicle-card');
});

for (const account of ['driver', 'longFamily', 'officer'] as const) {
  test(`${account} with vehicles`, async ({ app, backend }) => {
    await app.launch(await backend.signInSeededAccount(account));
    await expect(app.getButton('Fit the map to the vehicles')).toBeVisible();
    await app.captureVariants(`home/${account}`);
  });
}

for (const role of ['admin', 'family', 'officer'] as const) {
  test(`${role} without vehicles`, async ({ app, backend }) => {
    await app.launch(
      await (role === 'admin' ? backend.createAdmin() : backend.createUser({ role })),
    );
    await expect(app.getText('No vehicles yet')).toBeVisible();
    await app.captureScreen(`home/empty-${role}`);
  });
}

test('driver before the first position', async ({ app, backend }) => {
  const admin = await backend.createAdmin();
  const driver = await backend.createDriver(admin);
  await app.launch(driver);
  await expect(app.getText('No vehicles yet')).toBeVisible();
  await app.captureScreen('home/empty-driver');

  await backend.createVehicle(admin, { driverId: driver.user.id });
  await expect(app.getButton('Track')).toBeInViewport();
  await app.captureScreen('home/no-position');
});

test('slow and failed requests', async ({ app, backend }) => {
  await app.network.holdRequests('/vehicles');
  await app.launch(await backend.signInSeededAccount('admin'));
  await app.captureScreen('home/loading');

  await app.network.failRequests('/vehicles');
  await app.launch();
  await expect(app.getButton('Try again')).toBeVisible();
  await app.captureScreen('home/error');
});
