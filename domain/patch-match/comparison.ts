import { gradeControl, gradePatch, type MatchGoal } from "./grading";
import type { PatchMatchStep } from "../course/steps";
import { getControlValue, setControlValue } from "../synth/controls";
import type { ControlId, PatchParams } from "../synth/patchParams";

type MatchSetup = MatchGoal & Pick<PatchMatchStep, "startPatch">;

/**
 * Returns the graded controls, furthest off first. It omits a control that started on its target and is still there,
 * as most of a checkpoint's are.
 */
export function getCompareOrder(setup: MatchSetup, attemptPatch: PatchParams): ControlId[] {
  return gradePatch(setup, attemptPatch)
    .controlGrades.filter(
      ({ controlId, gap }) => gap > 0 || gradeControl(setup, setup.startPatch, controlId).gap > 0,
    )
    .map(({ controlId }) => controlId);
}

/** Returns the target with only `controlId` at the learner's value. */
export function createComparePatch(
  targetPatch: PatchParams,
  attemptPatch: PatchParams,
  controlId: ControlId,
): PatchParams {
  return setControlValue(targetPatch, controlId, getControlValue(attemptPatch, controlId));
}

/** Returns the share of the controls in the compare order that match, in [0, 1]. */
export function calculateMatchFraction(setup: MatchSetup, attemptPatch: PatchParams): number {
  const controlIds = getCompareOrder(setup, attemptPatch);
  const matchingIds = controlIds.filter((controlId) => gradeControl(setup, attemptPatch, controlId).isMatch);
  return matchingIds.length / Math.max(controlIds.length, 1);
}
