import { useMemo, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { useStore } from "zustand";

import { canSetControl } from "@/domain/synth/modulation";

import { playHaptic } from "../../ui/haptics";
import { ControlFrame } from "../ControlFrame";
import { ControlLabel } from "../ControlLabel";
import { KNOB_DIAMETERS, type ControlProps } from "../controlProps";
import { usePatchDrag, type DragHandlers } from "../usePatchDrag";
import { AdjustableDial } from "./AdjustableDial";
import { createKnobDrag } from "./knobDrag";
import { getBubbleRise, ValueBubble } from "./ValueBubble";

const DOUBLE_TAP_MAX_DELAY_MS = 300;

type KnobProps = ControlProps & { isLabelBeside?: boolean };

/** Drag vertically to turn it, move the finger sideways for fine control, and double-tap to reset it. */
export function Knob({ isLabelBeside = false, ...props }: KnobProps) {
  const { store, controlId, size = "medium", label, hint, isHighlighted } = props;
  const isDisabled = useStore(store, ({ patch }) => props.isDisabled || !canSetControl(patch, controlId));
  const [isDragging, setIsDragging] = useState(false);
  const bubbleRise = useSharedValue(0);

  const dragHandlers = useMemo((): DragHandlers => {
    const drag = createKnobDrag(store, controlId);
    return {
      testId: `drag:${controlId}`,
      onActiveChange: setIsDragging,
      onBegin({ y }) {
        drag.readPosition();
        bubbleRise.set(getBubbleRise(y));
      },
      onChange({ changeY, translationX, y }) {
        drag.moveFinger(changeY, translationX);
        bubbleRise.set(getBubbleRise(y));
      },
    };
  }, [store, controlId, bubbleRise]);

  const dragGesture = usePatchDrag(store, dragHandlers).enabled(!isDisabled);
  const resetGesture = Gesture.Tap()
    .withTestId(`reset:${controlId}`)
    .enabled(!isDisabled && !isDragging)
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_MAX_DELAY_MS)
    .onStart(() => {
      store.getState().resetControl(controlId);
      playHaptic("tick");
    });

  return (
    <ControlFrame
      isHighlighted={isHighlighted}
      isDisabled={isDisabled}
      className={isLabelBeside ? "flex-1 flex-row items-center gap-3" : "items-center py-0.5"}
    >
      <GestureDetector gesture={Gesture.Race(dragGesture, resetGesture)}>
        <View collapsable={false}>
          <AdjustableDial
            store={store}
            controlId={controlId}
            diameter={KNOB_DIAMETERS[size]}
            hint={hint}
            isDisabled={isDisabled}
          />
          {isDragging && <ValueBubble store={store} controlId={controlId} rise={bubbleRise} />}
        </View>
      </GestureDetector>
      <ControlLabel
        store={store}
        controlId={controlId}
        size={size}
        label={label}
        layout={isLabelBeside ? "beside" : "below"}
      />
    </ControlFrame>
  );
}
