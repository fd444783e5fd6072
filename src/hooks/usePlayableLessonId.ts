import { useCourseAccess } from "./useAccess";
import { useHearts } from "./useProgress";

/** Returns the learner's next lesson, unless hearts or the Pro lock block it. */
export function usePlayableLessonId(): string | undefined {
  const { nextItem, getLessonState } = useCourseAccess();
  const { isOutOfHearts } = useHearts();
  if (isOutOfHearts || nextItem?.kind !== "lesson") return undefined;
  return getLessonState(nextItem.lessonId) === "proLocked" ? undefined : nextItem.lessonId;
}
