import { statSync } from "node:fs";

import { describe, expect, it } from "vitest";

import { COURSE } from "@/src/data/course/course";

import { listFileIds } from "../../content/readContent";
import { getBackingPath, hashBackingFile, hashScore, readBackingReport } from "../backingFiles";
import { findNotesOutsideScale } from "../harmony";
import { SAMPLE_RATE_HZ } from "../renderBacking";
import { getLoopSeconds, readScore } from "../score";

describe.each(COURSE.acts.map(({ id }) => `act${id}`))("backing track %s", (scoreId) => {
  const score = readScore(scoreId);

  it("has at least 16 bars", () => {
    expect(score.lengthBeats).toBeGreaterThanOrEqual(64);
  });

  it("has drums, bass and harmony", () => {
    expect(new Set(score.parts.map(({ role }) => role))).toEqual(new Set(["drums", "bass", "harmony"]));
  });

  it("stays in its scale", () => {
    const pitchedNotes = score.parts.filter(({ role }) => role !== "drums").flatMap(({ notes }) => notes);

    expect(findNotesOutsideScale(pitchedNotes, score.scale)).toEqual([]);
  });

  it("is within 1 LU of -29 LUFS", () => {
    expect(Math.abs(readBackingReport(scoreId).loudnessLufs + 29)).toBeLessThan(1);
  });

  it("is quieter without its bass", () => {
    const differenceLu =
      readBackingReport(scoreId).loudnessLufs - readBackingReport(`${scoreId}-no-bass`).loudnessLufs;

    expect(differenceLu).toBeGreaterThan(1);
  });

  describe.each([scoreId, `${scoreId}-no-bass`])("%s.mp3", (backingId) => {
    const report = readBackingReport(backingId);

    it("was generated from the current score by npm run generate:backing", () => {
      expect(report).toMatchObject({ sourceHash: hashScore(score), audioHash: hashBackingFile(backingId) });
    });

    it("decodes to the length of the loop, to the nearest sample", () => {
      expect(report.frameCount).toBe(Math.round(getLoopSeconds(score) * SAMPLE_RATE_HZ));
    });

    it("steps by less than -50 dBFS at the loop point", () => {
      expect(report.loopStepDb).toBeLessThan(-50);
    });

    it("loses less than 8 LU on a phone speaker", () => {
      expect(report.loudnessLufs - report.speakerLoudnessLufs).toBeLessThan(8);
    });
  });
});

it("keeps all backing audio within 10 MB", () => {
  const sizes = listFileIds("assets/backing", ".mp3").map(
    (backingId) => statSync(getBackingPath(backingId)).size,
  );

  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(10_000_000);
});
