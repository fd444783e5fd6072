import type { ReactNode } from "react";
import { View } from "react-native";

import { useIsCompactScreen } from "@/src/hooks/useIsCompactScreen";

/** Gives a plot the step's free height, within readable limits. */
export function PlotSlot({ children }: { children: ReactNode }) {
  const minHeight = useIsCompactScreen() ? 84 : 96;
  return <View style={{ flexGrow: 3, flexBasis: minHeight, maxHeight: 380 }}>{children}</View>;
}
