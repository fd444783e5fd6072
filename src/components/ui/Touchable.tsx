import { Platform, Pressable, type StyleProp, type ViewStyle } from "react-native";

import { useDeferredIsHidden } from "@/src/hooks/useIsHidden";

import { MultiTouchPressable, type MultiTouchPressableProps } from "./MultiTouchPressable";

/** iOS cancels a press when any finger moves outside this distance, in points, even a finger on a key. */
const MULTI_TOUCH_RETENTION_OFFSET = 2000;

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
  const isFocusable = !useDeferredIsHidden();
  const Component = isMultiTouch && Platform.OS === "android" ? MultiTouchPressable : Pressable;

  return (
    <Component
      role={role}
      aria-label={label}
      accessible={isFocusable}
      tabIndex={isFocusable ? undefined : -1}
      pressRetentionOffset={isMultiTouch && Platform.OS === "ios" ? MULTI_TOUCH_RETENTION_OFFSET : undefined}
      className={`active:opacity-70 ${className}`}
      {...props}
    />
  );
}
