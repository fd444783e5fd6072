import { measurePeak, measureRms, convertGainToDb } from "@/scripts/audio/levels";
import { mixToMono, sliceAudio, type StereoAudio } from "@/scripts/audio/stereoAudio";

/** The limiter looks ahead by this many frames. */
export const LATENCY_FRAMES = 32;

/** One period of a sine-like wave, from a rising zero crossing to the next. */
export type Cycle = { seconds: number; frequencyHz: number; peak: number };

/** Each cycle's time is that of its middle, less the engine's latency. */
export function listCycles(audio: StereoAudio): Cycle[] {
  const samples = mixToMono(audio);
  const crossings: number[] = [];
  for (let index = 1; index < samples.length; index++) {
    const [previous, current] = [samples[index - 1], samples[index]];
    if (previous <= 0 && current > 0) crossings.push(index - current / (current - previous));
  }
  return crossings.slice(1).map((end, index) => {
    const start = crossings[index];
    return {
      seconds: ((start + end) / 2 - LATENCY_FRAMES) / audio.sampleRateHz,
      frequencyHz: audio.sampleRateHz / (end - start),
      peak: measurePeak(samples.subarray(Math.ceil(start), Math.ceil(end))),
    };
  });
}

export function findCycleAt(cycles: Cycle[], seconds: number): Cycle {
  return cycles.reduce((nearest, cycle) =>
    Math.abs(cycle.seconds - seconds) < Math.abs(nearest.seconds - seconds) ? cycle : nearest,
  );
}

/** Returns the pitch of a sine at each time, as a note number with one decimal. */
export function measurePitches(audio: StereoAudio, times: number[]): number[] {
  const cycles = listCycles(audio);
  return times.map((seconds) =>
    Number((69 + 12 * Math.log2(findCycleAt(cycles, seconds).frequencyHz / 440)).toFixed(1)),
  );
}

/** Returns how often a second `values`, taken at `times`, rise through their mean. */
export function measureRateHz(times: number[], values: number[]): number {
  const mean = values.reduce((sum, value) => sum + value) / values.length;
  const riseTimes = times.filter((_, index) => values[index - 1] < mean && values[index] >= mean);
  return (riseTimes.length - 1) / (riseTimes[riseTimes.length - 1] - riseTimes[0]);
}

/** Returns the frame of each sound that follows at least 5 ms below `threshold`, less the engine's latency. */
export function listOnsetFrames(audio: StereoAudio, threshold = 0.005): number[] {
  const onsetFrames: number[] = [];
  let lastSoundFrame = -Infinity;
  mixToMono(audio).forEach((sample, frame) => {
    if (Math.abs(sample) <= threshold) return;
    if (frame - lastSoundFrame > 0.005 * audio.sampleRateHz) onsetFrames.push(frame - LATENCY_FRAMES);
    lastSoundFrame = frame;
  });
  return onsetFrames;
}

/** Returns onsets to the nearest 10 ms. */
export function listOnsetSeconds(audio: StereoAudio): number[] {
  return listOnsetFrames(audio).map((frame) => Math.abs(Number((frame / audio.sampleRateHz).toFixed(2))));
}

/** Returns the RMS level of the mono sum, in dBFS. */
export function measureLevelDb(audio: StereoAudio, startSeconds = 0, endSeconds = Infinity): number {
  return convertGainToDb(measureRms(mixToMono(sliceAudio(audio, startSeconds, endSeconds))));
}

export function measureStereoPeak({ left, right }: StereoAudio): number {
  return Math.max(measurePeak(left), measurePeak(right));
}

export function subtractAudio(audio: StereoAudio, other: StereoAudio): StereoAudio {
  return {
    ...audio,
    left: audio.left.map((sample, index) => sample - other.left[index]),
    right: audio.right.map((sample, index) => sample - other.right[index]),
  };
}

export function measureLargestDifference(audio: StereoAudio, other: StereoAudio): number {
  return measureStereoPeak(subtractAudio(audio, other));
}

export function calculateErrorPercent(measured: number, expected: number): number {
  return 100 * Math.abs(measured / expected - 1);
}
