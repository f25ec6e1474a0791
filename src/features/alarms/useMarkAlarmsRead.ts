import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { useApi } from '../../context/api';
import { queryKeys } from '../../lib/queryKeys';
import { useUnreadAlarmCount } from './queries';
import type { AlarmSummary } from './types';

/**
 * Marks all alarms as read whenever `isEnabled` and `alarms` has a new unread alarm. Returns the IDs
 * that it has marked, so that they can stay highlighted until the user leaves the screen.
 */
export function useMarkAlarmsRead(alarms: AlarmSummary[], isEnabled: boolean): ReadonlySet<string> {
  const api = useApi();
  const queryClient = useQueryClient();
  const [markedIds, setMarkedIds] = useState<ReadonlySet<string>>(new Set());
  const unreadIds = alarms
    .filter(({ id, isUnread }) => isUnread && !markedIds.has(id))
    .map(({ id }) => id);
  const [newestUnreadId] = unreadIds;

  const { mutate } = useMutation({
    mutationFn: (_alarmIds: string[]) => api.POST('/alarms/read'),
    onSuccess(_response, alarmIds) {
      setMarkedIds((current) => new Set([...current, ...alarmIds]));
      return queryClient.invalidateQueries({ queryKey: queryKeys.alarms.all });
    },
  });

  const markUnreadAlarms = useEffectEvent(() => mutate(unreadIds));
  useEffect(() => {
    if (isEnabled && newestUnreadId) markUnreadAlarms();
  }, [isEnabled, newestUnreadId]);

  return markedIds;
}

/** The server marks all alarms at once, so `alarm` is marked only if no other alarm is unread. */
export function useMarkSingleAlarmRead(alarm: AlarmSummary | undefined): void {
  const { data: unreadCount, isSuccess, isFetching } = useUnreadAlarmCount();
  useMarkAlarmsRead(alarm ? [alarm] : [], isSuccess && !isFetching && unreadCount === 1);
}
