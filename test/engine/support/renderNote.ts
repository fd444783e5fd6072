import { createPatch } from "@/domain/synth/patch";
import type { MatrixDestination, MatrixSource, PatchOverrides } from "@/domain/synth/patchParams";
import { joinAudio, type StereoAudio } from "@/scripts/audio/stereoAudio";
import { runOfflineSynth, type OfflineSynth, type OfflineSynthOptions } from "@/scripts/engine/offlineSynth";
import { renderNotes } from "@/scripts/engine/renderOffline";

import { analyzeSpectrum } from "./spectrum";

/** 220 Hz. */
export const A3 = 57;
/** 1760 Hz, whose short cycles resolve fast changes. */
export const A6 = 93;
export const C2 = 36;
export const C5 = 72;
export const C8 = 108;
export const EIGHT_NOTES = [48, 52, 55, 59, 62, 64, 67, 71];

export const SINE = { osc1: { wavetable: "sine" } } as const;
export const TWO_SINES = { ...SINE, osc2: { wavetable: "sine" } } as const;
export const NOISE = { osc1: { level: 0 }, noise: { level: 0.8 } } as const;

export function convertNoteToHz(noteNumber: number): number {
  return 440 * 2 ** ((noteNumber - 69) / 12);
}

/** Renders one note, which by default is an A3 that is held for the whole second. */
export function renderNote(
  overrides: PatchOverrides,
  { noteNumber = A3, velocity = 1, seconds = 1, holdSeconds = Infinity, sampleRateHz = 48000, seed = 0 } = {},
) {
  const notes = [{ noteNumber, velocity, durationSeconds: holdSeconds }];
  return renderNotes({ patch: createPatch(overrides), notes, seconds, sampleRateHz, seed });
}

export function renderSpectrum(...renderArguments: Parameters<typeof renderNote>) {
  return analyzeSpectrum(renderNote(...renderArguments));
}

/** A number renders that many seconds, and a function controls the engine. */
export type Step = number | ((synth: OfflineSynth) => void);

export function startNotes(...noteNumbers: number[]): Step {
  return (synth) => noteNumbers.forEach((noteNumber) => synth.startNote(noteNumber, 1));
}

export function stopNotes(...noteNumbers: number[]): Step {
  return (synth) => noteNumbers.forEach((noteNumber) => synth.stopNote(noteNumber));
}

export function switchPatch(overrides: PatchOverrides): Step {
  return (synth) => synth.setPatch(createPatch(overrides));
}

export function renderSteps(overrides: PatchOverrides, steps: Step[], options: OfflineSynthOptions = {}) {
  return runOfflineSynth(options, (synth) => {
    const parts: StereoAudio[] = [];
    for (const step of [switchPatch(overrides), ...steps]) {
      if (typeof step === "number") parts.push(synth.render(step));
      else step(synth);
    }
    return joinAudio(parts);
  });
}

/** Returns what `read` gets from the engine after `steps`. */
export function readAfterSteps<T>(
  overrides: PatchOverrides,
  steps: Step[],
  read: (synth: OfflineSynth) => T,
): T {
  const results: T[] = [];
  renderSteps(overrides, [...steps, (synth) => results.push(read(synth))]);
  return results[0];
}

export function buildRoute(source: MatrixSource, dest: MatrixDestination, amount: number): PatchOverrides {
  return { mod: [{ source, dest, amount }] };
}
