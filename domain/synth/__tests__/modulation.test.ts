import { buildFullMatrixPatch } from "@/test/builders/patches";

import { setControlValue } from "../controls";
import { canSetControl, getModulationRange } from "../modulation";
import { createPatch } from "../patch";

describe("getModulationRange", () => {
  it("spans both sides of the value for an LFO", () => {
    const patch = createPatch({ fm: 0.5, mod: [{ source: "lfo", dest: "fm", amount: -0.25 }] });

    expect(getModulationRange(patch, "fm")).toEqual({ minValue: 0.25, maxValue: 0.75 });
  });

  it("spans one side of the value for an envelope", () => {
    const patch = createPatch({ mod: [{ source: "env2", dest: "osc2.pitch", amount: -0.5 }] });

    expect(getModulationRange(patch, "osc2.semitone")).toEqual({ minValue: -12, maxValue: 0 });
  });

  it("adds the filter's envelope amount to the cutoff's routes, in octaves", () => {
    const patch = createPatch({
      filter: { cutoffHz: 400, envAmount: 0.2 },
      mod: [{ source: "lfo", dest: "filter.cutoffHz", amount: 0.2 }],
    });

    expect(getModulationRange(patch, "filter.cutoffHz")).toEqual({ minValue: 200, maxValue: 1600 });
  });

  it("is undefined when the route's amount is 0", () => {
    const patch = createPatch({ mod: [{ source: "lfo", dest: "fm", amount: 0 }] });

    expect(getModulationRange(patch, "fm")).toBeUndefined();
  });
});

describe("canSetControl with a full matrix", () => {
  it("refuses a ninth route", () => {
    expect(canSetControl(buildFullMatrixPatch(), "mod.lfo.pitch")).toBe(false);
  });

  it("allows a route that is in the matrix", () => {
    expect(canSetControl(buildFullMatrixPatch(), "mod.velocity.pitch")).toBe(true);
  });

  it("allows a new route when a slot's amount is 0", () => {
    const patch = setControlValue(buildFullMatrixPatch(), "mod.velocity.pitch", 0);

    expect(canSetControl(patch, "mod.lfo.pitch")).toBe(true);
  });
});
