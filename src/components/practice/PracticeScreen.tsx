import { DrillList } from "@/src/components/drills/DrillList";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { DRAWINGS } from "@/src/components/ui/line-art/drawings";
import { Screen } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import { getActPalette } from "@/src/components/ui/tokens";
import { useDueReviewStepIds, useUpcomingReviews } from "@/src/hooks/useProgress";
import { useToday } from "@/src/hooks/useTime";

import { DueReviews } from "./DueReviews";
import { HeartsCard } from "./HeartsCard";
import { describeUpcomingReviews } from "./reviewText";

function NothingDue() {
  const upcomingReviews = useUpcomingReviews();
  const today = useToday();
  return (
    <EmptyState
      drawing={DRAWINGS.keys}
      color={getActPalette(3).base}
      title="Nothing to review."
      message={
        upcomingReviews ? describeUpcomingReviews(upcomingReviews, today) : "Missed questions return here."
      }
    />
  );
}

export function PracticeScreen() {
  const dueStepIds = useDueReviewStepIds();
  return (
    <Screen>
      <Text variant="title" role="heading">
        Practice
      </Text>
      <HeartsCard hasDueReviews={dueStepIds.length > 0} />
      {dueStepIds.length > 0 ? <DueReviews stepIds={dueStepIds} /> : <NothingDue />}
      <DrillList />
    </Screen>
  );
}
