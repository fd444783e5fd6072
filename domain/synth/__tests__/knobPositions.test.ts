import * as fc from "fast-check";

import { CONTROL_IDS, getControlDefinition, setControlValue } from "../controls";
import { getKnobOrigin, getKnobPosition, getKnobStepCount, getKnobValue } from "../knobPositions";
import { createPatch, INIT_PATCH } from "../patch";
import { findPatchErrors } from "../patchValidation";

const SYNCED_PATCH = createPatch({ lfo: { sync: true } });
const knobIds = fc.constantFrom(...CONTROL_IDS.filter((id) => getControlDefinition(id).kind === "number"));

describe("getKnobValue", () => {
  it("puts the geometric middle of the cutoff's range at the center", () => {
    expect(getKnobValue(INIT_PATCH, "filter.cutoffHz", 0.5)).toBe(632.5);
  });

  it("rounds a pitch to whole semitones", () => {
    expect(getKnobValue(INIT_PATCH, "osc2.semitone", 0.64)).toBe(7);
  });

  it("snaps a bipolar knob near its center to zero", () => {
    expect(getKnobValue(INIT_PATCH, "filter.envAmount", 0.51)).toBe(0);
  });

  it("snaps a synced rate to a note division", () => {
    expect(getKnobValue(SYNCED_PATCH, "lfo.rateHz", 0.65)).toBe(4);
  });

  it("returns a valid value for any knob at any position", () => {
    const patches = fc.constantFrom(INIT_PATCH, SYNCED_PATCH);
    fc.assert(
      fc.property(patches, knobIds, fc.integer({ min: -200, max: 1200 }), (patch, controlId, permille) => {
        const value = getKnobValue(patch, controlId, permille / 1000);

        expect(findPatchErrors(setControlValue(patch, controlId, value))).toEqual([]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it("rejects a control that is not a knob", () => {
    expect(() => getKnobValue(INIT_PATCH, "filter.type", 0)).toThrow(
      "filter.type must be a number control, got a choice",
    );
  });
});

describe("getKnobPosition", () => {
  it("returns the position that produced a value, to within a detent", () => {
    fc.assert(
      fc.property(knobIds, fc.integer({ min: 0, max: 1000 }), (controlId, permille) => {
        const value = getKnobValue(INIT_PATCH, controlId, permille / 1000);

        expect(Math.abs(getKnobPosition(INIT_PATCH, controlId, value) - permille / 1000)).toBeLessThan(0.013);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it("spreads the note divisions over the whole knob", () => {
    expect(getKnobPosition(SYNCED_PATCH, "lfo.rateHz", 16)).toBe(1);
  });
});

it.each([
  ["filter.cutoffHz", 0],
  ["osc2.detuneCents", 0.5],
])("starts the arc of %s at %d", (controlId, expectedOrigin) => {
  expect(getKnobOrigin(controlId)).toBe(expectedOrigin);
});

it("gives a free-running rate no steps", () => {
  expect(getKnobStepCount(INIT_PATCH, "lfo.rateHz")).toBeNull();
});
