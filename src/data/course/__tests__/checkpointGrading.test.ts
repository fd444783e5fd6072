import { gradePatch } from "@/domain/patch-match/grading";
import { setControlValue } from "@/domain/synth/controls";

import { loadCheckpoint } from "../loadContent";

function isPassWith(actId, controlId, value) {
  const { step } = loadCheckpoint(actId);
  return gradePatch(step, setControlValue(step.targetPatch, controlId, value)).isPass;
}

describe.each([
  ["a silent oscillator 1", "osc1.level", 0, [1, 2, 3, 4, 5, 6, 7]],
  ["no sustain", "ampEnv.s", 0, [1, 3, 5, 6]],
  ["full noise", "noise.level", 1, [2, 3, 4, 5, 6, 7]],
  ["full sub", "sub.level", 1, [2, 3, 4, 5, 6, 7]],
  ["deep tremolo", "mod.lfo.amp.level", 0.7, [3, 4, 5, 6, 7]],
])("the target with %s", (_, controlId, value, actIds) => {
  it.each(actIds)("fails the checkpoint of Act %d", (actId) => {
    expect(isPassWith(actId, controlId, value)).toBe(false);
  });
});

it("passes Wobble Bass with any setting of its unused filter envelope", () => {
  expect(isPassWith(3, "filtEnv.d", 10)).toBe(true);
});
