import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from "react-native-reanimated";

import { COLORS, MOTION_MS } from "../../ui/tokens";
import { ValueText } from "../ControlLabel";
import type { ControlProps } from "../controlProps";

const FINGERTIP_RADIUS = 28;
/** The bubble rises in steps of this height, because a number that keeps moving is hard to read. */
const RISE_STEP = 40;

/** Returns how far the bubble rises for a finger at `fingerY` from the top of the dial. */
export function getBubbleRise(fingerY: number): number {
  return Math.max(0, RISE_STEP * Math.ceil((FINGERTIP_RADIUS - fingerY) / RISE_STEP));
}

type ValueBubbleProps = Pick<ControlProps, "store" | "controlId"> & {
  rise: SharedValue<number>;
};

/** Shows the value above the dial, and rises with the finger so that the hand never covers it. */
export function ValueBubble({ store, controlId, rise }: ValueBubbleProps) {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(-rise.get(), { duration: MOTION_MS.fast }) }],
  }));

  return (
    <Animated.View aria-hidden style={[styles.anchor, offsetStyle]}>
      <View className="rounded-full border-2 border-text bg-white px-2.5 py-1">
        <ValueText store={store} controlId={controlId} variant="bodyBold" color={COLORS.text} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: "absolute",
    top: -40,
    left: -48,
    right: -48,
    alignItems: "center",
    pointerEvents: "none",
  },
});
