import { useEffect } from "react";
import Animated, { useAnimatedProps, useSharedValue } from "react-native-reanimated";
import { Path } from "react-native-svg";

import { useIsScreenVisible } from "@/src/hooks/useIsScreenVisible";
import type { Size } from "@/src/hooks/useLayoutSize";
import { useServices } from "@/src/hooks/useServices";
import { SPECTRUM_BAND_COUNT } from "@/src/services/audio/synthEngine";

import {
  createLevelSampler,
  createScopeSampler,
  createSpectrumSampler,
  FRAME_INTERVAL_MS,
  getBarWidth,
  LEVEL_BAR_COUNT,
  TRACE_WIDTH,
} from "./livePaths";
import { Canvas } from "../../ui/line-art/Canvas";
import { COLORS } from "../../ui/tokens";

const AnimatedPath = Animated.createAnimatedComponent(Path);

export const BACKDROP_OPACITY = 0.26;

const TRACES = {
  scope: { createSampler: createScopeSampler, barCount: null },
  spectrum: { createSampler: createSpectrumSampler, barCount: SPECTRUM_BAND_COUNT },
  level: { createSampler: createLevelSampler, barCount: LEVEL_BAR_COUNT },
};

export type TraceKind = keyof typeof TRACES;

type LiveTraceProps = {
  kind: TraceKind;
  size: Size;
  /** Draws it faintly, behind a curve. */
  isBackdrop?: boolean;
};

/** Draws the engine's output while the screen is visible. Frames go through a shared value, not a React render. */
export function LiveTrace({ kind, size, isBackdrop = false }: LiveTraceProps) {
  const { createSampler, barCount } = TRACES[kind];
  const { width, height } = size;
  const { synthEngine } = useServices();
  const isVisible = useIsScreenVisible();
  const pathData = useSharedValue("M0 0");
  const animatedProps = useAnimatedProps(() => ({ d: pathData.get() }));

  useEffect(() => {
    if (!isVisible) return;
    const samplePath = createSampler(synthEngine, { width, height });
    const timer = setInterval(() => pathData.set(samplePath()), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isVisible, createSampler, synthEngine, width, height, pathData]);

  return (
    <Canvas
      {...size}
      stroke={isBackdrop ? COLORS.white : COLORS.accent}
      strokeOpacity={isBackdrop ? BACKDROP_OPACITY : 1}
      strokeWidth={barCount === null ? TRACE_WIDTH : getBarWidth(size, barCount)}
    >
      <AnimatedPath animatedProps={animatedProps} />
    </Canvas>
  );
}
