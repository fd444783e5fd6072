import type { ReactNode } from "react";
import { View } from "react-native";

import { usePalette } from "../ui/palette";

type ControlFrameProps = {
  isHighlighted?: boolean;
  isDisabled?: boolean;
  className?: string;
  children: ReactNode;
};

/** Draws the highlighted and disabled states of a control. The highlight does not affect layout. */
export function ControlFrame({ isHighlighted, isDisabled, className, children }: ControlFrameProps) {
  const palette = usePalette();

  return (
    <View collapsable={false} className={className} style={{ opacity: isDisabled ? 0.5 : 1 }}>
      {isHighlighted && (
        <View
          className="absolute -inset-1 rounded-card border-2 border-accent"
          style={{ backgroundColor: palette.shade }}
        />
      )}
      {children}
    </View>
  );
}
