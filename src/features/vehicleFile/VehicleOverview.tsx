import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toCoordinate } from '../../components/map/coordinates';
import { LocationMap } from '../../components/map/LocationMap';
import { Banner, Card, Icon, Text } from '../../components/ui';
import { joinDetails, preventWrapping } from '../../lib/formatText';
import { useServerTime } from '../../lib/serverClock';
import { createStyles, radii, spacing } from '../../theme';
import { formatPositionAge } from '../vehicles/positionTime';
import type { VehicleSummary } from '../vehicles/types';
import { describeLocation, vehicleTypeIcons } from '../vehicles/vehicleAppearance';
import { VehiclePhoto } from '../vehicles/VehiclePhoto';
import { VehicleStateBadge } from '../vehicles/VehicleStateBadge';
import { VehicleTile } from '../vehicles/VehicleTile';

const MAP_HEIGHT = 132;

/** The top of a vehicle's file: photo, position and active alarms. */
export function VehicleOverview({ vehicle }: { vehicle: VehicleSummary }): ReactNode {
  const { t } = useTranslation(['vehicles', 'alarms']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { id: vehicleId, plate, photoUrl, position, state, activeAlarmTypes } = vehicle;

  return (
    <>
      {photoUrl && (
        <View style={styles.photoFrame}>
          <Icon name={vehicleTypeIcons[vehicle.type]} size={56} color="textSecondary" />
          <VehiclePhoto
            photoUrl={photoUrl}
            accessible
            accessibilityLabel={t('file.photo', { plate })}
            style={styles.photo}
          />
        </View>
      )}
      <Card isPadded={false}>
        {position && (
          <LocationMap
            coordinate={toCoordinate(position)}
            image={state}
            heading={position.heading}
            height={MAP_HEIGHT}
            accessibilityLabel={t('file.map', { plate })}
          />
        )}
        <View style={styles.status}>
          <VehicleTile vehicle={vehicle} size={48} />
          <StatusLines vehicle={vehicle} />
        </View>
      </Card>
      {activeAlarmTypes.length > 0 && (
        <Banner
          icon="warning"
          tone={state === 'alarm' ? 'error' : 'warning'}
          title={joinDetails(...activeAlarmTypes.map((type) => t(`alarms:types.${type}`)))}
          action={{
            label: t('file.viewAlarms'),
            onPress: () => navigation.navigate('Alarms', { vehicleId }),
          }}
        />
      )}
    </>
  );
}

function StatusLines({ vehicle }: { vehicle: VehicleSummary }): ReactNode {
  const styles = useStyles();
  const serverTime = useServerTime(1_000);
  const { road, district, position } = vehicle;

  return (
    <View style={styles.statusLines}>
      <View style={styles.titleLine}>
        <Text weight="medium" style={styles.road}>
          {road ?? describeLocation(vehicle)}
        </Text>
        <VehicleStateBadge vehicle={vehicle} isDetailed={false} />
      </View>
      {position && (
        <Text variant="label" color="textSecondary">
          {joinDetails(road && district, preventWrapping(formatPositionAge(position, serverTime)))}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  photoFrame: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
  },
  photo: { position: 'absolute', inset: 0 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  statusLines: { flex: 1, gap: spacing.xxs },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  road: { flexGrow: 1, flexShrink: 1 },
}));
