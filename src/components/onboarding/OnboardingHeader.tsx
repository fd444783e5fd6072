import { View } from "react-native";

import { NavigationBar } from "@/src/components/ui/NavigationBar";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";

const STEP_COUNT = 3;
const LIGHT_COLORS = { content: COLORS.text, bar: COLORS.brand, track: COLORS.divider };
const FULL_BLEED_COLORS = { content: COLORS.white, bar: COLORS.accent, track: COLORS.translucentWhite };

export function OnboardingHeader({ stepNumber, isFullBleed }: { stepNumber: number; isFullBleed?: boolean }) {
  const colors = isFullBleed ? FULL_BLEED_COLORS : LIGHT_COLORS;
  const progress = (
    <View className="min-h-11 shrink grow flex-row items-center gap-3">
      <ProgressBar
        fraction={stepNumber / STEP_COUNT}
        color={colors.bar}
        trackColor={colors.track}
        className="flex-1"
      />
      <Text variant="smallBold" color={colors.content} isTabular>
        Step {stepNumber} of {STEP_COUNT}
      </Text>
    </View>
  );

  return stepNumber === 1 ? progress : <NavigationBar color={colors.content}>{progress}</NavigationBar>;
}
