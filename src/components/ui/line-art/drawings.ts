import {
  createEnvelopeCurve,
  createLowPassCurve,
  createStepCurve,
  createToneCurve,
  mixValues,
  samplePeak,
  samplePulse,
  sampleSaw,
  sampleSine,
  sampleTriangle,
} from "./curves";
import type { Drawing } from "./drawing";

const sampleArch = (x: number) => Math.sin(Math.PI * x);
const sampleWobble = (x: number) => 0.15 + 0.85 * sampleArch(3 * x) ** 2;
const sampleTremolo = (x: number) => 0.65 + 0.35 * sampleSine(2 * x - 0.25);

/** Each drawing shows one kind of signal. */
export const DRAWINGS = {
  waveforms: [(x) => mixValues(sampleSine(2.95 * x), sampleSaw(2.95 * x + 0.025), 1.7 * x - 0.42)],
  wavetables: [(x) => samplePulse(4 * x - 0.12, 0.58 - 0.52 * x)],
  lowPass: [createLowPassCurve(0.52, 0.12), createLowPassCurve(0.3, 0.12), createLowPassCurve(0.72, 0.12)],
  attackRelease: [createEnvelopeCurve({ attackEndX: 0.3, sustain: 1, releaseStartX: 0.66 })],
  decaySustain: [createEnvelopeCurve({ attackEndX: 0.07, sustain: 0.42, releaseStartX: 0.72 })],
  resonance: [createLowPassCurve(0.58, 1), (x) => createLowPassCurve(0.62, 1)(1 - x)],
  twoOscillators: [(x) => 0.55 + 0.42 * sampleSaw(3.99 * x), (x) => -0.55 + 0.42 * samplePulse(2 * x)],
  detune: [(x) => sampleSine(3.5 * x), (x) => sampleSine(4 * x)],
  subNoise: [(x) => 0.72 * sampleSine(1.5 * x) + 0.28 * sampleSine(19 * x) * sampleSine(31 * x * x + 0.2)],
  filterEnvelope: [(x) => mixValues(sampleSaw(5 * x + 0.025), 0.45 * sampleSine(5 * x), 1.5 * x)],
  tremolo: [createToneCurve(11, sampleTremolo)],
  vibrato: [(x) => 0.8 * sampleSine(8 * x + 0.36 * sampleSine(2 * x))],
  lfoShapes: [
    (x) => (x < 0.4 ? sampleTriangle(x / 0.4) : createStepCurve([0.9, -0.9, 0.3, -0.4, 1])((x - 0.4) / 0.6)),
  ],
  wobble: [(x) => 2 * Math.abs(sampleArch(x < 0.5 ? 4 * x : 8 * x)) - 1],
  delay: [createToneCurve(16, (x) => Math.max(0, sampleSine(4 * x)) ** 0.5 * 0.62 ** Math.floor(4 * x))],
  reverb: [createToneCurve(17, (x) => Math.exp(-2.3 * x) * (0.75 + 0.25 * sampleSine(23 * x * x + 0.25)))],
  distortion: [(x) => 0.58 * Math.tanh(3.5 * sampleSine(2.5 * x)), (x) => sampleSine(2.5 * x)],
  chorus: [
    (x) => 0.85 * sampleSine(2 * x),
    (x) => sampleSine(2 * x + 0.11),
    (x) => 0.7 * sampleSine(2 * x - 0.11),
  ],
  phaser: [
    (x) => 0.9 - 1.85 * (samplePeak(x, 0.2, 0.045) + samplePeak(x, 0.48, 0.045) + samplePeak(x, 0.76, 0.045)),
    (x) => 0.9 - 1.4 * (samplePeak(x, 0.3, 0.04) + samplePeak(x, 0.58, 0.04) + samplePeak(x, 0.86, 0.04)),
  ],
  velocity: [
    (x) =>
      0.6 * samplePeak(x, 0.13, 0.04) +
      samplePeak(x, 0.37, 0.04) +
      1.5 * samplePeak(x, 0.61, 0.04) +
      2 * samplePeak(x, 0.85, 0.04) -
      1,
  ],
  monoLegato: [createStepCurve([-0.9, 0, -0.45, 0.9, 0.3])],
  glide: [createStepCurve([-0.9, 0.9, -0.3, 0.5], 0.75), createStepCurve([-0.9, 0.9, -0.3, 0.5])],
  matrix: [
    (x) => 0.9 * Math.tanh(8 * x - 4),
    (x) => 0.45 - 0.45 * Math.tanh(8 * x - 4),
    (x) => -0.45 - 0.45 * Math.tanh(8 * x - 4),
  ],
  pitchDrop: [(x) => (1 - 0.4 * x) * sampleSine(4.2 * (1 - Math.exp(-3.4 * x)) + 0.95 * x)],
  stackedModulation: [
    (x) => 0.6 * sampleSine(x) + 0.4 * sampleArch(x) * sampleSine(9 * x),
    (x) => 0.6 * sampleSine(x),
  ],
  fm: [(x) => sampleSine(2 * x + 0.32 * sampleSine(6 * x))],
  ringMod: [createToneCurve(12, sampleSine), sampleSine, (x) => -sampleSine(x)],
  hardSync: [(x) => -sampleSaw(2.45 * ((2.99 * x) % 1) + 0.05)],
  harmonics: [
    (x) => 0.62 * (sampleSine(1.5 * x) + sampleSine(3 * x) / 2 + sampleSine(7.5 * x) / 3),
    (x) => sampleSine(1.5 * x),
    (x) => 0.45 * sampleSine(3 * x),
  ],
  keys: [createToneCurve(10, (x) => Math.exp(-3 * x))],
  pluck: [(x) => Math.exp(-3.2 * x) * sampleSaw(9 * x + 0.025)],
  wobbleBass: [createToneCurve(15, sampleWobble)],
  echoingKeys: [
    createToneCurve(
      14,
      (x) => Math.exp(-7 * x) + 0.6 * samplePeak(x, 0.45, 0.1) + 0.35 * samplePeak(x, 0.8, 0.12),
    ),
  ],
  lead: [(x) => sampleSaw(4.99 * x), (x) => 0.8 * sampleSaw(5.45 * x)],
  pad: [createToneCurve(9, (x) => sampleArch(x) ** 1.3), createToneCurve(9, (x) => 0.5 * sampleArch(x))],
  bell: [(x) => Math.exp(-2 * x) * sampleSine(7 * x + 0.25 * (1 - x) * sampleSine(17.5 * x))],
} satisfies Record<string, Drawing>;

type DrawingName = keyof typeof DRAWINGS;

// prettier-ignore
const MODULE_DRAWING_NAMES: DrawingName[] = [
  "waveforms", "wavetables", "lowPass", "attackRelease", "decaySustain",
  "resonance", "twoOscillators", "detune", "subNoise", "filterEnvelope",
  "tremolo", "vibrato", "lfoShapes", "wobble",
  "delay", "reverb", "distortion", "chorus", "phaser",
  "velocity", "monoLegato", "glide",
  "matrix", "pitchDrop", "stackedModulation",
  "fm", "ringMod", "hardSync", "harmonics",
];

const CHECKPOINT_DRAWING_NAMES: DrawingName[] = [
  "keys",
  "pluck",
  "wobbleBass",
  "echoingKeys",
  "lead",
  "pad",
  "bell",
];

export function getModuleDrawing(moduleId: number): Drawing {
  const name = MODULE_DRAWING_NAMES[moduleId - 1];
  if (!name) throw new RangeError(`moduleId ${moduleId} has no drawing`);
  return DRAWINGS[name];
}

export function getCheckpointDrawing(actId: number): Drawing {
  const name = CHECKPOINT_DRAWING_NAMES[actId - 1];
  if (!name) throw new RangeError(`actId ${actId} has no checkpoint drawing`);
  return DRAWINGS[name];
}
