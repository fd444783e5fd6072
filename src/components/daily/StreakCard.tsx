import { View } from "react-native";

import type { StreakSummary } from "@/domain/progress/streak";
import { Card } from "@/src/components/ui/Card";
import { formatCount } from "@/src/components/ui/formatting";
import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import { useStreak } from "@/src/hooks/useProgress";

import { WeekStrip } from "./WeekStrip";

function describeStreak({ streak, longestStreak }: StreakSummary) {
  const bestText = `Your best is ${formatCount(longestStreak, "day")}`;
  if (longestStreak === 0)
    return { title: "Start a streak", detail: "Match one sound a day to keep it going" };
  if (streak === 0) return { title: "0-day streak", detail: `${bestText}. Start again today.` };
  return { title: `${streak}-day streak`, detail: bestText };
}

export function StreakCard() {
  const summary = useStreak();
  const { title, detail } = describeStreak(summary);
  return (
    <Card className="gap-3 pb-3">
      <View className="flex-row items-center gap-3 pl-1">
        <Icon name="fire" size={36} color={summary.streak > 0 ? COLORS.streak : COLORS.muted} />
        <View className="flex-1">
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text variant="small" color={COLORS.secondaryText}>
            {detail}
          </Text>
        </View>
      </View>
      <WeekStrip week={summary.week} />
    </Card>
  );
}
