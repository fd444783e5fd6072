import { measureRms } from "@/scripts/audio/levels";
import { SAMPLE_RATE_HZ } from "@/scripts/content/renderLoop";

import { SpectrumAnalyzer } from "../analysis/spectrumAnalyzer";

/** A quantity over time, in order of time. */
export type Track = { seconds: number; value: number }[];

const BRIGHTNESS_HOP_SIZE = 480;
const brightnessAnalyzer = new SpectrumAnalyzer(2048);

/** Returns the RMS of each whole number of cycles that lasts at least `minFrameSeconds`. */
export function trackLevel(samples: Float32Array, noteHz: number, minFrameSeconds = 0.005): Track {
  const frameSize = (Math.ceil(minFrameSeconds * noteHz) / noteHz) * SAMPLE_RATE_HZ;
  return Array.from({ length: Math.floor(samples.length / frameSize) }, (_, index) => ({
    seconds: ((index + 0.5) * frameSize) / SAMPLE_RATE_HZ,
    value: measureRms(samples.subarray(Math.round(index * frameSize), Math.round((index + 1) * frameSize))),
  }));
}

/** Returns the sum of the amplitudes of each frame, and their centroid in hertz. */
export function trackCentroid(samples: Float32Array): (Track[number] & { amplitude: number })[] {
  return brightnessAnalyzer.listFrameStarts(samples, BRIGHTNESS_HOP_SIZE).map((startIndex) => {
    const powers = brightnessAnalyzer.analyzeFrame(samples, startIndex);
    let amplitude = Number.MIN_VALUE;
    let weightedBin = 0;
    for (let bin = 0; bin < powers.length; bin++) {
      amplitude += Math.sqrt(powers[bin]!);
      weightedBin += Math.sqrt(powers[bin]!) * bin;
    }
    const seconds = (startIndex + brightnessAnalyzer.frameSize / 2) / SAMPLE_RATE_HZ;
    return { seconds, amplitude, value: (weightedBin / amplitude) * brightnessAnalyzer.binHz };
  });
}

/** Returns the pitch of each cycle of a sine, in cents above 1 Hz, from its rising zero crossings. */
export function trackPitch(samples: Float32Array, startSeconds: number): Track {
  const crossingSeconds: number[] = [];
  for (let index = Math.floor(startSeconds * SAMPLE_RATE_HZ) + 1; index < samples.length; index++) {
    const previous = samples[index - 1]!;
    const current = samples[index]!;
    if (previous < 0 && current > 0)
      crossingSeconds.push((index - current / (current - previous)) / SAMPLE_RATE_HZ);
  }
  return crossingSeconds
    .slice(1)
    .map((seconds, index) => ({ seconds, value: -1200 * Math.log2(seconds - crossingSeconds[index]!) }));
}

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function findRange(track: Track): { min: number; max: number } {
  const values = track.map(({ value }) => value);
  return {
    min: values.reduce((min, value) => Math.min(min, value), Infinity),
    max: values.reduce((max, value) => Math.max(max, value), -Infinity),
  };
}

export function getFinalValue(track: Track): number {
  return track.at(-1)?.value ?? 0;
}

/** Returns the time at which the track passes `threshold`, between the points at `index` and `index + 1`. */
function interpolateCrossing(track: Track, index: number, threshold: number): number {
  const before = track[index];
  const after = track[index + 1];
  if (!before || !after) return (before ?? after)?.seconds ?? 0;
  return (
    before.seconds +
    ((after.seconds - before.seconds) * (threshold - before.value)) / (after.value - before.value)
  );
}

export function findFirstTimeAbove(track: Track, threshold: number): number {
  return interpolateCrossing(track, track.findIndex(({ value }) => value >= threshold) - 1, threshold);
}

export function findLastTimeAbove(track: Track, threshold: number): number {
  return interpolateCrossing(
    track,
    track.findLastIndex(({ value }) => value > threshold),
    threshold,
  );
}

/** Returns when the track comes within a tenth of its travel of its final value, or 0 if it travels under `minTravel`. */
export function findSettlingTime(track: Track, minTravel: number): number {
  const distances = track.map(({ seconds, value }) => ({
    seconds,
    value: Math.abs(value - getFinalValue(track)),
  }));
  const travel = findRange(distances).max;
  return travel < minTravel ? 0 : findLastTimeAbove(distances, travel / 10);
}
