import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useIsAnySheetOpen } from "@/src/components/ui/openSheets";
import { useHasUncelebratedAchievements } from "@/src/hooks/useAchievements";

import { AchievementSheet } from "./AchievementSheet";

/** Lets a screen transition, or the dismissal of another sheet, finish first. */
const OPEN_DELAY_MS = 500;

function DelayedAchievementSheet() {
  const isAnySheetOpen = useIsAnySheetOpen();
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    if (isAnySheetOpen) return;
    const timer = setTimeout(() => setIsOpen(true), OPEN_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isAnySheetOpen]);

  return isOpen ? <AchievementSheet /> : null;
}

/** Shows new achievements while its screen is focused, once no other sheet is open. */
export function AchievementCelebration() {
  const isFocused = useIsFocused();
  const hasNewAchievements = useHasUncelebratedAchievements();
  return isFocused && hasNewAchievements ? <DelayedAchievementSheet /> : null;
}
