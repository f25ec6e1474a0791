import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectivityBanner } from '../components/ConnectivityBanner';
import { QueryView, Screen, ScrollContent } from '../components/ui';
import { DeliverySection } from '../features/notices/DeliverySection';
import { NoticeArticle, NoticeArticleSkeleton } from '../features/notices/NoticeArticle';
import { useNotice } from '../features/notices/queries';
import type { StackScreenProps } from '../lib/routes';

export function NoticeDetailScreen({ route }: StackScreenProps<'NoticeDetail'>): ReactNode {
  const { t } = useTranslation('notices');
  const noticeQuery = useNotice(route.params.noticeId);

  return (
    <Screen title={t('detailTitle')}>
      <ScrollContent onRefresh={noticeQuery.refetch}>
        <QueryView query={noticeQuery} skeleton={<NoticeArticleSkeleton />}>
          {(notice) => (
            <>
              <ConnectivityBanner />
              <NoticeArticle notice={notice} />
              {notice.counts && (
                <DeliverySection channels={notice.channels} counts={notice.counts} />
              )}
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
