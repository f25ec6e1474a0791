import { isSameDay } from 'date-fns/isSameDay';

import { i18n } from '../../i18n';
import { formatDayAndTime, formatTime } from '../../lib/formatTime';
import { getServerTime } from '../../lib/serverClock';

/** "at 6:30" on the current day, otherwise "yesterday, 6:30" or "3 Jan, 6:30". */
export function formatCallTime(timestamp: string): string {
  const now = getServerTime();
  return isSameDay(timestamp, now)
    ? i18n.t('sos:atTime', { time: formatTime(timestamp) })
    : formatDayAndTime(timestamp, now);
}
