import { useCallback, useEffect, useState } from "react";

import { MINUTE_MS } from "@/domain/time";
import { loadRiff } from "@/src/data/riffs";
import { useIsSequencePlaying, usePlayback, usePlaybackState } from "@/src/hooks/usePlayback";
import type { Sound } from "@/src/stores/free-play/freePlayEditor";

/** A timer can fire late, so the riff is stopped this long before it would loop. */
const LOOP_MARGIN_MS = 150;

/** `selected` is the sound that played last. */
export type PreviewStatus = "idle" | "selected" | "playing";

/** Plays one sound at a time, for one pass of its riff. */
export function usePreview() {
  const playback = usePlayback();
  const isPlaying = useIsSequencePlaying();
  const runningSequence = usePlaybackState(({ status, sequence }) =>
    status === "running" ? sequence : null,
  );
  const [selectedId, setSelectedId] = useState<string | null>(null);

  useEffect(() => {
    if (!runningSequence) return;
    const durationMs = (runningSequence.lengthBeats / runningSequence.tempoBpm) * MINUTE_MS;
    const timer = setTimeout(playback.stopSequence, durationMs - LOOP_MARGIN_MS);
    return () => clearTimeout(timer);
  }, [playback, runningSequence, selectedId]);

  function getStatus(soundId: string): PreviewStatus {
    if (soundId !== selectedId) return "idle";
    return isPlaying ? "playing" : "selected";
  }

  const startPreview = useCallback(
    (soundId: string, sound: Sound) => {
      playback.stopSequence();
      playback.switchPatch(sound.params);
      playback.playSequence(loadRiff(sound));
      setSelectedId(soundId);
    },
    [playback],
  );

  return { selectedId, getStatus, startPreview, stopPreview: playback.stopSequence };
}

export type Preview = ReturnType<typeof usePreview>;
