import fc from "fast-check";
import { expect, it } from "vitest";

import { setUpServer } from "../support/fixtures";
import { getOutcome } from "../support/httpClient";
import { buildLessonProgress, buildPreset } from "../support/syncBuilders";
import { listPresetNames, pullChanges, pullPresetNames, pushRecords } from "../support/syncRequests";

const server = await setUpServer({ pullPageSize: 2 });

async function signInWithPresets(...names: string[]) {
  const learner = await server.signIn();
  await pushRecords(learner, ...names.map((name) => buildPreset({ name })));
  return learner;
}

it("returns only the records that changed after the given revision", async () => {
  const learner = await signInWithPresets("Bass");
  const { revision } = await pullChanges(learner);

  await pushRecords(learner, buildPreset({ name: "Lead" }));

  expect(await pullPresetNames(learner, revision)).toEqual(["Lead"]);
});

it("splits the records of one push across pages", async () => {
  const learner = await signInWithPresets("A", "B", "C", "D");

  const firstPage = await pullChanges(learner);
  const lastPage = await pullChanges(learner, firstPage.revision);

  expect([firstPage, lastPage].map((page) => [listPresetNames(page.records), page.hasMore])).toEqual([
    [["A", "B"], true],
    [["C", "D"], false],
  ]);
});

it("starts again for a device whose revision is ahead of the server's", async () => {
  expect(await pullPresetNames(await signInWithPresets("Bass"), 1000)).toEqual(["Bass"]);
});

it.each(["-1", "1.5", "abc", "1e30", "2027-01-10T12:00:00Z"])("refuses since=%s", async (since) => {
  const learner = await server.signIn();

  expect(getOutcome(await learner.get(`/sync?since=${since}`))).toBe("400 invalid_request");
});

it("delivers the stored version of every record, however pushes fall between pages", async () => {
  const recordArbitrary = fc
    .record({ lessonNumber: fc.integer({ min: 1, max: 6 }), timeMs: fc.nat(1000) })
    .map(({ lessonNumber, timeMs }) =>
      buildLessonProgress({}, { key: `m01-l${lessonNumber}`, updatedAt: new Date(timeMs).toISOString() }),
    );
  const batchesArbitrary = fc.array(fc.array(recordArbitrary, { maxLength: 6 }), { maxLength: 5 });

  const property = fc.asyncProperty(batchesArbitrary, async (batches) => {
    const learner = await server.signIn();
    const storedRecords = new Map();
    const pulledRecords = new Map();
    let since = 0;
    async function pullPage() {
      const page = await pullChanges(learner, since);
      for (const record of page.records) pulledRecords.set(record.key, record);
      since = page.revision;
      return page;
    }

    for (const batch of batches) {
      for (const { record } of await pushRecords(learner, ...batch)) storedRecords.set(record.key, record);
      await pullPage();
    }
    let hasMore = true;
    while (hasMore) ({ hasMore } = await pullPage());

    expect(pulledRecords).toEqual(storedRecords);
  });
  await fc.assert(property, { seed: 1, numRuns: 20 });
});
