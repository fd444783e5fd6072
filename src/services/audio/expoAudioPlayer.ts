import { createAudioPlayer, type AudioPlayer as ExpoPlayer, type AudioStatus } from "expo-audio";

import { withTimeout } from "../withTimeout";
import type { AudioPlayer, AudioTrack } from "./audioPlayer";

const STATUS_INTERVAL_MS = 100;
const LOAD_TIMEOUT_MS = 15_000;

export const expoAudioPlayer: AudioPlayer = {
  async loadTrack(asset, { isLooping }) {
    // Without `keepAudioSessionActive`, pausing the last player deactivates the iOS session and silences the synth.
    const player = createAudioPlayer(asset, {
      updateInterval: STATUS_INTERVAL_MS,
      keepAudioSessionActive: true,
    });
    player.loop = isLooping;
    const track = createTrack(player);
    try {
      await withTimeout(waitUntilLoaded(player), LOAD_TIMEOUT_MS, `Loading audio asset ${asset}`);
    } catch (error) {
      track.release();
      throw error;
    }
    return track;
  },
};

function waitUntilLoaded(player: ExpoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const subscription = player.addListener("playbackStatusUpdate", handleStatus);
    handleStatus(player.currentStatus);

    function handleStatus({ isLoaded, error }: AudioStatus) {
      if (!isLoaded && !error) return;
      subscription.remove();
      if (error) reject(new Error(`The audio player failed to load its asset: ${error}`));
      else resolve();
    }
  });
}

/**
 * expo-audio resumes by itself after a call and on returning to the foreground, even if `pause` was called in
 * between. So a paused track is kept at volume 0, and is paused again as soon as it reports that it plays.
 */
function createTrack(player: ExpoPlayer): AudioTrack {
  let shouldPlay = false;
  let playingVolume = 1;

  const resumeGuard = player.addListener("playbackStatusUpdate", ({ playing }) => {
    if (playing && !shouldPlay) player.pause();
  });

  return {
    play() {
      player.volume = playingVolume;
      player.play();
      shouldPlay = true;
    },
    pause() {
      shouldPlay = false;
      player.pause();
      player.volume = 0;
    },
    // The zeros are tolerances, which default to infinity on iOS.
    seekTo: (positionSeconds) => player.seekTo(positionSeconds, 0, 0),
    setVolume(volume) {
      playingVolume = volume;
      if (shouldPlay) player.volume = volume;
    },
    getPositionSeconds: () => player.currentTime,
    addStatusListener(listener) {
      const subscription = player.addListener("playbackStatusUpdate", ({ currentTime, playing }) =>
        listener({ positionSeconds: currentTime, isPlaying: playing && shouldPlay }),
      );
      return () => subscription.remove();
    },
    release() {
      resumeGuard.remove();
      player.pause();
      // `remove` only unregisters the player. `release` frees its decoder without waiting for garbage collection.
      player.remove();
      player.release();
    },
  };
}
