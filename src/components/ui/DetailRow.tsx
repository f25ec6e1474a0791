import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  onPress?: () => void;
  /** Replaces the chevron of a pressable row. */
  actionIcon?: IconName;
  accessibilityLabel?: string;
}

/** A label and its value, inside a `RowGroup`. */
export function DetailRow({
  label,
  value,
  valueColor,
  onPress,
  actionIcon,
  accessibilityLabel,
}: DetailRowProps): ReactNode {
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible aria-label={accessibilityLabel} onPress={onPress} style={styles.row}>
      <Text variant="label" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="label" weight="medium" color={valueColor} align="right" style={styles.value}>
        {value}
      </Text>
      {onPress && (
        <Icon
          name={actionIcon ?? 'chevron-forward'}
          size={18}
          color={actionIcon ? 'primary' : 'textSecondary'}
        />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
  },
  label: { maxWidth: '50%' },
  value: { flex: 1 },
});
