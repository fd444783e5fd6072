import { useWindowDimensions } from "react-native";

import { COMPACT_MAX_HEIGHT } from "./useIsCompactScreen";

export type ScreenSize = "compact" | "regular" | "large";

const LARGE_MIN_HEIGHT = 1000;

/** Classifies the screen's height relative to the system's text size, so large text makes a phone `compact`. */
export function useScaledScreenSize(): ScreenSize {
  const { height, fontScale } = useWindowDimensions();
  const scaledHeight = height / Math.max(1, fontScale);
  if (scaledHeight < COMPACT_MAX_HEIGHT) return "compact";
  return scaledHeight < LARGE_MIN_HEIGHT ? "regular" : "large";
}
