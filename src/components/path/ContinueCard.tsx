import { useNavigation } from "@react-navigation/native";

import type { CourseItem } from "@/domain/access/courseAccess";
import { ActionCard, type ActionCardProps } from "@/src/components/ui/ActionCard";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { BRAND_PALETTE, COLORS, getActPalette } from "@/src/components/ui/tokens";
import { getAct, getModule } from "@/src/data/course/course";
import { getLessonSummary } from "@/src/data/course/lessonIndex";
import { useCourseAccess } from "@/src/hooks/useAccess";
import { useLessonProgress } from "@/src/hooks/useProgress";

import { useCourseItemOpener } from "./useCourseItemOpener";

type CardBodyProps = Omit<ActionCardProps, "label" | "children"> & { fraction: number };

function CardBody({ fraction, ...cardProps }: CardBodyProps) {
  return (
    <ActionCard label={`${cardProps.overline}, ${cardProps.title}`} {...cardProps}>
      <ProgressBar
        fraction={fraction}
        color={COLORS.accent}
        trackColor={COLORS.translucentWhite}
        className="mt-2.5"
      />
    </ActionCard>
  );
}

type LessonCardProps = { item: Extract<CourseItem, { kind: "lesson" }>; onPress: () => void };

function LessonCard({ item: { actId, moduleId, lessonId }, onPress }: LessonCardProps) {
  const access = useCourseAccess();
  const stepIndex = useLessonProgress(lessonId)?.stepIndex ?? 0;
  const { title, durationMinutes, stepCount } = getLessonSummary(lessonId);
  const isProLocked = access.getLessonState(lessonId) === "proLocked";
  const completedLessonCount = access.countCompletedLessons(moduleId) + stepIndex / stepCount;
  const action = completedLessonCount > 0 ? "Continue" : "Start";

  return (
    <CardBody
      overline={isProLocked ? "Continue with Pro" : `${action} · ${durationMinutes} min`}
      title={title}
      icon={isProLocked ? "lock" : "play"}
      fraction={completedLessonCount / getModule(moduleId).lessonIds.length}
      palette={getActPalette(actId)}
      onPress={onPress}
    />
  );
}

export function ContinueCard() {
  const navigation = useNavigation();
  const { nextItem } = useCourseAccess();
  const { openItem, blockerSheet } = useCourseItemOpener();

  if (!nextItem) {
    return (
      <CardBody
        overline="Course complete"
        title="Keep your ears sharp"
        icon="trophy"
        fraction={1}
        palette={BRAND_PALETTE}
        onPress={() => navigation.navigate("Tabs", { screen: "Practice" })}
      />
    );
  }
  return (
    <>
      {nextItem.kind === "lesson" ? (
        <LessonCard item={nextItem} onPress={() => openItem(nextItem)} />
      ) : (
        <CardBody
          overline="Continue · Checkpoint"
          title={`Build the ${getAct(nextItem.actId).checkpointName}`}
          icon="flag"
          fraction={1}
          palette={getActPalette(nextItem.actId)}
          onPress={() => openItem(nextItem)}
        />
      )}
      {blockerSheet}
    </>
  );
}
