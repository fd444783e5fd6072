import { useEffect, type ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

import { useDeferredIsHidden } from "@/src/hooks/useIsHidden";

import { MOTION_MS } from "./tokens";

type EntranceProps = {
  children: ReactNode;
  fromOffsetY?: number;
  fromScale?: number;
  delayMs?: number;
  style?: StyleProp<ViewStyle>;
};

/** Fades its children in when it mounts in view. Reanimated skips the animation under Reduce Motion. */
export function Entrance({ children, fromOffsetY = 0, fromScale = 1, delayMs = 0, style }: EntranceProps) {
  const progress = useSharedValue(useDeferredIsHidden() ? 1 : 0);

  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, { duration: MOTION_MS.normal })));
  }, [progress, delayMs]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { translateY: interpolate(progress.get(), [0, 1], [fromOffsetY, 0]) },
      { scale: interpolate(progress.get(), [0, 1], [fromScale, 1]) },
    ],
  }));

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
