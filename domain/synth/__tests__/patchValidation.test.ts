import * as fc from "fast-check";

import { INIT_PATCH } from "../patch";
import { findPatchErrors } from "../patchValidation";

const SLOT = { source: "lfo", dest: "pitch", amount: 0.5 };

it("accepts the init patch", () => {
  expect(findPatchErrors(INIT_PATCH)).toEqual([]);
});

it.each([
  [null, "patch must be an object, got null"],
  [{ filter: { cutoffHz: 0 } }, "filter.cutoffHz must be in [20, 20000], got 0"],
  [{ fm: NaN }, "fm must be in [0, 1], got NaN"],
  [{ fm: "0.5" }, 'fm must be in [0, 1], got "0.5"'],
  [{ osc2: { semitone: 0.5 } }, "osc2.semitone must be an integer, got 0.5"],
  [{ filter: { type: "notch" } }, 'filter.type must be one of lp, hp, bp, got "notch"'],
  [{ hardSync: 1 }, "hardSync must be one of true, false, got 1"],
  [{ filter: 3 }, "filter must be an object, got 3"],
  [{ filter: { cutoff: 500 } }, "filter.cutoff is not a patch field"],
  [{ "filter.cutoffHz": 500 }, 'the key "filter.cutoffHz" must be written as nested objects'],
  [{ mod: Array(9).fill(SLOT) }, "mod must have at most 8 slots, got 9"],
  [{ mod: [SLOT, { ...SLOT, amount: 2 }] }, "mod[1].amount must be in [-1, 1], got 2"],
])("rejects %j", (patch, expectedMessage) => {
  expect(findPatchErrors(patch)).toEqual([expectedMessage]);
});

it("accepts a field from a newer release when unknown fields are allowed", () => {
  expect(findPatchErrors({ fx: { flanger: { on: true } } }, { allowUnknownFields: true })).toEqual([]);
});

it("names the field in every error, whatever JSON the field holds", () => {
  const property = fc.property(
    fc.constantFrom(...Object.keys(INIT_PATCH)),
    fc.jsonValue(),
    (field, value) => {
      expect(findPatchErrors({ [field]: value }).filter((message) => !message.includes(field))).toEqual([]);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 300 });
});
