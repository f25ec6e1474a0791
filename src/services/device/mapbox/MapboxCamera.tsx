import { Camera, type CameraStop } from '@rnmapbox/maps';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import type { MapCamera, MapInsets } from '../map';

function buildCameraStop(camera: MapCamera, insets: MapInsets): CameraStop {
  const { center, zoom, heading = 0, durationMs = 0, isLinear } = camera;
  const easing = isLinear ? 'linearTo' : 'easeTo';
  return {
    centerCoordinate: center,
    zoomLevel: zoom,
    heading,
    // iOS resets an omitted padding to 0, and Android animates an eased move of duration 0.
    padding: {
      paddingTop: insets.top,
      paddingBottom: insets.bottom,
      paddingLeft: 0,
      paddingRight: 0,
    },
    animationMode: durationMs > 0 ? easing : 'none',
    animationDuration: Math.round(durationMs),
  };
}

interface MapboxCameraProps {
  camera: MapCamera | undefined;
  insets: MapInsets;
}

/** Uses `setCamera`, because the declarative props cannot repeat a move after the user pans. */
export function MapboxCamera({ camera, insets }: MapboxCameraProps): ReactNode {
  const nativeCamera = useRef<Camera>(null);
  const hasMoved = useRef(false);
  const [initialStop] = useState(() => camera && buildCameraStop(camera, insets));
  const { top, bottom } = insets;

  useEffect(() => {
    if (!camera) return;
    const durationMs = hasMoved.current ? camera.durationMs : 0;
    nativeCamera.current?.setCamera(buildCameraStop({ ...camera, durationMs }, { top, bottom }));
    hasMoved.current = true;
  }, [camera, top, bottom]);

  return <Camera ref={nativeCamera} defaultSettings={initialStop} />;
}
