import { useMemo } from "react";

import { ChallengePlayer } from "@/src/components/challenge/ChallengePlayer";
import { formatWeekday } from "@/src/components/ui/dateFormatting";
import { generateDailyPatch } from "@/src/data/daily/generateDailyPatch";
import { useProgressActions } from "@/src/hooks/useProgress";
import type { RootScreenProps } from "@/src/navigation/routes";

import { DailyCompletion } from "./DailyCompletion";

const LEAVE_CONFIRMATION = {
  title: "Leave the Daily Patch?",
  message: "The controls go back to where they started, and a new sound arrives each midnight.",
};

/** The route's date, not the clock, decides which day the attempt belongs to. */
export function DailyChallengeScreen({ route }: RootScreenProps<"DailyChallenge">) {
  const { date } = route.params;
  const dailyPatch = useMemo(() => generateDailyPatch(date), [date]);
  const { recordDailyTry } = useProgressActions();

  return (
    <ChallengePlayer
      key={date}
      content={dailyPatch}
      overline={`${formatWeekday(date)}'s patch`}
      hasControlDescriptions
      leaveConfirmation={LEAVE_CONFIRMATION}
      onFailedTry={() => void recordDailyTry({ date, isPassed: false })}
      savePass={() => recordDailyTry({ date, isPassed: true })}
      renderCompletion={(result) => <DailyCompletion date={date} dailyPatch={dailyPatch} result={result} />}
    />
  );
}
