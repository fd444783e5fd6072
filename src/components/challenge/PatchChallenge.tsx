import { useState } from "react";

import { isPatchChallenge, type PatchMatchStep } from "@/domain/course/steps";
import { getCompareOrder } from "@/domain/patch-match/comparison";
import { getFeedback } from "@/domain/patch-match/feedback";
import { getHint } from "@/domain/patch-match/hint";
import type { ControlId, PatchParams } from "@/domain/synth/patchParams";
import { useSubmitAnswer, type Answer, type AnswerProps } from "@/src/components/player/answers";
import { useStepPlayback } from "@/src/components/player/useStepPlayback";
import type { ChallengeDraft } from "@/src/storage/userDatabase";

import { ChallengeEditor } from "./ChallengeEditor";
import { ChallengeResult } from "./ChallengeResult";
import { CompareView } from "./CompareView";
import type { TryResult } from "./FeedbackNotice";
import { useAttemptStore } from "./useAttemptStore";

export type ChallengeAnswer = Answer & { patch: PatchParams };

type PatchChallengeProps = AnswerProps<ChallengeAnswer> & {
  step: PatchMatchStep;
  /** Defaults to the step's narration. */
  caption?: string;
  /** Explains the control that was moved last, for a learner who may not have met it. */
  hasControlDescriptions?: boolean;
  /** Ends the challenge at its first failed try. */
  isSingleTry?: boolean;
  /** An earlier attempt to resume. */
  initialDraft?: ChallengeDraft;
  onEdit?: (patch: PatchParams) => void;
};

/** Matching a target by ear: a knob match, a lesson's patch challenge, a checkpoint or the Daily Patch. */
export function PatchChallenge({
  step,
  overline = isPatchChallenge(step) ? "Patch challenge" : "Match by ear",
  caption = step.narration,
  hasControlDescriptions = false,
  isSingleTry = false,
  initialDraft,
  note,
  onEdit,
  onAnswer,
  onContinue,
}: PatchChallengeProps) {
  const store = useAttemptStore(step, initialDraft?.params, onEdit);
  const [lastTry, setLastTry] = useState<TryResult | null>(null);
  const [compareOrder, setCompareOrder] = useState<ControlId[] | null>(null);
  const [compareIndex, setCompareIndex] = useState(0);
  const submitAnswer = useSubmitAnswer(onAnswer);
  const challenge = { step, store, overline, stepPlayback: useStepPlayback(step) };

  function checkPatch() {
    const { patch } = store.getState();
    const feedback = getFeedback(step, patch);
    const tryNumber = (lastTry?.tryNumber ?? initialDraft?.tryCount ?? 0) + 1;
    const hint = lastTry?.hint?.controlId === feedback?.controlId ? lastTry?.hint : undefined;
    setLastTry({ tryNumber, feedback, hint });
    submitAnswer({ isCorrect: feedback === null, tryNumber, patch });
  }

  function showHint(controlId: ControlId) {
    setLastTry(lastTry && { ...lastTry, hint: getHint(step, store.getState().patch, controlId) });
  }

  function startCompare() {
    setCompareOrder(getCompareOrder(step, store.getState().patch));
    setCompareIndex(0);
  }

  if (lastTry && (lastTry.feedback === null || isSingleTry)) {
    return <ChallengeResult challenge={challenge} lastTry={lastTry} note={note} onContinue={onContinue} />;
  }

  const comparedControlId = compareOrder?.[compareIndex];
  if (comparedControlId) {
    return (
      <CompareView
        key={comparedControlId}
        challenge={challenge}
        controlId={comparedControlId}
        controlIndex={compareIndex}
        controlCount={compareOrder.length}
        onIndexChange={setCompareIndex}
      />
    );
  }

  return (
    <ChallengeEditor
      challenge={challenge}
      caption={caption}
      hasControlDescriptions={hasControlDescriptions}
      hasHeardSounds={compareOrder !== null}
      lastTry={lastTry}
      onCheck={checkPatch}
      onCompare={startCompare}
      onHint={showHint}
    />
  );
}
