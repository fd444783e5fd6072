import type { PatchOverrides } from "@/domain/synth/patchParams";

import { PATTERNS } from "./drillSequences";
import type { ComparisonSkill } from "./skillTypes";

/** Waves with many harmonics, for a filter to work on. */
const RICH_PATCHES: PatchOverrides[] = [
  { osc1: { wavetable: "saw" }, filter: { cutoffHz: 1100 } },
  { osc1: { wavetable: "square" }, filter: { cutoffHz: 2200 } },
  { osc1: { wavetable: "square", position: 0.7 }, filter: { cutoffHz: 1400 } },
  { osc1: { wavetable: "saw" }, filter: { cutoffHz: 1800 }, ampEnv: { d: 0.6, s: 0.5, r: 0.15 } },
];

/** Tones that hold still, so that the skill's control is all that moves. */
const STEADY_PATCHES: PatchOverrides[] = [
  { osc1: { wavetable: "saw" }, filter: { cutoffHz: 3200 } },
  { osc1: { wavetable: "square" }, filter: { cutoffHz: 2400 } },
  { osc1: { wavetable: "triangle", position: 0.2 } },
  { osc1: { wavetable: "organ", position: 0.25 } },
];

const FM_PATCHES: PatchOverrides[] = [
  { osc2: { wavetable: "sine" }, ampEnv: { d: 1.6, s: 0.2, r: 0.2 } },
  { osc2: { wavetable: "sine", semitone: 12 } },
  { osc2: { wavetable: "sine", semitone: 19 }, ampEnv: { d: 1.2, s: 0.3, r: 0.25 } },
  { osc2: { wavetable: "sine", semitone: 22 }, ampEnv: { d: 2, s: 0, r: 0.3 } },
];

// prettier-ignore
export const COMPARISON_SKILLS: ComparisonSkill[] = [
  {
    kind: "comparison", id: "position", title: "Wave position", moduleId: 2,
    controlId: "osc1.position", minValue: 0.05, maxValue: 0.9,
    unit: "percent", range: { easiest: 0.6, hardest: 0.012 },
    question: "Which wave is thinner?",
    caption: "These waves get thinner and brighter as the position goes up.",
    explanation: "{correct} is {gap} further along the wavetable. {other} keeps more of its round body.",
    thresholdText: "You can hear a position change of {gap}.",
    basePatches: (["square", "triangle", "organ", "metallic"] as const).map((wavetable) => ({ osc1: { wavetable } })),
    patterns: PATTERNS.melodies, rootNote: 60,
  },
  {
    kind: "comparison", id: "brightness", title: "Brightness", moduleId: 3,
    controlId: "filter.cutoffHz", minValue: 600, maxValue: 5000,
    unit: "octaves", range: { easiest: 2, hardest: 0.05 },
    question: "Which is brighter?",
    caption: "Ignore the notes, and follow the fizz on top.",
    explanation: "The cutoff in {correct} is {gap} higher, so more of the buzz gets through.",
    thresholdText: "You can hear a cutoff change of {gap}.",
    basePatches: RICH_PATCHES, patterns: PATTERNS.melodies, rootNote: 55,
  },
  {
    kind: "comparison", id: "attack", title: "Attack", moduleId: 4,
    controlId: "ampEnv.a", minValue: 0.04, maxValue: 0.64,
    unit: "ratio", range: { easiest: 3, hardest: 0.1 },
    question: "Which fades in slower?",
    caption: "Listen to the very start of each note.",
    explanation: "{correct} takes {gap} longer to reach full volume. {other} has the firmer front edge.",
    thresholdText: "You can hear when an attack is {gap} longer.",
    basePatches: STEADY_PATCHES, patterns: PATTERNS.heldNotes, rootNote: 69,
  },
  {
    kind: "comparison", id: "release", title: "Release", moduleId: 4,
    controlId: "ampEnv.r", minValue: 0.18, maxValue: 1.7,
    unit: "ratio", range: { easiest: 2.5, hardest: 0.08 },
    question: "Which rings on longer?",
    caption: "Listen to the gap after the notes.",
    explanation: "The tail of {correct} is {gap} longer. {other} leaves more silence behind it.",
    thresholdText: "You can hear when a release is {gap} longer.",
    basePatches: STEADY_PATCHES, patterns: PATTERNS.stabs, rootNote: 72,
  },
  {
    kind: "comparison", id: "decay", title: "Decay", moduleId: 5,
    controlId: "ampEnv.d", minValue: 0.3, maxValue: 2.4,
    unit: "ratio", range: { easiest: 2.3, hardest: 0.07 },
    question: "Which dies away slower?",
    caption: "Both start with the same hit. Listen to how long it lasts.",
    explanation: "{correct} takes {gap} longer to fall away. {other} is the tighter pluck.",
    thresholdText: "You can hear when a decay is {gap} longer.",
    basePatches: STEADY_PATCHES.map((patch) => ({ ...patch, osc1: { ...patch.osc1, level: 1 }, ampEnv: { s: 0, r: 0.2 } })),
    patterns: PATTERNS.plucks, rootNote: 69,
  },
  {
    kind: "comparison", id: "resonance", title: "Resonance", moduleId: 6,
    controlId: "filter.resonance", minValue: 0, maxValue: 0.8,
    unit: "percent", range: { easiest: 0.6, hardest: 0.02 },
    question: "Which is more resonant?",
    caption: "Listen for a nasal ring that stays put while the notes move.",
    explanation: "Resonance is {gap} higher in {correct}, which sharpens the peak at the cutoff. {other} is smoother.",
    thresholdText: "You can hear a resonance change of {gap}.",
    basePatches: RICH_PATCHES, patterns: PATTERNS.melodies, rootNote: 48,
  },
  {
    kind: "comparison", id: "detune", title: "Detune", moduleId: 8,
    controlId: "osc2.detuneCents", minValue: 5, maxValue: 40,
    unit: "ratio", range: { easiest: 2.3, hardest: 0.08 },
    question: "Which is more detuned?",
    caption: "The further apart the oscillators are, the faster they beat.",
    explanation: "The oscillators in {correct} are {gap} further apart, so they churn faster than in {other}.",
    thresholdText: "You can hear when detune is {gap} wider.",
    basePatches: STEADY_PATCHES.map((patch) => ({ ...patch, osc2: { ...patch.osc1, level: 0.7 } })),
    patterns: PATTERNS.heldNotes, rootNote: 67,
  },
  {
    kind: "comparison", id: "lfoRate", title: "LFO rate", moduleId: 11,
    controlId: "lfo.rateHz", minValue: 2, maxValue: 10,
    unit: "ratio", range: { easiest: 1.5, hardest: 0.04 },
    question: "Which pulses faster?",
    caption: "Tap along with one, then switch and see if you keep up.",
    explanation: "The LFO in {correct} runs {gap} faster, so more pulses fit into each note.",
    thresholdText: "You can hear when a pulse is {gap} faster.",
    basePatches: STEADY_PATCHES.map((patch) => ({ ...patch, mod: [{ source: "lfo", dest: "amp.level", amount: 0.8 }] })),
    patterns: PATTERNS.heldNotes, rootNote: 69,
  },
  {
    kind: "comparison", id: "lfoDepth", title: "LFO depth", moduleId: 11,
    controlId: "mod.lfo.amp.level", minValue: 0.1, maxValue: 0.95,
    unit: "percent", range: { easiest: 0.65, hardest: 0.02 },
    question: "Which pulses deeper?",
    caption: "The speed is the same. Listen to how far the sound dips.",
    explanation: "The depth is {gap} higher in {correct}, so it drops closer to silence between pulses.",
    thresholdText: "You can hear a depth change of {gap}.",
    basePatches: STEADY_PATCHES.map((patch, index) => ({ ...patch, lfo: { rateHz: 3 + 0.6 * index } })),
    patterns: PATTERNS.heldNotes, rootNote: 69,
  },
  {
    kind: "comparison", id: "glide", title: "Glide", moduleId: 22,
    controlId: "voice.glideSeconds", minValue: 0.06, maxValue: 0.65,
    unit: "ratio", range: { easiest: 2.6, hardest: 0.08 },
    question: "Which slides for longer?",
    caption: "Listen for the moment when the pitch arrives.",
    explanation: "{correct} takes {gap} longer to reach the next note. {other} is already there.",
    thresholdText: "You can hear when a slide is {gap} longer.",
    basePatches: STEADY_PATCHES.map((patch) => ({ ...patch, voice: { mode: "legato" } })),
    patterns: PATTERNS.leaps, rootNote: 64,
  },
  {
    kind: "comparison", id: "fm", title: "FM amount", moduleId: 26,
    controlId: "fm", minValue: 0.15, maxValue: 0.65,
    unit: "percent", range: { easiest: 0.35, hardest: 0.01 },
    question: "Which has more FM?",
    caption: "Listen for a harder, glassier edge.",
    explanation: "FM is {gap} higher in {correct}, which adds more high, bell-like tones. {other} is closer to a sine.",
    thresholdText: "You can hear an FM change of {gap}.",
    basePatches: FM_PATCHES.map((patch) => ({ ...patch, osc1: { wavetable: "sine" } })),
    patterns: PATTERNS.melodies, rootNote: 62,
  },
];
