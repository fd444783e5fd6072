import { INIT_PATCH } from "@/domain/synth/patch";
import type { PatchParams } from "@/domain/synth/patchParams";
import { convertGainToDb, measureRms } from "@/scripts/audio/levels";
import { measureLoudnessLufs } from "@/scripts/audio/loudness";
import { SAMPLE_RATE_HZ } from "@/scripts/content/renderLoop";

import { isolateMovement, removeTimeEffects, type Probe } from "./probe";
import {
  findFirstTimeAbove,
  findLastTimeAbove,
  findRange,
  getFinalValue,
  trackLevel,
  type Track,
} from "./tracks";

/** The envelope is at its sustain level for at least this long before a probe ends. */
const SUSTAIN_SECONDS = 0.2;

function trackEnvelope(patch: PatchParams, probe: Probe): Track {
  const { ampEnv } = patch;
  const seconds = ampEnv.a + ampEnv.d + SUSTAIN_SECONDS;
  return trackLevel(
    probe.renderHeldNote(isolateMovement(patch, { ampEnv, filter: INIT_PATCH.filter }), seconds),
    probe.noteHz,
  );
}

/** The time to reach 90% of the peak level. */
export function measureAttackSeconds(patch: PatchParams, probe: Probe): number {
  const levels = trackEnvelope(patch, probe);
  return findFirstTimeAbove(levels, 0.9 * findRange(levels).max);
}

/** The time from the peak until 90% of the fall is over. It is infinite for a note that does not fall. */
export function measureDecaySeconds(patch: PatchParams, probe: Probe): number {
  const levels = trackEnvelope(patch, probe);
  const peakLevel = findRange(levels).max;
  const fall = peakLevel - getFinalValue(levels);
  if (fall < 0.1 * peakLevel) return Infinity;
  return findLastTimeAbove(levels, peakLevel - 0.9 * fall) - findFirstTimeAbove(levels, peakLevel);
}

/** The level at which a held note settles, as a share of its peak. */
export function measureSustainPercent(patch: PatchParams, probe: Probe): number {
  const levels = trackEnvelope(patch, probe);
  return (100 * getFinalValue(levels)) / findRange(levels).max;
}

/** The time from the end of a note until it is 40 dB below its peak, with its release, echoes and reverb. */
export function measureTailSeconds(patch: PatchParams, probe: Probe): number {
  const MAX_TAIL_SECONDS = 10;
  const { durationSeconds } = probe.note;
  const levels = trackLevel(probe.renderNotes(patch, [{}], durationSeconds + MAX_TAIL_SECONDS), probe.noteHz);
  return Math.max(findLastTimeAbove(levels, findRange(levels).max / 100) - durationSeconds, 0);
}

/** The share of its peak level that a held note loses at the bottom of each LFO cycle. */
export function measureTremoloPercent(patch: PatchParams, probe: Probe): number {
  const mod = patch.mod.filter(({ source, dest }) => source === "lfo" && dest === "amp.level");
  const samples = probe.renderMovingNote(isolateMovement(patch, { lfo: patch.lfo, mod }));
  const { min, max } = findRange(trackLevel(samples, probe.noteHz).filter(({ seconds }) => seconds > 0.05));
  return 100 * (1 - min / max);
}

/** How much louder the sequence's hardest velocity is than its softest. */
export function measureDynamicsDb(patch: PatchParams, probe: Probe): number {
  const { soft, hard } = probe.renderVelocityExtremes(removeTimeEffects(patch));
  return convertGainToDb(measureRms(hard) / measureRms(soft));
}

export function measureSequenceLufs(patch: PatchParams, probe: Probe): number {
  const samples = probe.renderSequence(patch);
  return measureLoudnessLufs({ left: samples, right: samples, sampleRateHz: SAMPLE_RATE_HZ });
}
