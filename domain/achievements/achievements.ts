import { countDates } from "../progress/dateRanges";
import { calculateLongestStreak } from "../progress/streak";
import type { Totals } from "../progress/totals";
import { calculateLevel } from "../progress/xp";
import type { Timestamp } from "../time";
import {
  ACHIEVEMENT_CODES,
  ACHIEVEMENTS,
  type AchievementCode,
  type AchievementDefinition,
  type AchievementMetric,
} from "./definitions";

/** The metrics that come from records. The rest come from the totals. */
export type RecordCounts = { savedPatchCount: number; clearedReviewCount: number };

export type AchievementProgress = AchievementDefinition & {
  code: AchievementCode;
  /** In [0, `target`]. It stays at `target` once the achievement is unlocked. */
  current: number;
  unlockedAt: Timestamp | null;
};

function calculateMetrics(totals: Totals, recordCounts: RecordCounts): Record<AchievementMetric, number> {
  return {
    ...recordCounts,
    lessonCount: totals.completedLessonIds.length,
    perfectLessonCount: totals.perfectLessonCount,
    checkpointCount: totals.checkpointActIds.length,
    firstTryCount: totals.firstTryCount,
    dailyCount: totals.passedDates.reduce((sum, range) => sum + countDates(range), 0),
    longestStreak: calculateLongestStreak(totals.passedDates),
    drillRoundCount: totals.drillRoundCount,
    perfectDrillCount: totals.perfectDrillCount,
    level: calculateLevel(totals.xp),
  };
}

export function listAchievementProgress(totals: Totals, recordCounts: RecordCounts): AchievementProgress[] {
  const metrics = calculateMetrics(totals, recordCounts);
  return ACHIEVEMENT_CODES.map((code) => {
    const definition = ACHIEVEMENTS[code];
    const unlockedAt = totals.achievements.find((unlocked) => unlocked.code === code)?.unlockedAt ?? null;
    const current = unlockedAt ? definition.target : Math.min(metrics[definition.metric], definition.target);
    return { ...definition, code, current, unlockedAt };
  });
}

/** Returns the achievements whose target is met but that `totals` does not list yet. */
export function findNewAchievements(totals: Totals, recordCounts: RecordCounts): AchievementCode[] {
  return listAchievementProgress(totals, recordCounts)
    .filter(({ current, target, unlockedAt }) => unlockedAt === null && current >= target)
    .map(({ code }) => code);
}
