import { countDaysBetween, getLocalDate, type LocalDate, type Timestamp } from "@/domain/time";
import { formatDate } from "@/src/components/ui/dateFormatting";

const MAX_RELATIVE_DAYS = 6;

export function formatEditDate(updatedAt: Timestamp, today: LocalDate): string {
  const dayCount = countDaysBetween(getLocalDate(Date.parse(updatedAt)), today);
  if (dayCount <= 0) return "Edited today";
  if (dayCount === 1) return "Edited yesterday";
  if (dayCount <= MAX_RELATIVE_DAYS) return `Edited ${dayCount} days ago`;
  return `Edited ${formatDate(updatedAt, "short")}`;
}
