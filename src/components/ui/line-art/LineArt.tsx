import { View } from "react-native";
import { Path } from "react-native-svg";

import { Canvas } from "./Canvas";
import { buildCurvePath, type Drawing } from "./drawing";

type LineArtProps = {
  drawing: Drawing;
  /** The size that the art is drawn for. It scales to the width of its parent, and keeps this aspect ratio. */
  width: number;
  height: number;
  color: string;
  /** The color of the faint curves. Defaults to `color`. */
  faintColor?: string;
  strokeWidth?: number;
};

export function LineArt({
  drawing,
  width,
  height,
  color,
  faintColor = color,
  strokeWidth = 3,
}: LineArtProps) {
  const [mainPath, ...faintPaths] = drawing.map((curve) =>
    buildCurvePath(curve, { width, height, inset: strokeWidth }),
  );

  return (
    <View aria-hidden style={{ width: "100%", aspectRatio: width / height }}>
      <Canvas width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {faintPaths.length > 0 && (
          <Path
            d={faintPaths.join("")}
            stroke={faintColor}
            strokeOpacity={0.3}
            strokeWidth={strokeWidth * 0.65}
          />
        )}
        <Path d={mainPath} stroke={color} strokeWidth={strokeWidth} />
      </Canvas>
    </View>
  );
}
