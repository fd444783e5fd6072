import { clamp } from "../math";
import { calculateNextDifficulty, convertDifficultyToDifference, STARTING_DIFFICULTY } from "./staircase";
import { estimateThreshold, hasEvidenceOfHearing, type ListeningTask, type Trial } from "./threshold";
import type { DrillRound } from "../sync/records";

export const ROUND_QUESTION_COUNT = 10;
/** Older answers are left out of the estimate, so that it follows a learner who improves. */
const ESTIMATE_TRIAL_COUNT = 5 * ROUND_QUESTION_COUNT;

export type RoundResult = Omit<DrillRound, "skillId" | "completedAt">;
export type RoundState = {
  task: ListeningTask;
  /** The difficulty of the next question. */
  difficulty: number;
  /** The trials of each earlier round, oldest first. */
  earlierTrialsByRound: Trial[][];
  trials: Trial[];
};

/** A stored trial is two numbers: its difference, then 1 or 0. Differences stay valid when a range is retuned. */
function encodeTrials(trials: readonly Trial[]): number[] {
  return trials.flatMap(({ difference, isCorrect }) => [
    Number(difference.toPrecision(4)),
    Number(isCorrect),
  ]);
}

export function decodeTrials(trialHistory: readonly number[]): Trial[] {
  return trialHistory.flatMap((difference, index) =>
    index % 2 === 0 ? [{ difference, isCorrect: trialHistory[index + 1] === 1 }] : [],
  );
}

/** `earlierRounds` are the skill's own, oldest first. */
export function startRound(task: ListeningTask, earlierRounds: readonly RoundResult[]): RoundState {
  return {
    task,
    difficulty: clamp(earlierRounds.at(-1)?.nextDifficulty ?? STARTING_DIFFICULTY, 0, 1),
    earlierTrialsByRound: earlierRounds.map(({ trialHistory }) => decodeTrials(trialHistory)),
    trials: [],
  };
}

export function applyDrillAnswer(state: RoundState, isCorrect: boolean): RoundState {
  const { task, difficulty, earlierTrialsByRound, trials } = state;
  const earlierOutcomes = [...earlierTrialsByRound, trials].flat().map((trial) => trial.isCorrect);
  return {
    ...state,
    difficulty: calculateNextDifficulty(difficulty, [...earlierOutcomes, isCorrect]),
    trials: [...trials, { difference: convertDifficultyToDifference(task.range, difficulty), isCorrect }],
  };
}

export function summarizeRound({ task, difficulty, earlierTrialsByRound, trials }: RoundState): RoundResult {
  const trialsByRound = [...earlierTrialsByRound, trials];
  const recentTrials = trialsByRound.flat().slice(-ESTIMATE_TRIAL_COUNT);
  return {
    correctCount: trials.filter(({ isCorrect }) => isCorrect).length,
    questionCount: trials.length,
    nextDifficulty: difficulty,
    trialHistory: encodeTrials(trials),
    threshold: hasEvidenceOfHearing(trialsByRound, task) ? estimateThreshold(recentTrials, task) : null,
  };
}
