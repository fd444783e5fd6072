import type { ReactNode } from "react";

import type { GradedStep } from "@/domain/course/steps";
import type { AnswerProps } from "@/src/components/player/answers";
import { ResultPanel } from "@/src/components/player/ResultPanel";
import { StepHeading } from "@/src/components/player/StepHeading";
import { StepFooter, StepLayout } from "@/src/components/player/StepLayout";

type ChoiceLayoutProps = Omit<AnswerProps, "onAnswer"> & {
  step: GradedStep;
  /** The name of the right answer: a letter or an option's label. */
  correctName: string;
  /** Null until the question is answered. */
  isCorrect: boolean | null;
  answerButton: ReactNode;
  stickyContent?: ReactNode;
  children: ReactNode;
};

/** After the answer, the explanation takes the place of the caption and the answer button. */
export function ChoiceLayout({
  step,
  overline = "Listen",
  correctName,
  isCorrect,
  answerButton,
  stickyContent,
  children,
  ...resultProps
}: ChoiceLayoutProps) {
  const footer =
    isCorrect === null ? (
      <StepFooter>{answerButton}</StepFooter>
    ) : (
      <ResultPanel
        isCorrect={isCorrect}
        title={isCorrect ? `Yes, it's ${correctName}` : `It was ${correctName}`}
        explanation={step.explanation}
        {...resultProps}
      />
    );

  return (
    <StepLayout
      heading={
        <StepHeading
          step={step}
          overline={overline}
          caption={isCorrect === null ? step.narration : undefined}
        />
      }
      stickyContent={stickyContent}
      footer={footer}
    >
      {children}
    </StepLayout>
  );
}
