import { useMemo } from "react";

import { ChallengePlayer } from "@/src/components/challenge/ChallengePlayer";
import { formatWeekday } from "@/src/components/ui/dateFormatting";
import { generateDailyPatch } from "@/src/data/daily/generateDailyPatch";
import { useProgressActions } from "@/src/hooks/useProgress";
import type { RootScreenProps } from "@/src/navigation/routes";

import { DailyCompletion } from "./DailyCompletion";

const LEAVE_CONFIRMATION = {
  title: "Leave the Daily Patch?",
  message: "Your controls stay where they are until a new sound arrives at midnight.",
};

/** The route's date, not the clock, decides which day the attempt belongs to. */
export function DailyChallengeScreen({ route }: RootScreenProps<"DailyChallenge">) {
  const { date } = route.params;
  const dailyPatch = useMemo(() => generateDailyPatch(date), [date]);
  const { recordDailyTry, getDailyDraft, saveDailyDraft } = useProgressActions();

  return (
    <ChallengePlayer
      key={date}
      content={dailyPatch}
      overline={`${formatWeekday(date)}'s patch`}
      hasControlDescriptions
      leaveConfirmation={LEAVE_CONFIRMATION}
      initialDraft={getDailyDraft(date)}
      saveDraft={(draft) => void saveDailyDraft(date, draft)}
      onFailedTry={() => void recordDailyTry({ date, isPassed: false })}
      savePass={() => recordDailyTry({ date, isPassed: true })}
      renderCompletion={(result) => <DailyCompletion date={date} dailyPatch={dailyPatch} result={result} />}
    />
  );
}
