import { convertGainToDb, measureRms } from "@/scripts/audio/levels";

import { measureBandDifferences } from "../analysis/bandDifference";
import { applyPhoneSpeaker, calculateSpeakerPowerGain } from "../analysis/listeningModels";
import { getBandCenterHz } from "../analysis/melSpectrogram";
import { convertDbToPower, convertPowerToDb } from "../analysis/power";
import { measureBackingProfile } from "../backingProfile";

function buildTone(frequencyHz, rightGain = 1) {
  const left = Float32Array.from({ length: 48000 }, (_, index) =>
    Math.sin((2 * Math.PI * frequencyHz * index) / 48000),
  );
  return { left, right: left.map((sample) => sample * rightGain), sampleRateHz: 48000 };
}

describe("the phone speaker model", () => {
  const RESPONSE = [
    [100, -48],
    [200, -24],
    [400, -3],
    [3200, 0],
  ];

  it.each(RESPONSE)("filters %d Hz by %d dB", (frequencyHz, expectedDb) => {
    const settledSamples = applyPhoneSpeaker(buildTone(frequencyHz)).subarray(24000);

    expect(convertGainToDb(measureRms(settledSamples) * Math.SQRT2)).toBeCloseTo(expectedDb, 0);
  });

  it.each(RESPONSE)("weights a spectrum at %d Hz by %d dB", (frequencyHz, expectedDb) => {
    expect(convertPowerToDb(calculateSpeakerPowerGain(frequencyHz))).toBeCloseTo(expectedDb, 0);
  });
});

describe("band levels", () => {
  it("are highest in the band of a tone", () => {
    const levelsDb = measureBackingProfile(buildTone(getBandCenterHz(12)))["full range"];

    expect(levelsDb.indexOf(Math.max(...levelsDb))).toBe(12);
  });

  it("keep a tone with opposite channels at full range", () => {
    expect(measureBackingProfile(buildTone(1000, -1))["full range"]).toEqual(
      measureBackingProfile(buildTone(1000))["full range"],
    );
  });

  it("lose a tone with opposite channels on the mono speaker", () => {
    expect(Math.max(...measureBackingProfile(buildTone(1000, -1))["phone speaker"])).toBe(-100);
  });
});

describe("measureBandDifferences", () => {
  /** Band 0 is steady at 0 dB, and band 1 has one of `levelsDb` every 25 ms. */
  function buildSpectrogram(levelsDb) {
    return [Float32Array.from(levelsDb, () => 1), Float32Array.from(levelsDb, convertDbToPower)];
  }

  it.each([
    ["counts a difference that lasts 50 ms", [-10, -4, -5, -4, -10], -10, -60, 5],
    ["counts a drop like a rise", [-10, -15, -15, -15, -10], -10, -60, 5],
    ["ignores a difference that lasts 25 ms", [-10, -4, -4, -10, -10], -10, -60, 0],
    ["ignores a difference that keeps changing sign", [-4, -16, -4, -16, -4], -10, -60, 0],
    ["counts a band 29 dB below the loudest", [-29, -29, -29], -40, -60, 11],
    ["ignores a band 31 dB below the loudest", [-31, -31, -31], -40, -60, 0],
    ["ignores a band that the backing track masks", [-4, -4, -4], -10, -3, 0],
  ])("%s", (_, levelsDb, otherLevelDb, backingLevelDb, expectedDb) => {
    const other = buildSpectrogram(levelsDb.map(() => otherLevelDb));

    const differencesDb = measureBandDifferences(buildSpectrogram(levelsDb), other, [-60, backingLevelDb]);

    expect(differencesDb[1]).toBeCloseTo(expectedDb);
  });
});
