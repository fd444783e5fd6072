import type { Sequence } from "../synth/sequence";

/** A sound counts as heard this long after the start of its first note. */
const HEARD_SECONDS = 1;
const MIN_TURN_SECONDS = 1.8;
/** A switch comes this long before a note, so that the note's attack already belongs to the next sound. */
const SWITCH_LEAD_SECONDS = 0.12;
const ONSET_MARGIN_SECONDS = 0.1;

/** Returns the transport position of the first note that starts at or after `positionSeconds`. */
function findNextOnsetSeconds({ tempoBpm, lengthBeats, notes }: Sequence, positionSeconds: number): number {
  const beatSeconds = 60 / tempoBpm;
  const loopBeat = (positionSeconds / beatSeconds) % lengthBeats;
  const waitBeats = notes.map(({ startBeat }) => (startBeat - loopBeat + lengthBeats) % lengthBeats);
  return positionSeconds + Math.min(...waitBeats) * beatSeconds;
}

/** The position is read a moment after a sound starts, so a note that has only just begun is still its first. */
function findFirstOnsetSeconds(sequence: Sequence, positionSeconds: number): number {
  return findNextOnsetSeconds(sequence, Math.max(0, positionSeconds - ONSET_MARGIN_SECONDS));
}

/** Returns how long a sound that starts at `positionSeconds` plays before it counts as heard. A rest does not count. */
export function calculateListeningSeconds(sequence: Sequence, positionSeconds: number): number {
  return findFirstOnsetSeconds(sequence, positionSeconds) + HEARD_SECONDS - positionSeconds;
}

/** Returns how long autoplay stays on a sound that starts at `positionSeconds`: whole notes, with their rests. */
export function calculateTurnSeconds(sequence: Sequence, positionSeconds: number, minSeconds = 0): number {
  const earliestEndSeconds =
    findFirstOnsetSeconds(sequence, positionSeconds) + Math.max(minSeconds, MIN_TURN_SECONDS);
  return findNextOnsetSeconds(sequence, earliestEndSeconds) - SWITCH_LEAD_SECONDS - positionSeconds;
}
