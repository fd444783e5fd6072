import type { LocalDate, Timestamp } from "@/domain/time";

// `toLocaleDateString` would load locale data and build a formatter during a screen's first render.
const WEEKDAY_NAMES = ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"];
const MONTH_NAMES = [
  "January",
  "February",
  "March",
  "April",
  "May",
  "June",
  "July",
  "August",
  "September",
  "October",
  "November",
  "December",
];

/** Returns "Sunday". A date-only string parses as midnight UTC, so it is also read in UTC. */
export function formatWeekday(date: LocalDate): string {
  return WEEKDAY_NAMES[new Date(date).getUTCDay()] ?? "";
}

/** Returns "Sunday, January 10". */
export function formatLongDate(date: LocalDate): string {
  const midnight = new Date(date);
  return `${formatWeekday(date)}, ${MONTH_NAMES[midnight.getUTCMonth()]} ${midnight.getUTCDate()}`;
}

/** Returns "January 17, 2027" or "Jan 17, 2027", in the device's time zone. */
export function formatDate(time: Timestamp | number, month: "long" | "short" = "long"): string {
  const date = new Date(time);
  const monthName = MONTH_NAMES[date.getMonth()] ?? "";
  return `${month === "short" ? monthName.slice(0, 3) : monthName} ${date.getDate()}, ${date.getFullYear()}`;
}
