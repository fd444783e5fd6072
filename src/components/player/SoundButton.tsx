import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/src/components/ui/Icon";
import { usePalette } from "@/src/components/ui/palette";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import { Touchable } from "@/src/components/ui/Touchable";
import { useIsCompactScreen } from "@/src/hooks/useIsCompactScreen";

type SoundButtonProps = {
  text: string;
  /** Defaults to `text`. */
  label?: string;
  icon?: IconName;
  /** Ends the row, to mark the right answer or a wrong one. */
  verdictIcon?: IconName;
  isSelected: boolean;
  isOutlined?: boolean;
  onPress: () => void;
};

/** One named sound in a `SoundButtonGroup`. */
export function SoundButton({
  text,
  label = text,
  icon,
  verdictIcon,
  isSelected,
  isOutlined,
  onPress,
}: SoundButtonProps) {
  const palette = usePalette();
  const sizeClasses = useIsCompactScreen() ? "min-h-11 gap-1.5 px-1.5" : "min-h-16 gap-2 px-2.5";
  const [fillColor, contentColor] = isSelected
    ? [COLORS.white, palette.shade]
    : [palette.shade, COLORS.white];

  return (
    <Touchable
      label={label}
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`${sizeClasses} grow basis-2/5 flex-row items-center justify-center rounded-[18px] border-[3px] py-1.5`}
      style={{ backgroundColor: fillColor, borderColor: isOutlined ? COLORS.accent : fillColor }}
    >
      {icon && <Icon name={icon} size={14} color={contentColor} />}
      <Text variant="bodyBold" color={contentColor} className="shrink text-center">
        {text}
      </Text>
      {verdictIcon && <Icon name={verdictIcon} size={17} color={contentColor} />}
    </Touchable>
  );
}

/** Lays out its buttons in two columns. */
export function SoundButtonGroup({ label, children }: { label: string; children: ReactNode }) {
  const gapClass = useIsCompactScreen() ? "gap-2" : "gap-2.5";

  return (
    <View role="radiogroup" aria-label={label} className={`flex-row flex-wrap ${gapClass}`}>
      {children}
    </View>
  );
}
