import { useMemo } from "react";
import { useStore } from "zustand";

import { listAchievementProgress, type AchievementProgress } from "@/domain/achievements/achievements";
import { countRecords } from "@/src/stores/progress/progressSelectors";

import { usePresets } from "./usePresets";
import { useStores } from "./useStores";

/** Every achievement in display order, with the progress toward those that are locked. */
export function useAchievements(): AchievementProgress[] {
  const { progress } = useStores();
  const totals = useStore(progress, (state) => state.totals);
  const reviewItems = useStore(progress, (state) => state.reviewItems);
  const { presets } = usePresets();
  return useMemo(
    () => listAchievementProgress(totals, countRecords(reviewItems, presets)),
    [totals, reviewItems, presets],
  );
}

export function useHasUncelebratedAchievements(): boolean {
  return useStore(useStores().progress, (state) => state.uncelebratedCodes.length > 0);
}

/** Unlocked here and not yet shown. Once shown, pass their codes to the `markAchievementsCelebrated` action. */
export function useUncelebratedAchievements(): AchievementProgress[] {
  const codes = useStore(useStores().progress, (state) => state.uncelebratedCodes);
  const achievements = useAchievements();
  return useMemo(() => achievements.filter(({ code }) => codes.includes(code)), [achievements, codes]);
}
