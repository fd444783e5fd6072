import type { PatchParams } from "@/domain/synth/patchParams";
import type { Sequence } from "@/domain/synth/sequence";
import { joinAudio, type StereoAudio } from "@/scripts/audio/stereoAudio";

import { runOfflineSynth, type OfflineSynthOptions } from "./offlineSynth";

export type TimedNote = {
  noteNumber: number;
  /** Defaults to 1. */
  velocity?: number;
  /** Defaults to 0. */
  startSeconds?: number;
  durationSeconds: number;
};

type RenderOptions = OfflineSynthOptions & { patch: PatchParams; seconds: number };

/** Orders a note's end before another's start at the same time, however the two sums were rounded. */
const NOTE_OFF_LEAD_SECONDS = 1e-9;

function listNoteEvents(notes: readonly TimedNote[]) {
  return notes
    .filter((note) => note.durationSeconds > NOTE_OFF_LEAD_SECONDS)
    .flatMap(({ noteNumber, velocity = 1, startSeconds = 0, durationSeconds }) => [
      { isStart: true, noteNumber, velocity, timeSeconds: startSeconds },
      {
        isStart: false,
        noteNumber,
        velocity,
        timeSeconds: startSeconds + durationSeconds - NOTE_OFF_LEAD_SECONDS,
      },
    ])
    .sort((left, right) => left.timeSeconds - right.timeSeconds);
}

/** Plays `notes` as a keyboard would: each starts and ends on the engine's next 32-frame block. */
export function renderNotes(options: RenderOptions & { notes: readonly TimedNote[] }): StereoAudio {
  return runOfflineSynth(options, (synth) => {
    const parts: StereoAudio[] = [];
    let renderedSeconds = 0;
    function renderUntil(timeSeconds: number): void {
      const part = synth.render(Math.max(timeSeconds - renderedSeconds, 0));
      parts.push(part);
      renderedSeconds += part.left.length / part.sampleRateHz;
    }

    synth.setPatch(options.patch);
    for (const { isStart, noteNumber, velocity, timeSeconds } of listNoteEvents(options.notes)) {
      if (timeSeconds >= options.seconds) break;
      renderUntil(timeSeconds);
      if (isStart) synth.startNote(noteNumber, velocity);
      else synth.stopNote(noteNumber);
    }
    renderUntil(options.seconds);
    return joinAudio(parts);
  });
}

/** Loops `sequence` on the engine's sequencer, as a lesson does. */
export function renderSequence(options: RenderOptions & { sequence: Sequence }): StereoAudio {
  return runOfflineSynth(options, (synth) => {
    synth.setPatch(options.patch);
    synth.startSequence(options.sequence);
    return synth.render(options.seconds);
  });
}
