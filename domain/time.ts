export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An instant in the format of `Date.prototype.toISOString`. Timestamps sort chronologically as strings. */
export type Timestamp = string;

/** A calendar date with no time zone, as "YYYY-MM-DD". Dates sort chronologically as strings. */
export type LocalDate = string;

export function formatTimestamp(timeMs: number): Timestamp {
  return new Date(timeMs).toISOString();
}

/** Returns the date at `timeMs` in the device's time zone. */
export function getLocalDate(timeMs: number): LocalDate {
  const offsetMs = new Date(timeMs).getTimezoneOffset() * MINUTE_MS;
  return getUtcDate(timeMs - offsetMs);
}

function getUtcDate(timeMs: number): LocalDate {
  return formatTimestamp(timeMs).slice(0, "YYYY-MM-DD".length);
}

// A date-only string parses as midnight UTC, so daylight saving time cannot affect this arithmetic.

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return getUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date: LocalDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}
