import { splitPlate } from '../plateMatch';

it.each([
  ['SW-4821', '482', ['SW-', '482', '1']],
  ['SW-4821', 'W48', ['S', 'W-48', '21']],
  ['SW-4821', 'SW4821', ['', 'SW-4821', '']],
  ['沪A·12345', '沪A1', ['', '沪A·1', '2345']],
  ['SW-4821', '999', ['SW-4821', '', '']],
  ['SW-4821', '', ['SW-4821', '', '']],
])('splits %s around "%s"', (plate, plateKey, expectedParts) => {
  expect(splitPlate(plate, plateKey)).toEqual(expectedParts);
});
