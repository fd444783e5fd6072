import * as fc from "fast-check";

import { createUniquePresetName, findPresetNameError, getPresetNameKey } from "../presetNames";

const KEYBOARD_EMOJI = "\u{1F3B9}";

it.each([
  { behavior: "keeps a free name", name: "Pad", otherNames: ["Bass"], expectedName: "Pad" },
  { behavior: "trims", name: "  Pad ", otherNames: [], expectedName: "Pad" },
  { behavior: "replaces a pasted line break", name: "Big\r\nPad", otherNames: [], expectedName: "Big Pad" },
  { behavior: "appends 2 to a duplicate", name: "Pad", otherNames: ["Pad"], expectedName: "Pad 2" },
  { behavior: "counts up", name: "Pad", otherNames: ["Pad", "Pad 2"], expectedName: "Pad 3" },
  { behavior: "counts a suffix up", name: "Pad 2", otherNames: ["Pad", "Pad 2"], expectedName: "Pad 3" },
  { behavior: "keeps a model number", name: "TB 303", otherNames: ["TB 303"], expectedName: "TB 303 2" },
  { behavior: "ignores case", name: "PAD", otherNames: ["pad"], expectedName: "PAD 2" },
  { behavior: "composes accents", name: "Cafe\u0301", otherNames: ["Café"], expectedName: "Café 2" },
  { behavior: "numbers right-to-left text", name: "צליל", otherNames: ["צליל"], expectedName: "צליל 2" },
])("$behavior", ({ name, otherNames, expectedName }) => {
  expect(createUniquePresetName(name, otherNames)).toBe(expectedName);
});

it.each(["a", KEYBOARD_EMOJI])("shortens 40 times %s so that the suffix fits", (character) => {
  const name = character.repeat(40);

  expect(createUniquePresetName(name, [name])).toBe(`${character.repeat(38)} 2`);
});

it.each([
  { description: "only spaces", name: "   ", expectedError: "empty" },
  { description: "only invisible characters", name: "\u200b\u200f", expectedError: "empty" },
  { description: "41 characters", name: "a".repeat(41), expectedError: "tooLong" },
  { description: "40 characters between spaces", name: ` ${"a".repeat(40)} `, expectedError: null },
  { description: "40 emoji", name: KEYBOARD_EMOJI.repeat(40), expectedError: null },
])("finds the error $expectedError in a name of $description", ({ name, expectedError }) => {
  expect(findPresetNameError(name)).toBe(expectedError);
});

it("gives any valid name a valid, distinct form each time it is saved", () => {
  const nameArbitrary = fc
    .string({ unit: "grapheme", maxLength: 40, size: "max" })
    .filter((name) => !findPresetNameError(name));

  const property = fc.property(nameArbitrary, (name) => {
    const names: string[] = [];
    while (names.length < 11) names.push(createUniquePresetName(name, names));

    expect(names.filter(findPresetNameError)).toEqual([]);
    expect(new Set(names.map(getPresetNameKey)).size).toBe(11);
  });
  fc.assert(property, { seed: 1 });
});
