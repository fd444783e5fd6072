import { useNavigation } from "@react-navigation/native";

import type { CourseItem } from "@/domain/access/courseAccess";
import { Button } from "@/src/components/ui/Button";
import { getAct, getModule, type CourseModule } from "@/src/data/course/course";
import { useCourseAccess } from "@/src/hooks/useAccess";

type ModuleActionProps = {
  courseModule: CourseModule;
  nextItem: CourseItem;
  onOpenItem: (item: CourseItem) => void;
};

/** Leads to the course's next unfinished item, whether or not it is in this module. */
export function ModuleAction({ courseModule, nextItem, onOpenItem }: ModuleActionProps) {
  const navigation = useNavigation();
  const { getLessonState } = useCourseAccess();
  const openNextItem = () => onOpenItem(nextItem);

  if (nextItem.kind === "checkpoint")
    return <Button label={`Build the ${getAct(nextItem.actId).checkpointName}`} onPress={openNextItem} />;

  const { moduleId, lessonId } = nextItem;
  const state = getLessonState(lessonId);
  if (state === "proLocked") return <Button label="Keep going with Pro" onPress={openNextItem} />;
  if (moduleId !== courseModule.id) {
    return (
      <Button
        label={`Go to ${getModule(moduleId).title}`}
        onPress={() => navigation.navigate("Module", { moduleId })}
      />
    );
  }

  const lessonNumber = courseModule.lessonIds.indexOf(lessonId) + 1;
  return (
    <Button
      label={`${state === "inProgress" ? "Continue" : "Start"} lesson ${lessonNumber}`}
      onPress={openNextItem}
    />
  );
}
