import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { MATRIX_DESTINATIONS, MATRIX_SOURCES, type MatrixSlot } from "@/domain/synth/patchParams";
import { DESTINATIONS, getRouteId, SOURCE_LABELS } from "@/domain/synth/routes";
import type { Size } from "@/src/hooks/useLayoutSize";

import { usePalette } from "../../ui/palette";
import { Text } from "../../ui/Text";
import { COLORS, TEXT_STYLES } from "../../ui/tokens";

const SOURCE_COLUMN_WIDTH = 70;
const DESTINATION_COLUMN_WIDTH = 100;
const LABEL_GAP = 12;
const TERMINAL_RADIUS = 4;

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

type LabelColumnProps = { labels: string[]; width: number; height: number; align: "left" | "right" };

function LabelColumn({ labels, width, height, align }: LabelColumnProps) {
  const palette = usePalette();
  const lineHeight = Math.min(TEXT_STYLES.small.lineHeight, height / labels.length);
  const textStyle = {
    lineHeight,
    fontSize: Math.min(TEXT_STYLES.small.fontSize, lineHeight),
    textAlign: align,
  };

  return (
    <View className="justify-around" style={{ width: width - LABEL_GAP, height }}>
      {labels.map((label) => (
        <Text key={label} variant="smallBold" color={palette.tint} allowFontScaling={false} style={textStyle}>
          {capitalizeText(label)}
        </Text>
      ))}
    </View>
  );
}

/** Draws each route as a line whose width is its amount. A negative amount is dashed. */
export function MatrixDiagram({ slots, size }: { slots: readonly MatrixSlot[]; size: Size }) {
  const { width, height } = size;
  const destinations = MATRIX_DESTINATIONS.filter((dest) => slots.some((slot) => slot.dest === dest));
  const destinationLabels = destinations.map((dest) => DESTINATIONS[dest].label);
  const startX = SOURCE_COLUMN_WIDTH;
  const endX = width - DESTINATION_COLUMN_WIDTH;
  const middleX = (startX + endX) / 2;

  const getRowY = (rows: readonly string[], row: string) =>
    ((rows.indexOf(row) + 0.5) * height) / rows.length;
  const renderTerminals = (rows: readonly string[], x: number) =>
    rows.map((row) => <Circle key={row} cx={x} cy={getRowY(rows, row)} r={TERMINAL_RADIUS} />);

  return (
    <View>
      <Svg width={width} height={height}>
        {slots.map((slot) => {
          const startY = getRowY(MATRIX_SOURCES, slot.source);
          const endY = getRowY(destinations, slot.dest);
          return (
            <Path
              key={getRouteId(slot)}
              d={`M${startX} ${startY}C${middleX} ${startY} ${middleX} ${endY} ${endX} ${endY}`}
              fill="none"
              stroke={COLORS.accent}
              strokeOpacity={slot.amount === 0 ? 0.3 : 0.9}
              strokeWidth={1 + 5 * Math.sqrt(Math.abs(slot.amount))}
              strokeDasharray={slot.amount < 0 ? [7, 5] : undefined}
            />
          );
        })}
        <G fill={COLORS.white}>
          {renderTerminals(MATRIX_SOURCES, startX)}
          {renderTerminals(destinations, endX)}
        </G>
      </Svg>
      <View className="absolute inset-0 flex-row justify-between">
        <LabelColumn labels={Object.values(SOURCE_LABELS)} width={startX} height={height} align="right" />
        <LabelColumn
          labels={slots.length > 0 ? destinationLabels : ["Nothing yet"]}
          width={DESTINATION_COLUMN_WIDTH}
          height={height}
          align="left"
        />
      </View>
    </View>
  );
}
