import { Emitter } from "@/dev/Emitter";
import type { AudioAsset, AudioPlayer, AudioTrack, TrackStatus } from "@/src/services/audio/audioPlayer";

const STATUS_INTERVAL_MS = 100;

/** A silent track of unlimited length. Its position advances with timers, real or fake. */
class FakeAudioTrack implements AudioTrack {
  isPlaying = false;
  isReleased = false;
  volume = 1;

  private readonly statuses = new Emitter<TrackStatus>();
  private positionMs = 0;
  private statusTimer: ReturnType<typeof setInterval> | undefined;

  constructor(
    readonly asset: AudioAsset,
    readonly isLooping: boolean,
  ) {}

  play() {
    this.assertNotReleased();
    if (this.isPlaying) return;
    this.isPlaying = true;
    this.statusTimer = setInterval(() => {
      this.positionMs += STATUS_INTERVAL_MS;
      this.emitStatus();
    }, STATUS_INTERVAL_MS);
    this.emitStatus();
  }

  pause() {
    this.assertNotReleased();
    if (!this.isPlaying) return;
    this.isPlaying = false;
    clearInterval(this.statusTimer);
    this.emitStatus();
  }

  async seekTo(positionSeconds: number) {
    this.assertNotReleased();
    this.positionMs = positionSeconds * 1000;
  }

  setVolume(volume: number) {
    this.assertNotReleased();
    this.volume = volume;
  }

  getPositionSeconds() {
    this.assertNotReleased();
    return this.positionMs / 1000;
  }

  addStatusListener(listener: (status: TrackStatus) => void) {
    return this.statuses.addListener(listener);
  }

  release() {
    clearInterval(this.statusTimer);
    this.isPlaying = false;
    this.isReleased = true;
  }

  private emitStatus() {
    this.statuses.emit({ positionSeconds: this.positionMs / 1000, isPlaying: this.isPlaying });
  }

  /** A released expo-audio player throws too. */
  private assertNotReleased() {
    if (this.isReleased) throw new Error(`The track of asset ${this.asset} was used after release()`);
  }
}

export class FakeAudioPlayer implements AudioPlayer {
  /** While true, `loadTrack` rejects. */
  isLoadFailing = false;
  /** Every track loaded so far, released ones included. */
  readonly tracks: FakeAudioTrack[] = [];

  get playingTracks(): FakeAudioTrack[] {
    return this.tracks.filter((track) => track.isPlaying);
  }

  async loadTrack(asset: AudioAsset, { isLooping }: { isLooping: boolean }) {
    if (this.isLoadFailing) throw new Error(`Asset ${asset} failed to load (simulated)`);
    const track = new FakeAudioTrack(asset, isLooping);
    this.tracks.push(track);
    return track;
  }
}
