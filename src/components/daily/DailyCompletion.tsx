import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";

import { applyLoudnessTrim } from "@/domain/course/loudnessTrim";
import type { LocalDate } from "@/domain/time";
import { CompletionView } from "@/src/components/completion/CompletionView";
import { useOpenInFreePlay } from "@/src/components/free-play/useOpenInFreePlay";
import { formatWeekday } from "@/src/components/ui/dateFormatting";
import { getActPalette } from "@/src/components/ui/tokens";
import type { DailyPatch } from "@/src/data/daily/resolveDailyPatch";
import { useToday } from "@/src/hooks/useTime";
import type { DailyTryResult } from "@/src/stores/progress/challengeActions";

import { createDailyDrawing } from "./dailyDrawing";
import { StreakCard } from "./StreakCard";

type DailyCompletionProps = { date: LocalDate; dailyPatch: DailyPatch; result: DailyTryResult };

function describePass({ date, dailyPatch, result }: DailyCompletionProps, today: LocalDate): string {
  if (!result.reward?.earnedXp) return "You had this one already, so your streak and XP stay as they are.";
  if (date < today)
    return `It counts for ${formatWeekday(date)}, when you opened it. Today's sound is ready too.`;
  return `You rebuilt ${dailyPatch.name} ${result.tries === 1 ? "on your first try" : `in ${result.tries} tries`}.`;
}

export function DailyCompletion(props: DailyCompletionProps) {
  const { actId, name, step } = props.dailyPatch;
  const navigation = useNavigation();
  const today = useToday();
  const drawing = useMemo(() => createDailyDrawing(props.date), [props.date]);
  const { openPatch, confirmationSheet } = useOpenInFreePlay();
  const openTarget = () => openPatch({ name, params: applyLoudnessTrim(step.targetPatch, step.trim) });

  return (
    <>
      <CompletionView
        palette={getActPalette(actId)}
        drawing={drawing}
        title="Matched by ear"
        message={describePass(props, today)}
        reward={props.result.reward}
        primaryAction={{ label: "Done", onPress: navigation.goBack }}
        secondaryAction={{ label: "Open this sound in Free Play", onPress: openTarget }}
      >
        <StreakCard />
      </CompletionView>
      {confirmationSheet}
    </>
  );
}
