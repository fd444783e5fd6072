import type { SequenceNote } from "@/domain/synth/sequence";

export const BEATS_PER_BAR = 4;
export const SEMITONES_PER_OCTAVE = 12;

const STEPS_PER_BEAT = 4;
const STEPS_PER_BAR = BEATS_PER_BAR * STEPS_PER_BEAT;

const LETTER_SEMITONES: Record<string, number> = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };
const ACCIDENTAL_SEMITONES: Record<string, number> = { "#": 1, b: -1 };
const STEP_VELOCITIES = { X: 1, x: 0.7, o: 0.4 };

/** Returns the MIDI note number of a name such as "F#3" or "Bb1". "C4" is 60. */
export function parseNoteName(noteName: string): number {
  const [, letter = "", accidental = "", octave] = /^([A-G])([#b]?)(\d)$/.exec(noteName) ?? [];
  const letterSemitones = LETTER_SEMITONES[letter];
  if (letterSemitones === undefined)
    throw new Error(`noteName must have the form C4, F#3 or Bb1, got "${noteName}"`);
  return (
    (Number(octave) + 1) * SEMITONES_PER_OCTAVE + letterSemitones + (ACCIDENTAL_SEMITONES[accidental] ?? 0)
  );
}

/**
 * Parses one bar, such as "X--- ..o. x--- .... | C3 G3 E4+G4".
 *
 * Before "|" are 16 steps: X, x and o start a hard, medium or soft note, "-" holds it, and "." is a rest. After "|"
 * is a note or chord for each start, or fewer, which repeat. A pattern with no "|" plays `defaultNoteName`.
 */
export function parsePattern(pattern: string, defaultNoteName = ""): SequenceNote[] {
  const [rhythmText = "", pitchText = defaultNoteName] = pattern.split("|");
  const steps = rhythmText.replaceAll(" ", "");
  if (steps.length !== STEPS_PER_BAR || !/^(\.|[Xxo]-*)+$/.test(steps))
    throw new Error(`pattern must have ${STEPS_PER_BAR} steps of notes and rests, got "${pattern}"`);

  const onsets = [...steps.matchAll(/([Xxo])-*/g)];
  const chords = pitchText.trim().split(/\s+/);
  if (onsets.length % chords.length !== 0)
    throw new Error(`pattern must have a pitch count that divides ${onsets.length}, got "${pattern}"`);

  return onsets.flatMap((onset, onsetIndex) =>
    (chords[onsetIndex % chords.length] ?? "").split("+").map((noteName) => ({
      startBeat: onset.index / STEPS_PER_BEAT,
      durationBeats: onset[0].length / STEPS_PER_BEAT,
      noteNumber: parseNoteName(noteName),
      velocity: STEP_VELOCITIES[onset[1] as keyof typeof STEP_VELOCITIES],
    })),
  );
}

/** Delays a note on the second or fourth step of a beat by `swingBeats`, and keeps its end in place. */
export function applySwing(note: SequenceNote, swingBeats: number): SequenceNote {
  const delayBeats = (note.startBeat * STEPS_PER_BEAT) % 2 === 1 ? swingBeats : 0;
  return { ...note, startBeat: note.startBeat + delayBeats, durationBeats: note.durationBeats - delayBeats };
}
