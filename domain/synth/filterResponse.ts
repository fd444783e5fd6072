import type { PatchParams } from "./patchParams";

/** Full resonance doubles the filter's Q this many times, from 0.707. */
export const RESONANCE_OCTAVES = 5;

/** Full resonance takes this share off the filter's output, to leave headroom for its peak. */
export const RESONANCE_ATTENUATION = 0.5;

type Filter = Pick<PatchParams["filter"], "type" | "cutoffHz" | "resonance">;

/** Returns the gain of the engine's two-pole filter at `frequencyHz`, which must be below Nyquist. */
export function calculateFilterGainDb(
  { type, cutoffHz, resonance }: Filter,
  frequencyHz: number,
  sampleRateHz = 48000,
): number {
  const warpFrequency = (hertz: number) => Math.tan((Math.PI * hertz) / sampleRateHz);
  const ratio = warpFrequency(frequencyHz) / warpFrequency(cutoffHz);
  const damping = Math.SQRT2 * 2 ** (-RESONANCE_OCTAVES * resonance);
  const numerator = { lp: 1, bp: Math.SQRT2 * ratio, hp: ratio ** 2 }[type];
  const outputGain = 1 - RESONANCE_ATTENUATION * resonance ** 2;
  return 20 * Math.log10((outputGain * numerator) / Math.hypot(1 - ratio ** 2, damping * ratio));
}
