import { ShapeSource } from '@rnmapbox/maps';

import { advanceTime } from '../../../../../test/clock';
import { emitMapEvent, getNativeProps, renderMapbox } from '../../../../../test/renderMapbox';
import type { MapMarker } from '../../map';

const setNativeProps = jest.spyOn(ShapeSource.prototype, 'setNativeProps');
const renderSource = jest.spyOn(ShapeSource.prototype, 'render');

const MARKER: MapMarker = {
  coordinate: [0, 0],
  heading: 350,
  durationMs: 1000,
  layers: [{ id: 'icon', type: 'symbol', style: {} }],
  labelLayers: [{ id: 'plate', type: 'symbol', style: {} }],
};

async function renderMarker() {
  const { updateProps } = await renderMapbox({ marker: MARKER });
  emitMapEvent('DidFinishLoadingStyle');
  return (changes: Partial<MapMarker>) => updateProps({ marker: { ...MARKER, ...changes } });
}

function getLastFrame() {
  const { features } = JSON.parse(setNativeProps.mock.lastCall![0].shape!);
  return {
    coordinate: features.at(-1).geometry.coordinates,
    heading: features.at(-1).properties.heading,
    tail: features.at(-2)?.geometry.coordinates,
  };
}

it('draws the first coordinate at once', async () => {
  await renderMarker();

  expect(getLastFrame()).toEqual({ coordinate: [0, 0], heading: 350 });
});

it('gives the label a source of its own', async () => {
  await renderMarker();

  expect(getNativeProps('RNMBXSymbolLayer', 'icon').sourceID).toBe('marker');
  expect(getNativeProps('RNMBXSymbolLayer', 'plate').sourceID).toBe('marker-label');
});

it('travels through the waypoints', async () => {
  const moveMarker = await renderMarker();

  moveMarker({ coordinate: [1, 1], waypoints: [[0, 1]] });
  await advanceTime(750);

  expect(getLastFrame().coordinate).toEqual([expect.closeTo(0.5, 1), 1]);
});

it('turns through the smaller angle', async () => {
  const moveMarker = await renderMarker();

  moveMarker({ coordinate: [0, 1], heading: 30 });
  await advanceTime(250);

  expect(getLastFrame().heading).toBeCloseTo(10, -1);
});

it('moves without a React render per frame', async () => {
  const moveMarker = await renderMarker();
  moveMarker({ coordinate: [0, 1] });
  renderSource.mockClear();

  await advanceTime(900);

  expect(getLastFrame().coordinate).toEqual([0, expect.closeTo(0.9, 1)]);
  expect(renderSource).not.toHaveBeenCalled();
});

it('declares the last frame as a prop, so that a later render keeps it', async () => {
  const moveMarker = await renderMarker();

  moveMarker({ coordinate: [0, 1] });
  await advanceTime(1100);

  const { features } = JSON.parse(getNativeProps('RNMBXShapeSource', 'marker').shape);
  expect(features.at(-1).geometry.coordinates).toEqual([0, 1]);
});

it('draws no frames after it arrives', async () => {
  const moveMarker = await renderMarker();
  moveMarker({ coordinate: [0, 1] });
  await advanceTime(1100);
  setNativeProps.mockClear();

  await advanceTime(1000);

  expect(setNativeProps).not.toHaveBeenCalled();
});

it('continues from where it is drawn when a move is interrupted', async () => {
  const moveMarker = await renderMarker();
  moveMarker({ coordinate: [0, 1] });
  await advanceTime(500);

  moveMarker({ coordinate: [0, 2] });

  expect(getLastFrame().coordinate).toEqual([0, expect.closeTo(0.5, 1)]);
});

it('completes the path of an interrupted move instead of cutting its corner', async () => {
  const moveMarker = await renderMarker();
  moveMarker({ coordinate: [0, 1] });
  await advanceTime(500);

  moveMarker({ coordinate: [1, 1] });
  await advanceTime(200);

  expect(getLastFrame().coordinate).toEqual([0, expect.closeTo(0.8, 1)]);
});

it('leaves the rest of an interrupted move out of the tail', async () => {
  const moveMarker = await renderMarker();
  moveMarker({ coordinate: [0, 1] });
  await advanceTime(500);

  moveMarker({ coordinate: [1, 1], tailStart: [0, 1] });
  await advanceTime(1100);

  expect(getLastFrame().tail).toEqual([
    [0, 1],
    [1, 1],
  ]);
});

it('jumps with a tail from tailStart when the duration is 0', async () => {
  const moveMarker = await renderMarker();

  moveMarker({ coordinate: [5, 5], tailStart: [4, 5], durationMs: 0 });

  expect(getLastFrame().tail).toEqual([
    [4, 5],
    [5, 5],
  ]);
});

it('redraws the tail in place when waypoints arrive after the move', async () => {
  const moveMarker = await renderMarker();
  moveMarker({ coordinate: [1, 1], waypoints: [[0, 0]] });
  await advanceTime(1100);

  moveMarker({
    coordinate: [1, 1],
    waypoints: [
      [0, 0],
      [0, 1],
    ],
  });

  expect(getLastFrame().tail).toEqual([
    [0, 0],
    [0, 1],
    [1, 1],
  ]);
});
