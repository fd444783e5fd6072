import { convertDifficultyToDifference } from "@/domain/drills/staircase";
import { DRILL_SKILLS, getListeningTask } from "@/src/data/drills/skills";

import { calculateMedian, simulateListeners } from "../simulatedListeners";

describe.each(DRILL_SKILLS)("after five rounds of $id", (skill) => {
  const task = getListeningTask(skill);

  it.each([0.2, 0.5, 0.8])(
    "the median estimate of a threshold at difficulty %d is within a quarter of it",
    (difficulty) => {
      const threshold = convertDifficultyToDifference(task.range, difficulty);

      const listeners = simulateListeners({ task, threshold, listenerCount: 100 });

      // A listener without an estimate counts against the median.
      const medianEstimate = calculateMedian(listeners.map((estimates) => estimates.at(-1) ?? Infinity));
      expect(Math.abs(medianEstimate / threshold - 1)).toBeLessThan(0.25);
    },
  );

  it("none of 100 guessers has had a threshold in any round", () => {
    const guessers = simulateListeners({ task, threshold: Infinity, listenerCount: 100 });

    expect(guessers.flat().filter((estimate) => estimate !== null)).toEqual([]);
  });
});
