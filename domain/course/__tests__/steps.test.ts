import { isPatchChallenge, isQuestion } from "../steps";

it.each([
  ["narration", [], false],
  ["try", ["fm"], false],
  ["abChoice", ["fm", "ring"], true],
  ["identifyEffect", ["fm"], true],
  ["patchMatch", ["fm"], true],
  ["patchMatch", ["fm", "ring"], false],
])("isQuestion of a %s step on %j is %s", (kind, controls, expected) => {
  expect(isQuestion({ kind, controls })).toBe(expected);
});

it("counts a patch match with two controls as a patch challenge", () => {
  expect(isPatchChallenge({ kind: "patchMatch", controls: ["fm", "ring"] })).toBe(true);
});
