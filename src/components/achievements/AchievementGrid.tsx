import { useState } from "react";
import { View } from "react-native";

import type { AchievementProgress } from "@/domain/achievements/achievements";
import type { AchievementCode } from "@/domain/achievements/definitions";
import { Button } from "@/src/components/ui/Button";
import { SectionHeader } from "@/src/components/ui/SectionHeader";
import { useAchievements } from "@/src/hooks/useAchievements";

import { AchievementDetailSheet } from "./AchievementDetailSheet";
import { AchievementTile } from "./AchievementTile";

const COLLAPSED_COUNT = 8;

/** Unlocked achievements come first, then those closest to their target. */
function compareByProgress(left: AchievementProgress, right: AchievementProgress): number {
  return right.current / right.target - left.current / left.target;
}

export function AchievementGrid() {
  const achievements = [...useAchievements()].sort(compareByProgress);
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedCode, setSelectedCode] = useState<AchievementCode | null>(null);

  const unlockedCount = achievements.filter(({ unlockedAt }) => unlockedAt !== null).length;
  const visibleAchievements = isExpanded ? achievements : achievements.slice(0, COLLAPSED_COUNT);
  const selectedAchievement = achievements.find(({ code }) => code === selectedCode);

  return (
    <View className="gap-3">
      <SectionHeader title="Achievements" detail={`${unlockedCount} of ${achievements.length}`} />
      <View className="rounded-card bg-surface px-1.5 pb-1 pt-2.5">
        <View className="flex-row flex-wrap">
          {visibleAchievements.map((achievement) => (
            <AchievementTile
              key={achievement.code}
              achievement={achievement}
              onPress={() => setSelectedCode(achievement.code)}
            />
          ))}
        </View>
        <Button
          label={isExpanded ? "Show fewer" : `Show all ${achievements.length}`}
          variant="link"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      {selectedAchievement && (
        <AchievementDetailSheet achievement={selectedAchievement} onClose={() => setSelectedCode(null)} />
      )}
    </View>
  );
}
