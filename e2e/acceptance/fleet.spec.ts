import { generatePlate, generateTerminalId } from '../support/Backend';
import { expect, test } from '../support/fixtures';
import { choosePhoto, tapMap } from '../support/fleet';

test('empty start: a new administrator adds a vehicle and sees it in the list', async ({
  app,
  backend,
  page,
}) => {
  const plate = generatePlate();
  await app.launch(await backend.createAdmin());
  await expect(app.getText('No vehicles yet')).toBeVisible();

  await app.getButton('Add vehicle').click();
  await page.getByLabel('Plate', { exact: true }).fill(plate.toLowerCase());
  await page.getByLabel('Terminal ID').fill(generateTerminalId());
  await app.getButton(/^Depot/).click();
  await tapMap(page, [[195, 360]]);
  await app.getButton('Use this depot').click();
  await app.getButton('Save vehicle').click();

  await expect(page.getByRole('heading', { name: 'Vehicles', exact: true })).toBeVisible();
  await expect(app.getButton(new RegExp(plate))).toContainText('Waiting for first signal');
});

test('non-admin edits: a driver has no edit controls and their API writes are refused', async ({
  app,
  backend,
}) => {
  const admin = await backend.createAdmin();
  const driver = await backend.createDriver(admin);
  const vehicle = await backend.createVehicle(admin, { driverId: driver.user.id });
  const driverClient = backend.createClient(driver);
  const params = { path: { vehicle_id: vehicle.id } };
  await app.launch(driver);

  await app.openVehicleFile(vehicle.plate);

  await expect(app.getText('Speed limit')).toBeVisible();
  await expect(app.getButton(/Edit|Delete|Detach/)).toHaveCount(0);
  await expect(
    driverClient.PATCH('/vehicles/{vehicle_id}', { params, body: { speedLimitKmh: 120 } }),
  ).rejects.toThrow('status=403');
  await expect(driverClient.DELETE('/vehicles/{vehicle_id}', { params })).rejects.toThrow(
    'status=403',
  );
  await expect(backend.createVehicle(driver)).rejects.toThrow('status=403');
});

test('an uploaded photo appears in the vehicle file', async ({ app, backend, page }) => {
  const admin = await backend.createAdmin();
  const { plate } = await backend.createVehicle(admin);
  await app.launch(admin);
  await app.openVehicleFile(plate);

  await app.getButton('Edit').click();
  await choosePhoto(app, 'assets/icon.png');
  await app.getButton('Save vehicle').click();

  await expect(page.getByAltText(`Photo of ${plate}`)).toHaveJSProperty('naturalWidth', 1024);
});

test('a geofence drawn from the vehicle form is assigned to the vehicle', async ({
  app,
  backend,
  page,
}) => {
  const admin = await backend.createAdmin();
  const { plate } = await backend.createVehicle(admin);
  await app.launch(admin);
  await app.openVehicleFile(plate);
  await app.getButton('Edit').click();

  await app.getButton(/^Allowed area/).click();
  await app.getButton('Draw an area').click();
  await tapMap(page, [
    [80, 220],
    [290, 220],
    [190, 460],
  ]);
  await app.getButton('Continue').click();
  await page.getByLabel('Name').fill('West Loop');
  await app.getButton('Save area').click();
  await app.getButton('Save vehicle').click();

  await expect(page.getByRole('heading', { name: plate })).toBeVisible();
  await expect(app.getText('West Loop')).toBeVisible();
});
