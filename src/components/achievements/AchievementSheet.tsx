import { useEffect, useState } from "react";

import { ACHIEVEMENTS, type AchievementCode } from "@/domain/achievements/definitions";
import { Button } from "@/src/components/ui/Button";
import { Entrance } from "@/src/components/ui/Entrance";
import { playHaptic } from "@/src/components/ui/haptics";
import { Sheet } from "@/src/components/ui/Sheet";
import { MOTION_MS } from "@/src/components/ui/tokens";
import { useUncelebratedAchievements } from "@/src/hooks/useAchievements";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useProgressActions } from "@/src/hooks/useProgress";

import { AchievementBadge } from "./AchievementBadge";
import { UnlockedAchievement } from "./UnlockedAchievement";

/** Celebrates the achievements that no completion screen has shown. It is empty when there are none. */
export function AchievementSheet() {
  const { markAchievementsCelebrated } = useProgressActions();
  // The sheet closes even if the write fails.
  const [dismissedCodes, setDismissedCodes] = useState<AchievementCode[]>([]);
  const codes = useUncelebratedAchievements()
    .map(({ code }) => code)
    .filter((code) => !dismissedCodes.includes(code));
  const [firstCode, ...otherCodes] = codes;

  useAnnouncement(firstCode && `Achievement unlocked: ${ACHIEVEMENTS[firstCode].title}`);
  useEffect(() => {
    if (firstCode) playHaptic("success");
  }, [firstCode]);

  if (!firstCode) return null;

  function closeSheet() {
    setDismissedCodes([...dismissedCodes, ...codes]);
    void markAchievementsCelebrated(codes);
  }

  const badge = (
    <Entrance fromScale={0.3} delayMs={MOTION_MS.fast}>
      <AchievementBadge code={firstCode} isUnlocked size={96} />
    </Entrance>
  );

  return (
    <Sheet
      title={`You unlocked ${ACHIEVEMENTS[firstCode].title}`}
      message={ACHIEVEMENTS[firstCode].description}
      illustration={badge}
      onClose={closeSheet}
    >
      {otherCodes.map((code) => (
        <UnlockedAchievement key={code} code={code} />
      ))}
      <Button label="Nice" onPress={closeSheet} />
    </Sheet>
  );
}
