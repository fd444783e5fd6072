/**
 * The C++ core's control methods, with numbers only. modules/synth/core/Engine.h documents each one, and
 * synthEncoding.ts produces the arguments.
 */
export interface SynthCoreBinding {
  setOutputGainDb(gainDb: number): void;
  setPatch(values: readonly number[]): void;
  setParameter(controlIndex: number, value: number): void;
  resetEffects(): void;
  startNote(noteNumber: number, velocity: number): void;
  stopNote(noteNumber: number): void;
  stopAllNotes(): void;
  startSequence(tempoBpm: number, lengthBeats: number, noteValues: readonly number[]): void;
  stopSequence(): void;
  /** The binding stamps the position with its monotonic clock. */
  syncTransport(positionSeconds: number): void;
  getScopeSamples(): readonly number[];
  getSpectrum(): readonly number[];
}

/** The core together with an audio output: the TurboModule on a phone, an AudioWorklet in the preview. */
export interface SynthBinding extends SynthCoreBinding {
  /** Rejects when the audio device cannot start. Does nothing while the output runs. */
  startOutput(): Promise<void>;
  stopOutput(): void;
}
