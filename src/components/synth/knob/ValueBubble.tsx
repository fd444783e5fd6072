import { StyleSheet, View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { useStore, type StoreApi } from "zustand";

import { COLORS, MOTION_MS } from "../../ui/tokens";
import { ValueText } from "../ControlLabel";
import type { ControlProps } from "../controlProps";

const FINGERTIP_RADIUS = 28;
/** The bubble rises in steps of this height, because a number that keeps moving is hard to read. */
const RISE_STEP = 40;
/** The frame has a fixed size, so that a new value lays out nothing outside it. */
const FRAME = { width: 160, height: 56 };

/** Returns how far the bubble rises for a finger at `fingerY` from the top of the dial. */
function getBubbleRise(fingerY: number): number {
  return Math.max(0, RISE_STEP * Math.ceil((FINGERTIP_RADIUS - fingerY) / RISE_STEP));
}

type ValueBubbleProps = Pick<ControlProps, "store" | "controlId"> & {
  fingerYStore: StoreApi<number>;
};

/** Shows the value above the dial, and rises with the finger so that the hand never covers it. */
export function ValueBubble({ store, controlId, fingerYStore }: ValueBubbleProps) {
  const rise = useStore(fingerYStore, getBubbleRise);
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      aria-hidden
      style={[
        styles.frame,
        {
          transform: [{ translateY: -rise }],
          transitionProperty: "transform",
          transitionDuration: isMotionReduced ? 0 : MOTION_MS.fast,
        },
      ]}
    >
      <View className="rounded-full border-2 border-text bg-white px-2.5 py-1">
        <ValueText store={store} controlId={controlId} variant="bodyBold" color={COLORS.text} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...FRAME,
    position: "absolute",
    top: -FRAME.height - 6,
    left: "50%",
    marginLeft: -FRAME.width / 2,
    alignItems: "center",
    justifyContent: "flex-end",
    overflow: "hidden",
    pointerEvents: "none",
  },
});
