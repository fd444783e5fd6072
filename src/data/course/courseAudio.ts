import type { AudioAsset } from "@/src/services/audio/audioPlayer";

import { readBundledFile } from "./bundledFiles";
import { BACKING_FILES, CUE_FILES, NARRATION_FILES } from "../generated/contentFiles";

export type NarrationCue = { startSeconds: number; endSeconds: number };

/** One audio file, and the position of each step's speech in it, by step id. */
export type Narration = { asset: AudioAsset; cues: Record<string, NarrationCue> };

export function getNarration(narrationAsset: string): Narration {
  return {
    asset: readBundledFile(NARRATION_FILES, narrationAsset),
    cues: readBundledFile(CUE_FILES, narrationAsset).cues,
  };
}

export function getBackingAsset(backingTrackAsset: string): AudioAsset {
  return readBundledFile(BACKING_FILES, backingTrackAsset);
}
