import type { Unsubscribe } from "../subscription";

/** The value of `require("./file.mp3")`. */
export type AudioAsset = number | string;

export type TrackStatus = { positionSeconds: number; isPlaying: boolean };

export interface AudioTrack {
  play(): void;
  pause(): void;
  seekTo(positionSeconds: number): Promise<void>;
  /** `volume` is a linear gain in [0, 1]. */
  setVolume(volume: number): void;
  /** Reads the player's position now. A status event's position is older. */
  getPositionSeconds(): number;
  /** Calls `listener` about ten times a second while the track plays, and when it starts or stops. */
  addStatusListener(listener: (status: TrackStatus) => void): Unsubscribe;
  release(): void;
}

/** Plays bundled files: narration and backing tracks. */
export interface AudioPlayer {
  /** Resolves when the track is ready to play, and rejects when it cannot be loaded. */
  loadTrack(asset: AudioAsset, options: { isLooping: boolean }): Promise<AudioTrack>;
}
