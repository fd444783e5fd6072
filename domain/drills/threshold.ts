import { convertDifficultyToDifference, TARGET_CORRECT_RATE, type DifferenceRange } from "./staircase";

export type Trial = { difference: number; isCorrect: boolean };
/** `guessRate` is the chance of a correct answer without listening. */
export type ListeningTask = { range: DifferenceRange; guessRate: number };

/** The Weibull exponent. The staircase keeps trials near the threshold, so the estimate depends little on it. */
const SLOPE = 1.5;
/** The share of obvious questions that a listener still misses, by a slip of the finger or of attention. */
const LAPSE_RATE = 0.03;
/** How many times better hearing must explain the answers than guessing does. */
const MIN_BAYES_FACTOR = 50;
/** A listener's evidence grows with each trial and a guesser's does not, so a long run is held to more: 450 at 50 trials. */
const MIN_BAYES_FACTOR_PER_TRIAL = 1.13;
/** The candidate thresholds, as difficulties. They pass both ends of the range, so that neither end biases the mean. */
const CANDIDATE_DIFFICULTIES = Array.from({ length: 71 }, (_, index) => -0.5 + index / 40);

/** A Weibull psychometric function that is `TARGET_CORRECT_RATE` where `thresholdRatio` is 1. */
function calculateCorrectRate(thresholdRatio: number, guessRate: number): number {
  const span = 1 - LAPSE_RATE - guessRate;
  const missShareAtThreshold = 1 - (TARGET_CORRECT_RATE - guessRate) / span;
  return guessRate + span * (1 - missShareAtThreshold ** (thresholdRatio ** SLOPE));
}

/** Returns the probability of `trials` for a listener with `threshold`, divided by that for a guesser. */
function calculateLikelihoodRatio(trials: readonly Trial[], threshold: number, guessRate: number): number {
  return trials.reduce((ratio, { difference, isCorrect }) => {
    const correctRate = calculateCorrectRate(difference / threshold, guessRate);
    return ratio * (isCorrect ? correctRate / guessRate : (1 - correctRate) / (1 - guessRate));
  }, 1);
}

/**
 * Returns the difference that the listener gets right four times in five: the posterior mean on a log scale, and no
 * finer than the range. Returns null when guessing could explain `trials`, or the threshold is beyond the easiest difference.
 */
export function estimateThreshold(
  trials: readonly Trial[],
  { range, guessRate }: ListeningTask,
): number | null {
  let weightSum = 0;
  let weightedDifficultySum = 0;
  for (const difficulty of CANDIDATE_DIFFICULTIES) {
    const weight = calculateLikelihoodRatio(
      trials,
      convertDifficultyToDifference(range, difficulty),
      guessRate,
    );
    weightSum += weight;
    weightedDifficultySum += weight * difficulty;
  }
  const bayesFactor = weightSum / CANDIDATE_DIFFICULTIES.length;
  const meanDifficulty = weightedDifficultySum / weightSum;
  const minBayesFactor = Math.max(MIN_BAYES_FACTOR, MIN_BAYES_FACTOR_PER_TRIAL ** trials.length);
  const isSupported = bayesFactor >= minBayesFactor && meanDifficulty >= 0;
  return isSupported ? Math.max(convertDifficultyToDifference(range, meanDifficulty), range.hardest) : null;
}
