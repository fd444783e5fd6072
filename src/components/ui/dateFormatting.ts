import type { LocalDate } from "@/domain/time";

/** A date-only string parses as midnight UTC, so it is also formatted in UTC. */
function formatLocalDate(date: LocalDate, options: Intl.DateTimeFormatOptions): string {
  return new Date(date).toLocaleDateString("en-US", { ...options, timeZone: "UTC" });
}

/** Returns "Sunday". */
export function formatWeekday(date: LocalDate): string {
  return formatLocalDate(date, { weekday: "long" });
}

/** Returns "Sunday, January 10". */
export function formatLongDate(date: LocalDate): string {
  return formatLocalDate(date, { weekday: "long", month: "long", day: "numeric" });
}
