import type { Playback } from '../../src/features/playback/types';

/** Returns a timestamp on the day of `NOW`. `time` has the form HH:MM. */
export function buildTimestamp(time: string) {
  return `2026-03-10T${time}:00Z`;
}

function buildPlaybackPosition(time: string, lat: number, lng: number, speedKmh: number | null) {
  return { ts: buildTimestamp(time), lat, lng, speedKmh };
}

/** Drives north until 7:10, stops until 7:40, drives east until 7:50, and has a gap until 8:20. */
export function buildPlayback(overrides: Partial<Playback> = {}): Playback {
  return {
    positions: [
      buildPlaybackPosition('07:00', 41.88, -87.64, 12),
      buildPlaybackPosition('07:10', 41.9, -87.64, 0),
      buildPlaybackPosition('07:40', 41.9, -87.64, 0),
      buildPlaybackPosition('07:50', 41.9, -87.62, null),
      buildPlaybackPosition('08:20', 41.92, -87.62, null),
    ],
    stops: [
      {
        arrivedAt: buildTimestamp('07:10'),
        departedAt: buildTimestamp('07:40'),
        durationSeconds: 1800,
        lat: 41.9,
        lng: -87.64,
        address: 'W Oak St, Cabrini-Green',
      },
    ],
    gaps: [{ startedAt: buildTimestamp('07:50'), endedAt: buildTimestamp('08:20') }],
    alarms: [],
    distanceKm: 6.1,
    drivingSeconds: 1200,
    visibleSince: null,
    ...overrides,
  };
}

export function buildEmptyPlayback(overrides: Partial<Playback> = {}): Playback {
  return buildPlayback({
    positions: [],
    stops: [],
    gaps: [],
    distanceKm: 0,
    drivingSeconds: 0,
    ...overrides,
  });
}
