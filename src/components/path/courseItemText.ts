import type { AccessState, CourseItem } from "@/domain/access/courseAccess";
import { getAct, getModule } from "@/src/data/course/course";
import { getLessonSummary } from "@/src/data/course/lessonIndex";

/** How a screen reader says each state. */
export const ACCESS_STATE_LABELS: Record<AccessState, string> = {
  proLocked: "needs Pro",
  orderLocked: "locked",
  available: "available",
  inProgress: "in progress",
  complete: "complete",
};

export function describePrerequisite(nextItem: CourseItem): string {
  if (nextItem.kind === "checkpoint")
    return `Pass the ${getAct(nextItem.actId).checkpointName} checkpoint first.`;
  return `Finish “${getLessonSummary(nextItem.lessonId).title}” in ${getModule(nextItem.moduleId).title} first.`;
}
