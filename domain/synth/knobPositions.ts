import { clamp } from "../math";
import type { NumberControl } from "./controlDefinition";
import { getControlDefinition, getControlValue } from "./controls";
import { findNearestDivision, getDivisionRateHz, LFO_DIVISIONS } from "./lfoDivisions";
import type { ControlId, PatchParams } from "./patchParams";
import { denormalizeValue, normalizeValue } from "./tapers";

/** A bipolar knob snaps to zero within this distance of its origin. */
const ZERO_DETENT_WIDTH = 0.012;
const SIGNIFICANT_DIGITS = 4;

function getKnobDefinition(controlId: ControlId): NumberControl {
  const definition = getControlDefinition(controlId);
  if (definition.kind !== "number")
    throw new TypeError(`${controlId} must be a number control, got a ${definition.kind}`);
  return definition;
}

export function isSyncedRate(patch: PatchParams, controlId: ControlId): boolean {
  return controlId === "lfo.rateHz" && patch.lfo.sync;
}

/** Returns the number of steps from one end of a stepped knob to the other, or null for a continuous knob. */
export function getKnobStepCount(patch: PatchParams, controlId: ControlId): number | null {
  if (isSyncedRate(patch, controlId)) return LFO_DIVISIONS.length - 1;
  const { isInteger, min, max } = getKnobDefinition(controlId);
  return isInteger ? max - min : null;
}

/** Returns the position at which the knob's arc starts: zero's for a bipolar knob, and otherwise 0. */
export function getKnobOrigin(controlId: ControlId): number {
  return normalizeValue(getKnobDefinition(controlId), 0);
}

/** Returns the position in [0, 1] of `value`, which defaults to the control's value in `patch`. */
export function getKnobPosition(
  patch: PatchParams,
  controlId: ControlId,
  value = Number(getControlValue(patch, controlId)),
): number {
  if (isSyncedRate(patch, controlId))
    return LFO_DIVISIONS.indexOf(findNearestDivision(value)) / (LFO_DIVISIONS.length - 1);
  return normalizeValue(getKnobDefinition(controlId), value);
}

/** Returns the valid value nearest to `position`, which is clamped to [0, 1]. */
export function getKnobValue(patch: PatchParams, controlId: ControlId, position: number): number {
  const clampedPosition = clamp(position, 0, 1);
  const division = LFO_DIVISIONS[Math.round(clampedPosition * (LFO_DIVISIONS.length - 1))];
  if (division && isSyncedRate(patch, controlId)) return getDivisionRateHz(division);

  const definition = getKnobDefinition(controlId);
  const isBipolar = definition.min < 0;
  if (isBipolar && Math.abs(clampedPosition - getKnobOrigin(controlId)) < ZERO_DETENT_WIDTH) return 0;

  const value = denormalizeValue(definition, clampedPosition);
  return definition.isInteger ? Math.round(value) : Number(value.toPrecision(SIGNIFICANT_DIGITS));
}
