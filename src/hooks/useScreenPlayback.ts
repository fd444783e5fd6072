import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useMemo } from "react";
import { AppState } from "react-native";

import { getBackingAsset, getNarration } from "@/src/data/course/courseAudio";
import { createPlayback, type Playback } from "@/src/stores/playback/createPlayback";

import { useIsScreenReaderEnabled } from "./useIsScreenReaderEnabled";
import { useServices } from "./useServices";
import { useSetting } from "./useSettings";

export type PlaybackAssetIds = { backingTrackAsset?: string; narrationAsset?: string };

function useVolumeSettings(playback: Playback) {
  const backingVolume = useSetting("backingVolume");
  const narrationVolume = useSetting("narrationVolume");
  const isBackingMuted = useSetting("isBackingMuted");
  const isNarrationMuted = useSetting("isNarrationMuted");
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

  useEffect(() => {
    playback.setVolumes({
      backingVolume: isBackingMuted ? 0 : backingVolume,
      narrationVolume: isNarrationMuted || isScreenReaderEnabled ? 0 : narrationVolume,
    });
  }, [playback, backingVolume, narrationVolume, isBackingMuted, isNarrationMuted, isScreenReaderEnabled]);
}

function useInterruptions(playback: Playback) {
  const { audioSession } = useServices();

  useEffect(() => {
    const unsubscribe = audioSession.addListener((event) => {
      if (event.type === "interrupted") playback.interrupt();
    });
    const appStateSubscription = AppState.addEventListener("change", (appState) => {
      if (appState === "background") playback.interrupt();
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [playback, audioSession]);
}

/** Creates a screen's playback, which stops when the screen loses focus. Other assets make a new playback. */
export function useScreenPlayback({ backingTrackAsset, narrationAsset }: PlaybackAssetIds): Playback {
  const services = useServices();
  const playback = useMemo(
    () =>
      createPlayback(services, {
        backingAsset: backingTrackAsset ? getBackingAsset(backingTrackAsset) : undefined,
        narration: narrationAsset ? getNarration(narrationAsset) : undefined,
      }),
    [services, backingTrackAsset, narrationAsset],
  );

  useVolumeSettings(playback);
  useInterruptions(playback);
  useFocusEffect(useCallback(() => playback.stop, [playback]));
  return playback;
}
