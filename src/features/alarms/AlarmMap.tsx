import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toCoordinate } from '../../components/map/coordinates';
import { MapButton } from '../../components/map/MapButton';
import { MapButtonColumn } from '../../components/map/MapButtonColumn';
import { MapCanvas } from '../../components/map/MapCanvas';
import { MapHeader } from '../../components/map/MapHeader';
import { buildGeofenceSource, buildPinSource } from '../../components/map/sources';
import { CAMERA_DURATION_MS } from '../../components/map/useCameraControl';
import { useMeasuredHeight } from '../../components/map/useMeasuredHeight';
import { IconButton } from '../../components/ui';
import { radii, spacing, useTheme } from '../../theme';
import type { PartialAlarm } from './types';

/** The alarm's location, and the geofence of a boundary alarm. A rounded panel overlaps it. */
export function AlarmMap({ alarm }: { alarm: PartialAlarm }): ReactNode {
  const { lat, lng, geofence, plate, vehicleId } = alarm;
  const { t } = useTranslation(['alarms', 'vehicles']);
  const { colors } = useTheme();
  const navigation = useNavigation();
  const [headerHeight, handleHeaderLayout] = useMeasuredHeight();
  const [isPanned, setIsPanned] = useState(false);
  const insets = useMemo(() => ({ top: headerHeight, bottom: radii.sheet }), [headerHeight]);

  const sources = useMemo(
    () => [
      buildGeofenceSource(geofence?.polygon ?? [], colors),
      buildPinSource('alarm', [{ coordinate: [lng, lat], image: 'alarm' }]),
    ],
    [colors, geofence, lat, lng],
  );

  const camera = useMemo(() => {
    if (isPanned) return undefined;
    const fit = [toCoordinate({ lat, lng }), ...(geofence?.polygon ?? [])];
    return { fit, durationMs: CAMERA_DURATION_MS };
  }, [geofence, isPanned, lat, lng]);

  const fileAction = {
    accessibilityLabel: t('detail.openVehicle', { plate }),
    onPress: () => navigation.navigate('VehicleFile', { vehicleId }),
  };

  return (
    <View style={styles.map}>
      <MapCanvas
        accessibilityLabel={t('detail.map', { address: alarm.address })}
        sources={sources}
        camera={camera}
        insets={insets}
        onGestureStart={() => setIsPanned(true)}
      />
      <MapHeader
        title={plate}
        subtitle={t(`vehicles:types.${alarm.vehicleType}`)}
        titleAction={fileAction}
        onBack={() => navigation.goBack()}
        onLayout={handleHeaderLayout}
      >
        <View aria-hidden style={styles.chevron}>
          <IconButton icon="chevron-forward" color="textSecondary" {...fileAction} />
        </View>
      </MapHeader>
      {isPanned && (
        <MapButtonColumn insets={insets}>
          <MapButton
            icon="locate"
            accessibilityLabel={t('detail.recenter')}
            onPress={() => setIsPanned(false)}
          />
        </MapButtonColumn>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: '40%', marginBottom: -radii.sheet },
  chevron: { marginRight: -spacing.md },
});
