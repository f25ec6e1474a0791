import { useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { Coordinate, MapCamera, MapViewport } from '../../services/device/map';
import { fitViewport } from './fitViewport';

export const CAMERA_DURATION_MS = 450;
export const STREET_ZOOM = 15;
/** At its exact expansion zoom, a cluster's markers still touch each other. */
const CLUSTER_ZOOM_MARGIN = 0.5;

interface FitCamera {
  /** An empty list leaves the camera where it is. */
  fit: Coordinate[];
  maxZoom?: number;
  durationMs?: number;
}

export type CameraRequest = MapCamera | FitCamera;

interface CameraControl {
  camera: MapCamera | undefined;
  releaseCamera: () => void;
  expandCluster: (expansion: MapViewport) => void;
}

/**
 * Resolves `request` for a visible area of `width` by `height`. Once the user has moved the camera,
 * the request no longer applies, so a panel that changes height does not move the map back.
 */
export function useCameraControl(
  request: CameraRequest | undefined,
  width: number,
  height: number,
): CameraControl {
  const isMotionReduced = useReducedMotion();
  const [override, setOverride] = useState<{ request?: CameraRequest; camera?: MapCamera }>();
  if (override && request && request !== override.request) setOverride(undefined);
  const target = override ? override.camera : request;

  const camera = useMemo(() => {
    if (!target) return undefined;
    const durationMs = isMotionReduced ? 0 : target.durationMs;
    if (!('fit' in target)) return { ...target, durationMs };
    if (target.fit.length === 0) return undefined;
    return {
      ...fitViewport(target.fit, { width, height }, target.maxZoom ?? STREET_ZOOM),
      durationMs,
    };
  }, [target, width, height, isMotionReduced]);

  return {
    camera,
    releaseCamera: () => setOverride({ request }),
    expandCluster: ({ center, zoom }) =>
      setOverride({
        request,
        camera: { center, zoom: zoom + CLUSTER_ZOOM_MARGIN, durationMs: CAMERA_DURATION_MS },
      }),
  };
}
