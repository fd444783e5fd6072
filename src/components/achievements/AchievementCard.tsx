import type { AchievementCode } from "@/domain/achievements/definitions";
import { Card } from "@/src/components/ui/Card";

import { UnlockedAchievement } from "./UnlockedAchievement";

export function AchievementCard({ codes }: { codes: AchievementCode[] }) {
  return (
    <Card className="gap-3">
      {codes.map((code) => (
        <UnlockedAchievement key={code} code={code} />
      ))}
    </Card>
  );
}
