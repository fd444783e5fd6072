import type { ControlId, PatchParams } from "@/domain/synth/patchParams";

import * as brightness from "./brightnessMeasures";
import * as echo from "./echoMeasures";
import * as level from "./levelMeasures";
import * as pitch from "./pitchMeasures";
import type { Probe } from "./probe";
import * as rate from "./rateMeasures";
import * as tone from "./toneMeasures";

export type Measure = {
  measure: (patch: PatchParams, probe: Probe) => number;
  unit: string;
  /** Two values that are closer than this are equal: the difference is within the measure's own error. */
  resolution: number;
  /**
   * Set for a rate or a pitch, whose audibility is a ratio. Smaller values count as this one, because they are all
   * heard as no movement.
   */
  ratioFloor?: number;
};

const SECONDS = { unit: "s", resolution: 0.001 };
const PERCENT = { unit: "%", resolution: 0.3 };
const DECIBELS = { unit: "dB", resolution: 0.05 };
const OCTAVES = { unit: "octaves", resolution: 0.01 };
const CENTS = { unit: "cents", resolution: 0.5 };
/** At the floor, a loop of a sequence holds half a cycle. */
const RATE = { unit: "Hz", resolution: 0.01, ratioFloor: 0.1 };

const MEASURE_TABLE = {
  brightness: { measure: brightness.measureBrightnessHz, unit: "Hz", resolution: 1 },
  hollowness: { measure: tone.measureHollownessPercent, ...PERCENT },
  weight: { measure: tone.measureWeightPercent, ...PERCENT, resolution: 0.02 },
  subOctave: { measure: tone.measureSubOctaveDb, ...DECIBELS },
  bandwidth: { measure: tone.measureBandwidthOctaves, ...OCTAVES },
  resonance: { measure: tone.measureResonanceDb, ...DECIBELS },
  noisiness: { measure: tone.measureNoisinessDb, ...DECIBELS },
  inharmonicity: { measure: tone.measureInharmonicityPercent, ...PERCENT },

  loudness: { measure: level.measureSequenceLufs, ...DECIBELS, unit: "LUFS" },
  attackTime: { measure: level.measureAttackSeconds, ...SECONDS },
  decayTime: { measure: level.measureDecaySeconds, ...SECONDS },
  sustainLevel: { measure: level.measureSustainPercent, ...PERCENT },
  tailLength: { measure: level.measureTailSeconds, ...SECONDS },
  tremoloDepth: { measure: level.measureTremoloPercent, ...PERCENT },
  dynamics: { measure: level.measureDynamicsDb, ...DECIBELS },

  sweepRange: { measure: brightness.measureSweepOctaves, ...OCTAVES },
  sweepTime: { measure: brightness.measureSweepSeconds, ...SECONDS },
  sweepAttackTime: { measure: brightness.measureSweepAttackSeconds, ...SECONDS },
  brightening: { measure: brightness.measureBrighteningOctaves, ...OCTAVES },
  velocityBrightness: { measure: brightness.measureVelocityBrightnessOctaves, ...OCTAVES },

  beatRate: { measure: rate.measureBeatRateHz, ...RATE },
  lfoRate: { measure: rate.measureLfoRateHz, ...RATE },
  chorusRate: { measure: rate.measureChorusRateHz, ...RATE },
  phaserRate: { measure: rate.measurePhaserRateHz, ...RATE },

  pitchRange: { measure: pitch.measurePitchRangeCents, ...CENTS, ratioFloor: 10 },
  pitchDrop: { measure: pitch.measurePitchDropCents, ...CENTS },
  pitchSweepTime: { measure: pitch.measurePitchSweepSeconds, ...SECONDS, ratioFloor: 0.02 },
  glideTime: { measure: pitch.measureGlideSeconds, ...SECONDS, ratioFloor: 0.02 },

  echoSpacing: { measure: echo.measureEchoSpacingSeconds, ...SECONDS, ratioFloor: 0.02 },
  echoCount: { measure: echo.countEchoes, unit: "echoes", resolution: 1 },
  wetness: { measure: echo.measureWetnessPercent, ...PERCENT },
} satisfies Record<string, Measure>;

export type MeasureId = keyof typeof MEASURE_TABLE;

/** The quantities that the audit reads from rendered audio. */
export const MEASURES: Record<MeasureId, Measure> = MEASURE_TABLE;

/** The measure that grows with the magnitude of a control, on any patch on which the control is audible. */
export const CONTROL_MEASURES: Partial<Record<ControlId, MeasureId>> = {
  "filter.cutoffHz": "brightness",
  "filter.resonance": "resonance",
  "sub.level": "subOctave",
  "noise.level": "noisiness",
  "ampEnv.a": "attackTime",
  "ampEnv.d": "decayTime",
  "ampEnv.s": "sustainLevel",
  "ampEnv.r": "tailLength",
  "osc2.detuneCents": "beatRate",
  "lfo.rateHz": "lfoRate",
  "voice.glideSeconds": "glideTime",
  "mod.lfo.amp.level": "tremoloDepth",
  "mod.lfo.filter.cutoffHz": "sweepRange",
  "mod.lfo.pitch": "pitchRange",
  "mod.env2.pitch": "pitchRange",
  "mod.velocity.amp.level": "dynamics",
  "mod.velocity.filter.cutoffHz": "velocityBrightness",
  "fx.chorus.rateHz": "chorusRate",
  "fx.phaser.rateHz": "phaserRate",
  "fx.delay.timeSeconds": "echoSpacing",
  "fx.delay.feedback": "echoCount",
  "fx.delay.mix": "wetness",
  "fx.reverb.mix": "wetness",
  "fx.reverb.decaySeconds": "tailLength",
};

export function isMeasureId(id: string): id is MeasureId {
  return Object.hasOwn(MEASURES, id);
}
