import { CORRECT_ANSWERS_TO_CLEAR } from "@/domain/progress/review";
import type { ReviewItem } from "@/domain/sync/records";
import { countDaysBetween, getLocalDate, type LocalDate } from "@/domain/time";
import type { ResultNote } from "@/src/components/player/ResultPanel";
import { formatLongDate, formatWeekday } from "@/src/components/ui/dateFormatting";
import { formatClockTime, formatCount } from "@/src/components/ui/formatting";
import type { UpcomingReviews } from "@/src/stores/progress/progressSelectors";

export const HEART_RESTORED_NOTE: ResultNote = { icon: "heart", text: "You won a heart back." };

export type ReviewOutcome = { item: ReviewItem; isHeartRestored: boolean };

/** Returns "today at 4:10 PM", "tomorrow" or "on Tuesday". */
function formatDueTime(dueAtMs: number, today: LocalDate): string {
  const dueDate = getLocalDate(dueAtMs);
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount <= 0) return `today at ${formatClockTime(dueAtMs)}`;
  if (dayCount === 1) return "tomorrow";
  return `on ${dayCount < 7 ? formatWeekday(dueDate) : formatLongDate(dueDate)}`;
}

export function describeUpcomingReviews({ count, dueAtMs }: UpcomingReviews, today: LocalDate): string {
  return `${formatCount(count, "question comes", "questions come")} back ${formatDueTime(dueAtMs, today)}.`;
}

function describeSchedule({ cleared, correctStreak, dueAt }: ReviewItem, today: LocalDate): ResultNote {
  if (cleared)
    return {
      icon: "check-double",
      text: `Right ${CORRECT_ANSWERS_TO_CLEAR} times in a row, so this one is cleared.`,
    };
  if (correctStreak === 0)
    return { icon: "rotate-left", text: "No harm done. It stays on your review list." };
  return { icon: "calendar-day", text: `This one returns ${formatDueTime(Date.parse(dueAt), today)}.` };
}

export function describeReviewOutcome(
  { item, isHeartRestored }: ReviewOutcome,
  today: LocalDate,
): ResultNote {
  const scheduleNote = describeSchedule(item, today);
  if (!isHeartRestored) return scheduleNote;
  return { ...HEART_RESTORED_NOTE, text: `${HEART_RESTORED_NOTE.text} ${scheduleNote.text}` };
}
