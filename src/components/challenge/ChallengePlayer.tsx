import { useState, type ReactNode } from "react";

import type { PatchMatchStep } from "@/domain/course/steps";
import { calculateMatchFraction } from "@/domain/patch-match/comparison";
import type { PatchParams } from "@/domain/synth/patchParams";
import { HeaderStatus } from "@/src/components/player/HeaderStatus";
import type { LeaveConfirmationProps } from "@/src/components/player/LeaveConfirmation";
import { PlayerFrame } from "@/src/components/player/PlayerFrame";
import { SaveFailedView } from "@/src/components/player/SaveFailedView";
import { getActPalette } from "@/src/components/ui/tokens";
import type { ChallengeDraft } from "@/src/storage/userDatabase";

import { PatchChallenge, type ChallengeAnswer } from "./PatchChallenge";

type ChallengePlayerProps<Saved> = {
  content: { actId: number; description: string; backingTrackAsset: string; step: PatchMatchStep };
  overline: string;
  hasControlDescriptions?: boolean;
  leaveConfirmation: LeaveConfirmationProps;
  initialDraft?: ChallengeDraft;
  saveDraft: (draft: ChallengeDraft) => void;
  onFailedTry?: () => void;
  /** Resolves to null when the write fails. */
  savePass: (answer: ChallengeAnswer) => Promise<Saved | null>;
  renderCompletion: (saved: Saved) => ReactNode;
};

/** A screen with one patch challenge. Each edit and try is saved at once, and a pass's failed write can be repeated. */
export function ChallengePlayer<Saved>({
  content: { actId, description, backingTrackAsset, step },
  leaveConfirmation,
  initialDraft,
  saveDraft,
  onFailedTry,
  savePass,
  renderCompletion,
  ...challengeProps
}: ChallengePlayerProps<Saved>) {
  const [lastAnswer, setLastAnswer] = useState<ChallengeAnswer>({
    isCorrect: false,
    tryNumber: initialDraft?.tryCount ?? 0,
    patch: step.startPatch,
  });
  /** Undefined until a pass has been written, and null when that write failed. */
  const [saved, setSaved] = useState<Saved | null>();
  const [hasContinued, setHasContinued] = useState(false);

  async function recordAnswer(answer: ChallengeAnswer) {
    setLastAnswer(answer);
    setSaved(undefined);
    if (answer.isCorrect) return setSaved(await savePass(answer));
    saveDraft({ params: answer.patch, tryCount: answer.tryNumber });
    onFailedTry?.();
  }

  function saveEdit(params: PatchParams) {
    // A drag can end after another finger has checked a passing patch.
    if (!lastAnswer.isCorrect) saveDraft({ params, tryCount: lastAnswer.tryNumber });
  }

  if (hasContinued && saved) return renderCompletion(saved);
  return (
    <PlayerFrame
      palette={getActPalette(actId)}
      backingTrackAsset={backingTrackAsset}
      progressFraction={calculateMatchFraction(step, lastAnswer.patch)}
      status={<HeaderStatus text={`Try ${lastAnswer.tryNumber + (lastAnswer.isCorrect ? 0 : 1)}`} />}
      leaveConfirmation={
        saved ? undefined : { ...leaveConfirmation, onDiscard: () => saveEdit(step.startPatch) }
      }
    >
      {hasContinued && saved === null && <SaveFailedView onRetry={() => void recordAnswer(lastAnswer)} />}
      {!hasContinued && (
        <PatchChallenge
          step={step}
          caption={description}
          initialDraft={initialDraft}
          onEdit={saveEdit}
          onAnswer={(answer) => void recordAnswer(answer)}
          onContinue={() => setHasContinued(true)}
          {...challengeProps}
        />
      )}
    </PlayerFrame>
  );
}
