import { applyLoudnessTrim } from "@/domain/course/loudnessTrim";
import type { PatchMatchStep, Step } from "@/domain/course/steps";
import { gradePatch } from "@/domain/patch-match/grading";
import { getControlValue } from "@/domain/synth/controls";
import type { ControlId } from "@/domain/synth/patchParams";
import { copyControls } from "@/src/data/course/resolveContent";

import { compareBands, listChangedControls } from "./audibleDifference";
import { findWidest, type Finding } from "../check";
import type { Listener } from "../Listener";

function canSetTargetValue(step: PatchMatchStep, controlId: ControlId): boolean {
  const isOffered =
    step.choices?.[controlId]?.includes(String(getControlValue(step.targetPatch, controlId))) ?? true;
  return step.controls.includes(controlId) && isOffered;
}

function checkStart(step: PatchMatchStep): Finding {
  const { isPass, controlGrades } = gradePatch(step, step.startPatch);
  const largestGap = controlGrades[0]?.gap ?? 0;
  return {
    isPassed: !isPass,
    message: `the starting patch must fail, and its largest gap is ${largestGap.toFixed(2)}`,
  };
}

function checkSolution(step: PatchMatchStep, listener: Listener): Finding[] {
  const settableControls = step.gradedControls.filter((controlId) => canSetTargetValue(step, controlId));
  const solution = copyControls(step.targetPatch, step.startPatch, settableControls);
  const { isPass, controlGrades } = gradePatch(step, solution);
  const unreachableIds = controlGrades.filter(({ isMatch }) => !isMatch).map(({ controlId }) => controlId);
  const reachFinding = {
    isPassed: isPass,
    message: `controls whose target the panel cannot reach: ${unreachableIds.join(", ") || "none"}`,
  };

  const ungradedIds = listChangedControls(step.targetPatch, solution);
  if (!isPass || ungradedIds.length === 0) return [reachFinding];

  const target = applyLoudnessTrim(step.targetPatch, step.trim);
  const difference = findWidest(compareBands(target, applyLoudnessTrim(solution, step.trim), listener));
  return [
    reachFinding,
    {
      isPassed: !difference.isPassed,
      message: `a passing patch must sound like the target. With ${ungradedIds.join(", ")} left at the start, it ${difference.message} to be heard`,
    },
  ];
}

/** Rule 5: it can be solved, and is not already solved. */
export function checkSolvability(step: Step, listener: Listener): Finding[] {
  return step.kind === "patchMatch" ? [checkStart(step), ...checkSolution(step, listener)] : [];
}
