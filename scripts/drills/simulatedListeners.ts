import {
  applyDrillAnswer,
  ROUND_QUESTION_COUNT,
  startRound,
  summarizeRound,
  type RoundResult,
} from "@/domain/drills/drillRound";
import { convertDifficultyToDifference } from "@/domain/drills/staircase";
import { THRESHOLD_CORRECT_RATE, type ListeningTask } from "@/domain/drills/threshold";
import { createSeededRandom, type RandomSource } from "@/domain/random";

export const ROUND_COUNT = 5;

/** Returns the chance of a correct answer at a difference. */
type SimulatedListener = (difference: number) => number;

/** A logistic listener with a random slope and lapse rate, so that it does not share the estimator's own model. */
function createListener(
  { guessRate }: ListeningTask,
  threshold: number,
  random: RandomSource,
): SimulatedListener {
  const slope = 1.5 + 2.5 * random();
  const span = 1 - guessRate - 0.05 * random();
  const oddsAgainstAtThreshold = span / (THRESHOLD_CORRECT_RATE - guessRate) - 1;
  return (difference) => guessRate + span / (1 + oddsAgainstAtThreshold * (threshold / difference) ** slope);
}

/** Returns the estimate after each of five rounds. */
function playRounds(
  task: ListeningTask,
  listener: SimulatedListener,
  random: RandomSource,
): (number | null)[] {
  const rounds: RoundResult[] = [];
  while (rounds.length < ROUND_COUNT) {
    let state = startRound(task, rounds);
    while (state.trials.length < ROUND_QUESTION_COUNT) {
      state = applyDrillAnswer(
        state,
        random() < listener(convertDifficultyToDifference(task.range, state.difficulty)),
      );
    }
    rounds.push(summarizeRound(state));
  }
  return rounds.map(({ threshold }) => threshold);
}

/** A `threshold` of Infinity makes guessers. */
type Simulation = { task: ListeningTask; threshold: number; listenerCount: number };

/** Returns each listener's estimates, one for each round. */
export function simulateListeners({ task, threshold, listenerCount }: Simulation): (number | null)[][] {
  const random = createSeededRandom(JSON.stringify([task, threshold]));
  return Array.from({ length: listenerCount }, () =>
    playRounds(task, createListener(task, threshold, random), random),
  );
}

/** Returns the estimates after the fifth round, for the listeners who got one. */
export function listFinalEstimates(listeners: (number | null)[][]): number[] {
  return listeners.flatMap((estimates) => estimates.at(-1) ?? []);
}

export function calculateMedian(values: number[]): number {
  return Float64Array.from(values).sort()[Math.floor(values.length / 2)] ?? NaN;
}
