import { View } from "react-native";

import type { AccessState } from "@/domain/access/courseAccess";
import { ACCESS_STATE_LABELS } from "@/src/components/path/courseItemText";
import { IconCircle } from "@/src/components/ui/IconCircle";
import { usePalette } from "@/src/components/ui/palette";
import { Row } from "@/src/components/ui/Row";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import { getLessonSummary, type LessonSummary } from "@/src/data/course/lessonIndex";
import { useLessonProgress } from "@/src/hooks/useProgress";

type LessonMarkerProps = { lessonNumber: number; state: AccessState };

function LessonMarker({ lessonNumber, state }: LessonMarkerProps) {
  const palette = usePalette();

  if (state === "complete")
    return <IconCircle icon="check" color={COLORS.white} backgroundColor={palette.base} />;
  if (state === "proLocked" || state === "orderLocked") return <IconCircle icon="lock" />;
  return (
    <View
      className="h-10 w-10 items-center justify-center rounded-full"
      style={{ backgroundColor: palette.tint }}
    >
      <Text variant="bodyBold" color={palette.base}>
        {lessonNumber}
      </Text>
    </View>
  );
}

function describeLesson(
  { durationMinutes, stepCount, hasPatchChallenge }: LessonSummary,
  stepIndex: number,
): string {
  const duration = `${durationMinutes} min`;
  if (stepIndex > 0) return `${duration} · Step ${Math.min(stepIndex + 1, stepCount)} of ${stepCount}`;
  return hasPatchChallenge ? `${duration} · Patch challenge` : duration;
}

type LessonListItemProps = LessonMarkerProps & { lessonId: string; onPress: () => void };

export function LessonListItem({ lessonId, lessonNumber, state, onPress }: LessonListItemProps) {
  const summary = getLessonSummary(lessonId);
  const subtitle = describeLesson(summary, useLessonProgress(lessonId)?.stepIndex ?? 0);

  return (
    <Row
      label={`Lesson ${lessonNumber}, ${summary.title}, ${ACCESS_STATE_LABELS[state]}, ${subtitle}`}
      title={summary.title}
      subtitle={subtitle}
      leading={<LessonMarker lessonNumber={lessonNumber} state={state} />}
      trailing={state === "orderLocked" ? null : undefined}
      onPress={onPress}
    />
  );
}
