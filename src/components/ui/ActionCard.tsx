import type { ReactNode } from "react";
import { View } from "react-native";

import type { IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Text } from "./Text";
import { COLORS, type Palette } from "./tokens";
import { Touchable } from "./Touchable";

export type ActionCardProps = {
  /** What a screen reader says. */
  label: string;
  overline: string;
  title: string;
  icon: IconName;
  palette: Palette;
  onPress: () => void;
  /** Follows the title. */
  children: ReactNode;
};

/** A screen's main action, as a card in an act's color. */
export function ActionCard({ label, overline, title, icon, palette, onPress, children }: ActionCardProps) {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      className="flex-row items-center gap-4 rounded-card p-4"
      style={{ backgroundColor: palette.base }}
    >
      <View className="flex-1">
        <Text variant="overline" color={palette.tint}>
          {overline}
        </Text>
        <Text variant="heading" color={COLORS.white}>
          {title}
        </Text>
        {children}
      </View>
      <IconCircle icon={icon} size={56} color={palette.base} backgroundColor={COLORS.white} />
    </Touchable>
  );
}
