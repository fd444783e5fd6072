import { useNavigation } from "@react-navigation/native";

import { MAX_HEARTS } from "@/domain/progress/hearts";
import { IconCircle } from "@/src/components/ui/IconCircle";
import { Row } from "@/src/components/ui/Row";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { COLORS } from "@/src/components/ui/tokens";
import { getLessonSummary } from "@/src/data/course/lessonIndex";
import { useDrillSuggestion } from "@/src/hooks/useDrills";
import { usePlayableLessonId } from "@/src/hooks/usePlayableLessonId";
import { useHearts } from "@/src/hooks/useProgress";

export function HeartCircle({ isBroken = false }: { isBroken?: boolean }) {
  return (
    <IconCircle
      icon={isBroken ? "heart-crack" : "heart"}
      color={COLORS.white}
      backgroundColor={COLORS.heart}
    />
  );
}

/** Says how to win hearts back, and leads to the lesson once there is one. It is empty while hearts are full. */
export function HeartsCard({ hasDueReviews }: { hasDueReviews: boolean }) {
  const navigation = useNavigation();
  const { count, isOutOfHearts } = useHearts();
  const lessonId = usePlayableLessonId();
  const { skill } = useDrillSuggestion();
  if (count === MAX_HEARTS) return null;

  return (
    <RowGroup>
      <Row
        title={isOutOfHearts ? "No hearts left" : `${count} of ${MAX_HEARTS} hearts`}
        subtitle="A right answer wins one back."
        leading={<HeartCircle isBroken={isOutOfHearts} />}
      />
      {isOutOfHearts && !hasDueReviews && (
        <Row
          title="Earn a heart in a drill"
          subtitle="Wrong answers cost nothing."
          leading={<IconCircle icon="dumbbell" />}
          onPress={() => navigation.navigate("Drill", { skillId: skill.id })}
        />
      )}
      {lessonId !== undefined && (
        <Row
          title="Back to your lesson"
          subtitle={getLessonSummary(lessonId).title}
          leading={<IconCircle icon="play" />}
          onPress={() => navigation.navigate("Lesson", { lessonId })}
        />
      )}
    </RowGroup>
  );
}
