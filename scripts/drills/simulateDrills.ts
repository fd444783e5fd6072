import { convertDifficultyToDifference } from "@/domain/drills/staircase";
import { getDrillSkill, getListeningTask } from "@/src/data/drills/skills";

import { calculateMedian, listFinalEstimates, ROUND_COUNT, simulateListeners } from "./simulatedListeners";

const LISTENER_COUNT = 1000;
const GUESSER_COUNT = 100_000;
const THRESHOLD_DIFFICULTIES = [0.15, 0.3, 0.5, 0.7, 0.9];

function formatPercent(fraction: number): string {
  return `${(100 * fraction).toFixed(3)}%`;
}

/** Returns the share of `listeners` who have an estimate after each round. */
function summarizeClaims(listeners: (number | null)[][]) {
  const columns = Array.from({ length: ROUND_COUNT }, (_, roundIndex) => {
    const claimCount = listeners.filter((estimates) => estimates[roundIndex] !== null).length;
    return [`round ${roundIndex + 1}`, formatPercent(claimCount / listeners.length)];
  });
  return Object.fromEntries(columns);
}

// The argument is a skill id.
const task = getListeningTask(getDrillSkill(process.argv[2] ?? "brightness"));
const listenerRows = THRESHOLD_DIFFICULTIES.map((difficulty) => {
  const threshold = convertDifficultyToDifference(task.range, difficulty);
  const listeners = simulateListeners({ task, threshold, listenerCount: LISTENER_COUNT });
  const errors = listFinalEstimates(listeners).map((estimate) => estimate / threshold - 1);
  return {
    threshold: threshold.toPrecision(2),
    ...summarizeClaims(listeners),
    "median error": formatPercent(calculateMedian(errors)),
    "median absolute error": formatPercent(calculateMedian(errors.map(Math.abs))),
  };
});
const guessers = simulateListeners({ task, threshold: Infinity, listenerCount: GUESSER_COUNT });
console.table([...listenerRows, { threshold: "guesser", ...summarizeClaims(guessers) }]);
