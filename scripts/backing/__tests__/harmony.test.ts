import { describe, expect, it } from "vitest";

import { findDissonances, findNotesOutsideScale } from "../harmony";
import { parsePattern } from "../notation";
import type { Part } from "../score";

function buildSequence(pattern: string) {
  return { tempoBpm: 120, lengthBeats: 4, notes: parsePattern(pattern) };
}

function buildScoreWithE4InBar2(role: Part["role"] = "harmony") {
  const notes = [{ startBeat: 4, durationBeats: 4, noteNumber: 64, velocity: 1 }];
  return { lengthBeats: 8, parts: [{ instrument: "organ", role, loudnessLu: 0, pan: 0, layers: [], notes }] };
}

describe("findDissonances", () => {
  it("reports a minor ninth that is held in a later loop of the sequence", () => {
    const sequence = buildSequence("X--- .... .... .... | F5");

    expect(findDissonances(sequence, buildScoreWithE4InBar2())).toEqual([
      "bar 2: note 77 against organ note 64",
    ]);
  });

  it("accepts a passing tone", () => {
    const sequence = buildSequence("X-.. .... .... .... | F4");

    expect(findDissonances(sequence, buildScoreWithE4InBar2())).toEqual([]);
  });

  it("ignores the pitch of drums", () => {
    const sequence = buildSequence("X--- .... .... .... | F4");

    expect(findDissonances(sequence, buildScoreWithE4InBar2("drums"))).toEqual([]);
  });
});

describe("findNotesOutsideScale", () => {
  it("returns the notes that the scale lacks in every octave", () => {
    const notes = parsePattern("x.x. x... .... .... | C2 F#4 Eb6");

    expect(findNotesOutsideScale(notes, ["C", "Eb", "G"])).toMatchObject([{ noteNumber: 66 }]);
  });
});
