import { calculateStreak } from "@/domain/progress/streak";
import { DAY_MS, MINUTE_MS } from "@/domain/time";
import { buildDrillRound } from "@/test/builders/syncData";
import { launchGuest, launchSignedIn, launchTwoDevices, syncInOrder } from "@/test/builders/TestDevice";

async function launchWithSharedPreset() {
  const { phone, tablet } = await launchTwoDevices();
  const { id } = await phone.savePreset("Pad");
  await syncInOrder(phone, tablet);
  return { phone, tablet, presetId: id };
}

it("adds up the XP and the lost hearts of both devices", async () => {
  const { phone, tablet } = await launchTwoDevices();
  for (const device of [phone, tablet]) {
    await device.missQuestion();
    await device.completeLesson();
  }

  await syncInOrder(phone, tablet, phone);

  expect(phone.totals.xp).toBe(20);
  expect(phone.hearts.count).toBe(3);
});

it("joins passes from both devices into one streak, and unlocks what that earns", async () => {
  const { phone, tablet } = await launchTwoDevices();
  await phone.stores.progressActions.recordDailyTry({ date: "2027-01-08", isPassed: true });
  await tablet.stores.progressActions.recordDailyTry({ date: "2027-01-09", isPassed: true });
  await phone.stores.progressActions.recordDailyTry({ date: "2027-01-10", isPassed: true });

  await syncInOrder(phone, tablet);

  expect(calculateStreak(tablet.totals.passedDates, "2027-01-10")).toBe(3);
  expect(tablet.serverAccount.totals.achievements.map(({ code }) => code)).toContain("streak3");
});

it("does not celebrate an achievement again on the other device", async () => {
  const { tablet } = await launchWithSharedPreset();

  expect(tablet.totals.achievements).toMatchObject([{ code: "firstPatch" }]);
  expect(tablet.progress.uncelebratedCodes).toEqual([]);
});

it("syncs a drill round with its trial history", async () => {
  const { phone, tablet } = await launchTwoDevices();
  await phone.stores.progressActions.completeDrillRound(buildDrillRound({ trialHistory: [3, -4] }));

  await syncInOrder(phone, tablet);

  expect(Object.values(tablet.progress.drillRounds)).toMatchObject([{ trialHistory: [3, -4] }]);
});

it("syncs a deletion", async () => {
  const { phone, tablet, presetId } = await launchWithSharedPreset();
  await tablet.stores.presetActions.deletePreset(presetId);

  await syncInOrder(tablet, phone);

  expect(phone.presets).toEqual([]);
});

it("keeps the newer of two edits, even when the older arrives last", async () => {
  const { phone, tablet, presetId } = await launchWithSharedPreset();
  await tablet.stores.presetActions.renamePreset(presetId, "Older");
  phone.clock.shiftTime(MINUTE_MS);
  await phone.stores.presetActions.renamePreset(presetId, "Newer");

  await syncInOrder(phone, tablet);

  expect(tablet.presetNames).toEqual(["Newer"]);
});

it("keeps an edit from a device whose clock is days behind", async () => {
  const { phone, tablet, presetId } = await launchWithSharedPreset();
  tablet.clock.shiftTime(-5 * DAY_MS);
  await tablet.stores.presetActions.renamePreset(presetId, "Renamed");

  await syncInOrder(tablet, phone);

  expect(phone.presetNames).toEqual(["Renamed"]);
});

it("lets a later edit replace one from a device whose clock is days ahead", async () => {
  const { phone, tablet, presetId } = await launchWithSharedPreset();
  tablet.clock.shiftTime(5 * DAY_MS);
  await tablet.stores.presetActions.renamePreset(presetId, "From the future");
  await syncInOrder(tablet, phone);
  await phone.stores.presetActions.renamePreset(presetId, "Later");

  await syncInOrder(phone, tablet);

  expect(tablet.presetNames).toEqual(["Later"]);
});

it("moves more records than one batch or one page holds", async () => {
  const phone = await launchGuest({ presets: 130 });
  phone.api.pullPageSize = 50;
  await phone.signIn();

  const tablet = await launchSignedIn({ api: phone.api });

  expect(tablet.presets).toHaveLength(130);
});
