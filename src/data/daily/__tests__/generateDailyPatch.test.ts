import * as fc from "fast-check";

import { gradePatch } from "@/domain/patch-match/grading";
import { addDays } from "@/domain/time";

import { generateDailyPatch } from "../generateDailyPatch";

function generateDays(startDate: string, dayCount: number) {
  return Array.from({ length: dayCount }, (_, dayIndex) => generateDailyPatch(addDays(startDate, dayIndex)));
}

function countDistinct(values: unknown[]) {
  return new Set(values.map((value) => JSON.stringify(value))).size;
}

describe("generateDailyPatch", () => {
  const cycle = generateDays("2027-11-18", 371);

  it("returns a fixed patch for a date", () => {
    const { name, step } = generateDailyPatch("2027-01-04");

    expect([name, step.controls, step.targetPatch.filter.cutoffHz]).toEqual([
      "Platform Clav",
      ["filter.cutoffHz", "mod.velocity.filter.cutoffHz"],
      600,
    ]);
  });

  it("returns the same patch 371 days later, so the audited cycle covers every date", () => {
    const dates = fc.integer({ min: 0, max: 50_000 }).map((dayCount) => addDays("1970-01-01", dayCount));

    fc.assert(
      fc.property(dates, (date) => {
        expect(generateDailyPatch(addDays(date, 371))).toEqual(generateDailyPatch(date));
      }),
      { seed: 371 },
    );
  });

  it("repeats no name within 371 days", () => {
    expect(countDistinct(cycle.map(({ name }) => name))).toBe(371);
  });

  it("repeats no target within 371 days", () => {
    expect(countDistinct(cycle.map(({ step }) => step.targetPatch))).toBe(371);
  });

  it("draws on 27 families", () => {
    expect(countDistinct(cycle.map(({ description }) => description))).toBe(27);
  });

  it("grows from two controls on Monday to five at the weekend", () => {
    const week = generateDays("2027-01-04", 7);

    expect(week.map(({ step }) => step.controls.length)).toEqual([2, 3, 3, 4, 4, 5, 5]);
  });

  it("has two controls on a Monday before the cycle's start date", () => {
    expect(generateDailyPatch("1999-12-27").step.controls).toHaveLength(2);
  });

  it("starts every graded control outside its tolerance", () => {
    const solvedControls = cycle.flatMap(({ step }) =>
      gradePatch(step, step.startPatch)
        .controlGrades.filter(({ isMatch }) => isMatch)
        .map(({ controlId }) => `${step.id}: ${controlId}`),
    );

    expect(solvedControls).toEqual([]);
  });

  it("rejects text that is not a date", () => {
    expect(() => generateDailyPatch("today")).toThrow('date must have the format YYYY-MM-DD, got "today"');
  });
});
