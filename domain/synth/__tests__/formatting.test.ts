import { setControlValue } from "../controls";
import { formatControlValue } from "../formatting";
import { createPatch, INIT_PATCH } from "../patch";

it.each([
  ["filter.cutoffHz", 440.4, "440 Hz"],
  ["filter.cutoffHz", 999.7, "1.0 kHz"],
  ["lfo.rateHz", 0.05, "0.05 Hz"],
  ["ampEnv.a", 0.005, "5 ms"],
  ["ampEnv.a", 0.9996, "1.0 s"],
  ["osc1.level", 0.8, "80%"],
  ["filter.envAmount", -0.25, "−25%"],
  ["filter.envAmount", -0.001, "0%"],
  ["osc2.semitone", 7, "+7 st"],
  ["osc2.detuneCents", -12, "−12 cents"],
  ["gainDb", 3, "+3.0 dB"],
  ["mod.lfo.pitch", 0.01, "+24 cents"],
  ["mod.env2.pitch", 0.5, "+12.0 st"],
  ["filter.type", "bp", "Band-pass"],
  ["hardSync", true, "On"],
] as const)("shows %s of %p as %s", (controlId, value, expectedText) => {
  expect(formatControlValue(setControlValue(INIT_PATCH, controlId, value), controlId)).toBe(expectedText);
});

it.each([
  [0.05, "4 bars"],
  [4.6, "1/8"],
  [20, "1/32"],
])("shows a synced rate of %d Hz as %s", (rateHz, expectedText) => {
  expect(formatControlValue(createPatch({ lfo: { rateHz, sync: true } }), "lfo.rateHz")).toBe(expectedText);
});
