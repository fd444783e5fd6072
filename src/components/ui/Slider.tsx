import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { clamp } from "@/domain/math";
import { useLayoutSize } from "@/src/hooks/useLayoutSize";

import { playHaptic } from "./haptics";
import { createStepHandlers } from "./stepHandlers";

const THUMB_DIAMETER = 26;
/** A drag that moves this far vertically first belongs to the scroll view. */
const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

type SliderProps = {
  label: string;
  /** In [0, `maxValue`]. */
  value: number;
  /** What a screen reader says for `value`. */
  valueText: string;
  maxValue: number;
  stepSize: number;
  onChange: (value: number) => void;
};

export function Slider({ label, value, valueText, maxValue, stepSize, onChange }: SliderProps) {
  const [{ width }, updateSize] = useLayoutSize();
  const travel = Math.max(1, width - THUMB_DIAMETER);
  const thumbOffset = (travel * value) / maxValue;

  function changeValue(rawValue: number) {
    const nextValue = clamp(Math.round(rawValue / stepSize) * stepSize, 0, maxValue);
    if (nextValue === value) return;
    playHaptic("tick");
    onChange(nextValue);
  }

  function moveThumb({ x }: { x: number }) {
    changeValue((maxValue * (x - THUMB_DIAMETER / 2)) / travel);
  }

  const stepHandlers = createStepHandlers((stepDelta) => changeValue(value + stepDelta * stepSize));

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(moveThumb),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(moveThumb),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={maxValue}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        tabIndex={0}
        {...stepHandlers}
        collapsable={false}
        onLayout={updateSize}
        className="h-11 justify-center"
      >
        <View className="h-2 rounded-full bg-divider">
          <View className="h-2 rounded-full bg-brand" style={{ width: thumbOffset + THUMB_DIAMETER / 2 }} />
        </View>
        <View
          className="absolute rounded-full border-[3px] border-brand bg-white"
          style={{ left: thumbOffset, width: THUMB_DIAMETER, height: THUMB_DIAMETER }}
        />
      </View>
    </GestureDetector>
  );
}
