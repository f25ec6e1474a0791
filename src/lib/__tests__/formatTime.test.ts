import { getCalendars } from 'expo-localization';

import { buildPastTimestamp, NOW } from '../../../test/clock';
import { i18n } from '../../i18n';
import {
  formatAge,
  formatDay,
  formatDuration,
  formatRelativeTime,
  formatTime,
  formatTimestamp,
} from '../formatTime';

describe('formatTime', () => {
  it.each([
    { language: 'en', uses24hourClock: true, expected: '16:47' },
    { language: 'en', uses24hourClock: false, expected: '4:47 PM' },
    { language: 'zh', uses24hourClock: false, expected: '下午4:47' },
  ])(
    'returns $expected for language=$language, uses24hourClock=$uses24hourClock',
    async ({ language, uses24hourClock, expected }) => {
      await i18n.changeLanguage(language);
      jest.mocked(getCalendars).mockReturnValueOnce([{ ...getCalendars()[0], uses24hourClock }]);

      expect(formatTime('2026-03-10T16:47:00Z')).toBe(expected);
    },
  );
});

describe('formatDay', () => {
  it.each([
    ['2026-03-10T00:00:00Z', 'today'],
    ['2026-03-09T23:59:59Z', 'yesterday'],
    ['2026-01-03T12:00:00Z', '3 Jan'],
    ['2025-12-31T12:00:00Z', '31 Dec 2025'],
  ])('formats %s as "%s"', (timestamp, expected) => {
    expect(formatDay(timestamp, NOW)).toBe(expected);
  });

  it('uses the Chinese date order', async () => {
    await i18n.changeLanguage('zh');

    expect(formatDay('2025-12-31T12:00:00Z', NOW)).toBe('2025年12月31日');
  });
});

describe('formatTimestamp', () => {
  it.each([
    ['2026-03-10T06:30:00Z', '6:30'],
    ['2026-03-09T06:30:00Z', 'yesterday, 6:30'],
  ])('formats %s as "%s"', (timestamp, expected) => {
    expect(formatTimestamp(timestamp, NOW)).toBe(expected);
  });
});

describe('formatDuration', () => {
  it.each([
    [0, '0 s'],
    [59.9, '59 s'],
    [3599, '59 min'],
    [3659, '1 h'],
    [15_120, '4 h 12 min'],
    [90_000, '25 h'],
    [172_800, '2 days'],
    [183_600, '2 days 3 h'],
  ])('formats %d seconds as "%s"', (seconds, expected) => {
    expect(formatDuration(seconds)).toBe(expected);
  });
});

describe('formatAge', () => {
  it('treats a negative age as zero', () => {
    expect(formatAge(-20)).toBe('0 s ago');
  });

  it('keeps only the largest unit', () => {
    expect(formatAge(8000)).toBe('2 h ago');
  });
});

describe('formatRelativeTime', () => {
  it.each([
    [-30, 'just now'],
    [59, 'just now'],
    [60, '1 min ago'],
    [3600, '8:41'],
    [86_400, 'yesterday'],
  ])('formats an age of %d seconds as "%s"', (ageSeconds, expected) => {
    expect(formatRelativeTime(buildPastTimestamp(ageSeconds), NOW)).toBe(expected);
  });
});
