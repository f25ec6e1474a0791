import { useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../context/api';
import { queryKeys } from '../../lib/queryKeys';
import { unwrapData } from '../../services/api/client';
import { hasErrorCode } from '../../services/api/errors';
import type { AlarmAction, AlarmSummary } from './types';

/** The server refused an action because `alarm` was already acknowledged or closed. */
export interface HandlingConflict {
  alarm: AlarmSummary;
  unsavedNote: string;
}

type AlarmHandler = (action: AlarmAction, note: string) => Promise<HandlingConflict | null>;

/** The returned function resolves to null if the action was saved. */
export function useHandleAlarm(alarmId: string): AlarmHandler {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { path: { alarm_id: alarmId } };
  const detailKey = queryKeys.alarms.detail(alarmId);

  return async (action, note) => {
    try {
      const body = { note: note || null };
      const alarm = await unwrapData(api.POST(`/alarms/{alarm_id}/${action}`, { params, body }));
      queryClient.setQueryData(detailKey, alarm);
      return null;
    } catch (error) {
      if (!hasErrorCode(error, 'alarm_already_handled')) throw error;
      const alarm = await unwrapData(api.GET('/alarms/{alarm_id}', { params }));
      queryClient.setQueryData(detailKey, alarm);
      return { alarm, unsavedNote: note };
    } finally {
      void queryClient.invalidateQueries({ queryKey: queryKeys.alarms.all });
    }
  };
}
