import { compareValues } from "../compare";
import type { Timestamp } from "../time";
import { addDate, hasDate, type DateRange } from "./dateRanges";
import type { EventPayload, ProgressEvent } from "./events";
import { selectRecentHeartEvents, type HeartEvent } from "./hearts";
import { createXpLine, sumXp, type XpLine } from "./xp";

export type UnlockedAchievement = { code: string; unlockedAt: Timestamp };

/** Everything that a user's events establish. Its size depends on the course, not on the event count. */
export type Totals = {
  xp: number;
  heartEvents: HeartEvent[];
  completedLessonIds: string[];
  checkpointActIds: number[];
  placementActIds: number[];
  /** The dates whose Daily Patch was passed: one range for each streak. */
  passedDates: DateRange[];
  achievements: UnlockedAchievement[];
  perfectLessonCount: number;
  firstTryCount: number;
  drillRoundCount: number;
  perfectDrillCount: number;
};

export const EMPTY_TOTALS: Totals = {
  xp: 0,
  heartEvents: [],
  completedLessonIds: [],
  checkpointActIds: [],
  placementActIds: [],
  passedDates: [],
  achievements: [],
  perfectLessonCount: 0,
  firstTryCount: 0,
  drillRoundCount: 0,
  perfectDrillCount: 0,
};

/** Returns the XP that `event` pays on top of `totals`. A checkpoint pays once, and a Daily Patch once per date. */
export function listXpLines(totals: Totals, event: EventPayload): XpLine[] {
  switch (event.type) {
    case "lessonCompleted":
      return event.isPerfect
        ? [createXpLine("lesson"), createXpLine("perfectLesson")]
        : [createXpLine("lesson")];
    case "checkpointPassed":
      return totals.checkpointActIds.includes(event.actId) ? [] : [createXpLine("checkpoint")];
    case "dailyPassed":
      return hasDate(totals.passedDates, event.date) ? [] : [createXpLine("dailyPatch")];
    default:
      return [];
  }
}

function addToSortedSet<T extends string | number>(items: T[], item: T): T[] {
  return items.includes(item) ? items : [...items, item].sort(compareValues);
}

/** Keeps the earliest `unlockedAt` when two devices unlock the same achievement. */
function addAchievement(achievements: UnlockedAchievement[], added: UnlockedAchievement) {
  const existing = achievements.find(({ code }) => code === added.code);
  if (existing && existing.unlockedAt <= added.unlockedAt) return achievements;
  return [...achievements.filter((achievement) => achievement !== existing), added].sort((left, right) =>
    compareValues(left.code, right.code),
  );
}

function getChangedFields(totals: Totals, event: ProgressEvent, nowMs: number): Partial<Totals> {
  switch (event.type) {
    case "lessonCompleted":
      return {
        completedLessonIds: addToSortedSet(totals.completedLessonIds, event.lessonId),
        perfectLessonCount: totals.perfectLessonCount + Number(event.isPerfect),
      };
    case "checkpointPassed":
      return {
        checkpointActIds: addToSortedSet(totals.checkpointActIds, event.actId),
        firstTryCount: totals.firstTryCount + Number(event.isFirstTry),
      };
    case "dailyPassed":
      return {
        passedDates: addDate(totals.passedDates, event.date),
        firstTryCount: totals.firstTryCount + Number(event.isFirstTry),
      };
    case "placementPassed":
      return { placementActIds: addToSortedSet(totals.placementActIds, event.actId) };
    case "drillCompleted":
      return {
        drillRoundCount: totals.drillRoundCount + 1,
        perfectDrillCount: totals.perfectDrillCount + Number(event.correctCount === event.questionCount),
      };
    case "achievementUnlocked":
      return {
        achievements: addAchievement(totals.achievements, { code: event.code, unlockedAt: event.occurredAt }),
      };
    case "heartLost":
    case "heartRestored":
      return { heartEvents: selectRecentHeartEvents([...totals.heartEvents, event], nowMs) };
  }
}

/**
 * Folds `events` into `totals`. The result does not depend on their order, but the caller must apply each
 * event only once. `nowMs` decides which heart events have expired.
 */
export function applyEvents(totals: Totals, events: readonly ProgressEvent[], nowMs: number): Totals {
  return events.reduce(
    (current, event) => ({
      ...current,
      ...getChangedFields(current, event, nowMs),
      xp: current.xp + sumXp(listXpLines(current, event)),
    }),
    totals,
  );
}
