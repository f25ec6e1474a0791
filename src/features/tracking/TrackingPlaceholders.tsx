import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup, Text } from '../../components/ui';
import { radii, sizes, spacing } from '../../theme';
import type { VehicleSummary } from '../vehicles/types';
import { describeLocation } from '../vehicles/vehicleAppearance';

export function PanelSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Skeleton isInverse width="35%" height={12} />
      <Skeleton isInverse width="60%" height={20} />
      <Skeleton isInverse width="45%" height={12} />
      <Skeleton isInverse height={64} radius={radii.card} />
      <Skeleton isInverse height={sizes.control} radius={radii.control} />
    </SkeletonGroup>
  );
}

export function NoPositionMessage({ vehicle }: { vehicle: VehicleSummary }): ReactNode {
  const { t } = useTranslation('tracking');
  return (
    <View style={styles.message}>
      <Text variant="title" color="inverseText">
        {describeLocation(vehicle)}
      </Text>
      <Text color="inverseTextSecondary">
        {t(vehicle.hasTerminal ? 'noPosition' : 'noTerminal')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: spacing.sm, paddingVertical: spacing.xs },
});
