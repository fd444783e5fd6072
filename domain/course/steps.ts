import type { LoudnessTrim } from "./loudnessTrim";
import type { ControlId, ControlValue, PatchParams } from "../synth/patchParams";
import type { Sequence } from "../synth/sequence";

/** `scope`, `spectrum` and `level` come from the engine's output. The others are drawn from the patch. */
export const PLOT_KINDS = [
  "scope",
  "spectrum",
  "level",
  "wave",
  "filter",
  "ampEnvelope",
  "filterEnvelope",
  "lfo",
  "matrix",
] as const;
export type PlotKind = (typeof PLOT_KINDS)[number];

type StepBase = {
  id: string;
  /** The heading: an instruction or a question. */
  title: string;
  /** The spoken text, which is also the caption. */
  narration?: string;
  sequence: Sequence;
  /** The controls that the learner sets or, in a choice, whose values are revealed after the answer. */
  controls: ControlId[];
  /** The option values that a selector offers, where the lesson has taught only some. The default is all of them. */
  choices?: Partial<Record<ControlId, string[]>>;
  /** Defaults to the plot that explains the first control. */
  plot?: PlotKind;
  /** Set when the step is about loudness, so that its sounds share one trim. */
  isLoudnessSubject?: boolean;
};

export type LabeledSound = { label: string; patch: PatchParams };

/** `patch` plays first. When there are examples, it is the first one's, and the learner can switch between them. */
export type NarrationStep = StepBase & { kind: "narration"; patch: PatchParams; examples: LabeledSound[] };

export type TryStep = StepBase & { kind: "try"; startPatch: PatchParams; trim: LoudnessTrim };

export type AbChoiceStep = StepBase & {
  kind: "abChoice";
  patchA: PatchParams;
  patchB: PatchParams;
  correct: "A" | "B";
  /** What sets the correct sound apart. The course audit verifies it. */
  measure: string;
  /** `{correct}` and `{other}` stand for the letters that the two sounds get after shuffling. */
  explanation: string;
};

export type IdentifyOption = LabeledSound & { id: string };

/** The correct option's patch is the hidden sound. The others can be heard after the answer. */
export type IdentifyEffectStep = StepBase & {
  kind: "identifyEffect";
  /** Set when the question is "What changed?". It plays first, as Before, and the hidden sound is After. */
  referencePatch?: PatchParams;
  options: IdentifyOption[];
  correct: string;
  explanation: string;
};

export type PatchMatchStep = StepBase & {
  kind: "patchMatch";
  targetPatch: PatchParams;
  startPatch: PatchParams;
  /** Equal to `controls`, except in a checkpoint, whose panel also shows controls that are not graded. */
  gradedControls: ControlId[];
  /** On the knob's scale of 0 to 1. A control that is not listed has the default tolerance. */
  tolerance: Partial<Record<ControlId, number>>;
  /**
   * For controls outside `gradedControls`, the values that audibly differ from the target. A knob fails at a limit and
   * beyond it, and a selector fails on a listed option.
   */
  limits?: Partial<Record<ControlId, ControlValue[]>>;
  /** Applies to the target and to the attempt. */
  trim: LoudnessTrim;
  explanation: string;
};

export type GradedStep = AbChoiceStep | IdentifyEffectStep | PatchMatchStep;
export type Step = NarrationStep | TryStep | GradedStep;

export type Lesson = {
  id: string;
  moduleId: number;
  title: string;
  /** What the learner can do afterwards. */
  outcome: string;
  narrationAsset: string;
  backingTrackAsset: string;
  steps: Step[];
};

export type Checkpoint = {
  actId: number;
  name: string;
  description: string;
  backingTrackAsset: string;
  step: PatchMatchStep;
};

type StepShape = Pick<Step, "kind" | "controls">;

/** A patch challenge has several controls, and never costs a heart. */
export function isPatchChallenge(step: StepShape): boolean {
  return step.kind === "patchMatch" && step.controls.length > 1;
}

/** A wrong answer to a question costs a heart and queues a review item. */
export function isQuestion(step: StepShape): boolean {
  return step.kind !== "narration" && step.kind !== "try" && !isPatchChallenge(step);
}
