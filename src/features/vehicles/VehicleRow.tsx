import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '../../components/ui';
import { capitalizeText } from '../../lib/formatText';
import { spacing } from '../../theme';
import { usePositionTimeText } from './positionTime';
import type { VehicleSummary } from './types';
import { describeLocation } from './vehicleAppearance';
import { VehicleRowTile } from './VehicleRowTile';
import { VehicleStateBadge } from './VehicleStateBadge';

function PositionTime({ vehicle }: { vehicle: VehicleSummary }): ReactNode {
  const timeText = usePositionTimeText(vehicle);
  if (!timeText) return null;

  return (
    <Text variant="caption" color="textSecondary">
      {capitalizeText(timeText)}
    </Text>
  );
}

/** Memoised, so that a socket update re-renders only the rows whose vehicle changed. */
export const VehicleRow = memo(function VehicleRow({ vehicle }: { vehicle: VehicleSummary }) {
  const { t } = useTranslation('vehicles');
  const navigation = useNavigation();

  return (
    <Card
      accessibilityHint={t('list.openFile')}
      onPress={() => navigation.navigate('VehicleFile', { vehicleId: vehicle.id })}
      style={styles.card}
    >
      <VehicleRowTile vehicle={vehicle} />
      <View style={styles.lines}>
        <View style={styles.titleLine}>
          <Text weight="semibold">{vehicle.plate}</Text>
          <VehicleStateBadge vehicle={vehicle} />
        </View>
        <View style={styles.addressLine}>
          <Text variant="label" color="textSecondary" numberOfLines={1} style={styles.address}>
            {describeLocation(vehicle)}
          </Text>
          <PositionTime vehicle={vehicle} />
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 14 },
  lines: { flex: 1, gap: spacing.xxs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  addressLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  address: { flex: 1 },
});
