import { clamp } from "../math";

// Kaernbach's weighted up-down staircase. A difficulty is in [0, 1], from a skill's easiest difference to its hardest.

const STEP_COUNT = 15;
const STEPS_AFTER_CORRECT = 1;
const STEPS_AFTER_MISS = 4;
/** A first round can cross the whole range, so that a trained ear is not kept on obvious questions. */
const STEPS_BEFORE_FIRST_MISS = 2;

/** The rate of correct answers at which the steps balance: 80%. */
export const TARGET_CORRECT_RATE = STEPS_AFTER_MISS / (STEPS_AFTER_MISS + STEPS_AFTER_CORRECT);
export const STARTING_DIFFICULTY = 0;
/** Every difficulty that the staircase can reach. */
export const DIFFICULTIES = Array.from({ length: STEP_COUNT + 1 }, (_, stepIndex) => stepIndex / STEP_COUNT);

/** The differences that a skill asks about, in the skill's own unit. `easiest` is the larger. */
export type DifferenceRange = { easiest: number; hardest: number };

/** Equal steps of difficulty divide the difference by equal factors. */
export function convertDifficultyToDifference(
  { easiest, hardest }: DifferenceRange,
  difficulty: number,
): number {
  return easiest * (hardest / easiest) ** difficulty;
}

export function convertDifferenceToDifficulty(
  { easiest, hardest }: DifferenceRange,
  difference: number,
): number {
  return Math.log(easiest / clamp(difference, hardest, easiest)) / Math.log(easiest / hardest);
}

type StaircaseAnswer = { isCorrect: boolean; hasMissedBefore: boolean };

export function calculateNextDifficulty(
  difficulty: number,
  { isCorrect, hasMissedBefore }: StaircaseAnswer,
): number {
  const stepsAfterCorrect = hasMissedBefore ? STEPS_AFTER_CORRECT : STEPS_BEFORE_FIRST_MISS;
  const stepIndex = Math.round(difficulty * STEP_COUNT) + (isCorrect ? stepsAfterCorrect : -STEPS_AFTER_MISS);
  return clamp(stepIndex, 0, STEP_COUNT) / STEP_COUNT;
}
