import { fitViewport } from '../fitViewport';

/** 512 points remain inside the margins. */
const SIZE = { width: 624, height: 512 / 0.7 };

it('limits the zoom for a single coordinate', () => {
  expect(fitViewport([[10, 0]], SIZE, 15)).toEqual({ center: [10, 0], zoom: 15 });
});

it('fits an eighth of the equator at zoom 3', () => {
  expect(
    fitViewport(
      [
        [0, 0],
        [45, 0],
      ],
      SIZE,
      15,
    ),
  ).toEqual({ center: [22.5, 0], zoom: 3 });
});

it('fits an eighth of the world’s height at zoom 3', () => {
  const { zoom } = fitViewport(
    [
      [0, 0],
      [0, 40.9799],
    ],
    SIZE,
    15,
  );

  expect(zoom).toBeCloseTo(3, 3);
});

it('centres on the projected midpoint of the latitudes', () => {
  expect(
    fitViewport(
      [
        [0, 0],
        [0, 60],
      ],
      SIZE,
      15,
    ).center[1],
  ).toBeCloseTo(35.26, 2);
});

it('returns a valid zoom when panels cover the whole map', () => {
  expect(
    fitViewport(
      [
        [0, 0],
        [1, 1],
      ],
      { width: 320, height: -40 },
      15,
    ).zoom,
  ).toBe(0);
});
