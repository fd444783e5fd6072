import type { Sequence, SequenceNote } from "@/domain/synth/sequence";

import { BEATS_PER_BAR, parseNoteName, SEMITONES_PER_OCTAVE } from "./notation";
import type { Score } from "./score";

/** A dissonance no longer than an eighth note is a passing tone. */
const MAX_PASSING_TONE_BEATS = 0.5;

export function findNotesOutsideScale(notes: readonly SequenceNote[], scale: string[]): SequenceNote[] {
  const pitchClasses = scale.map((noteName) => parseNoteName(`${noteName}4`) % SEMITONES_PER_OCTAVE);
  return notes.filter(({ noteNumber }) => !pitchClasses.includes(noteNumber % SEMITONES_PER_OCTAVE));
}

function repeatSequence(sequence: Sequence, lengthBeats: number): SequenceNote[] {
  return Array.from({ length: lengthBeats / sequence.lengthBeats }, (_, loopIndex) =>
    sequence.notes.map((note) => ({ ...note, startBeat: loopIndex * sequence.lengthBeats + note.startBeat })),
  ).flat();
}

function isHeldDissonance(first: SequenceNote, second: SequenceNote): boolean {
  const startBeat = Math.max(first.startBeat, second.startBeat);
  const endBeat = Math.min(first.startBeat + first.durationBeats, second.startBeat + second.durationBeats);
  const isMinorSecond = Math.abs(first.noteNumber - second.noteNumber) % SEMITONES_PER_OCTAVE === 1;
  return isMinorSecond && endBeat - startBeat > MAX_PASSING_TONE_BEATS;
}

/** Loops `sequence` over `score`, and describes each minor second, in any octave, that it holds against a part. */
export function findDissonances(sequence: Sequence, score: Pick<Score, "lengthBeats" | "parts">): string[] {
  const sequenceNotes = repeatSequence(sequence, score.lengthBeats);
  const pitchedParts = score.parts.filter(({ role }) => role !== "drums");
  const backingNotes = pitchedParts.flatMap(({ instrument, notes }) =>
    notes.map((note) => ({ ...note, instrument })),
  );

  return backingNotes.flatMap((backingNote) => {
    const barNumber = Math.floor(backingNote.startBeat / BEATS_PER_BAR) + 1;
    return sequenceNotes
      .filter((note) => isHeldDissonance(note, backingNote))
      .map(
        (note) =>
          `bar ${barNumber}: note ${note.noteNumber} against ${backingNote.instrument} note ${backingNote.noteNumber}`,
      );
  });
}
