import { createPatch, INIT_PATCH } from "../../synth/patch";
import { getListeningTip } from "../knobWords";

it.each([
  ["filter.cutoffHz", "If yours is brighter, turn it down. If it's darker, turn it up."],
  ["osc1.level", "If yours is louder, turn it down. If it's quieter, turn it up."],
  [
    "osc2.detuneCents",
    "If yours is beating faster, turn it toward zero. If it's beating slower, turn it away from zero.",
  ],
] as const)("says what to listen for on %s", (controlId, expectedTip) => {
  expect(getListeningTip(controlId, INIT_PATCH)).toBe(expectedTip);
});

it("describes oscillator 1's level as a balance when the target has another layer", () => {
  expect(getListeningTip("osc1.level", createPatch({ sub: { level: 0.5 } }))).toMatch(
    /heavier on the first layer/,
  );
});
