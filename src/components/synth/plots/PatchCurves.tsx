import type { PatchParams } from "@/domain/synth/patchParams";
import type { Size } from "@/src/hooks/useLayoutSize";
import type { PatchStore } from "@/src/stores/patchStore";

import { TRACE_WIDTH } from "./livePaths";
import { Canvas } from "../../ui/line-art/Canvas";
import { buildCurvePath, type Drawing } from "../../ui/line-art/drawing";
import { getFaintStroke } from "../../ui/line-art/LineArt";
import { EMPTY_PATH } from "../../ui/line-art/SharedPath";
import { COLORS } from "../../ui/tokens";
import { PatchPath } from "../PatchPath";

type PatchCurvesProps = {
  store: PatchStore;
  drawPatch: (patch: PatchParams) => Drawing;
  size: Size;
  faintColor?: string;
  strokeWidth?: number;
};

/** Line art that follows the patch in `store`. */
export function PatchCurves({
  store,
  drawPatch,
  size,
  faintColor,
  strokeWidth = TRACE_WIDTH,
}: PatchCurvesProps) {
  const joinCurves = (curves: Drawing) =>
    curves.map((curve) => buildCurvePath(curve, { ...size, inset: strokeWidth })).join("") || EMPTY_PATH;

  return (
    <Canvas {...size}>
      <PatchPath
        store={store}
        selectInput={(patch) => patch}
        buildPath={(patch) => joinCurves(drawPatch(patch).slice(1))}
        {...getFaintStroke(faintColor ?? COLORS.accent, strokeWidth)}
      />
      <PatchPath
        store={store}
        selectInput={(patch) => patch}
        buildPath={(patch) => joinCurves(drawPatch(patch).slice(0, 1))}
        stroke={COLORS.accent}
        strokeWidth={strokeWidth}
      />
    </Canvas>
  );
}
