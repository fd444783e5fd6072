import type { AbChoiceStep } from "../course/steps";
import type { RandomSource } from "../random";

/** Returns the step as it is asked: its sounds in random order, and their letters in the explanation. */
export function shuffleAbChoice(step: AbChoiceStep, random: RandomSource): AbChoiceStep {
  const [correct, other] = random() < 0.5 ? (["A", "B"] as const) : (["B", "A"] as const);
  const isSwapped = correct !== step.correct;
  return {
    ...step,
    correct,
    patchA: isSwapped ? step.patchB : step.patchA,
    patchB: isSwapped ? step.patchA : step.patchB,
    explanation: step.explanation.replaceAll("{correct}", correct).replaceAll("{other}", other),
  };
}
