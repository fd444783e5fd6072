import { createSeededRandom } from "@/domain/random";
import { startTestServer } from "@/server/test/support/testServer";
import { getPresetPatch } from "@/src/stores/presets/presetState";
import { NOON_MS } from "@/test/builders/syncData";
import type { TestDevice } from "@/test/builders/TestDevice";
import { FakeClock } from "@/test/fakes/FakeClock";

import { calculateReferenceHearts } from "./support/referenceHearts";
import { Simulation } from "./support/Simulation";

const SEEDS = Array.from({ length: Number(process.env.SYNC_SEED_COUNT ?? 50) }, (_, index) => index + 1);

const server = await startTestServer({ clock: new FakeClock(), pullPageSize: 10 });

// The stores' timers never fire, so that the seed alone decides when a device syncs.
beforeEach(() => {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout", "setInterval", "clearInterval"] });
  server.clock.setTime(NOON_MS);
});

afterEach(() => {
  vi.mocked(Math.random).mockRestore();
});

afterAll(async () => {
  vi.useRealTimers();
  await server.stop();
});

function getSyncedData({ progress, presets }: TestDevice) {
  const { uncelebratedCodes, ...syncedProgress } = progress;
  return {
    ...syncedProgress,
    presets: presets.map((preset) => ({ ...preset, paramsJson: undefined, patch: getPresetPatch(preset) })),
  };
}

function expectConvergence({ devices }: Simulation) {
  for (const device of devices) {
    expect(device.crashReporter.reports).toEqual([]);
    expect(device.syncState).toMatchObject({ pendingCount: 0, rejectedCount: 0, failure: null });
    expect(getSyncedData(device)).toEqual(getSyncedData(devices[0]!));
  }
}

function expectExactTotals({ devices, log, heartChanges }: Simulation) {
  const { totals, hearts } = devices[0]!;
  const changes = [...heartChanges.values()];
  expect(totals.xp).toBe(log.expectedXp);
  expect(changes.filter(({ isLoss }) => isLoss)).toHaveLength(log.missCount);
  expect(hearts.count).toBe(calculateReferenceHearts(changes, server.clock.getTimeMs()));
}

function expectNothingLost({ devices, log }: Simulation) {
  const { totals, progress, presets } = devices[0]!;
  expect(new Set(totals.completedLessonIds)).toEqual(log.completedLessonIds);
  for (const lessonId of log.completedLessonIds) expect(progress.lessons[lessonId]?.status).toBe("complete");
  expect(new Set(totals.checkpointActIds)).toEqual(log.checkpointActIds);
  expect(Object.keys(progress.drillRounds)).toHaveLength(log.drillRoundCount);
  expect(presets.map(({ id }) => id)).toEqual(expect.arrayContaining([...log.keptPresetIds]));
  expect(new Set(presets.map(({ name }) => name.toLowerCase())).size).toBe(presets.length);
}

it.each(SEEDS)("three devices converge on exactly what the learner did, with seed %i", async (seed) => {
  vi.spyOn(Math, "random").mockImplementation(createSeededRandom(`ids ${seed}`));
  const simulation = new Simulation(server, createSeededRandom(`steps ${seed}`));

  await simulation.runSteps();
  await simulation.settle();

  expectConvergence(simulation);
  expectExactTotals(simulation);
  expectNothingLost(simulation);
});
