import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

import type { Timestamp } from '../../lib/formatTime';
import { getServerTime } from '../../lib/serverClock';

export const MAX_RANGE_DAYS = 7;

/** `start` is inclusive and `end` is exclusive. */
export interface Period {
  kind: 'day' | 'range';
  start: Date;
  end: Date;
}

/** The phone's calendar day, which lasts 23 or 25 hours when daylight saving time changes. */
export function buildDayPeriod(day: Timestamp): Period {
  return { kind: 'day', start: startOfDay(day), end: startOfDay(addDays(day, 1)) };
}

export function findRangeError({ start, end }: Period): 'reversed' | 'tooLong' | undefined {
  const durationMs = end.getTime() - start.getTime();
  if (durationMs <= 0) return 'reversed';
  return durationMs > MAX_RANGE_DAYS * millisecondsInDay ? 'tooLong' : undefined;
}

export function getLatestSelectableDate(): Date {
  return endOfDay(getServerTime());
}
