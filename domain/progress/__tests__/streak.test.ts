import * as fc from "fast-check";

import { addDays } from "../../time";
import { addDate, hasDate } from "../dateRanges";
import { calculateStreak, summarizeStreak } from "../streak";

const TODAY = "2027-01-10";

const getJanuaryDate = (day: number) => addDays("2026-12-31", day);
const buildJanuaryPasses = (days: number[]) => days.map(getJanuaryDate).reduce(addDate, []);

it.each([
  { situation: "with no pass", days: [], expectedStreak: 0 },
  { situation: "while today's patch is still open", days: [7, 8, 9], expectedStreak: 3 },
  { situation: "when today's pass follows yesterday's", days: [7, 8, 9, 10], expectedStreak: 4 },
  { situation: "after a second pass today", days: [7, 8, 9, 10, 10], expectedStreak: 4 },
  { situation: "when the previous pass was two days ago", days: [7, 8, 10], expectedStreak: 1 },
  { situation: "once it has lapsed", days: [6, 7, 8], expectedStreak: 0 },
  { situation: "when another device's pass fills a gap", days: [7, 8, 10, 9], expectedStreak: 4 },
  {
    situation: "after westward travel and a pass on the earlier date",
    days: [9, 10, 11, 10],
    expectedStreak: 3,
  },
  { situation: "beside passes from a clock that was weeks ahead", days: [25, 26, 27, 10], expectedStreak: 1 },
])("is $expectedStreak $situation", ({ days, expectedStreak }) => {
  expect(calculateStreak(buildJanuaryPasses(days), TODAY)).toBe(expectedStreak);
});

it("keeps the longest streak after a reset", () => {
  expect(summarizeStreak(buildJanuaryPasses([1, 2, 3, 10]), TODAY)).toMatchObject({
    streak: 1,
    longestStreak: 3,
    lastDailyDate: "2027-01-10",
    isPassedToday: true,
  });
});

it("lists the week from Monday", () => {
  const { week } = summarizeStreak(buildJanuaryPasses([3, 4]), "2027-01-05");

  expect(week).toHaveLength(7);
  expect(week.slice(0, 2)).toEqual([
    { date: "2027-01-04", isPassed: true, isToday: false },
    { date: "2027-01-05", isPassed: false, isToday: true },
  ]);
});

describe("for any passes", () => {
  const dayArbitrary = fc.integer({ min: 1, max: 20 });
  const daysArbitrary = fc.array(dayArbitrary, { maxLength: 25, size: "max" });

  it("holds exactly the passed dates", () => {
    const property = fc.property(daysArbitrary, dayArbitrary, (days, day) => {
      expect(hasDate(buildJanuaryPasses(days), getJanuaryDate(day))).toBe(days.includes(day));
    });
    fc.assert(property, { seed: 1 });
  });

  it("keeps one range for each streak, in whatever order the passes arrive", () => {
    const property = fc.property(daysArbitrary, (days) => {
      const firstDays = new Set(days.filter((day) => !days.includes(day - 1)));

      expect(buildJanuaryPasses(days)).toHaveLength(firstDays.size);
    });
    fc.assert(property, { seed: 2 });
  });
});
