import { addMinutes } from 'date-fns/addMinutes';

import type { StackParamList } from '../../lib/routes';
import type { AlarmSummary } from './types';

const MARGIN_MINUTES = 15;

/** Selects the half hour around the alarm. For an offline alarm, that is around the last record. */
export function buildPlaybackParams(alarm: AlarmSummary): StackParamList['Playback'] {
  const focusTs = alarm.type === 'offline' ? alarm.conditionSince : alarm.startedAt;
  return {
    vehicleId: alarm.vehicleId,
    start: addMinutes(focusTs, -MARGIN_MINUTES).toISOString(),
    end: addMinutes(focusTs, MARGIN_MINUTES).toISOString(),
    focusTs,
  };
}
