import * as fc from "fast-check";

import { buildEvent, NOON_MS } from "@/test/builders/syncData";
import { calculateReferenceHearts } from "@/test/sync/support/referenceHearts";

import { HOUR_MS } from "../../time";
import { calculateHearts } from "../hearts";

const getTimeMs = (hoursAfterNoon: number) => NOON_MS + hoursAfterNoon * HOUR_MS;
const buildLosses = (...hours: number[]) =>
  hours.map((hour) => buildEvent({ type: "heartLost" }, getTimeMs(hour)));
const buildRestore = (hour: number) => buildEvent({ type: "heartRestored" }, getTimeMs(hour));

it("starts with five hearts and no refill", () => {
  expect(calculateHearts([], NOON_MS)).toEqual({ count: 5, refillAtMs: null });
});

it("starts the four-hour refill at the first loss", () => {
  expect(calculateHearts(buildLosses(0), NOON_MS)).toEqual({ count: 4, refillAtMs: getTimeMs(4) });
});

it("does not restart the refill on a further loss", () => {
  expect(calculateHearts(buildLosses(0, 3), getTimeMs(3))).toEqual({ count: 3, refillAtMs: getTimeMs(4) });
});

it.each([
  [3.99, 0],
  [4, 1],
  [9, 2],
  [20, 5],
  [40, 5],
])("refills from 0, after %d hours, to %i", (hours, expectedCount) => {
  expect(calculateHearts(buildLosses(0, 0, 0, 0, 0), getTimeMs(hours)).count).toBe(expectedCount);
});

it("carries no debt from a loss at 0 hearts", () => {
  expect(calculateHearts([...buildLosses(0, 0, 0, 0, 0, 0, 0), buildRestore(1)], getTimeMs(1)).count).toBe(1);
});

it("keeps the refill time when a heart is restored", () => {
  expect(calculateHearts([...buildLosses(0, 0), buildRestore(1)], getTimeMs(1))).toEqual({
    count: 4,
    refillAtMs: getTimeMs(4),
  });
});

it("starts a new refill after hearts have been full", () => {
  const events = [...buildLosses(0, 2), buildRestore(1)];

  expect(calculateHearts(events, getTimeMs(2))).toEqual({ count: 4, refillAtMs: getTimeMs(6) });
});

it("does not let yesterday's losses drain today's hearts when they arrive late", () => {
  expect(calculateHearts(buildLosses(0, -24, -24, -24, -24, -24), NOON_MS).count).toBe(4);
});

it("counts a loss when the clock is set back by a day", () => {
  expect(calculateHearts(buildLosses(0), getTimeMs(-24)).count).toBe(4);
});

it("ignores a loss from a clock that was a year ahead", () => {
  expect(calculateHearts(buildLosses(365 * 24), NOON_MS).count).toBe(5);
});

describe("for any events and any clock", () => {
  const eventArbitrary = fc
    .tuple(fc.constantFrom("heartLost", "heartLost", "heartRestored"), fc.integer({ min: -120, max: 0 }))
    .map(([type, halfHours]) => buildEvent({ type }, getTimeMs(halfHours / 2)));
  const eventsArbitrary = fc.array(eventArbitrary, { maxLength: 60, size: "max" });
  const timeArbitrary = fc.integer({ min: getTimeMs(-120), max: getTimeMs(60) });

  it("keeps hearts within 0 to 5, with a refill time exactly when they are below 5", () => {
    const property = fc.property(eventsArbitrary, timeArbitrary, (events, nowMs) => {
      const { count, refillAtMs } = calculateHearts(events, nowMs);

      expect([0, 1, 2, 3, 4, 5]).toContain(count);
      expect(refillAtMs !== null && refillAtMs > nowMs).toBe(count < 5);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it("does not depend on the order in which events arrive", () => {
    const property = fc.property(eventsArbitrary, timeArbitrary, (events, nowMs) => {
      expect(calculateHearts([...events].reverse(), nowMs)).toEqual(calculateHearts(events, nowMs));
    });
    fc.assert(property, { seed: 2 });
  });

  it("agrees with an independent model", () => {
    const property = fc.property(eventsArbitrary, (events) => {
      const changes = events.map(({ id, type, occurredAt }) => ({
        id,
        isLoss: type === "heartLost",
        timeMs: Date.parse(occurredAt),
      }));

      expect(calculateHearts(events, NOON_MS).count).toBe(calculateReferenceHearts(changes, NOON_MS));
    });
    fc.assert(property, { seed: 3, numRuns: 300 });
  });
});
