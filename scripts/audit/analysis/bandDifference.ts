import { measurePeak } from "@/scripts/audio/levels";

import { HOP_SECONDS, type Spectrogram } from "./melSpectrogram";
import { convertDbToPower, convertPowerToDb, SILENCE_DB } from "./power";

const MIN_DURATION_SECONDS = 0.05;
/** The centers of the first and last frames are `MIN_DURATION_SECONDS` apart. */
const RUN_FRAME_COUNT = Math.round(MIN_DURATION_SECONDS / HOP_SECONDS) + 1;
const AUDIBLE_RANGE_DB = 30;
/** Keeps the ratio of a sound to silence finite. */
const SILENCE_POWER = convertDbToPower(SILENCE_DB);

/** Returns the largest ratio, in either direction, that every frame of some run reaches. */
function findSustainedRatio(ratios: Float32Array): number {
  let sustainedRatio = 1;
  for (let startIndex = 0; startIndex + RUN_FRAME_COUNT <= ratios.length; startIndex++) {
    let lowestRatio = Infinity;
    let highestRatio = 0;
    for (let index = startIndex; index < startIndex + RUN_FRAME_COUNT; index++) {
      lowestRatio = Math.min(lowestRatio, ratios[index]!);
      highestRatio = Math.max(highestRatio, ratios[index]!);
    }
    sustainedRatio = Math.max(sustainedRatio, lowestRatio, 1 / highestRatio);
  }
  return sustainedRatio;
}

/**
 * Returns, for each band, the largest difference in dB that lasts 50 ms. A frame counts only when the louder sound is
 * within 30 dB of the loudest band of either render, and above the backing track's level in that band.
 */
export function measureBandDifferences(
  first: Spectrogram,
  second: Spectrogram,
  backingLevelsDb: number[],
): number[] {
  const audibleFloor =
    Math.max(...[...first, ...second].map(measurePeak)) * convertDbToPower(-AUDIBLE_RANGE_DB);

  return backingLevelsDb.map((backingLevelDb, bandIndex) => {
    const maskPower = Math.max(audibleFloor, convertDbToPower(backingLevelDb));
    const secondBand = second[bandIndex]!;
    const ratios = first[bandIndex]!.map((firstPower, frameIndex) => {
      const secondPower = secondBand[frameIndex]!;
      const isAudible = Math.max(firstPower, secondPower) > maskPower;
      return isAudible ? (firstPower + SILENCE_POWER) / (secondPower + SILENCE_POWER) : 1;
    });
    return convertPowerToDb(findSustainedRatio(ratios));
  });
}
