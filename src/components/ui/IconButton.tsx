import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { formatBadgeCount } from '../../lib/formatText';
import { createStyles, radii, sizes, spacing, useTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type IconButtonVariant = 'plain' | 'primary' | 'secondary' | 'tonal' | 'inverse';

const appearances: Record<IconButtonVariant, { content: ColorName; fill?: ColorName }> = {
  plain: { content: 'text' },
  primary: { content: 'onPrimary', fill: 'primary' },
  secondary: { content: 'text', fill: 'surfaceVariant' },
  tonal: { content: 'primary', fill: 'primaryContainer' },
  inverse: { content: 'inverseText', fill: 'inverseSurfaceVariant' },
};

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  /** Overrides the icon colour of `variant`. */
  color?: ColorName;
  badgeCount?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  color,
  badgeCount = 0,
  isDisabled = false,
  style,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { content, fill } = appearances[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && { backgroundColor: colors[isDisabled ? 'border' : fill] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={22} color={isDisabled ? 'textSecondary' : (color ?? content)} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="caption" weight="semibold" color="onFill" allowFontScaling={false}>
            {formatBadgeCount(badgeCount)}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  disabled: { opacity: 0.6 },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.error,
  },
}));
