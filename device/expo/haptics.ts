import {
  AndroidHaptics,
  impactAsync,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from "expo-haptics";
import { Platform } from "react-native";

import type { HapticEffect, Haptics } from "../haptics";

// These follow the system's touch feedback setting and need no VIBRATE permission.
const ANDROID_EFFECTS: Record<HapticEffect, AndroidHaptics> = {
  selection: AndroidHaptics.Clock_Tick,
  impact: AndroidHaptics.Virtual_Key,
  success: AndroidHaptics.Confirm,
  error: AndroidHaptics.Reject,
};

const IOS_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: Haptics = {
  play(effect) {
    const playback =
      Platform.OS === "android"
        ? performAndroidHapticsAsync(ANDROID_EFFECTS[effect])
        : IOS_EFFECTS[effect]();
    // Older phones reject the effects that they lack, which needs no handling.
    playback.catch(() => {});
  },
};
