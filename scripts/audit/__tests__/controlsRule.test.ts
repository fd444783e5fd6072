import { buildMatchStep } from "@/test/builders/steps";

import { buildRoute, buildTrimmedMatch, listFailureMessages, SINE } from "./auditBuilders";
import { listNearMisses } from "../rules/nearMisses";

const DARK = { filter: { cutoffHz: 1000 } };

describe("a graded control", () => {
  it("passes the cutoff of a saw", () => {
    const step = buildTrimmedMatch(["filter.cutoffHz"], DARK);

    expect(listFailureMessages(step, "controls")).toEqual([]);
  });

  it("fails the cutoff of a sine", () => {
    const step = buildTrimmedMatch(["filter.cutoffHz"], { ...SINE, filter: { cutoffHz: 3000 } });

    expect(listFailureMessages(step, "controls")[0]).toContain("No allowed tolerance passes");
  });

  it("names the smallest tolerance that would pass", () => {
    const step = buildTrimmedMatch(["osc1.level"], { osc1: { level: 0.7 } }, { isLoudnessSubject: true });

    expect(listFailureMessages(step, "controls")[0]).toMatch(
      /^osc1.level at 0.82 instead of 0.7: .* A tolerance of 0.1 passes$/,
    );
  });

  it.each([
    ["filter.cutoffHz", 0.1, 0.08],
    ["ampEnv.r", 0.25, 0.2],
  ])("refuses a %s tolerance of %d", (controlId, tolerance, maxTolerance) => {
    const step = buildMatchStep([controlId], DARK, { tolerance: { [controlId]: tolerance } });

    expect(listFailureMessages(step, "controls")).toEqual([
      `the tolerance of ${controlId} must be at most ${maxTolerance}, got ${tolerance}`,
    ]);
  });
});

describe("a control that is shown but not graded", () => {
  const gradedControls = ["filter.cutoffHz"];

  it("fails when it is audible on the target", () => {
    const step = buildTrimmedMatch([...gradedControls, "fx.reverb.on"], DARK, { gradedControls });

    expect(listFailureMessages(step, "controls")).toEqual([
      "fx.reverb.on is audible on the target. Add it to gradedControls",
    ]);
  });

  it("passes when it does nothing to the target", () => {
    const step = buildTrimmedMatch([...gradedControls, "fx.reverb.mix"], DARK, { gradedControls });

    expect(listFailureMessages(step, "controls")).toEqual([]);
  });
});

describe("the limits of a control that is not graded", () => {
  function buildCheckpointStep(controlId, limits, target = DARK) {
    return buildTrimmedMatch([controlId], target, { gradedControls: [], limits: { [controlId]: limits } });
  }

  it("passes a limit at the first audible value", () => {
    const step = buildCheckpointStep("noise.level", [0.5]);

    expect(listFailureMessages(step, "controls")).toEqual([]);
  });

  it.each([
    ["is missing", []],
    ["is inaudible", [0.25]],
    ["lets an audible value pass", [1]],
  ])("names the right limit when a knob's limit %s", (_, limits) => {
    const step = buildCheckpointStep("noise.level", limits);

    expect(listFailureMessages(step, "controls")).toEqual([
      `the limits of noise.level must be [0.5], got [${limits}]`,
    ]);
  });

  it("names only the audible options of a selector", () => {
    const step = buildCheckpointStep("lfo.shape", [], buildRoute("lfo", "amp.level", 0.85));

    expect(listFailureMessages(step, "controls")).toEqual([
      'the limits of lfo.shape must be ["saw","square","sampleAndHold"], got []',
    ]);
  });

  it("refuses a limit on a control that does nothing to the target", () => {
    const step = buildCheckpointStep("fx.reverb.mix", [1]);

    expect(listFailureMessages(step, "controls")).toEqual([
      "the limits of fx.reverb.mix must be [], got [1]",
    ]);
  });
});

describe("listNearMisses", () => {
  it.each([
    ["moves a knob 1.5 tolerances each way", "sub.level", { sub: { level: 0.5 } }, ["0.38", "0.62"]],
    ["stays within the range", "sub.level", { sub: { level: 0.95 } }, ["0.83"]],
    ["takes the neighboring semitones", "osc2.semitone", { osc2: { semitone: 7 } }, ["6", "8"]],
    ["takes the neighboring divisions", "lfo.rateHz", { lfo: { rateHz: 4, sync: true } }, ["3", "6"]],
    ["takes every other option", "filter.type", {}, ["hp", "bp"]],
    [
      "omits a value that passes because its sign is inaudible",
      "mod.lfo.pitch",
      buildRoute("lfo", "pitch", 0.002),
      ["0.049"],
    ],
  ])("%s", (_, controlId, target, expectedValues) => {
    const misses = listNearMisses(buildMatchStep([controlId], target), controlId);

    expect(misses.map(({ label }) => label.split(" ")[2])).toEqual(expectedValues);
  });

  it("takes only the options that the step offers", () => {
    const step = buildMatchStep(["filter.type"], {}, { choices: { "filter.type": ["lp", "hp"] } });

    expect(listNearMisses(step, "filter.type").map(({ label }) => label)).toEqual([
      "filter.type at hp instead of lp",
    ]);
  });
});
