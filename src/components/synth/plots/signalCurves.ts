import { clamp } from "@/domain/math";
import { createSeededRandom } from "@/domain/random";
import { createFilterResponse } from "@/domain/synth/filterResponse";
import { calculateLfoValue } from "@/domain/synth/lfoCurve";
import type { LfoShape, PatchParams, Wavetable } from "@/domain/synth/patchParams";
import { getWavetableCycle } from "@/src/data/wavetableCycles";
import { SPECTRUM_MAX_HZ, SPECTRUM_MIN_HZ } from "@/src/services/audio/synthEngine";

import { mixValues, sampleSine } from "../../ui/line-art/curves";
import type { Curve } from "../../ui/line-art/drawing";

const FILTER_AXIS_DB = { min: -42, max: 28 };
/** The engine's full FM has a modulation index of 8 radians. */
const FM_DEPTH_CYCLES = 8 / (2 * Math.PI);
const PEAK_SEARCH_POINT_COUNT = 96;

const SMOOTHING_SAMPLE_COUNT = 120;
/** Example values for sample and hold, far enough apart to read as steps in a small glyph. */
const RANDOM_LFO_STEPS = [0.2, -0.9, 1, -0.3, 0.6, -1, -0.4, 0.8, 0, -0.7, 0.5];

const NOISE_SAMPLES = Array.from({ length: 160 }, createSeededRandom("noise")).map((value) => 2 * value - 1);

/** Reads one cycle of `samples` at `phaseCycles`, with linear interpolation. */
function sampleCycle(samples: readonly number[], phaseCycles: number): number {
  const exactIndex = (phaseCycles - Math.floor(phaseCycles)) * samples.length;
  const index = Math.floor(exactIndex);
  return mixValues(samples[index] ?? 0, samples[(index + 1) % samples.length] ?? 0, exactIndex - index);
}

export const sampleNoise: Curve = (x) => sampleCycle(NOISE_SAMPLES, x);

/** Removes detail that a small drawing cannot show. `radius` is the reach of a moving average along x. */
export function smoothCurve(curve: Curve, radius: number): Curve {
  const reach = Math.round(radius * SMOOTHING_SAMPLE_COUNT);
  const samples = Array.from({ length: SMOOTHING_SAMPLE_COUNT + 1 }, (_, index) =>
    curve(index / SMOOTHING_SAMPLE_COUNT),
  );
  const averages = samples.map((_, index) => {
    const neighbors = samples.slice(Math.max(0, index - reach), index + reach + 1);
    return neighbors.reduce((sum, sample) => sum + sample) / neighbors.length;
  });
  const peak = Math.max(Number.EPSILON, ...averages.map(Math.abs));
  return (x) => sampleCycle(averages, (x * SMOOTHING_SAMPLE_COUNT) / averages.length) / peak;
}

export function createWavetableCurve(
  { wavetable, position }: { wavetable: Wavetable; position: number },
  cycleCount: number,
): Curve {
  const samples = getWavetableCycle(wavetable, position);
  const peak = Math.max(...samples.map(Math.abs));
  return (x) => sampleCycle(samples, x * cycleCount) / peak;
}

/** Approximates the sum of the oscillators before the filter, scaled to fill the plot. Levels follow a square law. */
export function createMixedWaveCurve(patch: PatchParams, cycleCount: number): Curve {
  const { osc1, osc2, sub, noise, fm, ring, hardSync } = patch;
  const sampleOsc1 = createWavetableCurve(osc1, 1);
  const sampleOsc2 = createWavetableCurve(osc2, 1);
  const pitchRatio = 2 ** ((osc2.semitone + osc2.detuneCents / 100) / 12);

  function sampleMix(x: number): number {
    const phase = x * cycleCount;
    const second = sampleOsc2(pitchRatio * (hardSync ? phase % 1 : phase));
    const first = sampleOsc1(phase + fm ** 2 * FM_DEPTH_CYCLES * second);
    return (
      osc1.level ** 2 * mixValues(first, first * second, ring) +
      osc2.level ** 2 * second +
      sub.level ** 2 * Math.tanh(2.5 * sampleSine(phase / 2)) +
      noise.level ** 2 * sampleNoise(x)
    );
  }

  let peak = Number.EPSILON;
  for (let index = 0; index < PEAK_SEARCH_POINT_COUNT; index++) {
    peak = Math.max(peak, Math.abs(sampleMix(index / PEAK_SEARCH_POINT_COUNT)));
  }
  return (x) => clamp((0.9 * sampleMix(x)) / peak, -1, 1);
}

export function createLfoCurve(shape: LfoShape, cycleCount: number): Curve {
  return (x) => {
    // The last point stays inside the last cycle, so that a saw or a square does not end on a jump.
    const phaseCycles = Math.min(x, 0.999) * cycleCount;
    if (shape !== "sampleAndHold") return calculateLfoValue(shape, phaseCycles);
    return RANDOM_LFO_STEPS[Math.floor(phaseCycles) % RANDOM_LFO_STEPS.length] ?? 0;
  };
}

/** Returns the number of cycles to draw for a rate. It grows with the rate, and stays readable from 0.05 to 20 Hz. */
export function getCycleCount(rateHz: number): number {
  return 1 + 1.5 * rateHz ** 0.7;
}

/** Uses the frequency axis of the engine's spectrum. */
export function createFilterCurve(filter: PatchParams["filter"]): Curve {
  const { min, max } = FILTER_AXIS_DB;
  const calculateGainDb = createFilterResponse(filter);
  return (x) => {
    const gainDb = calculateGainDb(SPECTRUM_MIN_HZ * (SPECTRUM_MAX_HZ / SPECTRUM_MIN_HZ) ** x);
    return mixValues(-1, 1, (gainDb - min) / (max - min));
  };
}
