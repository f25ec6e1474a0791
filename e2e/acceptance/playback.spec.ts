import { DEPOT } from '../support/Backend';
import { expect, test } from '../support/fixtures';
import {
  choosePeriod,
  getLocalNoon,
  openPlayback,
  pickDate,
  PLAYBACK_PATH,
} from '../support/playback';

const LAT_DEGREES_PER_100_METERS = 0.00089932;

test('full-day playback: yesterday’s route plays in order and shows its distance', async ({
  app,
  backend,
}) => {
  const admin = await backend.createAdmin();
  const vehicle = await backend.createVehicle(admin);
  const noon = await getLocalNoon(app, 1);
  const records = Array.from({ length: 21 }, (_, minute) => ({
    ts: new Date(noon.getTime() + minute * 60_000).toISOString(),
    lat: DEPOT.lat + minute * LAT_DEGREES_PER_100_METERS,
  }));
  // The terminal is online, and uploads yesterday’s records newest first.
  await backend.sendRecords(vehicle, [{ speedKmh: 0 }, ...records.reverse()]);
  await app.launch(admin);
  await openPlayback(app, vehicle.plate);

  await choosePeriod(app, 'Pick a date');
  await pickDate(app, 1);

  const scrubber = app.page.getByRole('slider');
  await expect(app.getText('2.0 km')).toBeVisible();
  await expect(scrubber).toHaveAttribute('aria-valuetext', '12:00');
  const playedTimes = await scrubber.evaluateHandle((element) => {
    const times: string[] = [];
    new MutationObserver(() => times.push(element.ariaValueText!)).observe(element, {
      attributeFilter: ['aria-valuetext'],
    });
    return times;
  });

  await app.getButton('Play').click();

  await expect(scrubber).toHaveAttribute('aria-valuetext', '12:20', { timeout: 90_000 });
  const times = await playedTimes.jsonValue();
  expect(times.length).toBeGreaterThan(5);
  expect(times).toEqual([...times].sort());
});

test('invalid range: 8 days shows an error and sends no query', async ({ app, backend }) => {
  const admin = await backend.createAdmin();
  const vehicle = await backend.createVehicle(admin);
  const requestedStarts = new Set<string | null>();
  app.page.on('request', (request) => {
    const url = new URL(request.url());
    if (PLAYBACK_PATH.test(url.pathname)) requestedStarts.add(url.searchParams.get('start'));
  });
  await app.launch(admin);
  await openPlayback(app, vehicle.plate);
  await expect(app.getText('No trips in this period')).toBeVisible();

  await choosePeriod(app, 'Set a start and end');
  await app.getButton(/^Start date/).click();
  await pickDate(app, 8);

  await expect(app.getText('Choose a period of 7 days or less.')).toBeVisible();
  await expect(app.getButton('Show route')).toBeDisabled();
  // Only today, the default period, was requested.
  expect(requestedStarts.size).toBe(1);
});

test('a day on which daylight saving time ends is requested as 25 hours', async ({
  app,
  backend,
}) => {
  await app.launch(await backend.signInSeededAccount('admin'));
  await openPlayback(app, 'SW-4821');
  await choosePeriod(app, 'Pick a date');
  await app.page.getByTestId('date-picker').fill('2025-11-02');

  const request = app.page.waitForRequest(/playback\?start=2025/);
  await app.getButton('Done').click();

  expect(Object.fromEntries(new URL((await request).url()).searchParams)).toEqual({
    start: '2025-11-02T05:00:00.000Z',
    end: '2025-11-03T06:00:00.000Z',
  });
});
