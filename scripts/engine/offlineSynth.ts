import { createSilence, type StereoAudio } from "@/scripts/audio/stereoAudio";
import { createSynthEngine } from "@/src/services/audio/createSynthEngine";
import type { SynthEngine } from "@/src/services/audio/synthEngine";

import { getWasmCore, readValues, writeValues } from "./wasmCore";

const MIN_SAMPLE_RATE_HZ = 8000;
const MAX_SAMPLE_RATE_HZ = 192000;

export type OfflineSynthOptions = {
  sampleRateHz?: number;
  /** Selects the noise, the sample-and-hold values and the start phases. The app uses 0. */
  seed?: number;
  /** The size of each render call. */
  callbackFrameCount?: number;
  /** The latency that the engine is told its output has. */
  outputLatencySeconds?: number;
};

/** An engine whose clock is the duration that it has rendered. */
export type OfflineSynth = SynthEngine & {
  render(seconds: number): StereoAudio;
  /** Renders one callback and discards its audio. */
  skipFrames(frameCount: number): void;
  /** Lets time pass without rendering, as it does while the output is stopped. */
  advanceClock(seconds: number): void;
  setSampleRate(sampleRateHz: number): void;
  getIdleSeconds(): number;
  /** Frees the engine's memory, about 1 MB. */
  dispose(): void;
};

function assertSampleRate(sampleRateHz: number): void {
  if (sampleRateHz >= MIN_SAMPLE_RATE_HZ && sampleRateHz <= MAX_SAMPLE_RATE_HZ) return;
  throw new RangeError(
    `sampleRateHz must be in [${MIN_SAMPLE_RATE_HZ}, ${MAX_SAMPLE_RATE_HZ}], got ${sampleRateHz}`,
  );
}

function createOfflineSynth(options: OfflineSynthOptions = {}): OfflineSynth {
  const core = getWasmCore();
  const { seed = 0, callbackFrameCount = core.getMaxFrameCount(), outputLatencySeconds = 0 } = options;
  let { sampleRateHz = 48000 } = options;
  assertSampleRate(sampleRateHz);
  const engine = core.createEngine(sampleRateHz, seed);
  let clockSeconds = 0;

  /** Returns the address of the samples. */
  function renderCallback(frameCount: number): number {
    const address = core.render(engine, frameCount, clockSeconds, outputLatencySeconds);
    clockSeconds += frameCount / sampleRateHz;
    return address;
  }

  function renderSeconds(seconds: number): StereoAudio {
    const audio = createSilence(seconds, sampleRateHz);
    for (let offset = 0; offset < audio.left.length; offset += callbackFrameCount) {
      const frameCount = Math.min(callbackFrameCount, audio.left.length - offset);
      const address = renderCallback(frameCount);
      const samples = new Float32Array(core.memory.buffer, address, 2 * frameCount);
      audio.left.set(samples.subarray(0, frameCount), offset);
      audio.right.set(samples.subarray(frameCount), offset);
    }
    return audio;
  }

  function setSampleRate(newSampleRateHz: number): void {
    assertSampleRate(newSampleRateHz);
    sampleRateHz = newSampleRateHz;
    core.setSampleRate(engine, sampleRateHz);
  }

  const synthEngine = createSynthEngine({
    startOutput: async () => {},
    stopOutput: () => {},
    setOutputGainDb: (gainDb) => core.setOutputGainDb(engine, gainDb),
    setPatch: (values) => core.setPatch(engine, writeValues(core, values)),
    setParameter: (controlIndex, value) => core.setParameter(engine, controlIndex, value),
    resetEffects: () => core.resetEffects(engine),
    startNote: (noteNumber, velocity) => core.startNote(engine, noteNumber, velocity),
    stopNote: (noteNumber) => core.stopNote(engine, noteNumber),
    stopAllNotes: () => core.stopAllNotes(engine),
    startSequence: (tempoBpm, lengthBeats, noteValues) =>
      core.startSequence(engine, tempoBpm, lengthBeats, writeValues(core, noteValues)),
    stopSequence: () => core.stopSequence(engine),
    syncTransport: (positionSeconds) => core.syncTransport(engine, positionSeconds, clockSeconds),
    getScopeSamples: () => readValues(core, core.getScopeSamples(engine)),
    getSpectrum: () => readValues(core, core.getSpectrum(engine)),
  });

  return {
    ...synthEngine,
    render: renderSeconds,
    skipFrames: renderCallback,
    advanceClock(seconds) {
      clockSeconds += seconds;
    },
    setSampleRate,
    getIdleSeconds: () => core.getIdleSeconds(engine),
    dispose: () => core.destroyEngine(engine),
  };
}

/** Calls `play` with a new engine, and disposes of it afterwards. */
export function runOfflineSynth<T>(options: OfflineSynthOptions, play: (synth: OfflineSynth) => T): T {
  const synth = createOfflineSynth(options);
  try {
    return play(synth);
  } finally {
    synth.dispose();
  }
}
