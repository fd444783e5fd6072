import { buildMatchStep } from "@/test/builders/steps";

import { setControlValue } from "../../synth/controls";
import { getCompareOrder } from "../comparison";
import { getFeedback } from "../feedback";
import { gradePatch } from "../grading";

const STEP = buildMatchStep(
  ["filter.cutoffHz"],
  { filter: { cutoffHz: 1000 } },
  { limits: { "noise.level": [0.5], "filter.envAmount": [-0.5, 0.6], "lfo.shape": ["square"] } },
);

function buildAttempt(controlId, value) {
  return setControlValue(STEP.targetPatch, controlId, value);
}

it.each([
  ["a knob short of its limit", "noise.level", 0.49],
  ["a knob between its two limits", "filter.envAmount", -0.4],
  ["an option that is not listed", "lfo.shape", "triangle"],
  ["any value of a control with no limits", "sub.level", 1],
])("passes %s", (_, controlId, value) => {
  expect(gradePatch(STEP, buildAttempt(controlId, value)).isPass).toBe(true);
});

it.each([
  ["a knob at its limit", "noise.level", 0.5],
  ["a knob above its upper limit", "filter.envAmount", 0.7],
  ["a knob below its lower limit", "filter.envAmount", -0.7],
  ["a listed option", "lfo.shape", "square"],
])("fails %s", (_, controlId, value) => {
  expect(gradePatch(STEP, buildAttempt(controlId, value)).isPass).toBe(false);
});

it("gives the usual feedback on a control beyond its limit", () => {
  expect(getFeedback(STEP, buildAttempt("noise.level", 1))).toMatchObject({
    headline: "Noise level too high",
    detail: "Yours is hissier.",
  });
});

it("leaves controls within their limits out of the feedback's count", () => {
  expect(getFeedback(STEP, buildAttempt("filter.cutoffHz", 9000)).gradedCount).toBe(1);
});

it("compares a control beyond its limit", () => {
  expect(getCompareOrder(STEP, buildAttempt("noise.level", 1))).toEqual(["noise.level", "filter.cutoffHz"]);
});
