import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../context/api';
import { queryKeys } from '../../lib/queryKeys';
import { unwrapData } from '../../services/api/client';

export function useUnreadAlarmCount(): number {
  const api = useApi();
  const { data } = useQuery({
    queryKey: queryKeys.alarms.unreadCount,
    queryFn: ({ signal }) => unwrapData(api.GET('/alarms/unread-count', { signal })),
  });
  return data?.count ?? 0;
}
