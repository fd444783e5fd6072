import { INIT_PATCH } from "@/domain/synth/patch";
import {
  AB_CHOICE_FIELDS,
  buildLessonFile,
  IDENTIFY_FIELDS,
  MATCH_FIELDS,
} from "@/test/builders/lessonFiles";

import { resolveCheckpoint, resolveLesson } from "../resolveContent";

const SOURCES = {
  trims: { "m03-l1.step-0": [{ gainDb: 1 }, { gainDb: 2 }, { gainDb: 3 }] },
  getSequence: (sequenceId) => sequenceId,
};

function resolveStep(step, lessonOverrides) {
  return resolveLesson(buildLessonFile([step], lessonOverrides), SOURCES).steps[0];
}

describe("a lesson step", () => {
  it("layers its patch over its own base patch and the lesson's", () => {
    const step = resolveStep(
      { basePatch: { fm: 0.2, ring: 0.2 }, patchA: { fm: 0.3 } },
      { basePatch: { fm: 0.1, ring: 0.1, hardSync: true } },
    );

    expect(step.startPatch).toEqual({ ...INIT_PATCH, fm: 0.3, ring: 0.2, hardSync: true });
  });

  it("prefers its own sequence to the lesson's", () => {
    expect(resolveStep({ sequence: "act1-low" }).sequence).toBe("act1-low");
  });

  it("takes the lesson's choices", () => {
    expect(resolveStep({}, { choices: { "filter.type": ["lp", "hp"] } }).choices).toEqual({
      "filter.type": ["lp", "hp"],
    });
  });

  it("plays its first example first", () => {
    const examples = [
      { label: "Ring", patch: { ring: 1 } },
      { label: "Plain", patch: {} },
    ];

    expect(resolveStep({ kind: "narration", examples }).patch).toMatchObject({ ring: 1, gainDb: 1 });
  });

  it("trims A and B separately", () => {
    expect(resolveStep(AB_CHOICE_FIELDS)).toMatchObject({ patchA: { gainDb: 1 }, patchB: { gainDb: 2 } });
  });

  it("gives the hidden sound to the correct option", () => {
    expect(resolveStep(IDENTIFY_FIELDS).options[1].patch).toMatchObject({
      osc1: { wavetable: "square" },
      gainDb: 2,
    });
  });

  it("gives the last trim to the reference sound", () => {
    expect(resolveStep({ ...IDENTIFY_FIELDS, patchB: { ring: 1 } }).referencePatch).toMatchObject({
      ring: 1,
      gainDb: 3,
    });
  });

  it("starts a match with the target's values on the controls that are not listed", () => {
    const step = resolveStep({ ...MATCH_FIELDS, targetPatch: { filter: { cutoffHz: 500, resonance: 0.6 } } });

    expect(step.startPatch.filter).toMatchObject({ cutoffHz: 20000, resonance: 0.6 });
  });
});

describe("a checkpoint", () => {
  const FILE = {
    actId: 1,
    sequence: "act1-keys",
    targetPatch: { ampEnv: { r: 1 } },
    gradedControls: ["ampEnv.r"],
  };

  it("starts from the init patch", () => {
    expect(resolveCheckpoint(FILE, SOURCES).step.startPatch).toEqual(INIT_PATCH);
  });

  it("shows every control taught so far", () => {
    expect(resolveCheckpoint(FILE, SOURCES).step.controls).toEqual([
      "osc1.wavetable",
      "osc1.level",
      "osc1.position",
      "filter.cutoffHz",
      "ampEnv.a",
      "ampEnv.r",
      "ampEnv.d",
      "ampEnv.s",
    ]);
  });
});
