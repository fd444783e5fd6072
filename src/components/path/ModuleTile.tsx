import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import type { AccessState } from "@/domain/access/courseAccess";
import { formatCount } from "@/src/components/ui/formatting";
import { getModuleDrawing } from "@/src/components/ui/line-art/drawings";
import type { CourseModule } from "@/src/data/course/course";

import { Tile } from "./Tile";

type ModuleTileProps = { courseModule: CourseModule; state: AccessState; completedLessonCount: number };

export const ModuleTile = memo(function ModuleTile({
  courseModule,
  state,
  completedLessonCount,
}: ModuleTileProps) {
  const navigation = useNavigation();
  const { id: moduleId, title, lessonIds } = courseModule;
  const lessonCountText = formatCount(lessonIds.length, "lesson");
  const details: Record<AccessState, string> = {
    proLocked: "With Pro",
    orderLocked: lessonCountText,
    available: lessonCountText,
    inProgress: `${completedLessonCount} / ${lessonIds.length}`,
    complete: "Complete",
  };

  function openModule() {
    if (state === "proLocked")
      navigation.navigate("Paywall", { destination: { name: "Module", params: { moduleId } } });
    else navigation.navigate("Module", { moduleId });
  }

  return (
    <Tile
      overline={`Module ${moduleId}`}
      title={title}
      detail={details[state]}
      drawing={getModuleDrawing(moduleId)}
      state={state}
      fraction={state === "inProgress" ? completedLessonCount / lessonIds.length : undefined}
      onPress={openModule}
    />
  );
});
