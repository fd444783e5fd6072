import * as Haptics from "expo-haptics";

const HAPTIC_EFFECTS = {
  tick: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  void HAPTIC_EFFECTS[effect]();
}
