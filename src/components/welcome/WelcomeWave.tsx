import { useWindowDimensions, View } from "react-native";

import type { Drawing } from "@/src/components/ui/line-art/drawing";
import { DRAWINGS } from "@/src/components/ui/line-art/drawings";
import { LineArt } from "@/src/components/ui/line-art/LineArt";
import { COLORS } from "@/src/components/ui/tokens";
import { useLayoutSize } from "@/src/hooks/useLayoutSize";

/** Hides the ends of the curves beyond the edges of the screen. */
const OVERHANG = 24;
const MIN_HEIGHT = 40;

const DRAWING: Drawing = DRAWINGS.waveforms.flatMap((curve) =>
  [1, 0.65, 0.35].map((amplitude) => (x: number) => amplitude * curve(x)),
);

/** A sine wave that turns into a saw. It spans the window, and takes the free height of its column. */
export function WelcomeWave() {
  const width = useWindowDimensions().width + OVERHANG;
  const [size, updateSize] = useLayoutSize();
  const height = Math.min(0.8 * size.height, 0.48 * width);

  return (
    <View onLayout={updateSize} className="grow items-center justify-center">
      {height >= MIN_HEIGHT && (
        <View className="absolute" style={{ width }}>
          <LineArt
            drawing={DRAWING}
            width={width}
            height={height}
            color={COLORS.accent}
            faintColor={COLORS.white}
            strokeWidth={5}
          />
        </View>
      )}
    </View>
  );
}
