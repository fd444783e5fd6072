/** Coefficients, normalized so that a0 is 1. */
export type Biquad = { b0: number; b1: number; b2: number; a1: number; a2: number };

type Numerator = { highGain: number; bandGain: number; lowGain: number };

/** The bilinear transform of (highGain s^2 + bandGain s / q + lowGain) / (s^2 + s / q + 1). */
export function createBiquad(
  numerator: Numerator,
  frequencyHz: number,
  sampleRateHz: number,
  q: number,
): Biquad {
  const warped = Math.tan((Math.PI * frequencyHz) / sampleRateHz);
  const band = (numerator.bandGain * warped) / q;
  const low = numerator.lowGain * warped ** 2;
  const a0 = 1 + warped / q + warped ** 2;
  return {
    b0: (numerator.highGain + band + low) / a0,
    b1: (2 * (low - numerator.highGain)) / a0,
    b2: (numerator.highGain - band + low) / a0,
    a1: (2 * (warped ** 2 - 1)) / a0,
    a2: (1 - warped / q + warped ** 2) / a0,
  };
}

export function createHighPass(cutoffHz: number, sampleRateHz: number, q = Math.SQRT1_2): Biquad {
  return createBiquad({ highGain: 1, bandGain: 0, lowGain: 0 }, cutoffHz, sampleRateHz, q);
}

export function createLowPass(cutoffHz: number, sampleRateHz: number, q = Math.SQRT1_2): Biquad {
  return createBiquad({ highGain: 0, bandGain: 0, lowGain: 1 }, cutoffHz, sampleRateHz, q);
}

/** Keeps the state from decaying to subnormal numbers, which are slow. It rounds to 0 as a 32-bit float. */
export const SUBNORMAL_GUARD = 1e-60;

/** Returns a filtered copy of `samples`. */
export function applyBiquad(samples: Float32Array, { b0, b1, b2, a1, a2 }: Biquad): Float32Array {
  const filtered = new Float32Array(samples.length);
  let state1 = 0;
  let state2 = 0;
  for (let index = 0; index < samples.length; index++) {
    const input = samples[index]!;
    const output = b0 * input + state1;
    state1 = b1 * input + state2 - a1 * output;
    state2 = b2 * input + SUBNORMAL_GUARD - a2 * output;
    filtered[index] = output;
  }
  return filtered;
}
