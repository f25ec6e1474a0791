import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { secondsInHour, secondsInMinute } from 'date-fns/constants';

import { formatDuration } from '../../lib/formatTime';
import type { SosCall } from '../sos/types';

/** The time since the driver confirmed the call: "0:42", "12:05", and from one hour "1 h 5 min". */
export function formatWaitingTime(call: SosCall, now: number): string {
  const seconds = Math.max(0, differenceInSeconds(now, call.triggeredAt));
  if (seconds >= secondsInHour) return formatDuration(seconds);
  const minutes = Math.floor(seconds / secondsInMinute);
  return `${minutes}:${String(seconds % secondsInMinute).padStart(2, '0')}`;
}
