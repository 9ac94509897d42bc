import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticFeedback, HapticsService } from '../services';

/**
 * These constants exist at every API level, follow the system's touch feedback setting, and need
 * no VIBRATE permission.
 */
const ANDROID_HAPTICS: Record<HapticFeedback, AndroidHaptics> = {
  tap: AndroidHaptics.Clock_Tick,
  success: AndroidHaptics.Virtual_Key,
  error: AndroidHaptics.Long_Press,
};

function performFeedback(feedback: HapticFeedback): Promise<void> {
  if (Platform.OS === 'android') {
    return performAndroidHapticsAsync(ANDROID_HAPTICS[feedback]);
  }
  switch (feedback) {
    case 'tap':
      return selectionAsync();
    case 'success':
      return notificationAsync(NotificationFeedbackType.Success);
    case 'error':
      return notificationAsync(NotificationFeedbackType.Error);
  }
}

export const hapticsService: HapticsService = {
  playFeedback(feedback) {
    // Feedback only accompanies a visible change, so a failure is not reported.
    performFeedback(feedback).catch(() => {});
  },
};
