import { buildMatchStep } from "@/test/builders/steps";

import { createPatch, INIT_PATCH } from "../../synth/patch";
import { getHint } from "../hint";

it("marks the quarter of a knob that holds the target", () => {
  expect(getHint(buildMatchStep(["fm"], { fm: 0.42 }), INIT_PATCH, "fm")).toEqual({
    controlId: "fm",
    region: { minValue: 0.25, maxValue: 0.5 },
    text: "It's between 25% and 50%.",
  });
});

it("keeps the region inside the knob's range", () => {
  expect(getHint(buildMatchStep(["fm"], { fm: 1 }), INIT_PATCH, "fm").text).toBe(
    "It's between 75% and 100%.",
  );
});

it("marks the learner's side of zero for detune", () => {
  const step = buildMatchStep(["osc2.detuneCents"], { osc2: { detuneCents: 25 } });

  expect(getHint(step, createPatch({ osc2: { detuneCents: -90 } }), "osc2.detuneCents").text).toBe(
    "It's between −56 cents and −6 cents.",
  );
});

it("narrows a selector to two of the options that it offers", () => {
  const choices = { "osc1.wavetable": ["sine", "saw", "square"] };
  const step = buildMatchStep(["osc1.wavetable"], { osc1: { wavetable: "sine" } }, { choices });

  expect(getHint(step, INIT_PATCH, "osc1.wavetable").text).toBe("It's either Sine or Saw.");
});
