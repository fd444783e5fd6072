import { describe, expect, it } from "vitest";

import { createSilence } from "../../audio/stereoAudio";
import { applyEdgeFades, applyPan, findGainForLoudness, mixLoop } from "../mixing";

function buildAudio(samples: number[]) {
  return { left: Float32Array.from(samples), right: Float32Array.from(samples), sampleRateHz: 1 };
}

describe("mixLoop", () => {
  it("sums its sources", () => {
    expect([...mixLoop([buildAudio([1, 2]), buildAudio([10, 20])], 2, 1).left]).toEqual([11, 22]);
  });

  it("wraps a tail to the start of the loop", () => {
    expect([...mixLoop([buildAudio([1, 0, 8, 4, 2])], 3, 1).right]).toEqual([5, 2, 8]);
  });
});

describe("applyPan", () => {
  it("moves all the power to the right at a pan of 1", () => {
    const { left, right } = applyPan(buildAudio([1]), 1);

    expect([...left, ...right]).toEqual([0, expect.closeTo(1.414, 3)]);
  });
});

describe("applyEdgeFades", () => {
  it("starts and ends at zero, and leaves the middle unchanged", () => {
    expect([...applyEdgeFades(buildAudio([4, 4, 4, 4, 4, 4]), 2).left]).toEqual([0, 2, 4, 4, 2, 0]);
  });
});

describe("findGainForLoudness", () => {
  it("rejects a silent part", () => {
    expect(() => findGainForLoudness(createSilence(1, 48000), -29)).toThrow("Cannot normalize silent audio");
  });
});
