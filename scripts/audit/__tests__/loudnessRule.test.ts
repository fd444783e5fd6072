import { buildTrimmedAbChoice, buildTrimmedMatch, listFailureMessages, SINE } from "./auditBuilders";

describe("the loudness rule", () => {
  it("passes sounds that are 0.7 LU apart", () => {
    const step = buildTrimmedAbChoice("is saw", { gainDb: 0.7 }, SINE);

    expect(listFailureMessages(step, "loudness")).toEqual([]);
  });

  it("fails sounds that are 1.5 LU apart", () => {
    const step = buildTrimmedAbChoice("is saw", { gainDb: 1.5 }, SINE);

    expect(listFailureMessages(step, "loudness")[0]).toMatch(/^B is 1\.\d\d LU from A, at most 1/);
  });

  it("allows a difference when loudness is the subject", () => {
    const step = buildTrimmedAbChoice("more loudness", { gainDb: 6 }, {}, { isLoudnessSubject: true });

    expect(listFailureMessages(step, "loudness")).toEqual([]);
  });

  it("fails a match whose knob changes the loudness", () => {
    const step = buildTrimmedMatch(["filter.cutoffHz"], { filter: { cutoffHz: 500 } });

    const messages = listFailureMessages({ ...step, trim: { gainDb: step.trim.gainDb } }, "loudness");

    expect(messages).toContainEqual(expect.stringContaining("filter.cutoffHz at 218 instead of 500 is"));
  });
});

describe("the course level", () => {
  it("fails two sounds that match each other but are 3 LU too loud", () => {
    const step = buildTrimmedAbChoice("is saw", { gainDb: 3 }, { ...SINE, gainDb: 3 });

    expect(listFailureMessages(step, "trims")).toHaveLength(2);
  });

  it("says to raise a sound that no trim can bring up", () => {
    const step = buildTrimmedAbChoice("is saw", { osc1: { level: 0.2 } }, SINE);

    expect(listFailureMessages(step, "trims")).toEqual([expect.stringContaining("raise the source levels")]);
  });
});
