import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPositionAt } from '../../../../test/factories/tracking';
import { getMapProps } from '../../../../test/fakes/FakeMap';
import { mockTrack, renderLiveTracking } from '../../../../test/renderTracking';
import { sendStatusUpdate } from '../../../../test/socket';

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

function moveMap(zoom: number) {
  act(() => getMapProps().onGestureStart!());
  act(() => getMapProps().onCameraIdle!({ center: [50, 50], zoom }));
}

beforeEach(async () => {
  mockTrack([buildPositionAt(1, { heading: 90 })]);
  await renderLiveTracking();
});

it('follows a new position in step with the marker', async () => {
  await sendStatusUpdate({ position: buildPositionAt(2) });

  expect(getMapProps().camera).toMatchObject({
    center: [2, 1],
    heading: 0,
    durationMs: 1000,
    isLinear: true,
  });
  expect(getMapProps().marker).toMatchObject({ coordinate: [2, 1], durationMs: 1000 });
});

it('limits a move to 2 seconds after a 59 s interval between positions', async () => {
  await sendStatusUpdate({ position: buildPositionAt(60) });

  expect(getMapProps().marker?.durationMs).toBe(2000);
});

it('stops following after the user moves the map', async () => {
  moveMap(15);

  await sendStatusUpdate({ position: buildPositionAt(2) });

  expect(getMapProps().camera).toBeUndefined();
});

it('follows again at the zoom that the user chose', async () => {
  moveMap(17);

  pressButton('Follow the vehicle');
  await sendStatusUpdate({ position: buildPositionAt(2) });

  expect(getMapProps().camera).toMatchObject({ center: [2, 1], zoom: 17 });
});

it('returns to street level when it recentres from a low zoom', () => {
  moveMap(6);

  pressButton('Follow the vehicle');

  expect(getMapProps().camera).toMatchObject({ center: [1, 1], zoom: 15 });
});

it('turns the map to the heading in heading-up mode', () => {
  pressButton('Turn the map with the vehicle');

  expect(getMapProps().camera?.heading).toBe(90);
});

it('keeps the last heading when a position has none', async () => {
  pressButton('Turn the map with the vehicle');

  await sendStatusUpdate({ position: buildPositionAt(2, { heading: null }) });

  expect(getMapProps().camera?.heading).toBe(90);
});

it('turns back to north in north-up mode', () => {
  pressButton('Turn the map with the vehicle');

  pressButton('Keep north at the top');

  expect(getMapProps().camera?.heading).toBe(0);
});
