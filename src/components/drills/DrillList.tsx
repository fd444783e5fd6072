import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, useState } from "react";

import { Button } from "@/src/components/ui/Button";
import { IconCircle } from "@/src/components/ui/IconCircle";
import { Row } from "@/src/components/ui/Row";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { SectionHeader } from "@/src/components/ui/SectionHeader";
import { useDrillSuggestion, useEarProfile } from "@/src/hooks/useDrills";

import { SkillRow } from "./SkillRow";

const LOCKED_PREVIEW_COUNT = 2;
/** The rows that a phone shows without scrolling. The others mount in a background render. */
const INITIAL_ROW_COUNT = 3;

export function DrillList() {
  const navigation = useNavigation();
  const profile = useEarProfile();
  const suggestion = useDrillSuggestion();
  const [isExpanded, setIsExpanded] = useState(false);
  const previewCount = profile.findLastIndex(({ isOpen }) => isOpen) + 1 + LOCKED_PREVIEW_COUNT;
  const rowCount = useDeferredValue(isExpanded ? profile.length : previewCount, INITIAL_ROW_COUNT);
  const listedSkills = profile.slice(0, rowCount);

  return (
    <>
      <SectionHeader title="Ear drills" subtitle="Fresh questions that get finer as you improve." />
      <RowGroup>
        <Row
          title="Your ear profile"
          subtitle={`Train next: ${suggestion.skill.title}`}
          leading={<IconCircle icon="chart-line" />}
          onPress={() => navigation.navigate("EarProfile")}
        />
      </RowGroup>
      <RowGroup>
        {listedSkills.map((progress) => (
          <SkillRow key={progress.skill.id} progress={progress} />
        ))}
        {listedSkills.length < profile.length && (
          <Button
            label={`Show all ${profile.length} drills`}
            variant="link"
            className="my-1"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </>
  );
}
