import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

export type Size = { width: number; height: number };

/** Returns a view's size, which is 0 by 0 before its first layout, and the `onLayout` handler for that view. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { width, height } = layout;
    // A hidden view can report no size. Keeping the last one saves drawing its content again.
    if (width === 0 && height === 0) return;
    if (width !== size.width || height !== size.height) setSize({ width, height });
  }

  return [size, updateSize];
}
