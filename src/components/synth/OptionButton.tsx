import type { ReactNode } from "react";

import { playHaptic } from "../ui/haptics";
import { Touchable } from "../ui/Touchable";

export type OptionRole = "radio" | "tab";

type OptionButtonProps = {
  label: string;
  role: OptionRole;
  isSelected: boolean;
  isDisabled?: boolean;
  accessibilityHint?: string;
  onSelect: () => void;
  /** Sizes the option in its row, and lays out its children. */
  className: string;
  children: ReactNode;
};

/** One option of a selector or a tab row. It can be tapped while another finger holds a key. */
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

  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === "radio" ? isSelected : undefined}
      aria-selected={role === "tab" ? isSelected : undefined}
      accessibilityHint={accessibilityHint}
      disabled={isDisabled}
      onPress={selectOption}
      isMultiTouch
      className={`min-h-11 items-center justify-center ${className}`}
    >
      {children}
    </Touchable>
  );
}
