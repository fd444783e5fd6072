import { Asset } from "expo-asset";

import type { AudioPlayer } from "@/src/services/audio/audioPlayer";
import { createSynthEngine } from "@/src/services/audio/createSynthEngine";
import type { Services } from "@/src/services/services";

import { BufferTrack } from "./BufferTrack";
import { createWorkletBinding } from "./workletBinding";

function createBufferPlayer(context: AudioContext): AudioPlayer {
  return {
    async loadTrack(asset, { isLooping }) {
      const response = await fetch(Asset.fromModule(asset).uri);
      if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}`);
      return new BufferTrack(context, await context.decodeAudioData(await response.arrayBuffer()), isLooping);
    },
  };
}

/**
 * The synth and the file player on one `AudioContext`. expo-audio's web player is an audio element, whose
 * latency differs from the context's by an unknown amount, so the synth could not stay in time with it.
 */
export function createBrowserAudio(): Pick<Services, "synthEngine" | "audioPlayer"> {
  const context = new AudioContext({ sampleRate: 48000 });
  return {
    synthEngine: createSynthEngine(createWorkletBinding(context)),
    audioPlayer: createBufferPlayer(context),
  };
}
