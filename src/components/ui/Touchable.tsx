import { Platform, Pressable, type StyleProp, type ViewStyle } from "react-native";

import { useIsHidden } from "@/src/hooks/useIsHidden";

import { MultiTouchPressable, type MultiTouchPressableProps } from "./MultiTouchPressable";

export type TouchableProps = Omit<MultiTouchPressableProps, "style"> & {
  /** What a screen reader says. */
  label: string;
  /** Makes it respond while another finger holds a key or a knob. */
  isMultiTouch?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The base of everything that can be tapped: it has a role and a label, and dims while pressed. */
export function Touchable({
  label,
  role = "button",
  isMultiTouch = false,
  className = "",
  ...props
}: TouchableProps) {
  const isHidden = useIsHidden();
  const Component = isMultiTouch && Platform.OS === "android" ? MultiTouchPressable : Pressable;
  return (
    <Component
      role={role}
      aria-label={label}
      tabIndex={isHidden ? -1 : undefined}
      className={`active:opacity-70 ${className}`}
      {...props}
    />
  );
}
