import {
  NORTH_EAST,
  NORTH_WEST,
  RECTANGLE,
  SOUTH_EAST,
  SOUTH_WEST,
} from '../../../../test/factories/geofences';
import type { Coordinate } from '../../../services/device/map';
import { insertVertex, isSelfIntersecting, measurePerimeterKm, projectVertices } from '../polygons';

it('accepts a concave polygon', () => {
  expect(isSelfIntersecting([...RECTANGLE, [-87.64, 41.88]])).toBe(false);
});

it('detects an intersection with the closing edge', () => {
  expect(isSelfIntersecting([SOUTH_WEST, SOUTH_EAST, NORTH_WEST, NORTH_EAST])).toBe(true);
});

it('includes the closing edge in the perimeter', () => {
  // Two edges of 2.224 km and two of 1.656 km.
  expect(measurePerimeterKm(RECTANGLE)).toBeCloseTo(7.76, 2);
});

it('appends a vertex whose nearest edge is the closing edge', () => {
  const westVertex: Coordinate = [-87.66, 41.88];

  expect(insertVertex(RECTANGLE, westVertex)).toEqual([...RECTANGLE, westVertex]);
});

it('projects north upward and keeps the aspect ratio on the ground', () => {
  const [, , northEastPoint] = projectVertices(RECTANGLE, 100);

  expect(northEastPoint).toEqual([expect.closeTo(37.2, 1), expect.closeTo(-50)]);
});
