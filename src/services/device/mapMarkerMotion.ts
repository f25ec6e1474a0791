import { distance } from '@turf/distance';

import type { Coordinate } from './map';

/** Returns the first `progress` (0 to 1) of `path` by length. Its last coordinate is interpolated. */
export function slicePath(path: Coordinate[], progress: number): Coordinate[] {
  const segments = path.slice(1).map((end, index) => {
    const start = path[index]!;
    return { start, end, length: distance(start, end) };
  });
  let remainingLength = progress * segments.reduce((sum, { length }) => sum + length, 0);

  for (const [index, { start, end, length }] of segments.entries()) {
    if (progress < 1 && remainingLength < length) {
      const fraction = remainingLength / length;
      const lng = start[0] + (end[0] - start[0]) * fraction;
      const lat = start[1] + (end[1] - start[1]) * fraction;
      return [...path.slice(0, index + 1), [lng, lat]];
    }
    remainingLength -= length;
  }
  return path;
}

/** Interpolates through the smaller angle, so 350 to 10 passes through 0. */
export function interpolateHeading(start: number, end: number, progress: number): number {
  const turn = ((end - start + 540) % 360) - 180;
  return (start + turn * progress + 360) % 360;
}
