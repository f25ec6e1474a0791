import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { enUS } from 'date-fns/locale/en-US';
import { zhCN } from 'date-fns/locale/zh-CN';
import { getCalendars } from 'expo-localization';

import { i18n } from '../i18n';

/** A Date, an ISO 8601 string or epoch milliseconds. */
export type Timestamp = Date | string | number;

const t = i18n.getFixedT(null, 'format');

function formatPattern(timestamp: Timestamp, pattern: string): string {
  return format(timestamp, pattern, { locale: i18n.language === 'zh' ? zhCN : enUS });
}

/** "16:47" or "4:47 PM", following the device's clock setting. */
export function formatTime(timestamp: Timestamp): string {
  const uses24HourClock = getCalendars()[0].uses24hourClock ?? true;
  return formatPattern(timestamp, t(uses24HourClock ? 'patterns.time24' : 'patterns.time12'));
}

/** "today", "yesterday", "3 Jan", or "3 Jan 2025" in another year. */
export function formatDay(timestamp: Timestamp, now: Timestamp): string {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount === 0) return t('today');
  if (dayCount === 1) return t('yesterday');
  const isCurrentYear = isSameYear(timestamp, now);
  return formatPattern(timestamp, t(isCurrentYear ? 'patterns.date' : 'patterns.dateWithYear'));
}

/** "today, 6:30" or "3 Jan, 6:30". */
export function formatDayAndTime(timestamp: Timestamp, now: Timestamp): string {
  return t('dayAndTime', { day: formatDay(timestamp, now), time: formatTime(timestamp) });
}

/** "6:30" on the current day, otherwise "yesterday, 6:30" or "3 Jan, 6:30". */
export function formatTimestamp(timestamp: Timestamp, now: Timestamp): string {
  return isSameDay(timestamp, now) ? formatTime(timestamp) : formatDayAndTime(timestamp, now);
}

function formatLargestUnit(seconds: number): string {
  if (seconds < secondsInMinute) return t('seconds', { count: Math.max(0, Math.floor(seconds)) });
  if (seconds < secondsInHour)
    return t('minutes', { count: Math.floor(seconds / secondsInMinute) });
  if (seconds < 2 * secondsInDay) return t('hours', { count: Math.floor(seconds / secondsInHour) });
  return t('days', { count: Math.floor(seconds / secondsInDay) });
}

/** "45 s", "12 min", "4 h 12 min", and from 48 hours "2 days 3 h". Rounds down. */
export function formatDuration(seconds: number): string {
  const [majorUnit, minorUnit] =
    seconds < 2 * secondsInDay ? [secondsInHour, secondsInMinute] : [secondsInDay, secondsInHour];
  const remainder = seconds % majorUnit;
  if (seconds < majorUnit || remainder < minorUnit) return formatLargestUnit(seconds);
  return `${formatLargestUnit(seconds)} ${formatLargestUnit(remainder)}`;
}

/** "3 s ago", "7 min ago", "2 h ago" or "3 days ago", for a value that updates every second. */
export function formatAge(ageSeconds: number): string {
  return t('ago', { duration: formatLargestUnit(ageSeconds) });
}

/** For list rows: "just now", "7 min ago", then "8:12", "yesterday" and "3 Jan". */
export function formatRelativeTime(timestamp: Timestamp, now: Timestamp): string {
  const ageSeconds = differenceInSeconds(now, timestamp);
  if (ageSeconds < secondsInMinute) return t('justNow');
  if (ageSeconds < secondsInHour) return formatAge(ageSeconds);
  return isSameDay(timestamp, now) ? formatTime(timestamp) : formatDay(timestamp, now);
}
