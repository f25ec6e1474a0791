import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile, Text, type IconName } from '../../components/ui';
import { spacing, type Tone } from '../../theme';

interface EditorSummaryProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** The first block of a `MapEditor` panel. */
export function EditorSummary({ icon, tone, title, message }: EditorSummaryProps): ReactNode {
  return (
    <View accessible style={styles.summary}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text weight="semibold">{title}</Text>
        <Text variant="label" color="textSecondary">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum height fits a two-line message, so that the map does not shift between steps.
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 64 },
  text: { flex: 1, gap: spacing.xxs },
});
