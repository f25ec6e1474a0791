import { bbox } from '@turf/bbox';
import { degreesToRadians, multiPoint, radiansToDegrees } from '@turf/helpers';

import type { Coordinate, MapViewport } from '../../services/device/map';

/** The width of the world at zoom 0, in points. */
const WORLD_SIZE = 512;
/** Room for a pin and its label at each edge, in points. */
const EDGE_MARGIN = 56;

/** Web Mercator y, as a fraction of the world's size. */
function projectLatitude(lat: number): number {
  return Math.asinh(Math.tan(degreesToRadians(lat))) / (2 * Math.PI);
}

function unprojectLatitude(y: number): number {
  return radiansToDegrees(Math.atan(Math.sinh(y * 2 * Math.PI)));
}

function getFittingZoom(worldFraction: number, length: number): number {
  const usableLength = Math.max(length - 2 * EDGE_MARGIN, length * 0.7, 1);
  return Math.log2(usableLength / (worldFraction * WORLD_SIZE));
}

/**
 * Returns the viewport that shows every coordinate in an area of `size`. Mapbox's own fitting has
 * no zoom limit, so it zooms fully in on a single vehicle.
 */
export function fitViewport(
  coordinates: Coordinate[],
  size: { width: number; height: number },
  maxZoom: number,
): MapViewport {
  const [west, south, east, north] = bbox(multiPoint(coordinates));
  const [southY, northY] = [projectLatitude(south), projectLatitude(north)];
  const zoom = Math.min(
    getFittingZoom((east - west) / 360, size.width),
    getFittingZoom(northY - southY, size.height),
    maxZoom,
  );
  return {
    center: [(west + east) / 2, unprojectLatitude((southY + northY) / 2)],
    zoom: Math.max(zoom, 0),
  };
}
