import { useMemo, useState } from 'react';

import { toCoordinate } from '../../components/map/coordinates';
import type { Coordinate, MapMarker } from '../../services/device/map';
import { isLater, type Position } from './trail';

/** Limits how far the marker lags behind the newest position. */
const MAX_MOVE_DURATION_MS = 2000;

export interface MarkerMove extends Pick<
  MapMarker,
  'coordinate' | 'heading' | 'durationMs' | 'waypoints'
> {
  /** The trail up to the start of the move. The marker's tail draws the rest as it travels. */
  completedTrail: Coordinate[];
}

/** Describes the marker's move along `trail`, from the previously shown position to `position`. */
export function useMarkerMove(position: Position, trail: Position[]): MarkerMove {
  const [move, setMove] = useState({
    start: position,
    end: position,
    heading: position.heading ?? 0,
  });
  if (position.ts !== move.end.ts) {
    setMove({ start: move.end, end: position, heading: position.heading ?? move.heading });
  }

  return useMemo(() => {
    const { start, end, heading } = move;
    // A cached position from before the screen opened is not on the trail, so the marker jumps.
    const startIndex = trail.findLastIndex((candidate) => !isLater(candidate, start));
    const elapsedMs = Date.parse(end.ts) - Date.parse(start.ts);
    const coordinates = trail.map(toCoordinate);
    return {
      coordinate: toCoordinate(end),
      heading,
      durationMs: startIndex < 0 ? 0 : Math.min(elapsedMs, MAX_MOVE_DURATION_MS),
      waypoints: coordinates.slice(Math.max(startIndex, 0), -1),
      completedTrail: coordinates.slice(0, startIndex + 1),
    };
  }, [move, trail]);
}
