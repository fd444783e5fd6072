import { applyLoudnessTrim } from "@/domain/course/loudnessTrim";
import type { LabeledSound, Step } from "@/domain/course/steps";

/** Returns the sounds of a step as the app first plays them. Fixed sounds are in the order of their trims. */
export function listStepSounds(step: Step): LabeledSound[] {
  switch (step.kind) {
    case "narration":
      return step.examples.length > 0 ? step.examples : [{ label: "the sound", patch: step.patch }];
    case "try":
      return [{ label: "the start", patch: applyLoudnessTrim(step.startPatch, step.trim) }];
    case "abChoice":
      return [
        { label: "A", patch: step.patchA },
        { label: "B", patch: step.patchB },
      ];
    case "identifyEffect":
      return [
        ...step.options,
        ...(step.referencePatch ? [{ label: "the reference", patch: step.referencePatch }] : []),
      ];
    case "patchMatch":
      return [
        { label: "the target", patch: applyLoudnessTrim(step.targetPatch, step.trim) },
        { label: "the start", patch: applyLoudnessTrim(step.startPatch, step.trim) },
      ];
  }
}
