import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { Envelope } from "@/domain/synth/patchParams";
import type { Size } from "@/src/hooks/useLayoutSize";

import { createEnvelopeOutline, RELEASE_START_X } from "./envelopeLayout";
import { TRACE_WIDTH } from "./livePaths";
import { Canvas } from "../../ui/line-art/Canvas";
import { buildCurvePath } from "../../ui/line-art/drawing";
import { COLORS } from "../../ui/tokens";

type EnvelopeGraphProps = { envelope: Envelope; size: Size; inset?: number; children?: ReactNode };

/** The dashed line marks the moment at which the key is released. */
export function EnvelopeGraph({ envelope, size, inset = TRACE_WIDTH, children }: EnvelopeGraphProps) {
  const outline = buildCurvePath(createEnvelopeOutline(envelope), { ...size, inset });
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
      <Path
        d={outline}
        fill={COLORS.white}
        fillOpacity={0.08}
        stroke={COLORS.accent}
        strokeWidth={TRACE_WIDTH}
      />
      {children}
    </Canvas>
  );
}
