import { bbox } from '@turf/bbox';
import { distance } from '@turf/distance';
import { degreesToRadians, multiPoint, polygon } from '@turf/helpers';
import { kinks } from '@turf/kinks';

import constraints from '../../services/api/constraints.json';
import type { Coordinate } from '../../services/device/map';

export const { minItems: MIN_VERTEX_COUNT, maxItems: MAX_VERTEX_COUNT } =
  constraints.GeofenceCreate.polygon;

type Edge = [start: Coordinate, end: Coordinate];

function listEdges(vertices: Coordinate[]): Edge[] {
  return vertices.map((vertex, index) => [vertex, vertices[(index + 1) % vertices.length]!]);
}

export function measurePerimeterKm(vertices: Coordinate[]): number {
  return listEdges(vertices).reduce((total, [start, end]) => total + distance(start, end), 0);
}

export function isSelfIntersecting(vertices: Coordinate[]): boolean {
  if (vertices.length <= MIN_VERTEX_COUNT) return false;
  return kinks(polygon([[...vertices, vertices[0]!]])).features.length > 0;
}

/** Inserts `vertex` into the edge where it adds the least to the perimeter. */
export function insertVertex(vertices: Coordinate[], vertex: Coordinate): Coordinate[] {
  const addedLengths = listEdges(vertices).map(
    ([start, end]) => distance(start, vertex) + distance(vertex, end) - distance(start, end),
  );
  const index = addedLengths.indexOf(Math.min(...addedLengths)) + 1;
  return [...vertices.slice(0, index), vertex, ...vertices.slice(index)];
}

/** Returns screen points, north up and centred on the origin, that fit in a square of `size`. */
export function projectVertices(vertices: Coordinate[], size: number): [x: number, y: number][] {
  const [west, south, east, north] = bbox(multiPoint(vertices));
  const [centerLng, centerLat] = [(west + east) / 2, (south + north) / 2];
  const lngScale = Math.cos(degreesToRadians(centerLat));
  const scale = size / Math.max((east - west) * lngScale, north - south);
  return vertices.map(([lng, lat]) => [
    (lng - centerLng) * lngScale * scale,
    (centerLat - lat) * scale,
  ]);
}
