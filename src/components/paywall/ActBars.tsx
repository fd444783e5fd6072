import { StyleSheet, View } from "react-native";

import { Entrance } from "@/src/components/ui/Entrance";
import {
  createToneCurve,
  samplePulse,
  sampleSaw,
  sampleSine,
  sampleTriangle,
} from "@/src/components/ui/line-art/curves";
import type { Drawing } from "@/src/components/ui/line-art/drawing";
import { LineArt } from "@/src/components/ui/line-art/LineArt";
import { COLORS, getActPalette } from "@/src/components/ui/tokens";

const STAGGER_MS = 30;

/** In act order. The curves have few cycles, because a bar is narrow. */
const BARS: { heightPercent: number; drawing: Drawing }[] = [
  { heightPercent: 58, drawing: [sampleSine] },
  { heightPercent: 80, drawing: [createToneCurve(4, (x) => Math.exp(-1.6 * x))] },
  { heightPercent: 97, drawing: [createToneCurve(5, (x) => Math.sin(Math.PI * x))] },
  { heightPercent: 85, drawing: [(x) => sampleTriangle(2 * x)] },
  { heightPercent: 100, drawing: [(x) => sampleSaw(1.99 * x)] },
  { heightPercent: 76, drawing: [(x) => samplePulse(2 * x)] },
  { heightPercent: 61, drawing: [(x) => sampleSine(x + 2 * x * x)] },
];

/** The seven acts as the bars of a level meter. It takes the free height of its column, up to a limit. */
export function ActBars() {
  return (
    <View className="max-h-64 min-h-14 grow">
      <View className="absolute inset-0 flex-row items-center gap-1.5">
        {BARS.map(({ heightPercent, drawing }, actIndex) => (
          <Entrance
            key={actIndex}
            fromScale={0.6}
            delayMs={actIndex * STAGGER_MS}
            style={[
              styles.bar,
              { height: `${heightPercent}%`, backgroundColor: getActPalette(actIndex + 1).base },
            ]}
          >
            <LineArt drawing={drawing} width={36} height={32} color={COLORS.white} strokeWidth={2} />
          </Entrance>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, justifyContent: "center", paddingHorizontal: 5, borderRadius: 14 },
});
