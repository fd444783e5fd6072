import type { Sequence } from "../synth/sequence";

/** A sound counts as heard this long after the start of its first note. */
const HEARD_SECONDS = 1;
/** The position is read a moment after a sound starts, so a note that began this recently is still its first. */
const ONSET_MARGIN_SECONDS = 0.1;
/** A switch comes this long before a note, so that the note's attack already belongs to the next sound. */
const SWITCH_LEAD_SECONDS = 0.12;
const MIN_AUTOPLAY_SECONDS = 2.2;

/** Returns the time from `positionSeconds` to the next start of a note in the looping sequence. */
function calculateOnsetDelaySeconds(
  { tempoBpm, lengthBeats, notes }: Sequence,
  positionSeconds: number,
): number {
  const beatSeconds = 60 / tempoBpm;
  const loopBeat = (positionSeconds / beatSeconds) % lengthBeats;
  const delayBeats = notes.map(({ startBeat }) => (startBeat - loopBeat + lengthBeats) % lengthBeats);
  return Math.min(...delayBeats) * beatSeconds;
}

/** Returns how long a sound that starts at `positionSeconds` plays before it counts as heard. A rest does not count. */
export function calculateListeningSeconds(sequence: Sequence, positionSeconds: number): number {
  const onsetDelaySeconds = calculateOnsetDelaySeconds(sequence, positionSeconds - ONSET_MARGIN_SECONDS);
  return onsetDelaySeconds - ONSET_MARGIN_SECONDS + HEARD_SECONDS;
}

/**
 * Returns how much longer autoplay stays on a sound that has been heard at `positionSeconds`. Each sound gets about
 * `autoplaySeconds` in all, extended to the end of a note and its rest.
 */
export function calculateSwitchDelaySeconds(
  sequence: Sequence,
  positionSeconds: number,
  autoplaySeconds = 0,
): number {
  const minDelaySeconds = Math.max(autoplaySeconds, MIN_AUTOPLAY_SECONDS) - HEARD_SECONDS;
  return (
    minDelaySeconds +
    calculateOnsetDelaySeconds(sequence, positionSeconds + minDelaySeconds) -
    SWITCH_LEAD_SECONDS
  );
}
