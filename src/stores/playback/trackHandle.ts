import type { AudioAsset, AudioPlayer, AudioTrack, TrackStatus } from "@/src/services/audio/audioPlayer";

type TrackOptions = {
  asset: AudioAsset | undefined;
  isLooping: boolean;
  onStatus: (status: TrackStatus) => void;
};

export type TrackHandle = {
  /** Returns undefined before `load` resolves, after `release`, and when there is no asset. */
  getTrack(): AudioTrack | undefined;
  load(): Promise<void>;
  release(): void;
};

/** Owns one track, which can be released while it is still loading, and loaded again afterwards. */
export function createTrackHandle(
  audioPlayer: AudioPlayer,
  { asset, isLooping, onStatus }: TrackOptions,
): TrackHandle {
  let loaded: { track: AudioTrack; unsubscribe: () => void } | undefined;
  let isRequired = false;

  return {
    getTrack: () => loaded?.track,
    async load() {
      isRequired = true;
      if (asset === undefined || loaded) return;
      const track = await audioPlayer.loadTrack(asset, { isLooping });
      if (isRequired && !loaded) loaded = { track, unsubscribe: track.addStatusListener(onStatus) };
      else track.release();
    },
    release() {
      isRequired = false;
      loaded?.unsubscribe();
      loaded?.track.release();
      loaded = undefined;
    },
  };
}
