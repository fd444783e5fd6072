import { useWindowDimensions } from "react-native";

import type { ControlSize } from "../synth/controlProps";
import { SCREEN_PADDING } from "../ui/tokens";

/** An instrument is wider than a column of text: this fits two octaves of full-size keys. */
const MAX_CONTENT_WIDTH = 860;

type Layout = {
  gap: number;
  knobPadding: number;
  keyboardHeight: number;
  /** From the largest to the smallest that the screen's height allows. */
  knobSizes: readonly ControlSize[];
  /** The size of a control that has a row to itself: a selector or a route's knob. */
  rowControlSize: ControlSize;
};

// prettier-ignore
const LAYOUTS = {
  tablet: { gap: 16, knobPadding: 8, keyboardHeight: 240, knobSizes: ["large", "medium"], rowControlSize: "small" },
  tallPhone: { gap: 10, knobPadding: 6, keyboardHeight: 136, knobSizes: ["medium", "small"], rowControlSize: "tiny" },
  phone: { gap: 8, knobPadding: 0, keyboardHeight: 108, knobSizes: ["small"], rowControlSize: "tiny" },
  shortPhone: { gap: 6, knobPadding: 0, keyboardHeight: 84, knobSizes: ["tiny"], rowControlSize: "tiny" },
} satisfies Record<string, Layout>;

function getLayout(windowHeight: number): Layout {
  if (windowHeight >= 1000) return LAYOUTS.tablet;
  if (windowHeight >= 780) return LAYOUTS.tallPhone;
  return windowHeight >= 660 ? LAYOUTS.phone : LAYOUTS.shortPhone;
}

export function useFreePlayLayout(): Layout & { contentWidth: number } {
  const { width, height } = useWindowDimensions();
  return { ...getLayout(height), contentWidth: Math.min(MAX_CONTENT_WIDTH, width - 2 * SCREEN_PADDING) };
}
