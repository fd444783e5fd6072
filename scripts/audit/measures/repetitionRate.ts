import { measurePeak } from "@/scripts/audio/levels";
import { SAMPLE_RATE_HZ } from "@/scripts/content/renderLoop";

import { calculateMonoSpectrogram, FRAME_SIZE, type Spectrogram } from "../analysis/melSpectrogram";

const FRAME_COUNT = 288;
/** The rest of the frames are the overlap that the longest lag compares. */
const MAX_LAG = (2 * FRAME_COUNT) / 3;
/** Skips the note's attack, and an effect's fade-in. */
const ONSET_SECONDS = 0.1;
/** Bands more than 30 dB below the loudest hold mostly leakage, which ripples. */
const LEVEL_FLOOR = 1e-3;
const MIN_MOVEMENT_DB = 0.05;
/** A lag is a period when its distance falls below this share of the largest distance. */
const DIP_THRESHOLD = 0.25;

/** Returns the mean squared difference between the levels and the same levels `lag` frames later. */
function measureDistance(bands: Spectrogram, lag: number): number {
  let meanSquare = 0;
  for (const levelsDb of bands) {
    let squaredSum = 0;
    for (let index = lag; index < levelsDb.length; index++)
      squaredSum += (levelsDb[index]! - levelsDb[index - lag]!) ** 2;
    meanSquare += squaredSum / (levelsDb.length - lag) / bands.length;
  }
  return meanSquare;
}

/** Returns how many times a second the spectrum repeats, or 0 if it does not move or does not repeat. */
export function measureRepetitionHz(samples: Float32Array): number {
  const settledSamples = samples.subarray(ONSET_SECONDS * SAMPLE_RATE_HZ);
  const hopSeconds = Math.floor((settledSamples.length - FRAME_SIZE) / FRAME_COUNT) / SAMPLE_RATE_HZ;
  const powers = calculateMonoSpectrogram(settledSamples, hopSeconds);
  const floorPower = Math.max(...powers.map(measurePeak)) * LEVEL_FLOOR;
  const levelsDb = powers.map((band) => band.map((power) => 10 * Math.log10(power + floorPower)));
  const distances = Array.from({ length: MAX_LAG + 2 }, (_, lag) => measureDistance(levelsDb, lag));
  const largestDistance = Math.max(...distances);
  if (largestDistance < MIN_MOVEMENT_DB ** 2) return 0;

  // The first dip after the spectrum has moved most of the way from itself.
  const findLagAfter = (startLag: number, isFound: (distance: number) => boolean) =>
    distances.findIndex((distance, lag) => lag > startLag && isFound(distance));
  const departureLag = findLagAfter(0, (distance) => distance > 2 * DIP_THRESHOLD * largestDistance);
  const dipStartLag = findLagAfter(departureLag, (distance) => distance < DIP_THRESHOLD * largestDistance);
  const dipEndLag = findLagAfter(dipStartLag, (distance) => distance > DIP_THRESHOLD * largestDistance);
  if (dipStartLag === -1 || dipEndLag === -1) return 0;

  const interpolateEdge = (lag: number) =>
    lag - (distances[lag]! - DIP_THRESHOLD * largestDistance) / (distances[lag]! - distances[lag - 1]!);
  const periodLag = (interpolateEdge(dipStartLag) + interpolateEdge(dipEndLag)) / 2;
  return 1 / (periodLag * hopSeconds);
}
