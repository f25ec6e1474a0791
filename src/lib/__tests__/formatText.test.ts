import { countCharacters, formatBadgeCount, formatInitials, joinDetails } from '../formatText';

it.each([
  ['Dana Reyes', 'DR'],
  [' maría de los ángeles ', 'MÁ'],
  ['陈梅', '陈'],
  ['𠮷田', '𠮷'],
])('formats the initials of "%s" as "%s"', (name, expected) => {
  expect(formatInitials(name)).toBe(expected);
});

it('omits empty parts when joining details', () => {
  expect(joinDetails('Sweeper', null, '', false, 'Luis')).toBe('Sweeper · Luis');
});

it('caps a badge count at 99', () => {
  expect([99, 100].map(formatBadgeCount)).toEqual(['99', '99+']);
});

it('counts a surrogate pair as one character', () => {
  expect(countCharacters('a🚛')).toBe(2);
});
