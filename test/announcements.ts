import { AccessibilityInfo, Platform } from "react-native";

/** Returns the last message that the app asked a screen reader to say. */
export function getLastAnnouncement(): string | undefined {
  const method = Platform.OS === "ios" ? "announceForAccessibilityWithOptions" : "announceForAccessibility";
  return jest.mocked(AccessibilityInfo[method]).mock.lastCall?.[0];
}
