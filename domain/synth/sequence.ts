/** The engine holds a sequence in a buffer of this fixed size. */
export const MAX_SEQUENCE_NOTES = 1024;

export type SequenceNote = {
  startBeat: number;
  durationBeats: number;
  /** A MIDI note number: 60 is C4. */
  noteNumber: number;
  /** In [0, 1]. */
  velocity: number;
};

/** A musical line that the engine loops. */
export type Sequence = { tempoBpm: number; lengthBeats: number; notes: readonly SequenceNote[] };
