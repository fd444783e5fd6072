import { decodeTrials } from "@/domain/drills/drillRound";
import { convertDifferenceToDifficulty } from "@/domain/drills/staircase";
import type { DrillRound } from "@/domain/sync/records";
import { CompletionView } from "@/src/components/completion/CompletionView";
import { getModulePalette } from "@/src/components/practice/ModuleThumbnail";
import type { ExitAction } from "@/src/components/practice/useExitAction";
import { Card } from "@/src/components/ui/Card";
import { formatCount } from "@/src/components/ui/formatting";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import { describeThreshold } from "@/src/data/drills/differenceText";
import type { DrillSkill } from "@/src/data/drills/skillTypes";
import { useIsCompactScreen } from "@/src/hooks/useIsCompactScreen";

import { DifficultyChart } from "./DifficultyChart";
import { getSkillDrawing } from "./skillDrawings";
import { getThresholdTrend, type ThresholdTrend } from "./thresholdTrend";

const MIN_PROMISING_CORRECT_COUNT = 7;
const TREND_TEXTS: Record<ThresholdTrend, string> = {
  finer: "That's finer than last time.",
  steady: "That's close to last time.",
  coarser: "That's wider than last time. A quiet room helps.",
};

type DrillResultProps = {
  skill: DrillSkill;
  round: DrillRound;
  previousThreshold: number | null;
  heartCount: number;
  exitAction: ExitAction;
  onRestart: () => void;
};

function describeEstimate({
  skill,
  round: { threshold, correctCount },
  previousThreshold,
}: DrillResultProps) {
  if (threshold === null) {
    return correctCount >= MIN_PROMISING_CORRECT_COUNT
      ? {
          headline: "Closing in on your limit",
          detail: "These answers carry over. It takes a few rounds to be sure.",
        }
      : {
          headline: "No measurement yet",
          detail: "These answers could still be luck. Headphones and a quiet room help.",
        };
  }
  const headline = describeThreshold(skill, threshold);
  if (threshold <= skill.range.hardest) return { headline, detail: "That's as fine as this drill goes." };
  if (previousThreshold === null)
    return { headline, detail: "It's a first estimate. Each round makes it surer." };
  return { headline, detail: TREND_TEXTS[getThresholdTrend(previousThreshold, threshold)] };
}

function describeScore({ round, heartCount }: DrillResultProps): string {
  if (heartCount > 0) return `You won ${formatCount(heartCount, "heart")} back.`;
  if (round.correctCount === round.questionCount) return "Nothing got past you.";
  return "Misses are how a drill finds your limit.";
}

export function DrillResult(props: DrillResultProps) {
  const { skill, round, exitAction, onRestart } = props;
  const chartHeight = useIsCompactScreen() ? 72 : 112;
  const palette = getModulePalette(skill.moduleId);
  const { headline, detail } = describeEstimate(props);
  const points = decodeTrials(round.trialHistory).map(({ difference, isCorrect }) => ({
    difficulty: convertDifferenceToDifficulty(skill.range, difference),
    isCorrect,
  }));

  return (
    <CompletionView
      palette={palette}
      drawing={getSkillDrawing(skill)}
      title={`${round.correctCount} of ${round.questionCount} right`}
      message={describeScore(props)}
      primaryAction={exitAction}
      secondaryAction={{ label: "Play another round", onPress: onRestart }}
    >
      <Card className="gap-1">
        <Text variant="subheading">{headline}</Text>
        <Text variant="small" color={COLORS.secondaryText} className="pb-2">
          {detail}
        </Text>
        <DifficultyChart
          points={points}
          slotCount={round.questionCount}
          height={chartHeight}
          palette={palette}
          label={`Your answers in order: ${points.map(({ isCorrect }) => (isCorrect ? "right" : "wrong")).join(", ")}`}
        />
      </Card>
    </CompletionView>
  );
}
