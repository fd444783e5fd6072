import { setImmediate } from "node:timers/promises";

import { mapConcurrently, parseWorkerCount } from "../runCommand";

it("returns results in job order while a free worker takes the remaining jobs", async () => {
  const results = await mapConcurrently(["slow", "quick", "quick"], 2, async (job, workerIndex) => {
    if (job === "slow") await setImmediate();
    return `${job} ${workerIndex}`;
  });

  expect(results).toEqual(["slow 0", "quick 1", "quick 1"]);
});

it.each(["0", "1.5", "all"])("rejects --workers %s", (option) => {
  expect(() => parseWorkerCount(option)).toThrow(`--workers must be a positive integer, got "${option}"`);
});
