import type { Sequence } from "@/domain/synth/sequence";

/** The notes of one bar. */
export type DrillPattern = readonly [startBeat: number, durationBeats: number, semitonesAboveRoot: number][];

/** A bar lasts 2.4 s, just over autoplay's time on one sound, so both sounds of a question play the same notes. */
const TEMPO_BPM = 100;
const LENGTH_BEATS = 4;
const VELOCITY = 0.8;

// prettier-ignore
export const PATTERNS = {
  /** Steady notes, for tone color. */
  melodies: [
    [[0, 0.9, 0], [1, 0.4, 4], [1.5, 0.4, 7], [2, 1.3, 4]],
    [[0, 0.65, 7], [0.75, 0.65, 5], [1.5, 0.4, 3], [2, 1.3, 0]],
    [[0, 0.4, 0], [0.5, 0.9, 2], [1.5, 0.9, 7], [2.5, 0.8, 5]],
  ],
  /** Long notes, for envelopes and movement. */
  heldNotes: [
    [[0, 3.3, 0]],
    [[0, 1.6, 4], [2, 1.5, 0]],
    [[0, 1.6, 0], [2, 1.5, 5]],
  ],
  /** Notes that are held while they die away. With fewer, the loudness gate makes the gain curves jump. */
  plucks: [
    [[0, 1.2, 0], [1.25, 1.2, 0], [2.5, 1.2, 0]],
    [[0, 0.95, 7], [1, 1.2, 5], [2.25, 1.4, 3]],
    [[0, 1.2, 0], [1.25, 0.95, 5], [2.25, 1.4, 2]],
  ],
  /** Short notes, then room for a release. */
  stabs: [
    [[0, 1.1, 0]],
    [[0, 0.6, 0], [0.75, 0.35, 7]],
    [[0, 0.4, 4], [0.5, 0.4, 0]],
  ],
  /** A held note and a rest, so that every effect shows. */
  phrases: [
    [[0, 0.45, 0], [0.5, 1.5, 7]],
    [[0, 1.4, 5], [1.5, 0.45, 0]],
    [[0, 0.45, 7], [0.5, 0.45, 3], [1, 1.1, 0]],
  ],
  /** Wide intervals that overlap, for glide. */
  leaps: [
    [[0, 1.1, 0], [1, 2.2, 12]],
    [[0, 1.1, 12], [1, 2.2, 3]],
    [[0, 0.85, 0], [0.75, 1.35, 7], [2, 1.3, 0]],
  ],
} satisfies Record<string, DrillPattern[]>;

export function createDrillSequence(pattern: DrillPattern, rootNote: number): Sequence {
  const notes = pattern.map(([startBeat, durationBeats, semitonesAboveRoot]) => ({
    startBeat,
    durationBeats,
    noteNumber: rootNote + semitonesAboveRoot,
    velocity: VELOCITY,
  }));
  return { tempoBpm: TEMPO_BPM, lengthBeats: LENGTH_BEATS, notes };
}
