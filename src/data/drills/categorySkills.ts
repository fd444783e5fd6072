import type { Effect, MatrixDestination, Wavetable } from "@/domain/synth/patchParams";

import { PATTERNS } from "./drillSequences";
import type { Category, NamingSkill, PairSkill } from "./skillTypes";

const OSCILLATOR_LEVEL = 0.8;

type CategoryText = Pick<Category, "label" | "cue">;

/** Crossfades with a sine in phase, which scales every harmonic but the fundamental. Levels follow a square law. */
function defineWave(wavetable: Wavetable, text: CategoryText): Category {
  return {
    ...text,
    id: wavetable,
    controlId: "osc1.wavetable",
    getOverrides: (strength) => ({
      osc1: { wavetable, level: OSCILLATOR_LEVEL * Math.sqrt(strength) },
      osc2: { wavetable: "sine", level: OSCILLATOR_LEVEL * Math.sqrt(1 - strength) },
    }),
  };
}

function defineEffect(effect: Effect, fullMix: number, text: CategoryText): Category {
  return {
    ...text,
    id: effect,
    controlId: `fx.${effect}.mix`,
    getOverrides: (strength) => ({ fx: { [effect]: { on: true, mix: fullMix * strength } } }),
  };
}

function defineDestination(dest: MatrixDestination, fullAmount: number, text: CategoryText): Category {
  return {
    ...text,
    id: `dest.${dest}`,
    controlId: `mod.lfo.${dest}`,
    getOverrides: (strength) => ({ mod: [{ source: "lfo", dest, amount: fullAmount * strength }] }),
  };
}

const WAVEFORM_SKILL: PairSkill = {
  kind: "pair",
  id: "waveform",
  title: "Waveforms",
  moduleId: 1,
  unit: "percent",
  range: { easiest: 1, hardest: 0.015 },
  categories: [
    defineWave("sine", { label: "Sine", cue: "a pure tone with nothing on top" }),
    defineWave("triangle", { label: "Triangle", cue: "a soft tone with a faint edge" }),
    defineWave("square", { label: "Square", cue: "a hollow, woody buzz" }),
    defineWave("saw", { label: "Saw", cue: "a full, brassy buzz" }),
  ],
  strengthText: "The harmonics were at {gap} strength.",
  thresholdText: "You can tell waves apart with their harmonics at {gap}.",
  basePatches: [
    { ampEnv: { a: 0.008, r: 0.1 } },
    { ampEnv: { a: 0.005, d: 1.4, s: 0.2, r: 0.2 } },
    { ampEnv: { a: 0.07, r: 0.25 } },
    {
      ampEnv: { a: 0.02, r: 0.1 },
      lfo: { rateHz: 5.5 },
      mod: [{ source: "lfo", dest: "pitch", amount: 0.005 }],
    },
  ],
  patterns: PATTERNS.melodies,
  rootNote: 71,
};

const EFFECT_SETTINGS = {
  distortion: { drive: 0.7 },
  chorus: { rateHz: 1.4 },
  phaser: { rateHz: 0.9 },
  delay: { timeSeconds: 0.45, feedback: 0.3 },
  reverb: { decaySeconds: 2.2 },
};

const EFFECTS_SKILL: NamingSkill = {
  kind: "naming",
  id: "effects",
  title: "Effects",
  moduleId: 19,
  unit: "percent",
  range: { easiest: 1, hardest: 0.03 },
  question: "Which effect was added?",
  caption: "Check the gap after the notes first, then the notes themselves.",
  hasReference: true,
  categories: [
    defineEffect("distortion", 1, { label: "Distortion", cue: "a steady grit that stops with the note" }),
    defineEffect("chorus", 1, { label: "Chorus", cue: "a shimmer, as if a second player had joined in" }),
    defineEffect("phaser", 1, { label: "Phaser", cue: "a hollow swoosh that travels through the tone" }),
    defineEffect("delay", 0.45, { label: "Delay", cue: "separate repeats in the gap" }),
    defineEffect("reverb", 0.45, { label: "Reverb", cue: "one smooth wash that fades in the gap" }),
  ],
  strengthText: "It was at {gap} strength.",
  thresholdText: "You can name an effect at {gap} strength.",
  basePatches: [
    { osc1: { wavetable: "saw" }, filter: { cutoffHz: 1100 }, fx: EFFECT_SETTINGS },
    { osc1: { wavetable: "saw" }, filter: { cutoffHz: 1600 }, ampEnv: { d: 1, s: 0.5 }, fx: EFFECT_SETTINGS },
    { osc1: { wavetable: "triangle", position: 0.4 }, fx: EFFECT_SETTINGS },
    { osc1: { wavetable: "organ", position: 0.3 }, fx: EFFECT_SETTINGS },
  ],
  patterns: PATTERNS.phrases,
  rootNote: 62,
  hasTrimPerKey: true,
};

const DESTINATION_SKILL: NamingSkill = {
  kind: "naming",
  id: "destination",
  title: "Mod destination",
  moduleId: 23,
  unit: "percent",
  range: { easiest: 1, hardest: 0.03 },
  question: "What is the LFO moving?",
  caption: "Rule out pitch and volume first, then listen to the tone.",
  plot: "matrix",
  hasReference: false,
  categories: [
    defineDestination("pitch", 0.025, { label: "Pitch", cue: "a note that bends up and down" }),
    defineDestination("amp.level", 0.85, { label: "Volume", cue: "a pulse whose tone never changes" }),
    defineDestination("filter.cutoffHz", 0.3, {
      label: "Cutoff",
      cue: "a wah, from dull to bright and back",
    }),
    defineDestination("osc1.position", 0.4, {
      label: "Position",
      cue: "a tone that morphs from round to thin",
    }),
  ],
  strengthText: "It moved at {gap} strength.",
  thresholdText: "You can tell what an LFO moves at {gap} strength.",
  basePatches: [
    { osc1: { wavetable: "square", position: 0.45 }, filter: { cutoffHz: 2400 }, lfo: { rateHz: 2 } },
    { osc1: { wavetable: "square", position: 0.55 }, filter: { cutoffHz: 3200 }, lfo: { rateHz: 3.4 } },
    {
      osc1: { wavetable: "square", position: 0.4 },
      filter: { cutoffHz: 1800, resonance: 0.25 },
      lfo: { rateHz: 2.8 },
    },
    { osc1: { wavetable: "saw", position: 0.4 }, filter: { cutoffHz: 2200 }, lfo: { rateHz: 2.4 } },
  ],
  patterns: PATTERNS.heldNotes,
  rootNote: 62,
};

export const CATEGORY_SKILLS = [WAVEFORM_SKILL, EFFECTS_SKILL, DESTINATION_SKILL];
