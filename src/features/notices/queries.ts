import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '../../context/api';
import { useConnectivity } from '../../context/connectivity';
import { queryKeys } from '../../lib/queryKeys';
import { cursorOptions, flattenPages, unwrapData } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import type { ReviewedDraft } from './draft';

export type Notice = Schemas['NoticeSchema'];

/** A null `companyId` selects all companies. */
function buildAudience(
  companyId: string | null,
): Pick<Schemas['NoticeCreate'], 'audience' | 'companyId'> {
  return companyId === null ? { audience: 'all' } : { audience: 'company', companyId };
}

/** Returns a function that refetches the list, the open notice and the unread count. */
export function useRefreshNotices(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: queryKeys.notices.all });
}

export function useNotices(): UseInfiniteQueryResult<Notice[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: queryKeys.notices.list,
    queryFn: ({ pageParam, signal }) =>
      unwrapData(api.GET('/notices', { params: { query: { cursor: pageParam } }, signal })),
    ...cursorOptions,
    select: flattenPages,
  });
}

/** Starts from the list's copy, so that a listed notice opens at once and without a connection. */
export function useNotice(noticeId: string): UseQueryResult<Notice> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: queryKeys.notices.detail(noticeId),
    queryFn: ({ signal }) =>
      unwrapData(
        api.GET('/notices/{notice_id}', { params: { path: { notice_id: noticeId } }, signal }),
      ),
    initialData() {
      const list = queryClient.getQueryData<InfiniteData<Schemas['Page_NoticeSchema_']>>(
        queryKeys.notices.list,
      );
      return list && flattenPages(list).find((notice) => notice.id === noticeId);
    },
    initialDataUpdatedAt: 0,
  });
}

/** Marks `notice` as read while it is displayed, as soon as there is a connection. */
export function useReadReceipt({ id, isRead }: Notice): void {
  const api = useApi();
  const refreshNotices = useRefreshNotices();
  const { isOnline } = useConnectivity();
  const { mutate: markRead } = useMutation({
    mutationFn: (noticeId: string) =>
      api.POST('/notices/{notice_id}/read', { params: { path: { notice_id: noticeId } } }),
    onSuccess: refreshNotices,
  });

  useEffect(() => {
    if (isOnline && !isRead) markRead(id);
  }, [id, isOnline, isRead, markRead]);
}

export function useNoticeReach(companyId: string | null): UseQueryResult<Schemas['NoticeReach']> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.noticeReach(companyId),
    queryFn: ({ signal }) =>
      unwrapData(
        api.GET('/notices/reach', { params: { query: buildAudience(companyId) }, signal }),
      ),
  });
}

export function useSendNotice(): UseMutationResult<Notice, Error, ReviewedDraft> {
  const api = useApi();
  const queryClient = useQueryClient();
  const refreshNotices = useRefreshNotices();
  return useMutation({
    mutationFn: ({ companyId, ...content }) =>
      unwrapData(api.POST('/notices', { body: { ...content, ...buildAudience(companyId) } })),
    onSuccess(notice) {
      queryClient.setQueryData(queryKeys.notices.detail(notice.id), notice);
      void refreshNotices();
    },
  });
}
