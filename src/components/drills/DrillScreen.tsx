import { useState } from "react";

import { ROUND_QUESTION_COUNT } from "@/domain/drills/drillRound";
import { HeartCounter } from "@/src/components/player/HeartCounter";
import { PlayerFrame } from "@/src/components/player/PlayerFrame";
import { SaveFailedView } from "@/src/components/player/SaveFailedView";
import { getModulePalette } from "@/src/components/practice/ModuleThumbnail";
import { HEART_RESTORED_NOTE } from "@/src/components/practice/reviewText";
import { useExitAction, type ExitAction } from "@/src/components/practice/useExitAction";
import { QuestionView } from "@/src/components/questions/QuestionView";
import { getDrillSkill } from "@/src/data/drills/skills";
import type { DrillSkill } from "@/src/data/drills/skillTypes";
import { useDrillRun } from "@/src/hooks/useDrills";
import type { RootScreenProps } from "@/src/navigation/routes";

import { DrillResult } from "./DrillResult";

type DrillPlayerProps = { skill: DrillSkill; exitAction: ExitAction; onRestart: () => void };

function getLeaveConfirmation(heartCount: number) {
  const heartsText = heartCount > 0 ? "You keep the hearts you won. " : "";
  return {
    title: "Leave this round?",
    message: `${heartsText}Only a full round counts toward your ear profile.`,
  };
}

/** There is no backing track: it would mask small differences, and the key changes with every question. */
function DrillPlayer(props: DrillPlayerProps) {
  const { skill } = props;
  const { question, questionIndex, roundState, heartQuestionIndexes, savedRound, ...run } =
    useDrillRun(skill);
  const answerCount = roundState.trials.length;
  const heartCount = heartQuestionIndexes.length;

  if (!question && savedRound) {
    return (
      <DrillResult
        round={savedRound}
        previousThreshold={run.previousThreshold}
        heartCount={heartCount}
        {...props}
      />
    );
  }
  return (
    <PlayerFrame
      palette={getModulePalette(skill.moduleId)}
      progressFraction={answerCount / ROUND_QUESTION_COUNT}
      status={<HeartCounter />}
      leaveConfirmation={answerCount > 0 && !savedRound ? getLeaveConfirmation(heartCount) : undefined}
    >
      {!question && savedRound === null && <SaveFailedView onRetry={() => void run.saveRound()} />}
      {question && (
        <QuestionView
          key={questionIndex}
          step={question}
          overline={`${skill.title} · ${questionIndex + 1} of ${ROUND_QUESTION_COUNT}`}
          note={heartQuestionIndexes.includes(questionIndex) ? HEART_RESTORED_NOTE : undefined}
          onAnswer={({ isCorrect }) => run.answerQuestion(isCorrect)}
          onContinue={run.showNextQuestion}
        />
      )}
    </PlayerFrame>
  );
}

export function DrillScreen({ route }: RootScreenProps<"Drill">) {
  const { skillId } = route.params;
  const exitAction = useExitAction();
  const [roundIndex, setRoundIndex] = useState(0);
  return (
    <DrillPlayer
      key={`${skillId}.${roundIndex}`}
      skill={getDrillSkill(skillId)}
      exitAction={exitAction}
      onRestart={() => setRoundIndex(roundIndex + 1)}
    />
  );
}
