import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../components/ui';
import { radii, sizes, spacing } from '../../theme';
import { PLAY_BUTTON_SIZE } from './PlayerControls';

export function PlayerSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Skeleton height={64} radius={radii.card} />
      <Skeleton width="25%" height={24} />
      <Skeleton width="60%" height={12} />
      <View style={styles.scrubber}>
        <Skeleton height={6} />
      </View>
      <View style={styles.buttons}>
        <Skeleton width={PLAY_BUTTON_SIZE} height={PLAY_BUTTON_SIZE} radius={radii.full} />
        <View style={styles.rates}>
          <Skeleton height={sizes.touchTarget} radius={radii.control} />
        </View>
        <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius={radii.full} />
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  scrubber: { height: sizes.control, justifyContent: 'center' },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rates: { flex: 1 },
});
