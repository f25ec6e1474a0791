import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { useIsAppActive } from '../../context/appState';
import { useServices } from '../../context/services';
import { findPlayhead, type Playhead, type Timeline } from './timeline';

export const PLAYBACK_RATES = [1, 4, 16] as const;
export type PlaybackRate = (typeof PLAYBACK_RATES)[number];

/** React renders once per tick. The marker and the scrubber animate between ticks by themselves. */
const TICK_INTERVAL_MS = 250;

interface Cursor {
  timeMs: number;
  /** Where the latest tick began. Undefined after a seek. */
  previousTimeMs?: number;
}

/** The latest change of the playhead. A seek has equal ends and no duration. */
export interface PlayheadMove {
  from: Playhead;
  to: Playhead;
  durationMs: number;
}

export interface Player {
  /** Undefined without a timeline. */
  move: PlayheadMove | undefined;
  isPlaying: boolean;
  rate: PlaybackRate;
  setRate: (rate: PlaybackRate) => void;
  play: () => void;
  pause: () => void;
  /** `timeMs` is a recorded time, which is clamped to the timeline. */
  seekTo: (timeMs: number) => void;
}

/** The cursor is a recorded time, so it stays in position when a refetch extends `timeline`. */
export function usePlayer(timeline: Timeline | undefined, initialTimeMs: number): Player {
  const { keepAwake } = useServices();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [cursor, setCursor] = useState<Cursor>({ timeMs: initialTimeMs });
  const [isPlaying, setIsPlaying] = useState(false);
  const [rate, setRate] = useState<PlaybackRate>(1);

  const hasEnded = !timeline || cursor.timeMs >= timeline.at(-1)!.timeMs;
  if (isPlaying && (hasEnded || !isFocused || !isAppActive)) setIsPlaying(false);

  useEffect(() => {
    if (!isPlaying || !timeline) return;
    const timer = setInterval(
      () => setCursor((current) => advanceCursor(timeline, current, TICK_INTERVAL_MS * rate)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isPlaying, timeline, rate]);

  useEffect(() => {
    if (isPlaying) return keepAwake.acquireLock();
  }, [isPlaying, keepAwake]);

  return {
    move: useMemo(() => timeline && buildMove(timeline, cursor), [timeline, cursor]),
    isPlaying,
    rate,
    setRate,
    play: () => {
      if (hasEnded) setCursor({ timeMs: 0 });
      setIsPlaying(true);
    },
    pause: useCallback(() => setIsPlaying(false), []),
    seekTo: useCallback((timeMs) => setCursor({ timeMs }), []),
  };
}

function advanceCursor(timeline: Timeline, cursor: Cursor, elapsedMs: number): Cursor {
  const { offsetMs } = findPlayhead(timeline, 'timeMs', cursor.timeMs);
  const { timeMs } = findPlayhead(timeline, 'offsetMs', offsetMs + elapsedMs);
  return { timeMs, previousTimeMs: cursor.timeMs };
}

function buildMove(timeline: Timeline, { timeMs, previousTimeMs }: Cursor): PlayheadMove {
  return {
    from: findPlayhead(timeline, 'timeMs', previousTimeMs ?? timeMs),
    to: findPlayhead(timeline, 'timeMs', timeMs),
    durationMs: previousTimeMs === undefined ? 0 : TICK_INTERVAL_MS,
  };
}
