import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, ButtonRow, Text } from '../../components/ui';
import { joinDetails } from '../../lib/formatText';
import { useServerTime } from '../../lib/serverClock';
import { spacing } from '../../theme';
import { formatPositionAge } from '../vehicles/positionTime';
import type { VehicleSummary } from '../vehicles/types';
import { VehicleAddress } from '../vehicles/VehicleAddress';
import { VehicleStateBadge } from '../vehicles/VehicleStateBadge';
import { VehicleTile } from '../vehicles/VehicleTile';

/** Below this screen width, the three buttons fit on one line only when compact. */
const FULL_SIZE_BUTTONS_WIDTH = 350;
const CLOCK_INTERVAL_MS = 1_000;

function PositionAge({ position }: { position: { ts: string } }): ReactNode {
  const serverTime = useServerTime(CLOCK_INTERVAL_MS);
  return (
    <Text variant="label" color="textSecondary" isTabular>
      {formatPositionAge(position, serverTime)}
    </Text>
  );
}

export function VehicleCard({ vehicle }: { vehicle: VehicleSummary }): ReactNode {
  const { t } = useTranslation(['vehicles', 'home']);
  const navigation = useNavigation();
  const isCompact = useWindowDimensions().width < FULL_SIZE_BUTTONS_WIDTH;
  const params = { vehicleId: vehicle.id };

  return (
    <>
      <View style={styles.identity}>
        <VehicleTile vehicle={vehicle} size={48} />
        <View style={styles.text}>
          <View style={styles.plateLine}>
            <Text role="heading" variant="heading">
              {vehicle.plate}
            </Text>
            <VehicleStateBadge vehicle={vehicle} />
          </View>
          <Text variant="label" color="textSecondary" numberOfLines={1}>
            {joinDetails(t(`types.${vehicle.type}`), vehicle.driverName)}
          </Text>
        </View>
      </View>
      <VehicleAddress vehicle={vehicle}>
        {vehicle.position && <PositionAge position={vehicle.position} />}
      </VehicleAddress>
      <ButtonRow>
        <Button
          isCompact={isCompact}
          icon="locate"
          label={t('file.track')}
          onPress={() => navigation.navigate('Tracking', params)}
        />
        <Button
          isCompact={isCompact}
          variant="secondary"
          label={t('file.playback')}
          onPress={() => navigation.navigate('Playback', params)}
        />
        <Button
          isCompact={isCompact}
          variant="secondary"
          label={t('home:details')}
          onPress={() => navigation.navigate('VehicleFile', params)}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  plateLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
