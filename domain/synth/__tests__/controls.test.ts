import * as fc from "fast-check";

import {
  CONTROL_IDS,
  getControlDefinition,
  getControlValue,
  isControlId,
  setControlValue,
} from "../controls";
import { createPatch, INIT_PATCH, mergePatch } from "../patch";
import { MATRIX_DESTINATIONS } from "../patchParams";

function createFullMatrixPatch(firstAmount = 0.5) {
  const dests = MATRIX_DESTINATIONS.slice(0, 8);
  return createPatch({
    mod: dests.map((dest, index) => ({ source: "lfo", dest, amount: index === 0 ? firstAmount : 0.5 })),
  });
}

describe("setControlValue", () => {
  it("changes that control and no other", () => {
    const knobIds = CONTROL_IDS.filter((controlId) => getControlDefinition(controlId).kind === "number");
    const property = fc.property(fc.constantFrom(...knobIds), (controlId) => {
      const patch = setControlValue(INIT_PATCH, controlId, 0.123);

      const changedIds = CONTROL_IDS.filter(
        (id) => getControlValue(patch, id) !== getControlValue(INIT_PATCH, id),
      );

      expect(changedIds).toEqual([controlId]);
    });

    fc.assert(property, { seed: 1 });
  });

  it("updates a route in its own slot", () => {
    const patch = setControlValue(createFullMatrixPatch(), "mod.lfo.osc2.pitch", -1);

    expect(patch.mod[1]).toEqual({ source: "lfo", dest: "osc2.pitch", amount: -1 });
  });

  it("gives a new route the slot of a route at 0 when the matrix is full", () => {
    const patch = setControlValue(createFullMatrixPatch(0), "mod.env2.fm", 1);

    expect(patch.mod[0]).toEqual({ source: "env2", dest: "fm", amount: 1 });
  });

  it("rejects a ninth route", () => {
    expect(() => setControlValue(createFullMatrixPatch(), "mod.env2.fm", 1)).toThrow(
      "all 8 matrix slots are in use",
    );
  });
});

it("reads a route that is not in the matrix as 0", () => {
  expect(getControlValue(INIT_PATCH, "mod.lfo.pitch")).toBe(0);
});

it.each(["filter", "mod.lfo.gainDb", "toString"])("does not take %s for a control id", (id) => {
  expect(isControlId(id)).toBe(false);
});

describe("mergePatch", () => {
  it("keeps the other fields of a group", () => {
    expect(createPatch({ filter: { cutoffHz: 500 } }).filter).toEqual({
      type: "lp",
      cutoffHz: 500,
      resonance: 0,
      envAmount: 0,
    });
  });

  it("replaces the whole matrix", () => {
    expect(mergePatch(createFullMatrixPatch(), { mod: [] }).mod).toEqual([]);
  });
});
