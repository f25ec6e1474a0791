import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadError, Screen } from '../components/ui';
import { useIsAppActive } from '../context/appState';
import { TrackingView } from '../features/tracking/TrackingView';
import { useTrack } from '../features/tracking/useTrack';
import { VehicleUnavailable } from '../features/vehicles/VehicleUnavailable';
import type { StackScreenProps } from '../lib/routes';

export function TrackingScreen({ route }: StackScreenProps<'Tracking'>): ReactNode {
  const { vehicleId } = route.params;
  // The key discards the trail and the camera if the route is reused for another vehicle.
  return <VehicleTracking key={vehicleId} vehicleId={vehicleId} />;
}

function VehicleTracking({ vehicleId }: { vehicleId: string }): ReactNode {
  const { t } = useTranslation('tracking');
  const isFocused = useIsFocused();
  const isActive = useIsAppActive() && isFocused;
  const track = useTrack(vehicleId, isActive);

  if (track.isAccessLost) {
    return (
      <Screen title={t('title')}>
        <VehicleUnavailable />
      </Screen>
    );
  }
  if (track.error && !track.vehicle) {
    return (
      <Screen title={t('title')}>
        <LoadError error={track.error} onRetry={() => void track.refetch()} />
      </Screen>
    );
  }
  return (
    <Screen>
      <TrackingView track={track} isActive={isActive} />
    </Screen>
  );
}
