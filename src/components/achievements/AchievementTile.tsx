import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import type { AchievementProgress } from "@/domain/achievements/achievements";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import { Touchable } from "@/src/components/ui/Touchable";

import { AchievementBadge } from "./AchievementBadge";

const BADGE_SIZE = 54;
const RING_WIDTH = 3;
const RING_RADIUS = (BADGE_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

function ProgressRing({ fraction }: { fraction: number }) {
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={BADGE_SIZE} height={BADGE_SIZE} fill="none">
        <Circle
          cx={BADGE_SIZE / 2}
          cy={BADGE_SIZE / 2}
          r={RING_RADIUS}
          stroke={COLORS.brand}
          strokeWidth={RING_WIDTH}
          strokeLinecap="round"
          strokeDasharray={[fraction * RING_LENGTH, RING_LENGTH]}
        />
      </Svg>
    </View>
  );
}

type AchievementTileProps = { achievement: AchievementProgress; onPress: () => void };

export function AchievementTile({ achievement, onPress }: AchievementTileProps) {
  const { code, title, current, target, unlockedAt } = achievement;
  const isUnlocked = unlockedAt !== null;

  return (
    <Touchable
      label={isUnlocked ? `${title}, unlocked` : `${title}, ${current} of ${target}`}
      onPress={() => onPress()}
      className="w-1/4 items-center gap-1 px-1 py-1.5"
    >
      <View>
        <AchievementBadge code={code} isUnlocked={isUnlocked} size={BADGE_SIZE} />
        {!isUnlocked && current > 0 && <ProgressRing fraction={current / target} />}
      </View>
      <Text
        variant="small"
        color={isUnlocked ? COLORS.text : COLORS.secondaryText}
        maxFontSizeMultiplier={1.15}
        className="text-center"
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ ring: { position: "absolute", transform: [{ rotate: "-90deg" }] } });
