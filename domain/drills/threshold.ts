import { convertDifficultyToDifference, type DifferenceRange } from "./staircase";

export type Trial = { difference: number; isCorrect: boolean };
/** `guessRate` is the chance of a correct answer without listening. */
export type ListeningTask = { range: DifferenceRange; guessRate: number };

export const THRESHOLD_CORRECT_RATE = 0.8;
/** The Weibull exponent. The staircase keeps trials near the threshold, so the estimate depends little on it. */
const SLOPE = 1.5;
/** The share of obvious questions that a listener still misses, by a slip of the finger or of attention. */
const LAPSE_RATE = 0.03;
/** How many times better hearing must explain a skill's whole history than guessing does. */
const MIN_HISTORY_BAYES_FACTOR = 20_000;
/** The same for the trials of one estimate, since a learner who has heard the difference can stop listening. */
const MIN_ESTIMATE_BAYES_FACTOR = 500;
/** The prior probability that a listener hears the difference from the first round on. */
const FIRST_ROUND_ONSET_PROBABILITY = 0.9;
/** The candidate thresholds, as difficulties. They pass both ends of the range, so that neither end biases the mean. */
const CANDIDATE_DIFFICULTIES = Array.from({ length: 71 }, (_, index) => -0.5 + index / 40);

/** A Weibull psychometric function that is `THRESHOLD_CORRECT_RATE` where `thresholdRatio` is 1. */
function calculateCorrectRate(thresholdRatio: number, guessRate: number): number {
  const span = 1 - LAPSE_RATE - guessRate;
  const missShareAtThreshold = 1 - (THRESHOLD_CORRECT_RATE - guessRate) / span;
  return guessRate + span * (1 - missShareAtThreshold ** (thresholdRatio ** SLOPE));
}

/** Returns the probability of `trials` for a listener with `threshold`, divided by that for a guesser. */
function calculateLikelihoodRatio(trials: readonly Trial[], threshold: number, guessRate: number): number {
  return trials.reduce((ratio, { difference, isCorrect }) => {
    const correctRate = calculateCorrectRate(difference / threshold, guessRate);
    return ratio * (isCorrect ? correctRate / guessRate : (1 - correctRate) / (1 - guessRate));
  }, 1);
}

/** Returns the prior probability that hearing starts in a round. Over all rounds it sums to 1, as 1 / (n (n + 1)) does. */
function calculateOnsetProbability(roundIndex: number): number {
  if (roundIndex === 0) return FIRST_ROUND_ONSET_PROBABILITY;
  return (1 - FIRST_ROUND_ONSET_PROBABILITY) / (roundIndex * (roundIndex + 1));
}

/**
 * Returns whether guessing was ruled out after any of `rounds`, which are oldest first. The Bayes factor averages over
 * each threshold and each round in which hearing could have started, so that early guesses do not count against a
 * listener. By Ville's inequality, a guesser ever passes with a probability of at most 1 / `MIN_HISTORY_BAYES_FACTOR`.
 */
export function hasEvidenceOfHearing(
  rounds: readonly (readonly Trial[])[],
  { range, guessRate }: ListeningTask,
): boolean {
  const candidates = CANDIDATE_DIFFICULTIES.map((difficulty) => ({
    threshold: convertDifficultyToDifference(range, difficulty),
    weight: 0,
  }));
  for (const [roundIndex, trials] of rounds.entries()) {
    let weightSum = 0;
    for (const candidate of candidates) {
      candidate.weight += calculateOnsetProbability(roundIndex);
      candidate.weight *= calculateLikelihoodRatio(trials, candidate.threshold, guessRate);
      weightSum += candidate.weight;
    }
    if (weightSum / candidates.length >= MIN_HISTORY_BAYES_FACTOR) return true;
  }
  return false;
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
  const isSupported = bayesFactor >= MIN_ESTIMATE_BAYES_FACTOR && meanDifficulty >= 0;
  return isSupported ? Math.max(convertDifficultyToDifference(range, meanDifficulty), range.hardest) : null;
}
