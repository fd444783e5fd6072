import { createPatch } from "@/domain/synth/patch";
import { buildNarrationStep } from "@/test/builders/steps";

import { buildHeldNote, listFailureMessages, SINE } from "./auditBuilders";
import { checkSafety } from "../rules/safetyRule";

it("passes the init patch", () => {
  expect(listFailureMessages(buildNarrationStep(), "safety")).toEqual([]);
});

it("fails a silent sound", () => {
  const step = buildNarrationStep({ patch: createPatch({ osc1: { level: 0 } }) });

  expect(listFailureMessages(step, "safety")).toEqual([expect.stringContaining("is silent at -50")]);
});

it("fails a bass sine that the phone speaker cannot play", () => {
  const step = buildNarrationStep({
    patch: createPatch({ ...SINE, ampEnv: { a: 0.1, r: 0.3 } }),
    sequence: buildHeldNote(33),
  });

  expect(listFailureMessages(step, "safety")).toEqual([expect.stringContaining("is silent at -50")]);
});

it("fails a render above -1 dBFS, as from an engine without its limiter", () => {
  const samples = Float32Array.from({ length: 4800 }, (_, index) => (index % 2 ? 0.95 : -0.95));
  const listener = { render: () => ({ left: samples, right: samples, sampleRateHz: 48000 }) };

  expect(checkSafety(buildNarrationStep(), listener)).toContainEqual({
    isPassed: false,
    message: "the sound: peaks at -0.45 dBFS, at most -1",
  });
});
