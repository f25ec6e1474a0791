import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text as NativeText, View } from 'react-native';

import { Button, Card, Divider, Text, Touchable } from '../../components/ui';
import { joinDetails, preventWrapping } from '../../lib/formatText';
import { sizes, spacing, useTheme } from '../../theme';
import { usePositionTimeText } from '../vehicles/positionTime';
import type { VehicleSummary } from '../vehicles/types';
import { useOpenVehicle } from '../vehicles/useOpenVehicle';
import { VehicleAddress } from '../vehicles/VehicleAddress';
import { VehicleRowTile } from '../vehicles/VehicleRowTile';
import { splitPlate } from './plateMatch';

interface MatchCardProps {
  vehicle: VehicleSummary;
  /** The part of the plate to highlight. */
  plateKey: string;
}

export function MatchCard({ vehicle, plateKey }: MatchCardProps): ReactNode {
  const { t } = useTranslation(['plateSearch', 'vehicles']);
  const { colors } = useTheme();
  const openVehicle = useOpenVehicle();
  const [before, match, after] = splitPlate(vehicle.plate, plateKey);
  const updateTime = usePositionTimeText(vehicle);

  return (
    <Card style={styles.card}>
      <View style={styles.mainRow}>
        <Touchable style={styles.identity} onPress={() => openVehicle('VehicleFile', vehicle.id)}>
          <VehicleRowTile vehicle={vehicle} />
          <View style={styles.text}>
            <Text weight="semibold">
              {before}
              <NativeText style={{ color: colors.primary }}>{match}</NativeText>
              {after}
            </Text>
            <Text variant="label" color="textSecondary">
              {joinDetails(
                t(`vehicles:states.${vehicle.state}`),
                updateTime && preventWrapping(updateTime),
              )}
            </Text>
          </View>
        </Touchable>
        <Button
          isCompact
          variant="tonal"
          icon="locate"
          label={t('vehicles:file.track')}
          accessibilityLabel={t('trackPlate', { plate: vehicle.plate })}
          onPress={() => openVehicle('Tracking', vehicle.id)}
        />
      </View>
      <Divider />
      <VehicleAddress vehicle={vehicle} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
  mainRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  identity: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  text: { flex: 1 },
});
