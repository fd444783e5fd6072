import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { PlotKind } from "@/domain/course/steps";
import type { ControlId, PatchParams } from "@/domain/synth/patchParams";
import type { Size } from "@/src/hooks/useLayoutSize";

import { buildBarsPath, getBarWidth } from "./livePaths";
import { BACKDROP_OPACITY } from "./LiveTrace";
import { drawControl, drawPlotKind } from "./patchDrawings";
import { createFilterCurve } from "./signalCurves";
import { LineArt } from "../../ui/line-art/LineArt";
import { COLORS } from "../../ui/tokens";

/** `LineArt` samples one point for each unit of width, which is too few for a tone of 30 cycles in a small plot. */
const OVERSAMPLING = 3;
const STROKE_WIDTH = 2;
const BAR_COUNT = 16;
const FILTER_CURVE_CONTROL_IDS: readonly ControlId[] = ["filter.type", "filter.cutoffHz", "filter.resonance"];

/** Shows under a filter's curve which frequencies pass. */
function PassbandBars({ filter, size }: { filter: PatchParams["filter"]; size: Size }) {
  const sampleFilter = createFilterCurve(filter);
  const heights = Array.from({ length: BAR_COUNT }, (_, index) =>
    Math.max(0, (sampleFilter((index + 0.5) / BAR_COUNT) + 1) / 2 - 0.16),
  );

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size.width} ${size.height}`}>
        <Path
          d={buildBarsPath(heights, size, "bottom")}
          stroke={COLORS.white}
          strokeOpacity={BACKDROP_OPACITY}
          strokeWidth={getBarWidth(size, BAR_COUNT)}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

type StaticPlotProps = Size & {
  patch: PatchParams;
  controlId?: ControlId;
  /** Used when there is no `controlId`. */
  kind?: PlotKind;
  color?: string;
};

/** A small drawing of what one control does in a patch. Like `LineArt`, it scales to the width of its parent. */
export function StaticPlot(props: StaticPlotProps) {
  const { patch, controlId, kind = "scope", width, height, color = COLORS.accent } = props;
  const isFilterCurve = controlId ? FILTER_CURVE_CONTROL_IDS.includes(controlId) : kind === "filter";

  return (
    <View className="w-full">
      {isFilterCurve && <PassbandBars filter={patch.filter} size={{ width, height }} />}
      <LineArt
        drawing={controlId ? drawControl(patch, controlId) : drawPlotKind(patch, kind)}
        width={OVERSAMPLING * width}
        height={OVERSAMPLING * height}
        strokeWidth={OVERSAMPLING * STROKE_WIDTH}
        color={color}
      />
    </View>
  );
}
