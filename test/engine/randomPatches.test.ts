import type { PatchParams } from "@/domain/synth/patchParams";
import { createHannWindow } from "@/scripts/audio/fft";
import { convertDbToGain } from "@/scripts/audio/levels";
import { joinAudio } from "@/scripts/audio/stereoAudio";
import { runOfflineSynth } from "@/scripts/engine/offlineSynth";
import { createRandomPatch } from "@/scripts/engine/randomPatch";

import { EIGHT_NOTES, renderNote, TWO_SINES } from "./support/renderNote";
import { measureStereoPeak } from "./support/waveform";

const PATCH_COUNT = 1000;
/** Most patches render at the lowest rate, which is the hardest on the filters and the quickest. */
const SAMPLE_RATES_HZ = [48000, 44100, ...Array(9).fill(16000)];
const CHORDS = [[0, 127], [36], [60, 64, 67], [24, 48, 84, 108], [96], [45, 46], EIGHT_NOTES];

/** The time in which the release, then the echoes, then the reverb each fall by 120 dB. */
function calculateTailSeconds({ ampEnv, fx: { delay, reverb } }: PatchParams): number {
  const echoSeconds = delay.on ? 1 + delay.timeSeconds * (1 - 6 / Math.log10(delay.feedback)) : 0;
  return ampEnv.r + echoSeconds + (reverb.on ? 2 * reverb.decaySeconds : 0) + 1;
}

function calculateMean(samples: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < samples.length; index++) sum += samples[index];
  return sum / samples.length;
}

function measurePatch(seed: number) {
  const patch = createRandomPatch(seed);
  return runOfflineSynth({ seed, sampleRateHz: SAMPLE_RATES_HZ[seed % SAMPLE_RATES_HZ.length] }, (synth) => {
    synth.setPatch(patch);
    CHORDS[seed % CHORDS.length].forEach((noteNumber, index) => synth.startNote(noteNumber, 1 - index / 7));
    const parts = [synth.render(0.5)];
    synth.stopAllNotes();
    for (let seconds = 0; seconds < calculateTailSeconds(patch) && synth.getIdleSeconds() < 0.2; seconds++) {
      parts.push(synth.render(1));
    }

    const audio = joinAudio(parts);
    return {
      seed,
      peak: measureStereoPeak(audio),
      offset: Math.max(Math.abs(calculateMean(audio.left)), Math.abs(calculateMean(audio.right))),
      peakAfterTail: measureStereoPeak(synth.render(1.1)),
    };
  });
}

describe("1,000 seeded random patches", () => {
  let results: ReturnType<typeof measurePatch>[];

  beforeAll(() => {
    results = Array.from({ length: PATCH_COUNT }, (_, seed) => measurePatch(seed));
  });

  it("are audible in more than nine cases out of ten", () => {
    expect(results.filter(({ peak }) => peak > 1e-4).length).toBeGreaterThan(900);
  });

  it("are finite", () => {
    expect(results.filter(({ peak }) => !Number.isFinite(peak))).toEqual([]);
  });

  it("peak at -1 dBFS or lower", () => {
    expect(results.filter(({ peak }) => peak > convertDbToGain(-1))).toEqual([]);
  });

  it("have a DC offset below -60 dBFS", () => {
    expect(results.filter(({ offset }) => offset > 0.001)).toEqual([]);
  });

  it("are exactly silent after their tails", () => {
    expect(results.filter(({ peakAfterTail }) => peakAfterTail !== 0)).toEqual([]);
  });
});

it.each([
  ["ring mod in unison", { ...TWO_SINES, ring: 1 }],
  [
    "a clipped pulse",
    { osc1: { wavetable: "square", position: 1 }, fx: { distortion: { on: true, drive: 1 } } },
  ],
] as const)("removes the DC of %s from a held note", (_name, patch) => {
  const window = createHannWindow(24000);

  const offset =
    2 *
    calculateMean(
      renderNote(patch)
        .left.subarray(24000)
        .map((sample, index) => sample * window[index]),
    );

  expect(Math.abs(offset)).toBeLessThan(1e-4);
});
