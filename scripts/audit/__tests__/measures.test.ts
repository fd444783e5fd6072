import * as fc from "fast-check";

import { setControlValue } from "@/domain/synth/controls";
import { createPatch } from "@/domain/synth/patch";

import { buildHeldNote, buildRoute, SINE } from "./auditBuilders";
import { LISTENING_MODELS } from "../analysis/listeningModels";
import { MEASURES } from "../measures/measures";
import { Probe } from "../measures/probe";

const [HELD_A4] = buildHeldNote().notes;
const SEQUENCE = {
  tempoBpm: 90,
  lengthBeats: 4,
  notes: [
    { ...HELD_A4, velocity: 1 },
    { ...HELD_A4, startBeat: 3.25, durationBeats: 0.5, velocity: 0.25 },
  ],
};
const CLOSED = { filter: { cutoffHz: 600 } };
const FILTER_SWEEP = { filter: { cutoffHz: 600, envAmount: 0.7 } };
const DELAY = { fx: { delay: { on: true } } };
const REVERB = { fx: { reverb: { on: true } } };

function measurePatch(measureId, patch, model) {
  return MEASURES[measureId].measure(patch, new Probe(SEQUENCE, model));
}

/** Each value follows from the patch by the measure's definition. */
const KNOWN_VALUES = [
  ["brightness", 440, { ...SINE, ampEnv: { a: 0.2, r: 0.15 } }],
  ["weight", 100, SINE],
  ["attackTime", 0.45, { ampEnv: { a: 0.5 } }],
  ["sustainLevel", 40, { ampEnv: { d: 2, s: 0.4 } }],
  ["tremoloDepth", 50, buildRoute("lfo", "amp.level", 0.5)],
  ["dynamics", 12, buildRoute("velocity", "amp.level", 1)],
  ["beatRate", 2.55, { osc2: { level: 0.8, detuneCents: 10 } }],
  ["lfoRate", 5, { lfo: { rateHz: 5, shape: "sampleAndHold" }, ...buildRoute("lfo", "pitch", 0.01) }],
  ["lfoRate", 3, { ...CLOSED, lfo: { rateHz: 4, sync: true }, ...buildRoute("lfo", "filter.cutoffHz", 0.4) }],
  ["lfoRate", 2, buildRoute("lfo", "noise.level", 0.5)],
  ["chorusRate", 0.3, { fx: { chorus: { on: true, rateHz: 0.3, mix: 1 } } }],
  ["phaserRate", 1.5, { fx: { phaser: { on: true, rateHz: 1.5 } } }],
  ["pitchRange", 96, buildRoute("lfo", "pitch", 0.02)],
  ["pitchDrop", -1200, { filtEnv: { a: 0.05, d: 1 }, ...buildRoute("env2", "pitch", -0.5) }],
  ["glideTime", 0.18, { voice: { glideSeconds: 0.2 } }],
  ["echoSpacing", 0.3, DELAY],
];

/** The measure grows from each value of the control to the next. */
const RANKINGS = [
  ["brightness", "filter.cutoffHz", [500, 520, 4000], {}],
  ["brightness", "osc1.wavetable", ["sine", "triangle", "saw"], {}],
  ["hollowness", "osc1.wavetable", ["saw", "triangle", "square"], {}],
  ["weight", "filter.type", ["hp", "bp", "lp"], { filter: { cutoffHz: 1500 } }],
  ["subOctave", "sub.level", [0, 0.4, 0.8], {}],
  ["bandwidth", "filter.resonance", [0.9, 0.5, 0], { filter: { type: "bp", cutoffHz: 1760 } }],
  ["resonance", "filter.resonance", [0, 0.5, 0.52], { filter: { cutoffHz: 1800 } }],
  ["noisiness", "noise.level", [0, 0.3, 0.7], {}],
  ["inharmonicity", "osc2.semitone", [7, 13, 6], { ...SINE, osc2: { wavetable: "sine" }, fm: 0.5 }],
  ["loudness", "osc1.level", [0.4, 0.8], {}],
  ["decayTime", "ampEnv.d", [0.1, 0.3, 2], { ampEnv: { s: 0.3 } }],
  ["decayTime", "ampEnv.s", [0, 1], {}],
  ["tailLength", "ampEnv.r", [0.05, 0.3, 2], {}],
  ["tailLength", "fx.reverb.decaySeconds", [0.5, 2, 8], REVERB],
  ["sweepRange", "filter.envAmount", [0, 0.3, 0.8], CLOSED],
  ["sweepRange", "mod.lfo.filter.cutoffHz", [0, 0.2, 0.5], CLOSED],
  ["sweepTime", "filtEnv.d", [0.1, 0.3, 1], FILTER_SWEEP],
  ["sweepAttackTime", "filtEnv.a", [0, 0.1, 0.5], FILTER_SWEEP],
  ["brightening", "filter.envAmount", [0.5, 0, -0.5], { filter: { cutoffHz: 2000 } }],
  ["velocityBrightness", "mod.velocity.filter.cutoffHz", [0, 0.3, 0.6], CLOSED],
  ["pitchSweepTime", "filtEnv.d", [0.05, 0.15, 0.5], buildRoute("env2", "pitch", 0.5)],
  ["echoCount", "fx.delay.feedback", [0, 0.4, 0.8], DELAY],
  ["wetness", "fx.delay.mix", [0, 0.3, 0.8], DELAY],
  ["wetness", "fx.reverb.mix", [0, 0.3, 0.8], REVERB],
];

describe.each(LISTENING_MODELS)("%s", (model) => {
  it.each(KNOWN_VALUES)("measures a %s of %d within 3%%", (measureId, expectedValue, overrides) => {
    const value = measurePatch(measureId, createPatch(overrides), model);

    expect(Math.abs(value / expectedValue - 1)).toBeLessThan(0.03);
  });

  it.each(RANKINGS)("ranks %s along %s %j", (measureId, controlId, controlValues, overrides) => {
    const patches = controlValues.map((value) => setControlValue(createPatch(overrides), controlId, value));

    const values = patches.map((patch) => measurePatch(measureId, patch, model));

    const increases = values.slice(1).map((value, index) => value - values[index]);
    expect(Math.min(...increases)).toBeGreaterThanOrEqual(MEASURES[measureId].resolution);
  });

  it.each([
    ["beatRate", { osc2: { level: 0, detuneCents: 30 } }],
    ["lfoRate", {}],
    ["chorusRate", { fx: { chorus: { on: true, mix: 0 } } }],
    ["sweepTime", {}],
    ["pitchSweepTime", {}],
    ["echoSpacing", {}],
    ["echoCount", {}],
  ])("measures a %s of 0 on a patch without that movement", (measureId, overrides) => {
    expect(measurePatch(measureId, createPatch(overrides), model)).toBe(0);
  });
});

it("measures any LFO rate within 2%, at any depth and on any periodic destination", () => {
  const lfoArbitrary = fc.record({
    rateHz: fc.integer({ min: 5, max: 200 }).map((tenths) => tenths / 10),
    amount: fc.integer({ min: 10, max: 100 }).map((percent) => percent / 100),
    dest: fc.constantFrom("pitch", "osc1.position", "filter.cutoffHz", "amp.level"),
  });

  fc.assert(
    fc.property(lfoArbitrary, ({ rateHz, amount, dest }) => {
      const patch = createPatch({
        osc1: { wavetable: "square" },
        filter: { cutoffHz: 2000 },
        lfo: { rateHz },
        ...buildRoute("lfo", dest, amount),
      });

      expect(Math.abs(measurePatch("lfoRate", patch, "phone speaker") / rateHz - 1)).toBeLessThan(0.02);
    }),
    { seed: 1, numRuns: 40 },
  );
});

it("has a test case for every measure", () => {
  const testedIds = [...KNOWN_VALUES, ...RANKINGS].map(([measureId]) => measureId);

  expect(Object.keys(MEASURES).filter((measureId) => !testedIds.includes(measureId))).toEqual([]);
});
