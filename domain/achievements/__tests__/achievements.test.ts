import { NOON } from "@/test/builders/syncData";

import { EMPTY_TOTALS } from "../../progress/totals";
import { findNewAchievements, listAchievementProgress } from "../achievements";

const NO_RECORDS = { savedPatchCount: 0, clearedReviewCount: 0 };

it.each([
  { totals: {}, expectedCodes: [] },
  { totals: { completedLessonIds: ["m01-l1"] }, expectedCodes: ["firstSound"] },
  { totals: { perfectLessonCount: 10 }, expectedCodes: ["perfectLesson", "perfectLessons10"] },
  {
    totals: { checkpointActIds: [1, 2, 3, 4, 5, 6, 7] },
    expectedCodes: ["firstCheckpoint", "graduate", "checkpoints4"],
  },
  { totals: { firstTryCount: 9 }, expectedCodes: ["firstTry"] },
  {
    totals: { passedDates: [{ first: "2027-01-01", last: "2027-01-06" }] },
    expectedCodes: ["firstDaily", "streak3"],
  },
  { totals: { drillRoundCount: 1, perfectDrillCount: 1 }, expectedCodes: ["sharpEars", "firstDrill"] },
  { totals: { xp: 900 }, expectedCodes: ["level10"] },
])("unlocks $expectedCodes for $totals", ({ totals, expectedCodes }) => {
  expect(findNewAchievements({ ...EMPTY_TOTALS, ...totals }, NO_RECORDS)).toEqual(expectedCodes);
});

it("unlocks achievements for saved patches and cleared reviews", () => {
  expect(findNewAchievements(EMPTY_TOTALS, { savedPatchCount: 1, clearedReviewCount: 1 })).toEqual([
    "firstPatch",
    "firstReview",
  ]);
});

it("shows the progress toward a locked achievement", () => {
  expect(listAchievementProgress({ ...EMPTY_TOTALS, drillRoundCount: 4 }, NO_RECORDS)).toContainEqual(
    expect.objectContaining({ code: "drills25", current: 4, target: 25, unlockedAt: null }),
  );
});

describe("an unlocked achievement", () => {
  const totals = { ...EMPTY_TOTALS, achievements: [{ code: "firstPatch", unlockedAt: NOON }] };

  it("is not unlocked again", () => {
    expect(findNewAchievements(totals, { ...NO_RECORDS, savedPatchCount: 2 })).toEqual([]);
  });

  it("stays complete when its metric falls", () => {
    expect(listAchievementProgress(totals, NO_RECORDS)).toContainEqual(
      expect.objectContaining({ code: "firstPatch", current: 1, unlockedAt: NOON }),
    );
  });
});
