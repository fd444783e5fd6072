import { addDays, countDaysBetween, type LocalDate } from "../time";

/** Consecutive dates, including both ends. */
export type DateRange = { first: LocalDate; last: LocalDate };

export function hasDate(ranges: readonly DateRange[], date: LocalDate): boolean {
  return ranges.some((range) => range.first <= date && date <= range.last);
}

export function countDates(range: DateRange): number {
  return countDaysBetween(range.first, range.last) + 1;
}

/** Adds `date` to a set of dates that is stored as ascending ranges, and joins the ranges that it connects. */
export function addDate(ranges: DateRange[], date: LocalDate): DateRange[] {
  if (hasDate(ranges, date)) return ranges;

  const previousDate = addDays(date, -1);
  const nextDate = addDays(date, 1);
  const first = ranges.find((range) => range.last === previousDate)?.first ?? date;
  const last = ranges.find((range) => range.first === nextDate)?.last ?? date;
  return [
    ...ranges.filter((range) => range.last < first),
    { first, last },
    ...ranges.filter((range) => range.first > last),
  ];
}
