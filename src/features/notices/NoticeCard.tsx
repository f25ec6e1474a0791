import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, IconTile, Text } from '../../components/ui';
import { capitalizeText, joinDetails } from '../../lib/formatText';
import { formatRelativeTime } from '../../lib/formatTime';
import { spacing } from '../../theme';
import type { Notice } from './queries';

interface NoticeCardProps {
  notice: Notice;
  now: number;
  onPress: () => void;
}

export function NoticeCard({ notice, now, onPress }: NoticeCardProps): ReactNode {
  const { isRead } = notice;
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconTile
        icon={isRead ? 'megaphone-outline' : 'megaphone'}
        tone={isRead ? 'neutral' : 'primary'}
      />
      <View style={styles.content}>
        <Text weight={isRead ? 'medium' : 'semibold'} numberOfLines={3}>
          {notice.title}
        </Text>
        <Text variant="label" color={isRead ? 'textSecondary' : 'text'} numberOfLines={2}>
          {notice.body.replace(/\s+/g, ' ')}
        </Text>
        <View style={styles.footer}>
          <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.byline}>
            {joinDetails(capitalizeText(formatRelativeTime(notice.sentAt, now)), notice.senderName)}
          </Text>
          <NoticeBadge notice={notice} />
        </View>
      </View>
    </Card>
  );
}

function NoticeBadge({ notice: { isRead, counts } }: { notice: Notice }): ReactNode {
  const { t } = useTranslation('notices');
  const channelCounts = counts ? Object.values(counts) : [];
  const failedCount = channelCounts.reduce((sum, { failed }) => sum + failed, 0);

  if (!isRead) return <Badge label={t('unread')} />;
  if (channelCounts.some(({ pending }) => pending > 0)) {
    return <Badge tone="warning" icon="time" label={t('delivery.sending')} />;
  }
  if (failedCount > 0) {
    return (
      <Badge tone="error" icon="warning" label={t('delivery.failed', { count: failedCount })} />
    );
  }
  if (channelCounts.some(({ delivered }) => delivered > 0)) {
    return <Badge tone="success" icon="checkmark" label={t('delivery.delivered')} />;
  }
  return null;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 14, paddingBottom: spacing.md },
  content: { flex: 1, gap: spacing.xs },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 24,
    marginTop: spacing.xxs,
  },
  byline: { flex: 1 },
});
