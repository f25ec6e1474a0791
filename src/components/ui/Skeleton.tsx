import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue, type ViewProps } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { radii, spacing, useTheme } from '../../theme';
import { Card } from './Card';
import { RowGroup } from './RowGroup';

const pulseAnimation: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.55 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  /** True on the navy panel. */
  isInverse?: boolean;
}

/** One placeholder block, inside a `SkeletonGroup`. */
export function Skeleton({
  width = '100%',
  height = 14,
  radius = 6,
  isInverse,
}: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = isInverse ? colors.inverseBorder : colors.border;
  return <View style={{ width, height, borderRadius: radius, backgroundColor }} />;
}

/** Pulses its placeholders and presents them to screen readers as one loading indicator. */
export function SkeletonGroup({ style, ...viewProps }: ViewProps): ReactNode {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      {...viewProps}
      style={[styles.group, !isMotionReduced && pulseAnimation, style]}
    />
  );
}

function RowSkeleton({ tileSize }: { tileSize: number }): ReactNode {
  return (
    <View style={styles.row}>
      <Skeleton width={tileSize} height={tileSize} radius={radii.control} />
      <View style={styles.lines}>
        <Skeleton width="45%" />
        <Skeleton width="80%" height={12} />
      </View>
    </View>
  );
}

/** The placeholder for a `List`, with the same screen padding. */
export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  return (
    <SkeletonGroup style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} isPadded={false}>
          <RowSkeleton tileSize={44} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

/** The placeholder for a `RowGroup`, inside a `SkeletonGroup`. */
export function RowGroupSkeleton({ rowCount = 3 }: { rowCount?: number }): ReactNode {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <RowSkeleton key={index} tileSize={36} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  list: { flexShrink: 1, gap: spacing.sm, paddingHorizontal: spacing.screen, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  lines: { flex: 1, gap: spacing.sm },
});
