import { useMemo } from "react";

import { Deferred } from "@/src/components/ui/Deferred";
import { Screen } from "@/src/components/ui/Screen";
import { SectionHeader } from "@/src/components/ui/SectionHeader";
import { Text } from "@/src/components/ui/Text";
import { getActPalette } from "@/src/components/ui/tokens";
import { generateDailyPatch } from "@/src/data/daily/generateDailyPatch";
import { useToday } from "@/src/hooks/useTime";

import { ControlGuide } from "./ControlGuide";
import { StreakCard } from "./StreakCard";
import { TodayCard } from "./TodayCard";

export function DailyScreen() {
  const today = useToday();
  const dailyPatch = useMemo(() => generateDailyPatch(today), [today]);

  return (
    <Screen palette={getActPalette(dailyPatch.actId)}>
      <Text variant="title" role="heading">
        Daily Patch
      </Text>
      <StreakCard />
      <TodayCard date={today} dailyPatch={dailyPatch} />
      <Deferred>
        <SectionHeader title="Today's controls" subtitle="Everything else is already set for you." />
        <ControlGuide controlIds={dailyPatch.step.controls} />
      </Deferred>
    </Screen>
  );
}
