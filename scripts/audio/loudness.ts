import { createBiquad, createHighPass, SUBNORMAL_GUARD, type Biquad } from "./biquad";
import { convertDbToGain } from "./levels";
import type { StereoAudio } from "./stereoAudio";

const STEP_SECONDS = 0.1;
const STEPS_PER_BLOCK = 4;
const ABSOLUTE_GATE_LUFS = -70;
const RELATIVE_GATE_LU = -10;

/** The analog parameters reproduce the standard's 48 kHz coefficients, and carry them to other rates. */
function createKWeighting(sampleRateHz: number): { shelf: Biquad; highPass: Biquad } {
  const highGain = convertDbToGain(3.99984385);
  const shelfGains = { highGain, bandGain: highGain ** 0.49966677, lowGain: 1 };
  return {
    shelf: createBiquad(shelfGains, 1681.97445, sampleRateHz, 0.70717524),
    highPass: { ...createHighPass(38.1354709, sampleRateHz, 0.50032704), b0: 1, b1: -2, b2: 1 },
  };
}

/** Returns the K-weighted mean power of each step. It filters and sums in one pass, which allocates no audio. */
function measureStepPowers(samples: Float32Array, sampleRateHz: number): number[] {
  const { shelf, highPass } = createKWeighting(sampleRateHz);
  const stepSize = Math.max(Math.min(Math.round(STEP_SECONDS * sampleRateHz), samples.length), 1);
  const stepPowers: number[] = [];
  let shelfState1 = 0;
  let shelfState2 = 0;
  let highPassState1 = 0;
  let highPassState2 = 0;
  for (let start = 0; start + stepSize <= samples.length; start += stepSize) {
    let energy = 0;
    for (let index = start; index < start + stepSize; index++) {
      const input = samples[index]! + SUBNORMAL_GUARD;
      const shelved = shelf.b0 * input + shelfState1;
      shelfState1 = shelf.b1 * input + shelfState2 - shelf.a1 * shelved;
      shelfState2 = shelf.b2 * input - shelf.a2 * shelved;
      const weighted = highPass.b0 * shelved + highPassState1;
      highPassState1 = highPass.b1 * shelved + highPassState2 - highPass.a1 * weighted;
      highPassState2 = highPass.b2 * shelved + SUBNORMAL_GUARD - highPass.a2 * weighted;
      energy += weighted * weighted;
    }
    stepPowers.push(energy / stepSize);
  }
  return stepPowers;
}

function calculateMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / Math.max(values.length, 1);
}

function convertPowerToLufs(power: number): number {
  return -0.691 + 10 * Math.log10(power);
}

/** Audio shorter than one 400 ms block is measured as one block. */
function measureBlockPowers({ left, right, sampleRateHz }: StereoAudio): number[] {
  const rightPowers = measureStepPowers(right, sampleRateHz);
  const stepPowers = measureStepPowers(left, sampleRateHz).map((power, index) => power + rightPowers[index]!);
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
