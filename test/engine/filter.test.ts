import * as fc from "fast-check";

import { createFilterResponse } from "@/domain/synth/filterResponse";
import { FILTER_TYPES } from "@/domain/synth/patchParams";

import { convertNoteToHz, NOISE, renderNote, renderSpectrum, SINE } from "./support/renderNote";
import { calculateErrorPercent, measureLevelDb } from "./support/waveform";

/** The unfiltered level of `SINE`. */
const SINE_LEVEL_DB = 20 * Math.log10(0.08);

function measureGainDb(overrides, noteNumber = 81): number {
  return (
    measureLevelDb(renderNote({ ...SINE, gainDb: -24, ...overrides }, { noteNumber }), 0.5) +
    24 -
    SINE_LEVEL_DB
  );
}

/** Returns the frequency at which the low-pass and the high-pass pass the same noise equally. */
function measureCutoffHz(cutoffHz: number, sampleRateHz: number): number {
  const [lows, highs] = (["lp", "hp"] as const).map((type) =>
    renderSpectrum({ ...NOISE, filter: { type, cutoffHz } }, { sampleRateHz, seconds: 2.2 }),
  );
  return lows.powers.filter((power, bin) => power > highs.powers[bin]).length * lows.binHz;
}

it.each([
  [100, 48000],
  [1000, 48000],
  [10000, 48000],
  [20000, 44100],
  [5000, 16000],
  [5000, 96000],
])("puts a cutoff of %d Hz within 5 percent at a sample rate of %d Hz", (cutoffHz, sampleRateHz) => {
  expect(calculateErrorPercent(measureCutoffHz(cutoffHz, sampleRateHz), cutoffHz)).toBeLessThan(5);
});

it.each([
  ["lp", [0, -3, -24]],
  ["hp", [-24, -3, 0]],
  ["bp", [-9, 0, -9]],
])(
  "gives %s gains of %j dB two octaves below, at and two octaves above the cutoff",
  (type, expectedGainsDb) => {
    const gainsDb = [57, 81, 105].map((noteNumber) =>
      measureGainDb({ filter: { type, cutoffHz: 880 } }, noteNumber),
    );

    expect(gainsDb).toEqual(expectedGainsDb.map((gainDb) => expect.closeTo(gainDb, 0)));
  },
);

it("raises the peak at the cutoff over the whole resonance range", () => {
  const gainsDb = [0, 0.25, 0.5, 0.75, 1].map((resonance) =>
    measureGainDb({ filter: { cutoffHz: 880, resonance } }),
  );

  expect(gainsDb.map(Math.round)).toEqual([-3, 4, 11, 17, 21]);
});

it.each([
  [0.4, 220],
  [-0.4, 3520],
])("moves the cutoff two octaves with an envelope amount of %d", (envAmount, cutoffHz) => {
  expect(measureGainDb({ filter: { cutoffHz, envAmount }, filtEnv: { s: 1 } })).toBeCloseTo(-3, 1);
});

it("matches the response that the app plots", () => {
  const filters = fc.record({
    type: fc.constantFrom(...FILTER_TYPES),
    cutoffHz: fc.integer({ min: 43, max: 135 }).map(convertNoteToHz),
    resonance: fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100),
  });
  const property = fc.property(filters, fc.integer({ min: 79, max: 120 }), (filter, noteNumber) => {
    const expectedGainDb = createFilterResponse(filter)(convertNoteToHz(noteNumber));

    expect(measureGainDb({ filter }, noteNumber)).toBeCloseTo(expectedGainDb, 0);
  });

  fc.assert(property, { seed: 1 });
});
