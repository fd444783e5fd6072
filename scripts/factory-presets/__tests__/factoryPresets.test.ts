import { describe, expect, it } from "vitest";

import { getFactoryPresets } from "@/src/data/factoryPresets";

import { convertGainToDb, measurePeak } from "../../audio/levels";
import { measureLoudnessLufs } from "../../audio/loudness";
import { measureSpeakerLoudnessLufs } from "../../backing/backingFiles";
import { readSequence } from "../../content/readContent";
import { renderLoop } from "../../content/renderLoop";
import { renderNotes } from "../../engine/renderOffline";

const presets = getFactoryPresets().map((preset) => ({
  ...preset,
  audio: renderLoop(preset.params, readSequence(preset.sequenceId)),
}));

describe("factory presets", () => {
  it.each(["id", "name", "description"] as const)("have 32 distinct values of %s", (field) => {
    expect(new Set(presets.map((preset) => preset[field])).size).toBe(32);
  });

  it("are listed by category", () => {
    expect([...new Set(presets.map(({ category }) => category))]).toEqual([
      "bass",
      "lead",
      "pluck",
      "keys",
      "pad",
      "effects",
    ]);
  });

  it("play their sequences within 2 LU of each other", () => {
    const loudnessesLufs = presets.map(({ audio }) => measureLoudnessLufs(audio));

    expect(Math.max(...loudnessesLufs) - Math.min(...loudnessesLufs)).toBeLessThanOrEqual(2);
  });
});

describe.each(presets)("factory preset $id", ({ params, audio }) => {
  function measureNoteLufs(velocity: number) {
    return measureLoudnessLufs(
      renderNotes({ patch: params, seconds: 1, notes: [{ noteNumber: 60, velocity, durationSeconds: 1 }] }),
    );
  }

  it("peaks at or below -1 dBFS", () => {
    const peak = Math.max(measurePeak(audio.left), measurePeak(audio.right));

    expect(convertGainToDb(peak)).toBeLessThanOrEqual(-1);
  });

  it("loses less than 8 LU on a phone speaker", () => {
    expect(measureLoudnessLufs(audio) - measureSpeakerLoudnessLufs(audio)).toBeLessThan(8);
  });

  it("plays a hard note at least 1 LU louder than a soft one", () => {
    expect(measureNoteLufs(1) - measureNoteLufs(0.3)).toBeGreaterThanOrEqual(1);
  });
});
