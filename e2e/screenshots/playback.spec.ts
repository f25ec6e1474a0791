import { DEPOT } from '../support/Backend';
import { expect, test } from '../support/fixtures';
import {
  choosePeriod,
  getLocalNoon,
  openPlayback,
  pickDate,
  PLAYBACK_PATH,
  tapScrubber,
} from '../support/playback';

const ADDRESS_PATTERN = /^[NESW] .+, /;

test('a shift', async ({ app, backend }) => {
  await app.launch(await backend.signInSeededAccount('admin'));
  await openPlayback(app, 'SW-4821');
  await choosePeriod(app, 'Yesterday');
  await app.getButton('Change period: Yesterday').waitFor();
  await tapScrubber(app, 215);
  await app.getText(ADDRESS_PATTERN).waitFor();
  await app.captureVariants('playback/route');

  await app.getButton('Show stops').click();
  await app.captureVariants('playback/stops');

  await app
    .getButton(/Stopped/)
    .first()
    .click();
  await app.getButton('Show the whole route').waitFor();
  await app.captureScreen('playback/at-stop');

  await app.getButton('Show the whole route').click();
  await app.setOnline(false);
  await app.getText(/^Offline since/).waitFor();
  await app.captureScreen('playback/offline');
});

test('a custom range', async ({ app, backend }) => {
  await app.launch(await backend.signInSeededAccount('longAdmin'));
  await openPlayback(app, 'CPWM-88046');
  await app.getButton(/^Change period/).click();
  await app.captureScreen('playback/period');

  await app.page.getByRole('radio', { name: 'Set a start and end' }).click();
  await app.getButton(/^Start date/).click();
  await pickDate(app, 8);
  await app.captureVariants('playback/range-too-long');

  await app.getButton(/^Start date/).click();
  await pickDate(app, 6);
  await app.getButton('Show route').click();
  await tapScrubber(app, 290);
  await app.captureVariants('playback/week');
});

test('loading, error and empty states', async ({ app, backend }) => {
  await app.launch(await backend.signInSeededAccount('longAdmin'));
  await openPlayback(app, 'UTWM-20590');
  await app.getText('No trips in this period').waitFor();
  await app.captureVariants('playback/empty');

  const restoreRequests = await app.network.failRequests(PLAYBACK_PATH);
  await choosePeriod(app, 'Yesterday');
  await app.getButton('Try again').waitFor();
  await app.captureScreen('playback/error');

  await restoreRequests();
  await app.network.holdRequests(PLAYBACK_PATH);
  await app.getButton('Try again').click();
  await app.page.getByRole('progressbar').waitFor();
  await app.captureScreen('playback/loading');
});

test('a parked day and a gap', async ({ app, backend }) => {
  const admin = await backend.createAdmin();
  const vehicle = await backend.createVehicle(admin);
  const noon = await getLocalNoon(app, 1);
  const buildRecord = (minutes: number, north = 0, east = 0) => ({
    ts: new Date(noon.getTime() + minutes * 60_000).toISOString(),
    lat: DEPOT.lat + north,
    lng: DEPOT.lng + east,
  });
  await backend.sendRecords(vehicle, [
    buildRecord(-1440),
    buildRecord(-1438, 0, 0.0047),
    buildRecord(-1433, 0.0107, 0.0043),
    buildRecord(-1410, 0.0181, 0.0177),
    buildRecord(-1404, 0.0059, 0.0181),
    buildRecord(-300),
    buildRecord(360),
    { ts: new Date().toISOString() },
  ]);
  await app.launch(admin);
  await openPlayback(app, vehicle.plate);

  await choosePeriod(app, 'Yesterday');
  await app.getText('Parked the whole time').waitFor();
  await app.captureScreen('playback/parked');

  await choosePeriod(app, 'Pick a date');
  await pickDate(app, 2);
  await tapScrubber(app, 188);
  await expect(app.getText('No signal')).toBeVisible();
  await app.captureScreen('playback/gap');
});
