import { isSameDay } from 'date-fns/isSameDay';

import { capitalizeText } from '../../lib/formatText';
import { formatDayAndTime, formatTime, type Timestamp } from '../../lib/formatTime';
import { getServerTime } from '../../lib/serverClock';
import type { Playback } from './types';

/** "Yesterday, 7:02 – 12:01" or "3 Jan, 22:00 – 4 Jan, 6:00". */
export function formatTimeRange(start: Timestamp, end: Timestamp): string {
  const now = getServerTime();
  const endText = isSameDay(start, end) ? formatTime(end) : formatDayAndTime(end, now);
  return capitalizeText(`${formatDayAndTime(start, now)} – ${endText}`);
}

export function isSingleDayRoute({ positions }: Playback): boolean {
  return isSameDay(positions[0]!.ts, positions.at(-1)!.ts);
}

/** "9:48", or "3 Jan, 9:48" if the route covers more than one day. */
export function formatRouteTime(playback: Playback, timestamp: Timestamp): string {
  return isSingleDayRoute(playback)
    ? formatTime(timestamp)
    : capitalizeText(formatDayAndTime(timestamp, getServerTime()));
}
