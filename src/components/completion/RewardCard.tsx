import { useEffect } from "react";
import { View } from "react-native";

import { calculateLevelProgress, type XpReason } from "@/domain/progress/xp";
import { Card } from "@/src/components/ui/Card";
import { Entrance } from "@/src/components/ui/Entrance";
import { playHaptic } from "@/src/components/ui/haptics";
import { Icon } from "@/src/components/ui/Icon";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import type { Reward } from "@/src/stores/progress/rewards";

import { useCountUp } from "./useCountUp";

const REASON_LABELS: Record<XpReason, string> = {
  lesson: "Lesson complete",
  perfectLesson: "No mistakes",
  dailyPatch: "Daily Patch",
  checkpoint: "Checkpoint passed",
};

function LevelUpPill({ level }: { level: number }) {
  useEffect(() => playHaptic("success"), []);

  return (
    <Entrance fromScale={1.7}>
      <View className="flex-row items-center gap-1.5 rounded-full bg-accent px-3 py-1">
        <Icon name="angles-up" size={12} />
        <Text variant="smallBold">Now level {level}</Text>
      </View>
    </Entrance>
  );
}

export function RewardCard({ reward: { xpLines, before, after } }: { reward: Reward }) {
  const { xp, level, nextLevelXp, levelFraction } = calculateLevelProgress(useCountUp(before.xp, after.xp));
  const countedFraction = (xp - before.xp) / (after.xp - before.xp);

  return (
    <Card className="gap-2 pb-3">
      {xpLines.map((line) => (
        <View key={line.reason} accessible className="flex-row justify-between gap-3">
          <Text>{REASON_LABELS[line.reason]}</Text>
          <Text variant="bodyBold" isTabular>
            +{Math.round(line.xp * countedFraction)} XP
          </Text>
        </View>
      ))}
      {/* The key starts a new level's bar empty, instead of draining the old one. */}
      <ProgressBar key={level} fraction={levelFraction} className="mt-1" />
      <View className="min-h-7 flex-row flex-wrap items-center justify-between gap-x-3">
        {level > before.level ? (
          <LevelUpPill level={level} />
        ) : (
          <Text variant="small" color={COLORS.secondaryText}>
            Level {level}
          </Text>
        )}
        <Text variant="small" color={COLORS.secondaryText} isTabular>
          {nextLevelXp - xp} XP to level {level + 1}
        </Text>
      </View>
    </Card>
  );
}
