import { EFFECTS } from "@/domain/synth/patchParams";
import { measureRms } from "@/scripts/audio/levels";
import { sliceAudio } from "@/scripts/audio/stereoAudio";

import {
  A6,
  NOISE,
  startNotes,
  stopNotes,
  renderNote,
  renderSpectrum,
  renderSteps,
  SINE,
  switchPatch,
} from "./support/renderNote";
import { analyzeSpectrum, measureBandDb, measureHarmonics, measureTimbreChangeDb } from "./support/spectrum";
import {
  calculateErrorPercent,
  listOnsetFrames,
  listOnsetSeconds,
  measureLargestDifference,
  measureLevelDb,
  measureStereoPeak,
  subtractAudio,
} from "./support/waveform";

const BLIP = { ...SINE, ampEnv: { a: 0, r: 0 } };
const ECHO_AND_HALL = { delay: { on: true, feedback: 0.9 }, reverb: { on: true, decaySeconds: 10 } };

function resetEffects(synth) {
  synth.resetEffects();
}

describe.each(EFFECTS)("%s", (effect) => {
  it("changes the level of a mono sum by more than 3 dB at its default settings", () => {
    const pluck = { ...SINE, ampEnv: { d: 3, s: 0 } };
    const [dry, wet] = [false, true].map((on) =>
      renderNote({ ...pluck, fx: { [effect]: { on } } }, { noteNumber: 83, holdSeconds: 2, seconds: 2.3 }),
    );

    const changesDb = Array.from({ length: 45 }, (_, index) => {
      const [dryDb, wetDb] = [dry, wet].map((audio) =>
        Math.max(measureLevelDb(audio, index / 20, (index + 1) / 20), -70),
      );
      return Math.abs(wetDb - dryDb);
    });

    expect(Math.max(...changesDb)).toBeGreaterThan(3);
  });

  it("leaves the sound alone at a mix of 0", () => {
    const spectrum = renderSpectrum({ fx: { [effect]: { on: true, mix: 0 } } });

    expect(measureTimbreChangeDb(renderSpectrum({}), spectrum)).toBeLessThan(0.01);
  });

  it("leaves the sound alone while it is off", () => {
    expect(measureLargestDifference(renderNote({ fx: { [effect]: { mix: 1 } } }), renderNote({}))).toBe(0);
  });
});

it.each(["chorus", "phaser", "delay", "reverb"])("gives %s different left and right channels", (effect) => {
  const audio = renderNote({ fx: { [effect]: { on: true } } }, { seconds: 3 });

  expect(measureRms(audio.left.map((sample, index) => sample - audio.right[index]))).toBeGreaterThan(0.01);
});

describe("distortion", () => {
  it("takes a sine steadily toward a square as the drive rises", () => {
    const thirdHarmonics = [0, 0.25, 0.5, 1].map(
      (drive) =>
        measureHarmonics(
          renderSpectrum({ ...SINE, fx: { distortion: { on: true, mix: 1, drive } } }),
          220,
          3,
        )[2],
    );

    expect(thirdHarmonics).toEqual([0.03, 0.14, 0.26, 0.33]);
  });

  it.each([0, 0.5, 1])("keeps a note within 2 dB of its level at a drive of %d", (drive) => {
    const audio = renderNote({ fx: { distortion: { on: true, mix: 1, drive } } });

    expect(Math.abs(measureLevelDb(audio, 0.1) + 22)).toBeLessThan(2);
  });

  it("comes before the patch gain, which therefore changes only the level", () => {
    const renderLevelDb = (gainDb) =>
      measureLevelDb(renderNote({ gainDb, fx: { distortion: { on: true, mix: 1 } } }));

    expect(renderLevelDb(6) - renderLevelDb(-12)).toBeCloseTo(18, 2);
  });
});

describe.each(["chorus", "phaser"])("%s sweep", (effect) => {
  /** Returns how much a held note differs from itself `lagSeconds` later. */
  function measureChangeDb(rateHz: number, lagSeconds: number): number {
    const audio = renderNote(
      { osc1: { wavetable: "triangle" }, fx: { [effect]: { on: true, mix: 1, rateHz } } },
      { seconds: 4 },
    );
    return measureLevelDb(subtractAudio(sliceAudio(audio, 0.5, 1.5), sliceAudio(audio, 0.5 + lagSeconds)));
  }

  it.each([0.5, 5])("repeats once a cycle, and not twice, at %d Hz", (rateHz) => {
    expect(measureChangeDb(rateHz, 0.5 / rateHz) - measureChangeDb(rateHz, 1 / rateHz)).toBeGreaterThan(30);
  });
});

describe("delay", () => {
  function renderEchoes(delay, sampleRateHz = 48000) {
    const patch = { ...BLIP, fx: { delay: { on: true, mix: 1, ...delay } } };
    return renderNote(patch, { noteNumber: 81, holdSeconds: 0.005, seconds: 1.2, sampleRateHz });
  }

  it.each([
    [0.02, 48000],
    [0.3, 16000],
    [1, 48000],
    [1, 96000],
  ])("echoes within 5 percent of %d s at a sample rate of %d Hz", (timeSeconds, sampleRateHz) => {
    const [noteFrame, echoFrame] = listOnsetFrames(renderEchoes({ timeSeconds }, sampleRateHz));

    expect(calculateErrorPercent((echoFrame - noteFrame) / sampleRateHz, timeSeconds)).toBeLessThan(5);
  });

  it("echoes once without feedback", () => {
    expect(listOnsetSeconds(renderEchoes({ feedback: 0 }))).toEqual([0, 0.3]);
  });

  it("makes each echo 6 dB quieter at a feedback of half", () => {
    const audio = renderEchoes({ feedback: 0.5 });

    const levelsDb = [0.6, 0.9].map(
      (seconds) => measureLevelDb(audio, seconds, seconds + 0.1) - measureLevelDb(audio, 0.3, 0.4),
    );

    expect(levelsDb.map(Math.round)).toEqual([-6, -12]);
  });
});

describe.each([0.3, 2, 10])("reverb of %d s", (decaySeconds) => {
  function renderHall() {
    const fx = { reverb: { on: true, mix: 1, decaySeconds } };
    return renderNote(
      { ...NOISE, filter: { cutoffHz: 1000 }, ampEnv: { r: 0 }, fx },
      { holdSeconds: 4, seconds: 4.2 + decaySeconds },
    );
  }

  it("decays by 60 dB within 10% of that time", () => {
    const audio = renderHall();

    const [earlyDb, lateDb] = [4.1, 4.1 + decaySeconds / 2].map((start) =>
      measureLevelDb(audio, start, start + decaySeconds / 4),
    );

    expect(calculateErrorPercent(2 * (earlyDb - lateDb), 60)).toBeLessThan(10);
  });

  it("sums to mono 3 dB below the dry level, as two uncorrelated channels do", () => {
    const dryDb = measureLevelDb(renderNote({ ...NOISE, filter: { cutoffHz: 1000 } }));

    expect(Math.abs(measureLevelDb(renderHall(), 3, 4) - dryDb + 3)).toBeLessThan(1);
  });
});

describe("switching from sound A to sound B", () => {
  const PLAY_A = [startNotes(A6), 0.5, stopNotes(A6), 0.2];

  it("lets the tails ring on without a reset", () => {
    const audio = renderSteps({ fx: ECHO_AND_HALL }, [
      ...PLAY_A,
      switchPatch({ ...SINE, fx: ECHO_AND_HALL }),
      1,
    ]);

    expect(measureLevelDb(audio, 0.73)).toBeGreaterThan(-45);
  });

  it("leaks no tail 30 ms after a reset", () => {
    const steps = [...PLAY_A, switchPatch({ ...SINE, fx: ECHO_AND_HALL }), resetEffects, 2];

    expect(measureStereoPeak(sliceAudio(renderSteps({ fx: ECHO_AND_HALL }, steps), 0.73))).toBeLessThan(1e-5);
  });

  it("leaves none of A's harmonics in the echoes of a note held across the switch", () => {
    const steps = [startNotes(57), 0.5, switchPatch({ ...SINE, fx: ECHO_AND_HALL }), resetEffects, 0.75];

    const spectrum = analyzeSpectrum(renderSteps({ fx: ECHO_AND_HALL }, steps));

    expect(measureBandDb(spectrum, 1000, 20000)).toBeLessThan(-80);
  });

  it("echoes B's notes after a reset", () => {
    const patch = { ...BLIP, fx: { delay: { on: true, feedback: 0 } } };
    const blip = [startNotes(A6), 0.01, stopNotes(A6), 0.09];

    expect(listOnsetSeconds(renderSteps(patch, [...blip, resetEffects, 0.1, ...blip, 1]))).toEqual([
      0, 0.2, 0.5,
    ]);
  });

  it("does not replay old tails when the effects come back on", () => {
    const steps = [...PLAY_A, switchPatch({}), 0.05, switchPatch({ fx: ECHO_AND_HALL }), 2];

    expect(measureStereoPeak(sliceAudio(renderSteps({ fx: ECHO_AND_HALL }, steps), 0.73))).toBeLessThan(1e-5);
  });
});
