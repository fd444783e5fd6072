import { buildMatchStep } from "@/test/builders/steps";

import { createPatch } from "../../synth/patch";
import { gradePatch } from "../grading";

function isPass(controlId, target, attempt, tolerance = {}) {
  return gradePatch(buildMatchStep([controlId], target, { tolerance }), createPatch(attempt)).isPass;
}

function buildRoutePatch(source, amount, shape = "sine") {
  return { lfo: { shape }, mod: [{ source, dest: "filter.cutoffHz", amount }] };
}

describe("tolerance", () => {
  it("passes a gap of exactly 0.08", () => {
    expect(isPass("sub.level", { sub: { level: 0.5 } }, { sub: { level: 0.42 } })).toBe(true);
  });

  it("fails a gap of 0.081", () => {
    expect(isPass("sub.level", { sub: { level: 0.5 } }, { sub: { level: 0.581 } })).toBe(false);
  });

  it("uses a control's own tolerance", () => {
    expect(
      isPass("sub.level", { sub: { level: 0.5 } }, { sub: { level: 0.65 } }, { "sub.level": 0.15 }),
    ).toBe(true);
  });

  it("fails when only one of the listed controls is off", () => {
    const step = buildMatchStep(["sub.level", "noise.level"], { sub: { level: 0.5 }, noise: { level: 0.5 } });

    expect(gradePatch(step, createPatch({ sub: { level: 0.5 } })).isPass).toBe(false);
  });

  it("ignores a control that is not graded", () => {
    expect(isPass("sub.level", { sub: { level: 0.5 } }, { sub: { level: 0.5 }, gainDb: -12 })).toBe(true);
  });
});

describe("scales", () => {
  it.each([
    [10000, 15000, true],
    [100, 150, true],
    [100, 200, false],
  ])("compares a cutoff of %d Hz with %d Hz by ratio", (targetHz, attemptHz, expected) => {
    expect(
      isPass("filter.cutoffHz", { filter: { cutoffHz: targetHz } }, { filter: { cutoffHz: attemptHz } }),
    ).toBe(expected);
  });

  it("fails an LFO rate of 0.4 Hz for 0.2 Hz", () => {
    expect(isPass("lfo.rateHz", { lfo: { rateHz: 0.2 } }, { lfo: { rateHz: 0.4 } })).toBe(false);
  });

  it("fails a 5 ms attack for 500 ms", () => {
    expect(isPass("ampEnv.a", { ampEnv: { a: 0.5 } }, { ampEnv: { a: 0.005 } })).toBe(false);
  });

  it("fails no detune for 15 cents", () => {
    expect(isPass("osc2.detuneCents", { osc2: { detuneCents: 15 } }, {})).toBe(false);
  });

  it("fails a missing route for an amount of 10%", () => {
    expect(isPass("mod.lfo.filter.cutoffHz", buildRoutePatch("lfo", 0.1), {})).toBe(false);
  });
});

describe("values that sound the same", () => {
  it("passes detune of the opposite sign", () => {
    expect(isPass("osc2.detuneCents", { osc2: { detuneCents: 15 } }, { osc2: { detuneCents: -15 } })).toBe(
      true,
    );
  });

  it.each(["sine", "triangle", "square", "sampleAndHold"])(
    "passes an inverted route from a %s LFO",
    (shape) => {
      const [target, attempt] = [0.4, -0.4].map((amount) => buildRoutePatch("lfo", amount, shape));

      expect(isPass("mod.lfo.filter.cutoffHz", target, attempt)).toBe(true);
    },
  );

  it("fails an inverted route from a saw LFO", () => {
    const [target, attempt] = [0.4, -0.4].map((amount) => buildRoutePatch("lfo", amount, "saw"));

    expect(isPass("mod.lfo.filter.cutoffHz", target, attempt)).toBe(false);
  });

  it("fails an inverted route from the envelope", () => {
    expect(
      isPass("mod.env2.filter.cutoffHz", buildRoutePatch("env2", 0.4), buildRoutePatch("env2", -0.4)),
    ).toBe(false);
  });

  it("passes a route in another matrix slot", () => {
    const target = buildRoutePatch("lfo", 0.4);
    const attempt = { mod: [{ source: "velocity", dest: "pitch", amount: 0 }, ...target.mod] };

    expect(isPass("mod.lfo.filter.cutoffHz", target, attempt)).toBe(true);
  });

  it("passes a synced rate that snaps to the target's division", () => {
    expect(
      isPass("lfo.rateHz", { lfo: { sync: true, rateHz: 4 } }, { lfo: { sync: true, rateHz: 4.4 } }),
    ).toBe(true);
  });
});

describe("stepped controls", () => {
  it.each([
    ["osc1.wavetable", { osc1: { wavetable: "square" } }],
    ["osc2.semitone", { osc2: { semitone: 1 } }],
    ["filter.type", { filter: { type: "hp" } }],
    ["lfo.shape", { lfo: { shape: "triangle" } }],
    ["lfo.rateHz", { lfo: { sync: true, rateHz: 3 } }],
    ["hardSync", { hardSync: true }],
  ])("fails %s one step from its target, at any tolerance", (controlId, target) => {
    expect(isPass(controlId, target, {}, { [controlId]: 0.2 })).toBe(false);
  });
});
