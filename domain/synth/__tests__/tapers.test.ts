import * as fc from "fast-check";

import { CONTROL_IDS, getControlDefinition } from "../controls";
import { PARAMETERS } from "../parameters";
import { denormalizeValue, normalizeValue } from "../tapers";

const knobs = fc.constantFrom(
  ...CONTROL_IDS.map(getControlDefinition).filter((control) => control.kind === "number"),
);
const positions = fc.double({ min: 0, max: 1, noNaN: true });

it.each([
  ["osc1.level", 0.25, 0.25],
  ["filter.cutoffHz", 200, 0.33],
  ["ampEnv.a", 0, 0],
  ["ampEnv.a", 0.005, 0.04],
  ["ampEnv.a", 0.5, 0.52],
  ["osc2.detuneCents", 0, 0.5],
  ["osc2.detuneCents", 15, 0.69],
] as const)("puts %s of %d at position %d", (parameterId, value, expectedPosition) => {
  expect(normalizeValue(PARAMETERS[parameterId], value)).toBeCloseTo(expectedPosition, 2);
});

it("returns to the same position from that position's value", () => {
  const property = fc.property(knobs, positions, (knob, position) => {
    expect(normalizeValue(knob, denormalizeValue(knob, position))).toBeCloseTo(position, 9);
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});

it("never lowers the value as the position rises", () => {
  const property = fc.property(knobs, positions, positions, (knob, position, rise) => {
    expect(denormalizeValue(knob, position + rise)).toBeGreaterThanOrEqual(denormalizeValue(knob, position));
  });

  fc.assert(property, { seed: 2, numRuns: 500 });
});

it("clamps a position outside [0, 1] to the range", () => {
  expect([-3, 3].map((position) => denormalizeValue(PARAMETERS["filter.cutoffHz"], position))).toEqual([
    20, 20000,
  ]);
});
