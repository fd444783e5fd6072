import { hasPro } from "@/domain/access/entitlement";
import type { RecordCounts } from "@/domain/achievements/achievements";
import { compareValues } from "@/domain/compare";
import { calculateHearts, FULL_HEARTS, type Hearts } from "@/domain/progress/hearts";
import { isReviewDue } from "@/domain/progress/review";
import type { DrillRound, ReviewItem } from "@/domain/sync/records";
import { getLocalDate } from "@/domain/time";
import { findQuestionSummary } from "@/src/data/course/lessonIndex";
import type { StoredPreset } from "@/src/storage/presetRepository";

import type { StateStores } from "../stateStores";
import type { ProgressState } from "./progressState";

export function selectIsPro({ entitlements, time }: StateStores): boolean {
  return hasPro(entitlements.getState(), time.getState().nowMs);
}

export function selectIsOnboarded({ progress }: StateStores): boolean {
  return progress.getState().profile.experienceLevel !== null;
}

/** A Pro learner has `isUnlimited` and a full count. `isOutOfHearts` blocks lessons, and nothing else. */
export type HeartStatus = Hearts & { isUnlimited: boolean; isOutOfHearts: boolean };

export function selectHearts(stores: StateStores): HeartStatus {
  const isUnlimited = selectIsPro(stores);
  const { heartEvents } = stores.progress.getState().totals;
  const hearts = isUnlimited ? FULL_HEARTS : calculateHearts(heartEvents, stores.time.getState().nowMs);
  return { ...hearts, isUnlimited, isOutOfHearts: hearts.count === 0 };
}

/** Every act and checkpoint of Path selects these on each store update, the clock's ticks included. */
const startedLessonIdsCache = new WeakMap<ProgressState["lessons"], string[]>();

export function selectStartedLessonIds({ progress }: StateStores): string[] {
  const { lessons } = progress.getState();
  const lessonIds =
    startedLessonIdsCache.get(lessons) ??
    Object.keys(lessons).filter((lessonId) => lessons[lessonId]?.status === "inProgress");
  startedLessonIdsCache.set(lessons, lessonIds);
  return lessonIds;
}

/** Soonest first. An item whose step has left the course is ignored. */
function selectOpenReviews({ progress }: StateStores): (ReviewItem & { stepId: string })[] {
  return Object.entries(progress.getState().reviewItems)
    .filter(([stepId, item]) => !item.cleared && findQuestionSummary(stepId))
    .map(([stepId, item]) => ({ ...item, stepId }))
    .sort(
      (left, right) => compareValues(left.dueAt, right.dueAt) || compareValues(left.stepId, right.stepId),
    );
}

export function selectDueReviewStepIds(stores: StateStores): string[] {
  const { nowMs } = stores.time.getState();
  return selectOpenReviews(stores)
    .filter((item) => isReviewDue(item, nowMs))
    .map(({ stepId }) => stepId);
}

/** `dueAtMs` is when the next item falls due, and `count` is the number that fall due on that local date. */
export type UpcomingReviews = { dueAtMs: number; count: number };

export function selectUpcomingReviews(stores: StateStores): UpcomingReviews | null {
  const { nowMs } = stores.time.getState();
  const dueTimesMs = selectOpenReviews(stores)
    .filter((item) => !isReviewDue(item, nowMs))
    .map(({ dueAt }) => Date.parse(dueAt));
  const [dueAtMs] = dueTimesMs;
  if (dueAtMs === undefined) return null;

  const dueDate = getLocalDate(dueAtMs);
  return { dueAtMs, count: dueTimesMs.filter((timeMs) => getLocalDate(timeMs) === dueDate).length };
}

export function sortDrillRounds(drillRounds: ProgressState["drillRounds"]): DrillRound[] {
  return Object.values(drillRounds).sort((left, right) => compareValues(left.completedAt, right.completedAt));
}

export function countRecords(
  reviewItems: ProgressState["reviewItems"],
  presets: readonly StoredPreset[],
): RecordCounts {
  return {
    savedPatchCount: presets.filter(({ origin }) => origin === "freeplay").length,
    clearedReviewCount: Object.values(reviewItems).filter(({ cleared }) => cleared).length,
  };
}
