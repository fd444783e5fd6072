import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useStore } from "zustand";

import { getControlDefinition, getControlValue } from "@/domain/synth/controls";

import { ControlFrame } from "./ControlFrame";
import { ControlLabel } from "./ControlLabel";
import { KNOB_DIAMETERS, type ControlProps } from "./controlProps";
import { playHaptic } from "../ui/haptics";
import { COLORS, MOTION_MS } from "../ui/tokens";
import { Touchable } from "../ui/Touchable";

const THUMB_DIAMETERS = { tiny: 22, small: 26, medium: 30, large: 48 };
/** The distance that the thumb moves, as a fraction of its diameter. */
const THUMB_TRAVEL_RATIO = 0.85;

/** It is as tall as a knob of the same size, so that their labels line up in a row. */
export function ControlSwitch(props: ControlProps) {
  const { store, controlId, size = "medium", label, isHighlighted, isDisabled } = props;
  const { name, description } = getControlDefinition(controlId);
  const isOn = useStore(store, ({ patch }) => getControlValue(patch, controlId) === true);
  const diameter = THUMB_DIAMETERS[size];
  const travel = Math.round(diameter * THUMB_TRAVEL_RATIO);

  const thumbStyle = {
    width: diameter,
    height: diameter,
    marginRight: travel,
    borderRadius: diameter / 2,
    backgroundColor: isOn ? COLORS.text : COLORS.white,
  };
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? travel : 0, { duration: MOTION_MS.fast }) }],
  }));

  function toggleSwitch() {
    store.getState().setControl(controlId, !isOn);
    playHaptic("tick");
  }

  return (
    <ControlFrame isHighlighted={isHighlighted} isDisabled={isDisabled} className="items-center py-0.5">
      <Touchable
        role="switch"
        label={name}
        accessibilityHint={description}
        aria-checked={isOn}
        disabled={isDisabled}
        onPress={toggleSwitch}
        isMultiTouch
        className="items-center justify-center self-stretch"
        style={{ height: KNOB_DIAMETERS[size] }}
      >
        <View
          className="rounded-full p-1"
          style={{ backgroundColor: isOn ? COLORS.accent : COLORS.translucentWhite }}
        >
          <Animated.View style={[thumbStyle, offsetStyle]} />
        </View>
      </Touchable>
      <ControlLabel store={store} controlId={controlId} size={size} label={label} />
    </ControlFrame>
  );
}
