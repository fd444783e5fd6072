import { randomUUID } from "node:crypto";

import { EMPTY_TOTALS } from "@/domain/progress/totals";
import type { SyncBatch } from "@/domain/sync/protocol";
import { DAY_MS } from "@/domain/time";
import type { ApiClient } from "@/src/services/api/apiClient";
import {
  buildEvent,
  buildLessonEvent,
  buildLessonRecord,
  buildPresetRecord,
  NOON,
  NOON_MS,
} from "@/test/builders/syncData";

import { BACKENDS, setUpBackend } from "./support/backends";

const MORNING = "2027-01-10T08:00:00.000Z";
const NEXT_WEEK = "2027-01-17T12:00:00.000Z";

async function pushEntries(client: ApiClient, batch: Partial<SyncBatch>) {
  return (await client.pushChanges({ events: [], records: [], ...batch })).results;
}

describe.each(BACKENDS)("$name", ({ startBackend }) => {
  const { clock, signIn } = setUpBackend(startBackend);

  async function createAccountWith(batch: Partial<SyncBatch>) {
    const client = await signIn();
    await pushEntries(client, batch);
    return client;
  }

  describe("events", () => {
    it("applies a repeated event once", async () => {
      const events = [buildLessonEvent()];
      const client = await createAccountWith({ events });

      await pushEntries(client, { events });

      expect((await client.pullChanges(0)).totals.xp).toBe(10);
    });

    it.each([
      { payload: { type: "dailyPassed", date: "2027-01-10", isFirstTry: false }, expectedXp: 20 },
      { payload: { type: "checkpointPassed", actId: 1, isFirstTry: false }, expectedXp: 50 },
    ] as const)("pays $payload.type once when two devices send it", async ({ payload, expectedXp }) => {
      const client = await createAccountWith({ events: [buildEvent(payload)] });

      await pushEntries(client, { events: [buildEvent(payload)] });

      expect((await client.pullChanges(0)).totals.xp).toBe(expectedXp);
    });

    it("clamps a future event to its own time", async () => {
      const client = await createAccountWith({
        events: [buildEvent({ type: "heartLost" }, NOON_MS + 5 * DAY_MS)],
      });

      expect((await client.pullChanges(0)).totals.heartEvents).toMatchObject([{ occurredAt: NOON }]);
    });

    it("rejects an invalid event and applies the rest", async () => {
      const results = await pushEntries(await signIn(), {
        events: [buildLessonEvent("intro"), buildLessonEvent()],
      });

      expect(results.map(({ status }) => status)).toEqual(["rejected", "accepted"]);
    });
  });

  describe("records", () => {
    it("answers an older version with the newer one", async () => {
      const client = await createAccountWith({ records: [buildPresetRecord({ name: "Newer" })] });

      const results = await pushEntries(client, {
        records: [buildPresetRecord({ name: "Older" }, { updatedAt: MORNING })],
      });

      expect(results).toMatchObject([{ status: "accepted", record: { value: { name: "Newer" } } }]);
    });

    it("clamps a future version to its own time", async () => {
      const results = await pushEntries(await signIn(), {
        records: [buildPresetRecord({}, { updatedAt: NEXT_WEEK })],
      });

      expect(results).toMatchObject([{ record: { updatedAt: NOON } }]);
    });

    it("does not let the retry of a future version overwrite a later edit", async () => {
      const futureVersion = buildPresetRecord({ name: "Retried" }, { updatedAt: NEXT_WEEK });
      const edit = buildPresetRecord({ name: "Edited" }, { updatedAt: "2027-01-10T12:00:00.001Z" });
      const client = await createAccountWith({ records: [futureVersion, edit] });
      clock.shiftTime(DAY_MS);

      const results = await pushEntries(client, { records: [futureVersion] });

      expect(results).toMatchObject([{ record: { value: { name: "Edited" } } }]);
    });

    it("does not undo a lesson's completion", async () => {
      const completion = buildLessonRecord(
        { status: "complete", completedAt: MORNING },
        { updatedAt: MORNING },
      );
      const client = await createAccountWith({ records: [completion] });

      const results = await pushEntries(client, { records: [buildLessonRecord({ stepIndex: 2 })] });

      expect(results).toMatchObject([{ record: { value: { status: "complete", stepIndex: 2 } } }]);
    });

    it("renames a preset whose name another device has taken", async () => {
      const client = await createAccountWith({ records: [buildPresetRecord({ name: "Pad" })] });

      const results = await pushEntries(client, {
        records: [buildPresetRecord({ name: "pad" }, { key: randomUUID() })],
      });

      expect(results).toMatchObject([{ record: { value: { name: "pad 2" } } }]);
    });

    it("keeps a deleted preset's row", async () => {
      const client = await createAccountWith({ records: [buildPresetRecord({ deleted: true })] });

      expect((await client.pullChanges(0)).records).toMatchObject([{ value: { deleted: true } }]);
    });

    it("preserves patch fields that it does not know", async () => {
      const params = { filter: { cutoffHz: 800, slope: 24 }, unison: 4 };
      const client = await createAccountWith({ records: [buildPresetRecord({ params })] });

      expect((await client.pullChanges(0)).records).toMatchObject([{ value: { params } }]);
    });

    it("rejects a patch with a value out of range and applies the rest", async () => {
      const records = [buildPresetRecord({ params: { filter: { cutoffHz: 0 } } }), buildLessonRecord()];

      const results = await pushEntries(await signIn(), { records });

      expect(results.map(({ status }) => status)).toEqual(["rejected", "accepted"]);
    });

    it("keeps two users' records with the same key apart", async () => {
      const owner = await createAccountWith({
        records: [buildPresetRecord({ name: "Mine" }, { updatedAt: MORNING })],
      });

      await createAccountWith({ records: [buildPresetRecord({ name: "Theirs" })] });

      expect((await owner.pullChanges(0)).records).toMatchObject([{ value: { name: "Mine" } }]);
    });
  });

  describe("batches and pages", () => {
    it("starts an account empty", async () => {
      expect(await (await signIn()).pullChanges(0)).toEqual({
        records: [],
        totals: EMPTY_TOTALS,
        revision: 0,
        hasMore: false,
      });
    });

    it("refuses more than 100 entries", async () => {
      const events = Array.from({ length: 101 }, () => buildLessonEvent());

      await expect(pushEntries(await signIn(), { events })).rejects.toMatchObject({ status: 413 });
    });

    it("returns only the records that changed after a revision", async () => {
      const client = await createAccountWith({ records: [buildPresetRecord()] });
      const { revision } = await client.pullChanges(0);
      await pushEntries(client, { records: [buildLessonRecord()] });

      const page = await client.pullChanges(revision);

      expect(page.records).toMatchObject([{ type: "lessonProgress" }]);
    });

    it("continues a full page from its revision", async () => {
      const records = ["m01-l1", "m01-l2", "m01-l3", "m01-l4"].map((key) => buildLessonRecord({}, { key }));
      const client = await createAccountWith({ records });
      const firstPage = await client.pullChanges(0);

      const secondPage = await client.pullChanges(firstPage.revision);

      expect(firstPage.hasMore).toBe(true);
      expect(secondPage).toMatchObject({ records: [{ key: "m01-l4" }], hasMore: false });
    });
  });
});
