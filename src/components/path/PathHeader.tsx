import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";

import { HeartsSheet } from "@/src/components/hearts/HeartsSheet";
import { formatCount } from "@/src/components/ui/formatting";
import { Icon } from "@/src/components/ui/Icon";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import { Touchable } from "@/src/components/ui/Touchable";
import { useHearts, useLevel, useStreak } from "@/src/hooks/useProgress";

const PILL_CLASSES = "min-h-11 flex-row items-center gap-1.5 rounded-full bg-surface px-3";

export function PathHeader() {
  const navigation = useNavigation();
  const hearts = useHearts();
  const { streak } = useStreak();
  const { level, levelFraction, xp } = useLevel();
  const [isHeartsSheetOpen, setIsHeartsSheetOpen] = useState(false);

  return (
    <View className="flex-row gap-2">
      <Touchable
        label={hearts.isUnlimited ? "Unlimited hearts" : formatCount(hearts.count, "heart")}
        onPress={() => setIsHeartsSheetOpen(true)}
        className={PILL_CLASSES}
      >
        <Icon name={hearts.isOutOfHearts ? "heart-crack" : "heart"} color={COLORS.heart} />
        {hearts.isUnlimited ? (
          <Icon name="infinity" size={15} />
        ) : (
          <Text variant="bodyBold" isTabular>
            {hearts.count}
          </Text>
        )}
      </Touchable>

      <Touchable
        label={`${streak}-day streak`}
        onPress={() => navigation.navigate("Tabs", { screen: "Daily" })}
        className={PILL_CLASSES}
      >
        <Icon name="fire" color={streak > 0 ? COLORS.streak : COLORS.muted} />
        <Text variant="bodyBold" isTabular>
          {streak}
        </Text>
      </Touchable>

      <Touchable
        label={`Level ${level}, ${xp} XP`}
        onPress={() => navigation.navigate("Tabs", { screen: "Profile" })}
        className="min-h-11 flex-1 justify-center gap-0.5 rounded-[22px] bg-surface px-4 pb-1.5 pt-1"
      >
        <View className="flex-row flex-wrap justify-between gap-x-1">
          <Text variant="smallBold" isTabular>
            Level {level}
          </Text>
          <Text
            variant="smallBold"
            color={COLORS.secondaryText}
            isTabular

            className="shrink"
          >
            {xp} XP
          </Text>
        </View>
        <ProgressBar fraction={levelFraction} />
      </Touchable>

      {isHeartsSheetOpen && <HeartsSheet onClose={() => setIsHeartsSheetOpen(false)} />}
    </View>
  );
}
