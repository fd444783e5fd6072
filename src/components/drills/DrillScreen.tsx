import { useState } from "react";
import { useStore } from "zustand";

import { ROUND_QUESTION_COUNT } from "@/domain/drills/drillRound";
import { HeartCounter } from "@/src/components/player/HeartCounter";
import { PlayerFrame } from "@/src/components/player/PlayerFrame";
import { SaveFailedView } from "@/src/components/player/SaveFailedView";
import { getModulePalette } from "@/src/components/practice/ModuleThumbnail";
import { useExitAction, type ExitAction } from "@/src/components/practice/useExitAction";
import { getDrillSkill } from "@/src/data/drills/skills";
import type { DrillSkill } from "@/src/data/drills/skillTypes";
import { useDrillRun } from "@/src/hooks/useDrills";
import type { RootScreenProps } from "@/src/navigation/routes";

import { DrillQuestions } from "./DrillQuestions";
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
  const run = useDrillRun(skill);
  const hasQuestion = useStore(run.store, ({ question }) => question !== null);
  const answerCount = useStore(run.store, ({ roundState }) => roundState.trials.length);
  const heartCount = useStore(run.store, ({ heartQuestionIndexes }) => heartQuestionIndexes.length);
  const savedRound = useStore(run.store, (state) => state.savedRound);

  if (!hasQuestion && savedRound) {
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
      {!hasQuestion && savedRound === null && <SaveFailedView onRetry={() => void run.saveRound()} />}
      <DrillQuestions run={run} skillTitle={skill.title} />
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
