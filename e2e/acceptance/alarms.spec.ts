import { secondsInDay, secondsInMinute } from 'date-fns/constants';

import { buildPastTimestamp, buildSpeedRecords, listAlarms, openAlarms } from '../support/alarms';
import { DEPOT } from '../support/Backend';
import { expect, test } from '../support/fixtures';

const AWAY_FROM_DEPOT = { lat: DEPOT.lat + 0.005 };

test('a terminal that is silent for 11 minutes raises an alarm and a push', async ({
  app,
  backend,
}) => {
  const admin = await backend.createAdmin();
  const vehicle = await backend.createVehicle(admin);
  await backend.sendRecords(vehicle, [{ ts: buildPastTimestamp(11 * secondsInMinute) }]);

  await backend.runJobs();

  await openAlarms(app, admin);
  await expect(app.getButton(/^Tracker offline.*silent for 11 min.*Open/)).toBeVisible();
  await expect
    .poll(() => backend.callDevRoute('GET', '/pushes'))
    .toContainEqual(expect.objectContaining({ userId: admin.user.id, title: 'Tracker offline' }));
});

test('65 km/h for 40 s at a limit of 60 raises one alarm', async ({ app, backend }) => {
  const admin = await backend.createAdmin();
  const vehicle = await backend.createVehicle(admin, { speedLimitKmh: 60 });
  await openAlarms(app, admin);

  for (const record of buildSpeedRecords(65)) await backend.sendRecords(vehicle, [record]);

  await expect(app.getText(`${vehicle.plate} · 65 km/h, limit 60`)).toHaveCount(1);
  expect(await listAlarms(backend, admin, 'overspeed')).toHaveLength(1);
});

test('an overtime alarm stays open until an administrator closes it', async ({ app, backend }) => {
  const admin = await backend.createAdmin();
  const vehicle = await backend.createVehicle(admin);
  await backend.sendRecords(vehicle, [
    { ts: buildPastTimestamp(secondsInDay + secondsInMinute) },
    { ts: buildPastTimestamp(secondsInDay), ...AWAY_FROM_DEPOT },
    { ts: buildPastTimestamp(secondsInMinute), ...AWAY_FROM_DEPOT },
  ]);
  await backend.runJobs();
  await backend.sendRecords(vehicle, [DEPOT]);
  await backend.runJobs();

  await openAlarms(app, admin);
  await app.getButton(/^Out over 24 hours.*Open/).click();
  await app.getButton('Close alarm').click();
  await app.page.getByLabel('Note (optional)').fill('Towed back after a breakdown');
  await app.getButton('Close this alarm').click();

  await expect(app.getText('Closed by Dana Reyes')).toBeVisible();
  expect(await listAlarms(backend, admin, 'overtime')).toMatchObject([
    { state: 'closed', note: 'Towed back after a breakdown' },
  ]);
});

test('without the notification permission, a banner reports an alarm and opens it', async ({
  app,
  backend,
}) => {
  const admin = await backend.createAdmin();
  const vehicle = await backend.createVehicle(admin);
  await app.configureFakes({ pushGateway: { permission: 'blocked' } });
  await app.launch(admin);
  // A position that appears by itself shows that the socket is connected.
  await app.getText('Waiting for first signal').waitFor();
  await backend.sendRecords(vehicle, [DEPOT]);
  await app.getText('Waiting for first signal').waitFor({ state: 'hidden' });

  await backend.sendRecords(vehicle, [{ event: 'tamper' }]);
  await app.getButton(new RegExp(`^Tracker removed.*${vehicle.plate}`)).click();

  await expect(app.getText('Alarm raised')).toBeVisible();
});
