import { createPatch } from "@/domain/synth/patch";
import type { PatchParams } from "@/domain/synth/patchParams";

import type { Probe } from "./probe";
import { findRange, findSettlingTime, getFinalValue, trackPitch, type Track } from "./tracks";

// Pitch is read from zero crossings, so these measures play the patch's pitch modulation on a plain sine.

/** The speaker model rings for this long after a note starts, which disturbs the crossings. */
const ONSET_SECONDS = 0.01;
/** A5, which the speaker model passes. */
const CARRIER_NOTE_NUMBER = 81;
const MIN_TRAVEL_CENTS = 10;

function trackModulatedPitch({ lfo, filtEnv, mod }: PatchParams, probe: Probe): Track {
  const pitchRoutes = mod.filter(({ dest }) => dest === "pitch");
  const samples = probe.renderMovingNote(
    createPatch({ osc1: { wavetable: "sine" }, lfo, filtEnv, mod: pitchRoutes }),
    { noteNumber: CARRIER_NOTE_NUMBER },
  );
  return trackPitch(samples, ONSET_SECONDS);
}

function trackPitchEnvelope(patch: PatchParams, probe: Probe): Track {
  return trackModulatedPitch({ ...patch, mod: patch.mod.filter(({ source }) => source === "env2") }, probe);
}

/** From the lowest pitch within one note to the highest, whether an envelope or the LFO moves it. */
export function measurePitchRangeCents(patch: PatchParams, probe: Probe): number {
  const { min, max } = findRange(trackModulatedPitch(patch, probe));
  return max - min;
}

/** How far the envelope's peak is above the pitch at which the note settles. It is negative for a rising pitch. */
export function measurePitchDropCents(patch: PatchParams, probe: Probe): number {
  const track = trackPitchEnvelope(patch, probe);
  const { min, max } = findRange(track);
  return max + min - 2 * getFinalValue(track);
}

/** The time until the envelope's pitch sweep is 90% over. */
export function measurePitchSweepSeconds(patch: PatchParams, probe: Probe): number {
  return findSettlingTime(trackPitchEnvelope(patch, probe), MIN_TRAVEL_CENTS);
}

/** The time to slide 90% of an octave between two overlapping notes. */
export function measureGlideSeconds({ voice }: PatchParams, probe: Probe): number {
  const LEAP_SECONDS = 0.1;
  const seconds = voice.glideSeconds + 3 * LEAP_SECONDS;
  const notes = [
    { noteNumber: CARRIER_NOTE_NUMBER, durationSeconds: 2 * LEAP_SECONDS },
    {
      noteNumber: CARRIER_NOTE_NUMBER + 12,
      startSeconds: LEAP_SECONDS,
      durationSeconds: seconds - LEAP_SECONDS,
    },
  ];
  const sinePatch = createPatch({ osc1: { wavetable: "sine" }, voice: { ...voice, mode: "legato" } });
  const track = trackPitch(probe.renderNotes(sinePatch, notes, seconds), ONSET_SECONDS);
  return findSettlingTime(track, MIN_TRAVEL_CENTS) - LEAP_SECONDS;
}
