import { useEffect, useState } from "react";

import type { AchievementCode } from "@/domain/achievements/definitions";
import { useUncelebratedAchievements } from "@/src/hooks/useAchievements";
import { useProgressActions } from "@/src/hooks/useProgress";

/** Returns the achievements that were new when the component mounted, and records that it has shown them. */
export function useCelebratedCodes(): AchievementCode[] {
  const { markAchievementsCelebrated } = useProgressActions();
  const achievements = useUncelebratedAchievements();
  const [codes] = useState(() => achievements.map(({ code }) => code));

  useEffect(() => {
    if (codes.length > 0) void markAchievementsCelebrated(codes);
  }, [codes, markAchievementsCelebrated]);

  return codes;
}
