import { clamp } from "@/domain/math";
import type { Size } from "@/src/hooks/useLayoutSize";
import type { SynthEngine } from "@/src/services/audio/synthEngine";

/** Reads the engine and returns SVG path data for one frame. */
export type PathSampler = () => string;
export type SamplerFactory = (engine: SynthEngine, size: Size) => PathSampler;

export const FRAME_INTERVAL_MS = 33;
export const TRACE_WIDTH = 3;
/** The level plot keeps this many frames, about 2.6 s. */
export const LEVEL_BAR_COUNT = 80;

const SPECTRUM_AXIS_DB = { min: -78, max: 6 };
/** The fraction of the plot's height by which a spectrum bar can fall in one frame. */
const BAR_FALL_PER_FRAME = 0.04;
/** About the peak of one note of the init patch. A quieter signal is not magnified, so a level knob changes its size. */
const MIN_FULL_SCALE = 0.14;
/** Halves the full scale in about 5 s, which is slow enough to leave a decay or a tremolo visible. */
const FULL_SCALE_DECAY_PER_FRAME = 0.995;

const roundPixels = (value: number) => Math.round(value * 10) / 10;
const measurePeak = (samples: readonly number[]) => Math.max(0, ...samples.map(Math.abs));

export function getBarWidth(size: Size, barCount: number): number {
  return (0.58 * size.width) / barCount;
}

/** Returns one vertical line for each of `heights`, which are in [0, 1]. Round line caps make them bars. */
export function buildBarsPath(heights: readonly number[], size: Size, anchor: "bottom" | "center"): string {
  const barWidth = getBarWidth(size, heights.length);
  return heights
    .map((height, index) => {
      const length = height * (size.height - barWidth);
      const x = ((index + 0.5) * size.width) / heights.length;
      const bottom = anchor === "bottom" ? size.height - barWidth / 2 : (size.height + length) / 2;
      return `M${roundPixels(x)} ${roundPixels(bottom)}v${-Math.max(0.1, roundPixels(length))}`;
    })
    .join("");
}

export const createScopeSampler: SamplerFactory = (engine, { width, height }) => {
  let fullScale = MIN_FULL_SCALE;
  return () => {
    const samples = engine.getScopeSamples();
    fullScale = Math.max(MIN_FULL_SCALE, measurePeak(samples), fullScale * FULL_SCALE_DECAY_PER_FRAME);
    const points = samples.map((sample, index) => {
      const x = TRACE_WIDTH + (index / (samples.length - 1)) * (width - 2 * TRACE_WIDTH);
      const y = height / 2 - (sample / fullScale) * (height / 2 - TRACE_WIDTH);
      return `${roundPixels(x)} ${roundPixels(y)}`;
    });
    return `M${points.join("L")}`;
  };
};

export const createSpectrumSampler: SamplerFactory = (engine, size) => {
  const { min, max } = SPECTRUM_AXIS_DB;
  let heights: number[] = [];
  return () => {
    heights = engine.getSpectrum().map((levelDb, index) => {
      const fallenHeight = (heights[index] ?? 0) - BAR_FALL_PER_FRAME;
      return clamp(Math.max((levelDb - min) / (max - min), fallenHeight), 0, 1);
    });
    return buildBarsPath(heights, size, "bottom");
  };
};

export const createLevelSampler: SamplerFactory = (engine, size) => {
  let levels = new Array<number>(LEVEL_BAR_COUNT).fill(0);
  let fullScale = MIN_FULL_SCALE;
  return () => {
    levels = [...levels.slice(1), measurePeak(engine.getScopeSamples())];
    fullScale = Math.max(MIN_FULL_SCALE, ...levels, fullScale * FULL_SCALE_DECAY_PER_FRAME);
    const heights = levels.map((level) => level / fullScale);
    return buildBarsPath(heights, size, "center");
  };
};
