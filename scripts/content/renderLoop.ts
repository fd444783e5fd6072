import type { PatchParams } from "@/domain/synth/patchParams";
import type { Sequence } from "@/domain/synth/sequence";

import type { StereoAudio } from "../audio/stereoAudio";
import { renderSequence } from "../engine/renderOffline";

export const SAMPLE_RATE_HZ = 48000;

/** Renders one loop of `sequence`. The app plays with a `seed` of 0. */
export function renderLoop(patch: PatchParams, sequence: Sequence, seed = 0): StereoAudio {
  const seconds = (sequence.lengthBeats * 60) / sequence.tempoBpm;
  return renderSequence({ patch, sequence, seconds, sampleRateHz: SAMPLE_RATE_HZ, seed });
}
