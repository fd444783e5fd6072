import { useNavigation } from "@react-navigation/native";

import type { Suggestion, SuggestionReason } from "@/domain/drills/earProfile";
import { getModulePalette } from "@/src/components/practice/ModuleThumbnail";
import { ActionCard } from "@/src/components/ui/ActionCard";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import type { DrillSkill } from "@/src/data/drills/skillTypes";

const REASON_TEXTS: Record<SuggestionReason, string> = {
  untried: "You haven't tried this one yet.",
  unmeasured: "It needs more rounds to be measured.",
  stale: "It's been over a week since your last round.",
  weakest: "It's where you have the most room to grow.",
};

export function SuggestionCard({ skill, reason }: Suggestion<DrillSkill>) {
  const navigation = useNavigation();
  return (
    <ActionCard
      label={`Train next: ${skill.title}. ${REASON_TEXTS[reason]}`}
      overline="Train next"
      title={skill.title}
      icon="play"
      palette={getModulePalette(skill.moduleId)}
      onPress={() => navigation.navigate("Drill", { skillId: skill.id })}
    >
      <Text variant="small" color={COLORS.white} className="mt-0.5">
        {REASON_TEXTS[reason]}
      </Text>
    </ActionCard>
  );
}
