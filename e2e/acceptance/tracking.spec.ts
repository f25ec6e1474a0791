import { expect, test } from '../support/fixtures';
import { createOfficerAndVehicle, openTracking } from '../support/tracking';

const ON_ORLEANS_STREET = { lat: 41.8935, lng: -87.6371, speedKmh: 24, heading: 0 };
const ON_ERIE_STREET = { lat: 41.89395, lng: -87.6363, speedKmh: 31, heading: 90 };

const buildEarlierRecord = () => ({
  ...ON_ORLEANS_STREET,
  ts: new Date(Date.now() - 10_000).toISOString(),
});

test('an officer finds a plate and follows the vehicle over the socket', async ({
  app,
  backend,
}) => {
  const { officer, vehicle } = await createOfficerAndVehicle(backend);
  await backend.sendRecords(vehicle, [buildEarlierRecord()]);
  await app.launch(officer);
  await openTracking(app, vehicle.plate);
  await expect(app.getText('N Orleans St')).toBeVisible();
  await app.network.holdRequests(/\/track$/);

  await backend.sendRecords(vehicle, [ON_ERIE_STREET]);

  await expect(app.getText('W Erie St')).toBeVisible();
  await expect(app.page.getByLabel('km/h: 31')).toBeVisible();
});

test('an officer follows the vehicle by polling when the socket is blocked', async ({
  app,
  backend,
}) => {
  const { officer, vehicle } = await createOfficerAndVehicle(backend);
  await backend.sendRecords(vehicle, [buildEarlierRecord()]);
  await app.network.blockSocket();
  await app.launch(officer);
  await openTracking(app, vehicle.plate);
  await expect(app.getText('N Orleans St')).toBeVisible();

  await backend.sendRecords(vehicle, [ON_ERIE_STREET]);

  await expect(app.getText('W Erie St')).toBeVisible();
  await expect(app.getText('Live')).toBeVisible();
});

test('an officer navigates to a tracked vehicle after an offline cold start', async ({
  app,
  backend,
}) => {
  const { officer, vehicle } = await createOfficerAndVehicle(backend);
  await backend.sendRecords(vehicle, [ON_ERIE_STREET]);
  await app.launch(officer);
  await openTracking(app, vehicle.plate);
  await app.waitForPersistedText(vehicle.plate);
  await app.setOnline(false);
  await app.launch();

  await app.getButton('Track').click();
  await app.getButton('Navigate to vehicle').click();

  await expect(app.getText(/^Offline since/)).toBeVisible();
  expect(await app.getOpenedUrls()).toEqual([expect.stringContaining('41.893950,-87.636300')]);
});
