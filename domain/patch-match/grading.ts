import type { PatchMatchStep } from "../course/steps";
import { getControlDefinition, getControlValue } from "../synth/controls";
import { isSyncedRate } from "../synth/knobPositions";
import { findNearestDivision, getDivisionRateHz } from "../synth/lfoDivisions";
import type { ControlId, ControlValue, PatchParams } from "../synth/patchParams";
import { isRouteId, ROUTES } from "../synth/routes";
import { normalizeValue } from "../synth/tapers";

export const DEFAULT_TOLERANCE = 0.08;

/** Absorbs floating-point error, so that a gap equal to the tolerance passes. */
const GAP_EPSILON = 1e-9;

export type MatchGoal = Pick<PatchMatchStep, "targetPatch" | "gradedControls" | "tolerance" | "limits">;

export type ControlGrade = {
  controlId: ControlId;
  attemptValue: ControlValue;
  /** Where the sign is inaudible, this has the sign of `attemptValue`. */
  targetValue: ControlValue;
  /** The distance between the two knob positions, in [0, 1]. It is 0 or 1 for a stepped control. */
  gap: number;
  isMatch: boolean;
};

/** `controlGrades` is in descending order of gap. */
export type PatchGrade = { isPass: boolean; controlGrades: ControlGrade[] };

/** A stepped control has no tolerance. */
export function isSteppedControl(controlId: ControlId, targetPatch: PatchParams): boolean {
  const definition = getControlDefinition(controlId);
  return (
    definition.kind !== "number" || definition.isInteger === true || isSyncedRate(targetPatch, controlId)
  );
}

/** Inverting an LFO only shifts its phase, except for the saw, whose ramp changes direction. */
export function isSignInaudible(controlId: ControlId, targetPatch: PatchParams): boolean {
  if (controlId === "osc2.detuneCents") return true;
  return isRouteId(controlId) && ROUTES[controlId].source === "lfo" && targetPatch.lfo.shape !== "saw";
}

export function getTolerance(goal: MatchGoal, controlId: ControlId): number {
  return goal.tolerance[controlId] ?? DEFAULT_TOLERANCE;
}

function getComparableValues(controlId: ControlId, attemptPatch: PatchParams, targetPatch: PatchParams) {
  const attemptValue = getControlValue(attemptPatch, controlId);
  const targetValue = getControlValue(targetPatch, controlId);

  if (isSyncedRate(targetPatch, controlId)) {
    const snapRate = (rateHz: ControlValue) => getDivisionRateHz(findNearestDivision(Number(rateHz)));
    return { attemptValue: snapRate(attemptValue), targetValue: snapRate(targetValue) };
  }
  if (isSignInaudible(controlId, targetPatch) && Number(attemptValue) * Number(targetValue) < 0) {
    return { attemptValue, targetValue: -Number(targetValue) };
  }
  return { attemptValue, targetValue };
}

export function gradeControl(goal: MatchGoal, attemptPatch: PatchParams, controlId: ControlId): ControlGrade {
  const definition = getControlDefinition(controlId);
  const { attemptValue, targetValue } = getComparableValues(controlId, attemptPatch, goal.targetPatch);

  if (definition.kind !== "number" || isSteppedControl(controlId, goal.targetPatch)) {
    const isMatch = attemptValue === targetValue;
    return { controlId, attemptValue, targetValue, gap: isMatch ? 0 : 1, isMatch };
  }

  const gap = Math.abs(
    normalizeValue(definition, Number(attemptValue)) - normalizeValue(definition, Number(targetValue)),
  );
  return {
    controlId,
    attemptValue,
    targetValue,
    gap,
    isMatch: gap <= getTolerance(goal, controlId) + GAP_EPSILON,
  };
}

/** A switch wins a tie, because it decides what the controls that depend on it do. */
function compareGrades(left: ControlGrade, right: ControlGrade): number {
  const isSwitch = ({ controlId }: ControlGrade) => getControlDefinition(controlId).kind === "switch";
  return right.gap - left.gap || Number(isSwitch(right)) - Number(isSwitch(left));
}

function hasReachedLimit(goal: MatchGoal, attemptPatch: PatchParams, controlId: ControlId): boolean {
  const attemptValue = getControlValue(attemptPatch, controlId);
  const targetValue = getControlValue(goal.targetPatch, controlId);
  return (goal.limits?.[controlId] ?? []).some((limit) => {
    if (typeof limit !== "number") return attemptValue === limit;
    return limit > Number(targetValue) ? Number(attemptValue) >= limit : Number(attemptValue) <= limit;
  });
}

/** Grades `gradedControls`, and any other control that has reached one of its `limits`. */
export function gradePatch(goal: MatchGoal, attemptPatch: PatchParams): PatchGrade {
  const controlsAtLimit = (Object.keys(goal.limits ?? {}) as ControlId[]).filter((controlId) =>
    hasReachedLimit(goal, attemptPatch, controlId),
  );
  const controlGrades = [...goal.gradedControls, ...controlsAtLimit]
    .map((controlId) => gradeControl(goal, attemptPatch, controlId))
    .sort(compareGrades);
  return { isPass: controlGrades.every(({ isMatch }) => isMatch), controlGrades };
}
