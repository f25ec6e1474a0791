import { bearing } from '@turf/bearing';
import { bearingToAzimuth } from '@turf/helpers';

import { toCoordinate } from '../../components/map/coordinates';
import type { Coordinate } from '../../services/device/map';
import type { Playback, PlaybackStop } from './types';

/** At 1×, one second plays one recorded minute. */
const TIME_COMPRESSION = 60;
const STOP_OR_GAP_PLAY_DURATION_MS = 1000;

/** A position, with the properties of the segment that leads from it to the next one. */
export interface Keyframe {
  /** The recorded time, in epoch milliseconds. */
  timeMs: number;
  /** The playing time at 1× since the first keyframe. */
  offsetMs: number;
  coordinate: Coordinate;
  speedKmh: number | null;
  heading: number;
  isGap: boolean;
  stop: PlaybackStop | undefined;
}

/** At least two keyframes, in time order. */
export type Timeline = Keyframe[];

export interface Playhead extends Keyframe {
  /** The index of the keyframe that starts the current segment. */
  index: number;
}

/** Returns undefined if the vehicle did not move, since there is then nothing to play. */
export function buildTimeline(playback: Playback): Timeline | undefined {
  const { positions, stops, gaps, distanceKm } = playback;
  if (distanceKm === 0) return undefined;

  const stopsByArrival = new Map(stops.map((stop) => [stop.arrivedAt, stop]));
  const gapStarts = new Set(gaps.map((gap) => gap.startedAt));
  const timeline: Timeline = [];
  for (const [index, position] of positions.entries()) {
    const previous = timeline.at(-1);
    const timeMs = Date.parse(position.ts);
    const coordinate = toCoordinate(position);
    const nextCoordinate = toCoordinate(positions[index + 1] ?? position);
    timeline.push({
      timeMs,
      offsetMs: previous ? previous.offsetMs + getPlayDurationMs(previous, timeMs) : 0,
      coordinate,
      speedKmh: position.speedKmh,
      heading: bearingToAzimuth(bearing(coordinate, nextCoordinate)),
      isGap: gapStarts.has(position.ts),
      stop: stopsByArrival.get(position.ts),
    });
  }
  return timeline;
}

function getPlayDurationMs(start: Keyframe, endTimeMs: number): number {
  if (start.stop || start.isGap) return STOP_OR_GAP_PLAY_DURATION_MS;
  return (endTimeMs - start.timeMs) / TIME_COMPRESSION;
}

export function getTotalOffsetMs(timeline: Timeline): number {
  return timeline.at(-1)!.offsetMs;
}

/** Interpolates the playhead at which `axis` equals `value`, clamped to the timeline. */
export function findPlayhead(
  timeline: Timeline,
  axis: 'timeMs' | 'offsetMs',
  value: number,
): Playhead {
  let index = 0;
  let endIndex = timeline.length - 1;
  while (endIndex - index > 1) {
    const middleIndex = Math.floor((index + endIndex) / 2);
    if (timeline[middleIndex]![axis] <= value) index = middleIndex;
    else endIndex = middleIndex;
  }

  const [start, end] = [timeline[index]!, timeline[endIndex]!];
  const fraction =
    value >= end[axis] ? 1 : Math.max(0, (value - start[axis]) / (end[axis] - start[axis]));
  const interpolate = (from: number, to: number) => from + (to - from) * fraction;
  return {
    ...start,
    index,
    timeMs: interpolate(start.timeMs, end.timeMs),
    offsetMs: interpolate(start.offsetMs, end.offsetMs),
    coordinate: [
      interpolate(start.coordinate[0], end.coordinate[0]),
      interpolate(start.coordinate[1], end.coordinate[1]),
    ],
    speedKmh:
      start.speedKmh === null ? null : interpolate(start.speedKmh, end.speedKmh ?? start.speedKmh),
  };
}
