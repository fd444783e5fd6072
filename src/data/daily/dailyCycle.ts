import { countDaysBetween, type LocalDate } from "@/domain/time";

/**
 * The Daily Patch repeats after 53 weeks: the fewest whole weeks that exceed 366 days. A day of the cycle always
 * falls on the same weekday, so auditing the cycle covers every date.
 */
const CYCLE_DAY_COUNT = 53 * 7;

/** A Monday. */
const CYCLE_START_DATE = "2024-01-01";

/** From Monday to Sunday. */
export const CONTROL_COUNT_BY_WEEKDAY = [2, 3, 3, 4, 4, 5, 5];

export type CycleDay = {
  familyId: string;
  /** The number of earlier days in the cycle that have this family. */
  variationIndex: number;
  controlCount: number;
};

/** Returns the item at `index`, counting on from the start of `items` after its end. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError(`No item at index ${index} of ${items.length} items`);
  return item;
}

/** The families take turns, in the order of `familyIds`. */
export function listCycleDays(familyIds: string[]): CycleDay[] {
  return Array.from({ length: CYCLE_DAY_COUNT }, (_, dayIndex) => ({
    familyId: getCyclicItem(familyIds, dayIndex),
    variationIndex: Math.floor(dayIndex / familyIds.length),
    controlCount: getCyclicItem(CONTROL_COUNT_BY_WEEKDAY, dayIndex),
  }));
}

export function getCycleDay(date: LocalDate, familyIds: string[]): CycleDay {
  const dayCount = countDaysBetween(CYCLE_START_DATE, date);
  if (!Number.isInteger(dayCount)) throw new Error(`date must have the format YYYY-MM-DD, got "${date}"`);

  // The remainder is negative for a date before CYCLE_START_DATE.
  return getCyclicItem(listCycleDays(familyIds), (dayCount % CYCLE_DAY_COUNT) + CYCLE_DAY_COUNT);
}
