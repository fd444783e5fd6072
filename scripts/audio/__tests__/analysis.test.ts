import { applyBiquad, createHighPass, createLowPass } from "../biquad";
import { calculatePowerSpectrum, createHannWindow } from "../fft";
import { convertDbToGain, measurePeak } from "../levels";
import { measureLoudnessLufs } from "../loudness";
import { createSilence, joinAudio } from "../stereoAudio";
import { decodeWav, encodeWav } from "../wav";

function createSine({ frequencyHz = 1000, peakDb = 0, seconds = 1, sampleRateHz = 48000 } = {}) {
  const samples = Float32Array.from(
    { length: seconds * sampleRateHz },
    (_, index) => convertDbToGain(peakDb) * Math.sin((2 * Math.PI * frequencyHz * index) / sampleRateHz),
  );
  return { left: samples, right: samples, sampleRateHz };
}

describe("calculatePowerSpectrum", () => {
  it("reads a full-scale sine as 1 in its bin", () => {
    const powers = calculatePowerSpectrum(createSine({ frequencyHz: 3000 }).left, createHannWindow(64));

    expect(Array.from(powers.subarray(2, 7), (power) => Number(power.toFixed(4)))).toEqual([
      0, 0.25, 1, 0.25, 0,
    ]);
  });

  it("rejects a size that is not a power of two", () => {
    expect(() => calculatePowerSpectrum([], createHannWindow(100))).toThrow(
      "must be a power of two, got 100",
    );
  });
});

describe("measureLoudnessLufs", () => {
  it.each([44100, 48000])("reads a 1 kHz sine at -23 dBFS as -23 LUFS at %d Hz", (sampleRateHz) => {
    expect(measureLoudnessLufs(createSine({ peakDb: -23, sampleRateHz }))).toBeCloseTo(-23, 1);
  });

  it("gates out a passage that is 20 dB quieter", () => {
    const audio = joinAudio([
      createSine({ peakDb: -23, seconds: 20 }),
      createSine({ peakDb: -43, seconds: 10 }),
    ]);

    expect(measureLoudnessLufs(audio)).toBeCloseTo(-23, 1);
  });

  it("reads silence as -Infinity", () => {
    expect(measureLoudnessLufs(createSilence(1, 48000))).toBe(-Infinity);
  });
});

it.each([
  ["low-pass", createLowPass, [1, 0.71, 0.01]],
  ["high-pass", createHighPass, [0.01, 0.71, 1]],
])("gives a %s biquad its Butterworth gains a decade apart", (_name, createFilter, expectedGains) => {
  const gains = [41, 410, 4100].map((frequencyHz) =>
    measurePeak(applyBiquad(createSine({ frequencyHz }).left, createFilter(410, 48000)).subarray(24000)),
  );

  expect(gains.map((gain) => Number(gain.toFixed(2)))).toEqual(expectedGains);
});

it("decodes the WAV that it encodes", () => {
  const audio = { left: Float32Array.of(0.5, -1), right: Float32Array.of(0, 0.1), sampleRateHz: 44100 };

  expect(decodeWav(encodeWav(audio))).toEqual(audio);
});
