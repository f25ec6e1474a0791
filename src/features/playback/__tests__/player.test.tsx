import { act, fireEvent, screen } from '@testing-library/react-native';

import { setAppState } from '../../../../test/appState';
import { advanceTime } from '../../../../test/clock';
import { buildPlayback, buildTimestamp } from '../../../../test/factories/playback';
import { getMapFeatures, getMapProps, getMapSource } from '../../../../test/fakes/FakeMap';
import { PLAYBACK_PATH, renderPlayback } from '../../../../test/renderPlayback';
import { mockRoute } from '../../../../test/server';

const alarm = {
  id: 'alarm-1',
  type: 'overspeed',
  startedAt: buildTimestamp('07:45'),
  lat: 41.9,
  lng: -87.63,
} as const;

async function renderPlayer(params?: Parameters<typeof renderPlayback>[0]) {
  mockRoute('get', PLAYBACK_PATH, buildPlayback({ alarms: [alarm] }));
  const view = await renderPlayback(params);
  await screen.findByText('N Canal St, West Loop');
  return view;
}

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function getPlayheadTime() {
  return screen.getByRole('adjustable').props['aria-valuetext'];
}

it('shows the totals of the route', async () => {
  await renderPlayer();

  expect(screen.getByLabelText('Distance: 6.1 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Driving: 20 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Stops: 1')).toBeOnTheScreen();
});

it.each([
  ['1×', 2000, '7:02'],
  ['4×', 2000, '7:08'],
  ['16×', 500, '7:08'],
])('at %s, plays %d ms up to %s', async (rate, durationMs, expectedTime) => {
  await renderPlayer();
  fireEvent.press(screen.getByRole('radio', { name: rate }));

  pressButton('Play');
  await advanceTime(durationMs);

  expect(getPlayheadTime()).toBe(expectedTime);
});

it('shows the speed at the playhead', async () => {
  await renderPlayer({ focusTs: buildTimestamp('07:05') });

  expect(screen.getByText('6 km/h')).toBeOnTheScreen();
});

it('moves the marker along the route while playing', async () => {
  await renderPlayer();

  pressButton('Play');
  await advanceTime(5000);

  expect(getMapProps().marker?.coordinate).toEqual([-87.64, expect.closeTo(41.89, 6)]);
});

it('does not send the route or the stops to the map again while playing', async () => {
  await renderPlayer();
  const [route, stops] = [getMapSource('route').data, getMapSource('stops').data];

  pressButton('Play');
  await advanceTime(15_000);

  expect(getMapSource('route').data).toBe(route);
  expect(getMapSource('stops').data).toBe(stops);
});

it('looks up at most one address a second while playing', async () => {
  const { addressRequests } = await renderPlayer();
  const initialCount = addressRequests.length;

  pressButton('Play');
  for (let tick = 0; tick < 12; tick += 1) await advanceTime(250);

  expect(addressRequests.length - initialCount).toBeGreaterThan(0);
  expect(addressRequests.length - initialCount).toBeLessThanOrEqual(3);
});

it('stops the playhead after Pause', async () => {
  await renderPlayer();
  pressButton('Play');
  await advanceTime(1000);

  pressButton('Pause');
  await advanceTime(5000);

  expect(getPlayheadTime()).toBe('7:01');
});

it('restarts when Play is pressed at the end', async () => {
  await renderPlayer();
  pressButton('Play');
  await advanceTime(23_000);

  pressButton('Play');
  await advanceTime(1000);

  expect(getPlayheadTime()).toBe('7:01');
});

it('pauses when the screen loses focus', async () => {
  const { navigation } = await renderPlayer();
  pressButton('Play');

  act(() => navigation.navigate('Alarms'));
  await advanceTime(5000);
  act(() => navigation.goBack());

  expect(getPlayheadTime()).toBe('7:00');
});

it('pauses when the app goes to the background', async () => {
  await renderPlayer();
  pressButton('Play');

  await setAppState('background');

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

it('steps forward on the screen reader’s increment action', async () => {
  await renderPlayer();

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(getPlayheadTime()).toBe('7:01');
});

it('lists a stop with its address, arrival and duration', async () => {
  await renderPlayer();

  pressButton('Show stops');

  expect(screen.getByRole('button', { name: /W Oak St/ })).toHaveTextContent(
    /7:10 · Stopped 30 min/,
  );
});

it.each([
  [/W Oak St/, '7:10'],
  [/Speeding/, '7:45'],
])('seeks to the list entry %s', async (name, expectedTime) => {
  await renderPlayer();
  pressButton('Show stops');

  pressButton(name);
  await advanceTime(50);

  expect(getPlayheadTime()).toBe(expectedTime);
});

it('centres the map on a stop that is pressed on it', async () => {
  await renderPlayer();

  act(() => getMapSource('stops').onPress?.(getMapFeatures('stops')));

  expect(getMapProps().camera?.center).toEqual([-87.64, 41.9]);
});

it('opens an alarm that is pressed on the map', async () => {
  const { navigation } = await renderPlayer();

  act(() => getMapSource('alarms').onPress?.(getMapFeatures('alarms')));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'AlarmDetail',
    params: { alarmId: alarm.id },
  });
});
