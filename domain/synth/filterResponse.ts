import type { PatchParams } from "./patchParams";

/** Full resonance doubles the filter's Q this many times, from 0.707. */
export const RESONANCE_OCTAVES = 5;

/** Full resonance takes this share off the filter's output, to leave headroom for its peak. */
export const RESONANCE_ATTENUATION = 0.5;

type Filter = Pick<PatchParams["filter"], "type" | "cutoffHz" | "resonance">;

/** The magnitude of each two-pole transfer function's numerator, at a frequency's ratio to the cutoff. */
const NUMERATORS: Record<Filter["type"], (ratio: number) => number> = {
  lp: () => 1,
  bp: (ratio) => Math.SQRT2 * ratio,
  hp: (ratio) => ratio ** 2,
};

/** Returns a function from a frequency in Hz, which must be below Nyquist, to the gain in dB of the engine's filter. */
export function createFilterResponse({ type, cutoffHz, resonance }: Filter, sampleRateHz = 48000) {
  const warpFrequency = (hertz: number) => Math.tan((Math.PI * hertz) / sampleRateHz);
  const warpedCutoff = warpFrequency(cutoffHz);
  const damping = Math.SQRT2 * 2 ** (-RESONANCE_OCTAVES * resonance);
  const outputGain = 1 - RESONANCE_ATTENUATION * resonance ** 2;
  const getNumerator = NUMERATORS[type];

  return (frequencyHz: number): number => {
    const ratio = warpFrequency(frequencyHz) / warpedCutoff;
    return 20 * Math.log10((outputGain * getNumerator(ratio)) / Math.hypot(1 - ratio ** 2, damping * ratio));
  };
}
