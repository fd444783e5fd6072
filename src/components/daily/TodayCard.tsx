import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useWindowDimensions, View } from "react-native";

import { clamp } from "@/domain/math";
import { XP_AMOUNTS } from "@/domain/progress/xp";
import type { LocalDate } from "@/domain/time";
import { Button } from "@/src/components/ui/Button";
import { formatLongDate } from "@/src/components/ui/dateFormatting";
import { formatCount, formatDuration } from "@/src/components/ui/formatting";
import { IconCircle } from "@/src/components/ui/IconCircle";
import { LineArt } from "@/src/components/ui/line-art/LineArt";
import { usePalette } from "@/src/components/ui/palette";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import type { DailyPatch } from "@/src/data/daily/resolveDailyPatch";
import { useIsCompactScreen } from "@/src/hooks/useIsCompactScreen";
import { useDailyAttempt } from "@/src/hooks/useProgress";
import { useNowMs } from "@/src/hooks/useTime";

import { createDailyDrawing } from "./dailyDrawing";

/** The drawing gets the height that the rest of the screen leaves, so that the button stays in view. */
const HEIGHT_AROUND_DRAWING = 670;
/** Below this height, relative to the system's text size, the button needs the drawing's height. */
const MIN_HEIGHT_FOR_DRAWING = 500;

function MatchedText() {
  const nowMs = useNowMs();
  const midnightMs = new Date(nowMs).setHours(24, 0, 0, 0);
  return <Text color={COLORS.white}>Matched. Next sound in {formatDuration(midnightMs - nowMs)}.</Text>;
}

export function TodayCard({ date, dailyPatch: { name, step } }: { date: LocalDate; dailyPatch: DailyPatch }) {
  const navigation = useNavigation();
  const palette = usePalette();
  const isCompactScreen = useIsCompactScreen();
  const { height, fontScale } = useWindowDimensions();
  const hasDrawing = height / fontScale >= MIN_HEIGHT_FOR_DRAWING;
  const drawingHeight = clamp(height - HEIGHT_AROUND_DRAWING, 80, 170);
  const drawing = useMemo(() => createDailyDrawing(date), [date]);
  const { passed, tries } = useDailyAttempt(date);
  const prompt = tries > 0 ? `${formatCount(tries, "try", "tries")} so far.` : "Match it by ear.";
  const startLabel = `${isCompactScreen ? "Hear it" : "Hear today's sound"} · +${XP_AMOUNTS.dailyPatch}\u00A0XP`;

  return (
    <View
      className={`rounded-card ${isCompactScreen ? "gap-3 p-4" : "gap-5 p-5"}`}
      style={{ backgroundColor: palette.base }}
    >
      <View className="gap-1">
        <View className="flex-row items-center gap-3">
          <View className="flex-1 gap-1">
            <Text variant="overline" color={palette.tint}>
              {formatLongDate(date)}
            </Text>
            <Text variant={isCompactScreen ? "heading" : "title"} role="heading" color={COLORS.white}>
              {name}
            </Text>
          </View>
          {passed && <IconCircle icon="check" color={palette.shade} backgroundColor={COLORS.accent} />}
        </View>
        {passed ? (
          <MatchedText />
        ) : (
          <Text color={COLORS.white}>
            {formatCount(step.controls.length, "control")}. {prompt}
          </Text>
        )}
      </View>
      {hasDrawing && (
        <LineArt
          drawing={drawing}
          width={320}
          height={drawingHeight}
          strokeWidth={4}
          color={COLORS.accent}
          faintColor={COLORS.white}
        />
      )}
      <Button
        label={passed ? "Play it again" : startLabel}
        variant={passed ? "shade" : "light"}
        onPress={() => navigation.navigate("DailyChallenge", { date })}
      />
    </View>
  );
}
