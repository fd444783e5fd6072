import type glyphMap from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/FontAwesome6Free.json";
import FontAwesome6 from "@expo/vector-icons/FontAwesome6";

import { COLORS } from "./tokens";

export type IconName = keyof typeof glyphMap;

type IconProps = { name: IconName; size?: number; color?: string };

/** An icon is decoration. The control that holds it carries the label. */
export function Icon({ name, size = 16, color = COLORS.text }: IconProps) {
  return <FontAwesome6 name={name} size={size} color={color} solid aria-hidden />;
}
