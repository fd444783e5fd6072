import type { ReviewItem } from "../sync/records";
import { DAY_MS, formatTimestamp } from "../time";

/** The interval after the first, second and third correct answer. The third also clears the item. */
const REVIEW_INTERVAL_DAYS = [1, 3, 7];

export const CORRECT_ANSWERS_TO_CLEAR = REVIEW_INTERVAL_DAYS.length;

export function createMissedReviewItem(nowMs: number): ReviewItem {
  return { dueAt: formatTimestamp(nowMs), correctStreak: 0, cleared: false };
}

/** A new miss is due at once, even when it comes from a device whose clock is ahead. */
export function isReviewDue(item: ReviewItem, nowMs: number): boolean {
  return !item.cleared && (item.correctStreak === 0 || Date.parse(item.dueAt) <= nowMs);
}

/** A correct answer advances the schedule only when the item is due. */
export function applyReviewAnswer(item: ReviewItem, isCorrect: boolean, nowMs: number): ReviewItem {
  if (!isCorrect) return createMissedReviewItem(nowMs);
  if (!isReviewDue(item, nowMs)) return item;

  const intervalDays = REVIEW_INTERVAL_DAYS[item.correctStreak] ?? 0;
  const correctStreak = item.correctStreak + 1;
  return {
    dueAt: formatTimestamp(nowMs + intervalDays * DAY_MS),
    correctStreak,
    cleared: correctStreak >= CORRECT_ANSWERS_TO_CLEAR,
  };
}
