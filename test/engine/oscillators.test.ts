import { WAVETABLES } from "@/domain/synth/patchParams";

import { convertNoteToHz, NOISE, renderNote, renderSpectrum, SINE, TWO_SINES } from "./support/renderNote";
import {
  measureBandDb,
  measureHarmonics,
  measurePartialDb,
  measureStrongestHz,
  measureTimbreChangeDb,
} from "./support/spectrum";
import { measureLargestDifference, measureLevelDb } from "./support/waveform";

describe("wavetables", () => {
  it.each([
    ["sine", [1, 0, 0, 0, 0]],
    ["triangle", [1, 0, 0.11, 0, 0.04]],
    ["saw", [1, 0.5, 0.33, 0.25, 0.2]],
    ["square", [1, 0, 0.33, 0, 0.2]],
  ] as const)("gives %s its textbook harmonics at position 0", (wavetable, expectedHarmonics) => {
    expect(measureHarmonics(renderSpectrum({ osc1: { wavetable } }), 220, 5)).toEqual(expectedHarmonics);
  });

  it("morphs the sine to a fold with strong odd harmonics", () => {
    const spectrum = renderSpectrum({ osc1: { wavetable: "sine", position: 1 } });

    expect(measureHarmonics(spectrum, 220, 5)).toEqual([1, 0, 0.19, 0, 0.4]);
  });

  it("morphs the triangle to a ramp", () => {
    const spectrum = renderSpectrum({ osc1: { wavetable: "triangle", position: 1 } });

    expect(measureHarmonics(spectrum, 220, 4)).toEqual([1, 0.5, 0.33, 0.25]);
  });

  it("morphs the saw to one at twice the frequency", () => {
    expect(measureStrongestHz(renderSpectrum({ osc1: { position: 1 } }))).toBeCloseTo(440, 1);
  });

  it("morphs the square to an 8% pulse", () => {
    const spectrum = renderSpectrum({ osc1: { wavetable: "square", position: 1 } });

    expect(measureHarmonics(spectrum, 220, 4)).toEqual([1, 0.97, 0.92, 0.85]);
  });

  it.each(WAVETABLES)("changes %s by more than 3 dB in every quarter of the position range", (wavetable) => {
    const spectra = [0, 0.25, 0.5, 0.75, 1].map((position) =>
      renderSpectrum({ osc1: { wavetable, position } }),
    );

    const changesDb = spectra
      .slice(1)
      .map((spectrum, index) => measureTimbreChangeDb(spectra[index], spectrum));

    expect(Math.min(...changesDb)).toBeGreaterThan(3);
  });

  it.each(WAVETABLES)("plays %s at -22 dBFS", (wavetable) => {
    expect(measureLevelDb(renderNote({ osc1: { wavetable } }), 0.1)).toBeCloseTo(-22, 0);
  });

  it.each(WAVETABLES)("plays the same %s on either oscillator", (wavetable) => {
    const oscillator = { wavetable, position: 0.4, level: 0.8 };

    const difference = measureLargestDifference(
      renderNote({ osc1: oscillator }),
      renderNote({ osc1: { level: 0 }, osc2: oscillator }),
    );

    expect(difference).toBe(0);
  });
});

describe("pitch", () => {
  it.each([16000, 22050, 44100, 48000, 96000])(
    "is within 1 cent at a sample rate of %d Hz",
    (sampleRateHz) => {
      const errorsCents = [24, 43, 69, 90, 108].map((noteNumber) => {
        const frequencyHz = measureStrongestHz(
          renderSpectrum(SINE, { noteNumber, sampleRateHz, seconds: 2.2 }),
        );
        return Math.abs(1200 * Math.log2(frequencyHz / convertNoteToHz(noteNumber)));
      });

      expect(Math.max(...errorsCents)).toBeLessThan(1);
    },
  );

  it.each([
    [{ semitone: 7 }, 329.63],
    [{ semitone: -24 }, 55],
    [{ detuneCents: 50 }, 226.45],
    [{ semitone: 12, detuneCents: -100 }, 415.3],
  ])("tunes oscillator 2 with %j to %d Hz on A3", (tuning, expectedHz) => {
    const spectrum = renderSpectrum({ osc1: { level: 0 }, osc2: { level: 1, ...tuning } });

    expect(measureStrongestHz(spectrum)).toBeCloseTo(expectedHz, 1);
  });
});

describe("layers", () => {
  it.each(["osc1", "osc2", "sub", "noise"])("plays %s 12 dB quieter at half level", (source) => {
    const renderLevelDb = (level) => measureLevelDb(renderNote({ osc1: { level: 0 }, [source]: { level } }));

    expect(renderLevelDb(0.5) - renderLevelDb(1)).toBeCloseTo(-12, 1);
  });

  it("plays the sub as a rounded square an octave down", () => {
    const spectrum = renderSpectrum({ osc1: { level: 0 }, sub: { level: 1 } });

    expect(measureHarmonics(spectrum, 110, 7)).toEqual([1, 0, 0.32, 0, 0.18, 0, 0.11]);
  });

  it.each([4000, 8000, 12000])("plays white noise, as strong at %d Hz as at 100 Hz", (lowHz) => {
    const spectrum = renderSpectrum(NOISE);

    const tiltDb = measureBandDb(spectrum, lowHz, lowHz + 3000) - measureBandDb(spectrum, 100, 3100);

    expect(Math.abs(tiltDb)).toBeLessThan(1);
  });

  it.each([
    ["noise", NOISE],
    ["the start phase", SINE],
  ])("changes %s with the seed", (_name, patch) => {
    expect(measureLargestDifference(renderNote(patch), renderNote(patch, { seed: 1 }))).toBeGreaterThan(0.1);
  });
});

describe("cross modulation", () => {
  it("gives FM at half the Bessel sidebands of a modulation index of 2", () => {
    const spectrum = renderSpectrum({ ...SINE, osc2: { wavetable: "sine", semitone: 6 }, fm: 0.5 });
    const unmodulatedDb = measurePartialDb(renderSpectrum(SINE), 220);

    const amplitudes = [0, 1, 2, 3].map((order) => {
      const levelDb = measurePartialDb(spectrum, 220 + order * 311.13) - unmodulatedDb;
      return Number((10 ** (levelDb / 20)).toFixed(2));
    });

    expect(amplitudes).toEqual([0.22, 0.58, 0.35, 0.13]);
  });

  it("leaves only the sum and difference frequencies at full ring mod", () => {
    const spectrum = renderSpectrum({ ...SINE, osc2: { wavetable: "sine", semitone: 24 }, ring: 1 });

    const audibleHz = [220, 440, 660, 880, 1100].filter(
      (frequencyHz) => measurePartialDb(spectrum, frequencyHz) > -80,
    );

    expect(audibleHz).toEqual([660, 1100]);
  });

  it("moves a hard-synced oscillator 2 onto the nearest harmonic of the note", () => {
    const patch = { osc1: { level: 0 }, osc2: { ...TWO_SINES.osc2, level: 1, semitone: 20 }, hardSync: true };

    expect(measureStrongestHz(renderSpectrum(patch))).toBeCloseTo(660, 1);
  });
});
