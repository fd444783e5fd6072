import { DAY_MS, HOUR_MS } from "@/domain/time";
import { getLessonSummary } from "@/src/data/course/lessonIndex";
import { buildDrillRound } from "@/test/builders/syncData";
import { launchGuest } from "@/test/builders/TestDevice";

import { selectDueReviewStepIds, selectUpcomingReviews, sortDrillRounds } from "../progressSelectors";

const { stepId } = getLessonSummary("m01-l1").questions[0]!;

describe("a review", () => {
  it.each([
    { answer: "correct", isCorrect: true, expectedHeartCount: 3 },
    { answer: "wrong", isCorrect: false, expectedHeartCount: 2 },
  ])(
    "leaves $expectedHeartCount of 2 hearts after a $answer answer",
    async ({ isCorrect, expectedHeartCount }) => {
      const device = await launchGuest({ dueReviews: [stepId], heartCount: 2 });

      const result = await device.stores.progressActions.answerReview({ stepId, isCorrect });

      expect(result?.isHeartRestored).toBe(isCorrect);
      expect(device.hearts.count).toBe(expectedHeartCount);
    },
  );

  it("comes back a day after the first correct answer", async () => {
    const { stores, clock } = await launchGuest({ dueReviews: [stepId] });

    await stores.progressActions.answerReview({ stepId, isCorrect: true });

    expect(selectDueReviewStepIds(stores)).toEqual([]);
    expect(selectUpcomingReviews(stores)).toEqual({ dueAtMs: clock.getTimeMs() + DAY_MS, count: 1 });
  });

  it("is cleared by three correct answers on its due dates", async () => {
    const device = await launchGuest({ dueReviews: [stepId] });

    for (const intervalDays of [1, 3, 7]) {
      await device.stores.progressActions.answerReview({ stepId, isCorrect: true });
      await device.advanceTime(intervalDays * DAY_MS);
    }

    expect(selectDueReviewStepIds(device.stores)).toEqual([]);
    expect(selectUpcomingReviews(device.stores)).toBeNull();
  });

  it("is ignored when its step has left the course", async () => {
    const { stores } = await launchGuest({ dueReviews: [stepId, "m01-l1.removed"] });

    expect(selectDueReviewStepIds(stores)).toEqual([stepId]);
  });
});

describe("a drill", () => {
  it("restores no heart when hearts are full", async () => {
    const { stores } = await launchGuest();

    expect(await stores.progressActions.restoreHeart()).toEqual({ isHeartRestored: false });
  });

  it("restores a heart from 0 even after the clock was set back", async () => {
    const device = await launchGuest("outOfHearts");
    await device.advanceTime(-2 * HOUR_MS);

    await device.stores.progressActions.restoreHeart();

    expect(device.hearts.count).toBe(1);
  });

  it("loads the last 30 rounds of each skill, in order", async () => {
    const device = await launchGuest();
    await device.stores.progressActions.completeDrillRound(buildDrillRound({ skillId: "attack" }));
    for (let nextDifficulty = 1; nextDifficulty <= 32; nextDifficulty++) {
      await device.stores.progressActions.completeDrillRound(buildDrillRound({ nextDifficulty }));
    }

    await device.launch();

    const rounds = sortDrillRounds(device.progress.drillRounds);
    expect(rounds).toHaveLength(31);
    expect(rounds.slice(0, 2)).toMatchObject([{ skillId: "attack" }, { nextDifficulty: 3 }]);
  });

  it("refuses a round that could not be read back", async () => {
    const { stores } = await launchGuest();

    expect(
      await stores.progressActions.completeDrillRound(buildDrillRound({ nextDifficulty: NaN })),
    ).toBeNull();
  });
});
