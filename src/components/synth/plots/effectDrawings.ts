import type { Effect, PatchParams } from "@/domain/synth/patchParams";

import { getCycleCount, sampleNoise } from "./signalCurves";
import { createToneCurve, mixValues, sampleSine } from "../../ui/line-art/curves";
import type { Curve, Drawing } from "../../ui/line-art/drawing";

// Diagrams of what each effect does to a plain tone. Every parameter changes its diagram in one direction.

type Effects = PatchParams["fx"];

const TONE_CYCLE_COUNT = 30;

const sampleBlip: Curve = (x) => Math.exp(-22 * x);

function drawDistortion({ distortion }: Effects, mix: number): Drawing {
  const sampleDry: Curve = (x) => 0.85 * sampleSine(2 * x);
  const sampleWet: Curve = (x) => 0.6 * Math.tanh((2 + 14 * distortion.drive ** 2) * sampleDry(x));
  return [(x) => mixValues(sampleDry(x), sampleWet(x), mix), sampleDry];
}

function drawChorus({ chorus }: Effects, mix: number): Drawing {
  const getDrift: Curve = (x) =>
    Math.sqrt(mix) * (0.14 + 0.07 * sampleSine(getCycleCount(chorus.rateHz) * x));
  return [0, 1, -1].map((direction) => (x) => 0.85 * sampleSine(2.5 * x + direction * getDrift(x)));
}

function drawPhaser({ phaser }: Effects, mix: number): Drawing {
  const notchCount = getCycleCount(phaser.rateHz) + 0.5;
  const createNotches = (phase: number): Curve => {
    return (x) => 0.8 - 1.7 * Math.sqrt(mix) * sampleSine((notchCount * x + phase) / 2) ** 8;
  };
  return [createNotches(0), createNotches(0.22)];
}

function drawDelay({ delay }: Effects, mix: number): Drawing {
  const spacing = 0.08 + 0.4 * delay.timeSeconds ** 0.7;
  const getLevel: Curve = (x) => {
    const echoIndex = Math.floor(x / spacing);
    const echoLevel = echoIndex === 0 ? 1 : Math.sqrt(mix * delay.feedback ** (echoIndex - 1));
    return echoLevel * sampleBlip(x % spacing);
  };
  return [(x) => getLevel(x) * sampleSine(TONE_CYCLE_COUNT * (x % spacing))];
}

function drawReverb({ reverb }: Effects, mix: number): Drawing {
  const getTailLevel: Curve = (x) =>
    Math.sqrt(mix) * Math.exp((-4 * x) / reverb.decaySeconds ** 0.7) * (0.8 + 0.2 * sampleNoise(x / 5));
  return [createToneCurve(TONE_CYCLE_COUNT, (x) => Math.max(sampleBlip(x), getTailLevel(x)))];
}

const EFFECT_DRAWERS = {
  distortion: drawDistortion,
  chorus: drawChorus,
  phaser: drawPhaser,
  delay: drawDelay,
  reverb: drawReverb,
};

/** An effect that is off leaves the plain tone. */
export function drawEffect({ fx }: PatchParams, effect: Effect): Drawing {
  return EFFECT_DRAWERS[effect](fx, fx[effect].on ? fx[effect].mix : 0);
}
