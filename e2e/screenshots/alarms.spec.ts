import { randomUUID } from 'node:crypto';

import { secondsInDay, secondsInMinute } from 'date-fns/constants';

import { buildPastTimestamp, buildSpeedRecords, listAlarms, openAlarms } from '../support/alarms';
import { type Backend, DEPOT, type Session } from '../support/Backend';
import { test } from '../support/fixtures';

/** Creates a company with an open tamper alarm. */
async function createTamperAlarm(backend: Backend): Promise<Session> {
  const admin = await backend.createAdmin();
  await backend.sendRecords(await backend.createVehicle(admin), [{ event: 'tamper' }]);
  return admin;
}

/** Creates a company with alarms on two days and in every state. */
async function createAlarms(backend: Backend): Promise<Session> {
  const admin = await createTamperAlarm(backend);
  const api = backend.createClient(admin);
  const { lat, lng } = DEPOT;
  const polygon: [number, number][] = [
    [lng - 0.006, lat - 0.003],
    [lng + 0.006, lat - 0.003],
    [lng + 0.005, lat + 0.003],
    [lng - 0.004, lat + 0.004],
  ];
  const geofence = await api.POST('/geofences', { body: { name: 'West Loop', polygon } });

  await backend.sendRecords(await backend.createVehicle(admin), buildSpeedRecords(74, 90));
  await backend.sendRecords(await backend.createVehicle(admin, { geofenceId: geofence.data!.id }), [
    { ts: buildPastTimestamp(4 * secondsInMinute), lng: lng + 0.009 },
    { ts: buildPastTimestamp(3 * secondsInMinute), lng: lng + 0.011 },
  ]);
  await backend.sendRecords(await backend.createVehicle(admin), [
    { ts: buildPastTimestamp(secondsInDay), voltage: 11.1, lat: lat - 0.014 },
    { voltage: 13.8 },
  ]);
  const [boundaryAlarm] = await listAlarms(backend, admin, 'boundary');
  await api.POST('/alarms/{alarm_id}/acknowledge', {
    params: { path: { alarm_id: boundaryAlarm!.id } },
    body: { note: 'Detour around roadworks. The driver is on the way back.' },
  });
  return admin;
}

test('alarm list and filters', async ({ app, backend }) => {
  await openAlarms(app, await createAlarms(backend));
  await app.getText('Low voltage').waitFor();
  await app.captureVariants('alarms/list');

  await app.setOnline(false);
  await app.getText(/^Offline since/).waitFor();
  await app.captureScreen('alarms/list-offline');
  await app.setOnline(true);
  await app.getText(/^Offline since/).waitFor({ state: 'hidden' });

  await app.getButton('Filter alarms').click();
  await app.captureVariants('alarms/filters');
  await app.getButton(/^Vehicle/).click();
  await app.captureScreen('alarms/filter-vehicle');
  await app.page.getByRole('radio').last().click();
  await app.getButton('Filter alarms').click();
  await app.getButton('Tracker offline').click();
  await app.getText('No matching alarms').waitFor();
  await app.captureScreen('alarms/list-no-match');
});

test('alarm list without content', async ({ app, backend }) => {
  const releaseRequests = await app.network.holdRequests('/alarms');
  await openAlarms(app, await backend.createAdmin());
  await app.captureScreen('alarms/list-loading');
  await releaseRequests();

  const restoreRequests = await app.network.failRequests('/alarms');
  await app.getButton('Open').click();
  await app.getButton('Try again').waitFor();
  await app.captureScreen('alarms/list-error');
  await restoreRequests();

  await app.getButton('All').click();
  await app.getText('No alarms').waitFor();
  await app.captureScreen('alarms/list-empty');
});

test('alarm detail', async ({ app, backend }) => {
  await openAlarms(app, await createAlarms(backend));
  await app.getButton(/^Speeding/).click();
  await app.getText('Top speed').waitFor();
  await app.captureVariants('alarms/detail');
  await app.setOnline(false);
  await app.captureScreen('alarms/detail-offline');
  await app.setOnline(true);

  await app.getButton('Back').click();
  await app.getButton(/^Left allowed area/).click();
  await app.getText('West Loop').waitFor();
  await app.captureScreen('alarms/detail-boundary');
  await app.getText('Not closed yet').evaluate((element) => element.scrollIntoView());
  await app.captureScreen('alarms/detail-history');
});

test('alarms with long names and addresses', async ({ app, backend }) => {
  // Keeps the seeded account's alarms unread.
  await app.network.stubRequests('/alarms/read', {});
  await openAlarms(app, await backend.signInSeededAccount('longAdmin'));
  const boundaryAlarm = app.getButton(/^Left allowed area/).first();
  await boundaryAlarm.waitFor();
  await app.captureVariants('alarms/list-long');

  await boundaryAlarm.click();
  await app.getText('History').waitFor();
  await app.captureVariants('alarms/detail-long');

  await app.getButton('Playback').click();
  await app.getText('Distance').waitFor();
  await app.captureScreen('alarms/playback');
});

for (const accountName of ['driver', 'officer'] as const) {
  test(`read-only alarms for ${accountName}`, async ({ app, backend }) => {
    await app.network.stubRequests('/alarms/read', {});
    await openAlarms(app, await backend.signInSeededAccount(accountName));
    const alarm = app.getButton(/ · (Open|Acknowledged|Closed)/).first();
    await alarm.waitFor();
    await app.captureScreen(`alarms/list-${accountName}`);

    await alarm.click();
    await app.getText('History').waitFor();
    await app.captureScreen(`alarms/detail-${accountName}`);
  });
}

test('alarm that a colleague closes first', async ({ app, backend }) => {
  const admin = await createTamperAlarm(backend);
  const { companyId } = admin.user;
  const colleague = await backend.createUser({ role: 'admin', name: 'Marcus Lee', companyId });
  const [alarm] = await listAlarms(backend, admin, 'tamper');
  await openAlarms(app, admin);
  await app.getButton(/^Tracker removed/).click();
  await app.getButton('Acknowledge').click();
  await app.page.getByLabel('Note (optional)').fill('Calling the driver now');
  await app.captureVariants('alarms/note');

  await backend.createClient(colleague).POST('/alarms/{alarm_id}/close', {
    params: { path: { alarm_id: alarm!.id } },
    body: { note: 'The workshop replaced the tracker.' },
  });
  await app.getButton('Acknowledge alarm').click();
  await app.getText('Marcus Lee closed this alarm first').waitFor();
  await app.captureScreen('alarms/detail-conflict');
});

for (const state of ['loading', 'error', 'unavailable']) {
  test(`alarm detail from a cold start: ${state}`, async ({ app, backend }) => {
    const alarmId = randomUUID();
    const path = `/alarms/${alarmId}`;
    const launchMessage = { title: '', body: '', data: { type: 'alarm', id: alarmId } };
    const notFound = { code: 'not_found', message: 'Stubbed response' };
    if (state === 'loading') await app.network.holdRequests(path);
    if (state === 'error') await app.network.failRequests(path);
    if (state === 'unavailable') await app.network.stubRequests(path, notFound, 404);
    await app.configureFakes({ pushGateway: { launchMessage } });
    await app.launch(await backend.createAdmin());
    await app.getText('Alarm').waitFor();
    await app.captureScreen(`alarms/detail-${state}`);
  });
}
