import { buildAbChoiceStep } from "@/test/builders/steps";

import { shuffleAbChoice } from "../abChoice";

it("puts the correct sound first for a low random number", () => {
  expect(shuffleAbChoice(buildAbChoiceStep(), () => 0.2)).toMatchObject({
    correct: "A",
    patchA: { filter: { cutoffHz: 5000 } },
    explanation: "A buzzes more than B.",
  });
});

it("swaps the sounds, the answer and the explanation's letters for a high random number", () => {
  expect(shuffleAbChoice(buildAbChoiceStep(), () => 0.7)).toMatchObject({
    correct: "B",
    patchB: { filter: { cutoffHz: 5000 } },
    explanation: "B buzzes more than A.",
  });
});
