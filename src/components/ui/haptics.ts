import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

const HAPTIC_EFFECTS = {
  // On Android, `selectionAsync` runs the motor for 50 ms, so the steps of a drag would merge into a buzz.
  tick: () =>
    Platform.OS === "android"
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick)
      : Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  void HAPTIC_EFFECTS[effect]();
}
