import type { LessonFile } from "@/src/data/course/lessonSchema";

/** A lesson of one try step. Each item of `steps` overrides that step. */
export function buildLessonFile(steps = [{}], overrides = {}): LessonFile {
  return {
    id: "m03-l1",
    moduleId: 3,
    title: "Bright and dark",
    outcome: "You can hear the cutoff.",
    narrationAsset: "m03-l1",
    backingTrackAsset: "act1",
    sequence: "act1-riff",
    basePatch: {},
    steps: steps.map((step, index) => ({
      id: `m03-l1.step-${index}`,
      kind: "try",
      title: "Turn it down",
      narration: `This is line ${index}.`,
      controls: ["filter.cutoffHz"],
      ...step,
    })),
    ...overrides,
  };
}

export const AB_CHOICE_FIELDS = {
  kind: "abChoice",
  patchA: {},
  patchB: { filter: { cutoffHz: 500 } },
  correct: "A",
  measure: "more brightness",
  explanation: "{correct} buzzes more than {other}.",
};

export const IDENTIFY_FIELDS = {
  kind: "identifyEffect",
  patchA: { osc1: { wavetable: "square" } },
  options: [
    { id: "saw", label: "Saw", patch: {} },
    { id: "square", label: "Square" },
  ],
  correct: "square",
  explanation: "It is hollow.",
};

export const MATCH_FIELDS = {
  kind: "patchMatch",
  targetPatch: { filter: { cutoffHz: 500 } },
  explanation: "The buzz was gone.",
};
