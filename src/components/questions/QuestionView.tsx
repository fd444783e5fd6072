import type { GradedStep } from "@/domain/course/steps";
import { PatchChallenge } from "@/src/components/challenge/PatchChallenge";
import type { AnswerProps } from "@/src/components/player/answers";

import { AbChoiceQuestion } from "./AbChoiceQuestion";
import { IdentifyQuestion } from "./IdentifyQuestion";

type QuestionViewProps = AnswerProps & {
  step: GradedStep;
  /** Ends a patch match at its first failed try. */
  isSingleTry?: boolean;
};

/** Plays, asks and explains any graded step, inside a `PlayerFrame`. */
export function QuestionView({ step, isSingleTry, ...answerProps }: QuestionViewProps) {
  switch (step.kind) {
    case "abChoice":
      return <AbChoiceQuestion step={step} {...answerProps} />;
    case "identifyEffect":
      return <IdentifyQuestion step={step} {...answerProps} />;
    case "patchMatch":
      return <PatchChallenge step={step} isSingleTry={isSingleTry} {...answerProps} />;
  }
}
