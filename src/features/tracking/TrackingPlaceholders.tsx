import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup, Text } from '../../components/ui';
import type { MapInsets } from '../../services/device/map';
import { radii, sizes, spacing, useTheme } from '../../theme';
import type { VehicleSummary } from '../vehicles/types';
import { describeLocation } from '../vehicles/vehicleAppearance';

/** Fills the map area until the vehicle has loaded. */
export function MapPlaceholder({ insets }: { insets: MapInsets }): ReactNode {
  const { t } = useTranslation('tracking');
  const { colors } = useTheme();
  return (
    <View style={[styles.map, insets]}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Text color="textSecondary">{t('locating')}</Text>
    </View>
  );
}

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
  map: {
    position: 'absolute',
    right: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  message: { gap: spacing.sm, paddingVertical: spacing.xs },
});
