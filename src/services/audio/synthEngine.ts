import type { ControlId, ControlValue, PatchParams } from "@/domain/synth/patchParams";
import type { Sequence } from "@/domain/synth/sequence";

export const SCOPE_SAMPLE_COUNT = 128;
export const SPECTRUM_BAND_COUNT = 36;
export const SPECTRUM_MIN_HZ = 40;
export const SPECTRUM_MAX_HZ = 20000;
/** The level of a silent band. */
export const SPECTRUM_FLOOR_DB = -120;

export interface SynthEngine {
  /** Rejects when the audio device cannot start. Does nothing while the output runs. */
  startOutput(): Promise<void>;
  stopOutput(): void;
  setOutputGainDb(gainDb: number): void;
  /** Sounding notes and the sequence position carry on, without a click. */
  setPatch(patch: PatchParams): void;
  setParameter(controlId: ControlId, value: ControlValue): void;
  /** Fades out and clears the effect tails. */
  resetEffects(): void;
  /** `noteNumber` is a MIDI note number, and `velocity` is in [0, 1]. */
  startNote(noteNumber: number, velocity: number): void;
  stopNote(noteNumber: number): void;
  stopAllNotes(): void;
  /** Loops `sequence` from its first beat. */
  startSequence(sequence: Sequence): void;
  stopSequence(): void;
  /** Aligns the sequence with a backing track position that has just been read. */
  syncTransport(positionSeconds: number): void;
  /** Returns `SCOPE_SAMPLE_COUNT` output samples in [-1, 1], triggered so that a steady note stands still. */
  getScopeSamples(): readonly number[];
  /** Returns `SPECTRUM_BAND_COUNT` levels in dBFS, in logarithmic bands over the spectrum's range. */
  getSpectrum(): readonly number[];
}
