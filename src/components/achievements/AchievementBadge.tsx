import { ACHIEVEMENT_CODES, ACHIEVEMENTS, type AchievementCode } from "@/domain/achievements/definitions";
import type { IconName } from "@/src/components/ui/Icon";
import { IconCircle } from "@/src/components/ui/IconCircle";
import { ACT_PALETTES, COLORS, getActPalette } from "@/src/components/ui/tokens";

type AchievementBadgeProps = { code: AchievementCode; isUnlocked: boolean; size?: number };

/** Unlocked badges cycle through the acts' colors, in display order. */
export function AchievementBadge({ code, isUnlocked, size = 54 }: AchievementBadgeProps) {
  const palette = getActPalette((ACHIEVEMENT_CODES.indexOf(code) % ACT_PALETTES.length) + 1);

  return (
    <IconCircle
      icon={ACHIEVEMENTS[code].icon as IconName}
      size={size}
      color={isUnlocked ? palette.base : COLORS.muted}
      backgroundColor={isUnlocked ? palette.tint : COLORS.background}
    />
  );
}
