import { describe, expect, it } from "vitest";

import { sequenceSchema } from "@/src/data/course/sequenceSchema";

import { listFileIds, readContentFile } from "../../content/readContent";
import { findDissonances, findNotesOutsideScale } from "../harmony";
import { readScore } from "../score";

describe.each(listFileIds("content/sequences", ".json"))("sequence %s", (sequenceId) => {
  const sequence = readContentFile(sequenceSchema, `content/sequences/${sequenceId}.json`);
  const score = readScore(`act${sequence.actId}`);

  it("has the tempo of its backing track", () => {
    expect(sequence.tempoBpm).toBe(score.tempoBpm);
  });

  it("loops a whole number of times in its backing track", () => {
    expect(score.lengthBeats % sequence.lengthBeats).toBe(0);
  });

  it("starts on beat 0", () => {
    expect(sequence.notes[0]?.startBeat).toBe(0);
  });

  it("ends every note within its loop", () => {
    expect(
      sequence.notes.filter((note) => note.startBeat + note.durationBeats > sequence.lengthBeats),
    ).toEqual([]);
  });

  it("stays in the scale of its backing track", () => {
    expect(findNotesOutsideScale(sequence.notes, score.scale)).toEqual([]);
  });

  it("holds no minor second against any bar of its backing track", () => {
    expect(findDissonances(sequence, score)).toEqual([]);
  });
});
