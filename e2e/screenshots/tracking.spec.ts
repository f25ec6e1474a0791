import type { AppDriver } from '../support/AppDriver';
import type { Backend } from '../support/Backend';
import { expect, test } from '../support/fixtures';
import { createOfficerAndVehicle, openTracking } from '../support/tracking';

const TRACK_PATH = /\/track$/;

/** East along W Kinzie St, then north along N Orleans St, with 20 s between records. */
function buildRoute(ageSeconds: number) {
  const corners = [
    { lat: 41.88908, lng: -87.6415, heading: 90 },
    { lat: 41.88916, lng: -87.63697, heading: 0 },
    { lat: 41.89045, lng: -87.63701, heading: 0 },
  ];
  return corners.map((corner, index) => {
    const recordAgeSeconds = ageSeconds + 20 * (corners.length - 1 - index);
    return {
      ...corner,
      speedKmh: 24,
      ts: new Date(Date.now() - recordAgeSeconds * 1000).toISOString(),
    };
  });
}

/** Opens tracking on a new vehicle, which then drives a route that ended `ageSeconds` ago. */
async function trackRoute(app: AppDriver, backend: Backend, ageSeconds = 0) {
  const fixture = await createOfficerAndVehicle(backend);
  await backend.sendRecords(fixture.vehicle, buildRoute(ageSeconds).slice(0, 1));
  await app.launch(fixture.officer);
  await openTracking(app, fixture.vehicle.plate);
  await expect(app.getText(/^(Live|Stale)$/)).toBeVisible();

  await backend.sendRecords(fixture.vehicle, buildRoute(ageSeconds).slice(1));
  await app.page.waitForResponse((response) => TRACK_PATH.test(new URL(response.url()).pathname));
  await expect(app.getText('N Orleans St')).toBeVisible();
  return fixture;
}

test('live tracking', async ({ app, backend }) => {
  const { admin, vehicle } = await trackRoute(app, backend);
  await app.captureVariants('tracking/live');

  await app.page.evaluate(() => (window.fakeServices.urlOpener.canOpenUrls = false));
  await app.getButton('Navigate to vehicle').click();
  await expect(app.getText('No map app found')).toBeVisible();
  await app.captureScreen('tracking/no-map-app');
  await app.getButton('Cancel').click();

  await app.getButton('Turn the map with the vehicle').click();
  await backend.sendRecords(vehicle, [
    { lat: 41.8908, lng: -87.6367, heading: 80, speedKmh: 18, event: 'tamper' },
  ]);
  await expect(app.getText('Tracker removed')).toBeVisible();
  await app.captureScreen('tracking/heading-up-with-alarm');

  const params = { path: { vehicle_id: vehicle.id } };
  await backend.createClient(admin).DELETE('/vehicles/{vehicle_id}', { params });
  await expect(app.getButton('Back to map')).toBeVisible();
  await app.captureScreen('tracking/access-removed');
});

test('stale position without a connection', async ({ app, backend }) => {
  await app.configureFakes({
    location: { permission: 'undetermined', permissionResponse: 'blocked' },
  });
  await trackRoute(app, backend, 420);
  await app.captureScreen('tracking/stale');

  await app.getButton('Show my distance').click();
  await app.captureScreen('tracking/location-explanation');
  await app.getButton('Use my location').click();
  await app.getButton('Show my distance').click();
  await app.captureScreen('tracking/location-denied');
  await app.getButton('Not now').click();

  await app.setOnline(false);
  await expect(app.getText(/^Offline since/)).toBeVisible();
  await app.captureVariants('tracking/offline-and-stale');
});

test('failed tiles and an unreachable server', async ({ app, backend }) => {
  await app.page.context().route('**/basemap/*', (route) => route.abort());
  await trackRoute(app, backend);
  await expect(app.getText('Street map couldn’t load')).toBeVisible();
  await app.captureScreen('tracking/tiles-failed');

  await app.network.setServerReachable(false);
  await expect(app.getText(/^Server unreachable/)).toBeVisible();
  await app.captureScreen('tracking/server-unreachable');
});

test('no position yet and no map token', async ({ app, backend }) => {
  const { officer, vehicle } = await createOfficerAndVehicle(backend);
  await app.launch(officer);
  await openTracking(app, vehicle.plate);
  await expect(app.getText('No signal')).toBeVisible();
  await app.captureScreen('tracking/no-position');

  await backend.sendRecords(vehicle, buildRoute(0));
  await app.page.goto('/?withoutMapToken');
  await app.getButton('Track').click();
  await expect(app.getText('Live')).toBeVisible();
  await app.captureScreen('tracking/token-missing');
});

test('slow and failed polls', async ({ app, backend }) => {
  await app.network.blockSocket();
  const releaseRequests = await app.network.holdRequests(TRACK_PATH);
  await app.launch(await backend.signInSeededAccount('longDriver'));
  await app.getButton('Track').click();
  await app.captureScreen('tracking/connecting');

  await releaseRequests();
  await expect(app.getText('Live')).toBeVisible();
  await app.captureVariants('tracking/long-names');

  await app.network.failRequests(TRACK_PATH);
  await expect(app.getText('Couldn’t refresh the position')).toBeVisible();
  await app.captureScreen('tracking/error');
});

test('a vehicle that is not cached', async ({ app, backend }) => {
  const { admin, vehicle } = await createOfficerAndVehicle(backend);
  await backend.sendRecords(vehicle, [{ event: 'tamper' }]);
  await app.network.failRequests('/vehicles');
  await app.network.holdRequests(TRACK_PATH);
  await app.launch(admin);
  await app.getButton(/^Alarms/).click();
  await app.getText('Tracker removed').click();
  await app.getButton(/^Track\b/).click();
  await expect(app.getText('Live tracking')).toBeVisible();
  await app.captureScreen('tracking/loading');

  await app.getButton('Back').click();
  await app.network.failRequests(TRACK_PATH);
  await app.getButton('Track').click();
  await expect(app.getButton('Try again')).toBeVisible();
  await app.captureScreen('tracking/load-error');
});
