import { FakeAudioSession } from "@/dev/FakeAudioSession";
import { createPatch } from "@/domain/synth/patch";
import { systemClock } from "@/src/services/clock";
import { buildSequence } from "@/test/builders/steps";
import { FakeAudioPlayer } from "@/test/fakes/FakeAudioPlayer";
import { FakeCrashReporter } from "@/test/fakes/FakeCrashReporter";
import { FakeSynthEngine } from "@/test/fakes/FakeSynthEngine";

import { createPlayback } from "../createPlayback";

const SEQUENCE = buildSequence();
const SQUARE_PATCH = createPatch({ osc1: { wavetable: "square" } });
const ASSETS = {
  backingAsset: "backing",
  narration: { asset: "narration", cues: { intro: { startSeconds: 10, endSeconds: 12 } } },
};

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

function buildPlayback() {
  const services = {
    synthEngine: new FakeSynthEngine(),
    audioPlayer: new FakeAudioPlayer(),
    audioSession: new FakeAudioSession(),
    crashReporter: new FakeCrashReporter(),
    clock: systemClock,
  };
  const playback = createPlayback(services, ASSETS);
  const getTrack = (asset) => services.audioPlayer.tracks.findLast((track) => track.asset === asset);
  return { ...services, ...playback, services, getTrack, getStatus: () => playback.store.getState().status };
}

async function buildRunningPlayback({ isNarrating = false } = {}) {
  const playback = buildPlayback();
  playback.actions.playSequence(SEQUENCE);
  if (isNarrating) playback.actions.playNarration("intro");
  await advanceTime(1000);
  return playback;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe("starting", () => {
  it("takes no audio focus until something plays", async () => {
    const { actions, audioSession } = buildPlayback();

    actions.setPatch(SQUARE_PATCH);
    await advanceTime();

    expect(audioSession.isActive).toBe(false);
  });

  it("starts the output for a note, with the patch that was set before", async () => {
    const { actions, synthEngine } = buildPlayback();
    actions.setPatch(SQUARE_PATCH);

    actions.startNote(60, 1);
    await advanceTime();

    expect(synthEngine).toMatchObject({ isOutputRunning: true, heldNotes: [60], patch: SQUARE_PATCH });
  });

  it.each([
    ["synthEngine", "isOutputFailing"],
    ["audioSession", "isActivationRefused"],
    ["audioPlayer", "isLoadFailing"],
  ])("fails when %s.%s is set", async (serviceName, flagName) => {
    const { actions, services, getStatus } = buildPlayback();
    services[serviceName][flagName] = true;

    actions.playSequence(SEQUENCE);
    await advanceTime();

    expect(getStatus()).toBe("failed");
  });

  it("plays the requested sequence on a retry after a failure", async () => {
    const { actions, synthEngine } = buildPlayback();
    synthEngine.isOutputFailing = true;
    actions.playSequence(SEQUENCE);
    await advanceTime();
    synthEngine.isOutputFailing = false;

    actions.resume();
    await advanceTime();

    expect(synthEngine.sequence).toBe(SEQUENCE);
  });

  it("stays silent when it is stopped while starting", async () => {
    const { actions, stop, synthEngine, audioPlayer } = buildPlayback();
    actions.playSequence(SEQUENCE);

    stop();
    await advanceTime();

    expect(synthEngine.isOutputRunning).toBe(false);
    expect(audioPlayer.tracks.map((track) => track.isReleased)).toEqual([true, true]);
  });
});

describe("transport", () => {
  it("passes the backing track's position to the engine", async () => {
    const { synthEngine } = await buildRunningPlayback();

    expect(synthEngine.transportSeconds).toBe(1);
  });

  it("fails instead of throwing when the backing track refuses to play", async () => {
    const { actions, getTrack, getStatus } = await buildRunningPlayback();
    jest.spyOn(getTrack("backing"), "play").mockImplementation(() => {
      throw new Error("The audio session is interrupted");
    });

    actions.playSequence(buildSequence([0]));

    expect(getStatus()).toBe("failed");
  });

  it("keeps a muted backing track as the clock", async () => {
    const { setVolumes, synthEngine, getTrack } = await buildRunningPlayback();

    setVolumes({ backingVolume: 0, narrationVolume: 1 });
    await advanceTime(500);

    expect([getTrack("backing").volume, synthEngine.transportSeconds]).toEqual([0, 1.5]);
  });

  it("switches sounds without restarting the sequence", async () => {
    const { actions, synthEngine } = await buildRunningPlayback();
    const startSequence = jest.spyOn(synthEngine, "startSequence");

    actions.switchPatch(SQUARE_PATCH);
    actions.playSequence(SEQUENCE);

    expect(startSequence).not.toHaveBeenCalled();
  });

  it.each([
    ["switchPatch", 1],
    ["setPatch", 0],
  ])("%s clears the effect tails %d times", async (actionName, expectedCount) => {
    const { actions, synthEngine } = await buildRunningPlayback();
    synthEngine.effectResetCount = 0;

    actions[actionName](SQUARE_PATCH);

    expect(synthEngine.effectResetCount).toBe(expectedCount);
  });
});

describe("narration", () => {
  it("plays from the start of its cue and pauses at the end", async () => {
    const { getTrack } = await buildRunningPlayback({ isNarrating: true });

    await advanceTime(5000);

    expect(getTrack("narration").getPositionSeconds()).toBe(12);
  });

  it("ducks the synth and the backing track by 10 dB", async () => {
    const { synthEngine, getTrack } = await buildRunningPlayback({ isNarrating: true });

    expect(synthEngine.outputGainDb).toBe(-10);
    expect(getTrack("backing").volume).toBeCloseTo(0.316);
  });

  it("restores the levels after it is skipped", async () => {
    const { actions, synthEngine, getTrack } = await buildRunningPlayback({ isNarrating: true });

    actions.stopNarration();
    await advanceTime(300);

    expect([synthEngine.outputGainDb, getTrack("backing").volume]).toEqual([0, 1]);
  });

  it("stops when its volume becomes 0", async () => {
    const { setVolumes, getTrack } = await buildRunningPlayback({ isNarrating: true });

    setVolumes({ backingVolume: 1, narrationVolume: 0 });

    expect(getTrack("narration").isPlaying).toBe(false);
  });

  it("ducks nothing at volume 0", async () => {
    const { actions, setVolumes, synthEngine } = await buildRunningPlayback();
    setVolumes({ backingVolume: 1, narrationVolume: 0 });

    actions.playNarration("intro");
    await advanceTime(300);

    expect(synthEngine.outputGainDb).toBe(0);
  });

  it("stays silent when it is skipped during its seek", async () => {
    const { actions, getTrack } = await buildRunningPlayback();
    actions.playNarration("intro");

    actions.stopNarration();
    await advanceTime();

    expect(getTrack("narration").isPlaying).toBe(false);
  });
});

describe("an interruption", () => {
  it("pauses narration, backing and synth, and releases every note", async () => {
    const { actions, interrupt, synthEngine, audioPlayer } = await buildRunningPlayback({
      isNarrating: true,
    });
    actions.startNote(60, 1);

    interrupt();

    expect(audioPlayer.playingTracks).toEqual([]);
    expect(synthEngine).toMatchObject({ isOutputRunning: false, sequence: null, heldNotes: [] });
  });

  it("resumes the backing track where it paused, and the cue from its start", async () => {
    const { actions, interrupt, audioPlayer } = await buildRunningPlayback({ isNarrating: true });
    interrupt();

    actions.resume();
    await advanceTime();

    expect(audioPlayer.playingTracks.map((track) => track.getPositionSeconds())).toEqual([1, 10]);
  });

  it("leaves nothing to resume when nothing was sounding", async () => {
    const { actions, interrupt, getStatus } = await buildRunningPlayback();
    actions.stopSequence();

    interrupt();

    expect(getStatus()).toBe("idle");
  });
});

describe("stopping", () => {
  it("gives audio focus back", async () => {
    const { stop, audioSession } = await buildRunningPlayback();

    stop();

    expect(audioSession.isActive).toBe(false);
  });

  it("leaves alone another screen that has taken the engine", async () => {
    const { stop, services, synthEngine } = await buildRunningPlayback();
    const nextSequence = buildSequence([0]);
    createPlayback(services, {}).actions.playSequence(nextSequence);
    await advanceTime();

    stop();

    expect(synthEngine).toMatchObject({ isOutputRunning: true, sequence: nextSequence });
  });
});

describe("setting one control", () => {
  it("changes the sound that plays", async () => {
    const { actions, synthEngine } = await buildRunningPlayback();

    actions.setControl(SQUARE_PATCH, "osc1.wavetable");

    expect(synthEngine.patch).toEqual(SQUARE_PATCH);
  });

  it("takes effect when the output starts later", async () => {
    const { actions, synthEngine } = buildPlayback();
    actions.setControl(SQUARE_PATCH, "osc1.wavetable");

    actions.playSequence(SEQUENCE);
    await advanceTime();

    expect(synthEngine.patch).toEqual(SQUARE_PATCH);
  });
});
