import type { Sequence } from "@/domain/synth/sequence";
import type { AudioAsset } from "@/src/services/audio/audioPlayer";
import type { Services } from "@/src/services/services";

import { createTrackHandle } from "./trackHandle";

type TransportServices = Pick<Services, "audioPlayer" | "synthEngine" | "clock">;

/** Plays a sequence with its backing track. The track is the clock, so it keeps playing while it is muted. */
export function createTransport(
  { audioPlayer, synthEngine, clock }: TransportServices,
  backingAsset?: AudioAsset,
) {
  let startedAtMs = 0;

  const backing = createTrackHandle(audioPlayer, {
    asset: backingAsset,
    isLooping: true,
    onStatus: ({ isPlaying }) => {
      if (isPlaying) syncEngine();
    },
  });

  function syncEngine() {
    const track = backing.getTrack();
    if (track) synthEngine.syncTransport(track.getPositionSeconds());
  }

  return {
    ...backing,
    play(sequence: Sequence) {
      startedAtMs = clock.getTimeMs();
      synthEngine.startSequence(sequence);
      syncEngine();
      backing.getTrack()?.play();
    },
    pause() {
      backing.getTrack()?.pause();
      synthEngine.stopSequence();
    },
    getPositionSeconds(): number {
      return backing.getTrack()?.getPositionSeconds() ?? (clock.getTimeMs() - startedAtMs) / 1000;
    },
  };
}
