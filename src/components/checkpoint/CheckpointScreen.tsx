import { useMemo } from "react";

import { applyLoudnessTrim } from "@/domain/course/loudnessTrim";
import { ChallengePlayer } from "@/src/components/challenge/ChallengePlayer";
import type { ChallengeAnswer } from "@/src/components/challenge/PatchChallenge";
import { loadCheckpoint } from "@/src/data/course/loadContent";
import { useProgressActions } from "@/src/hooks/useProgress";
import type { RootScreenProps } from "@/src/navigation/routes";

import { CheckpointCompletion } from "./CheckpointCompletion";

const LEAVE_CONFIRMATION = {
  title: "Leave this checkpoint?",
  message: "Your patch will be here when you come back.",
};

export function CheckpointScreen({ route }: RootScreenProps<"Checkpoint">) {
  const { actId } = route.params;
  const checkpoint = useMemo(() => loadCheckpoint(actId), [actId]);
  const { passCheckpoint, getCheckpointDraft, saveCheckpointDraft } = useProgressActions();

  function savePass({ patch, tryNumber }: ChallengeAnswer) {
    const params = applyLoudnessTrim(patch, checkpoint.step.trim);
    return passCheckpoint({ actId, name: checkpoint.name, params, isFirstTry: tryNumber === 1 });
  }

  return (
    <ChallengePlayer
      content={checkpoint}
      overline={`Act ${actId} checkpoint`}
      leaveConfirmation={LEAVE_CONFIRMATION}
      initialDraft={getCheckpointDraft(actId)}
      saveDraft={(draft) => void saveCheckpointDraft(actId, draft)}
      savePass={savePass}
      renderCompletion={(saved) => <CheckpointCompletion actId={actId} {...saved} />}
    />
  );
}
