import { applyLoudnessTrim } from "@/domain/course/loudnessTrim";
import type { LabeledSound, PatchMatchStep, Step } from "@/domain/course/steps";
import { DEFAULT_TOLERANCE, getTolerance, isSteppedControl } from "@/domain/patch-match/grading";
import type { ControlId } from "@/domain/synth/patchParams";
import { MAX_TOLERANCE } from "@/src/data/course/lessonSchema";

import { compareSounds } from "./audibleDifference";
import { checkLimits } from "./controlLimits";
import { listNearMisses } from "./nearMisses";
import { addAdvice, addSubject, createFailure, findNarrowest, type Finding } from "../check";
import type { Listener } from "../Listener";

const SUGGESTED_TOLERANCES = [DEFAULT_TOLERANCE, 0.1, 0.12, 0.14, 0.16, 0.18, MAX_TOLERANCE];

function getMaxTolerance(controlId: ControlId): number {
  return controlId === "filter.cutoffHz" ? DEFAULT_TOLERANCE : MAX_TOLERANCE;
}

function compareWithTarget(
  step: PatchMatchStep,
  { label, patch }: LabeledSound,
  listener: Listener,
): Finding {
  return addSubject(label, compareSounds(applyLoudnessTrim(step.targetPatch, step.trim), patch, listener));
}

function isAudibleAt(
  tolerance: number,
  step: PatchMatchStep,
  controlId: ControlId,
  listener: Listener,
): boolean {
  return listNearMisses({ ...step, tolerance: { [controlId]: tolerance } }, controlId).every(
    (miss) => compareWithTarget(step, miss, listener).isPassed,
  );
}

/** Returns the smallest allowed tolerance at which the control is audible, if there is one. */
function findAudibleTolerance(
  step: PatchMatchStep,
  controlId: ControlId,
  listener: Listener,
): number | undefined {
  if (!isAudibleAt(getMaxTolerance(controlId), step, controlId, listener)) return undefined;
  return SUGGESTED_TOLERANCES.find((tolerance) => isAudibleAt(tolerance, step, controlId, listener));
}

function checkGradedControl(step: PatchMatchStep, controlId: ControlId, listener: Listener): Finding {
  const tolerance = getTolerance(step, controlId);
  if (tolerance > getMaxTolerance(controlId))
    return createFailure(
      `the tolerance of ${controlId} must be at most ${getMaxTolerance(controlId)}, got ${tolerance}`,
    );

  const finding = findNarrowest(
    listNearMisses(step, controlId).map((miss) => compareWithTarget(step, miss, listener)),
  );
  if (finding.isPassed) return finding;

  const audibleTolerance = findAudibleTolerance(step, controlId, listener);
  return addAdvice(
    finding,
    audibleTolerance
      ? `A tolerance of ${audibleTolerance} passes`
      : "No allowed tolerance passes: change the patch or the sequence",
  );
}

/**
 * A checkpoint's panel has every control taught so far. One that is audible at an allowed tolerance must be graded, and
 * one that is audible only further from the target must have limits.
 */
function checkUngradedControl(step: PatchMatchStep, controlId: ControlId, listener: Listener): Finding {
  const audibleTolerance = findAudibleTolerance(step, controlId, listener);
  if (!audibleTolerance) return checkLimits(step, controlId, listener);

  const toleranceText = isSteppedControl(controlId, step.targetPatch)
    ? ""
    : ` with a tolerance of ${audibleTolerance}`;
  return createFailure(`${controlId} is audible on the target. Add it to gradedControls${toleranceText}`);
}

/** Rule 4: every graded control is audible. */
export function checkControls(step: Step, listener: Listener): Finding[] {
  if (step.kind !== "patchMatch") return [];
  const ungradedControls = step.controls.filter((controlId) => !step.gradedControls.includes(controlId));
  return [
    ...step.gradedControls.map((controlId) => checkGradedControl(step, controlId, listener)),
    ...ungradedControls.map((controlId) => checkUngradedControl(step, controlId, listener)),
  ];
}
