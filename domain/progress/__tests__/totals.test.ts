import * as fc from "fast-check";

import { buildEvent, NOON, NOON_MS } from "@/test/builders/syncData";

import { addDays, HOUR_MS } from "../../time";
import type { EventPayload } from "../events";
import { applyEvents, EMPTY_TOTALS } from "../totals";
import { calculateLevel, calculateLevelProgress } from "../xp";

const LESSON = { type: "lessonCompleted", lessonId: "m01-l1", isPerfect: false } as const;
const CHECKPOINT = { type: "checkpointPassed", actId: 1, isFirstTry: false } as const;
const DAILY = { type: "dailyPassed", date: "2027-01-10", isFirstTry: false } as const;
const PLACEMENT = { type: "placementPassed", actId: 1 } as const;
const DRILL = { type: "drillCompleted", skillId: "waveform", correctCount: 10, questionCount: 10 } as const;
const UNLOCK = { type: "achievementUnlocked", code: "firstSound" } as const;
const HEART_LOSS = { type: "heartLost" } as const;

function buildTotals(payloads: EventPayload[]) {
  return applyEvents(
    EMPTY_TOTALS,
    payloads.map((payload) => buildEvent(payload)),
    NOON_MS,
  );
}

it.each([
  { activity: "a lesson", payloads: [LESSON], expectedXp: 10 },
  { activity: "a perfect lesson", payloads: [{ ...LESSON, isPerfect: true }], expectedXp: 15 },
  { activity: "a lesson and its replay", payloads: [LESSON, LESSON], expectedXp: 20 },
  { activity: "one checkpoint passed twice", payloads: [CHECKPOINT, CHECKPOINT], expectedXp: 50 },
  { activity: "two checkpoints", payloads: [CHECKPOINT, { ...CHECKPOINT, actId: 2 }], expectedXp: 100 },
  { activity: "one Daily Patch passed twice", payloads: [DAILY, DAILY], expectedXp: 20 },
  { activity: "two Daily Patches", payloads: [DAILY, { ...DAILY, date: "2027-01-11" }], expectedXp: 40 },
  { activity: "a placement test and a drill", payloads: [PLACEMENT, DRILL], expectedXp: 0 },
])("pays $expectedXp XP for $activity", ({ payloads, expectedXp }) => {
  expect(buildTotals(payloads).xp).toBe(expectedXp);
});

it.each([
  [0, 1],
  [99, 1],
  [100, 2],
  [365, 4],
])("puts %i XP at level %i", (xp, expectedLevel) => {
  expect(calculateLevel(xp)).toBe(expectedLevel);
});

it("measures the progress to the next level", () => {
  expect(calculateLevelProgress(365)).toEqual({ xp: 365, level: 4, nextLevelXp: 400, levelFraction: 0.65 });
});

it("keeps the earliest time when two devices unlock an achievement", () => {
  const events = [buildEvent(UNLOCK, NOON_MS + HOUR_MS), buildEvent(UNLOCK, NOON_MS)];

  expect(applyEvents(EMPTY_TOTALS, events, NOON_MS).achievements).toEqual([
    { code: "firstSound", unlockedAt: NOON },
  ]);
});

it("drops heart events after 48 hours", () => {
  const events = [buildEvent(HEART_LOSS, NOON_MS - 48 * HOUR_MS), buildEvent(HEART_LOSS)];

  expect(applyEvents(EMPTY_TOTALS, events, NOON_MS).heartEvents).toMatchObject([{ occurredAt: NOON }]);
});

it("keeps at most 100 heart events", () => {
  expect(buildTotals(Array(150).fill(HEART_LOSS)).heartEvents).toHaveLength(100);
});

it("stores three years of Daily Patches as one range", () => {
  const payloads = Array.from({ length: 1095 }, (_, index) => ({
    ...DAILY,
    date: addDays(DAILY.date, index),
  }));

  expect(buildTotals(payloads).passedDates).toEqual([{ first: "2027-01-10", last: "2030-01-08" }]);
});

it("gives the same totals for any order of events", () => {
  const payloadArbitrary = fc.oneof(
    fc.constantFrom<EventPayload>(PLACEMENT, DRILL, UNLOCK, HEART_LOSS, { type: "heartRestored" }),
    fc.nat(4).map((index) => ({ ...LESSON, lessonId: `m01-l${index}`, isPerfect: index > 2 })),
    fc.tuple(fc.nat(2), fc.boolean()).map(([actId, isFirstTry]) => ({ ...CHECKPOINT, actId, isFirstTry })),
    fc.nat(5).map((dayCount) => ({ ...DAILY, date: addDays(DAILY.date, dayCount) })),
  );
  const eventArbitrary = fc
    .tuple(payloadArbitrary, fc.nat(72))
    .map(([payload, ageHours]) => buildEvent(payload, NOON_MS - ageHours * HOUR_MS));

  const property = fc.property(fc.array(eventArbitrary, { maxLength: 40, size: "max" }), (events) => {
    expect(applyEvents(EMPTY_TOTALS, [...events].reverse(), NOON_MS)).toEqual(
      applyEvents(EMPTY_TOTALS, events, NOON_MS),
    );
  });
  fc.assert(property, { seed: 1 });
});
