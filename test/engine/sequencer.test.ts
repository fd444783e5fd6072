import { sliceAudio } from "@/scripts/audio/stereoAudio";

import { NOISE, startNotes, renderSteps, SINE, switchPatch, type Step } from "./support/renderNote";
import {
  listOnsetFrames,
  listOnsetSeconds,
  measureLevelDb,
  measurePitches,
  measureStereoPeak,
} from "./support/waveform";

const GATED_SINE = { ...SINE, ampEnv: { a: 0, r: 0 } };

function createNote(startBeat: number, durationBeats = 0.1, noteNumber = 81) {
  return { startBeat, durationBeats, noteNumber, velocity: 1 };
}

/** Loops four beats of one second each. */
function playSequence(...notes): Step {
  return (synth) => synth.startSequence({ tempoBpm: 60, lengthBeats: 4, notes });
}

function syncTo(positionSeconds: number): Step {
  return (synth) => synth.syncTransport(positionSeconds);
}

it("loops its notes, in whatever order they are given", () => {
  expect(
    listOnsetSeconds(renderSteps(GATED_SINE, [playSequence(createNote(2.5), createNote(0)), 8.5])),
  ).toEqual([0, 2.5, 4, 6.5, 8]);
});

// A note's gain is 0 on its own frame, so the first sound comes one frame later.
it.each([4800, 4801, 4817, 4831])("starts a note on frame %d exactly", (frame) => {
  const audio = renderSteps(NOISE, [playSequence(createNote(frame / 48000)), 0.15]);

  expect(listOnsetFrames(audio, 1e-8)).toEqual([frame + 1]);
});

it("holds a note across the end of the loop", () => {
  const audio = renderSteps(GATED_SINE, [playSequence(createNote(3.5, 1)), 5]);

  expect([measureLevelDb(audio, 4, 4.49) > -23, measureLevelDb(audio, 4.51) > -80]).toEqual([true, false]);
});

it("plays a note that starts as the same note ends", () => {
  const audio = renderSteps(GATED_SINE, [playSequence(createNote(0.1, 0.2), createNote(0.3, 0.5)), 0.8]);

  expect(measureLevelDb(audio, 0.4)).toBeCloseTo(-22, 0);
});

it("keeps its position when the patch changes", () => {
  const steps = [
    playSequence(createNote(0), createNote(1)),
    0.4,
    switchPatch({ ampEnv: GATED_SINE.ampEnv }),
    1,
  ];

  expect(listOnsetSeconds(renderSteps(GATED_SINE, steps))).toEqual([0, 1]);
});

it("replaces a sequence that is playing, from the first beat", () => {
  const steps = [playSequence(createNote(0, 4)), 0.3, playSequence(createNote(0.5)), 1];

  expect(listOnsetSeconds(renderSteps(GATED_SINE, steps))).toEqual([0, 0.8]);
});

it("plays the first note of a sequence that starts right after all notes stop", () => {
  const steps = [
    playSequence(createNote(0.2)),
    0.5,
    (synth) => synth.stopAllNotes(),
    playSequence(createNote(0, 1)),
    0.5,
  ];

  expect(measureLevelDb(renderSteps(GATED_SINE, steps), 0.7)).toBeCloseTo(-22, 0);
});

it("releases its notes when it stops", () => {
  const audio = renderSteps(GATED_SINE, [
    playSequence(createNote(0, 4)),
    0.3,
    (synth) => synth.stopSequence(),
    5,
  ]);

  expect(measureStereoPeak(sliceAudio(audio, 1))).toBe(0);
});

it("leaves a keyboard note sounding when it stops", () => {
  const steps = [playSequence(createNote(0, 4)), startNotes(60), 0.3, (synth) => synth.stopSequence(), 0.5];

  expect(measurePitches(renderSteps(GATED_SINE, steps), [0.7])).toEqual([60]);
});

it("rejects more than 1024 notes", () => {
  const notes = Array.from({ length: 1025 }, () => createNote(0));

  expect(() => renderSteps({}, [playSequence(...notes)])).toThrow(
    "sequence.notes must have at most 1024 notes, got 1025",
  );
});

describe("joining a backing track", () => {
  it("starts at the track's position, without the notes before it", () => {
    const steps = [playSequence(createNote(0), createNote(2)), syncTo(9.5), 3];

    expect(listOnsetSeconds(renderSteps(GATED_SINE, steps))).toEqual([0.5, 2.5]);
  });

  it("starts a long note that is already under way", () => {
    expect(
      listOnsetSeconds(renderSteps(GATED_SINE, [playSequence(createNote(1, 2.5)), syncTo(2), 1])),
    ).toEqual([0]);
  });

  it("is heard with a track whose position moves only once its audio is heard", () => {
    const steps = [playSequence(createNote(0), createNote(0.15, 0.05)), syncTo(0), 0.1, syncTo(0), 1];

    expect(listOnsetSeconds(renderSteps(GATED_SINE, steps, { outputLatencySeconds: 0.2 }))).toEqual([
      0, 0.15,
    ]);
  });

  it("renders ahead of a playing track by its own output latency", () => {
    const steps = [playSequence(createNote(1)), syncTo(0), 0.5, syncTo(0.5), 1];

    expect(listOnsetSeconds(renderSteps(GATED_SINE, steps, { outputLatencySeconds: 0.2 }))).toEqual([0.8]);
  });

  it("does not repeat a note when the track turns out to be behind", () => {
    const steps = [playSequence(createNote(0, 0.05), createNote(1)), 0.15, syncTo(0), 1.5];

    expect(listOnsetSeconds(renderSteps(GATED_SINE, steps))).toEqual([0, 1.15]);
  });

  it("ignores a reading that was taken for the previous sequence", () => {
    const steps = [playSequence(), syncTo(2), playSequence(createNote(1)), 2];

    expect(listOnsetSeconds(renderSteps(GATED_SINE, steps))).toEqual([1]);
  });
});
