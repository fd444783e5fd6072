import * as fc from "fast-check";

import { buildCurvePath, findCornerIndexes } from "../drawing";

it("draws a straight curve with two points", () => {
  expect(buildCurvePath((x) => 2 * x - 1, { width: 200, height: 100, inset: 0 })).toBe("M0 100L200 0");
});

it("keeps both ends of a jump", () => {
  expect(findCornerIndexes([0, 0, 0, 9, 9, 9], 0.1)).toEqual([0, 2, 3, 5]);
});

it("leaves no value further than the tolerance from its line", () => {
  const valuesArbitrary = fc.array(fc.double({ min: -1, max: 1, noNaN: true }), {
    minLength: 2,
    maxLength: 60,
  });

  fc.assert(
    fc.property(valuesArbitrary, (values) => {
      const cornerIndexes = findCornerIndexes(values, 0.25);

      for (const [index, value] of values.entries()) {
        const endIndex = cornerIndexes.find((cornerIndex) => cornerIndex >= Math.max(index, 1));
        const startIndex = cornerIndexes[cornerIndexes.indexOf(endIndex) - 1];
        const slope = (values[endIndex] - values[startIndex]) / (endIndex - startIndex);
        expect(Math.abs(values[startIndex] + slope * (index - startIndex) - value)).toBeLessThan(0.250001);
      }
    }),
    { seed: 1 },
  );
});
