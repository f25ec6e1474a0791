import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { Vibration } from 'react-native';

import type { HapticFeedback, Haptics } from '../types';

const ALARM_VIBRATION_PATTERN_MS = [0, 500, 250, 500, 250, 500];

const feedbackPlayers: Record<HapticFeedback, () => Promise<void>> = {
  impact: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  alarm: async () => Vibration.vibrate(ALARM_VIBRATION_PATTERN_MS),
};

export const expoHaptics: Haptics = {
  playFeedback(feedback) {
    feedbackPlayers[feedback]().catch(console.warn);
  },
};
