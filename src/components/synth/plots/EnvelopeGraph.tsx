import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { Size } from "@/src/hooks/useLayoutSize";
import type { PatchStore } from "@/src/stores/patchStore";

import { createEnvelopeOutline, RELEASE_START_X, type EnvelopeId } from "./envelopeLayout";
import { TRACE_WIDTH } from "./livePaths";
import { Canvas } from "../../ui/line-art/Canvas";
import { buildCurvePath } from "../../ui/line-art/drawing";
import { COLORS } from "../../ui/tokens";
import { PatchPath } from "../PatchPath";

type EnvelopeGraphProps = {
  store: PatchStore;
  envelopeId: EnvelopeId;
  size: Size;
  inset?: number;
  children?: ReactNode;
};

/** The dashed line marks the moment at which the key is released. */
export function EnvelopeGraph({
  store,
  envelopeId,
  size,
  inset = TRACE_WIDTH,
  children,
}: EnvelopeGraphProps) {
  const releaseX = inset + RELEASE_START_X * (size.width - 2 * inset);

  return (
    <Canvas {...size}>
      <Path
        d={`M${releaseX} ${inset}V${size.height - inset}`}
        stroke={COLORS.white}
        strokeOpacity={0.3}
        strokeWidth={1.5}
        strokeDasharray={[2, 6]}
      />
      <PatchPath
        store={store}
        selectInput={(patch) => patch[envelopeId]}
        buildPath={(envelope) => buildCurvePath(createEnvelopeOutline(envelope), { ...size, inset })}
        fill={COLORS.white}
        fillOpacity={0.08}
        stroke={COLORS.accent}
        strokeWidth={TRACE_WIDTH}
      />
      {children}
    </Canvas>
  );
}
