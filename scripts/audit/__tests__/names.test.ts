import { createPatch, INIT_PATCH } from "@/domain/synth/patch";

import { buildRoute } from "./auditBuilders";
import { NAMES, parseName } from "../names";

function listNames(patch) {
  return Object.keys(NAMES).filter((name) => NAMES[name](patch));
}

it("names the init patch", () => {
  expect(listNames(INIT_PATCH)).toEqual([
    "saw",
    "unfiltered",
    "envelope.organ",
    "unmodulated",
    "poly",
    "dry",
  ]);
});

it.each([
  [["vowel"], { osc1: { wavetable: "vowel" } }],
  [["square", "pulse"], { osc1: { wavetable: "square", position: 0.6 } }],
  [["osc2.saw", "layered", "detune", "fifth"], { osc2: { level: 0.5, semitone: 7, detuneCents: -5 } }],
  [[], { osc2: { level: 0, semitone: 7, detuneCents: 5 }, hardSync: true }],
  [["sub", "noise", "ring"], { sub: { level: 0.5 }, noise: { level: 0.5 }, ring: 1 }],
  [["fm", "source.env2", "dest.fm"], buildRoute("env2", "fm", 0.5)],
  [["bandPass", "resonant"], { filter: { type: "bp", resonance: 0.7 } }],
  [
    ["lowPass", "filterEnvelope", "source.env2", "dest.filter.cutoffHz"],
    { filter: { cutoffHz: 500, envAmount: 0.5 } },
  ],
  [["envelope.swell", "slowAttack", "longRelease"], { ampEnv: { a: 0.5, r: 1 } }],
  [["envelope.accent"], { ampEnv: { s: 0.4 } }],
  [["envelope.piano"], { ampEnv: { s: 0, d: 2 } }],
  [["envelope.pluck"], { ampEnv: { s: 0, d: 0.5 } }],
  [["envelope.blip"], { ampEnv: { s: 0, d: 0.15 } }],
  [["vibrato", "lfo.sine", "source.lfo", "dest.pitch"], buildRoute("lfo", "pitch", 0.01)],
  [
    ["tremolo", "lfo.square", "tempoSync", "division.1/8-triplet", "source.lfo", "dest.amp.level"],
    { lfo: { shape: "square", rateHz: 6, sync: true }, ...buildRoute("lfo", "amp.level", 1) },
  ],
  [[], { lfo: { sync: true }, ...buildRoute("lfo", "pitch", 0) }],
  [["legato", "glide"], { voice: { mode: "legato", glideSeconds: 0.1 } }],
  [["phaser"], { fx: { phaser: { on: true }, chorus: { on: true, mix: 0 } } }],
])("adds %j for %j", (expectedNames, overrides) => {
  const initNames = listNames(INIT_PATCH);

  expect(listNames(createPatch(overrides)).filter((name) => !initNames.includes(name))).toEqual(
    expectedNames,
  );
});

it.each([
  ["filter.cutoffHz>8000", true],
  ["filter.cutoffHz<8000", false],
  ["osc1.wavetable=saw", true],
  ["hardSync=true", false],
  ["hardSync=false", true],
  ["mod.env2.pitch>-0.5", true],
])("evaluates %s on the init patch as %s", (name, isMatch) => {
  expect(parseName(name)(INIT_PATCH)).toBe(isMatch);
});

it.each([
  ["sawtooth", '"sawtooth" is not a name'],
  ["osc1.wavetable=sawtooth", "osc1.wavetable must be one of sine,"],
  ["hardSync=on", "hardSync must be one of true, false"],
])("rejects %s", (name, expectedMessage) => {
  expect(() => parseName(name)).toThrow(expectedMessage);
});
