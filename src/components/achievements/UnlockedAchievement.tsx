import { View } from "react-native";

import { ACHIEVEMENTS, type AchievementCode } from "@/domain/achievements/definitions";
import { Entrance } from "@/src/components/ui/Entrance";
import { usePalette } from "@/src/components/ui/palette";
import { Text } from "@/src/components/ui/Text";
import { COLORS, MOTION_MS } from "@/src/components/ui/tokens";

import { AchievementBadge } from "./AchievementBadge";

export function UnlockedAchievement({ code }: { code: AchievementCode }) {
  const palette = usePalette();
  const { title, description } = ACHIEVEMENTS[code];

  return (
    <View accessible className="flex-row items-center gap-3">
      <Entrance fromScale={0.3} delayMs={MOTION_MS.slow}>
        <AchievementBadge code={code} isUnlocked size={52} />
      </Entrance>
      <View className="flex-1">
        <Text variant="overline" color={palette.base}>
          Achievement unlocked
        </Text>
        <Text variant="subheading">{title}</Text>
        <Text variant="small" color={COLORS.secondaryText}>
          {description}
        </Text>
      </View>
    </View>
  );
}
