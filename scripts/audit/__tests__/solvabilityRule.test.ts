import { buildMatchStep } from "@/test/builders/steps";

import { listFailureMessages, SINE } from "./auditBuilders";

const CUTOFF = ["filter.cutoffHz"];
const DARK = { filter: { cutoffHz: 1000 } };

it("passes a start that is far from a reachable target", () => {
  expect(listFailureMessages(buildMatchStep(CUTOFF, DARK), "solvability")).toEqual([]);
});

it("fails a start that is already within tolerance", () => {
  const step = buildMatchStep(CUTOFF, { filter: { cutoffHz: 14000 } });

  expect(listFailureMessages(step, "solvability")).toEqual([
    "the starting patch must fail, and its largest gap is 0.05",
  ]);
});

it("fails a graded control that is not on the panel", () => {
  const step = buildMatchStep(
    CUTOFF,
    { ...DARK, ...SINE },
    { gradedControls: [...CUTOFF, "osc1.wavetable"] },
  );

  expect(listFailureMessages(step, "solvability")).toEqual([
    "controls whose target the panel cannot reach: osc1.wavetable",
  ]);
});

it("fails a target that the selector does not offer", () => {
  const step = buildMatchStep(["osc1.wavetable"], SINE, { choices: { "osc1.wavetable": ["saw", "square"] } });

  expect(listFailureMessages(step, "solvability")).toEqual([
    "controls whose target the panel cannot reach: osc1.wavetable",
  ]);
});

it("fails when a passing patch does not sound like the target", () => {
  const step = buildMatchStep(CUTOFF, { ...DARK, ...SINE });

  expect(listFailureMessages(step, "solvability")).toEqual([
    expect.stringContaining("With osc1.wavetable left at the start"),
  ]);
});

it("allows an ungraded difference that cannot be heard", () => {
  const step = buildMatchStep(CUTOFF, { ...DARK, lfo: { rateHz: 9 } });

  expect(listFailureMessages(step, "solvability")).toEqual([]);
});
