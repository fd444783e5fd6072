import { useNavigation } from "@react-navigation/native";

import { ModuleThumbnail } from "@/src/components/practice/ModuleThumbnail";
import { Icon } from "@/src/components/ui/Icon";
import { Row } from "@/src/components/ui/Row";
import { COLORS } from "@/src/components/ui/tokens";
import { getModule } from "@/src/data/course/course";
import { describeThreshold } from "@/src/data/drills/differenceText";
import type { DrillProgress } from "@/src/hooks/useDrills";

import { getSkillDrawing } from "./skillDrawings";

function describeSkill({ skill, isOpen, rounds, threshold }: DrillProgress): string {
  if (!isOpen) return `Opens in Module ${skill.moduleId}, ${getModule(skill.moduleId).title}`;
  if (threshold !== null) return describeThreshold(skill, threshold);
  return rounds.length === 0 ? "Not tried yet" : "Not measured yet. Play another round.";
}

export function SkillRow({ progress }: { progress: DrillProgress }) {
  const navigation = useNavigation();
  const { skill, isOpen } = progress;
  return (
    <Row
      title={skill.title}
      subtitle={describeSkill(progress)}
      titleColor={isOpen ? COLORS.text : COLORS.secondaryText}
      leading={
        <ModuleThumbnail moduleId={skill.moduleId} drawing={getSkillDrawing(skill)} isLocked={!isOpen} />
      }
      trailing={isOpen ? undefined : <Icon name="lock" size={13} color={COLORS.muted} />}
      onPress={isOpen ? () => navigation.navigate("Drill", { skillId: skill.id }) : undefined}
    />
  );
}
