import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, tones, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'warning',
  action,
  style,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { container, content } = tones[tone];
  useAnnouncement(title);

  return (
    <View style={[styles.banner, { backgroundColor: colors[container] }, style]}>
      <Icon name={icon} size={22} color={content} />
      <View accessible role="alert" style={styles.text}>
        <Text variant="label" weight={message ? 'semibold' : 'medium'} color={content}>
          {title}
        </Text>
        {message ? (
          <Text variant="label" color={content}>
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text
            variant="label"
            weight="semibold"
            color={content}
            align="center"
            style={styles.actionLabel}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.card,
  },
  text: { flex: 1, paddingVertical: spacing.md },
  action: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '32%',
    minHeight: sizes.touchTarget,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
