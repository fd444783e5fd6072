import { View } from "react-native";
import { Path } from "react-native-svg";
import { useStore } from "zustand";

import type { Wavetable } from "@/domain/synth/patchParams";
import type { Size } from "@/src/hooks/useLayoutSize";
import type { PatchStore } from "@/src/stores/patchStore";

import { ValueText } from "../../synth/ControlLabel";
import { PatchPath } from "../../synth/PatchPath";
import { createWavetableCurve } from "../../synth/plots/signalCurves";
import { Canvas } from "../../ui/line-art/Canvas";
import { buildCurvePath } from "../../ui/line-art/drawing";
import { COLORS } from "../../ui/tokens";

const FAINT_FRAME_POSITIONS = [0, 0.125, 0.25, 0.375, 0.5, 0.625, 0.75, 0.875, 1];
/** The offset from the first frame to the last, as fractions of the plot's size. */
const DEPTH = { x: 0.42, y: 0.34 };
const STROKE_WIDTH = 2.5;

function buildFramePath(wave: { wavetable: Wavetable; position: number }, { width, height }: Size): string {
  return buildCurvePath(createWavetableCurve(wave, 1), {
    left: wave.position * DEPTH.x * width,
    top: (1 - wave.position) * DEPTH.y * height,
    width: (1 - DEPTH.x) * width,
    height: (1 - DEPTH.y) * height,
    inset: STROKE_WIDTH,
  });
}

type WavetableStackProps = { store: PatchStore; oscillator: "osc1" | "osc2"; size: Size };

/** Draws the wavetable's frames one behind another, with the frame at the oscillator's position in front. */
export function WavetableStack({ store, oscillator, size }: WavetableStackProps) {
  const wavetable = useStore(store, ({ patch }) => patch[oscillator].wavetable);

  return (
    <View style={size}>
      <Canvas {...size}>
        {FAINT_FRAME_POSITIONS.map((position) => (
          <Path
            key={position}
            d={buildFramePath({ wavetable, position }, size)}
            stroke={COLORS.white}
            strokeOpacity={0.2}
            strokeWidth={1.25}
          />
        ))}
        <PatchPath
          store={store}
          selectInput={(patch) => patch[oscillator].position}
          buildPath={(position) => buildFramePath({ wavetable, position }, size)}
          stroke={COLORS.accent}
          strokeWidth={STROKE_WIDTH}
        />
      </Canvas>
      <View className="absolute -bottom-1 right-0">
        <ValueText
          store={store}
          controlId={`${oscillator}.wavetable`}
          variant="smallBold"
          color={COLORS.white}
        />
      </View>
    </View>
  );
}
