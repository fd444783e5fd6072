import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

import { useDeferredIsHidden } from "./useIsHidden";

/** On iOS, an announcement that is not queued cuts off the one before it. */
export function announceMessage(message: string): void {
  if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  else AccessibilityInfo.announceForAccessibility(message);
}

/** Has a screen reader say `message` when it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  const isHidden = useDeferredIsHidden();

  useEffect(() => {
    if (message && !isHidden) announceMessage(message);
  }, [message, isHidden]);
}
