import { useMemo, useState } from "react";

import { applyLoudnessTrim } from "@/domain/course/loudnessTrim";
import { calculateMatchFraction } from "@/domain/patch-match/comparison";
import { PatchChallenge, type ChallengeAnswer } from "@/src/components/challenge/PatchChallenge";
import { HeaderStatus } from "@/src/components/player/HeaderStatus";
import { PlayerFrame } from "@/src/components/player/PlayerFrame";
import { SaveFailedView } from "@/src/components/player/SaveFailedView";
import { getActPalette } from "@/src/components/ui/tokens";
import { loadCheckpoint } from "@/src/data/course/loadContent";
import { useProgressActions } from "@/src/hooks/useProgress";
import type { RootScreenProps } from "@/src/navigation/routes";

import { CheckpointCompletion, type SavedCheckpoint } from "./CheckpointCompletion";

const LEAVE_CONFIRMATION = {
  title: "Leave this checkpoint?",
  message: "You can come back any time, but you'll start again from the init patch.",
};

export function CheckpointScreen({ route }: RootScreenProps<"Checkpoint">) {
  const { actId } = route.params;
  const { name, description, backingTrackAsset, step } = useMemo(() => loadCheckpoint(actId), [actId]);
  const { passCheckpoint } = useProgressActions();
  const [lastAnswer, setLastAnswer] = useState<ChallengeAnswer>({
    isCorrect: false,
    tryNumber: 0,
    patch: step.startPatch,
  });
  /** Undefined until a pass has been written, and null when that write failed. */
  const [saved, setSaved] = useState<SavedCheckpoint | null>();
  const [hasContinued, setHasContinued] = useState(false);

  async function recordAnswer(answer: ChallengeAnswer) {
    setLastAnswer(answer);
    setSaved(undefined);
    if (!answer.isCorrect) return;
    const params = applyLoudnessTrim(answer.patch, step.trim);
    setSaved(await passCheckpoint({ actId, name, params, isFirstTry: answer.tryNumber === 1 }));
  }

  if (hasContinued && saved) return <CheckpointCompletion actId={actId} {...saved} />;

  return (
    <PlayerFrame
      palette={getActPalette(actId)}
      backingTrackAsset={backingTrackAsset}
      progressFraction={calculateMatchFraction(step, lastAnswer.patch)}
      status={<HeaderStatus text={`Try ${lastAnswer.tryNumber + (lastAnswer.isCorrect ? 0 : 1)}`} />}
      leaveConfirmation={saved ? undefined : LEAVE_CONFIRMATION}
    >
      {hasContinued && saved === null && <SaveFailedView onRetry={() => void recordAnswer(lastAnswer)} />}
      {!hasContinued && (
        <PatchChallenge
          step={step}
          overline={`Act ${actId} checkpoint`}
          caption={description}
          onAnswer={(answer) => void recordAnswer(answer)}
          onContinue={() => setHasContinued(true)}
        />
      )}
    </PlayerFrame>
  );
}
