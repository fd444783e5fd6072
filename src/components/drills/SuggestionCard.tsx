import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import type { Suggestion, SuggestionReason } from "@/domain/drills/earProfile";
import { getModulePalette } from "@/src/components/practice/ModuleThumbnail";
import { IconCircle } from "@/src/components/ui/IconCircle";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import { Touchable } from "@/src/components/ui/Touchable";
import type { DrillSkill } from "@/src/data/drills/skillTypes";

const REASON_TEXTS: Record<SuggestionReason, string> = {
  untried: "You haven't tried this one yet.",
  unmeasured: "It needs another round to be measured.",
  stale: "It's been over a week since your last round.",
  weakest: "It's where you have the most room to grow.",
};

export function SuggestionCard({ skill, reason }: Suggestion<DrillSkill>) {
  const navigation = useNavigation();
  const { base, tint } = getModulePalette(skill.moduleId);
  return (
    <Touchable
      label={`Train next: ${skill.title}. ${REASON_TEXTS[reason]}`}
      onPress={() => navigation.navigate("Drill", { skillId: skill.id })}
      className="flex-row items-center gap-4 rounded-card p-4"
      style={{ backgroundColor: base }}
    >
      <View className="flex-1 gap-0.5">
        <Text variant="overline" color={tint}>
          Train next
        </Text>
        <Text variant="heading" color={COLORS.white}>
          {skill.title}
        </Text>
        <Text variant="small" color={COLORS.white}>
          {REASON_TEXTS[reason]}
        </Text>
      </View>
      <IconCircle icon="play" size={56} color={base} backgroundColor={COLORS.white} />
    </Touchable>
  );
}
