import { View } from "react-native";

import { Rings } from "@/src/components/player/Rings";
import { Entrance } from "@/src/components/ui/Entrance";
import type { Drawing } from "@/src/components/ui/line-art/drawing";
import { LineArt } from "@/src/components/ui/line-art/LineArt";
import { usePalette } from "@/src/components/ui/palette";
import { COLORS } from "@/src/components/ui/tokens";

/** A drawing in a ringed circle. `diameter` excludes the rings. */
export function Medallion({ drawing, diameter }: { drawing: Drawing; diameter: number }) {
  const palette = usePalette();

  return (
    <Entrance fromScale={0.6} style={{ alignSelf: "center" }}>
      <Rings ringWidth={diameter / 10}>
        <View
          className="justify-center rounded-full"
          style={{
            width: diameter,
            height: diameter,
            padding: diameter * 0.14,
            backgroundColor: palette.shade,
          }}
        >
          <LineArt drawing={drawing} width={300} height={150} strokeWidth={8} color={COLORS.accent} />
        </View>
      </Rings>
    </Entrance>
  );
}
