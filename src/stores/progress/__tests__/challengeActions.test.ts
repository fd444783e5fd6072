import { createPatch } from "@/domain/synth/patch";
import { DAY_MS } from "@/domain/time";
import { launchGuest } from "@/test/builders/TestDevice";

import { getPresetPatch } from "../../presets/presetState";

const CHECKPOINT_PASS = {
  actId: 1,
  name: "Soft Keys",
  params: createPatch({ filter: { cutoffHz: 1234 } }),
  isFirstTry: false,
};
const DAILY_PASS = { date: "2027-01-10", isPassed: true };
const DAILY_FAILURE = { date: "2027-01-10", isPassed: false };
const DRAFT = { params: CHECKPOINT_PASS.params, tryCount: 2 };

describe("a checkpoint", () => {
  it("pays 50 XP and saves the learner's own patch with its act tag", async () => {
    const device = await launchGuest("checkpoint1Open");

    const result = await device.stores.progressActions.passCheckpoint(CHECKPOINT_PASS);

    expect(result?.reward.earnedXp).toBe(50);
    expect(device.presets).toMatchObject([{ name: "Soft Keys", origin: "checkpoint", actId: 1 }]);
    expect(getPresetPatch(result!.preset).filter.cutoffHz).toBe(1234);
  });

  it("saves a second patch but pays nothing on a replay", async () => {
    const { progressActions } = (await launchGuest("checkpoint2Open")).stores;

    expect(await progressActions.passCheckpoint(CHECKPOINT_PASS)).toMatchObject({
      reward: { earnedXp: 0 },
      preset: { name: "Soft Keys 2" },
    });
  });

  it("does not count a replay as a first try", async () => {
    const device = await launchGuest("checkpoint2Open");

    await device.stores.progressActions.passCheckpoint({ ...CHECKPOINT_PASS, isFirstTry: true });

    expect(device.totals.firstTryCount).toBe(0);
  });

  it("saves neither the pass nor the patch when the transaction fails", async () => {
    const device = await launchGuest("checkpoint1Open");
    device.database.failingSql = /INTO sync_queue/;
    await device.stores.progressActions.passCheckpoint(CHECKPOINT_PASS);

    await device.launch();

    expect(device.totals.checkpointActIds).toEqual([]);
    expect(device.presets).toEqual([]);
  });
});

describe("the Daily Patch", () => {
  it("continues a streak and pays 20 XP", async () => {
    const { progressActions } = (await launchGuest({ streakDays: 3, daysSinceLastDaily: 1 })).stores;

    expect(await progressActions.recordDailyTry(DAILY_PASS)).toMatchObject({
      streak: 4,
      reward: { earnedXp: 20 },
    });
  });

  it("changes neither streak nor XP on a second pass", async () => {
    const { progressActions } = (await launchGuest({ streakDays: 4, daysSinceLastDaily: 0 })).stores;

    expect(await progressActions.recordDailyTry(DAILY_PASS)).toMatchObject({
      streak: 4,
      reward: { earnedXp: 0 },
    });
  });

  it("counts a failed try, which costs no heart", async () => {
    const device = await launchGuest();

    await device.stores.progressActions.recordDailyTry(DAILY_FAILURE);

    expect(device.progress.dailyAttempts).toEqual({ "2027-01-10": { passed: false, tries: 1 } });
    expect(device.hearts.count).toBe(5);
  });

  it("stays passed after a failed replay", async () => {
    const device = await launchGuest({ streakDays: 1, daysSinceLastDaily: 0 });

    await device.stores.progressActions.recordDailyTry(DAILY_FAILURE);

    expect(device.progress.dailyAttempts["2027-01-10"]?.passed).toBe(true);
  });

  it("does not count a pass as a first try after a failed try and a relaunch", async () => {
    const device = await launchGuest({ streakDays: 30 });
    await device.stores.progressActions.recordDailyTry(DAILY_FAILURE);
    await device.launch();

    await device.stores.progressActions.recordDailyTry(DAILY_PASS);

    expect(device.totals.firstTryCount).toBe(0);
  });

  it("credits a pass after midnight to the date on which it was opened", async () => {
    const device = await launchGuest();
    await device.advanceTime(DAY_MS);

    await device.stores.progressActions.recordDailyTry(DAILY_PASS);

    expect(device.totals.passedDates).toEqual([{ first: "2027-01-10", last: "2027-01-10" }]);
  });
});

describe("a draft", () => {
  it("is deleted by the pass of its own checkpoint only", async () => {
    const device = await launchGuest("checkpoint2Open");
    await device.stores.progressActions.saveCheckpointDraft(1, DRAFT);
    await device.stores.progressActions.saveCheckpointDraft(2, DRAFT);
    await device.stores.progressActions.passCheckpoint(CHECKPOINT_PASS);

    await device.launch();

    expect(device.progress.challengeDrafts.checkpoints).toEqual({ 2: DRAFT });
  });

  it("is deleted by the pass of the Daily Patch", async () => {
    const { progressActions } = (await launchGuest()).stores;
    await progressActions.saveDailyDraft("2027-01-10", DRAFT);

    await progressActions.recordDailyTry(DAILY_PASS);

    expect(progressActions.getDailyDraft("2027-01-10")).toBeUndefined();
  });

  it("does not apply to the next day's Daily Patch", async () => {
    const { progressActions } = (await launchGuest()).stores;

    await progressActions.saveDailyDraft("2027-01-10", DRAFT);

    expect(progressActions.getDailyDraft("2027-01-11")).toBeUndefined();
  });

  it("follows a guest into the account", async () => {
    const device = await launchGuest();
    await device.stores.progressActions.saveCheckpointDraft(1, DRAFT);

    await device.signIn();

    expect(device.stores.progressActions.getCheckpointDraft(1)).toEqual(DRAFT);
  });
});

it("records a placement test without XP", async () => {
  const device = await launchGuest("proProducer");

  await device.stores.progressActions.passPlacement(1);

  expect(device.totals).toMatchObject({ placementActIds: [1], xp: 0 });
});
