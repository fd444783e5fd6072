import { applyBiquad, createBiquad, createHighPass } from "./biquad";
import { convertDbToGain, measureRms } from "./levels";
import type { StereoAudio } from "./stereoAudio";

const STEP_SECONDS = 0.1;
const STEPS_PER_BLOCK = 4;
const ABSOLUTE_GATE_LUFS = -70;
const RELATIVE_GATE_LU = -10;

/** The analog parameters reproduce the standard's 48 kHz coefficients, and carry them to other rates. */
function applyKWeighting(samples: Float32Array, sampleRateHz: number): Float32Array {
  const highGain = convertDbToGain(3.99984385);
  const shelfGains = { highGain, bandGain: highGain ** 0.49966677, lowGain: 1 };
  const shelf = createBiquad(shelfGains, 1681.97445, sampleRateHz, 0.70717524);
  const highPass = { ...createHighPass(38.1354709, sampleRateHz, 0.50032704), b0: 1, b1: -2, b2: 1 };
  return applyBiquad(applyBiquad(samples, shelf), highPass);
}

function calculateMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / Math.max(values.length, 1);
}

function convertPowerToLufs(power: number): number {
  return -0.691 + 10 * Math.log10(power);
}

/** Audio shorter than one 400 ms block is measured as one block. */
function measureBlockPowers({ left, right, sampleRateHz }: StereoAudio): number[] {
  const channels = [left, right].map((samples) => applyKWeighting(samples, sampleRateHz));
  const stepSize = Math.round(STEP_SECONDS * sampleRateHz);
  const stepPowers = Array.from({ length: Math.max(Math.floor(left.length / stepSize), 1) }, (_, index) =>
    channels.reduce(
      (power, samples) => power + measureRms(samples.subarray(index * stepSize, (index + 1) * stepSize)) ** 2,
      0,
    ),
  );
  return Array.from({ length: Math.max(stepPowers.length - STEPS_PER_BLOCK + 1, 1) }, (_, index) =>
    calculateMean(stepPowers.slice(index, index + STEPS_PER_BLOCK)),
  );
}

/** Returns the gated, integrated loudness of ITU-R BS.1770, or -Infinity for silence. */
export function measureLoudnessLufs(audio: StereoAudio): number {
  const powers = measureBlockPowers(audio).filter((power) => convertPowerToLufs(power) > ABSOLUTE_GATE_LUFS);
  const relativeGateLufs = convertPowerToLufs(calculateMean(powers)) + RELATIVE_GATE_LU;
  return convertPowerToLufs(
    calculateMean(powers.filter((power) => convertPowerToLufs(power) > relativeGateLufs)),
  );
}
