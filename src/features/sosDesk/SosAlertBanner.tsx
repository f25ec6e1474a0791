import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMPACT_FONT_SCALE_LIMIT, Text, Touchable, useAnnouncement } from '../../components/ui';
import { joinDetails } from '../../lib/formatText';
import { useServerTime } from '../../lib/serverClock';
import { createStyles, radii, spacing } from '../../theme';
import type { SosCall } from '../sos/types';
import { formatWaitingTime } from './formatWaitingTime';

const textProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT };

interface SosAlertBannerProps {
  oldestCall: SosCall;
  callCount: number;
  onPress: () => void;
}

export function SosAlertBanner({ oldestCall, callCount, onPress }: SosAlertBannerProps): ReactNode {
  const { t } = useTranslation('sosDesk');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const now = useServerTime(1000);
  const isSingleCall = callCount === 1;
  const title = isSingleCall
    ? t('banner.single', { name: oldestCall.driverName })
    : t('banner.multiple', { count: callCount });
  const waitingTime = t('banner.waiting', { duration: formatWaitingTime(oldestCall, now) });

  useAnnouncement(title);

  return (
    // The negative margin covers the space that the screen below reserves for the status bar.
    <View style={[styles.banner, { paddingTop: insets.top, marginBottom: -insets.top }]}>
      <Touchable
        aria-label={joinDetails(title, t('banner.action'))}
        onPress={onPress}
        style={styles.content}
      >
        <View style={styles.text}>
          <Text weight="semibold" color="onFill" {...textProps}>
            {title}
          </Text>
          <Text variant="label" color="onFill" isTabular {...textProps}>
            {waitingTime}
          </Text>
        </View>
        <View style={styles.action}>
          <Text variant="label" weight="semibold" color="error" {...textProps}>
            {t('banner.action')}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: { zIndex: 1, backgroundColor: colors.error },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  text: { flex: 1 },
  action: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.onFill,
  },
}));
