import { createStore, type StoreApi } from "zustand/vanilla";

import { getControlValue } from "@/domain/synth/controls";
import { INIT_PATCH } from "@/domain/synth/patch";
import { isRouteId } from "@/domain/synth/routes";
import type { Narration } from "@/src/data/course/courseAudio";
import type { AudioAsset } from "@/src/services/audio/audioPlayer";
import type { Services } from "@/src/services/services";

import { createAudioOutput } from "./audioOutput";
import { createMixer, type MixVolumes } from "./mixer";
import { createNarrator } from "./narrator";
import type { PlaybackActions, PlaybackState } from "./playbackTypes";
import { createTransport } from "./transport";

export type PlaybackServices = Pick<
  Services,
  "audioPlayer" | "audioSession" | "synthEngine" | "crashReporter" | "clock"
>;

export type PlaybackAssets = { backingAsset?: AudioAsset; narration?: Narration };

export type Playback = {
  store: StoreApi<PlaybackState>;
  actions: PlaybackActions;
  setVolumes(volumes: MixVolumes): void;
  /** Pauses everything and releases every note. Only `actions` start the sound again. */
  interrupt(): void;
  /** Stops everything and frees the tracks. The playback can be used again. */
  stop(): void;
};

const SILENT_STATE: PlaybackState = {
  status: "idle",
  sequence: null,
  heldNotes: [],
  cue: null,
  cueFraction: 0,
};

/** Everything that one screen plays: the synth, its backing track and its narration. */
export function createPlayback(
  services: PlaybackServices,
  { backingAsset, narration }: PlaybackAssets,
): Playback {
  const { synthEngine } = services;
  const store = createStore(() => SILENT_STATE);
  const { getState, setState } = store;
  const isRunning = () => getState().status === "running";
  let patch = INIT_PATCH;
  let isNarrationAudible = true;

  const transport = createTransport(services, backingAsset);

  const narrator = createNarrator(services.audioPlayer, narration?.asset, {
    onProgress: (cueFraction) => setState({ cueFraction }),
    onEnd: () => actions.stopNarration(),
  });

  const mixer = createMixer(({ synthGainDb, backingVolume, narrationVolume }) => {
    if (output.isOwner()) synthEngine.setOutputGainDb(synthGainDb);
    transport.getTrack()?.setVolume(backingVolume);
    narrator.getTrack()?.setVolume(narrationVolume);
  });

  const output = createAudioOutput(services, {
    prepare() {
      actions.switchPatch(patch);
      return Promise.all([transport.load(), narrator.load()]);
    },
    silence() {
      narrator.stop();
      transport.pause();
      mixer.resetDucking();
      actions.stopAllNotes();
    },
    onStatusChange(status) {
      setState({ status });
      if (status !== "running") return;
      mixer.applyMix();
      speakCue();
      startTransport();
    },
  });

  function startTransport() {
    const { sequence } = getState();
    try {
      if (sequence) transport.play(sequence);
    } catch (error) {
      // iOS refuses to play a track once a call has begun, which can be before it reports the interruption.
      output.handleFailure(error);
    }
  }

  function speakCue() {
    const { cue } = getState();
    if (!cue) return;
    mixer.setDucking(true);
    narrator.play(cue).catch((error: unknown) => {
      output.reportError(error);
      actions.stopNarration();
    });
  }

  const actions: PlaybackActions = {
    hasBacking: backingAsset !== undefined,
    hasNarration: (stepId) => narration?.cues[stepId] !== undefined,
    setPatch(newPatch) {
      patch = newPatch;
      if (output.isOwner()) synthEngine.setPatch(patch);
    },
    setControl(newPatch, controlId) {
      // Two matrix slots on one route add up, so a route's amount does not tell the engine enough.
      if (isRouteId(controlId)) return actions.setPatch(newPatch);
      patch = newPatch;
      if (output.isOwner()) synthEngine.setParameter(controlId, getControlValue(patch, controlId));
    },
    switchPatch(newPatch) {
      actions.setPatch(newPatch);
      if (output.isOwner()) synthEngine.resetEffects();
    },
    playSequence(sequence) {
      const isNewSequence = sequence !== getState().sequence;
      setState({ sequence });
      if (!isRunning()) output.start();
      else if (isNewSequence) startTransport();
    },
    stopSequence() {
      if (isRunning()) transport.pause();
      setState({ sequence: null });
    },
    getPositionSeconds: transport.getPositionSeconds,
    startNote(noteNumber, velocity) {
      output.start();
      synthEngine.startNote(noteNumber, velocity);
      setState({ heldNotes: [...new Set([...getState().heldNotes, noteNumber])] });
    },
    stopNote(noteNumber) {
      if (output.isOwner()) synthEngine.stopNote(noteNumber);
      setState({ heldNotes: getState().heldNotes.filter((heldNote) => heldNote !== noteNumber) });
    },
    stopAllNotes() {
      if (output.isOwner()) synthEngine.stopAllNotes();
      setState({ heldNotes: [] });
    },
    playNarration(stepId) {
      const cue = narration?.cues[stepId];
      if (!cue || !isNarrationAudible) return actions.stopNarration();
      setState({ cue, cueFraction: 0 });
      if (isRunning()) speakCue();
      else output.start();
    },
    stopNarration() {
      if (!getState().cue) return;
      narrator.stop();
      mixer.setDucking(false);
      setState({ cue: null });
    },
    resume: output.start,
  };

  return {
    store,
    actions,
    setVolumes(volumes) {
      isNarrationAudible = volumes.narrationVolume > 0;
      mixer.setVolumes(volumes);
      if (!isNarrationAudible) actions.stopNarration();
    },
    interrupt() {
      if (!output.isOwner()) return;
      const { sequence, cue, heldNotes } = getState();
      output.stop(sequence || cue || heldNotes.length > 0 ? "interrupted" : "idle");
    },
    stop() {
      output.stop("idle");
      transport.release();
      narrator.release();
      setState(SILENT_STATE);
    },
  };
}
