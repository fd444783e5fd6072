import type { LessonPosition, LessonProgress } from "../sync/records";
import { formatTimestamp } from "../time";

export const START_POSITION: LessonPosition = { stepIndex: 0, missedStepIds: [], retryStepIds: [] };

export function getPosition(progress: LessonPosition = START_POSITION): LessonPosition {
  const { stepIndex, missedStepIds, retryStepIds } = progress;
  return { stepIndex, missedStepIds, retryStepIds };
}

export function setPosition(progress: LessonProgress | undefined, position: LessonPosition): LessonProgress {
  const completedAt = progress?.completedAt ?? null;
  return { ...getPosition(position), status: completedAt ? "complete" : "inProgress", completedAt };
}

/** Keeps the time of the first completion, and rewinds so that a replay starts from the first step. */
export function markComplete(progress: LessonProgress | undefined, nowMs: number): LessonProgress {
  return {
    ...START_POSITION,
    status: "complete",
    completedAt: progress?.completedAt ?? formatTimestamp(nowMs),
  };
}
