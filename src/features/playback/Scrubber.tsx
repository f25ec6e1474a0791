import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { createStyles, radii, sizes } from '../../theme';

const THUMB_SIZE = 24;
const TRACK_HEIGHT = 6;
const MARK_WIDTH = 8;
/** Wide marks for more stops than this would hide the played part of the track. */
const MAX_WIDE_MARK_COUNT = 8;
const ACCESSIBILITY_STEP = 0.05;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Positions along the track, each from 0 to 1. */
export interface ScrubberMarks {
  stops: number[];
  alarms: number[];
}

interface ScrubberProps {
  /** From 0 to 1. */
  progress: number;
  /** How long the thumb takes to reach `progress`. */
  durationMs: number;
  valueText: string;
  marks: ScrubberMarks;
  /** `progress` is outside 0 to 1 when the finger is beyond an end of the track. */
  onSeek: (progress: number) => void;
}

export function Scrubber({
  progress,
  durationMs,
  valueText,
  marks,
  onSeek,
}: ScrubberProps): ReactNode {
  const { t } = useTranslation('playback');
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [width, setWidth] = useState(0);

  function seekToTouch({ x }: { x: number }): void {
    onSeek((x - THUMB_SIZE / 2) / (width - THUMB_SIZE));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    onSeek(progress + (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP);
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(seekToTouch)
    .onUpdate(seekToTouch);
  const progressStyle = {
    width: `${progress * 100}%`,
    transitionProperty: 'width',
    transitionDuration: isMotionReduced ? 0 : durationMs,
    transitionTimingFunction: 'linear',
  } as const;

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('scrubberLabel')}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.touchTarget}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.fill, progressStyle]} />
          <Marks {...marks} />
          <Animated.View style={[styles.thumbCarrier, progressStyle]}>
            <View style={styles.thumb} />
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}

const Marks = memo(function Marks({ stops, alarms }: ScrubberMarks): ReactNode {
  const styles = useStyles();
  const isDense = stops.length > MAX_WIDE_MARK_COUNT;
  return (
    <>
      {listDistinctPercentages(stops).map((left) => (
        <View key={left} style={[styles.mark, isDense && styles.narrowMark, { left }]} />
      ))}
      {listDistinctPercentages(alarms).map((left) => (
        <View key={left} style={[styles.mark, styles.alarmMark, { left }]} />
      ))}
    </>
  );
});

/** Rounding bounds the number of views, since a week can have hundreds of stops. */
function listDistinctPercentages(fractions: number[]): `${number}%`[] {
  return [...new Set(fractions.map((fraction) => `${Math.round(fraction * 100)}%` as const))];
}

const useStyles = createStyles(({ colors }) => ({
  touchTarget: {
    height: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: THUMB_SIZE / 2,
  },
  track: {
    height: TRACK_HEIGHT,
    borderRadius: radii.full,
    backgroundColor: colors.primaryMuted,
    pointerEvents: 'none',
  },
  fill: { height: TRACK_HEIGHT, borderRadius: radii.full, backgroundColor: colors.primary },
  mark: {
    position: 'absolute',
    width: MARK_WIDTH,
    height: TRACK_HEIGHT,
    marginLeft: -MARK_WIDTH / 2,
    backgroundColor: colors.text,
  },
  narrowMark: { width: 2, marginLeft: -1 },
  alarmMark: {
    // Above the thumb, which starts at the alarm when playback opens from it.
    top: -3 * TRACK_HEIGHT,
    height: MARK_WIDTH,
    borderRadius: radii.full,
    backgroundColor: colors.error,
  },
  thumbCarrier: { position: 'absolute', height: TRACK_HEIGHT },
  thumb: {
    position: 'absolute',
    top: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    right: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 6,
    borderColor: colors.primary,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
}));
