import * as fc from "fast-check";

import { interpolateCurve } from "@/domain/course/loudnessTrim";

import { sampleCurve } from "../sampleCurve";

it("reduces a straight line to its ends", () => {
  expect(sampleCurve((position) => 10 * position)).toEqual([0, 10]);
});

it("measures a straight line at only nine positions", () => {
  const measureDb = vi.fn(() => 0);

  sampleCurve(measureDb);

  expect(measureDb).toHaveBeenCalledTimes(9);
});

it("follows a knee at any position within 1 dB", () => {
  const positionArbitrary = fc.integer({ min: 0, max: 1000 }).map((thousandths) => thousandths / 1000);

  fc.assert(
    fc.property(positionArbitrary, positionArbitrary, (kneePosition, position) => {
      const measureDb = (at) => Math.max(0, 60 * (kneePosition - at));

      expect(Math.abs(interpolateCurve(sampleCurve(measureDb), position) - measureDb(position))).toBeLessThan(
        1,
      );
    }),
    { seed: 1 },
  );
});
