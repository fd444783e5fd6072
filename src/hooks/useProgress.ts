import { useMemo } from "react";
import { useStore } from "zustand";

import { hasDate } from "@/domain/progress/dateRanges";
import { summarizeStreak, type StreakSummary } from "@/domain/progress/streak";
import type { Totals } from "@/domain/progress/totals";
import { calculateLevelProgress, type LevelProgress } from "@/domain/progress/xp";
import type { DailyAttempt, DrillRound, LessonProgress } from "@/domain/sync/records";
import type { LocalDate } from "@/domain/time";
import {
  selectDueReviewStepIds,
  selectHearts,
  selectUpcomingReviews,
  sortDrillRounds,
  type HeartStatus,
  type UpcomingReviews,
} from "@/src/stores/progress/progressSelectors";

import { useDerivedState, useStores } from "./useStores";
import { useToday } from "./useTime";

export function useProgressActions() {
  return useStores().progressActions;
}

/** Subscribes to one field of the totals, such as `completedLessonIds`. */
export function useTotal<Key extends keyof Totals>(key: Key): Totals[Key] {
  return useStore(useStores().progress, (state) => state.totals[key]);
}

export function useHearts(): HeartStatus {
  return useDerivedState(selectHearts);
}

export function useLevel(): LevelProgress {
  return calculateLevelProgress(useTotal("xp"));
}

export function useStreak(): StreakSummary {
  const passedDates = useTotal("passedDates");
  const today = useToday();
  return useMemo(() => summarizeStreak(passedDates, today), [passedDates, today]);
}

export function useDailyAttempt(date: LocalDate): DailyAttempt {
  const passed = hasDate(useTotal("passedDates"), date);
  const tries = useStore(useStores().progress, (state) => state.dailyAttempts[date]?.tries ?? 0);
  return { passed, tries };
}

/** Returns undefined for a lesson that has not been started. */
export function useLessonProgress(lessonId: string): LessonProgress | undefined {
  return useStore(useStores().progress, (state) => state.lessons[lessonId]);
}

/** Longest due first. */
export function useDueReviewStepIds(): string[] {
  return useDerivedState(selectDueReviewStepIds);
}

export function useUpcomingReviews(): UpcomingReviews | null {
  return useDerivedState(selectUpcomingReviews);
}

/** The recent rounds of every skill, oldest first. */
export function useDrillRounds(): DrillRound[] {
  const drillRounds = useStore(useStores().progress, (state) => state.drillRounds);
  return useMemo(() => sortDrillRounds(drillRounds), [drillRounds]);
}
