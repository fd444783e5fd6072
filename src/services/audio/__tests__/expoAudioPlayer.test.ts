import { EventEmitter } from "expo";
import { createAudioPlayer } from "expo-audio";

import { expoAudioPlayer } from "../expoAudioPlayer";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn() }));
jest.useFakeTimers();

function startLoading({ isLoaded = false } = {}) {
  const player = Object.assign(new EventEmitter<{ playbackStatusUpdate(status: object): void }>(), {
    currentStatus: { isLoaded },
    loop: false,
    volume: 1,
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  });
  jest.mocked(createAudioPlayer).mockReturnValue(player as never);
  return {
    player,
    loading: expoAudioPlayer.loadTrack(7, { isLooping: true }),
    emitStatus: (status: object) => player.emit("playbackStatusUpdate", status),
  };
}

async function createPlayingTrack() {
  const { player, loading, emitStatus } = startLoading({ isLoaded: true });
  const track = await loading;
  track.play();
  return { track, player, emitStatus };
}

async function createPausedTrack() {
  const setup = await createPlayingTrack();
  setup.track.pause();
  setup.player.pause.mockClear();
  return setup;
}

describe("loadTrack", () => {
  it("resolves with a looping track once the player has loaded", async () => {
    const { player, loading, emitStatus } = startLoading();

    emitStatus({ isLoaded: true });

    await loading;
    expect(player.loop).toBe(true);
  });

  it("keeps the audio session active for the synth", async () => {
    await createPlayingTrack();

    expect(createAudioPlayer).toHaveBeenLastCalledWith(7, {
      updateInterval: 100,
      keepAudioSessionActive: true,
    });
  });

  it("rejects and releases the player when loading fails", async () => {
    const { player, loading, emitStatus } = startLoading();

    emitStatus({ error: "Source error" });

    await expect(loading).rejects.toThrow("Source error");
    expect(player.release).toHaveBeenCalledTimes(1);
  });

  it("rejects when the player never loads", async () => {
    const { loading } = startLoading();

    jest.advanceTimersByTime(15_000);

    await expect(loading).rejects.toThrow("Loading audio asset 7 timed out after 15000 ms");
  });
});

describe("a playing track", () => {
  it("reports the player's position", async () => {
    const { track, emitStatus } = await createPlayingTrack();
    const listener = jest.fn();
    track.addStatusListener(listener);

    emitStatus({ playing: true, currentTime: 1.5 });

    expect(listener.mock.calls).toEqual([[{ isPlaying: true, positionSeconds: 1.5 }]]);
  });

  it("seeks with no tolerance", async () => {
    const { track, player } = await createPlayingTrack();

    await track.seekTo(12.5);

    expect(player.seekTo.mock.calls).toEqual([[12.5, 0, 0]]);
  });
});

describe("a paused track", () => {
  it("pauses again when expo-audio resumes it after an interruption", async () => {
    const { player, emitStatus } = await createPausedTrack();

    emitStatus({ playing: true });

    expect(player.pause).toHaveBeenCalledTimes(1);
  });

  it("stays silent when its volume changes", async () => {
    const { track, player } = await createPausedTrack();

    track.setVolume(0.5);

    expect(player.volume).toBe(0);
  });

  it("plays at the volume that was set during the pause", async () => {
    const { track, player } = await createPausedTrack();
    track.setVolume(0.5);

    track.play();

    expect(player.volume).toBe(0.5);
  });
});
