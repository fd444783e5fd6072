import type { ChoiceOption, ControlDefinition } from "./controlDefinition";
import { FILTER_TYPES, LFO_SHAPES, VOICE_MODES, WAVETABLES, type ParameterId } from "./patchParams";

function labelOptions<T extends string>(values: readonly T[], labels: Record<T, string>): ChoiceOption[] {
  return values.map((value) => ({ value, label: labels[value] }));
}

const WAVETABLE_OPTIONS = labelOptions(WAVETABLES, {
  sine: "Sine",
  triangle: "Triangle",
  saw: "Saw",
  square: "Square",
  organ: "Organ",
  vowel: "Vowel",
  metallic: "Metallic",
  digital: "Digital",
});
const FILTER_TYPE_OPTIONS = labelOptions(FILTER_TYPES, { lp: "Low-pass", hp: "High-pass", bp: "Band-pass" });
const LFO_SHAPE_OPTIONS = labelOptions(LFO_SHAPES, {
  sine: "Sine",
  triangle: "Triangle",
  saw: "Saw",
  square: "Square",
  sampleAndHold: "Random",
});
const VOICE_MODE_OPTIONS = labelOptions(VOICE_MODES, { poly: "Poly", mono: "Mono", legato: "Legato" });

const WAVETABLE = { kind: "choice", options: WAVETABLE_OPTIONS, defaultValue: "saw" } as const;
const PERCENT = { kind: "number", min: 0, max: 1, taper: "linear", unit: "percent" } as const;
const TIME = { kind: "number", min: 0, max: 10, taper: "time", unit: "seconds" } as const;
const LOG_SECONDS = { kind: "number", taper: "logarithmic", unit: "seconds" } as const;
const FREQUENCY = { kind: "number", taper: "logarithmic", unit: "hertz" } as const;
const SWITCH = { kind: "switch", defaultValue: false } as const;

/** The parameter table. Knobs, patch match, validation and the C++ parameter enum all come from it. */
// prettier-ignore
export const PARAMETERS = {
  "osc1.wavetable": {
    ...WAVETABLE, section: "osc", label: "Wave", name: "Waveform", noun: "waveform",
    description: "The shape of the wave, which sets the basic character of the sound.",
  },
  "osc1.position": {
    ...PERCENT, defaultValue: 0, section: "osc", label: "Position", name: "Wave position",
    tooHigh: "further from the starting wave", tooLow: "closer to the starting wave",
    description: "Morphs the wave from its starting shape into a different one.",
  },
  "osc1.level": {
    ...PERCENT, defaultValue: 0.8, section: "osc", label: "Osc 1 level", name: "Oscillator 1 level",
    tooHigh: "heavier on the first layer", tooLow: "lighter on the first layer",
    description: "How loud the first oscillator is.",
  },
  "osc2.wavetable": {
    ...WAVETABLE, section: "osc", label: "Osc 2 wave", name: "Oscillator 2 waveform", noun: "waveform on oscillator 2",
    description: "The shape of the second oscillator's wave.",
  },
  "osc2.position": {
    ...PERCENT, defaultValue: 0, section: "osc", label: "Osc 2 position", name: "Oscillator 2 position",
    tooHigh: "further from the starting wave", tooLow: "closer to the starting wave",
    description: "Morphs the second oscillator's wave into a different shape.",
  },
  "osc2.level": {
    ...PERCENT, defaultValue: 0, section: "osc", label: "Osc 2 level", name: "Oscillator 2 level",
    tooHigh: "heavier on the second layer", tooLow: "lighter on the second layer",
    description: "How much of the second oscillator is layered with the first.",
  },
  "osc2.detuneCents": {
    kind: "number", min: -100, max: 100, defaultValue: 0, taper: "quadratic", unit: "cents",
    section: "osc", label: "Detune", name: "Detune", tooHigh: "beating faster", tooLow: "beating slower",
    description: "Nudges the second oscillator out of tune, so the two swirl against each other.",
  },
  "osc2.semitone": {
    kind: "number", min: -24, max: 24, defaultValue: 0, taper: "linear", unit: "semitones", isInteger: true,
    section: "osc", label: "Osc 2 pitch", name: "Oscillator 2 pitch", tooHigh: "tuned higher", tooLow: "tuned lower",
    description: "Moves the second oscillator up or down in piano keys, where 12 make an octave.",
  },
  "sub.level": {
    ...PERCENT, defaultValue: 0, section: "osc", label: "Sub", name: "Sub level",
    tooHigh: "heavier", tooLow: "lighter",
    description: "Adds weight with a round tone one octave below the note.",
  },
  "noise.level": {
    ...PERCENT, defaultValue: 0, section: "osc", label: "Noise", name: "Noise level",
    tooHigh: "hissier", tooLow: "cleaner",
    description: "Adds a hiss with no pitch, like breath or wind.",
  },
  fm: {
    ...PERCENT, defaultValue: 0, section: "osc", label: "FM", name: "FM amount",
    tooHigh: "harder and more clangy", tooLow: "plainer",
    description: "Lets the second oscillator shake the first so fast that new, bell-like tones appear.",
  },
  ring: {
    ...PERCENT, defaultValue: 0, section: "osc", label: "Ring mod", name: "Ring mod",
    tooHigh: "more metallic", tooLow: "plainer",
    description: "Multiplies the two oscillators together for a metallic, robotic tone.",
  },
  hardSync: {
    ...SWITCH, section: "osc", label: "Hard sync", name: "Hard sync",
    description: "Restarts the second oscillator with every cycle of the first, for a tearing tone.",
  },
  "voice.mode": {
    kind: "choice", options: VOICE_MODE_OPTIONS, defaultValue: "poly",
    section: "osc", label: "Voice mode", name: "Voice mode", noun: "voice mode",
    description: "Poly plays chords, mono plays one note at a time, and legato joins overlapping notes.",
  },
  "voice.glideSeconds": {
    ...TIME, max: 2, defaultValue: 0, section: "osc", label: "Glide", name: "Glide time",
    tooHigh: "sliding for longer", tooLow: "reaching each note sooner",
    description: "How long the pitch takes to slide from one note to the next.",
  },
  "filter.type": {
    kind: "choice", options: FILTER_TYPE_OPTIONS, defaultValue: "lp",
    section: "filter", label: "Filter type", name: "Filter type", noun: "filter type",
    description: "Low-pass keeps the lows, high-pass keeps the highs, and band-pass keeps a slice between.",
  },
  "filter.cutoffHz": {
    ...FREQUENCY, min: 20, max: 20000, defaultValue: 20000, section: "filter", label: "Cutoff", name: "Filter cutoff",
    tooHigh: "brighter", tooLow: "darker",
    description: "Where the filter starts to cut, which makes the sound darker or brighter.",
  },
  "filter.resonance": {
    ...PERCENT, defaultValue: 0, section: "filter", label: "Resonance", name: "Filter resonance",
    tooHigh: "sharper and more whistly", tooLow: "smoother",
    description: "Boosts the sound right at the cutoff, for a nasal, whistling edge.",
  },
  "filter.envAmount": {
    ...PERCENT, min: -1, defaultValue: 0, section: "filter", label: "Envelope", name: "Filter envelope amount",
    tooHigh: "brighter at the peak of each sweep", tooLow: "darker at the peak of each sweep",
    description: "How far the filter envelope sweeps the cutoff on each note.",
  },
  "ampEnv.a": {
    ...TIME, defaultValue: 0.005, section: "env", label: "Attack", name: "Attack",
    tooHigh: "slower to start", tooLow: "quicker to start",
    description: "How long a note takes to fade in.",
  },
  "ampEnv.d": {
    ...TIME, defaultValue: 0.3, section: "env", label: "Decay", name: "Decay",
    tooHigh: "slower to fall away", tooLow: "quicker to fall away",
    description: "How long a held note takes to fall to its sustain level.",
  },
  "ampEnv.s": {
    ...PERCENT, defaultValue: 1, section: "env", label: "Sustain", name: "Sustain",
    tooHigh: "stronger while the note is held", tooLow: "weaker while the note is held",
    description: "How loud a note stays while you hold it.",
  },
  "ampEnv.r": {
    ...TIME, defaultValue: 0.05, section: "env", label: "Release", name: "Release",
    tooHigh: "ringing on for longer", tooLow: "stopping sooner",
    description: "How long a note rings on after you let go.",
  },
  "filtEnv.a": {
    ...TIME, defaultValue: 0.005, section: "env", label: "Filter attack", name: "Filter attack",
    tooHigh: "slower to sweep in", tooLow: "quicker to sweep in",
    description: "How long the filter envelope takes to reach the peak of its sweep.",
  },
  "filtEnv.d": {
    ...TIME, defaultValue: 0.3, section: "env", label: "Filter decay", name: "Filter decay",
    tooHigh: "slower to sweep back", tooLow: "quicker to sweep back",
    description: "How long the filter envelope takes to fall back after its peak.",
  },
  "filtEnv.s": {
    ...PERCENT, defaultValue: 0, section: "env", label: "Filter sustain", name: "Filter sustain",
    tooHigh: "settling nearer the peak of the sweep", tooLow: "settling further from the peak of the sweep",
    description: "Where the filter envelope rests while you hold a note.",
  },
  "filtEnv.r": {
    ...TIME, defaultValue: 0.3, section: "env", label: "Filter release", name: "Filter release",
    tooHigh: "keeping its tone for longer in the tail", tooLow: "losing its tone sooner in the tail",
    description: "How long the filter envelope takes to fall after you let go.",
  },
  "lfo.shape": {
    kind: "choice", options: LFO_SHAPE_OPTIONS, defaultValue: "sine",
    section: "lfo", label: "LFO shape", name: "LFO shape", noun: "LFO shape",
    description: "The pattern of the LFO's movement: smooth, ramping, jumping or random.",
  },
  "lfo.rateHz": {
    ...FREQUENCY, min: 0.05, max: 20, defaultValue: 2, section: "lfo", label: "LFO rate", name: "LFO rate",
    tooHigh: "moving faster", tooLow: "moving slower",
    description: "How fast the sound wobbles or pulses.",
  },
  "lfo.sync": {
    ...SWITCH, section: "lfo", label: "Tempo sync", name: "Tempo sync",
    description: "Locks the LFO to the beat.",
  },
  "fx.distortion.on": {
    ...SWITCH, section: "fx", label: "Distortion", name: "Distortion",
    description: "Overloads the sound to add grit.",
  },
  "fx.distortion.mix": {
    ...PERCENT, defaultValue: 0.5, section: "fx", label: "Distortion mix", name: "Distortion mix",
    tooHigh: "grittier", tooLow: "cleaner",
    description: "How much of the gritty, overloaded sound you hear.",
  },
  "fx.distortion.drive": {
    ...PERCENT, defaultValue: 0.5, section: "fx", label: "Drive", name: "Distortion drive",
    tooHigh: "harsher", tooLow: "gentler",
    description: "How hard the sound is overloaded, from warm to snarling.",
  },
  "fx.chorus.on": {
    ...SWITCH, section: "fx", label: "Chorus", name: "Chorus",
    description: "Adds drifting copies of the sound, so it shimmers.",
  },
  "fx.chorus.mix": {
    ...PERCENT, defaultValue: 0.5, section: "fx", label: "Chorus mix", name: "Chorus mix",
    tooHigh: "more shimmery", tooLow: "plainer",
    description: "How much shimmer the chorus adds.",
  },
  "fx.chorus.rateHz": {
    ...FREQUENCY, min: 0.05, max: 8, defaultValue: 0.8, section: "fx", label: "Chorus rate", name: "Chorus rate",
    tooHigh: "shimmering faster", tooLow: "shimmering slower",
    description: "How fast the chorus shimmers.",
  },
  "fx.phaser.on": {
    ...SWITCH, section: "fx", label: "Phaser", name: "Phaser",
    description: "Sweeps hollow dips through the sound, like a passing jet.",
  },
  "fx.phaser.mix": {
    ...PERCENT, defaultValue: 0.5, section: "fx", label: "Phaser mix", name: "Phaser mix",
    tooHigh: "swooshing more deeply", tooLow: "swooshing more faintly",
    description: "How deep the phaser's swoosh is.",
  },
  "fx.phaser.rateHz": {
    ...FREQUENCY, min: 0.05, max: 8, defaultValue: 0.4, section: "fx", label: "Phaser rate", name: "Phaser rate",
    tooHigh: "sweeping faster", tooLow: "sweeping slower",
    description: "How fast the phaser sweeps up and down.",
  },
  "fx.delay.on": {
    ...SWITCH, section: "fx", label: "Delay", name: "Delay",
    description: "Repeats the sound as echoes.",
  },
  "fx.delay.mix": {
    ...PERCENT, defaultValue: 0.3, section: "fx", label: "Delay mix", name: "Delay mix",
    tooHigh: "echoing more loudly", tooLow: "echoing more quietly",
    description: "How loud the echoes are.",
  },
  "fx.delay.timeSeconds": {
    ...LOG_SECONDS, min: 0.02, max: 1, defaultValue: 0.3, section: "fx", label: "Delay time", name: "Delay time",
    tooHigh: "echoing further apart", tooLow: "echoing closer together",
    description: "The gap between one echo and the next.",
  },
  "fx.delay.feedback": {
    ...PERCENT, max: 0.9, defaultValue: 0.35, section: "fx", label: "Feedback", name: "Delay feedback",
    tooHigh: "repeating more times", tooLow: "repeating fewer times",
    description: "How many times the echo repeats before it dies away.",
  },
  "fx.reverb.on": {
    ...SWITCH, section: "fx", label: "Reverb", name: "Reverb",
    description: "Puts the sound in a room or a hall.",
  },
  "fx.reverb.mix": {
    ...PERCENT, defaultValue: 0.3, section: "fx", label: "Reverb mix", name: "Reverb mix",
    tooHigh: "further away", tooLow: "closer and drier",
    description: "How much of the room you hear, which pushes the sound further away.",
  },
  "fx.reverb.decaySeconds": {
    ...LOG_SECONDS, min: 0.3, max: 10, defaultValue: 2, section: "fx", label: "Reverb size", name: "Reverb size",
    tooHigh: "in a bigger space", tooLow: "in a smaller space",
    description: "How long the room rings, from a closet to a cathedral.",
  },
  gainDb: {
    kind: "number", min: -24, max: 12, defaultValue: 0, taper: "linear", unit: "decibels",
    section: "fx", label: "Volume", name: "Patch volume", tooHigh: "louder", tooLow: "quieter",
    description: "The overall volume of this patch.",
  },
} satisfies Record<ParameterId, ControlDefinition>;

/** In table order, which is also the order of the C++ parameter enum. */
export const PARAMETER_IDS = Object.keys(PARAMETERS) as ParameterId[];

export function isParameterId(id: string): id is ParameterId {
  return Object.hasOwn(PARAMETERS, id);
}
