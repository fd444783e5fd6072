import { buildSequence } from "@/test/builders/steps";

import { calculateListeningSeconds, calculateTurnSeconds } from "../listening";

it("counts a sound as heard one second into its first note", () => {
  expect(calculateListeningSeconds(buildSequence([0]), 0)).toBe(1);
});

it("does not count a rest as listening, on any loop of the sequence", () => {
  expect(calculateListeningSeconds(buildSequence([0]), 9)).toBeCloseTo(4);
});

it("counts a note that began a moment before the position was read", () => {
  expect(calculateListeningSeconds(buildSequence([0]), 4.05)).toBeCloseTo(0.95);
});

it("ends a turn just before a note starts", () => {
  expect(calculateTurnSeconds(buildSequence(), 0)).toBeCloseTo(1.88);
});

it("includes the rest after a note in its turn", () => {
  expect(calculateTurnSeconds(buildSequence([0, 1]), 0)).toBeCloseTo(3.88);
});

it("lengthens a turn to minSeconds", () => {
  expect(calculateTurnSeconds(buildSequence(), 0, 4.9)).toBeCloseTo(4.88);
});
