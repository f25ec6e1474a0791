import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../components/ui';
import { spacing, useTheme } from '../../theme';
import type { SosCall } from '../sos/types';
import { formatWaitingTime } from './formatWaitingTime';

const WAITING_APPEARANCE = { icon: 'alert-circle', fill: 'error', content: 'onFill' } as const;
const RECEIVED_APPEARANCE = {
  icon: 'headset',
  fill: 'warningContainer',
  content: 'onWarningContainer',
} as const;

/** The top of an open call's card: its state and the time since the driver called. */
export function CallStateBar({ call, now }: { call: SosCall; now: number }): ReactNode {
  const { t } = useTranslation('sosDesk');
  const { colors } = useTheme();
  const isWaiting = call.state === 'sent';
  const { icon, fill, content } = isWaiting ? WAITING_APPEARANCE : RECEIVED_APPEARANCE;
  const name = call.acknowledgedByName;
  const receivedLabel = name ? t('receivedBy', { name }) : t('received');

  return (
    <View accessible style={[styles.bar, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={18} color={content} />
      <Text variant="label" weight="medium" color={content} style={styles.label}>
        {isWaiting ? t('waiting') : receivedLabel}
      </Text>
      <View style={styles.timer}>
        <Icon name="stopwatch-outline" size={16} color={content} />
        <Text variant="label" weight="semibold" color={content} isTabular>
          {formatWaitingTime(call, now)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
  },
  label: { flex: 1 },
  timer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
