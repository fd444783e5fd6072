import { useMemo, useState } from "react";

import { HeartCounter } from "@/src/components/player/HeartCounter";
import { PlayerFrame } from "@/src/components/player/PlayerFrame";
import { QuestionView } from "@/src/components/questions/QuestionView";
import { getModule } from "@/src/data/course/course";
import { loadQuestion } from "@/src/data/course/loadContent";
import { useDueReviewStepIds, useProgressActions } from "@/src/hooks/useProgress";
import { useQuestionRun } from "@/src/hooks/useQuestionRun";
import { useToday } from "@/src/hooks/useTime";

import { getModulePalette } from "./ModuleThumbnail";
import { ReviewSummary } from "./ReviewSummary";
import { describeReviewOutcome, type ReviewOutcome } from "./reviewText";
import { useExitAction, type ExitAction } from "./useExitAction";

/** A review takes a few minutes, however many questions are due. */
const MAX_QUESTION_COUNT = 10;

/** Each answer is stored at once, so leaving needs no confirmation. */
function ReviewPlayer(summaryProps: { exitAction: ExitAction; onRestart: () => void }) {
  const { answerReview } = useProgressActions();
  const today = useToday();
  const [stepIds] = useState(useDueReviewStepIds().slice(0, MAX_QUESTION_COUNT));
  const { question: stepId, ...run } = useQuestionRun(stepIds);
  const question = useMemo(() => (stepId === undefined ? null : loadQuestion(stepId)), [stepId]);
  const [outcomesByStepId, setOutcomesByStepId] = useState<Record<string, ReviewOutcome>>({});

  if (!question)
    return (
      <ReviewSummary answers={run.answers} outcomes={Object.values(outcomesByStepId)} {...summaryProps} />
    );
  const { lesson, step } = question;
  const outcome = outcomesByStepId[step.id];

  async function saveAnswer(isCorrect: boolean) {
    run.addAnswer(isCorrect);
    const savedOutcome = await answerReview({ stepId: step.id, isCorrect });
    if (savedOutcome) setOutcomesByStepId((outcomes) => ({ ...outcomes, [step.id]: savedOutcome }));
  }

  return (
    <PlayerFrame
      palette={getModulePalette(lesson.moduleId)}
      backingTrackAsset={lesson.backingTrackAsset}
      narrationAsset={lesson.narrationAsset}
      progressFraction={run.progressFraction}
      status={<HeartCounter />}
    >
      <QuestionView
        key={step.id}
        step={step}
        overline={getModule(lesson.moduleId).title}
        note={outcome && describeReviewOutcome(outcome, today)}
        isSingleTry
        onAnswer={({ isCorrect }) => void saveAnswer(isCorrect)}
        onContinue={run.showNextQuestion}
      />
    </PlayerFrame>
  );
}

export function ReviewScreen() {
  const exitAction = useExitAction();
  const [runIndex, setRunIndex] = useState(0);
  return <ReviewPlayer key={runIndex} exitAction={exitAction} onRestart={() => setRunIndex(runIndex + 1)} />;
}
