import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs } from '../../theme';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const SPRING_CONFIG = { duration: durationsMs.transition, dampingRatio: 1 };

interface SheetMotion {
  /** Slides the sheet out, then calls `onClose`. */
  dismissSheet: () => void;
  dragGesture: PanGesture;
  backdropStyle: AnimatedStyle<ViewStyle>;
  slideStyle: AnimatedStyle<ViewStyle>;
}

export function useSheetMotion(isDismissible: boolean, onClose: () => void): SheetMotion {
  const hiddenOffset = useWindowDimensions().height;
  const offset = useSharedValue(hiddenOffset);
  const [closeRequestCount, setCloseRequestCount] = useState(0);

  // Slides in on mount, and again if the caller keeps the sheet visible after `onClose`.
  useEffect(() => {
    Keyboard.dismiss();
    offset.set(withSpring(0, SPRING_CONFIG));
  }, [closeRequestCount, offset]);

  function requestClose(): void {
    onClose();
    setCloseRequestCount((count) => count + 1);
  }

  function dismissSheet(): void {
    if (!isDismissible) return;
    offset.set(
      withTiming(hiddenOffset, { duration: durationsMs.transition }, (isFinished) => {
        if (isFinished) scheduleOnRN(requestClose);
      }),
    );
  }

  const dragGesture = Gesture.Pan()
    .enabled(isDismissible)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(dismissSheet);
      } else {
        offset.set(withSpring(0, SPRING_CONFIG));
      }
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / hiddenOffset }));
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return { dismissSheet, dragGesture, backdropStyle, slideStyle };
}
