import { createPatch } from "@/domain/synth/patch";
import type { PatchOverrides, PatchParams } from "@/domain/synth/patchParams";

import type { Probe } from "./probe";
import { findRange, sumValues, trackLevel, type Track } from "./tracks";

// These measures send a blip through the patch's effects. It is over before the earliest echo, at 20 ms.

const BLIP_NOTE = { noteNumber: 81, durationSeconds: 0.006 };
const BLIP_HZ = 880;
const BLIP_END_SECONDS = 0.012;
const RESPONSE_SECONDS = 10;

function trackBlipResponse(fx: PatchOverrides["fx"], seconds: number, probe: Probe): Track {
  const patch = createPatch({ osc1: { wavetable: "sine" }, ampEnv: { a: 0, r: 0 }, fx });
  return trackLevel(probe.renderNotes(patch, [BLIP_NOTE], seconds), BLIP_HZ, 0.001);
}

/** Returns the time at which the blip, and each echo that is within 40 dB of it, starts. */
function listOnsetTimes(levels: Track): number[] {
  const threshold = findRange(levels).max / 100;
  return levels
    .filter(({ value }, index) => value > threshold && (levels[index - 1]?.value ?? 0) <= threshold)
    .map(({ seconds }) => seconds);
}

/** The time from a note to its first echo, or 0 when it has none. */
export function measureEchoSpacingSeconds({ fx: { delay } }: PatchParams, probe: Probe): number {
  const [blipSeconds = 0, echoSeconds = blipSeconds] = listOnsetTimes(
    trackBlipResponse({ delay }, 1.1, probe),
  );
  return echoSeconds - blipSeconds;
}

export function countEchoes({ fx: { delay } }: PatchParams, probe: Probe): number {
  const MAX_ECHO_COUNT = 48;
  return listOnsetTimes(trackBlipResponse({ delay }, MAX_ECHO_COUNT * delay.timeSeconds, probe)).length - 1;
}

/** The share of the energy that arrives as echoes or reverb. */
export function measureWetnessPercent({ fx: { delay, reverb } }: PatchParams, probe: Probe): number {
  const levels = trackBlipResponse({ delay, reverb }, RESPONSE_SECONDS, probe);
  const sumEnergy = (track: Track) => sumValues(track.map(({ value }) => value ** 2));
  return (100 * sumEnergy(levels.filter(({ seconds }) => seconds > BLIP_END_SECONDS))) / sumEnergy(levels);
}
