import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { playHaptic } from "./haptics";
import { COLORS, MOTION_MS } from "./tokens";
import { Touchable } from "./Touchable";

const THUMB_TRAVEL = 20;

type ToggleProps = { label: string; isOn: boolean; onChange: (isOn: boolean) => void };

/** A switch for a setting, on a light background. */
export function Toggle({ label, isOn, onChange }: ToggleProps) {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_MS.fast }) }],
  }));

  function toggleValue() {
    playHaptic("tick");
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={toggleValue}
      className="-my-1 min-h-11 justify-center"
    >
      <View className={`rounded-full p-[3px] ${isOn ? "bg-brand" : "bg-muted"}`}>
        <Animated.View style={[styles.thumb, offsetStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumb: {
    width: 24,
    height: 24,
    marginRight: THUMB_TRAVEL,
    borderRadius: 12,
    backgroundColor: COLORS.white,
  },
});
