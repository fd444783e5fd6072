import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { Text } from "@/src/components/ui/Text";
import { COLORS, type Palette } from "@/src/components/ui/tokens";
import { useLayoutSize } from "@/src/hooks/useLayoutSize";

const MARKER_RADIUS = 8;
const DOT_RADIUS = 4;
const INSET = MARKER_RADIUS + 1;

/** `isCorrect` turns the point's dot into a check or a cross. */
export type ChartPoint = { difficulty: number; isCorrect?: boolean };
type Marker = ChartPoint & { x: number; y: number };

function AnswerMarker({ x, y, isCorrect }: Marker) {
  const glyph = isCorrect ? "m-3.4 0.2l2.4 2.4l4.4 -5" : "m-2.7 -2.7l5.4 5.4m0 -5.4l-5.4 5.4";
  return (
    <G>
      <Circle cx={x} cy={y} r={MARKER_RADIUS} fill={isCorrect ? COLORS.success : COLORS.error} />
      <Path d={`M${x} ${y}${glyph}`} stroke={COLORS.white} strokeWidth={1.8} />
    </G>
  );
}

type DifficultyChartProps = {
  /** At least one, oldest first. */
  points: ChartPoint[];
  /** The number of points that fill the width. At least 2. */
  slotCount: number;
  height: number;
  palette: Palette;
  /** What a screen reader says. */
  label: string;
};

/** Spans a skill's whole range, with the finest differences at the top, so that a rising line is progress. */
export function DifficultyChart({ points, slotCount, height, palette, label }: DifficultyChartProps) {
  const [{ width }, onLayout] = useLayoutSize();
  const getY = (difficulty: number) => INSET + (1 - difficulty) * (height - 2 * INSET);
  const markers = points.map((point, index) => ({
    ...point,
    x: INSET + (index / (slotCount - 1)) * (width - 2 * INSET),
    y: getY(point.difficulty),
  }));
  const gridPath = [0, 0.5, 1].map((difficulty) => `M0 ${getY(difficulty)}H${width}`).join("");
  const linePath = `M${markers.map(({ x, y }) => `${x} ${y}`).join("L")}`;

  return (
    <View accessible role="img" aria-label={label} className="flex-row gap-2" style={{ height }}>
      <View className="justify-between">
        <Text variant="small" color={COLORS.secondaryText}>
          Subtle
        </Text>
        <Text variant="small" color={COLORS.secondaryText}>
          Obvious
        </Text>
      </View>
      <View className="flex-1" onLayout={onLayout}>
        <Svg
          width={width}
          height={height}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
          style={StyleSheet.absoluteFill}
        >
          <Path d={gridPath} stroke={COLORS.divider} strokeWidth={1} />
          <Path d={`${linePath}V${getY(0)}H${INSET}Z`} fill={palette.tint} fillOpacity={0.7} />
          <Path d={linePath} stroke={palette.base} strokeWidth={2.5} />
          {markers.map((marker, index) =>
            marker.isCorrect === undefined ? (
              <Circle key={index} cx={marker.x} cy={marker.y} r={DOT_RADIUS} fill={palette.base} />
            ) : (
              <AnswerMarker key={index} {...marker} />
            ),
          )}
        </Svg>
      </View>
    </View>
  );
}
