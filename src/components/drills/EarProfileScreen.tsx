import { View } from "react-native";

import { EmptyState } from "@/src/components/ui/EmptyState";
import { DRAWINGS } from "@/src/components/ui/line-art/drawings";
import { NavigationBar } from "@/src/components/ui/NavigationBar";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { Screen } from "@/src/components/ui/Screen";
import { SectionHeader } from "@/src/components/ui/SectionHeader";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import { useDrillSuggestion, useEarProfile, type DrillProgress } from "@/src/hooks/useDrills";

import { SkillHistoryCard } from "./SkillHistoryCard";
import { SkillRow } from "./SkillRow";
import { SuggestionCard } from "./SuggestionCard";

function hasHistory({ rounds }: DrillProgress): boolean {
  return rounds.some(({ threshold }) => threshold !== null);
}

export function EarProfileScreen() {
  const profile = useEarProfile();
  const suggestion = useDrillSuggestion();
  const measuredSkills = profile.filter(hasHistory);
  const otherSkills = profile.filter((progress) => !hasHistory(progress));

  return (
    <Screen header={<NavigationBar />}>
      <View className="gap-1">
        <Text variant="title" role="heading">
          Ear profile
        </Text>
        <Text color={COLORS.secondaryText}>
          The smallest differences that you catch four times out of five.
        </Text>
      </View>
      <SuggestionCard {...suggestion} />
      {measuredSkills.length === 0 && (
        <EmptyState
          drawing={DRAWINGS.detune}
          title="Nothing measured yet"
          message="A few rounds of a drill find out how small a difference you can hear."
        />
      )}
      {measuredSkills.map((progress) => (
        <SkillHistoryCard key={progress.skill.id} progress={progress} />
      ))}
      {otherSkills.length > 0 && (
        <>
          <SectionHeader title="Still to measure" detail={`${otherSkills.length} of ${profile.length}`} />
          <RowGroup>
            {otherSkills.map((progress) => (
              <SkillRow key={progress.skill.id} progress={progress} />
            ))}
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
