import { parseCoordinates } from '../depotCoordinates';

it.each([
  '41.8857, -87.6522',
  ' 41.8857 -87.6522 ',
  '(41.8857,-87.6522)',
  '41.8857° N, 87.6522° W',
  '41.8857n 87.6522w',
  '４１．８８５７，−87.6522',
  '\u202a41.8857, -87.6522\u202c',
])('parses "%s"', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 41.8857, lng: -87.6522 });
});

it('negates a southern latitude', () => {
  expect(parseCoordinates('33.87 S, 151.21 E')).toEqual({ lat: -33.87, lng: 151.21 });
});

it.each(['', '41.8857', 'W Lake St', '121.47, 31.23', '41, 181', '41,88, -87,65'])(
  'returns null for "%s"',
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);
