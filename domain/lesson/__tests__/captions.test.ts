import { findSpokenLength } from "../captions";

const CAPTION = "Set it to 1.5 kHz. Hear the buzz? Now turn it down.";

it.each([
  [0, "Set it to 1.5 kHz."],
  [0.5, "Set it to 1.5 kHz. Hear the buzz?"],
  [1, CAPTION],
])("includes the whole sentence that is spoken at fraction %d", (fraction, expectedText) => {
  expect(CAPTION.slice(0, findSpokenLength(CAPTION, fraction))).toBe(expectedText);
});
