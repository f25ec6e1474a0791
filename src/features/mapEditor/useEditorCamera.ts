import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { toCoordinate } from '../../components/map/coordinates';
import {
  CAMERA_DURATION_MS,
  STREET_ZOOM,
  type CameraRequest,
} from '../../components/map/useCameraControl';
import { useServices } from '../../context/services';
import { queryKeys } from '../../lib/queryKeys';
import type { Coordinate } from '../../services/device/map';
import type { VehicleSummary } from '../vehicles/types';

export const LOCATION_TIMEOUT_MS = 5_000;
const EDITOR_ZOOM = STREET_ZOOM - 1;
const DEFAULT_CAMERA: CameraRequest = { fit: [] };

interface EditorCamera {
  camera: CameraRequest;
  centerCamera: (center: Coordinate) => void;
}

/** Opens at `initialCoordinates`, or else at the fleet or the phone's location. */
export function useEditorCamera(initialCoordinates: Coordinate[]): EditorCamera {
  const queryClient = useQueryClient();
  const { location } = useServices();

  const [camera, setCamera] = useState<CameraRequest>(() => {
    const fleet = queryClient.getQueryData<VehicleSummary[]>(queryKeys.vehicles.fleet) ?? [];
    const fleetCoordinates = fleet.flatMap(({ position }) => position ?? []).map(toCoordinate);
    const fit = initialCoordinates.length > 0 ? initialCoordinates : fleetCoordinates;
    return fit.length > 0 ? { fit, maxZoom: EDITOR_ZOOM } : DEFAULT_CAMERA;
  });

  useEffect(() => {
    if (camera !== DEFAULT_CAMERA) return;
    let isCurrent = true;
    void location.getCurrentCoordinates(LOCATION_TIMEOUT_MS).then((position) => {
      if (isCurrent && position) setCamera({ center: toCoordinate(position), zoom: EDITOR_ZOOM });
    });
    return () => {
      isCurrent = false;
    };
  }, [camera, location]);

  return {
    camera,
    centerCamera: (center) =>
      setCamera({ center, zoom: EDITOR_ZOOM, durationMs: CAMERA_DURATION_MS }),
  };
}
