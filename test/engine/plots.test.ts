import { WAVETABLES } from "@/domain/synth/patchParams";
import { measurePeak, measureRms } from "@/scripts/audio/levels";
import { getWavetableCycle } from "@/src/data/wavetableCycles";

import { A3, startNotes, readAfterSteps, renderNote, SINE } from "./support/renderNote";
import { LATENCY_FRAMES } from "./support/waveform";

function readScope(patch, noteNumber: number, seconds: number) {
  return readAfterSteps(patch, [startNotes(noteNumber), seconds], (synth) => synth.getScopeSamples());
}

describe("oscilloscope", () => {
  it("has 128 zeros in silence", () => {
    expect(readAfterSteps({}, [0.1], (synth) => synth.getScopeSamples())).toEqual(Array(128).fill(0));
  });

  it.each([24, 57, 96])(
    "shows three cycles of a sine on note %d, from a rising zero crossing",
    (noteNumber) => {
      const expectedSamples = Array.from(
        { length: 128 },
        (_, index) => 0.113 * Math.sin((6 * Math.PI * index) / 128),
      );

      expect(readScope(SINE, noteNumber, 0.5)).toEqual(
        expectedSamples.map((sample) => expect.closeTo(sample, 2)),
      );
    },
  );

  it("stands still on a wave with many zero crossings and a sub", () => {
    const patch = { osc1: { wavetable: "metallic" }, sub: { level: 0.6 } };

    const [earlier, later] = [0.5, 0.777].map((seconds) => readScope(patch, A3, seconds));

    expect(measurePeak(later.map((sample, index) => sample - earlier[index]))).toBeLessThan(0.005);
  });
});

describe("spectrum", () => {
  it("has 36 bands at -120 dB in silence", () => {
    expect(readAfterSteps({}, [0.1], (synth) => synth.getSpectrum())).toEqual(Array(36).fill(-120));
  });

  it("shows a 988 Hz sine at its level in band 18 only", () => {
    const levelsDb = readAfterSteps(SINE, [startNotes(83), 0.5], (synth) => synth.getSpectrum());

    expect([...levelsDb.entries()].filter(([, levelDb]) => levelDb > -60)).toEqual([
      [18, expect.closeTo(-19.4, 0)],
    ]);
  });
});

it.each(WAVETABLES)("draws the cycle of %s that the engine plays", (wavetable) => {
  const cycle = getWavetableCycle(wavetable, 0.4);
  // At this rate, one cycle of A1 lasts 960 frames.
  const { left } = renderNote(
    { osc1: { wavetable, position: 0.4 } },
    { noteNumber: 33, sampleRateHz: 52800 },
  );

  const played = cycle.map((_, index) => left[LATENCY_FRAMES + 20 * 960 + 10 * index + 5]);
  const covariance = cycle.reduce((sum, value, index) => sum + value * played[index], 0) / cycle.length;

  expect(covariance / measureRms(cycle) / measureRms(played)).toBeGreaterThan(0.99);
});
