import { bbox } from '@turf/bbox';
import { degreesToRadians, multiPoint, radiansToDegrees } from '@turf/helpers';

import type { Coordinate, MapViewport } from '../../services/device/map';

/** The width of the world at zoom 0, in points. */
const WORLD_SIZE = 512;
/** Room for a pin and its label at each side, in points. */
const SIDE_MARGIN = 56;
/** Keeps the lowest pin above the map button. */
const USABLE_HEIGHT_FRACTION = 0.7;

/** Web Mercator y, as a fraction of the world's size. */
function projectLatitude(lat: number): number {
  return Math.asinh(Math.tan(degreesToRadians(lat))) / (2 * Math.PI);
}

function unprojectLatitude(y: number): number {
  return radiansToDegrees(Math.atan(Math.sinh(y * 2 * Math.PI)));
}

function getFittingZoom(worldFraction: number, usableLength: number): number {
  return Math.log2(Math.max(usableLength, 1) / (worldFraction * WORLD_SIZE));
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
    getFittingZoom((east - west) / 360, size.width - 2 * SIDE_MARGIN),
    getFittingZoom(northY - southY, size.height * USABLE_HEIGHT_FRACTION),
    maxZoom,
  );
  return {
    center: [(west + east) / 2, unprojectLatitude((southY + northY) / 2)],
    zoom: Math.max(zoom, 0),
  };
}
