import { featureCollection, lineString } from '@turf/helpers';
import type { Feature, FeatureCollection } from 'geojson';

import { buildLineLayer } from '../../components/map/layers';
import type { MapFilter, MapLayer, MapSource } from '../../services/device/map';
import type { Colors } from '../../theme';
import type { Timeline } from './timeline';

/** One feature per segment would vanish at low zoom, where the map drops lines under a pixel. */
const SEGMENTS_PER_CHUNK = 25;

/** Splits the keyframes from `firstIndex` to `lastIndex` into short lines. A gap is its own line. */
export function buildRouteChunks(
  timeline: Timeline,
  firstIndex = 0,
  lastIndex = timeline.length - 1,
): FeatureCollection {
  const chunks: Feature[] = [];
  let startIndex = firstIndex;
  for (let endIndex = firstIndex + 1; endIndex <= lastIndex; endIndex += 1) {
    const { isGap } = timeline[startIndex]!;
    const isFull = endIndex - startIndex === SEGMENTS_PER_CHUNK;
    if (isFull || isGap || timeline[endIndex]!.isGap || endIndex === lastIndex) {
      const coordinates = timeline
        .slice(startIndex, endIndex + 1)
        .map(({ coordinate }) => coordinate);
      chunks.push(lineString(coordinates, { endIndex, isGap }));
      startIndex = endIndex;
    }
  }
  return featureCollection(chunks);
}

/**
 * Draws the route, highlighted up to `playedIndex`. `routeChunks` reaches the map only once: a
 * filter highlights its completed chunks, and a second, small source covers the current chunk.
 */
export function buildRouteSources(
  timeline: Timeline,
  routeChunks: FeatureCollection,
  playedIndex: number,
  colors: Colors,
): MapSource[] {
  return [
    {
      id: 'route',
      data: routeChunks,
      layers: [
        ...buildRouteLayers('route-remaining', colors.primaryMuted, timeline.length),
        ...buildRouteLayers('route-played', colors.primary, playedIndex),
      ],
    },
    {
      id: 'route-current',
      data: buildRouteChunks(timeline, Math.max(0, playedIndex - SEGMENTS_PER_CHUNK), playedIndex),
      layers: buildRouteLayers('route-current', colors.primary, timeline.length),
    },
  ];
}

function buildRouteLayers(id: string, color: string, maxEndIndex: number): MapLayer[] {
  const buildFilter = (isGap: boolean): MapFilter => [
    'all',
    ['==', ['get', 'isGap'], isGap],
    ['<=', ['get', 'endIndex'], maxEndIndex],
  ];
  return [
    buildLineLayer(`${id}-gaps`, color, { filter: buildFilter(true), isDashed: true, width: 3 }),
    buildLineLayer(`${id}-lines`, color, { filter: buildFilter(false) }),
  ];
}
