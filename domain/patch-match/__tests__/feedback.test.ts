import { buildMatchStep } from "@/test/builders/steps";

import { createPatch, INIT_PATCH } from "../../synth/patch";
import { getFeedback } from "../feedback";

function getFeedbackText(controlIds, target, attempt = {}) {
  const { headline, detail } = getFeedback(buildMatchStep(controlIds, target), createPatch(attempt));
  return `${headline}. ${detail}`;
}

function buildPitchRoute(amount) {
  return { mod: [{ source: "env2", dest: "pitch", amount }] };
}

it("returns null for a pass", () => {
  const step = buildMatchStep();

  expect(getFeedback(step, step.targetPatch)).toBeNull();
});

it("names the control, its direction and its sound, and counts the matches", () => {
  const step = buildMatchStep(["sub.level", "filter.cutoffHz"], { filter: { cutoffHz: 500 } });

  expect(getFeedback(step, INIT_PATCH)).toEqual({
    controlId: "filter.cutoffHz",
    headline: "Filter cutoff too high",
    detail: "Yours is brighter.",
    correction: "decrease",
    matchCount: 1,
    gradedCount: 2,
  });
});

it("names the control with the largest normalized gap", () => {
  const target = { filter: { cutoffHz: 5000 }, sub: { level: 0.6 } };

  expect(getFeedbackText(["filter.cutoffHz", "sub.level"], target)).toBe(
    "Sub level too low. Yours is lighter.",
  );
});

it("skips a larger gap that is within its own tolerance", () => {
  const target = { sub: { level: 0.18 }, noise: { level: 0.1 } };
  const step = buildMatchStep(["sub.level", "noise.level"], target, { tolerance: { "sub.level": 0.2 } });

  expect(getFeedback(step, INIT_PATCH).controlId).toBe("noise.level");
});

it("asks for a different waveform without naming the target's", () => {
  expect(getFeedbackText(["osc1.wavetable"], { osc1: { wavetable: "square" } })).toBe(
    "Try a different waveform. Yours is full and buzzy, and the target isn't.",
  );
});

it("asks for a different synced rate", () => {
  expect(getFeedbackText(["lfo.rateHz"], { lfo: { sync: true, rateHz: 8 } })).toBe(
    "Try a different LFO rate. Yours is moving slower.",
  );
});

it("names a switch before the control that depends on it", () => {
  expect(getFeedbackText(["lfo.rateHz", "lfo.sync"], { lfo: { sync: true, rateHz: 8 } })).toBe(
    "Try turning tempo sync on. The target has it, and yours doesn't.",
  );
});

it("describes a high cutoff as thinner on a high-pass filter", () => {
  expect(getFeedbackText(["filter.cutoffHz"], { filter: { type: "hp", cutoffHz: 500 } })).toBe(
    "Filter cutoff too high. Yours is thinner.",
  );
});

it("leads a negative detune to the target on its own side of zero", () => {
  expect(
    getFeedbackText(["osc2.detuneCents"], { osc2: { detuneCents: 15 } }, { osc2: { detuneCents: -80 } }),
  ).toBe("Detune too low. Yours is beating faster.");
});

it("says that an inverted route moves the opposite way", () => {
  expect(getFeedbackText(["mod.env2.pitch"], buildPitchRoute(-0.5), buildPitchRoute(0.5))).toBe(
    "Envelope to pitch too high. Yours is moving the pitch the opposite way.",
  );
});

it("says that a shallower negative route moves less", () => {
  expect(getFeedbackText(["mod.env2.pitch"], buildPitchRoute(-0.9), buildPitchRoute(-0.1))).toBe(
    "Envelope to pitch too high. Yours is moving the pitch less.",
  );
});

it.each([
  ["osc2.wavetable", { osc2: { wavetable: "square", level: 0.5 } }],
  ["lfo.rateHz", { lfo: { rateHz: 9 }, mod: [{ source: "lfo", dest: "pitch", amount: 0.1 }] }],
  ["filtEnv.d", { filtEnv: { d: 3 }, filter: { envAmount: 0.5 } }],
  ["ampEnv.d", { ampEnv: { d: 3, s: 0.2 } }],
])("points to Compare when %s cannot be heard in the attempt", (controlId, target) => {
  expect(getFeedbackText([controlId], target)).toMatch(
    /It does nothing in yours yet, so hear it in Compare\.$/,
  );
});
