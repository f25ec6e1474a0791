import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, ScrollContent } from '../../components/ui';
import { floatingShadow, radii, spacing } from '../../theme';

/** Holds an empty or error state above the map, and scrolls if the screen is too short for it. */
export function CenteredCard({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollContent alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <Card style={styles.card}>{children}</Card>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingTop: spacing.lg },
  card: { ...floatingShadow, padding: 0, borderRadius: radii.sheet },
});
