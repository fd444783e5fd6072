import { Children, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ACHIEVEMENTS, type AchievementCode } from "@/domain/achievements/definitions";
import { clamp } from "@/domain/math";
import { AchievementCard } from "@/src/components/achievements/AchievementCard";
import { useCelebratedCodes } from "@/src/components/achievements/useCelebratedCodes";
import { CenteredMessage } from "@/src/components/player/CenteredMessage";
import { Button } from "@/src/components/ui/Button";
import { Entrance } from "@/src/components/ui/Entrance";
import type { Drawing } from "@/src/components/ui/line-art/drawing";
import { Screen } from "@/src/components/ui/Screen";
import { MAX_FONT_SCALE, MOTION_MS, type Palette } from "@/src/components/ui/tokens";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import type { Reward } from "@/src/stores/progress/rewards";

import { Medallion } from "./Medallion";
import { RewardCard } from "./RewardCard";

/** Estimated heights, from which the medallion takes the space that is left. */
const TEXT_AND_BUTTONS_HEIGHT = 320;
const CARD_HEIGHT = 100;
/** With less free height than this, the medallion is left out. */
const MIN_MEDALLION_DIAMETER = 72;

type CompletionAction = { label: string; onPress: () => void };

type CompletionViewProps = {
  palette: Palette;
  drawing: Drawing;
  title: string;
  message: string;
  reward?: Reward | null;
  primaryAction: CompletionAction;
  secondaryAction?: CompletionAction;
  /** Further cards. */
  children?: ReactNode;
};

function describeGains(reward: Reward | null | undefined, achievementCodes: AchievementCode[]): string[] {
  return [
    ...(reward?.earnedXp ? [`You earned ${reward.earnedXp} XP.`] : []),
    ...(reward?.isLevelUp ? [`You reached level ${reward.after.level}.`] : []),
    ...achievementCodes.map((code) => `Achievement unlocked: ${ACHIEVEMENTS[code].title}.`),
  ];
}

/** The screen that ends a lesson, a challenge or a round. It is where new achievements are celebrated. */
export function CompletionView({
  palette,
  drawing,
  title,
  message,
  reward,
  primaryAction,
  secondaryAction,
  children,
}: CompletionViewProps) {
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const achievementCodes = useCelebratedCodes();
  useAnnouncement([`${title}.`, message, ...describeGains(reward, achievementCodes)].join(" "));

  const cardCount = (reward?.earnedXp ? 1 : 0) + Children.toArray(children).length + achievementCodes.length;
  const usedHeight =
    (TEXT_AND_BUTTONS_HEIGHT + cardCount * CARD_HEIGHT) * Math.min(fontScale, MAX_FONT_SCALE);
  const freeHeight = windowHeight - insets.top - insets.bottom - usedHeight;

  const footer = (
    <>
      <Button variant="light" {...primaryAction} />
      {secondaryAction && <Button variant="lightLink" {...secondaryAction} />}
    </>
  );

  return (
    <Screen palette={palette} isFullBleed footer={footer}>
      <View className="grow justify-center gap-3">
        {freeHeight >= MIN_MEDALLION_DIAMETER && (
          <Medallion drawing={drawing} diameter={clamp(0.7 * freeHeight, MIN_MEDALLION_DIAMETER, 208)} />
        )}
        <CenteredMessage title={title} message={message} />
        <Entrance fromOffsetY={16} delayMs={MOTION_MS.fast}>
          <View className="gap-3">
            {children}
            {reward && reward.earnedXp > 0 && <RewardCard reward={reward} />}
            {achievementCodes.length > 0 && <AchievementCard codes={achievementCodes} />}
          </View>
        </Entrance>
      </View>
    </Screen>
  );
}
