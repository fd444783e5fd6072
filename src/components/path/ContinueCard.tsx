import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import type { CourseItem } from "@/domain/access/courseAccess";
import type { IconName } from "@/src/components/ui/Icon";
import { IconCircle } from "@/src/components/ui/IconCircle";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Text } from "@/src/components/ui/Text";
import { BRAND_PALETTE, COLORS, getActPalette, type Palette } from "@/src/components/ui/tokens";
import { Touchable } from "@/src/components/ui/Touchable";
import { getAct, getModule } from "@/src/data/course/course";
import { getLessonSummary } from "@/src/data/course/lessonIndex";
import { useCourseAccess } from "@/src/hooks/useAccess";
import { useLessonProgress } from "@/src/hooks/useProgress";

import { useCourseItemOpener } from "./useCourseItemOpener";

type CardBodyProps = {
  overline: string;
  title: string;
  icon: IconName;
  fraction: number;
  palette: Palette;
  onPress: () => void;
};

function CardBody({ overline, title, icon, fraction, palette, onPress }: CardBodyProps) {
  return (
    <Touchable
      label={`${overline}, ${title}`}
      onPress={onPress}
      className="flex-row items-center gap-4 rounded-card p-4"
      style={{ backgroundColor: palette.base }}
    >
      <View className="flex-1">
        <Text variant="overline" color={palette.tint}>
          {overline}
        </Text>
        <Text variant="heading" color={COLORS.white}>
          {title}
        </Text>
        <ProgressBar
          fraction={fraction}
          color={COLORS.accent}
          trackColor={COLORS.translucentWhite}
          className="mt-2.5"
        />
      </View>
      <IconCircle icon={icon} size={56} color={palette.base} backgroundColor={COLORS.white} />
    </Touchable>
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
