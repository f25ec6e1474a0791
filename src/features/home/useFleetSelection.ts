import { useCallback, useMemo, useState } from 'react';

import { toCoordinate } from '../../components/map/coordinates';
import {
  CAMERA_DURATION_MS,
  STREET_ZOOM,
  type CameraRequest,
} from '../../components/map/useCameraControl';
import type { VehicleState, VehicleSummary } from '../vehicles/types';
import { hasPosition, type LocatedVehicle } from './fleetSources';

export interface FleetSelection {
  stateFilter: VehicleState | undefined;
  /** The vehicles that have a position and pass the filter. */
  shownVehicles: LocatedVehicle[];
  selectedVehicle: VehicleSummary | undefined;
  camera: CameraRequest | undefined;
  toggleStateFilter: (state: VehicleState) => void;
  selectVehicle: (vehicleId: string) => void;
  /** Undefined when the user has one vehicle, which stays selected. */
  clearSelection: (() => void) | undefined;
  fitVehicles: () => void;
  releaseCamera: () => void;
}

/** The camera fits a snapshot of the fleet, follows the selected vehicle, or is the user's. */
type CameraMode = { kind: 'fit'; camera: CameraRequest } | { kind: 'follow' } | { kind: 'free' };

function filterVehicles(
  vehicles: VehicleSummary[],
  state: VehicleState | undefined,
): LocatedVehicle[] {
  return vehicles.filter(hasPosition).filter((vehicle) => !state || vehicle.state === state);
}

function buildFitMode(vehicles: VehicleSummary[], state: VehicleState | undefined): CameraMode {
  if (vehicles.length === 1) return { kind: 'follow' };
  const fit = filterVehicles(vehicles, state).map(({ position }) => toCoordinate(position));
  return { kind: 'fit', camera: { fit, durationMs: CAMERA_DURATION_MS } };
}

export function useFleetSelection(vehicles: VehicleSummary[]): FleetSelection {
  const hasOneVehicle = vehicles.length === 1;
  const [chosenState, setChosenState] = useState<VehicleState>();
  const [selectedId, setSelectedId] = useState<string>();
  const [mode, setMode] = useState(() => buildFitMode(vehicles, undefined));

  const stateFilter = hasOneVehicle ? undefined : chosenState;
  const shownVehicles = useMemo(
    () => filterVehicles(vehicles, stateFilter),
    [vehicles, stateFilter],
  );
  const selectedVehicle = vehicles.find(({ id }) => hasOneVehicle || id === selectedId);

  // Fits again when vehicles join or leave the map, unless the user is looking at something.
  const locatedCount = vehicles.filter(hasPosition).length;
  const [fittedCount, setFittedCount] = useState(locatedCount);
  if (locatedCount !== fittedCount) {
    setFittedCount(locatedCount);
    if (fittedCount === 0 || (mode.kind !== 'free' && !selectedId))
      setMode(buildFitMode(vehicles, stateFilter));
  }

  const followedPosition = mode.kind === 'follow' ? selectedVehicle?.position : null;
  const camera = useMemo(() => {
    if (mode.kind === 'fit') return mode.camera;
    if (!followedPosition) return undefined;
    const zoom = hasOneVehicle ? STREET_ZOOM : undefined;
    return { center: toCoordinate(followedPosition), zoom, durationMs: CAMERA_DURATION_MS };
  }, [mode, followedPosition, hasOneVehicle]);

  const selectVehicle = useCallback((vehicleId: string) => {
    setSelectedId(vehicleId);
    setMode({ kind: 'follow' });
  }, []);

  function showVehicles(state: VehicleState | undefined): void {
    setChosenState(state);
    setSelectedId(undefined);
    setMode(buildFitMode(vehicles, state));
  }

  return {
    stateFilter,
    shownVehicles,
    selectedVehicle,
    camera,
    toggleStateFilter: (state) => showVehicles(state === stateFilter ? undefined : state),
    selectVehicle,
    clearSelection: hasOneVehicle ? undefined : () => setSelectedId(undefined),
    fitVehicles: () => showVehicles(stateFilter),
    releaseCamera: () => setMode({ kind: 'free' }),
  };
}
