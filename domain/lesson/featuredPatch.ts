import { applyLoudnessTrim } from "../course/loudnessTrim";
import type { Step } from "../course/steps";
import { INIT_PATCH } from "../synth/patch";
import type { PatchParams } from "../synth/patchParams";

/** Returns the sound that stands for a lesson: the last one that it presented or asked the learner to match. */
export function getFeaturedPatch(steps: readonly Step[]): PatchParams {
  const step = steps
    .filter((candidate) => candidate.kind === "narration" || candidate.kind === "patchMatch")
    .at(-1);
  if (!step) return INIT_PATCH;
  return step.kind === "narration" ? step.patch : applyLoudnessTrim(step.targetPatch, step.trim);
}
