import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { clamp } from "@/domain/math";

import { COLORS, MOTION_MS, XP_GRADIENT } from "./tokens";

type ProgressBarProps = {
  /** In [0, 1]. */
  fraction: number;
  /** Omit it when nearby text already says the same. Screen readers then skip the bar. */
  label?: string;
  /** Defaults to the XP gradient. */
  color?: string;
  trackColor?: string;
  className?: string;
};

export function ProgressBar({
  fraction,
  label,
  color,
  trackColor = COLORS.divider,
  className = "",
}: ProgressBarProps) {
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: MOTION_MS.slow }),
  }));

  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`h-2 overflow-hidden rounded-full ${className}`}
      style={{ backgroundColor: trackColor }}
    >
      <Animated.View style={[styles.fill, { backgroundColor: color }, widthStyle]}>
        {color === undefined && (
          <LinearGradient colors={XP_GRADIENT} start={[0, 0]} end={[1, 0]} style={StyleSheet.absoluteFill} />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { height: "100%", borderRadius: 4, overflow: "hidden" } });
