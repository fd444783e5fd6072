export function convertGainToDb(gain: number): number {
  return 20 * Math.log10(gain);
}

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

/** Returns the largest magnitude, or NaN if any sample is NaN. */
export function measurePeak(samples: ArrayLike<number>): number {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) peak = Math.max(peak, Math.abs(samples[index]!));
  return peak;
}

export function measureRms(samples: ArrayLike<number>): number {
  let energy = 0;
  for (let index = 0; index < samples.length; index++) energy += samples[index]! * samples[index]!;
  return samples.length === 0 ? 0 : Math.sqrt(energy / samples.length);
}
