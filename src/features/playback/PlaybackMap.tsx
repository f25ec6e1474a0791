import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toCoordinate } from '../../components/map/coordinates';
import type { PinImage } from '../../components/map/images';
import { buildMarkerLayers } from '../../components/map/layers';
import { MapButton } from '../../components/map/MapButton';
import { MapButtonColumn } from '../../components/map/MapButtonColumn';
import { MapCanvas } from '../../components/map/MapCanvas';
import {
  CAMERA_DURATION_MS,
  STREET_ZOOM,
  type CameraRequest,
} from '../../components/map/useCameraControl';
import type { MapCamera, MapInsets, MapMarker } from '../../services/device/map';
import { useTheme, type Theme } from '../../theme';
import type { VehicleDetail } from '../vehicles/types';
import type { Playhead, Timeline } from './timeline';
import type { Playback } from './types';
import { useMapSources } from './useMapSources';
import type { PlayheadMove } from './usePlayer';

const DISTRICT_ZOOM = 13;

/** `manual` leaves the camera where the user moved it. */
export type CameraMode = 'route' | 'follow' | 'manual';

interface PlaybackMapProps {
  vehicle: VehicleDetail | undefined;
  playback: Playback | undefined;
  timeline: Timeline | undefined;
  move: PlayheadMove | undefined;
  insets: MapInsets;
  cameraMode: CameraMode;
  onCameraModeChange: (mode: CameraMode) => void;
  onSelectTime: (timeMs: number) => void;
}

export function PlaybackMap(props: PlaybackMapProps): ReactNode {
  const {
    vehicle,
    playback,
    timeline,
    move,
    insets,
    cameraMode,
    onCameraModeChange,
    onSelectTime,
  } = props;
  const { t } = useTranslation('playback');
  const theme = useTheme();
  const playedIndex = move?.from.index ?? 0;
  const sources = useMapSources({ playback, timeline, playedIndex, onSelectTime });

  const { depotLat, depotLng } = vehicle ?? {};
  const routeCamera = useMemo((): CameraRequest | undefined => {
    const coordinates = playback?.positions.map(toCoordinate) ?? [];
    if (coordinates.length > 0) return { fit: coordinates, durationMs: CAMERA_DURATION_MS };
    if (depotLat === undefined || depotLng === undefined) return undefined;
    return { center: [depotLng, depotLat], zoom: DISTRICT_ZOOM };
  }, [playback, depotLat, depotLng]);
  const followCamera = useMemo(() => move && buildFollowCamera(move), [move]);

  return (
    <>
      <MapCanvas
        accessibilityLabel={t('mapLabel')}
        sources={sources}
        marker={timeline && move && buildMarker(timeline, move, theme)}
        camera={{ route: routeCamera, follow: followCamera, manual: undefined }[cameraMode]}
        insets={insets}
        onGestureStart={() => onCameraModeChange('manual')}
      />
      {timeline && (
        <MapButtonColumn insets={insets}>
          {cameraMode === 'route' ? (
            <MapButton
              icon="locate"
              accessibilityLabel={t('followVehicle')}
              onPress={() => onCameraModeChange('follow')}
            />
          ) : (
            <MapButton
              icon="expand-outline"
              accessibilityLabel={t('showWholeRoute')}
              onPress={() => onCameraModeChange('route')}
            />
          )}
        </MapButtonColumn>
      )}
    </>
  );
}

function buildFollowCamera({ to, durationMs }: PlayheadMove): MapCamera {
  return { center: to.coordinate, zoom: STREET_ZOOM, durationMs, isLinear: true };
}

function buildMarker(timeline: Timeline, move: PlayheadMove, theme: Theme): MapMarker {
  const { from, to, durationMs } = move;
  const keyframes = timeline.slice(from.index, to.index + 1);
  const [tailStart, ...waypoints] = keyframes.map(({ coordinate }) => coordinate);
  // A solid tail would cover the dashes of a gap.
  const tailColor = keyframes.some(({ isGap }) => isGap) ? 'transparent' : theme.colors.primary;
  return {
    coordinate: to.coordinate,
    heading: to.heading,
    durationMs,
    tailStart,
    waypoints,
    ...buildMarkerLayers({ image: selectMarkerImage(to), theme, tailColor }),
  };
}

function selectMarkerImage({ stop, isGap }: Playhead): PinImage {
  if (stop) return 'parked';
  return isGap ? 'stale' : 'moving';
}
