import { formatDistance } from '../formatMeasurement';

it.each([
  [0, '0 m'],
  [0.347, '350 m'],
  [0.996, '1.0 km'],
  [38.64, '38.6 km'],
])('formats a distance of %d km as "%s"', (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(expected);
});
