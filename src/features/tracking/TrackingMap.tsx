import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { buildMarkerLayers } from '../../components/map/layers';
import { MapButton } from '../../components/map/MapButton';
import { MapButtonColumn } from '../../components/map/MapButtonColumn';
import { MapCanvas } from '../../components/map/MapCanvas';
import type { MapInsets } from '../../services/device/map';
import { useTheme } from '../../theme';
import type { VehicleSummary } from '../vehicles/types';
import { DistanceButton } from './DistanceButton';
import type { Motion } from './motion';
import { buildOwnLocationSource, buildTrailSource, selectMarkerImage } from './trackingSources';
import type { Position } from './trail';
import { useFollowCamera } from './useFollowCamera';
import { useMarkerMove } from './useMarkerMove';
import type { OwnLocation } from './useOwnLocation';

interface TrackingMapProps {
  vehicle: VehicleSummary;
  position: Position;
  motion: Motion;
  trail: Position[];
  ownLocation: OwnLocation;
  insets: MapInsets;
}

export function TrackingMap(props: TrackingMapProps): ReactNode {
  const { vehicle, position, motion, trail, ownLocation, insets } = props;
  const { t } = useTranslation('tracking');
  const theme = useTheme();
  const move = useMarkerMove(position, trail);
  const follow = useFollowCamera(move);
  const image = selectMarkerImage(motion, vehicle.state === 'alarm', position.heading !== null);
  const trailColor = motion === 'stale' ? theme.colors.inverseNeutral : theme.colors.primary;

  const sources = useMemo(
    () => [
      buildTrailSource(move.completedTrail, trailColor),
      buildOwnLocationSource(ownLocation.coordinates, theme.colors),
    ],
    [move.completedTrail, trailColor, ownLocation.coordinates, theme],
  );
  const markerLayers = useMemo(
    () => buildMarkerLayers({ image, theme, tailColor: trailColor, label: vehicle.plate }),
    [image, theme, trailColor, vehicle.plate],
  );

  return (
    <>
      <MapCanvas
        accessibilityLabel={t('mapLabel', { plate: vehicle.plate })}
        sources={sources}
        marker={{ ...move, ...markerLayers }}
        camera={follow.camera}
        insets={insets}
        onGestureStart={follow.stopFollowing}
        onCameraIdle={follow.recordViewport}
      />
      <MapButtonColumn insets={insets}>
        <DistanceButton ownLocation={ownLocation} />
        <MapButton
          icon={follow.isHeadingUp ? 'compass' : 'compass-outline'}
          accessibilityLabel={t(follow.isHeadingUp ? 'useNorthUp' : 'useHeadingUp')}
          isActive={follow.isHeadingUp}
          onPress={follow.toggleHeadingUp}
        />
        <MapButton
          icon="locate"
          accessibilityLabel={t('recenter')}
          isActive={follow.camera !== undefined}
          onPress={follow.resumeFollowing}
        />
      </MapButtonColumn>
    </>
  );
}
