import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, IconTile, Text, Touchable, useAnnouncement } from '../../components/ui';
import { useServices } from '../../context/services';
import { createStyles, floatingShadow, radii, spacing } from '../../theme';
import { channelAppearances } from './channelAppearances';
import type { InAppNotification } from './notificationQueue';

export const BANNER_DURATION_MS = 6_000;

interface NotificationBannerProps {
  notification: InAppNotification;
  /** The number of notifications that follow this one. */
  queuedCount: number;
  onPress: () => void;
  onTimeout: () => void;
  onDismiss: () => void;
}

/** Mount one per notification: the timeout and the haptic feedback start on mount. */
export function NotificationBanner(props: NotificationBannerProps): ReactNode {
  const { notification, queuedCount, onPress, onTimeout, onDismiss } = props;
  const { title, body, subject } = notification;
  const { t } = useTranslation('notifications');
  const { haptics } = useServices();
  const styles = useStyles();
  const top = useSafeAreaInsets().top + spacing.xs;
  const handleTimeout = useEffectEvent(onTimeout);

  useAnnouncement(`${title}. ${body}`);
  useEffect(() => {
    haptics.playFeedback('warning');
    const timer = setTimeout(() => handleTimeout(), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [haptics]);

  return (
    <Animated.View entering={FadeInUp} style={[styles.banner, { top }]}>
      <Touchable onPress={() => onPress()} style={styles.content}>
        <IconTile
          {...channelAppearances[subject?.type === 'notice' ? 'notices' : 'alarms']}
          size={40}
        />
        <View style={styles.text}>
          <Text weight="semibold" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="label" color="textSecondary" numberOfLines={2}>
            {body}
          </Text>
          {queuedCount > 0 && (
            <Text variant="caption" weight="semibold" color="primary">
              {t('banner.more', { count: queuedCount })}
            </Text>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="close"
        color="textSecondary"
        accessibilityLabel={t(queuedCount > 0 ? 'banner.dismissAll' : 'banner.dismiss')}
        onPress={onDismiss}
      />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    ...floatingShadow,
    position: 'absolute',
    right: spacing.md,
    left: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceRaised,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
}));
