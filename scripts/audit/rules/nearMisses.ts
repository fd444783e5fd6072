import { applyLoudnessTrim } from "@/domain/course/loudnessTrim";
import type { LabeledSound, PatchMatchStep } from "@/domain/course/steps";
import { getTolerance, gradeControl, isSteppedControl } from "@/domain/patch-match/grading";
import type { NumberControl } from "@/domain/synth/controlDefinition";
import { getControlDefinition, getControlValue, setControlValue } from "@/domain/synth/controls";
import { findNearestDivision, getDivisionRateHz, LFO_DIVISIONS } from "@/domain/synth/lfoDivisions";
import type { ControlId, ControlValue } from "@/domain/synth/patchParams";
import { denormalizeValue, normalizeValue } from "@/domain/synth/tapers";

import { formatValue } from "../check";

const MISS_IN_TOLERANCES = 1.5;

function listKnobMisses(step: PatchMatchStep, controlId: ControlId, definition: NumberControl): number[] {
  const targetValue = Number(getControlValue(step.targetPatch, controlId));
  if (definition.isInteger) {
    return [targetValue - 1, targetValue + 1].filter(
      (value) => value >= definition.min && value <= definition.max,
    );
  }
  if (isSteppedControl(controlId, step.targetPatch)) {
    const targetIndex = LFO_DIVISIONS.indexOf(findNearestDivision(targetValue));
    return LFO_DIVISIONS.filter((_, index) => Math.abs(index - targetIndex) === 1).map((division) =>
      getDivisionRateHz(division),
    );
  }
  const targetPosition = normalizeValue(definition, targetValue);
  const distance = MISS_IN_TOLERANCES * getTolerance(step, controlId);
  return [targetPosition - distance, targetPosition + distance]
    .filter((position) => position >= 0 && position <= 1)
    .map((position) => denormalizeValue(definition, position));
}

function listCandidateValues(step: PatchMatchStep, controlId: ControlId): ControlValue[] {
  const definition = getControlDefinition(controlId);
  switch (definition.kind) {
    case "switch":
      return [false, true];
    case "choice":
      return step.choices?.[controlId] ?? definition.options.map(({ value }) => value);
    case "number":
      return listKnobMisses(step, controlId, definition);
  }
}

/**
 * Returns the trimmed sounds that fail on this control alone: 1.5 tolerances each way for a knob, the neighboring
 * steps of a stepped knob, and every other option of a selector or switch.
 */
export function listNearMisses(step: PatchMatchStep, controlId: ControlId): LabeledSound[] {
  const targetText = formatValue(getControlValue(step.targetPatch, controlId));
  return listCandidateValues(step, controlId)
    .map((value) => ({
      label: `${controlId} at ${formatValue(value)} instead of ${targetText}`,
      patch: applyLoudnessTrim(setControlValue(step.targetPatch, controlId, value), step.trim),
    }))
    .filter(({ patch }) => !gradeControl(step, patch, controlId).isMatch);
}
