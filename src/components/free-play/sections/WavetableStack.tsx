import { View } from "react-native";
import { Path } from "react-native-svg";
import { useStore } from "zustand";

import type { Wavetable } from "@/domain/synth/patchParams";
import type { Size } from "@/src/hooks/useLayoutSize";
import type { PatchStore } from "@/src/stores/patchStore";

import { ValueText } from "../../synth/ControlLabel";
import { createWavetableCurve } from "../../synth/plots/signalCurves";
import { Canvas } from "../../ui/line-art/Canvas";
import { buildCurvePath } from "../../ui/line-art/drawing";
import { COLORS } from "../../ui/tokens";

const FAINT_FRAME_POSITIONS = [0, 0.125, 0.25, 0.375, 0.5, 0.625, 0.75, 0.875, 1];
/** The offset from the first frame to the last, as fractions of the plot's size. */
const DEPTH = { x: 0.42, y: 0.34 };
const STROKE_WIDTH = 2.5;

type FrameProps = { wavetable: Wavetable; position: number; size: Size; isFaint?: boolean };

function Frame({ wavetable, position, size, isFaint = false }: FrameProps) {
  const frame = {
    width: (1 - DEPTH.x) * size.width,
    height: (1 - DEPTH.y) * size.height,
    inset: STROKE_WIDTH,
  };

  return (
    <Path
      d={buildCurvePath(createWavetableCurve({ wavetable, position }, 1), frame)}
      transform={`translate(${position * DEPTH.x * size.width} ${(1 - position) * DEPTH.y * size.height})`}
      stroke={isFaint ? COLORS.white : COLORS.accent}
      strokeOpacity={isFaint ? 0.2 : 1}
      strokeWidth={isFaint ? 1.25 : STROKE_WIDTH}
    />
  );
}

type WavetableStackProps = { store: PatchStore; oscillator: "osc1" | "osc2"; size: Size };

function CurrentFrame({ store, oscillator, size }: WavetableStackProps) {
  const { wavetable, position } = useStore(store, ({ patch }) => patch[oscillator]);
  return <Frame wavetable={wavetable} position={position} size={size} />;
}

/** Draws the wavetable's frames one behind another, with the frame at the oscillator's position in front. */
export function WavetableStack({ store, oscillator, size }: WavetableStackProps) {
  const wavetable = useStore(store, ({ patch }) => patch[oscillator].wavetable);

  return (
    <View style={size}>
      <Canvas {...size}>
        {FAINT_FRAME_POSITIONS.map((framePosition) => (
          <Frame key={framePosition} wavetable={wavetable} position={framePosition} size={size} isFaint />
        ))}
        <CurrentFrame store={store} oscillator={oscillator} size={size} />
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
