import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { usePalette } from "./palette";

type IconCircleProps = { icon: IconName; size?: number; color?: string; backgroundColor?: string };

export function IconCircle({ icon, size = 40, color, backgroundColor }: IconCircleProps) {
  const palette = usePalette();

  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: backgroundColor ?? palette.tint }}
    >
      <Icon name={icon} size={Math.round(size * 0.42)} color={color ?? palette.base} />
    </View>
  );
}
