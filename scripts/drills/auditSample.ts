import { createSeededRandom } from "@/domain/random";
import { getModule } from "@/src/data/course/course";
import { generateDrillQuestion } from "@/src/data/drills/generateDrillQuestion";
import type { DrillSkill } from "@/src/data/drills/skillTypes";

import { auditStep } from "../audit/auditStep";
import type { Check, SoundRule } from "../audit/check";

const SAMPLE_SIZE = 50;
/** Audibility is not among them, because the hardest questions are meant to be below most thresholds. */
export const EVERY_DIFFICULTY_RULES: SoundRule[] = ["answer", "loudness", "safety", "trims"];

/** Audits the skill's seeded questions. Drills play alone, so masking by the act's backing track is an extra margin. */
export function auditSample(
  skill: DrillSkill,
  rules: SoundRule[],
  getDifficulty: (questionIndex: number) => number,
): Check[] {
  const backingTrackAsset = `act${getModule(skill.moduleId).actId}`;
  return Array.from({ length: SAMPLE_SIZE }, (_, questionIndex) => {
    const difficulty = getDifficulty(questionIndex);
    const step = generateDrillQuestion(skill, difficulty, createSeededRandom(`${skill.id}.${questionIndex}`));
    const id = `${step.id} (question ${questionIndex}, difficulty ${difficulty.toFixed(2)})`;
    return auditStep({ ...step, id }, backingTrackAsset, rules);
  }).flat();
}

export function listFailures(checks: Check[]): string[] {
  return checks
    .filter(({ isPassed }) => !isPassed)
    .map(({ stepId, rule, message }) => `${stepId} ${rule}: ${message}`);
}
