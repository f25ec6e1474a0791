import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

/** Places buttons side by side, and wraps them onto new lines when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  const isPair = Children.toArray(children).length === 2;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (button) =>
          button && <View style={[styles.cell, isPair && styles.pairedCell]}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
  pairedCell: { minWidth: '48%' },
});
