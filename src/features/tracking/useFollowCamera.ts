import { useMemo, useRef, useState } from 'react';

import { CAMERA_DURATION_MS, STREET_ZOOM } from '../../components/map/useCameraControl';
import type { MapCamera, MapViewport } from '../../services/device/map';
import type { MarkerMove } from './useMarkerMove';

/** Recentring keeps the user's zoom, unless streets are too small to read at it. */
const MIN_FOLLOW_ZOOM = 13;

interface FollowCamera {
  /** Undefined after the user has moved the map. */
  camera: MapCamera | undefined;
  isHeadingUp: boolean;
  stopFollowing: () => void;
  resumeFollowing: () => void;
  toggleHeadingUp: () => void;
  recordViewport: (viewport: MapViewport) => void;
}

export function useFollowCamera({ coordinate, heading, durationMs }: MarkerMove): FollowCamera {
  const [lng, lat] = coordinate;
  const viewportZoom = useRef(STREET_ZOOM);
  const [isHeadingUp, setIsHeadingUp] = useState(false);
  /** The viewport at which following last started, or null when it has stopped. */
  const [start, setStart] = useState<MapViewport | null>({
    center: coordinate,
    zoom: STREET_ZOOM,
  });

  const camera = useMemo<MapCamera | undefined>(() => {
    if (!start) return undefined;
    const hasMarkerMoved = start.center[0] !== lng || start.center[1] !== lat;
    return {
      center: [lng, lat],
      zoom: start.zoom,
      heading: isHeadingUp ? heading : 0,
      durationMs: hasMarkerMoved ? durationMs : CAMERA_DURATION_MS,
      isLinear: hasMarkerMoved,
    };
  }, [start, lng, lat, isHeadingUp, heading, durationMs]);

  function resumeFollowing(): void {
    const zoom = viewportZoom.current < MIN_FOLLOW_ZOOM ? STREET_ZOOM : viewportZoom.current;
    setStart({ center: coordinate, zoom });
  }

  return {
    camera,
    isHeadingUp,
    stopFollowing: () => setStart(null),
    resumeFollowing,
    toggleHeadingUp() {
      setIsHeadingUp(!isHeadingUp);
      resumeFollowing();
    },
    recordViewport({ zoom }) {
      viewportZoom.current = zoom;
    },
  };
}
