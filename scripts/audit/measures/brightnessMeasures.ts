import { INIT_PATCH } from "@/domain/synth/patch";
import type { PatchParams } from "@/domain/synth/patchParams";

import { removeTimeEffects, type Probe } from "./probe";
import {
  findFirstTimeAbove,
  findRange,
  findSettlingTime,
  getFinalValue,
  sumValues,
  trackCentroid,
  type Track,
} from "./tracks";

/** Below this, the centroid's movement is only the ripple of a steady tone. */
const MIN_SWEEP_OCTAVES = 0.05;

function measureCentroidHz(samples: Float32Array): number {
  const frames = trackCentroid(samples);
  return (
    sumValues(frames.map(({ value, amplitude }) => value * amplitude)) /
    sumValues(frames.map(({ amplitude }) => amplitude))
  );
}

/** Returns the centroid of a held note in octaves, without the ripple that beating and effects would add. */
function trackBrightness(patch: PatchParams, probe: Probe): Track {
  const heldPatch = removeTimeEffects(patch, { ampEnv: INIT_PATCH.ampEnv, osc2: { detuneCents: 0 } });
  return trackCentroid(probe.renderMovingNote(heldPatch)).map(({ seconds, value }) => ({
    seconds,
    value: Math.log2(value),
  }));
}

function trackEnvelopeSweep(patch: PatchParams, probe: Probe): Track {
  return trackBrightness({ ...patch, mod: patch.mod.filter(({ source }) => source !== "lfo") }, probe);
}

/** The spectral centroid of the whole sequence. */
export function measureBrightnessHz(patch: PatchParams, probe: Probe): number {
  return measureCentroidHz(probe.renderSequence(patch));
}

/** How far the brightness moves within one note, whether an envelope or the LFO moves it. */
export function measureSweepOctaves(patch: PatchParams, probe: Probe): number {
  const { min, max } = findRange(trackBrightness(patch, probe));
  return max - min;
}

/** The time until the envelope's sweep is 90% over. */
export function measureSweepSeconds(patch: PatchParams, probe: Probe): number {
  return findSettlingTime(trackEnvelopeSweep(patch, probe), MIN_SWEEP_OCTAVES);
}

/** The time until a note is within 10% of its brightest. */
export function measureSweepAttackSeconds(patch: PatchParams, probe: Probe): number {
  const track = trackEnvelopeSweep(patch, probe);
  const { min, max } = findRange(track);
  return max - min < MIN_SWEEP_OCTAVES ? 0 : findFirstTimeAbove(track, max - (max - min) / 10);
}

/** How much brighter a note is once it has settled than in its first 100 ms. It is negative for a falling sweep. */
export function measureBrighteningOctaves(patch: PatchParams, probe: Probe): number {
  const track = trackEnvelopeSweep(patch, probe);
  const startValues = track.filter(({ seconds }) => seconds <= 0.1).map(({ value }) => value);
  return getFinalValue(track) - sumValues(startValues) / startValues.length;
}

/** How much brighter the sequence's hardest velocity is than its softest. */
export function measureVelocityBrightnessOctaves(patch: PatchParams, probe: Probe): number {
  const { soft, hard } = probe.renderVelocityExtremes(removeTimeEffects(patch));
  return Math.log2(measureCentroidHz(hard) / measureCentroidHz(soft));
}
