import { AccessibilityInfo } from "react-native";

import type { Unsubscribe } from "./subscription";

export interface ScreenReader {
  isEnabled(): Promise<boolean>;
  addListener(listener: (isEnabled: boolean) => void): Unsubscribe;
}

export const systemScreenReader: ScreenReader = {
  isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  addListener(listener) {
    const subscription = AccessibilityInfo.addEventListener("screenReaderChanged", listener);
    return () => subscription.remove();
  },
};
