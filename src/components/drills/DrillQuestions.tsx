import { memo } from "react";
import { useStore } from "zustand";

import { ROUND_QUESTION_COUNT } from "@/domain/drills/drillRound";
import { StepSwitcher } from "@/src/components/player/StepSwitcher";
import { HEART_RESTORED_NOTE } from "@/src/components/practice/reviewText";
import { QuestionView } from "@/src/components/questions/QuestionView";
import type { DrillQuestion } from "@/src/data/drills/generateDrillQuestion";
import type { DrillRun } from "@/src/stores/drillRun";

type DrillQuestionsProps = { run: DrillRun; skillTitle: string };

const DrillQuestionView = memo(function DrillQuestionView({
  run,
  skillTitle,
  question,
  questionIndex,
}: DrillQuestionsProps & { question: DrillQuestion; questionIndex: number }) {
  const isHeartRestored = useStore(run.store, (state) => state.heartQuestionIndexes.includes(questionIndex));

  return (
    <QuestionView
      step={question}
      overline={`${skillTitle} · ${questionIndex + 1} of ${ROUND_QUESTION_COUNT}`}
      note={isHeartRestored ? HEART_RESTORED_NOTE : undefined}
      onAnswer={({ isCorrect }) => run.answerQuestion(isCorrect)}
      onContinue={run.showNextQuestion}
    />
  );
});

export function DrillQuestions(props: DrillQuestionsProps) {
  const { question, questionIndex, nextQuestion } = useStore(props.run.store);
  if (!question) return null;

  const renderQuestion = (shownQuestion: DrillQuestion, index: number) => (
    <DrillQuestionView key={index} question={shownQuestion} questionIndex={index} {...props} />
  );

  return (
    <StepSwitcher nextStep={nextQuestion && renderQuestion(nextQuestion, questionIndex + 1)}>
      {renderQuestion(question, questionIndex)}
    </StepSwitcher>
  );
}
