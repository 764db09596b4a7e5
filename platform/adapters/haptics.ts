import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import type { HapticEffect, HapticsService } from '../device';

const IOS_EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

// On Android those functions run the vibrator and ignore the touch feedback setting.
// `Confirm` and `Reject` are not used, because they fail before Android 11.
const ANDROID_EFFECTS: Record<HapticEffect, AndroidHaptics> = {
  selection: AndroidHaptics.Clock_Tick,
  impact: AndroidHaptics.Long_Press,
  success: AndroidHaptics.Virtual_Key,
  warning: AndroidHaptics.Long_Press,
};

export const haptics: HapticsService = {
  playEffect(effect) {
    if (Platform.OS === 'android') {
      void performAndroidHapticsAsync(ANDROID_EFFECTS[effect]);
    } else {
      void IOS_EFFECT_PLAYERS[effect]();
    }
  },
};
