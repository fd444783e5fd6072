import { clamp } from "@/domain/math";
import type { NarrationCue } from "@/src/data/course/courseAudio";
import type { AudioAsset, AudioPlayer, TrackStatus } from "@/src/services/audio/audioPlayer";

import { createTrackHandle } from "./trackHandle";

type NarratorListeners = {
  /** `fraction` is in [0, 1]. */
  onProgress(fraction: number): void;
  onEnd(): void;
};

/** Plays one cue at a time from a lesson's narration file. */
export function createNarrator(
  audioPlayer: AudioPlayer,
  asset: AudioAsset | undefined,
  listeners: NarratorListeners,
) {
  let request: { cue: NarrationCue; hasStarted: boolean } | undefined;

  const narration = createTrackHandle(audioPlayer, { asset, isLooping: false, onStatus: handleStatus });

  function handleStatus({ positionSeconds }: TrackStatus) {
    if (!request?.hasStarted) return;
    const { startSeconds, endSeconds } = request.cue;
    // A status from before a backward seek can arrive after it, so the end is confirmed with a fresh position.
    if (positionSeconds < endSeconds) {
      listeners.onProgress(clamp((positionSeconds - startSeconds) / (endSeconds - startSeconds), 0, 1));
    } else if ((narration.getTrack()?.getPositionSeconds() ?? 0) >= endSeconds) {
      listeners.onEnd();
    }
  }

  function stopCue() {
    request = undefined;
    narration.getTrack()?.pause();
  }

  return {
    ...narration,
    stop: stopCue,
    async play(cue: NarrationCue) {
      stopCue();
      const ownRequest = { cue, hasStarted: false };
      request = ownRequest;
      await narration.getTrack()?.seekTo(cue.startSeconds);
      if (request !== ownRequest) return;
      ownRequest.hasStarted = true;
      narration.getTrack()?.play();
    },
  };
}
