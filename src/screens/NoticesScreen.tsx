import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConnectivityBanner } from '../components/ConnectivityBanner';
import { SubmitButton } from '../components/SubmitButton';
import {
  EmptyState,
  IconButton,
  List,
  ListSkeleton,
  QueryView,
  Screen,
  ScrollContent,
} from '../components/ui';
import { useCurrentUser } from '../context/authentication';
import { useConnectivity } from '../context/connectivity';
import { NoticeCard } from '../features/notices/NoticeCard';
import { useNotices, useRefreshNotices } from '../features/notices/queries';
import { useUnreadNoticeCount } from '../features/notices/useUnreadNoticeCount';
import type { TabScreenProps } from '../lib/routes';
import { useServerTime } from '../lib/serverClock';
import { spacing } from '../theme';

export function NoticesScreen({ navigation }: TabScreenProps<'Notices'>): ReactNode {
  const { t } = useTranslation(['notices', 'navigation']);
  const isAdmin = useCurrentUser().role === 'admin';
  const { isOnline } = useConnectivity();
  const noticesQuery = useNotices();
  const unreadCount = useUnreadNoticeCount();
  const refreshNotices = useRefreshNotices();
  const now = useServerTime(millisecondsInMinute);
  const unreadSummary = unreadCount > 0 ? t('unreadCount', { count: unreadCount }) : t('allRead');
  const openCompose = (): void => navigation.navigate('NoticeCompose');

  return (
    <Screen
      title={t('title')}
      subtitle={noticesQuery.data?.length ? unreadSummary : undefined}
      action={
        isAdmin && (
          <IconButton
            variant="primary"
            icon="add"
            accessibilityLabel={t('compose.title')}
            isDisabled={!isOnline}
            onPress={openCompose}
          />
        )
      }
    >
      {noticesQuery.data && (
        <ConnectivityBanner
          message={isAdmin ? t('navigation:connectivity.readOnly') : undefined}
          style={styles.banner}
        />
      )}
      <QueryView query={noticesQuery} skeleton={<ListSkeleton />}>
        {(notices) =>
          notices.length === 0 ? (
            <ScrollContent onRefresh={refreshNotices}>
              <EmptyState
                icon="megaphone"
                title={t('empty.title')}
                message={t(isAdmin ? 'empty.adminMessage' : 'empty.message')}
              >
                {isAdmin && (
                  <SubmitButton
                    icon="create-outline"
                    label={t('compose.open')}
                    onPress={openCompose}
                  />
                )}
              </EmptyState>
            </ScrollContent>
          ) : (
            <List
              data={notices}
              keyExtractor={(notice) => notice.id}
              renderItem={({ item }) => (
                <NoticeCard
                  notice={item}
                  now={now}
                  onPress={() => navigation.navigate('NoticeDetail', { noticeId: item.id })}
                />
              )}
              pagination={noticesQuery}
              onRefresh={refreshNotices}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.screen, marginBottom: spacing.md },
});
