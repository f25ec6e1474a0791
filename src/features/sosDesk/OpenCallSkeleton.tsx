import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, SkeletonGroup } from '../../components/ui';
import { radii, sizes, spacing } from '../../theme';
import { MAP_HEIGHT } from './OpenCallCard';

export function OpenCallSkeleton(): ReactNode {
  return (
    <SkeletonGroup style={styles.group}>
      <Card isPadded={false}>
        <Skeleton height={MAP_HEIGHT} radius={0} />
        <View style={styles.body}>
          <Skeleton width="55%" height={16} />
          <Skeleton width="80%" />
          <Skeleton height={sizes.control} radius={radii.control} />
          <Skeleton height={sizes.control} radius={radii.control} />
        </View>
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: spacing.screen },
  body: { gap: spacing.md, padding: spacing.card },
});
