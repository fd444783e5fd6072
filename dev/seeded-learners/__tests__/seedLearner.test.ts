import { createCourseAccess } from "@/domain/access/courseAccess";
import { calculateStreak } from "@/domain/progress/streak";
import { COURSE } from "@/src/data/course/course";
import { selectDueReviewStepIds, selectIsPro } from "@/src/stores/progress/progressSelectors";
import { buildDrillRound } from "@/test/builders/syncData";
import { launchGuest, type TestDevice } from "@/test/builders/TestDevice";

import { seedLearner } from "../seedLearner";

function getCourseAccess({ stores, totals }: TestDevice) {
  return createCourseAccess(COURSE, { ...totals, startedLessonIds: [], isPro: selectIsPro(stores) });
}

it("leaves the learner who is out of hearts with none", async () => {
  const device = await launchGuest("outOfHearts");

  expect(device.hearts.count).toBe(0);
});

it("queues reviews of questions that the course has", async () => {
  const device = await launchGuest("reviewsDue");

  expect(selectDueReviewStepIds(device.stores)).toHaveLength(3);
});

it("stores the given drill rounds", async () => {
  const device = await launchGuest({ drillRounds: [buildDrillRound({ threshold: 0.3 })] });

  expect(Object.values(device.progress.drillRounds)).toMatchObject([{ threshold: 0.3 }]);
});

it.each([1, 4, 7] as const)("opens checkpoint %i", async (actId) => {
  const device = await launchGuest(`checkpoint${actId}Open`);

  expect(getCourseAccess(device).getCheckpointState(actId)).toBe("available");
});

it("gives the large account the whole course, 2,000 presets and three years of Daily Patches", async () => {
  const device = await launchGuest("largeAccount");

  expect(getCourseAccess(device).nextItem).toBeNull();
  expect(device.presets).toHaveLength(2000);
  expect(calculateStreak(device.totals.passedDates, "2027-01-10")).toBe(1095);
});

it("writes a history that the server accepts", async () => {
  const device = await launchGuest("proMidCourse");

  await device.signIn();

  expect(device.syncState).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
  expect(device.serverAccount.totals.xp).toBe(470);
});

it("deletes the previous learner's database", async () => {
  const device = await launchGuest("midModule1");

  await seedLearner(device, "newGuest");

  expect(device.database.fileNames).not.toContain(`user-${device.session.user?.id}.db`);
});
