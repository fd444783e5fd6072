import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { MAX_HEARTS } from "@/domain/progress/hearts";
import { Button } from "@/src/components/ui/Button";
import { formatClockTime, formatCount, formatDuration } from "@/src/components/ui/formatting";
import { Icon } from "@/src/components/ui/Icon";
import { Sheet } from "@/src/components/ui/Sheet";
import { COLORS } from "@/src/components/ui/tokens";
import { useHearts } from "@/src/hooks/useProgress";
import { useNowMs } from "@/src/hooks/useTime";
import type { HeartStatus } from "@/src/stores/progress/progressSelectors";

function describeHearts({ count, refillAtMs, isUnlimited }: HeartStatus, nowMs: number) {
  if (isUnlimited) {
    return {
      title: "Unlimited hearts",
      message: "With Pro, a wrong answer costs nothing. It still comes back in Practice until you know it.",
    };
  }
  if (refillAtMs === null) {
    return {
      title: "Your hearts are full",
      message: "A wrong answer in a lesson costs one heart. One comes back every 4 hours.",
    };
  }
  return {
    title: count === 0 ? "You're out of hearts" : `You have ${formatCount(count, "heart")}`,
    message: `Your next heart arrives at ${formatClockTime(refillAtMs)}, in ${formatDuration(refillAtMs - nowMs)}. Each right answer in Practice wins one back now.`,
  };
}

function HeartRow({ heartCount }: { heartCount: number }) {
  return (
    <View className="flex-row gap-1.5 pb-1">
      {Array.from({ length: MAX_HEARTS }, (_, heartIndex) => (
        <Icon
          key={heartIndex}
          name="heart"
          size={34}
          color={heartIndex < heartCount ? COLORS.heart : COLORS.divider}
        />
      ))}
    </View>
  );
}

export function HeartsSheet({ onClose }: { onClose: () => void }) {
  const navigation = useNavigation();
  const hearts = useHearts();
  const nowMs = useNowMs();

  function openPractice() {
    onClose();
    navigation.navigate("Tabs", { screen: "Practice" }, { pop: true });
  }

  function openPaywall() {
    onClose();
    navigation.navigate("Paywall");
  }

  return (
    <Sheet
      {...describeHearts(hearts, nowMs)}
      illustration={<HeartRow heartCount={hearts.count} />}
      onClose={onClose}
    >
      {hearts.count < MAX_HEARTS ? (
        <Button label="Practice to earn a heart" onPress={openPractice} />
      ) : (
        <Button label="Got it" onPress={onClose} />
      )}
      {!hearts.isUnlimited && (
        <Button label="Get unlimited hearts with Pro" variant="link" onPress={openPaywall} />
      )}
    </Sheet>
  );
}
