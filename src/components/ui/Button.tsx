import { ActivityIndicator } from "react-native";

import { Icon, type IconName } from "./Icon";
import { usePalette } from "./palette";
import { Text } from "./Text";
import { COLORS, type Palette } from "./tokens";
import { Touchable } from "./Touchable";

function getVariantColors(palette: Palette) {
  return {
    // On a light background:
    primary: { fill: palette.base, content: COLORS.white },
    secondary: { fill: palette.tint, content: palette.shade },
    destructive: { fill: COLORS.error, content: COLORS.white },
    link: { fill: undefined, content: palette.base },
    // On an act's color or on the dark background:
    light: { fill: COLORS.white, content: palette.shade },
    shade: { fill: palette.shade, content: COLORS.white },
    lightLink: { fill: undefined, content: COLORS.white },
  };
}

export type ButtonVariant = keyof ReturnType<typeof getVariantColors>;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** For layout only, such as `flex-1` in a row. */
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isDisabled = false,
  isBusy = false,
  className = "",
}: ButtonProps) {
  const { fill, content } = getVariantColors(usePalette())[variant];

  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      className={`flex-row items-center justify-center gap-2.5 rounded-[18px] px-4 py-2 ${fill ? "min-h-14" : "min-h-11"} ${isDisabled ? "opacity-50" : ""} ${className}`}
      style={{ backgroundColor: fill }}
    >
      {isBusy && <ActivityIndicator color={content} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={17} color={content} />}
      <Text variant={fill ? "largeBold" : "bodyBold"} color={content} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
