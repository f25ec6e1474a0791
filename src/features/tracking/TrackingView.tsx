import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapHeader } from '../../components/map/MapHeader';
import { useMeasuredHeight } from '../../components/map/useMeasuredHeight';
import { Panel } from '../../components/ui';
import { useConnectivity } from '../../context/connectivity';
import { useServices } from '../../context/services';
import { useServerTime } from '../../lib/serverClock';
import { useOpenVehicle } from '../vehicles/useOpenVehicle';
import { DepotMap } from './DepotMap';
import { getMotion } from './motion';
import { NavigateButton } from './NavigateButton';
import { PositionStatistics } from './PositionStatistics';
import { PositionSummary } from './PositionSummary';
import { getSignal } from './signal';
import { SignalBadge } from './SignalBadge';
import { TrackingBanners } from './TrackingBanners';
import { TrackingMap } from './TrackingMap';
import { MapPlaceholder, NoPositionMessage, PanelSkeleton } from './TrackingPlaceholders';
import { useOwnLocation } from './useOwnLocation';
import type { Track } from './useTrack';

const CLOCK_INTERVAL_MS = 1000;

export function TrackingView({ track, isActive }: { track: Track; isActive: boolean }): ReactNode {
  const { t } = useTranslation(['tracking', 'vehicles']);
  const navigation = useNavigation();
  const openVehicle = useOpenVehicle();
  const { keepAwake } = useServices();
  const { isOnline } = useConnectivity();
  const serverTime = useServerTime(CLOCK_INTERVAL_MS);
  const ownLocation = useOwnLocation(isActive);
  const [top, handleHeaderLayout] = useMeasuredHeight();
  const [bottom, handlePanelLayout] = useMeasuredHeight();
  const insets = { top, bottom };

  const { vehicle } = track;
  const signal = getSignal(track, isOnline, serverTime);
  const isLive = signal === 'live';
  const located = vehicle?.position && {
    vehicle,
    position: vehicle.position,
    motion: getMotion(vehicle.position, serverTime),
  };

  useEffect(() => {
    if (isActive) return keepAwake.acquireLock();
  }, [isActive, keepAwake]);

  return (
    <>
      {!vehicle && <MapPlaceholder insets={insets} />}
      {vehicle && !located && 'depotLat' in vehicle && (
        <DepotMap vehicle={vehicle} insets={insets} />
      )}
      {located && (
        <TrackingMap {...located} trail={track.trail} ownLocation={ownLocation} insets={insets} />
      )}

      <View style={styles.header} onLayout={handleHeaderLayout}>
        <MapHeader
          title={vehicle?.plate ?? t('title')}
          subtitle={vehicle && t(`vehicles:types.${vehicle.type}`)}
          titleAction={
            vehicle && {
              accessibilityLabel: t('openFile', { plate: vehicle.plate }),
              onPress: () => openVehicle('VehicleFile', vehicle.id),
            }
          }
          onBack={navigation.goBack}
        >
          {vehicle && <SignalBadge signal={signal} />}
        </MapHeader>
        <TrackingBanners track={track} serverTime={serverTime} />
      </View>

      <Panel edge="bottom" style={styles.panel} onLayout={handlePanelLayout}>
        {!vehicle && <PanelSkeleton />}
        {vehicle && !located && <NoPositionMessage vehicle={vehicle} />}
        {located && (
          <>
            <PositionSummary
              {...located}
              isLive={isLive}
              ownCoordinates={ownLocation.coordinates}
            />
            <PositionStatistics
              position={located.position}
              serverTime={serverTime}
              isLive={isLive}
            />
            <NavigateButton plate={located.vehicle.plate} position={located.position} />
          </>
        )}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  header: { pointerEvents: 'box-none' },
  panel: { position: 'absolute', right: 0, bottom: 0, left: 0 },
});
