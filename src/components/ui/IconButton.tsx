import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  backgroundColor?: string;
  iconSize?: number;
  isDisabled?: boolean;
  isMultiTouch?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  color,
  backgroundColor,
  iconSize = 20,
  isDisabled = false,
  isMultiTouch,
}: IconButtonProps) {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      isMultiTouch={isMultiTouch}
      className={`h-11 w-11 items-center justify-center rounded-full ${isDisabled ? "opacity-40" : ""}`}
      style={{ backgroundColor }}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}
