import type { ControlId, PatchParams } from "@/domain/synth/patchParams";
import type { Sequence } from "@/domain/synth/sequence";
import type { NarrationCue } from "@/src/data/course/courseAudio";

export type PlaybackStatus = "idle" | "starting" | "running" | "interrupted" | "failed";

/** `sequence` and `cue` sound only while the status is `running`. They outlast an interruption, for `resume`. */
export type PlaybackState = {
  status: PlaybackStatus;
  sequence: Sequence | null;
  heldNotes: number[];
  cue: NarrationCue | null;
  /** How much of `cue` has been spoken, in [0, 1]. */
  cueFraction: number;
};

/** `playSequence`, `startNote` and `playNarration` start the output when it is not running. */
export type PlaybackActions = {
  hasBacking: boolean;
  hasNarration(stepId: string): boolean;
  /** Applies an edit to the current sound, whose effect tails ring on. */
  setPatch(patch: PatchParams): void;
  /** A faster `setPatch`, for a patch that differs from the last one only in `controlId`. */
  setControl(patch: PatchParams, controlId: ControlId): void;
  /** Changes to another sound at the same position in the sequence, and clears the effect tails. */
  switchPatch(patch: PatchParams): void;
  /** A sequence that is already playing keeps its position. */
  playSequence(sequence: Sequence): void;
  stopSequence(): void;
  /** Returns the transport's position, which does not wrap with the sequence. */
  getPositionSeconds(): number;
  startNote(noteNumber: number, velocity: number): void;
  stopNote(noteNumber: number): void;
  stopAllNotes(): void;
  /** Replaces the current cue. It is silent when the step has no cue or the narration volume is 0. */
  playNarration(stepId: string): void;
  stopNarration(): void;
  /** Starts the output again after an interruption or a failure. */
  resume(): void;
};
