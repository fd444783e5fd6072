import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useLayoutSize, type Size } from "@/src/hooks/useLayoutSize";

type PlotAreaProps = {
  /** What a screen reader says. */
  label: string;
  children: (size: Size) => ReactNode;
};

/** Fills its parent, and draws its content once its size is known. The content does not affect that size. */
export function PlotArea({ label, children }: PlotAreaProps) {
  const [size, updateSize] = useLayoutSize();

  return (
    <View accessible role="img" aria-label={label} onLayout={updateSize} className="flex-1">
      {size.width > 0 && size.height > 0 && <View style={StyleSheet.absoluteFill}>{children(size)}</View>}
    </View>
  );
}
