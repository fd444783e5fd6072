import { applyLoudnessTrim } from "@/domain/course/loudnessTrim";
import type { PatchMatchStep } from "@/domain/course/steps";
import type { NumberControl } from "@/domain/synth/controlDefinition";
import { getControlDefinition, getControlValue, setControlValue } from "@/domain/synth/controls";
import type { ControlId, ControlValue } from "@/domain/synth/patchParams";
import { denormalizeValue, normalizeValue } from "@/domain/synth/tapers";
import { MAX_TOLERANCE } from "@/src/data/course/lessonSchema";

import { compareBands } from "./audibleDifference";
import { formatValue, type Finding } from "../check";
import type { Listener } from "../Listener";

/** A knob's limit is at a multiple of 0.05 of its travel. */
const LIMIT_POSITIONS = Array.from({ length: 21 }, (_, index) => index / 20);

/** The values in one direction from the target, nearest first. */
type Direction = ControlValue[];

function listKnobDirections(definition: NumberControl, targetValue: number): Direction[] {
  const targetPosition = normalizeValue(definition, targetValue);
  const values = LIMIT_POSITIONS.filter(
    (position) => Number(formatValue(Math.abs(position - targetPosition))) > MAX_TOLERANCE,
  ).map((position) => Number(formatValue(denormalizeValue(definition, position))));
  return [
    values.filter((value) => value < targetValue).reverse(),
    values.filter((value) => value > targetValue),
  ];
}

/** Each other option of a selector or switch is a direction of its own. */
function listDirections(step: PatchMatchStep, controlId: ControlId): Direction[] {
  const definition = getControlDefinition(controlId);
  const targetValue = getControlValue(step.targetPatch, controlId);
  switch (definition.kind) {
    case "switch":
      return [[!targetValue]];
    case "choice":
      return definition.options.filter(({ value }) => value !== targetValue).map(({ value }) => [value]);
    case "number":
      return listKnobDirections(definition, Number(targetValue));
  }
}

/** Returns the value at which a direction becomes audible. Confirming a declared limit takes only two renders. */
function findLimit(
  direction: Direction,
  declaredLimits: ControlValue[],
  isAudible: (value: ControlValue) => boolean,
): ControlValue | undefined {
  const limitIndex = direction.findIndex((value) => declaredLimits.includes(value));
  const declaredLimit = direction[limitIndex];
  const lastPassingValue = declaredLimit === undefined ? direction.at(-1) : direction[limitIndex - 1];

  const isTooStrict = declaredLimit !== undefined && !isAudible(declaredLimit);
  const isTooLoose = lastPassingValue !== undefined && isAudible(lastPassingValue);
  return isTooStrict || isTooLoose ? direction.find(isAudible) : declaredLimit;
}

/** An ungraded control must have a limit wherever it becomes audible in either listening model, and nowhere else. */
export function checkLimits(step: PatchMatchStep, controlId: ControlId, listener: Listener): Finding {
  const target = applyLoudnessTrim(step.targetPatch, step.trim);
  const isAudible = (value: ControlValue) => {
    const attempt = applyLoudnessTrim(setControlValue(step.targetPatch, controlId, value), step.trim);
    return compareBands(target, attempt, listener).some(({ isPassed }) => isPassed);
  };

  const declaredLimits = step.limits?.[controlId] ?? [];
  const expectedLimits = listDirections(step, controlId).flatMap(
    (direction) => findLimit(direction, declaredLimits, isAudible) ?? [],
  );
  const [expectedText, declaredText] = [expectedLimits, declaredLimits].map((limits) =>
    JSON.stringify(limits),
  );
  return {
    isPassed: declaredText === expectedText,
    message: `the limits of ${controlId} must be ${expectedText}, got ${declaredText}`,
  };
}
