import { useState } from "react";

import { drawPlacementQuestions, gradePlacement } from "@/domain/drills/placement";
import type { Answer } from "@/src/components/player/answers";
import { HeaderStatus } from "@/src/components/player/HeaderStatus";
import { PlayerFrame } from "@/src/components/player/PlayerFrame";
import { SaveFailedView } from "@/src/components/player/SaveFailedView";
import { QuestionView } from "@/src/components/questions/QuestionView";
import { getActPalette } from "@/src/components/ui/tokens";
import { getActModules, getModule } from "@/src/data/course/course";
import { loadLesson } from "@/src/data/course/loadContent";
import { useProgressActions } from "@/src/hooks/useProgress";
import { useQuestionRun } from "@/src/hooks/useQuestionRun";
import type { RootScreenProps } from "@/src/navigation/routes";

import { PlacementIntro } from "./PlacementIntro";
import { PlacementFailed, PlacementPassed } from "./PlacementResults";

const LEAVE_CONFIRMATION = {
  title: "Leave the test?",
  message: "Your answers so far won't count. You can take it again any time.",
};

function PlacementPlayer({ actId, onRestart }: { actId: number; onRestart: () => void }) {
  const { passPlacement } = useProgressActions();
  const [questions] = useState(() => drawPlacementQuestions(getActModules(actId), loadLesson, Math.random));
  const { question, questionIndex, answers, ...run } = useQuestionRun(questions);
  const [saveStatus, setSaveStatus] = useState<"pending" | "saved" | "failed">("pending");
  const grade = gradePlacement(questions, answers);

  async function savePass() {
    setSaveStatus("pending");
    setSaveStatus((await passPlacement(actId)) ? "saved" : "failed");
  }

  function recordAnswer({ isCorrect }: Answer) {
    run.addAnswer(isCorrect);
    const isLastQuestion = questionIndex === questions.length - 1;
    if (isLastQuestion && gradePlacement(questions, [...answers, isCorrect]).isPassed) void savePass();
  }

  if (!question && !grade.isPassed)
    return <PlacementFailed actId={actId} grade={grade} onRestart={onRestart} />;
  if (!question && saveStatus === "saved") return <PlacementPassed actId={actId} grade={grade} />;
  return (
    <PlayerFrame
      palette={getActPalette(actId)}
      backingTrackAsset={question?.lesson.backingTrackAsset}
      progressFraction={run.progressFraction}
      status={<HeaderStatus text={`${grade.correctCount} right`} />}
      leaveConfirmation={answers.length > 0 && saveStatus !== "saved" ? LEAVE_CONFIRMATION : undefined}
    >
      {!question && saveStatus === "failed" && <SaveFailedView onRetry={() => void savePass()} />}
      {question && (
        <QuestionView
          key={question.step.id}
          step={question.step}
          overline={`${getModule(question.lesson.moduleId).title} · ${questionIndex + 1} of ${questions.length}`}
          onAnswer={recordAnswer}
          onContinue={run.showNextQuestion}
        />
      )}
    </PlayerFrame>
  );
}

export function PlacementTestScreen({ route }: RootScreenProps<"PlacementTest">) {
  const { actId } = route.params;
  const [attemptCount, setAttemptCount] = useState(0);
  const startAttempt = () => setAttemptCount(attemptCount + 1);
  if (attemptCount === 0) return <PlacementIntro actId={actId} onStart={startAttempt} />;
  return <PlacementPlayer key={attemptCount} actId={actId} onRestart={startAttempt} />;
}
