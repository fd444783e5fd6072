import { addDays, getWeekdayIndex, type LocalDate } from "../time";
import { countDates, hasDate, type DateRange } from "./dateRanges";

/** Time zones span 26 hours, so westward travel moves the local date back by at most two days. */
const MAX_WESTWARD_SHIFT_DAYS = 2;
const DAYS_PER_WEEK = 7;

export function calculateLongestStreak(passedDates: readonly DateRange[]): number {
  return passedDates.reduce((longest, range) => Math.max(longest, countDates(range)), 0);
}

/** Returns 0 when the streak has lapsed, that is, when its last pass was before yesterday. */
export function calculateStreak(passedDates: readonly DateRange[], today: LocalDate): number {
  const yesterday = addDays(today, -1);
  const latestDate = addDays(today, MAX_WESTWARD_SHIFT_DAYS);
  return calculateLongestStreak(
    passedDates.filter((range) => range.last >= yesterday && range.first <= latestDate),
  );
}

export type WeekDay = { date: LocalDate; isPassed: boolean; isToday: boolean };

export type StreakSummary = {
  streak: number;
  longestStreak: number;
  lastDailyDate: LocalDate | null;
  isPassedToday: boolean;
  /** Monday to Sunday of the week that contains today. */
  week: WeekDay[];
};

export function summarizeStreak(passedDates: readonly DateRange[], today: LocalDate): StreakSummary {
  const monday = addDays(today, -getWeekdayIndex(today));
  const weekDates = Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => addDays(monday, dayIndex));
  return {
    streak: calculateStreak(passedDates, today),
    longestStreak: calculateLongestStreak(passedDates),
    lastDailyDate: passedDates.at(-1)?.last ?? null,
    isPassedToday: hasDate(passedDates, today),
    week: weekDates.map((date) => ({ date, isPassed: hasDate(passedDates, date), isToday: date === today })),
  };
}
