import { describe, expect, it } from "vitest";

import { applySwing, parseNoteName, parsePattern } from "../notation";

describe("parseNoteName", () => {
  it.each([
    ["C4", 60],
    ["F#3", 54],
    ["Bb1", 34],
  ])("reads %s as note %i", (noteName, expectedNoteNumber) => {
    expect(parseNoteName(noteName)).toBe(expectedNoteNumber);
  });

  it("rejects a name with no octave", () => {
    expect(() => parseNoteName("C")).toThrow('noteName must have the form C4, F#3 or Bb1, got "C"');
  });
});

describe("parsePattern", () => {
  it("reads the start, length, pitch and accent of each note", () => {
    expect(parsePattern("X--- ..o. .... .... | C3 G3")).toEqual([
      { startBeat: 0, durationBeats: 1, noteNumber: 48, velocity: 1 },
      { startBeat: 1.5, durationBeats: 0.25, noteNumber: 55, velocity: 0.4 },
    ]);
  });

  it("repeats a single chord on every start", () => {
    const notes = parsePattern("x... x... .... .... | E4+G4");

    expect(notes.map((note) => note.noteNumber)).toEqual([64, 67, 64, 67]);
  });

  it("plays the default note when the pattern names none", () => {
    expect(parsePattern("X... .... .... ....", "A1")).toMatchObject([{ noteNumber: 33 }]);
  });

  it("rejects a bar of 15 steps", () => {
    expect(() => parsePattern("X... .... .... ... | C4")).toThrow("pattern must have 16 steps");
  });

  it("rejects a hold that follows a rest", () => {
    expect(() => parsePattern("X.-- .... .... .... | C4")).toThrow(
      "pattern must have 16 steps of notes and rests",
    );
  });

  it("rejects two pitches for three starts", () => {
    expect(() => parsePattern("X.x. x... .... .... | C4 D4")).toThrow("pitch count that divides 3");
  });
});

describe("applySwing", () => {
  it("delays only the second and fourth step of a beat", () => {
    const notes = parsePattern("xxxx .... .... ....", "C4");

    expect(notes.map((note) => applySwing(note, 0.125).startBeat)).toEqual([0, 0.375, 0.5, 0.875]);
  });
});
