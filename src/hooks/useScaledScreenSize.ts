import { useWindowDimensions } from "react-native";

export type ScreenSize = "compact" | "regular" | "large";

const REGULAR_MIN_HEIGHT = 700;
const LARGE_MIN_HEIGHT = 1000;

/** Classifies the screen's height relative to the system's text size, so large text makes a phone `compact`. */
export function useScaledScreenSize(): ScreenSize {
  const { height, fontScale } = useWindowDimensions();
  const scaledHeight = height / Math.max(1, fontScale);
  if (scaledHeight < REGULAR_MIN_HEIGHT) return "compact";
  return scaledHeight < LARGE_MIN_HEIGHT ? "regular" : "large";
}
