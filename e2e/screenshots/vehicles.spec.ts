import { createReadStream } from 'node:fs';

import type { Schemas } from '../../src/services/api/types';
import type { Backend, Session } from '../support/Backend';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';

async function findPlate(backend: Backend, session: Session, state?: Schemas['DisplayState']) {
  const client = backend.createClient(session);
  const { data } = await client.GET('/vehicles', { params: { query: { state } } });
  return data!.items[0]!.plate;
}

for (const accountName of ['admin', 'longAdmin'] as const) {
  test(`list and file for ${accountName}`, async ({ app, backend, page }) => {
    const session = await backend.signInSeededAccount(accountName);
    await app.launch(session);
    await app.openTab('Vehicles');
    await page.getByRole('searchbox').waitFor();
    await app.captureVariants(`vehicles/list-${accountName}`);

    await app.openVehicleFile(await findPlate(backend, session, 'moving'));
    await app.getText('Speed limit').waitFor();
    await app.captureVariants(`vehicles/file-${accountName}`);

    await app.getText(/^File updated/).scrollIntoViewIfNeeded();
    await app.captureScreen(`vehicles/file-${accountName}-terminal`);
  });
}

for (const accountName of ['driver', 'family'] as const) {
  test(`read-only list and file for ${accountName}`, async ({ app, backend, page }) => {
    const session = await backend.signInSeededAccount(accountName);
    await app.launch(session);
    await app.openTab('Vehicles');
    await page.getByRole('searchbox').waitFor();
    await app.captureScreen(`vehicles/list-${accountName}`);

    await app.openVehicleFile(await findPlate(backend, session));
    await app.getText('Speed limit').waitFor();
    await app.captureScreen(`vehicles/file-${accountName}`);
  });
}

test('list without a match', async ({ app, backend, page }) => {
  await app.launch(await backend.signInSeededAccount('driver'));
  await app.openTab('Vehicles');
  await page.getByRole('searchbox').fill('ZZ99');
  await app.captureScreen('vehicles/list-no-match');
});

for (const role of ['admin', 'family'] as const) {
  test(`empty list for role=${role}`, async ({ app, backend }) => {
    await app.launch(
      await (role === 'admin' ? backend.createAdmin() : backend.createUser({ role })),
    );
    await app.openTab('Vehicles');
    await app.getText('No vehicles yet').waitFor();
    await app.captureScreen(`vehicles/list-empty-${role}`);
  });
}

test('list error and loading', async ({ app, backend }) => {
  await app.network.failRequests('/vehicles');
  await app.launch(await backend.createAdmin());
  await app.openTab('Vehicles');
  await app.getButton('Try again').waitFor();
  await app.captureScreen('vehicles/list-error');

  await app.network.holdRequests('/vehicles');
  await app.getButton('Try again').click();
  await app.captureScreen('vehicles/list-loading');
});

test('offline cold start', async ({ app, backend }) => {
  const session = await backend.signInSeededAccount('admin');
  const plate = await findPlate(backend, session, 'moving');
  await app.launch(session);
  await app.openVehicleFile(plate);
  await app.waitForPersistedText('depotAddress');
  await app.setOnline(false);

  await app.launch();
  await app.openTab('Vehicles');
  await app.getText(/^Offline since/).waitFor();
  await app.captureScreen('vehicles/list-offline');

  await app.openVehicleFile(plate);
  await app.captureScreen('vehicles/file-offline');
});

test('file states', async ({ app, backend }) => {
  const admin = await backend.createAdmin();
  const vehicle = await backend.createVehicle(admin, { type: 'compactor' });
  const stopFailing = await app.network.failRequests(`/vehicles/${vehicle.id}`);
  await app.launch(admin);
  await app.openVehicleFile(vehicle.plate);
  await app.getButton('Try again').waitFor();
  await app.captureScreen('vehicles/file-error');

  await stopFailing();
  await app.getButton('Try again').click();
  await app.getText('Speed limit').waitFor();
  await app.captureScreen('vehicles/file-no-position');

  await backend.sendRecords(vehicle, [{ event: 'tamper', voltage: 11.1 }]);
  await app.getText('Removed').waitFor();
  await app.captureScreen('vehicles/file-alarm');

  const params = { path: { vehicle_id: vehicle.id } };
  await backend.createClient(admin).DELETE('/vehicles/{vehicle_id}', { params });
  await app.getText('Vehicle no longer available').waitFor();
  await app.captureScreen('vehicles/file-unavailable');
});

test('vehicle with a photo', async ({ app, backend, request }) => {
  const admin = await backend.createAdmin();
  const vehicle = await backend.createVehicle(admin);
  await backend.sendRecords(vehicle, [{ speedKmh: 0 }]);
  await request.put(`${API_URL}/vehicles/${vehicle.id}/photo`, {
    headers: { Authorization: `Bearer ${admin.token}` },
    multipart: { photo: createReadStream('assets/icon.png') },
    failOnStatusCode: true,
  });
  await app.launch(admin);
  await app.openVehicleFile(vehicle.plate);
  await app.page.getByAltText(`Photo of ${vehicle.plate}`).waitFor();
  await app.captureScreen('vehicles/file-photo');
});

test('file loading', async ({ app, backend }) => {
  const session = await backend.signInSeededAccount('driver');
  await app.network.holdRequests(/^\/vehicles\/[^/]+$/);
  await app.launch(session);
  await app.openVehicleFile(await findPlate(backend, session));
  await app.captureScreen('vehicles/file-loading');
});
