import { clamp } from "@/domain/math";

import type { Curve } from "./drawing";

// Stylized signals for illustrations. Each `phase` is in cycles, and each result is in [-1, 1].

export function sampleSine(phase: number): number {
  return Math.sin(2 * Math.PI * phase);
}

export function sampleTriangle(phase: number): number {
  return (2 / Math.PI) * Math.asin(sampleSine(phase));
}

/** Rises quickly and falls slowly. */
export function sampleSaw(phase: number): number {
  const riseFraction = 0.05;
  const cyclePhase = phase - Math.floor(phase);
  if (cyclePhase < riseFraction) return (2 * cyclePhase) / riseFraction - 1;
  return 1 - (2 * (cyclePhase - riseFraction)) / (1 - riseFraction);
}

export function samplePulse(phase: number, dutyCycle = 0.5): number {
  return Math.tanh(30 * (Math.cos(2 * Math.PI * (phase - dutyCycle / 2)) - Math.cos(Math.PI * dutyCycle)));
}

export function mixValues(from: number, to: number, fraction: number): number {
  return from + (to - from) * clamp(fraction, 0, 1);
}

/** A bell shape that is 1 at `center`. */
export function samplePeak(x: number, center: number, width: number): number {
  return Math.exp(-(((x - center) / width) ** 2));
}

export function createLowPassCurve(cutoffX: number, resonance = 0): Curve {
  const passbandHeight = 1.7 - 0.65 * resonance;
  return (x) =>
    passbandHeight / (1 + Math.exp((x - cutoffX - 0.12) * 20)) + resonance * samplePeak(x, cutoffX, 0.06) - 1;
}

type EnvelopeShape = { attackEndX: number; sustain: number; releaseStartX: number };

export function createEnvelopeCurve({ attackEndX, sustain, releaseStartX }: EnvelopeShape): Curve {
  return (x) => {
    if (x < attackEndX) return (2 * x) / attackEndX - 1;
    const heldLevel = mixValues(sustain, 1, Math.exp((attackEndX - x) * 12));
    return 2 * heldLevel * Math.exp(Math.min(0, releaseStartX - x) * 14) - 1;
  };
}

/** Holds each level for an equal time. `slideFraction` of that time is spent moving from the level before. */
export function createStepCurve(levels: number[], slideFraction = 0.04): Curve {
  return (x) => {
    const stepIndex = Math.min(levels.length - 1, Math.floor(x * levels.length));
    const level = levels[stepIndex] ?? 0;
    const slide = clamp((x * levels.length - stepIndex) / slideFraction, 0, 1);
    return mixValues(levels[stepIndex - 1] ?? level, level, (1 - Math.cos(Math.PI * slide)) / 2);
  };
}

/** A sine wave of `cycleCount` cycles, whose height follows `getAmplitude`. */
export function createToneCurve(cycleCount: number, getAmplitude: Curve): Curve {
  return (x) => getAmplitude(x) * sampleSine(cycleCount * x);
}
