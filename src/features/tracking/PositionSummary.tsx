import { distance } from '@turf/distance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toCoordinate } from '../../components/map/coordinates';
import { COMPACT_FONT_SCALE_LIMIT, Text } from '../../components/ui';
import { formatDistance } from '../../lib/formatMeasurement';
import { joinDetails, preventWrapping } from '../../lib/formatText';
import type { Coordinates } from '../../services/device/types';
import { spacing } from '../../theme';
import type { VehicleSummary } from '../vehicles/types';
import { VehicleStateBadge } from '../vehicles/VehicleStateBadge';
import { VehicleTile } from '../vehicles/VehicleTile';
import { getCompassPoint } from './compass';
import type { Motion } from './motion';
import type { Position } from './trail';

interface PositionSummaryProps {
  vehicle: VehicleSummary;
  position: Position;
  motion: Motion;
  isLive: boolean;
  ownCoordinates: Coordinates | undefined;
}

/** Says where the vehicle is. Its photo, if it has one, helps the user to spot it. */
export function PositionSummary(props: PositionSummaryProps): ReactNode {
  const { vehicle, position, motion, isLive, ownCoordinates } = props;
  const { t } = useTranslation('tracking');
  const addressKind = vehicle.road ? 'road' : 'area';
  const textProps = { maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT };

  function describeMotion(): string {
    const isMotionUnknown = !isLive || motion === 'stale' || position.speedKmh === null;
    if (isMotionUnknown) return t(`lead.${addressKind}.lastSeen`);
    if (motion === 'parked' || position.heading === null) return t(`lead.${addressKind}.${motion}`);
    const direction = t(`directions.${getCompassPoint(position.heading)}`);
    return t(`lead.${addressKind}.heading`, { direction });
  }

  function describeDistance(origin: Coordinates): string {
    const distanceKm = distance(toCoordinate(origin), toCoordinate(position));
    return preventWrapping(t('distance.value', { distance: formatDistance(distanceKm) }));
  }

  const details = joinDetails(
    vehicle.road && vehicle.district,
    ownCoordinates && describeDistance(ownCoordinates),
  );

  return (
    <View style={styles.summary}>
      <View style={styles.address}>
        <View style={styles.leadLine}>
          <Text {...textProps} variant="label" color="inverseTextSecondary">
            {describeMotion()}
          </Text>
          {vehicle.state === 'alarm' && <VehicleStateBadge vehicle={vehicle} />}
        </View>
        <Text {...textProps} variant="title" color="inverseText" numberOfLines={2}>
          {vehicle.road ?? vehicle.address}
        </Text>
        {details !== '' && (
          <Text {...textProps} variant="label" color="inverseTextSecondary">
            {details}
          </Text>
        )}
      </View>
      {vehicle.photoUrl && <VehicleTile vehicle={vehicle} size={64} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  address: { flex: 1 },
  leadLine: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
