import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapInsets } from '../../services/device/map';
import { spacing } from '../../theme';

/** Stacks buttons at the bottom right of the uncovered map, and wraps them when it is short. */
export function MapButtonColumn({
  insets,
  children,
}: PropsWithChildren<{ insets: MapInsets }>): ReactNode {
  return <View style={[styles.column, insets]}>{children}</View>;
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    right: spacing.lg,
    left: spacing.lg,
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingBottom: spacing.lg,
    pointerEvents: 'box-none',
  },
});
