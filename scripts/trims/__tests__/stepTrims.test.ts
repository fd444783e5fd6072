import { applyLoudnessTrim } from "@/domain/course/loudnessTrim";
import { createPatch } from "@/domain/synth/patch";
import { measureLoudnessLufs } from "@/scripts/audio/loudness";
import { renderLoop } from "@/scripts/content/renderLoop";
import { buildAbChoiceStep, buildMatchStep, buildSequence, buildTryStep } from "@/test/builders/steps";

import { createStepTrims } from "../stepTrims";
import { areTrimsCurrent, updateTrims } from "../trimFiles";

function measureTrimmedLufs(patch, trim) {
  return measureLoudnessLufs(renderLoop(applyLoudnessTrim(patch, trim), buildSequence()));
}

describe("createStepTrims", () => {
  it("puts each sound of a choice at -20 LUFS", () => {
    const step = buildAbChoiceStep();

    const [trimA, trimB] = createStepTrims(step);

    expect(
      [measureTrimmedLufs(step.patchA, trimA), measureTrimmedLufs(step.patchB, trimB)].map(Math.round),
    ).toEqual([-20, -20]);
  });

  it("keeps the difference between two sounds when loudness is the subject", () => {
    const [patchA, patchB] = [0.8, 0.566].map((level) => createPatch({ osc1: { level } }));

    const [trimA, trimB] = createStepTrims(buildAbChoiceStep({ patchA, patchB, isLoudnessSubject: true }));

    expect([measureTrimmedLufs(patchA, trimA), measureTrimmedLufs(patchB, trimB)].map(Math.round)).toEqual([
      -17, -23,
    ]);
  });

  it("holds the loudness while a try step's knob turns", () => {
    const [trim] = createStepTrims(buildTryStep());

    const levelsLufs = [250, 700, 3000, 20000].map((cutoffHz) =>
      measureTrimmedLufs(createPatch({ filter: { cutoffHz } }), trim),
    );

    expect(levelsLufs.map(Math.round)).toEqual([-20, -20, -20, -20]);
  });

  it("holds the loudness on both routes through a challenge whose controls interact", () => {
    const [trim] = createStepTrims(
      buildMatchStep(["filter.type", "filter.cutoffHz"], { filter: { type: "hp", cutoffHz: 1000 } }),
    );
    const filters = [
      { type: "lp", cutoffHz: 20000 },
      { type: "lp", cutoffHz: 400 },
      { type: "hp", cutoffHz: 2500 },
      { type: "hp", cutoffHz: 1000 },
    ];

    const levelsLufs = filters.map((filter) => measureTrimmedLufs(createPatch({ filter }), trim));

    expect(levelsLufs.map(Math.round)).toEqual([-20, -20, -20, -20]);
  });

  it("leaves only the volume controls uncompensated when loudness is the subject", () => {
    const step = buildTryStep({
      controls: ["osc1.level", "ampEnv.s", "filter.cutoffHz"],
      isLoudnessSubject: true,
    });

    expect(Object.keys(createStepTrims(step)[0].curves)).toEqual(["filter.cutoffHz"]);
  });

  it("stores no curve for a control that leaves the loudness alone", () => {
    expect(createStepTrims(buildTryStep({ controls: ["lfo.rateHz"] }))[0].curves).toEqual({});
  });
});

describe("a trims file", () => {
  const buildTrimFile = () => updateTrims([buildAbChoiceStep()], {});

  it("stays current when the wording changes", () => {
    expect(areTrimsCurrent(buildAbChoiceStep({ title: "Which is darker?" }), buildTrimFile())).toBe(true);
  });

  it.each([
    ["a patch", { patchB: createPatch({ filter: { cutoffHz: 560 } }) }],
    ["the sequence", { sequence: buildSequence([0, 4]) }],
    ["the subject", { isLoudnessSubject: true }],
  ])("is stale when %s changes", (_, overrides) => {
    expect(areTrimsCurrent(buildAbChoiceStep(overrides), buildTrimFile())).toBe(false);
  });

  it("reuses the trims of an unchanged step", () => {
    const trimFile = buildTrimFile();

    expect(updateTrims([buildAbChoiceStep()], trimFile).abChoice).toBe(trimFile.abChoice);
  });

  it("drops the trims of a removed step", () => {
    expect(updateTrims([], buildTrimFile())).toEqual({});
  });
});
