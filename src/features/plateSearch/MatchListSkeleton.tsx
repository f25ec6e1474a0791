import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, Skeleton, SkeletonGroup } from '../../components/ui';
import { radii, spacing } from '../../theme';

const CARD_COUNT = 3;

export function MatchListSkeleton(): ReactNode {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton width={80} />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <View style={styles.mainRow}>
            <Skeleton width={44} height={44} radius={radii.control} />
            <View style={styles.lines}>
              <Skeleton width="55%" />
              <Skeleton width="80%" height={12} />
            </View>
            <Skeleton width={88} height={44} radius={radii.control} />
          </View>
          <Divider />
          <Skeleton width="60%" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: spacing.sm },
  mainRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
