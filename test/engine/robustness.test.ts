import * as fc from "fast-check";

import { MAX_SEQUENCE_NOTES } from "@/domain/synth/sequence";
import { sliceAudio } from "@/scripts/audio/stereoAudio";
import { HEAVIEST_PATCH } from "@/scripts/bench/engine/benchPatches";
import { createRandomPatch } from "@/scripts/engine/randomPatch";
import { renderSequence } from "@/scripts/engine/renderOffline";

import {
  A3,
  EIGHT_NOTES,
  startNotes,
  readAfterSteps,
  stopNotes,
  renderSteps,
  SINE,
  switchPatch,
  type Step,
} from "./support/renderNote";
import { analyzeSpectrum, measureStrongestHz } from "./support/spectrum";
import { measureLargestDifference, measureLevelDb, measureStereoPeak } from "./support/waveform";

const NOTE = { startBeat: 0, durationBeats: 1, noteNumber: 72, velocity: 1 };

describe("callback size", () => {
  const notes = EIGHT_NOTES.map((noteNumber, index) => ({
    ...NOTE,
    noteNumber,
    startBeat: index / 13,
    durationBeats: 0.5,
  }));

  function measureSizeEffect(patch, callbackFrameCount: number): number {
    const options = { patch, sequence: { tempoBpm: 133, lengthBeats: 1, notes }, seconds: 0.6 };
    return measureLargestDifference(
      renderSequence({ ...options, callbackFrameCount }),
      renderSequence({ ...options, callbackFrameCount: 128 }),
    );
  }

  it.each([1, 2, 31, 32, 33, 441, 4095, 4096])(
    "of %d frames gives identical output",
    (callbackFrameCount) => {
      expect(measureSizeEffect(HEAVIEST_PATCH, callbackFrameCount)).toBe(0);
    },
  );

  it("never changes the output of a random patch", () => {
    const property = fc.property(fc.nat(), fc.integer({ min: 1, max: 4096 }), (seed, callbackFrameCount) => {
      expect(measureSizeEffect(createRandomPatch(seed), callbackFrameCount)).toBe(0);
    });

    fc.assert(property, { seed: 1, numRuns: 30 });
  });
});

function measureCallEffect(call: Step, equivalentCall: Step = () => {}): number {
  const [audio, expectedAudio] = [call, equivalentCall].map((step) =>
    renderSteps({}, [startNotes(A3), 0.05, step, 0.2]),
  );
  return measureLargestDifference(audio, expectedAudio);
}

describe.each([NaN, Infinity, -Infinity])("%d", (value) => {
  const sequence = { tempoBpm: 120, lengthBeats: 4, notes: [NOTE] };

  it.each<[string, Step]>([
    ["a parameter", (synth) => synth.setParameter("filter.cutoffHz", value)],
    ["a route amount", (synth) => synth.setParameter("mod.lfo.pitch", value)],
    ["a patch field", switchPatch({ ...SINE, gainDb: value })],
    ["the output gain", (synth) => synth.setOutputGainDb(value)],
    ["a note to start", startNotes(value)],
    ["a note to stop", stopNotes(value)],
    ["a velocity", (synth) => synth.startNote(60, value)],
    ["a tempo", (synth) => synth.startSequence({ ...sequence, tempoBpm: value })],
    ["a sequence length", (synth) => synth.startSequence({ ...sequence, lengthBeats: value })],
    ["a start beat", (synth) => synth.startSequence({ ...sequence, notes: [{ ...NOTE, startBeat: value }] })],
  ])("is ignored as %s", (_name, call) => {
    expect(measureCallEffect(call)).toBe(0);
  });

  it("is ignored as a transport position", () => {
    const startSequence = (synth) => synth.startSequence(sequence);

    const effect = measureCallEffect((synth) => {
      startSequence(synth);
      synth.syncTransport(value);
    }, startSequence);

    expect(effect).toBe(0);
  });
});

describe("an argument out of range", () => {
  it.each([
    ["filter.cutoffHz", -5, 20],
    ["filter.resonance", 1e300, 1],
    ["gainDb", 100, 12],
    ["mod.lfo.pitch", -7, -1],
  ] as const)("is clamped: %s of %d to %d", (controlId, value, expectedValue) => {
    const [call, equivalentCall] = [value, expectedValue].map(
      (number) => (synth) => synth.setParameter(controlId, number),
    );

    expect(measureCallEffect(call, equivalentCall)).toBe(0);
  });

  it.each<[string, Step]>([
    ["note -1", startNotes(-1)],
    ["note 128", startNotes(128)],
    ["note 60.5", startNotes(60.5)],
    ["an unknown wavetable", (synth) => synth.setParameter("osc1.wavetable", "banjo")],
    ["an output gain above 0 dB", (synth) => synth.setOutputGainDb(40)],
  ])("changes nothing: %s", (_name, call) => {
    expect(measureCallEffect(call)).toBe(0);
  });
});

it("plays the longest sequence at the highest tempo and goes silent afterwards", () => {
  const notes = Array.from({ length: MAX_SEQUENCE_NOTES }, (_, index) => ({
    ...NOTE,
    noteNumber: index % 128,
  }));
  const steps = [
    (synth) => synth.startSequence({ tempoBpm: 1e9, lengthBeats: 0, notes }),
    0.5,
    (synth) => synth.stopSequence(),
    1.5,
  ];

  expect(measureStereoPeak(sliceAudio(renderSteps({}, steps), 1.5))).toBe(0);
});

it("keeps the last value of a flood of knob moves", () => {
  const floodQueue = (synth) => {
    for (let cutoffHz = 20000; cutoffHz >= 300; cutoffHz--) synth.setParameter("filter.cutoffHz", cutoffHz);
  };

  expect(measureCallEffect(floodQueue, switchPatch({ filter: { cutoffHz: 300 } }))).toBe(0);
});

it("lowers the output by its output gain", () => {
  expect(
    measureLevelDb(renderSteps({}, [startNotes(A3), (synth) => synth.setOutputGainDb(-12), 1]), 0.2),
  ).toBeCloseTo(-34, 0);
});

it("keeps a held note in tune across a change of sample rate", () => {
  const audio = readAfterSteps(SINE, [startNotes(A3), 0.1, (synth) => synth.setSampleRate(44100)], (synth) =>
    synth.render(1),
  );

  expect(measureStrongestHz(analyzeSpectrum(audio))).toBeCloseTo(220, 1);
});

describe("after the output was stopped for a second", () => {
  const LONG_TAILS = { ampEnv: { r: 10 }, fx: { reverb: { on: true } } };
  const stopForOneSecond = (synth) => synth.advanceClock(1);

  it("plays no release or effect tail from before the stop", () => {
    const audio = renderSteps(LONG_TAILS, [
      startNotes(A3),
      0.5,
      (synth) => synth.stopAllNotes(),
      stopForOneSecond,
      0.5,
    ]);

    expect(measureStereoPeak(sliceAudio(audio, 0.5))).toBe(0);
  });

  it("plays a note that is still held", () => {
    expect(measureLevelDb(renderSteps({}, [startNotes(A3), 0.5, stopForOneSecond, 0.5]), 0.6)).toBeCloseTo(
      -22,
      0,
    );
  });

  it("plays a note that was tapped during the stop", () => {
    const audio = renderSteps({}, [0.5, startNotes(69), stopNotes(69), stopForOneSecond, 0.1]);

    expect(measureLevelDb(audio, 0.51, 0.55)).toBeCloseTo(-22, 0);
  });
});

describe("idle time", () => {
  const PLAY_NOTE = [startNotes(A3), 0.1, stopNotes(A3)];

  it.each<[string, object, Step[]]>([
    ["a note is held", {}, [startNotes(A3), 2]],
    ["a note waits to be rendered", {}, [2, startNotes(A3)]],
    ["an echo is still to come", { fx: { delay: { on: true, timeSeconds: 1 } } }, [...PLAY_NOTE, 0.8]],
    [
      "a sequence rests",
      {},
      [(synth) => synth.startSequence({ tempoBpm: 60, lengthBeats: 8, notes: [NOTE] }), 4],
    ],
  ])("is 0 while %s", (_name, patch, steps) => {
    expect(readAfterSteps(patch, steps, (synth) => synth.getIdleSeconds())).toBe(0);
  });

  it("counts from the end of the last note's tail", () => {
    expect(readAfterSteps({}, [...PLAY_NOTE, 10], (synth) => synth.getIdleSeconds())).toBeCloseTo(9.7, 0);
  });
});
