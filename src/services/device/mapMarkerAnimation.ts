import { featureCollection, lineString, point } from '@turf/helpers';
import type { FeatureCollection, Geometry } from 'geojson';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { Coordinate, MapMarker } from './map';
import { interpolateHeading, slicePath } from './mapMarkerMotion';

export const MARKER_SOURCE_ID = 'marker';
export const MARKER_LABEL_SOURCE_ID = 'marker-label';

const MAX_TURN_DURATION_MS = 500;

function buildFrame(
  coordinate: Coordinate,
  heading: number,
  tail: Coordinate[],
): FeatureCollection {
  const markerPoint = point(coordinate, { heading });
  return featureCollection<Geometry>(
    tail.length > 1 ? [lineString(tail), markerPoint] : [markerPoint],
  );
}

/** Calls `drawFrame` with the marker's point and tail on each frame of a move, outside React. */
export function useMarkerAnimation(
  marker: MapMarker,
  drawFrame: (frame: FeatureCollection, isLast: boolean) => void,
): void {
  const drawnHeading = useRef(marker.heading);
  /** From the drawn coordinate to the destination. An interrupting move travels it first. */
  const remainingPath = useRef([marker.coordinate]);

  const startMove = useEffectEvent(() => {
    const { coordinate, heading, waypoints = [], tailStart } = marker;
    const startHeading = drawnHeading.current;
    // New waypoints to the same destination only redraw the tail.
    const isNewDestination = String(coordinate) !== String(remainingPath.current.at(-1));
    const durationMs = isNewDestination ? marker.durationMs : 0;
    const previousPath = durationMs > 0 ? remainingPath.current : [];
    const path = [...previousPath, ...waypoints, coordinate];
    const startTime = performance.now();
    let frameId = 0;

    function advanceFrame(): void {
      const elapsedMs = performance.now() - startTime;
      const isLast = elapsedMs >= durationMs;
      const getProgress = (totalMs: number) => (elapsedMs >= totalMs ? 1 : elapsedMs / totalMs);
      const travelledPath = slicePath(path, getProgress(durationMs));
      const turnProgress = getProgress(Math.min(durationMs, MAX_TURN_DURATION_MS));
      const drawnCoordinate = travelledPath.at(-1)!;
      // `previousPath` lies before `tailStart`; joining them would draw a line that was not driven.
      const tail = [
        ...(tailStart ? [tailStart] : previousPath.slice(-1)),
        ...travelledPath.slice(previousPath.length),
      ];

      drawnHeading.current = interpolateHeading(startHeading, heading, turnProgress);
      remainingPath.current = [drawnCoordinate, ...path.slice(travelledPath.length - 1)];
      drawFrame(buildFrame(drawnCoordinate, drawnHeading.current, tail), isLast);
      if (!isLast) frameId = requestAnimationFrame(advanceFrame);
    }

    advanceFrame();
    return () => cancelAnimationFrame(frameId);
  });

  const [lng, lat] = marker.coordinate;
  useEffect(() => startMove(), [lng, lat, marker.heading, marker.waypoints?.length]);
}
