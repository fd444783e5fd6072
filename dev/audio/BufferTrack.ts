import { clamp } from "@/domain/math";
import type { AudioTrack, TrackStatus } from "@/src/services/audio/audioPlayer";
import type { Unsubscribe } from "@/src/services/subscription";

import { Emitter } from "../Emitter";

const STATUS_INTERVAL_MS = 100;
/** A source starts on its exact sample only if that is still ahead of the audio thread. */
const START_DELAY_SECONDS = 0.05;
const VOLUME_TIME_CONSTANT_SECONDS = 0.015;

/** Plays decoded audio on an `AudioContext`, so its position is exact on that context's clock. */
export class BufferTrack implements AudioTrack {
  private readonly statusEmitter = new Emitter<TrackStatus>();
  private readonly volume: GainNode;
  private playback?: {
    source: AudioBufferSourceNode;
    startTime: number;
    timer: ReturnType<typeof setInterval>;
  };
  /** The position at `playback.startTime`, or the position while paused. */
  private offsetSeconds = 0;

  constructor(
    private readonly context: AudioContext,
    private readonly buffer: AudioBuffer,
    private readonly isLooping: boolean,
  ) {
    this.volume = new GainNode(context);
    this.volume.connect(context.destination);
  }

  play(): void {
    if (this.playback) return;
    this.startSource();
    this.emitStatus();
  }

  pause(): void {
    if (!this.playback) return;
    this.stopSource(Math.max(this.getPositionSeconds(), 0));
    this.emitStatus();
  }

  async seekTo(positionSeconds: number): Promise<void> {
    const wasPlaying = this.playback !== undefined;
    this.stopSource(clamp(positionSeconds, 0, this.buffer.duration));
    if (wasPlaying) this.startSource();
  }

  setVolume(volume: number): void {
    const timeConstant = this.playback ? VOLUME_TIME_CONSTANT_SECONDS : 0;
    this.volume.gain.setTargetAtTime(volume, this.context.currentTime, timeConstant);
  }

  /** During the start delay, the position counts up to the one that will be heard first. */
  getPositionSeconds(): number {
    if (!this.playback) return this.offsetSeconds;
    const seconds = this.offsetSeconds + this.context.currentTime - this.playback.startTime;
    return this.isLooping ? seconds % this.buffer.duration : Math.min(seconds, this.buffer.duration);
  }

  addStatusListener(listener: (status: TrackStatus) => void): Unsubscribe {
    return this.statusEmitter.addListener(listener);
  }

  release(): void {
    this.stopSource(0);
    this.volume.disconnect();
  }

  private startSource(): void {
    const source = new AudioBufferSourceNode(this.context, { buffer: this.buffer, loop: this.isLooping });
    source.connect(this.volume);
    source.onended = () => {
      this.stopSource(this.buffer.duration);
      this.emitStatus();
    };
    const startTime = this.context.currentTime + START_DELAY_SECONDS;
    source.start(startTime, this.offsetSeconds);
    this.playback = { source, startTime, timer: setInterval(() => this.emitStatus(), STATUS_INTERVAL_MS) };
  }

  private stopSource(positionSeconds: number): void {
    this.offsetSeconds = positionSeconds;
    if (!this.playback) return;
    clearInterval(this.playback.timer);
    this.playback.source.onended = null;
    this.playback.source.stop();
    this.playback = undefined;
  }

  private emitStatus(): void {
    this.statusEmitter.emit({
      positionSeconds: this.getPositionSeconds(),
      isPlaying: this.playback !== undefined,
    });
  }
}
