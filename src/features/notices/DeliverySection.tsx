import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, ProgressBar, RowGroup, SectionHeader, Text } from '../../components/ui';
import { joinDetails } from '../../lib/formatText';
import type { Schemas } from '../../services/api/types';
import { spacing } from '../../theme';
import { channelIcons, sortChannels, type Channel } from './channels';

interface DeliverySectionProps {
  channels: Channel[];
  counts: Schemas['NoticeCounts'];
}

export function DeliverySection({ channels, counts }: DeliverySectionProps): ReactNode {
  const { t } = useTranslation('notices', { keyPrefix: 'delivery' });
  const isSending = channels.some((channel) => counts[channel].pending > 0);
  const hasFailure = channels.some((channel) => counts[channel].failed > 0);

  return (
    <>
      <SectionHeader title={t('title')} detail={isSending ? t('sending') : undefined} />
      <RowGroup>
        {sortChannels(channels).map((channel) => (
          <DeliveryRow key={channel} channel={channel} {...counts[channel]} />
        ))}
      </RowGroup>
      {hasFailure && (
        <Text variant="label" color="textSecondary">
          {t('failureExplanation')}
        </Text>
      )}
    </>
  );
}

function DeliveryRow({
  channel,
  delivered,
  failed,
  pending,
}: Schemas['DeliveryCount'] & { channel: Channel }): ReactNode {
  const { t } = useTranslation(['notices', 'common']);
  const total = delivered + failed + pending;
  const channelName = t(`channels.${channel}`);
  const progressText =
    total > 0 ? t('common:countOfTotal', { count: delivered, total }) : t('delivery.noRecipients');
  const failureText = failed > 0 ? t('delivery.failed', { count: failed }) : null;

  return (
    <View
      accessible
      aria-label={joinDetails(channelName, progressText, failureText)}
      style={styles.row}
    >
      <IconTile icon={channelIcons[channel]} size={36} />
      <View style={styles.content}>
        <View style={styles.textLine}>
          <Text variant="label" weight="medium" style={styles.channelName}>
            {channelName}
          </Text>
          <View style={styles.counts}>
            {failureText ? (
              <Text variant="label" color="onErrorContainer">
                {failureText}
              </Text>
            ) : null}
            <Text variant="label" color="textSecondary" isTabular>
              {progressText}
            </Text>
          </View>
        </View>
        <ProgressBar
          total={total}
          segments={[
            { value: delivered, color: 'success' },
            { value: failed, color: 'error' },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
  },
  content: { flex: 1, gap: 6 },
  textLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  channelName: { flexGrow: 1 },
  counts: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', columnGap: spacing.sm },
});
