import { describe, expect, it } from "vitest";

import { runQuery } from "../support/databaseProbes";
import { setUpServer } from "../support/fixtures";
import { buildLessonProgress, buildList, buildPreset, buildRecordOfEachType } from "../support/syncBuilders";
import { pullChanges, pullPresetNames, pushRecords } from "../support/syncRequests";
import { YESTERDAY } from "../support/TestClock";

const server = await setUpServer();

async function signInWithRecords(...records: object[]) {
  const learner = await server.signIn();
  await pushRecords(learner, ...records);
  return learner;
}

describe("merging", () => {
  it("returns a record of each type as it was pushed", async () => {
    const records = buildRecordOfEachType();

    const learner = await signInWithRecords(...records);

    expect((await pullChanges(learner)).records).toEqual(records);
  });

  it("replaces a record with a newer version", async () => {
    const older = buildPreset({ name: "Older" }, { updatedAt: YESTERDAY });
    const learner = await signInWithRecords(older);

    await pushRecords(learner, buildPreset({ name: "Newer" }, { key: older.key }));

    expect(await pullPresetNames(learner)).toEqual(["Newer"]);
  });

  it("answers an older version with the stored one", async () => {
    const newer = buildPreset({ name: "Newer" });
    const older = buildPreset({ name: "Older" }, { key: newer.key, updatedAt: YESTERDAY });
    const learner = await signInWithRecords(newer);

    expect(await pushRecords(learner, older)).toEqual([
      { id: older.entryId, status: "accepted", record: newer },
    ]);
  });

  it("answers every version of a record in one batch with the last", async () => {
    const first = buildLessonProgress({ stepIndex: 1 }, { updatedAt: YESTERDAY });
    const last = buildLessonProgress({ stepIndex: 2 });

    const results = await pushRecords(await server.signIn(), first, last);

    expect(results).toMatchObject([{ record: last }, { record: last }]);
  });

  it("keeps a lesson complete when a newer version says that it is in progress", async () => {
    const completion = buildLessonProgress(
      { status: "complete", completedAt: YESTERDAY },
      { updatedAt: YESTERDAY },
    );
    const learner = await signInWithRecords(completion);

    const [result] = await pushRecords(learner, buildLessonProgress({ status: "inProgress" }));

    expect(result.record.value.status).toBe("complete");
  });

  it("clamps a future updatedAt to the server's time", async () => {
    const record = buildPreset({}, { updatedAt: "2031-01-01T00:00:00.000Z" });

    const [result] = await pushRecords(await server.signIn(), record);

    expect(result.record.updatedAt).toBe("2027-01-10T12:00:00.000Z");
  });

  it("does not let the retry of a future-dated entry overwrite a later edit", async () => {
    const original = buildPreset({ name: "Original" }, { updatedAt: "2031-01-01T00:00:00.000Z" });
    const learner = await signInWithRecords(original);
    const updatedAt = "2027-01-10T13:00:00.000Z";
    server.clock.setTime(updatedAt);
    await pushRecords(learner, buildPreset({ name: "Edited" }, { key: original.key, updatedAt }));

    await pushRecords(learner, original);

    expect(await pullPresetNames(learner)).toEqual(["Edited"]);
  });
});

describe("preset names", () => {
  it("adds a suffix to a name that differs from another only in case", async () => {
    const learner = await signInWithRecords(buildPreset({ name: "Pad" }));

    const [result] = await pushRecords(learner, buildPreset({ name: "PAD" }));

    expect(result.record.value.name).toBe("PAD 2");
  });

  it("gives distinct names to presets that are pushed concurrently", async () => {
    const learner = await server.signIn();

    await Promise.all(buildList(4, () => pushRecords(learner, buildPreset({ name: "Pad" }))));

    expect(await pullPresetNames(learner)).toEqual(["Pad", "Pad 2", "Pad 3", "Pad 4"]);
  });

  it("keeps the name of a preset that is edited", async () => {
    const original = buildPreset({ name: "Pad" }, { updatedAt: YESTERDAY });
    const learner = await signInWithRecords(original);

    await pushRecords(learner, buildPreset({ name: "Pad", params: { fm: 0.5 } }, { key: original.key }));

    expect(await pullPresetNames(learner)).toEqual(["Pad"]);
  });

  it("reuses the name of a deleted preset", async () => {
    const learner = await signInWithRecords(buildPreset({ name: "Pad", deleted: true }));

    const [result] = await pushRecords(learner, buildPreset({ name: "Pad" }));

    expect(result.record.value.name).toBe("Pad");
  });

  it.each(["低音 🎹", "'); DROP TABLE records; --", 'a \\u0000 "b"'])(
    "stores the name %s as typed",
    async (name) => {
      expect(await pullPresetNames(await signInWithRecords(buildPreset({ name })))).toEqual([name]);
    },
  );
});

describe("preset validation", () => {
  it("preserves parameters from a newer release", async () => {
    const params = { osc3: { level: 1 }, filter: { cutoffHz: 800, drive: 0.5 } };

    const learner = await signInWithRecords(buildPreset({ params }));

    expect((await pullChanges(learner)).records[0].value.params).toEqual(params);
  });

  it.each([
    ["value.params: filter.cutoffHz must be in [20, 20000], got 0", { params: { filter: { cutoffHz: 0 } } }],
    ["value.params: Must be at most 16384 bytes of JSON", { params: { note: "x".repeat(16_384) } }],
    ["value.name: Must have 1 to 40 characters", { name: "x".repeat(41) }],
    ["value.name: Must have 1 to 40 characters", { name: "  " }],
    ["value: Must not contain U+0000 or a lone surrogate", { name: "Pad \ud83c" }],
    ["value: Must not contain U+0000 or a lone surrogate", { params: { "key\u0000": 1 } }],
  ])("rejects one preset with %j and accepts the next", async (reason, overrides) => {
    const results = await pushRecords(await server.signIn(), buildPreset(overrides), buildPreset());

    expect(results).toMatchObject([{ status: "rejected", reason }, { status: "accepted" }]);
  });
});

describe("the preset limit", () => {
  const lastPreset = buildPreset({}, { updatedAt: YESTERDAY });

  async function signInAtPresetLimit() {
    const learner = await signInWithRecords(lastPreset);
    await runQuery(
      server,
      `INSERT INTO records (user_id, type, key, revision, record, preset_name)
       SELECT '${learner.user.id}', 'preset', n, 0, '{}', 'Preset ' || n FROM generate_series(1, 4999) AS n`,
    );
    return learner;
  }

  it("rejects preset 5001", async () => {
    const [result] = await pushRecords(await signInAtPresetLimit(), buildPreset());

    expect(result.reason).toBe("A user can have at most 5000 presets");
  });

  it("accepts a new preset after a deletion", async () => {
    const deletion = buildPreset({ deleted: true }, { key: lastPreset.key });

    const results = await pushRecords(await signInAtPresetLimit(), deletion, buildPreset());

    expect(results).toMatchObject([{ status: "accepted" }, { status: "accepted" }]);
  });
});
