import { createPatch } from "../../synth/patch";
import { applyLoudnessTrim } from "../loudnessTrim";

function getGainDb(overrides, trim) {
  return applyLoudnessTrim(createPatch(overrides), trim).gainDb;
}

it("replaces the patch's gain", () => {
  expect(getGainDb({ gainDb: 5 }, { gainDb: -3 })).toBe(-3);
});

it("interpolates a knob's curve", () => {
  expect(getGainDb({ sub: { level: 0.75 } }, { gainDb: 1, curves: { "sub.level": [0, -2, -6] } })).toBe(-3);
});

it("adds the entries of a choice and a switch", () => {
  const trim = { gainDb: 0, curves: { "filter.type": [0, 4, 9], hardSync: [0, -1] } };

  expect(getGainDb({ filter: { type: "hp" }, hardSync: true }, trim)).toBe(3);
});

it("stays within the range of gainDb", () => {
  expect(getGainDb({}, { gainDb: 10, curves: { "sub.level": [8, 0] } })).toBe(12);
});

describe("a trim with a second origin at the start", () => {
  const TRIM = {
    gainDb: -8,
    curves: { fm: [2, 0], ring: [2, 0] },
    origin: { fm: 1, ring: 1 },
    startTrim: { gainDb: 0, curves: { fm: [0, -6], ring: [0, -6] }, origin: { fm: 0, ring: 0 } },
  };

  it.each([
    ["the target's curves while one control differs from the target", { fm: 0.5, ring: 1 }, -7],
    ["the start's gain at the start", { fm: 0, ring: 0 }, 0],
    ["the start's curves while one control differs from the start", { fm: 0.5, ring: 0 }, -3],
    ["the nearer origin more", { fm: 0.25, ring: 0.25 }, -3.5],
  ])("follows %s", (_, overrides, expectedDb) => {
    expect(getGainDb(overrides, TRIM)).toBeCloseTo(expectedDb);
  });
});
