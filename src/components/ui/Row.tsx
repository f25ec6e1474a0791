import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { spacing, type ColorName, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** Secondary text at the trailing edge. */
  value?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; `null` removes the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

/** A row of a `RowGroup`. */
export function Row({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'textSecondary',
  value,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  isDisabled,
  ...accessibilityProps
}: RowProps): ReactNode {
  const Container = onPress ? Touchable : View;
  const hasChevron = onPress !== undefined && trailing === undefined;

  return (
    <Container {...accessibilityProps} onPress={onPress} disabled={isDisabled} style={styles.row}>
      {icon && <IconTile icon={icon} tone={isDisabled ? 'neutral' : tone} size={36} />}
      {leading}
      <View style={styles.text}>
        <Text
          weight={subtitle ? 'medium' : 'regular'}
          color={isDisabled ? 'textSecondary' : titleColor}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text
          variant="label"
          color="textSecondary"
          align="right"
          numberOfLines={2}
          style={styles.value}
        >
          {value}
        </Text>
      ) : null}
      {hasChevron ? <Icon name="chevron-forward" size={18} color="textSecondary" /> : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  value: { maxWidth: '35%' },
});
