import {
  isTutorialStep,
  type LessonEvent,
  type LessonState,
  type StepVisit,
} from "@/domain/lesson/lessonReducer";
import type { ResultNote } from "@/src/components/player/ResultPanel";
import { QuestionView } from "@/src/components/questions/QuestionView";
import { useProfile } from "@/src/hooks/useSession";

import { NarrationStepView } from "./NarrationStepView";
import { TryStepView } from "./TryStepView";

const RETURN_NOTE: ResultNote = {
  icon: "rotate-left",
  text: "This one comes back at the end of the lesson.",
};

type LessonStepProps = { lessonState: LessonState; visit: StepVisit; onEvent: (event: LessonEvent) => void };

export function LessonStep({
  lessonState: { steps, position },
  visit: { step, isRetry },
  onEvent,
}: LessonStepProps) {
  const isProducer = useProfile().experienceLevel === "producer";
  const hasQuestionsLeft = !steps.slice(position.stepIndex).every(isTutorialStep);
  const onContinue = () => onEvent({ type: "continued" });
  const onSkip = isProducer && hasQuestionsLeft ? () => onEvent({ type: "skippedToQuestions" }) : undefined;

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
          note={position.retryStepIds.includes(step.id) ? RETURN_NOTE : undefined}
          onAnswer={({ isCorrect }) => onEvent({ type: "answered", isCorrect })}
          onContinue={onContinue}
        />
      );
  }
}
