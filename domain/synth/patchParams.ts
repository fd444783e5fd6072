export const WAVETABLES = [
  "sine",
  "triangle",
  "saw",
  "square",
  "organ",
  "vowel",
  "metallic",
  "digital",
] as const;
export const FILTER_TYPES = ["lp", "hp", "bp"] as const;
export const LFO_SHAPES = ["sine", "triangle", "saw", "square", "sampleAndHold"] as const;
export const VOICE_MODES = ["poly", "mono", "legato"] as const;
/** In signal order. */
export const EFFECTS = ["distortion", "chorus", "phaser", "delay", "reverb"] as const;
export const MATRIX_SOURCES = ["lfo", "env2", "velocity"] as const;
export const MATRIX_DESTINATIONS = [
  "pitch",
  "osc2.pitch",
  "osc1.position",
  "osc2.position",
  "osc2.level",
  "noise.level",
  "filter.cutoffHz",
  "filter.resonance",
  "amp.level",
  "lfo.rateHz",
  "fm",
  "ring",
] as const;
export const MAX_MATRIX_SLOTS = 8;

export type Wavetable = (typeof WAVETABLES)[number];
export type FilterType = (typeof FILTER_TYPES)[number];
export type LfoShape = (typeof LFO_SHAPES)[number];
export type VoiceMode = (typeof VOICE_MODES)[number];
export type Effect = (typeof EFFECTS)[number];
export type MatrixSource = (typeof MATRIX_SOURCES)[number];
export type MatrixDestination = (typeof MATRIX_DESTINATIONS)[number];

/** Attack, decay and release are in seconds. Sustain is a level in [0, 1]. */
export type Envelope = { a: number; d: number; s: number; r: number };

export type MatrixSlot = { source: MatrixSource; dest: MatrixDestination; amount: number };

export type PatchParams = {
  osc1: { wavetable: Wavetable; position: number; level: number };
  osc2: { wavetable: Wavetable; position: number; level: number; detuneCents: number; semitone: number };
  sub: { level: number };
  noise: { level: number };
  filter: { type: FilterType; cutoffHz: number; resonance: number; envAmount: number };
  ampEnv: Envelope;
  filtEnv: Envelope;
  lfo: { shape: LfoShape; rateHz: number; sync: boolean };
  mod: MatrixSlot[];
  fm: number;
  ring: number;
  hardSync: boolean;
  voice: { mode: VoiceMode; glideSeconds: number };
  gainDb: number;
  fx: {
    distortion: { on: boolean; mix: number; drive: number };
    chorus: { on: boolean; mix: number; rateHz: number };
    phaser: { on: boolean; mix: number; rateHz: number };
    delay: { on: boolean; mix: number; timeSeconds: number; feedback: number };
    reverb: { on: boolean; mix: number; decaySeconds: number };
  };
};

export type ControlValue = number | string | boolean;

type DeepPartial<T> = {
  [Key in keyof T]?: T[Key] extends ControlValue | unknown[] ? T[Key] : DeepPartial<T[Key]>;
};

/** A sparse patch. Its `mod`, when present, replaces the whole matrix of the patch that it overrides. */
export type PatchOverrides = DeepPartial<PatchParams>;

type LeafPath<T> = {
  [Key in keyof T & string]: T[Key] extends ControlValue ? Key : `${Key}.${LeafPath<T[Key]>}`;
}[keyof T & string];

/** The path of one field of a patch, such as `filter.cutoffHz`. */
export type ParameterId = LeafPath<Omit<PatchParams, "mod">>;

/** The amount of one matrix route, such as `mod.lfo.filter.cutoffHz`. */
export type RouteId = `mod.${MatrixSource}.${MatrixDestination}`;

/** Anything that a learner can set with one knob, selector or switch. */
export type ControlId = ParameterId | RouteId;
