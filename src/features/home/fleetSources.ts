import { distance } from '@turf/distance';

import { toCoordinate } from '../../components/map/coordinates';
import { buildDiscLayer, buildLabelLayer, buildNumberLayer } from '../../components/map/layers';
import { buildPinSource } from '../../components/map/sources';
import type { MapFilter, MapLayer, MapSource } from '../../services/device/map';
import type { Theme } from '../../theme';
import type { VehicleSummary } from '../vehicles/types';

const CLUSTER = { radius: 36, maxZoom: 15, summedProperties: ['alarmCount'] };
const IS_CLUSTER: MapFilter = ['has', 'point_count'];
/** Pins this close, as in a depot, still cover each other after their cluster has split. */
const OVERLAP_DISTANCE_KM = 0.02;

const clusterAlarmLayer: MapLayer = {
  id: 'fleet-cluster-alarms',
  type: 'symbol',
  filter: ['all', IS_CLUSTER, ['>', ['get', 'alarmCount'], 0]],
  style: { iconImage: 'alarm', iconSize: 0.5, iconOffset: [30, -30], iconAllowOverlap: true },
};

export type LocatedVehicle = VehicleSummary & { position: NonNullable<VehicleSummary['position']> };

export function hasPosition(vehicle: VehicleSummary): vehicle is LocatedVehicle {
  return vehicle.position !== null;
}

/** Returns the vehicles whose pins overlap the pin of `vehicleId`, including that vehicle. */
export function findOverlappingVehicles(
  vehicles: LocatedVehicle[],
  vehicleId: string,
): LocatedVehicle[] {
  const origin = vehicles.find(({ id }) => id === vehicleId)?.position;
  if (!origin) return [];
  return vehicles.filter(
    ({ position }) => distance(toCoordinate(origin), toCoordinate(position)) < OVERLAP_DISTANCE_KM,
  );
}

/** Returns a source for pins and clusters, and an identically clustered one for their text. */
export function buildFleetSources(
  vehicles: LocatedVehicle[],
  theme: Theme,
  onPress: (vehicleId: string) => void,
): MapSource[] {
  const pins = vehicles.map(({ id, plate, state, position }) => ({
    id,
    coordinate: toCoordinate(position),
    image: state,
    heading: position.heading,
    properties: { plate, alarmCount: state === 'alarm' ? 1 : 0 },
  }));
  const pinSource = buildPinSource('fleet', pins, onPress);
  const discLayer = buildDiscLayer('fleet-clusters', theme.colors, 17);
  const countLayer = buildNumberLayer('fleet-counts', theme.colors, 'point_count');
  const plateLayer = buildLabelLayer('fleet-plates', theme, {
    textField: ['get', 'plate'],
    textAnchor: 'top',
    textOffset: [0, 2.15],
    iconPadding: 0,
  });

  return [
    {
      ...pinSource,
      cluster: CLUSTER,
      layers: [...pinSource.layers, { ...discLayer, filter: IS_CLUSTER }, clusterAlarmLayer],
    },
    {
      ...pinSource,
      id: 'fleet-labels',
      cluster: CLUSTER,
      layers: [
        // Under the pins, so that a plate is hidden rather than cover another vehicle.
        { ...plateLayer, filter: ['!', IS_CLUSTER], belowLayerId: pinSource.layers[0]?.id },
        { ...countLayer, filter: IS_CLUSTER },
      ],
    },
  ];
}
