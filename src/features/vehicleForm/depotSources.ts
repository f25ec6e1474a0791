import { degreesToRadians, featureCollection, point } from '@turf/helpers';

import { toCoordinate } from '../../components/map/coordinates';
import { buildPinSource } from '../../components/map/sources';
import type { Depot } from '../../lib/routes';
import type { MapLayer, MapSource } from '../../services/device/map';
import type { Colors } from '../../theme';

const DEPOT_RADIUS_METERS = 200;
/** On the equator, at zoom 0. */
const METERS_PER_POINT = 78_271.5;
const MAX_ZOOM = 22;

function buildRadiusLayer(lat: number, colors: Colors): MapLayer {
  const radius = DEPOT_RADIUS_METERS / (METERS_PER_POINT * Math.cos(degreesToRadians(lat)));
  const zoomStops = [0, radius, MAX_ZOOM, radius * 2 ** MAX_ZOOM];
  return {
    id: 'depot-radius',
    type: 'circle',
    style: {
      circleRadius: ['interpolate', ['exponential', 2], ['zoom'], ...zoomStops],
      circleColor: colors.primary,
      circleOpacity: 0.12,
      circleStrokeColor: colors.primary,
      circleStrokeWidth: 2,
    },
  };
}

/** The depot's pin, and the circle outside which a trip starts. */
export function buildDepotSources(depot: Depot | undefined, colors: Colors): MapSource[] {
  const coordinates = depot ? [toCoordinate(depot)] : [];
  return [
    {
      id: 'depot-radius',
      data: featureCollection(coordinates.map((coordinate) => point(coordinate))),
      layers: [buildRadiusLayer(depot?.lat ?? 0, colors)],
    },
    buildPinSource(
      'depot',
      coordinates.map((coordinate) => ({ coordinate, image: 'depot' })),
    ),
  ];
}
