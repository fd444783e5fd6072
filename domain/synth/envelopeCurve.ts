import type { Envelope } from "./patchParams";

/** Decay and release follow an exponential from 1 down to this level, rescaled to end at 0. */
export const ENVELOPE_CURVE_FLOOR = 0.02;

/** Shorter stages would click. */
export const MIN_ATTACK_SECONDS = 0.001;
export const MIN_FALL_SECONDS = 0.003;

/** Returns the share of a decay or release that remains. */
function calculateFall(elapsedSeconds: number, stageSeconds: number): number {
  const progress = Math.min(elapsedSeconds / Math.max(stageSeconds, MIN_FALL_SECONDS), 1);
  return (ENVELOPE_CURVE_FLOOR ** progress - ENVELOPE_CURVE_FLOOR) / (1 - ENVELOPE_CURVE_FLOOR);
}

function calculateHeldLevel({ a, d, s }: Envelope, timeSeconds: number): number {
  const attackSeconds = Math.max(a, MIN_ATTACK_SECONDS);
  if (timeSeconds < attackSeconds) return Math.max(timeSeconds, 0) / attackSeconds;
  return s + (1 - s) * calculateFall(timeSeconds - attackSeconds, d);
}

/** Returns the engine's envelope level, in [0, 1], for a note that is released after `holdSeconds`. */
export function calculateEnvelopeLevel(envelope: Envelope, timeSeconds: number, holdSeconds: number): number {
  if (timeSeconds <= holdSeconds) return calculateHeldLevel(envelope, timeSeconds);
  return calculateHeldLevel(envelope, holdSeconds) * calculateFall(timeSeconds - holdSeconds, envelope.r);
}
