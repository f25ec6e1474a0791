import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, useTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Appearance {
  content: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const appearances = {
  primary: { content: 'onPrimary', fill: 'primary' },
  secondary: { content: 'text', fill: 'surfaceVariant' },
  tonal: { content: 'primary', fill: 'primaryContainer' },
  outlined: { content: 'text', fill: 'surface', border: 'border' },
  inverse: { content: 'inverseText', fill: 'inverseSurfaceVariant' },
  text: { content: 'primary' },
  danger: { content: 'onFill', fill: 'error' },
  dangerOutlined: { content: 'onErrorContainer', fill: 'surface', border: 'border' },
  dangerText: { content: 'onErrorContainer' },
} satisfies Record<string, Appearance>;

type ButtonVariant = keyof typeof appearances;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Uses the minimum touch target height and a smaller label, for a button inside a row. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function selectAppearance(variant: ButtonVariant, isDisabled: boolean): Appearance {
  const appearance: Appearance = appearances[variant];
  return isDisabled ? { content: 'textSecondary', fill: appearance.fill && 'border' } : appearance;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isPending = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { content, fill, border } = selectAppearance(variant, isDisabled);

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && [styles.filled, { backgroundColor: colors[fill] }],
        border && { borderWidth: 1, borderColor: colors[border] },
        isCompact && styles.compact,
        style,
      ]}
    >
      {isPending && <ActivityIndicator color={colors[content]} />}
      {!isPending && icon && <Icon name={icon} size={isCompact ? 18 : 20} color={content} />}
      <Text
        variant={isCompact ? 'label' : 'body'}
        weight="medium"
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderRadius: radii.control,
  },
  filled: { minHeight: sizes.control, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  compact: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
