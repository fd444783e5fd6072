import { Icon, type IconName } from "./Icon";
import { usePalette } from "./palette";
import { Text } from "./Text";
import { COLORS } from "./tokens";
import { Touchable, type TouchableProps } from "./Touchable";

type ChipProps = Omit<TouchableProps, "label" | "children"> & {
  text: string;
  /** Defaults to `text`. */
  label?: string;
  icon?: IconName;
  isHighlighted?: boolean;
};

/** A small pill button on an act's color or on the dark background. */
export function Chip({
  text,
  label = text,
  icon,
  isHighlighted = false,
  className = "",
  ...props
}: ChipProps) {
  const palette = usePalette();
  const contentColor = isHighlighted ? COLORS.text : COLORS.white;

  return (
    <Touchable
      label={label}
      className={`min-h-11 flex-row items-center justify-center gap-2 rounded-full px-4 ${className}`}
      style={{ backgroundColor: isHighlighted ? COLORS.accent : palette.shade }}
      {...props}
    >
      {icon && <Icon name={icon} size={13} color={contentColor} />}
      <Text variant="smallBold" color={contentColor}>
        {text}
      </Text>
    </Touchable>
  );
}
