import { clamp } from "@/domain/math";
import { getControlValue } from "@/domain/synth/controls";
import { getKnobOrigin, getKnobPosition, getKnobStepCount, getKnobValue } from "@/domain/synth/knobPositions";
import type { ControlId, PatchParams } from "@/domain/synth/patchParams";
import type { PatchStore } from "@/src/stores/patchStore";

import { playHaptic } from "../../ui/haptics";

/** The vertical distance, in points, that turns a knob from one end to the other. */
const FULL_TURN_DISTANCE = 200;
/** A thumb moves in an arc, so fine control starts only beyond this sideways distance. */
const FINE_START_DISTANCE = 40;
/** Each further sideways distance of this length halves the speed. */
const FINE_HALVING_DISTANCE = 30;
const MIN_SPEED = 1 / 8;
/** The fraction of a continuous knob's travel that one accessibility step covers. */
const ADJUSTMENT_STEP = 0.025;

function getDragSpeed(sidewaysDistance: number): number {
  const halvingCount = (Math.abs(sidewaysDistance) - FINE_START_DISTANCE) / FINE_HALVING_DISTANCE;
  return clamp(2 ** -halvingCount, MIN_SPEED, 1);
}

/** True when a stepped knob reaches another step, or a bipolar knob reaches or passes zero. */
function isDetentReached(patch: PatchParams, controlId: ControlId, nextValue: number): boolean {
  const value = Number(getControlValue(patch, controlId));
  if (getKnobStepCount(patch, controlId) !== null) return nextValue !== value;
  return getKnobOrigin(controlId) > 0 && value !== 0 && value * nextValue <= 0;
}

export function createKnobDrag(store: PatchStore, controlId: ControlId) {
  // Not snapped, so that small movements add up to a step.
  let position = 0;

  return {
    readPosition() {
      position = getKnobPosition(store.getState().patch, controlId);
    },

    moveFinger(changeY: number, sidewaysDistance: number) {
      position = clamp(position - (changeY * getDragSpeed(sidewaysDistance)) / FULL_TURN_DISTANCE, 0, 1);
      const { patch, setControl } = store.getState();
      const value = getKnobValue(patch, controlId, position);
      setControl(controlId, value);
      if (isDetentReached(patch, controlId, value)) playHaptic("tick");
    },
  };
}

/** Turns a knob by `stepDelta` steps, for a screen reader or a hardware keyboard. */
export function stepKnob(store: PatchStore, controlId: ControlId, stepDelta: number): void {
  const { patch, setControl } = store.getState();
  const stepCount = getKnobStepCount(patch, controlId);
  const stepSize = stepCount === null ? ADJUSTMENT_STEP : 1 / stepCount;
  const position = getKnobPosition(patch, controlId) + stepDelta * stepSize;
  setControl(controlId, getKnobValue(patch, controlId, position));
}
