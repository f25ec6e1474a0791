import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Card, Divider, Skeleton, SkeletonGroup, Text } from '../../components/ui';
import { capitalizeText, joinDetails } from '../../lib/formatText';
import { formatDayAndTime } from '../../lib/formatTime';
import { getServerTime } from '../../lib/serverClock';
import { radii, spacing } from '../../theme';
import { useReadReceipt, type Notice } from './queries';

export function NoticeArticle({ notice }: { notice: Notice }): ReactNode {
  const { t } = useTranslation('notices');
  const sentAt = formatDayAndTime(notice.sentAt, getServerTime());
  useReadReceipt(notice);

  return (
    <Card style={styles.card}>
      <Badge
        icon="business"
        label={notice.companyName ?? t('allCompanies')}
        style={styles.audience}
      />
      <Text role="heading" variant="title" selectable>
        {notice.title}
      </Text>
      <Text variant="label" color="textSecondary">
        {notice.senderName ? joinDetails(notice.senderName, sentAt) : capitalizeText(sentAt)}
      </Text>
      <Divider />
      <Text selectable style={styles.body}>
        {notice.body}
      </Text>
    </Card>
  );
}

export function NoticeArticleSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Card style={styles.card}>
        <Skeleton width={150} height={24} radius={radii.full} />
        <Skeleton width="85%" height={26} />
        <Skeleton width="50%" />
        <Divider />
        <Skeleton />
        <Skeleton />
        <Skeleton width="60%" />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl },
  audience: { alignSelf: 'flex-start' },
  body: { lineHeight: 24 },
});
