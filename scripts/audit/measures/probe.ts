import { INIT_PATCH, mergePatch } from "@/domain/synth/patch";
import type { PatchOverrides, PatchParams } from "@/domain/synth/patchParams";
import type { Sequence } from "@/domain/synth/sequence";
import { mixToMono } from "@/scripts/audio/stereoAudio";
import { renderLoop } from "@/scripts/content/renderLoop";

import { applyPhoneSpeaker, type ListeningModel } from "../analysis/listeningModels";

export type ProbeNote = {
  noteNumber: number;
  velocity: number;
  startSeconds: number;
  durationSeconds: number;
};

/**
 * Renders for a measure, through one listening model. An attack or a rate cannot be read from notes that overlap, so
 * most measures play only the sequence's longest note, at the sequence's tempo.
 */
export class Probe {
  readonly note: ProbeNote;
  readonly noteHz: number;

  constructor(
    readonly sequence: Sequence,
    private readonly model: ListeningModel,
  ) {
    const { noteNumber, velocity, durationBeats } = sequence.notes.reduce((longest, note) =>
      note.durationBeats > longest.durationBeats ? note : longest,
    );
    this.note = {
      noteNumber,
      velocity,
      startSeconds: 0,
      durationSeconds: (durationBeats * 60) / sequence.tempoBpm,
    };
    this.noteHz = 440 * 2 ** ((noteNumber - 69) / 12);
  }

  renderSequence(patch: PatchParams, sequence = this.sequence): Float32Array {
    const audio = renderLoop(patch, sequence);
    return this.model === "full range" ? mixToMono(audio) : applyPhoneSpeaker(audio);
  }

  /** Each item of `notes` overrides the longest note. The patch plays untrimmed, which keeps the limiter idle. */
  renderNotes(patch: PatchParams, notes: Partial<ProbeNote>[], seconds: number): Float32Array {
    const { tempoBpm } = this.sequence;
    const beatsPerSecond = tempoBpm / 60;
    const sequenceNotes = notes
      .map((overrides) => ({ ...this.note, ...overrides }))
      .map(({ startSeconds, durationSeconds, ...note }) => ({
        ...note,
        startBeat: startSeconds * beatsPerSecond,
        durationBeats: durationSeconds * beatsPerSecond,
      }));
    return this.renderSequence(
      { ...patch, gainDb: 0 },
      { tempoBpm, lengthBeats: seconds * beatsPerSecond, notes: sequenceNotes },
    );
  }

  /** Renders one note that is held from the first sample to the last. */
  renderHeldNote(patch: PatchParams, seconds: number, overrides: Partial<ProbeNote> = {}): Float32Array {
    return this.renderNotes(patch, [{ ...overrides, durationSeconds: seconds }], seconds);
  }

  /** Holds a note for a whole cycle of a routed LFO, and until the filter envelope has settled. */
  renderMovingNote(patch: PatchParams, overrides: Partial<ProbeNote> = {}): Float32Array {
    const isLfoRouted = patch.mod.some(({ source }) => source === "lfo");
    const lfoSeconds = isLfoRouted ? Math.max(2, 1.5 / patch.lfo.rateHz) : 0;
    return this.renderHeldNote(
      patch,
      Math.max(lfoSeconds, patch.filtEnv.a + patch.filtEnv.d + 0.2),
      overrides,
    );
  }

  /** Renders one note at the sequence's lowest velocity, and one at its highest. */
  renderVelocityExtremes(patch: PatchParams): { soft: Float32Array; hard: Float32Array } {
    const velocities = this.sequence.notes.map(({ velocity }) => velocity);
    const renderAt = (velocity: number) =>
      this.renderHeldNote(patch, this.note.durationSeconds, { velocity });
    return { soft: renderAt(Math.min(...velocities)), hard: renderAt(Math.max(...velocities)) };
  }
}

/** Turns off the effects that move or outlast a note, then applies `overrides`. */
export function removeTimeEffects(patch: PatchParams, overrides: PatchOverrides = {}): PatchParams {
  return mergePatch({ ...patch, fx: { ...INIT_PATCH.fx, distortion: patch.fx.distortion } }, overrides);
}

/** Reduces a patch to a tone that does not change at all. `overrides` restores the one movement to be measured. */
export function isolateMovement(patch: PatchParams, overrides: PatchOverrides): PatchParams {
  const { osc1, filter } = patch;
  const steadyPatch = mergePatch(INIT_PATCH, {
    osc1: { ...osc1, level: INIT_PATCH.osc1.level },
    filter: { ...filter, envAmount: 0 },
  });
  return mergePatch(steadyPatch, overrides);
}
