import { convertDifficultyToDifference } from "@/domain/drills/staircase";
import { getDrillSkill, getListeningTask } from "@/src/data/drills/skills";

import { calculateMedian, listFinalEstimates, simulateListeners } from "./simulatedListeners";

const LISTENER_COUNT = 1000;
const GUESSER_COUNT = 10_000;
const THRESHOLD_DIFFICULTIES = [0.15, 0.3, 0.5, 0.7, 0.9];

function formatPercent(fraction: number): string {
  return `${(100 * fraction).toFixed(2)}%`;
}

function summarizeClaims(listeners: (number | null)[][]) {
  const formatClaimRate = (roundIndex: number) =>
    formatPercent(listeners.filter((estimates) => estimates[roundIndex] !== null).length / listeners.length);
  return {
    "claim, round 1": formatClaimRate(0),
    "round 2": formatClaimRate(1),
    "round 3": formatClaimRate(2),
    "round 5": formatClaimRate(4),
  };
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
