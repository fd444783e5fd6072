import { SYNTH_LOUDNESS_LUFS } from "@/domain/course/mixLevels";
import { clamp } from "@/domain/math";
import { PARAMETERS } from "@/domain/synth/parameters";
import type { PatchParams } from "@/domain/synth/patchParams";
import type { Sequence } from "@/domain/synth/sequence";

import { measureLoudnessLufs } from "../audio/loudness";
import { roundTo } from "../content/generatedFiles";
import { renderLoop } from "../content/renderLoop";

/** Low enough that the limiter is idle, so that loudness follows the gain exactly. */
const MEASUREMENT_GAIN_DB = -12;

/** Returns the `gainDb` at which `patch` plays `sequence` at the course's loudness, or the nearest one in range. */
export function findTrimGainDb(patch: PatchParams, sequence: Sequence): number {
  const loudnessLufs = measureLoudnessLufs(renderLoop({ ...patch, gainDb: MEASUREMENT_GAIN_DB }, sequence));
  const gainDb = MEASUREMENT_GAIN_DB + SYNTH_LOUDNESS_LUFS - loudnessLufs;
  return roundTo(clamp(gainDb, PARAMETERS.gainDb.min, PARAMETERS.gainDb.max), 1);
}
