import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

export type TouchableProps = Omit<PressableProps, "style"> & {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of everything that can be tapped: it has a role and a label, and dims while pressed. */
export function Touchable({ label, role = "button", className = "", ...props }: TouchableProps) {
  return <Pressable role={role} aria-label={label} className={`active:opacity-70 ${className}`} {...props} />;
}
