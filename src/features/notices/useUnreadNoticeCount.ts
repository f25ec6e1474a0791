import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../context/api';
import { queryKeys } from '../../lib/queryKeys';
import { unwrapData } from '../../services/api/client';

export function useUnreadNoticeCount(): number {
  const api = useApi();
  const { data } = useQuery({
    queryKey: queryKeys.notices.unreadCount,
    queryFn: ({ signal }) => unwrapData(api.GET('/notices/unread-count', { signal })),
  });
  return data?.count ?? 0;
}
