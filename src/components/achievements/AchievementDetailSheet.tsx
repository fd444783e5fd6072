import { View } from "react-native";

import type { AchievementProgress } from "@/domain/achievements/achievements";
import { Button } from "@/src/components/ui/Button";
import { formatDate } from "@/src/components/ui/dateFormatting";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Sheet } from "@/src/components/ui/Sheet";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";

import { AchievementBadge } from "./AchievementBadge";

type AchievementDetailSheetProps = { achievement: AchievementProgress; onClose: () => void };

export function AchievementDetailSheet({ achievement, onClose }: AchievementDetailSheetProps) {
  const { code, title, description, current, target, unlockedAt } = achievement;

  return (
    <Sheet
      title={title}
      message={description}
      illustration={<AchievementBadge code={code} isUnlocked={unlockedAt !== null} size={96} />}
      onClose={onClose}
    >
      {unlockedAt === null ? (
        <View className="flex-row items-center gap-3 pb-2">
          <ProgressBar fraction={current / target} className="flex-1" />
          <Text variant="smallBold" color={COLORS.secondaryText} isTabular>
            {current} of {target}
          </Text>
        </View>
      ) : (
        <Text variant="smallBold" color={COLORS.success} className="pb-2 text-center">
          Unlocked {formatDate(unlockedAt)}
        </Text>
      )}
      <Button label="Done" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
