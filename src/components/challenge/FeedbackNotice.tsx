import type { MatchFeedback } from "@/domain/patch-match/feedback";
import { FAILED_TRIES_BEFORE_HINT, type Hint } from "@/domain/patch-match/hint";
import type { ControlId } from "@/domain/synth/patchParams";
import { Notice } from "@/src/components/playback/Notice";
import type { IconName } from "@/src/components/ui/Icon";

const CORRECTION_ICONS: Record<MatchFeedback["correction"], IconName> = {
  increase: "arrow-up",
  decrease: "arrow-down",
  change: "shuffle",
};

/** `feedback` is null for a pass. `hint` is set once the learner has asked for it. */
export type TryResult = { tryNumber: number; feedback: MatchFeedback | null; hint?: Hint };

function describeProgress({ matchCount, gradedCount }: MatchFeedback): string {
  return gradedCount === 1 ? "More tries are free." : `${matchCount} of ${gradedCount} controls match.`;
}

type FeedbackNoticeProps = TryResult & { onHint: (controlId: ControlId) => void };

export function FeedbackNotice({ tryNumber, feedback, hint, onHint }: FeedbackNoticeProps) {
  if (!feedback) return null;

  return (
    // The key makes a repeated message appear, and be announced, again.
    <Notice
      key={tryNumber}
      icon={CORRECTION_ICONS[feedback.correction]}
      title={feedback.headline}
      message={hint ? `Hint: ${hint.text}` : `${feedback.detail} ${describeProgress(feedback)}`}
      actionLabel={tryNumber >= FAILED_TRIES_BEFORE_HINT && !hint ? "Hint" : undefined}
      onAction={() => onHint(feedback.controlId)}
    />
  );
}
