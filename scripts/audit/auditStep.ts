import type { Step } from "@/domain/course/steps";

import { readBackingProfile } from "./backingProfile";
import { createFailure, SOUND_RULES, type Check, type Finding, type SoundRule } from "./check";
import { Listener } from "./Listener";
import { checkAnswer } from "./rules/answerRule";
import { checkAudibility } from "./rules/audibilityRule";
import { checkControls } from "./rules/controlsRule";
import { checkCourseLevel } from "./rules/courseLevel";
import { checkLoudness } from "./rules/loudnessRule";
import { checkSafety } from "./rules/safetyRule";
import { checkSolvability } from "./rules/solvabilityRule";
import { getErrorMessage } from "../content/runCommand";

const RULE_CHECKS: Record<SoundRule, (step: Step, listener: Listener) => Finding[]> = {
  answer: checkAnswer,
  audibility: checkAudibility,
  loudness: checkLoudness,
  controls: checkControls,
  solvability: checkSolvability,
  safety: checkSafety,
  trims: checkCourseLevel,
};

/** An invalid claim fails its own step, and the other steps are still audited. */
function applyRule(rule: SoundRule, step: Step, listener: Listener): Finding[] {
  try {
    return RULE_CHECKS[rule](step, listener);
  } catch (error) {
    return [createFailure(getErrorMessage(error))];
  }
}

/** Audits a resolved, trimmed step of a lesson, a checkpoint, a Daily Patch or a drill. */
export function auditStep(
  step: Step,
  backingTrackAsset: string,
  rules: readonly SoundRule[] = SOUND_RULES,
): Check[] {
  const listener = new Listener(step.sequence, readBackingProfile(backingTrackAsset));
  return rules.flatMap((rule) =>
    applyRule(rule, step, listener).map((finding) => ({ ...finding, stepId: step.id, rule })),
  );
}
