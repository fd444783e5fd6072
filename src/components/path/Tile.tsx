import { View } from "react-native";

import type { AccessState } from "@/domain/access/courseAccess";
import { useMaxLabelScale } from "@/src/components/synth/useMaxLabelScale";
import type { IconName } from "@/src/components/ui/Icon";
import { IconCircle } from "@/src/components/ui/IconCircle";
import type { Drawing } from "@/src/components/ui/line-art/drawing";
import { LineArt } from "@/src/components/ui/line-art/LineArt";
import { usePalette } from "@/src/components/ui/palette";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import { Touchable } from "@/src/components/ui/Touchable";

import { ACCESS_STATE_LABELS } from "./courseItemText";

const STATE_ICONS: Record<AccessState, IconName> = {
  proLocked: "lock",
  orderLocked: "lock",
  available: "play",
  inProgress: "play",
  complete: "check",
};

type TileProps = {
  overline: string;
  title: string;
  detail: string;
  drawing: Drawing;
  state: AccessState;
  /** When set, a progress bar replaces the state's icon. */
  fraction?: number;
  isDark?: boolean;
  /** Set on a tile that has a row to itself. */
  isWide?: boolean;
  onPress: () => void;
};

export function Tile({
  overline,
  title,
  detail,
  drawing,
  state,
  fraction,
  isDark = false,
  isWide = false,
  onPress,
}: TileProps) {
  const { base, tint, shade } = usePalette();
  const maxLabelScale = useMaxLabelScale();
  const colors = isDark
    ? { fill: shade, line: COLORS.accent, title: COLORS.white, detail: tint }
    : { fill: tint, line: base, title: COLORS.text, detail: shade };
  const isLocked = state === "proLocked" || state === "orderLocked";
  const isAvailable = state === "available";

  return (
    <Touchable
      label={`${overline}, ${title}, ${ACCESS_STATE_LABELS[state]}`}
      onPress={onPress}
      className="grow basis-2/5 rounded-card px-3 pb-2.5 pt-6"
      style={{ backgroundColor: colors.fill }}
    >
      <View className={`mb-4 ${isLocked && !isDark ? "opacity-50" : ""}`}>
        <LineArt drawing={drawing} width={isWide ? 330 : 145} height={56} color={colors.line} />
      </View>
      <Text variant="overline" color={colors.line}>
        {overline}
      </Text>
      <Text variant="subheading" color={colors.title} maxFontSizeMultiplier={maxLabelScale} className="grow">
        {title}
      </Text>
      <View className="mt-1 min-h-7 flex-row items-center justify-between gap-2">
        {fraction !== undefined && (
          <ProgressBar fraction={fraction} color={base} trackColor={COLORS.white} className="flex-1" />
        )}
        <Text variant="small" color={colors.detail} isTabular className="shrink">
          {detail}
        </Text>
        {fraction === undefined && (
          <IconCircle
            icon={STATE_ICONS[state]}
            size={28}
            color={isAvailable ? colors.fill : base}
            backgroundColor={isAvailable ? colors.line : COLORS.white}
          />
        )}
      </View>
    </Touchable>
  );
}
