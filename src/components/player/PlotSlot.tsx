import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { usePalette } from "@/src/components/ui/palette";
import { CONTENT_MAX_WIDTH } from "@/src/components/ui/tokens";
import { useIsCompactScreen } from "@/src/hooks/useIsCompactScreen";

/** As fractions of the column's width. The panel grows further than its plot, so that no wave is stretched. */
const MAX_PANEL_HEIGHT = 0.88;
const MAX_PLOT_HEIGHT = 0.6;

/** Gives a plot, or what stands in for it, the step's free height. */
export function PlotSlot({ children }: { children: ReactNode }) {
  const palette = usePalette();
  const minHeight = useIsCompactScreen() ? 84 : 96;
  const columnWidth = Math.min(useWindowDimensions().width, CONTENT_MAX_WIDTH);

  return (
    <View
      className="mt-auto justify-center rounded-card"
      style={{
        flexGrow: 3,
        flexBasis: minHeight,
        // Yoga ignores `flexBasis` along the unbounded axis of a scroll view.
        minHeight,
        maxHeight: MAX_PANEL_HEIGHT * columnWidth,
        backgroundColor: palette.shade,
      }}
    >
      <View className="flex-1" style={{ maxHeight: MAX_PLOT_HEIGHT * columnWidth }}>
        {children}
      </View>
    </View>
  );
}
