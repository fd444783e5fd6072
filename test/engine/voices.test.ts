import { sliceAudio } from "@/scripts/audio/stereoAudio";

import {
  convertNoteToHz,
  EIGHT_NOTES,
  startNotes,
  stopNotes,
  renderSteps,
  SINE,
  switchPatch,
  type Step,
} from "./support/renderNote";
import { analyzeSpectrum, measurePartialDb } from "./support/spectrum";
import { measureLevelDb, measurePitches, measureStereoPeak } from "./support/waveform";

function createSinePatch(mode, glideSeconds = 0) {
  return { ...SINE, voice: { mode, glideSeconds } };
}

/** Returns the notes that still sound a second after `steps`. */
function listSoundingNotes(patch, steps: Step[]): number[] {
  const spectrum = analyzeSpectrum(renderSteps(patch, [...steps, 1]));
  return [...EIGHT_NOTES, 80].filter(
    (noteNumber) => measurePartialDb(spectrum, convertNoteToHz(noteNumber)) > -50,
  );
}

describe("poly mode", () => {
  it("plays eight notes at once", () => {
    expect(listSoundingNotes(SINE, [startNotes(...EIGHT_NOTES)])).toEqual([48, 52, 55, 59, 62, 64, 67, 71]);
  });

  it("steals the oldest held voice for a ninth note", () => {
    expect(listSoundingNotes(SINE, [startNotes(...EIGHT_NOTES), 0.1, startNotes(80)])).toEqual([
      52, 55, 59, 62, 64, 67, 71, 80,
    ]);
  });

  it("steals a released voice before a held one", () => {
    const steps = [startNotes(...EIGHT_NOTES), 0.1, stopNotes(59), 0.1, startNotes(80)];

    expect(listSoundingNotes({ ...SINE, ampEnv: { r: 10 } }, steps)).toEqual([
      48, 52, 55, 62, 64, 67, 71, 80,
    ]);
  });

  it("stops a note that was pressed twice with one release", () => {
    expect(listSoundingNotes(SINE, [startNotes(48, 55), 0.1, startNotes(55), 0.1, stopNotes(55)])).toEqual([
      48,
    ]);
  });

  it("keeps an eight-note chord of the init patch below the limiter", () => {
    expect(measureStereoPeak(renderSteps({}, [startNotes(...EIGHT_NOTES), 5]))).toBeLessThan(0.88);
  });

  it("sounds a note that was released before it was rendered for 50 ms", () => {
    expect(measureLevelDb(renderSteps({}, [startNotes(69), stopNotes(69), 0.1]), 0.01, 0.05)).toBeCloseTo(
      -22,
      0,
    );
  });

  it("drops a note that has not sounded when all notes stop", () => {
    expect(measureStereoPeak(renderSteps({}, [startNotes(69), (synth) => synth.stopAllNotes(), 0.1]))).toBe(
      0,
    );
  });
});

describe.each(["mono", "legato"])("%s mode", (mode) => {
  it("plays only the last note", () => {
    expect(
      listSoundingNotes(createSinePatch(mode), [startNotes(64), 0.1, startNotes(48), 0.1, startNotes(55)]),
    ).toEqual([55]);
  });

  it("returns to the note that is still held", () => {
    expect(
      listSoundingNotes(createSinePatch(mode), [startNotes(64), 0.1, startNotes(48), 0.1, stopNotes(48)]),
    ).toEqual([64]);
  });

  it("keeps the last note in the tail of a released chord", () => {
    const patch = { ...createSinePatch(mode), ampEnv: { r: 10 } };

    expect(listSoundingNotes(patch, [startNotes(48, 55, 64), 0.1, stopNotes(64, 55, 48)])).toEqual([64]);
  });

  it("thins a held chord to its last note when it is selected", () => {
    expect(
      listSoundingNotes(SINE, [startNotes(48, 55, 64), 0.1, switchPatch(createSinePatch(mode))]),
    ).toEqual([64]);
  });

  it("gives a held chord back to poly mode", () => {
    expect(
      listSoundingNotes(createSinePatch(mode), [startNotes(48, 55, 64), 0.1, switchPatch(SINE)]),
    ).toEqual([48, 55, 64]);
  });
});

it.each([
  ["mono", -22],
  ["legato", -34],
])("starts an overlapping note in %s mode at %d dBFS, after a decay to a quarter", (mode, expectedDb) => {
  const patch = { ...createSinePatch(mode), ampEnv: { d: 2, s: 0.25 } };

  expect(
    measureLevelDb(renderSteps(patch, [startNotes(81), 2, startNotes(93), 0.1]), 2.012, 2.03),
  ).toBeCloseTo(expectedDb, 0);
});

describe("glide", () => {
  it.each(["poly", "mono", "legato"])("moves evenly in pitch and arrives on time in %s mode", (mode) => {
    const audio = renderSteps(createSinePatch(mode, 0.4), [
      startNotes(80),
      0.2,
      startNotes(92),
      stopNotes(80),
      1,
    ]);

    expect(measurePitches(audio, [0.3, 0.4, 0.6, 0.9])).toEqual(
      [83, 86, 92, 92].map((pitch) => expect.closeTo(pitch, 0)),
    );
  });

  it.each([
    ["mono", 86],
    ["legato", 92],
  ])("takes a detached note in %s mode to pitch %d in half the glide time", (mode, expectedPitch) => {
    const audio = renderSteps(createSinePatch(mode, 0.4), [
      startNotes(80),
      0.1,
      stopNotes(80),
      0.1,
      startNotes(92),
      1,
    ]);

    expect(measurePitches(audio, [0.4])[0]).toBeCloseTo(expectedPitch, 0);
  });
});

describe("stopping all notes while a stolen voice fades out", () => {
  const LONG_RELEASE = { ...SINE, ampEnv: { r: 10 } };
  const stopAllNotes: Step = (synth) => synth.stopAllNotes();

  it.each([0, 0.002, 0.004])("drops a ninth note that was pressed %d s earlier", (delaySeconds) => {
    const steps = [startNotes(...EIGHT_NOTES), 0.1, startNotes(80), delaySeconds, stopAllNotes];

    expect(listSoundingNotes(LONG_RELEASE, steps)).toEqual([52, 55, 59, 62, 64, 67, 71]);
  });

  it("drops the next note of a mono voice", () => {
    const steps = [startNotes(48), 0.1, startNotes(80), 0.002, stopAllNotes];

    expect(listSoundingNotes({ ...LONG_RELEASE, voice: { mode: "mono" } }, steps)).toEqual([]);
  });

  it("plays the dropped note if it is pressed again during the fade", () => {
    const steps = [startNotes(...EIGHT_NOTES), 0.1, startNotes(80), 0.002, stopAllNotes, startNotes(80)];

    expect(listSoundingNotes(SINE, steps)).toEqual([80]);
  });
});

it.each(["poly", "mono", "legato"])("is silent after all notes stop in %s mode", (mode) => {
  const audio = renderSteps(createSinePatch(mode), [
    startNotes(...EIGHT_NOTES),
    0.1,
    (synth) => synth.stopAllNotes(),
    1,
  ]);

  expect(measureStereoPeak(sliceAudio(audio, 0.7))).toBe(0);
});
