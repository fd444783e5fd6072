import type { LabeledSound, PatchMatchStep, Step } from "@/domain/course/steps";
import { isSteppedControl } from "@/domain/patch-match/grading";
import { PARAMETERS } from "@/domain/synth/parameters";
import type { PatchParams } from "@/domain/synth/patchParams";
import { listStepSounds } from "@/scripts/content/stepSounds";

import { listNearMisses } from "./nearMisses";
import { addAdvice, type Finding } from "../check";
import type { Listener } from "../Listener";

export const MAX_LOUDNESS_DIFFERENCE_LU = 1;

/** Interpolation can leave a trim slightly under the limit that it was clamped to. */
function isTrimAtLimit({ gainDb }: PatchParams): boolean {
  return gainDb > PARAMETERS.gainDb.max - 0.5;
}

export function getLoudnessAdvice(patches: PatchParams[]): string {
  return patches.some(isTrimAtLimit)
    ? `A trim adds at most ${PARAMETERS.gainDb.max} dB: raise the source levels, or let more through the filter`
    : "Run npm run generate:trims with --force. If this remains, move the value a little, or soften the peaks that the limiter cuts";
}

function compareLoudness(first: LabeledSound, second: LabeledSound, listener: Listener): Finding {
  const differenceLu = Math.abs(
    listener.measureLoudnessLufs(first.patch) - listener.measureLoudnessLufs(second.patch),
  );
  const finding = {
    isPassed: differenceLu <= MAX_LOUDNESS_DIFFERENCE_LU,
    margin: 1 - differenceLu / MAX_LOUDNESS_DIFFERENCE_LU,
    message: `${second.label} is ${differenceLu.toFixed(2)} LU from ${first.label}, at most ${MAX_LOUDNESS_DIFFERENCE_LU}`,
  };
  return addAdvice(finding, getLoudnessAdvice([first.patch, second.patch]));
}

/** Omits a wrong option that removes the sound, such as a high-pass above a sine, because no gain can restore it. */
function listLevelableMisses(step: PatchMatchStep): LabeledSound[] {
  return step.gradedControls.flatMap((controlId) =>
    listNearMisses(step, controlId).filter(
      ({ patch }) => !(isSteppedControl(controlId, step.targetPatch) && isTrimAtLimit(patch)),
    ),
  );
}

/** Rule 3: loudness is no clue. In a patch match, the start and each near miss are compared with the target. */
export function checkLoudness(step: Step, listener: Listener): Finding[] {
  if (step.kind === "narration" || step.kind === "try" || step.isLoudnessSubject) return [];

  const sounds = listStepSounds(step);
  if (step.kind === "patchMatch") {
    const [target, ...attempts] = [...sounds, ...listLevelableMisses(step)];
    return attempts.map((attempt) => compareLoudness(target!, attempt, listener));
  }
  return sounds.flatMap((first, index) =>
    sounds.slice(index + 1).map((second) => compareLoudness(first, second, listener)),
  );
}
