import { buildTrimmedAbChoice, buildTrimmedIdentify, listFailureMessages, SINE } from "./auditBuilders";

const DARK = { filter: { cutoffHz: 800 } };
const DELAY = { fx: { delay: { on: true } } };
const REVERB = { fx: { reverb: { on: true } } };

describe("an A/B question", () => {
  it("passes when the audio ranks the correct sound higher", () => {
    const step = buildTrimmedAbChoice("more brightness", {}, DARK);

    expect(listFailureMessages(step, "answer")).toEqual([]);
  });

  it("fails with both figures when the darker sound is called brighter", () => {
    const step = buildTrimmedAbChoice("more brightness", DARK, {});

    expect(listFailureMessages(step, "answer")[0]).toMatch(
      /must be true of A: brightness is \d+ against \d+ Hz/,
    );
  });

  it("fails when the ranking holds at full range but not on the phone speaker", () => {
    const step = buildTrimmedAbChoice("more weight", { sub: { level: 1 } }, {});

    expect(listFailureMessages(step, "answer")).toEqual([expect.stringContaining("must be true of A")]);
  });

  it("fails a control comparison that the audio does not follow", () => {
    const step = buildTrimmedAbChoice("more lfo.rateHz", { lfo: { rateHz: 8 } }, { lfo: { rateHz: 2 } });

    expect(listFailureMessages(step, "answer")[0]).toContain("lfoRate is 0 against 0 Hz");
  });

  it("compares detune by its size", () => {
    const step = buildTrimmedAbChoice(
      "more osc2.detuneCents",
      { osc2: { level: 0.8, detuneCents: -30 } },
      { osc2: { level: 0.8, detuneCents: 10 } },
    );

    expect(listFailureMessages(step, "answer")).toEqual([]);
  });

  it("fails when the name fits both sounds", () => {
    const step = buildTrimmedAbChoice("is saw", {}, DARK);

    expect(listFailureMessages(step, "answer")).toEqual([
      '"is saw" must be false of the wrong sound: the patch is saw',
    ]);
  });

  it("fails when one of two joined claims is false", () => {
    const step = buildTrimmedAbChoice("saw and not lowPass", DARK, SINE);

    expect(listFailureMessages(step, "answer")[0]).toContain("the patch is saw; the patch is lowPass");
  });

  it("lists the measures when it gets an unknown one", () => {
    const step = buildTrimmedAbChoice("more sparkle", {}, DARK);

    expect(listFailureMessages(step, "answer")[0]).toContain(
      '"sparkle" is not a control id or one of the measures: brightness,',
    );
  });
});

describe("an identify question", () => {
  it("passes when each option names its own patch", () => {
    const step = buildTrimmedIdentify({ reverb: REVERB, delay: DELAY, dry: {} });

    expect(listFailureMessages(step, "answer")).toEqual([]);
  });

  it("fails when the hidden sound is not the correct option", () => {
    const step = buildTrimmedIdentify({ reverb: DELAY, dry: {} });

    expect(listFailureMessages(step, "answer")).toEqual([
      '"reverb" must be true of the hidden sound: the patch is not reverb',
    ]);
  });

  it("fails when a wrong option also describes the hidden sound", () => {
    const step = buildTrimmedIdentify({ reverb: { fx: { ...REVERB.fx, ...DELAY.fx } }, delay: DELAY });

    expect(listFailureMessages(step, "answer")).toEqual([
      '"delay" must be false of the hidden sound: the patch is delay',
    ]);
  });

  it("compares each option with the reference sound", () => {
    const step = buildTrimmedIdentify(
      { "more attackTime": { ampEnv: { a: 0.5 } }, "changed ampEnv.r": { ampEnv: { r: 1 } } },
      {},
    );

    expect(listFailureMessages(step, "answer")).toEqual([]);
  });

  it("fails a comparison that has no reference sound", () => {
    const step = buildTrimmedIdentify({ "changed ampEnv.a": { ampEnv: { a: 0.5 } }, sine: SINE });

    expect(listFailureMessages(step, "answer")).toEqual([
      '"changed ampEnv.a" compares two sounds, so the step needs a patchB',
    ]);
  });
});
