import type { AbChoiceStep, IdentifyEffectStep } from "@/domain/course/steps";
import type { PatchParams } from "@/domain/synth/patchParams";

export function getAbSounds({ patchA, patchB, correct }: AbChoiceStep): {
  correctPatch: PatchParams;
  otherPatch: PatchParams;
} {
  return correct === "A"
    ? { correctPatch: patchA, otherPatch: patchB }
    : { correctPatch: patchB, otherPatch: patchA };
}

export function getHiddenPatch({ options, correct }: IdentifyEffectStep): PatchParams {
  const correctOption = options.find(({ id }) => id === correct);
  if (!correctOption) throw new Error(`correct must be the id of an option, got "${correct}"`);
  return correctOption.patch;
}
