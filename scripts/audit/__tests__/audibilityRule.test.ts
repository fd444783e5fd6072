import {
  buildHeldNote,
  buildRoute,
  buildTrimmedAbChoice,
  buildTrimmedIdentify,
  listFailureMessages,
  SINE,
} from "./auditBuilders";

function buildTremolo(rateHz) {
  return { lfo: { rateHz }, ...buildRoute("lfo", "amp.level", 0.8) };
}

it("passes cutoffs that are an octave apart", () => {
  const step = buildTrimmedAbChoice(
    "more brightness",
    { filter: { cutoffHz: 2000 } },
    { filter: { cutoffHz: 1000 } },
  );

  expect(listFailureMessages(step, "audibility")).toEqual([]);
});

it("fails cutoffs that are 10% apart, with the figure", () => {
  const step = buildTrimmedAbChoice(
    "more brightness",
    { filter: { cutoffHz: 1100 } },
    { filter: { cutoffHz: 1000 } },
  );

  expect(listFailureMessages(step, "audibility")[0]).toMatch(/differs by 1\.\d\d dB at \d+ Hz .*, needs 3/);
});

it("fails a low layer that only the phone speaker loses", () => {
  const lowLayer = { ...SINE, osc2: { wavetable: "sine", semitone: -24, level: 0.5 } };
  const step = buildTrimmedAbChoice("is layered", lowLayer, SINE);

  expect(listFailureMessages(step, "audibility")[0]).toContain("(phone speaker)");
});

it("fails 4 dB, which is less than the chance variation of a random LFO", () => {
  const randomSteps = {
    ...SINE,
    lfo: { shape: "sampleAndHold", rateHz: 8 },
    ...buildRoute("lfo", "amp.level", 0.9),
  };
  const step = buildTrimmedAbChoice("more loudness", { ...randomSteps, gainDb: 4 }, randomSteps);

  expect(listFailureMessages(step, "audibility")).toHaveLength(1);
});

it("passes the same 4 dB on a sound that has no chance variation", () => {
  const step = buildTrimmedAbChoice("more loudness", { ...SINE, gainDb: 4 }, SINE);

  expect(listFailureMessages(step, "audibility")).toEqual([]);
});

it("passes rates with a ratio of 1.4", () => {
  const step = buildTrimmedAbChoice("more lfoRate", buildTremolo(7), buildTremolo(5));

  expect(listFailureMessages(step, "audibility")).toEqual([]);
});

it("fails rates with a ratio of 1.2, although their bands differ", () => {
  const step = buildTrimmedAbChoice("more lfoRate", buildTremolo(6), buildTremolo(5));

  expect(listFailureMessages(step, "audibility")[0]).toMatch(/a ratio of 1\.2\d, needs 1\.3/);
});

it("applies the ratio to options that differ only in a rate", () => {
  const step = buildTrimmedIdentify({ "lfo.rateHz=6": buildTremolo(6), "lfo.rateHz=5": buildTremolo(5) });

  expect(listFailureMessages(step, "audibility")[0]).toMatch(/a ratio of 1\.2\d, needs 1\.3/);
});

it("fails a glide that the sequence never plays", () => {
  const buildGlide = (glideSeconds) => ({ voice: { mode: "legato", glideSeconds } });
  const step = buildTrimmedAbChoice("more glideTime", buildGlide(0.5), buildGlide(0), {
    sequence: buildHeldNote(),
  });

  expect(listFailureMessages(step, "audibility")[0]).toContain("differs by 0.00 dB");
});

it("fails a named effect that is too faint to tell from the dry sound", () => {
  const step = buildTrimmedIdentify({
    phaser: { fx: { phaser: { on: true, mix: 0.03 } } },
    reverb: { fx: { reverb: { on: true, mix: 0.6 } } },
  });

  expect(listFailureMessages(step, "audibility")).toEqual([
    expect.stringContaining("phaser against the dry sound"),
  ]);
});
