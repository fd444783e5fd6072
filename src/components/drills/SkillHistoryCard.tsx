import { convertDifferenceToDifficulty } from "@/domain/drills/staircase";
import { getModulePalette } from "@/src/components/practice/ModuleThumbnail";
import { Card } from "@/src/components/ui/Card";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import { formatDifference } from "@/src/data/drills/differenceText";
import type { DrillProgress } from "@/src/hooks/useDrills";

import { DifficultyChart } from "./DifficultyChart";
import { SkillRow } from "./SkillRow";
import { getThresholdTrend, type ThresholdTrend } from "./thresholdTrend";

const MIN_SLOT_COUNT = 6;
const MAX_POINT_COUNT = 20;
const TREND_LABELS: Record<ThresholdTrend, string> = {
  finer: "Getting finer.",
  steady: "Holding steady.",
  coarser: "A little rusty.",
};

/** `progress` must have a round with a threshold. */
export function SkillHistoryCard({ progress }: { progress: DrillProgress }) {
  const { moduleId, range, title, unit } = progress.skill;
  const thresholds = progress.rounds.flatMap(({ threshold }) => threshold ?? []).slice(-MAX_POINT_COUNT);
  const thresholdTexts = thresholds.map((threshold) => formatDifference(unit, threshold));
  const [firstThreshold = range.easiest] = thresholds;
  const trend = getThresholdTrend(firstThreshold, thresholds.at(-1) ?? firstThreshold);

  return (
    <Card className="gap-1 pt-1">
      <SkillRow progress={progress} />
      <DifficultyChart
        points={thresholds.map((threshold) => ({
          difficulty: convertDifferenceToDifficulty(range, threshold),
        }))}
        slotCount={Math.max(thresholds.length, MIN_SLOT_COUNT)}
        height={80}
        palette={getModulePalette(moduleId)}
        label={`${title} history, oldest first: ${thresholdTexts.join(", ")}`}
      />
      {thresholds.length > 1 && (
        <Text variant="small" color={COLORS.secondaryText} className="pt-1.5">
          <Text variant="smallBold" color={trend === "finer" ? COLORS.success : COLORS.text}>
            {TREND_LABELS[trend]}
          </Text>{" "}
          You started at {thresholdTexts[0]}.
        </Text>
      )}
    </Card>
  );
}
