import { findRangeError } from '../period';

describe('findRangeError', () => {
  it.each([
    ['2026-03-01T07:59Z', 'reversed'],
    ['2026-03-01T08:00Z', 'reversed'],
    ['2026-03-01T08:01Z', undefined],
    ['2026-03-08T08:00Z', undefined],
    ['2026-03-08T08:01Z', 'tooLong'],
  ])('for a range from 2026-03-01T08:00Z to %s returns %s', (end, expected) => {
    const start = new Date('2026-03-01T08:00Z');

    expect(findRangeError({ kind: 'range', start, end: new Date(end) })).toBe(expected);
  });
});
