import type { ReactNode } from "react";
import { View } from "react-native";

import { IconCircle } from "./IconCircle";
import { usePalette } from "./palette";
import { COLORS } from "./tokens";
import { Touchable } from "./Touchable";

type RadioCardProps = {
  label: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onSelect: () => void;
  /** A picture above the row. */
  illustration?: ReactNode;
  /** Fills the row after the radio mark. */
  children: ReactNode;
};

/** One option of a radio group, as a white card. */
export function RadioCard({
  label,
  isSelected,
  isDisabled,
  onSelect,
  illustration,
  children,
}: RadioCardProps) {
  const palette = usePalette();

  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect()}
      className="min-h-16 justify-center gap-3 rounded-card border-2 bg-surface p-3"
      style={{ borderColor: isSelected ? palette.base : COLORS.surface }}
    >
      {illustration}
      <View className="flex-row items-center gap-3">
        {isSelected ? (
          <IconCircle icon="check" size={24} color={COLORS.white} backgroundColor={palette.base} />
        ) : (
          <View className="h-6 w-6 rounded-full border-2 border-muted" />
        )}
        {children}
      </View>
    </Touchable>
  );
}
