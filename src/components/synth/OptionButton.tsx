import type { ReactNode } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { playHaptic } from "../ui/haptics";
import { Touchable } from "../ui/Touchable";

export type OptionRole = "radio" | "tab";

type OptionButtonProps = {
  label: string;
  role: OptionRole;
  isSelected: boolean;
  isDisabled?: boolean;
  accessibilityHint?: string;
  /** Must be idempotent: one tap can call it twice. */
  onSelect: () => void;
  /** Sizes the option in its row, and lays out its children. */
  className: string;
  children: ReactNode;
};

/**
 * One option of a selector or a tab row. Android gives a `Pressable` only the first finger on the screen, so a tap
 * gesture selects the option while another finger holds a key.
 */
export function OptionButton({
  label,
  role,
  isSelected,
  isDisabled = false,
  accessibilityHint,
  onSelect,
  className,
  children,
}: OptionButtonProps) {
  function selectOption() {
    onSelect();
    if (!isSelected) playHaptic("tick");
  }

  const tapGesture = Gesture.Tap()
    .enabled(!isDisabled)
    .runOnJS(true)
    .onStart(() => {
      if (!isSelected) selectOption();
    });

  return (
    <GestureDetector gesture={tapGesture} touchAction="manipulation">
      <Touchable
        label={label}
        role={role}
        aria-checked={role === "radio" ? isSelected : undefined}
        aria-selected={role === "tab" ? isSelected : undefined}
        accessibilityHint={accessibilityHint}
        disabled={isDisabled}
        onPress={selectOption}
        className={`min-h-11 items-center justify-center ${className}`}
      >
        {children}
      </Touchable>
    </GestureDetector>
  );
}
