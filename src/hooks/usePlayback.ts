import { createContext, use } from "react";
import { useStore } from "zustand";

import type { Playback } from "@/src/stores/playback/createPlayback";
import type { PlaybackActions, PlaybackState } from "@/src/stores/playback/playbackTypes";

export const PlaybackContext = createContext<Playback | null>(null);

function usePlaybackContext(): Playback {
  const playback = use(PlaybackContext);
  if (!playback) throw new Error("Playback hooks must be called inside PlaybackProvider");
  return playback;
}

/** The actions keep their identity between renders. */
export function usePlayback(): PlaybackActions {
  return usePlaybackContext().actions;
}

export function usePlaybackState<Value>(selector: (state: PlaybackState) => Value): Value {
  return useStore(usePlaybackContext().store, selector);
}

/** It is already true while the output starts, so that a play button answers at once. */
export function useIsSequencePlaying(): boolean {
  return usePlaybackState(
    ({ status, sequence }) => (status === "running" || status === "starting") && sequence !== null,
  );
}
