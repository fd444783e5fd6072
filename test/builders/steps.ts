import type {
  AbChoiceStep,
  IdentifyEffectStep,
  NarrationStep,
  PatchMatchStep,
  TryStep,
} from "@/domain/course/steps";
import { createPatch, INIT_PATCH } from "@/domain/synth/patch";
import type { ControlId, PatchOverrides } from "@/domain/synth/patchParams";
import type { Sequence } from "@/domain/synth/sequence";

/** Four seconds long, with a note at each of `startBeats`. A beat is half a second. */
export function buildSequence(startBeats = [0, 1, 2, 3, 4, 5, 6, 7]): Sequence {
  const notes = startBeats.map((startBeat) => ({
    startBeat,
    durationBeats: 0.5,
    noteNumber: 62,
    velocity: 0.8,
  }));
  return { tempoBpm: 120, lengthBeats: 8, notes };
}

const SEQUENCE = buildSequence();

export function buildNarrationStep(overrides: Partial<NarrationStep> = {}): NarrationStep {
  return {
    id: "narration",
    kind: "narration",
    title: "Meet the saw",
    narration: "This is a saw. Hear the buzz?",
    sequence: SEQUENCE,
    controls: [],
    patch: INIT_PATCH,
    examples: [],
    ...overrides,
  };
}

export function buildTryStep(overrides: Partial<TryStep> = {}): TryStep {
  return {
    id: "try",
    kind: "try",
    title: "Turn the cutoff down",
    narration: "Listen to the buzz fade.",
    sequence: SEQUENCE,
    controls: ["filter.cutoffHz"],
    startPatch: INIT_PATCH,
    trim: { gainDb: 0 },
    ...overrides,
  };
}

/** The correct sound has a cutoff of 5 kHz, and the other 550 Hz. */
export function buildAbChoiceStep(overrides: Partial<AbChoiceStep> = {}): AbChoiceStep {
  return {
    id: "abChoice",
    kind: "abChoice",
    title: "Which sound is brighter?",
    sequence: SEQUENCE,
    controls: ["filter.cutoffHz"],
    patchA: createPatch({ filter: { cutoffHz: 5000 } }),
    patchB: createPatch({ filter: { cutoffHz: 550 } }),
    correct: "A",
    measure: "more brightness",
    explanation: "{correct} buzzes more than {other}.",
    ...overrides,
  };
}

/** The hidden sound has reverb. */
export function buildIdentifyStep(overrides: Partial<IdentifyEffectStep> = {}): IdentifyEffectStep {
  return {
    id: "identifyEffect",
    kind: "identifyEffect",
    title: "Name the effect",
    sequence: SEQUENCE,
    controls: ["fx.reverb.on"],
    options: [
      { id: "delay", label: "Delay", patch: createPatch({ fx: { delay: { on: true } } }) },
      { id: "reverb", label: "Reverb", patch: createPatch({ fx: { reverb: { on: true } } }) },
      { id: "chorus", label: "Chorus", patch: createPatch({ fx: { chorus: { on: true } } }) },
    ],
    correct: "reverb",
    explanation: "Each note leaves a smooth wash.",
    ...overrides,
  };
}

/** Starts from the init patch, and grades every control that it shows. */
export function buildMatchStep(
  controls: ControlId[] = ["filter.cutoffHz"],
  target: PatchOverrides = { filter: { cutoffHz: 1000 } },
  overrides: Partial<PatchMatchStep> = {},
): PatchMatchStep {
  return {
    id: "patchMatch",
    kind: "patchMatch",
    title: "Match the sound",
    sequence: SEQUENCE,
    controls,
    gradedControls: controls,
    tolerance: {},
    targetPatch: createPatch(target),
    startPatch: INIT_PATCH,
    trim: { gainDb: 0 },
    explanation: "The fizz was gone from the target.",
    ...overrides,
  };
}
