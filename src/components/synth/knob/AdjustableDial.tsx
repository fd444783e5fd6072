import { View } from "react-native";
import { useStore } from "zustand";

import { getControlDefinition } from "@/domain/synth/controls";
import { formatControlValue } from "@/domain/synth/formatting";
import { getKnobPosition } from "@/domain/synth/knobPositions";
import { useDeferredIsHidden } from "@/src/hooks/useIsHidden";

import { createStepHandlers } from "../../ui/stepHandlers";
import type { ControlProps } from "../controlProps";
import { KnobDial } from "./KnobDial";
import { stepKnob } from "./knobDrag";

const ACCESSIBILITY_ACTIONS = [
  { name: "increment" },
  { name: "decrement" },
  { name: "reset", label: "Reset" },
];

type AdjustableDialProps = Pick<ControlProps, "store" | "controlId" | "hint" | "isDisabled"> & {
  diameter: number;
};

/** The part of a knob that a screen reader or a hardware keyboard adjusts. */
export function AdjustableDial({ store, controlId, diameter, hint, isDisabled }: AdjustableDialProps) {
  const { name, description } = getControlDefinition(controlId);
  const isHidden = useDeferredIsHidden();
  const valueText = useStore(store, ({ labelPatch }) => formatControlValue(labelPatch, controlId));
  const percent = useStore(store, ({ labelPatch }) =>
    Math.round(100 * getKnobPosition(labelPatch, controlId)),
  );

  const stepHandlers = createStepHandlers(
    (stepDelta) => stepKnob(store, controlId, stepDelta),
    () => store.getState().resetControl(controlId),
  );

  return (
    <View
      accessible={!isHidden}
      // iOS derives no trait from `role="slider"`.
      accessibilityRole="adjustable"
      accessibilityHint={description}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      aria-label={name}
      aria-disabled={isDisabled}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={valueText}
      tabIndex={isHidden ? -1 : 0}
      style={{ width: diameter, height: diameter }}
      {...(!isDisabled && stepHandlers)}
    >
      <KnobDial store={store} controlId={controlId} hint={hint} diameter={diameter} />
    </View>
  );
}
