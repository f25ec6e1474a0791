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
  hasSingleVehicle: boolean;
  camera: CameraRequest | undefined;
  toggleStateFilter: (state: VehicleState) => void;
  selectVehicle: (vehicleId: string) => void;
  clearSelection: () => void;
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
  const onlyVehicle = vehicles.length === 1 ? vehicles[0] : undefined;
  const [chosenState, setChosenState] = useState<VehicleState>();
  // Undefined selects the user's only vehicle, and null selects nothing.
  const [selectedId, setSelectedId] = useState<string | null>();
  const [mode, setMode] = useState(() => buildFitMode(vehicles, undefined));

  const stateFilter = onlyVehicle ? undefined : chosenState;
  const shownVehicles = useMemo(
    () => filterVehicles(vehicles, stateFilter),
    [vehicles, stateFilter],
  );
  const selectedVehicle =
    selectedId === undefined ? onlyVehicle : vehicles.find(({ id }) => id === selectedId);

  // Fits again when vehicles join or leave the map, unless the user is looking at something.
  const locatedCount = vehicles.filter(hasPosition).length;
  const [fittedCount, setFittedCount] = useState(locatedCount);
  if (locatedCount !== fittedCount) {
    setFittedCount(locatedCount);
    if (fittedCount === 0 || (mode.kind !== 'free' && !selectedId))
      setMode(buildFitMode(vehicles, stateFilter));
  }

  const followedPosition =
    mode.kind === 'follow' ? (selectedVehicle ?? onlyVehicle)?.position : null;
  const zoom = onlyVehicle && STREET_ZOOM;
  const camera = useMemo(() => {
    if (mode.kind === 'fit') return mode.camera;
    if (!followedPosition) return undefined;
    return { center: toCoordinate(followedPosition), zoom, durationMs: CAMERA_DURATION_MS };
  }, [mode, followedPosition, zoom]);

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
    hasSingleVehicle: onlyVehicle !== undefined,
    camera,
    toggleStateFilter: (state) => showVehicles(state === stateFilter ? undefined : state),
    selectVehicle,
    clearSelection: () => setSelectedId(null),
    fitVehicles: () => showVehicles(stateFilter),
    releaseCamera: () => setMode({ kind: 'free' }),
  };
}
