import { CompletionView } from "@/src/components/completion/CompletionView";
import { formatCount } from "@/src/components/ui/formatting";
import { IconCircle } from "@/src/components/ui/IconCircle";
import { DRAWINGS } from "@/src/components/ui/line-art/drawings";
import { Row } from "@/src/components/ui/Row";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { BRAND_PALETTE } from "@/src/components/ui/tokens";
import { useDueReviewStepIds, useUpcomingReviews } from "@/src/hooks/useProgress";
import { useToday } from "@/src/hooks/useTime";

import { HeartCircle } from "./HeartsCard";
import { describeUpcomingReviews, type ReviewOutcome } from "./reviewText";
import type { ExitAction } from "./useExitAction";

type ReviewSummaryProps = {
  answers: boolean[];
  outcomes: ReviewOutcome[];
  exitAction: ExitAction;
  onRestart: () => void;
};

export function ReviewSummary({ answers, outcomes, exitAction, onRestart }: ReviewSummaryProps) {
  const dueCount = useDueReviewStepIds().length;
  const upcomingReviews = useUpcomingReviews();
  const today = useToday();
  const heartCount = outcomes.filter(({ isHeartRestored }) => isHeartRestored).length;
  const clearedCount = outcomes.filter(({ item }) => item.cleared).length;

  return (
    <CompletionView
      palette={BRAND_PALETTE}
      drawing={DRAWINGS.keys}
      title={`${answers.filter(Boolean).length} of ${answers.length} right`}
      message={
        dueCount > 0
          ? `${formatCount(dueCount, "question is", "questions are")} ready for another listen.`
          : "You're all caught up."
      }
      primaryAction={exitAction}
      secondaryAction={dueCount > 0 ? { label: "Keep reviewing", onPress: onRestart } : undefined}
    >
      <RowGroup>
        {heartCount > 0 && (
          <Row title={`You won ${formatCount(heartCount, "heart")} back.`} leading={<HeartCircle />} />
        )}
        {clearedCount > 0 && (
          <Row
            title={`You cleared ${formatCount(clearedCount, "question")}.`}
            leading={<IconCircle icon="check-double" />}
          />
        )}
        {upcomingReviews && (
          <Row
            title={describeUpcomingReviews(upcomingReviews, today)}
            leading={<IconCircle icon="calendar-day" />}
          />
        )}
      </RowGroup>
    </CompletionView>
  );
}
