import { useWindowDimensions } from "react-native";

import { clamp } from "@/domain/math";

import { MAX_FONT_SCALE } from "../ui/tokens";

/** The window width that the fullest rows need at the default text size: five knobs, or six tabs. */
const FULL_ROW_WIDTH = 300;

/** Returns how far the system's text size can enlarge a control's label before it touches the next one. */
export function useMaxLabelScale(): number {
  return clamp(useWindowDimensions().width / FULL_ROW_WIDTH, 1, MAX_FONT_SCALE);
}
