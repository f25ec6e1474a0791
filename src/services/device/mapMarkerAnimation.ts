import { featureCollection, lineString, point } from '@turf/helpers';
import type { FeatureCollection, Geometry } from 'geojson';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { Coordinate, MapMarker } from './map';
import { interpolateHeading, slicePath } from './mapMarkerMotion';

export const MARKER_SOURCE_ID = 'marker';
export const MARKER_LABEL_SOURCE_ID = 'marker-label';

const MAX_TURN_DURATION_MS = 500;

function buildFrame(tail: Coordinate[], heading: number): FeatureCollection {
  const markerPoint = point(tail.at(-1)!, { heading });
  return featureCollection<Geometry>(
    tail.length > 1 ? [lineString(tail), markerPoint] : [markerPoint],
  );
}

/** Calls `drawFrame` with the marker's point and tail on each frame of a move, outside React. */
export function useMarkerAnimation(
  marker: MapMarker,
  drawFrame: (frame: FeatureCollection, isLast: boolean) => void,
): void {
  const drawnPose = useRef<{ coordinate: Coordinate; heading: number }>(null);
  const destination = useRef(marker.coordinate);

  const startMove = useEffectEvent(() => {
    const { coordinate, heading, waypoints = [], tailStart } = marker;
    const origin = drawnPose.current ?? marker;
    // New waypoints to the same destination only redraw the tail.
    const isNewDestination = String(coordinate) !== String(destination.current);
    const durationMs = isNewDestination ? marker.durationMs : 0;
    const path = [...(durationMs > 0 ? [origin.coordinate] : []), ...waypoints, coordinate];
    const startTime = performance.now();
    let frameId = 0;

    function advanceFrame(): void {
      const elapsedMs = performance.now() - startTime;
      const isLast = elapsedMs >= durationMs;
      const getProgress = (totalMs: number) => (elapsedMs >= totalMs ? 1 : elapsedMs / totalMs);
      const travelledPath = slicePath(path, getProgress(durationMs));
      const turnProgress = getProgress(Math.min(durationMs, MAX_TURN_DURATION_MS));
      const frameHeading = interpolateHeading(origin.heading, heading, turnProgress);

      drawnPose.current = { coordinate: travelledPath.at(-1)!, heading: frameHeading };
      drawFrame(
        buildFrame(tailStart ? [tailStart, ...travelledPath] : travelledPath, frameHeading),
        isLast,
      );
      if (!isLast) frameId = requestAnimationFrame(advanceFrame);
    }

    destination.current = coordinate;
    advanceFrame();
    return () => cancelAnimationFrame(frameId);
  });

  const [lng, lat] = marker.coordinate;
  useEffect(() => startMove(), [lng, lat, marker.heading, marker.waypoints?.length]);
}
