import { memo } from "react";

import type { Step } from "@/domain/course/steps";
import {
  isTutorialStep,
  reduceLesson,
  type LessonEvent,
  type LessonState,
  type StepVisit,
} from "@/domain/lesson/lessonReducer";
import type { ResultNote } from "@/src/components/player/ResultPanel";
import { StepSwitcher } from "@/src/components/player/StepSwitcher";
import { QuestionView } from "@/src/components/questions/QuestionView";
import { useProfile } from "@/src/hooks/useSession";

import { NarrationStepView } from "./NarrationStepView";
import { TryStepView } from "./TryStepView";

const RETURN_NOTE: ResultNote = {
  icon: "rotate-left",
  text: "This one comes back at the end of the lesson.",
};

type LessonStepProps = {
  step: Step;
  isRetry: boolean;
  willReturn: boolean;
  canSkip: boolean;
  onEvent: (event: LessonEvent) => void;
};

const LessonStep = memo(function LessonStep({
  step,
  isRetry,
  willReturn,
  canSkip,
  onEvent,
}: LessonStepProps) {
  const onContinue = () => onEvent({ type: "continued" });
  const onSkip = canSkip ? () => onEvent({ type: "skippedToQuestions" }) : undefined;

  switch (step.kind) {
    case "narration":
      return <NarrationStepView step={step} onContinue={onContinue} onSkip={onSkip} />;
    case "try":
      return <TryStepView step={step} onContinue={onContinue} onSkip={onSkip} />;
    default:
      return (
        <QuestionView
          step={step}
          overline={isRetry ? "One more listen" : undefined}
          note={willReturn ? RETURN_NOTE : undefined}
          onAnswer={({ isCorrect }) => onEvent({ type: "answered", isCorrect })}
          onContinue={onContinue}
        />
      );
  }
});

type LessonStepsProps = Pick<LessonStepProps, "onEvent"> & { lessonState: LessonState; visit: StepVisit };

/** The step of `visit`, and behind it the step that Continue leads to, once there is one. */
export function LessonSteps({ lessonState, visit, onEvent }: LessonStepsProps) {
  const isProducer = useProfile().experienceLevel === "producer";
  const nextState = reduceLesson(lessonState, { type: "continued" });
  const nextVisit = nextState === lessonState ? null : nextState.visit;

  function renderStep({ steps, position }: LessonState, { step, visitNumber, isRetry }: StepVisit) {
    return (
      <LessonStep
        // Skipping to the questions gives the next visit number to another step.
        key={`${visitNumber}.${step.id}`}
        step={step}
        isRetry={isRetry}
        willReturn={position.retryStepIds.includes(step.id)}
        canSkip={isProducer && !steps.slice(position.stepIndex).every(isTutorialStep)}
        onEvent={onEvent}
      />
    );
  }

  return (
    <StepSwitcher nextStep={nextVisit && renderStep(nextState, nextVisit)}>
      {renderStep(lessonState, visit)}
    </StepSwitcher>
  );
}
