import { NOON, NOON_MS } from "@/test/builders/syncData";

import { DAY_MS } from "../../time";
import { applyReviewAnswer, createMissedReviewItem, isReviewDue } from "../review";

function buildDueItem(correctStreak: number) {
  return { dueAt: NOON, correctStreak, cleared: false };
}

it("makes a miss due at once", () => {
  expect(isReviewDue(createMissedReviewItem(NOON_MS), NOON_MS)).toBe(true);
});

it("makes a miss due at once when it comes from a clock that is ahead", () => {
  expect(isReviewDue(createMissedReviewItem(NOON_MS + DAY_MS), NOON_MS)).toBe(true);
});

it.each([
  { correctStreak: 1, dueAt: "2027-01-11T12:00:00.000Z", cleared: false },
  { correctStreak: 2, dueAt: "2027-01-13T12:00:00.000Z", cleared: false },
  { correctStreak: 3, dueAt: "2027-01-17T12:00:00.000Z", cleared: true },
])("sets dueAt to $dueAt and cleared to $cleared on correct answer $correctStreak", (expectedItem) => {
  expect(applyReviewAnswer(buildDueItem(expectedItem.correctStreak - 1), true, NOON_MS)).toEqual(
    expectedItem,
  );
});

it("resets the schedule on a wrong answer", () => {
  expect(applyReviewAnswer(buildDueItem(2), false, NOON_MS).correctStreak).toBe(0);
});

it("does not advance an item before it is due", () => {
  expect(applyReviewAnswer(buildDueItem(1), true, NOON_MS - 1).correctStreak).toBe(1);
});

it("never makes a cleared item due", () => {
  expect(isReviewDue({ ...buildDueItem(3), cleared: true }, NOON_MS + 30 * DAY_MS)).toBe(false);
});
