import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useStore } from "zustand";

import { canSetControl } from "@/domain/synth/modulation";

import { ControlFrame } from "../ControlFrame";
import { ControlLabel } from "../ControlLabel";
import { KNOB_DIAMETERS, type ControlProps } from "../controlProps";
import { AdjustableDial } from "./AdjustableDial";
import { useKnobGesture } from "./useKnobGesture";
import { ValueBubble } from "./ValueBubble";

type KnobProps = ControlProps & { isLabelBeside?: boolean };

/** Drag vertically to turn it, move the finger sideways for fine control, and double-tap to reset it. */
export function Knob({ isLabelBeside = false, ...props }: KnobProps) {
  const { store, controlId, size = "medium", label, hint, isHighlighted } = props;
  const isDisabled = useStore(store, ({ patch }) => props.isDisabled || !canSetControl(patch, controlId));
  const { gesture, isTouched, fingerYStore } = useKnobGesture(store, controlId, isDisabled);

  return (
    <ControlFrame
      isHighlighted={isHighlighted}
      isDisabled={isDisabled}
      className={isLabelBeside ? "flex-1 flex-row items-center gap-3" : "items-center py-0.5"}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false}>
          <AdjustableDial
            store={store}
            controlId={controlId}
            diameter={KNOB_DIAMETERS[size]}
            hint={hint}
            isDisabled={isDisabled}
          />
          {isTouched && <ValueBubble store={store} controlId={controlId} fingerYStore={fingerYStore} />}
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
