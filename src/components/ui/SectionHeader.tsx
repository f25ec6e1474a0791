import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Text } from './Text';

export function SectionHeader({ title, detail }: { title: string; detail?: string }): ReactNode {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="label"
        weight="medium"
        color="textSecondary"
        style={styles.title}
      >
        {title}
      </Text>
      {detail ? (
        <Text
          variant="label"
          weight="medium"
          color="textSecondary"
          align="right"
          style={styles.detail}
        >
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.xs },
  title: { flex: 1 },
  detail: { maxWidth: '50%' },
});
