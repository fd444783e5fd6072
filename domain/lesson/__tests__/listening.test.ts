import { buildSequence } from "@/test/builders/steps";

import { calculateListeningSeconds, calculateSwitchDelaySeconds } from "../listening";

it("counts a sound as heard one second into its first note", () => {
  expect(calculateListeningSeconds(buildSequence([0]), 0)).toBeCloseTo(1);
});

it("does not count a rest as listening, on any loop of the sequence", () => {
  expect(calculateListeningSeconds(buildSequence([0]), 9)).toBeCloseTo(4);
});

it("counts a note that began a moment before the position was read", () => {
  expect(calculateListeningSeconds(buildSequence([0]), 4.05)).toBeCloseTo(0.95);
});

it("switches sounds just before a note starts", () => {
  expect(calculateSwitchDelaySeconds(buildSequence(), 1)).toBeCloseTo(1.38);
});

it("plays the rest after a note before it switches", () => {
  expect(calculateSwitchDelaySeconds(buildSequence([0, 1]), 1)).toBeCloseTo(2.88);
});

it("stays on a sound for autoplaySeconds", () => {
  expect(calculateSwitchDelaySeconds(buildSequence(), 1, 4.9)).toBeCloseTo(3.88);
});
