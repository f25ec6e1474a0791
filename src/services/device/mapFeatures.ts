import { distance } from '@turf/distance';
import type { Feature, Point } from 'geojson';

import type { Coordinate } from './map';

/** Orders points by distance from `origin`, ahead of lines and polygons. */
export function sortByDistance(features: Feature[], origin: Coordinate): Feature[] {
  const measureDistance = ({ geometry }: Feature) =>
    geometry.type === 'Point' ? distance(geometry, origin) : Number.MAX_VALUE;
  return [...features].sort((first, second) => measureDistance(first) - measureDistance(second));
}

export function isCluster(feature: Feature | undefined): feature is Feature<Point> {
  return feature?.properties?.cluster_id !== undefined;
}

/** Uses the `['accumulated']` form of `clusterProperties`, which @rnmapbox/maps documents. */
export function buildClusterSums(propertyNames: string[]): Record<string, unknown> {
  return Object.fromEntries(
    propertyNames.map((name) => [
      name,
      [
        ['+', ['accumulated'], ['get', name]],
        ['get', name],
      ],
    ]),
  );
}
