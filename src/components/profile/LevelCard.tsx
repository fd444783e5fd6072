import { View } from "react-native";

import { Card } from "@/src/components/ui/Card";
import { Icon, type IconName } from "@/src/components/ui/Icon";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { SectionHeader } from "@/src/components/ui/SectionHeader";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import { useLevel, useStreak, useTotal } from "@/src/hooks/useProgress";

type StatisticProps = { label: string; value: number; icon: IconName; color: string };

function Statistic({ label, value, icon, color }: StatisticProps) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} className="flex-1 items-center">
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={15} color={value > 0 ? color : COLORS.muted} />
        <Text variant="heading" isTabular>
          {value}
        </Text>
      </View>
      <Text variant="small" color={COLORS.secondaryText} className="text-center">
        {label}
      </Text>
    </View>
  );
}

export function LevelCard() {
  const { level, xp, nextLevelXp, levelFraction } = useLevel();
  const { streak, longestStreak } = useStreak();
  const lessonCount = useTotal("completedLessonIds").length;

  return (
    <Card className="gap-3">
      <SectionHeader title={`Level ${level}`} detail={`${xp} / ${nextLevelXp} XP`} />
      <ProgressBar fraction={levelFraction} />
      <View className="flex-row gap-2">
        <Statistic label="Day streak" value={streak} icon="fire" color={COLORS.streak} />
        <Statistic label="Best streak" value={longestStreak} icon="medal" color={COLORS.brand} />
        <Statistic label="Lessons" value={lessonCount} icon="circle-check" color={COLORS.success} />
      </View>
    </Card>
  );
}
