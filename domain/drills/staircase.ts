import { clamp } from "../math";

// A weighted two-down, one-up staircase. Its steps balance where two answers in a row are correct four times in five,
// which is at 89% correct. That is easier than the threshold, because easier questions tell hearing from luck sooner.
// A difficulty is in [0, 1], from a skill's easiest difference to its hardest.

const STEP_COUNT = 15;
const STEPS_AFTER_CORRECT_PAIR = 1;
const STEPS_AFTER_MISS = 4;
/** A first round can cross the whole range, so that a trained ear is not kept on obvious questions. */
const STEPS_BEFORE_FIRST_MISS = 2;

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

/** Positive steps are harder. */
function calculateStepChange(outcomes: readonly boolean[]): number {
  const lastMissIndex = outcomes.lastIndexOf(false);
  if (lastMissIndex === -1) return STEPS_BEFORE_FIRST_MISS;
  const correctCountSinceMiss = outcomes.length - 1 - lastMissIndex;
  if (correctCountSinceMiss === 0) return -STEPS_AFTER_MISS;
  return correctCountSinceMiss % 2 === 0 ? STEPS_AFTER_CORRECT_PAIR : 0;
}

/** `outcomes` has true for each correct answer and false for each miss. Its last answer was given at `difficulty`. */
export function calculateNextDifficulty(difficulty: number, outcomes: readonly boolean[]): number {
  const stepIndex = Math.round(difficulty * STEP_COUNT) + calculateStepChange(outcomes);
  return clamp(stepIndex, 0, STEP_COUNT) / STEP_COUNT;
}
