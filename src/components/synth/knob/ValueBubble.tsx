import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import { COLORS } from "../../ui/tokens";
import { ValueText } from "../ControlLabel";
import type { ControlProps } from "../controlProps";

const FINGERTIP_RADIUS = 28;

type ValueBubbleProps = Pick<ControlProps, "store" | "controlId"> & {
  /** From the top of the dial. */
  fingerY: SharedValue<number>;
};

/** Shows the value above the dial, and rises with the finger so that the hand never covers it. */
export function ValueBubble({ store, controlId, fingerY }: ValueBubbleProps) {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.min(0, fingerY.get() - FINGERTIP_RADIUS) }],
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
