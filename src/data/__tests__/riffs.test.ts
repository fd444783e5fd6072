import { createPatch, INIT_PATCH } from "@/domain/synth/patch";

import { loadSequence } from "../course/loadContent";
import { loadRiff } from "../riffs";

it.each([
  ["a pad", { ampEnv: { a: 1 } }, "act6-chords"],
  ["a slow mono sound", { ampEnv: { a: 1 }, voice: { mode: "mono" } }, "act6-held"],
  ["a bass", { sub: { level: 0.7 } }, "act3-bass"],
  ["a lead", { voice: { mode: "legato" } }, "act5-lead"],
  ["a pluck", { ampEnv: { s: 0 } }, "act2-pluck"],
  ["the init patch", {}, "act4-keys"],
])("chooses a riff that suits %s", (_, overrides, expectedSequenceId) => {
  expect(loadRiff({ params: createPatch(overrides) })).toBe(loadSequence(expectedSequenceId));
});

it("prefers the sound's own riff", () => {
  expect(loadRiff({ params: INIT_PATCH, sequenceId: "act7-bell" })).toBe(loadSequence("act7-bell"));
});

it("chooses a riff when a stored draft names one that has left the app", () => {
  expect(loadRiff({ params: INIT_PATCH, sequenceId: "removed" })).toBe(loadSequence("act4-keys"));
});
