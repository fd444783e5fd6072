import { setControlValue } from "@/domain/synth/controls";
import { INIT_PATCH } from "@/domain/synth/patch";
import type { ControlId, ControlValue, PatchParams } from "@/domain/synth/patchParams";
import type { Sequence } from "@/domain/synth/sequence";
import { SCOPE_SAMPLE_COUNT, SPECTRUM_BAND_COUNT, type SynthEngine } from "@/src/services/audio/synthEngine";

const SILENCE_DB = -120;

/** Makes no sound, and records what the real engine would be playing. */
export class FakeSynthEngine implements SynthEngine {
  /** While true, `startOutput` rejects. */
  isOutputFailing = false;
  scopeSamples: readonly number[] = new Array(SCOPE_SAMPLE_COUNT).fill(0);
  spectrum: readonly number[] = new Array(SPECTRUM_BAND_COUNT).fill(SILENCE_DB);

  isOutputRunning = false;
  outputGainDb = 0;
  patch: PatchParams = INIT_PATCH;
  /** Null while no sequence plays. */
  sequence: Sequence | null = null;
  /** Note numbers, in the order in which they started. */
  heldNotes: number[] = [];
  transportSeconds: number | null = null;
  effectResetCount = 0;
  /** The argument of every `setPatch` call. */
  readonly patchHistory: PatchParams[] = [];
  /** The arguments of every `startNote` call. */
  readonly noteHistory: { noteNumber: number; velocity: number }[] = [];

  async startOutput() {
    if (this.isOutputFailing) throw new Error("The audio output failed to start (simulated)");
    this.isOutputRunning = true;
  }

  stopOutput() {
    this.isOutputRunning = false;
  }

  setOutputGainDb(gainDb: number) {
    this.outputGainDb = gainDb;
  }

  setPatch(patch: PatchParams) {
    this.patch = patch;
    this.patchHistory.push(patch);
  }

  setParameter(controlId: ControlId, value: ControlValue) {
    this.patch = setControlValue(this.patch, controlId, value);
  }

  resetEffects() {
    this.effectResetCount++;
  }

  startNote(noteNumber: number, velocity: number) {
    this.stopNote(noteNumber);
    this.heldNotes.push(noteNumber);
    this.noteHistory.push({ noteNumber, velocity });
  }

  stopNote(noteNumber: number) {
    this.heldNotes = this.heldNotes.filter((heldNote) => heldNote !== noteNumber);
  }

  stopAllNotes() {
    this.heldNotes = [];
  }

  startSequence(sequence: Sequence) {
    this.sequence = sequence;
  }

  stopSequence() {
    this.sequence = null;
  }

  syncTransport(positionSeconds: number) {
    this.transportSeconds = positionSeconds;
  }

  getScopeSamples() {
    return this.scopeSamples;
  }

  getSpectrum() {
    return this.spectrum;
  }
}
