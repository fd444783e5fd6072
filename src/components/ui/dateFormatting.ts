import type { LocalDate, Timestamp } from "@/domain/time";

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

/** Returns "January 17, 2027" or "Jan 17, 2027", in the device's time zone. */
export function formatDate(time: Timestamp | number, month: "long" | "short" = "long"): string {
  return new Date(time).toLocaleDateString("en-US", { month, day: "numeric", year: "numeric" });
}
