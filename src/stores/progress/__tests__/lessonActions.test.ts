import { HOUR_MS } from "@/domain/time";
import { launchGuest } from "@/test/builders/TestDevice";

const POSITION = { stepIndex: 10, missedStepIds: ["m01-l1.a", "m01-l1.b"], retryStepIds: ["m01-l1.b"] };

describe("resuming", () => {
  it("returns the saved step and its missed questions after a relaunch", async () => {
    const device = await launchGuest();
    await device.stores.progressActions.saveLessonPosition("m01-l1", POSITION);

    await device.launch();

    expect(device.stores.progressActions.getLessonPosition("m01-l1")).toEqual(POSITION);
  });

  it("starts a replay from the first step", async () => {
    const device = await launchGuest({ stepIndex: 9 });

    await device.completeLesson("m01-l1");

    expect(device.stores.progressActions.getLessonPosition("m01-l1").stepIndex).toBe(0);
  });

  it("keeps a lesson complete during a replay", async () => {
    const device = await launchGuest({ lessonCount: 1 });

    await device.stores.progressActions.saveLessonPosition("m01-l1", POSITION);

    expect(device.progress.lessons["m01-l1"]).toMatchObject({ status: "complete", stepIndex: 10 });
  });
});

describe("a missed question", () => {
  it("saves the lost heart, the review item and the position together", async () => {
    const device = await launchGuest();
    await device.missQuestion("m01-l1.a");

    await device.launch();

    expect(device.hearts.count).toBe(4);
    expect(device.progress.reviewItems["m01-l1.a"]).toMatchObject({ correctStreak: 0, cleared: false });
    expect(device.progress.lessons["m01-l1"]?.retryStepIds).toEqual(["m01-l1.a"]);
  });

  it("says when it took the last heart", async () => {
    const device = await launchGuest({ heartCount: 1 });

    expect(await device.missQuestion()).toMatchObject({ count: 0, isOutOfHearts: true });
  });

  it("costs a Pro learner no heart", async () => {
    const device = await launchGuest({ isPro: true });

    await device.missQuestion();

    expect(device.totals.heartEvents).toEqual([]);
  });

  it("resets a review that was under way", async () => {
    const device = await launchGuest({ dueReviews: ["m01-l1.a"] });
    await device.stores.progressActions.answerReview({ stepId: "m01-l1.a", isCorrect: true });

    await device.missQuestion("m01-l1.a");

    expect(device.progress.reviewItems["m01-l1.a"]?.correctStreak).toBe(0);
  });
});

describe("completing a lesson", () => {
  it("lists the XP of a perfect lesson", async () => {
    const { stores } = await launchGuest();

    const reward = await stores.progressActions.completeLesson({ lessonId: "m01-l1", isPerfect: true });

    expect(reward).toMatchObject({
      xpLines: [
        { reason: "lesson", xp: 10 },
        { reason: "perfectLesson", xp: 5 },
      ],
      earnedXp: 15,
      isLevelUp: false,
    });
  });

  it("reports a level-up at 100 XP", async () => {
    const device = await launchGuest({ lessonCount: 9 });

    expect(await device.completeLesson()).toMatchObject({ isLevelUp: true, after: { xp: 100, level: 2 } });
  });

  it("counts completions that overlap", async () => {
    const device = await launchGuest();

    await Promise.all([device.completeLesson("m01-l1"), device.completeLesson("m01-l2")]);

    expect(device.totals.xp).toBe(20);
  });
});

describe("achievements", () => {
  it("keeps an uncelebrated achievement across a relaunch", async () => {
    const device = await launchGuest();
    await device.completeLesson();

    await device.launch();

    expect(device.progress.uncelebratedCodes).toEqual(["firstSound"]);
  });

  it("celebrates an achievement only once", async () => {
    const device = await launchGuest();
    await device.completeLesson("m01-l1");
    await device.stores.progressActions.markAchievementsCelebrated(["firstSound"]);
    await device.launch();

    await device.completeLesson("m01-l2");

    expect(device.progress.uncelebratedCodes).toEqual([]);
  });
});

it("refills hearts while the app is closed", async () => {
  const device = await launchGuest("outOfHearts");
  device.clock.shiftTime(8 * HOUR_MS);

  await device.launch();

  expect(device.hearts.count).toBe(2);
});
