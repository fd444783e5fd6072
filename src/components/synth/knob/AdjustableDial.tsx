import { View, type AccessibilityActionEvent, type NativeSyntheticEvent } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { getControlDefinition } from "@/domain/synth/controls";
import { formatControlValue } from "@/domain/synth/formatting";
import { getKnobOrigin, getKnobPosition } from "@/domain/synth/knobPositions";
import { getModulationRange, type ValueRange } from "@/domain/synth/modulation";
import type { ControlId, PatchParams } from "@/domain/synth/patchParams";

import type { ControlProps } from "../controlProps";
import { KnobDial, type DialPositions } from "./KnobDial";
import { stepKnob } from "./knobDrag";

const ACCESSIBILITY_ACTIONS = [
  { name: "increment" },
  { name: "decrement" },
  { name: "reset", label: "Reset" },
];

/** Steps for each accessibility action and hardware key. */
const STEP_DELTAS: Record<string, number> = {
  increment: 1,
  decrement: -1,
  ArrowUp: 1,
  ArrowRight: 1,
  ArrowDown: -1,
  ArrowLeft: -1,
  PageUp: 4,
  PageDown: -4,
  End: Infinity,
  Home: -Infinity,
};

function getDialPositions(patch: PatchParams, controlId: ControlId, hint?: ValueRange): DialPositions {
  const modulation = getModulationRange(patch, controlId);
  return {
    position: getKnobPosition(patch, controlId),
    origin: getKnobOrigin(controlId),
    modulationStart: modulation && getKnobPosition(patch, controlId, modulation.minValue),
    modulationEnd: modulation && getKnobPosition(patch, controlId, modulation.maxValue),
    hintStart: hint && getKnobPosition(patch, controlId, hint.minValue),
    hintEnd: hint && getKnobPosition(patch, controlId, hint.maxValue),
  };
}

type AdjustableDialProps = Pick<ControlProps, "store" | "controlId" | "hint" | "isDisabled"> & {
  diameter: number;
};

/** The part of a knob that follows its value, and that a screen reader or a hardware keyboard adjusts. */
export function AdjustableDial({ store, controlId, diameter, hint, isDisabled }: AdjustableDialProps) {
  const { name, description } = getControlDefinition(controlId);
  const valueText = useStore(store, ({ patch }) => formatControlValue(patch, controlId));
  const positions = useStore(
    store,
    useShallow(({ patch }) => getDialPositions(patch, controlId, hint)),
  );

  const inputHandlers = {
    onAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
      const stepDelta = STEP_DELTAS[actionName];
      if (stepDelta) stepKnob(store, controlId, stepDelta);
      if (actionName === "reset") store.getState().resetControl(controlId);
    },
    onKeyDown(event: NativeSyntheticEvent<{ key: string }>) {
      const stepDelta = STEP_DELTAS[event.nativeEvent.key];
      if (!stepDelta) return;
      event.preventDefault();
      stepKnob(store, controlId, stepDelta);
    },
  };

  return (
    <View
      accessible
      // iOS derives no trait from `role="slider"`.
      accessibilityRole="adjustable"
      accessibilityHint={description}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      aria-label={name}
      aria-disabled={isDisabled}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(positions.position * 100)}
      aria-valuetext={valueText}
      tabIndex={0}
      {...(!isDisabled && inputHandlers)}
    >
      <KnobDial diameter={diameter} positions={positions} />
    </View>
  );
}
