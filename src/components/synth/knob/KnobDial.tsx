import { Circle, Path } from "react-native-svg";
import { useStore } from "zustand";

import { getKnobOrigin, getKnobPosition } from "@/domain/synth/knobPositions";
import { getModulationRange, type ValueRange } from "@/domain/synth/modulation";
import type { ControlId, PatchParams } from "@/domain/synth/patchParams";

import { Canvas } from "../../ui/line-art/Canvas";
import { EMPTY_PATH } from "../../ui/line-art/SharedPath";
import { usePalette } from "../../ui/palette";
import { COLORS } from "../../ui/tokens";
import type { ControlProps } from "../controlProps";
import { PatchPath } from "../PatchPath";

// The dial is drawn in a 100 by 100 box, centered on the origin.
const SWEEP_RADIANS = 1.5 * Math.PI;
const TRACK_RADIUS = 43;
const MODULATION_RADIUS = 35;
const CAP_RADIUS = 29;
/** From this diameter on, strokes are thinner in proportion. */
const LARGE_DIAMETER = 120;

function formatPoint(position: number, radius: number): string {
  const angle = (position - 0.5) * SWEEP_RADIANS;
  return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
}

function buildArcPath(from: number, to: number, radius: number): string {
  const start = Math.min(from, to);
  // An arc of zero length is not drawn, so the shortest one is a dot.
  const end = Math.max(from, to, start + 0.001);
  const largeArcFlag = Number((end - start) * SWEEP_RADIANS > Math.PI);
  return `M${formatPoint(start, radius)}A${radius} ${radius} 0 ${largeArcFlag} 1 ${formatPoint(end, radius)}`;
}

function buildRangePath(
  patch: PatchParams,
  controlId: ControlId,
  range: ValueRange | undefined,
  radius: number,
): string {
  if (!range) return EMPTY_PATH;
  return buildArcPath(
    getKnobPosition(patch, controlId, range.minValue),
    getKnobPosition(patch, controlId, range.maxValue),
    radius,
  );
}

function buildPointerPath(position: number): string {
  return `M${formatPoint(position, 12)}L${formatPoint(position, CAP_RADIUS - 6)}`;
}

type DialProps = Pick<ControlProps, "store" | "controlId" | "hint">;

function HintArc({ store, controlId, hint }: DialProps) {
  const palette = usePalette();
  const pathData = useStore(store, ({ patch }) => buildRangePath(patch, controlId, hint, TRACK_RADIUS));

  return (
    <>
      <Path d={pathData} stroke={COLORS.white} strokeWidth={14} />
      <Path d={pathData} stroke={palette.shade} strokeWidth={9.5} />
    </>
  );
}

export function KnobDial({ store, controlId, hint, diameter }: DialProps & { diameter: number }) {
  const isModulated = useStore(store, ({ patch }) => getModulationRange(patch, controlId) !== undefined);
  const trackWidth = diameter >= LARGE_DIAMETER ? 5.5 : 7;
  const selectPosition = (patch: PatchParams) => getKnobPosition(patch, controlId);

  return (
    <Canvas width={diameter} height={diameter} viewBox="-50 -50 100 100">
      <Path
        d={buildArcPath(0, 1, TRACK_RADIUS)}
        stroke={COLORS.white}
        strokeOpacity={0.22}
        strokeWidth={trackWidth}
      />
      {hint && <HintArc store={store} controlId={controlId} hint={hint} />}
      <PatchPath
        store={store}
        selectInput={selectPosition}
        buildPath={(position) => buildArcPath(getKnobOrigin(controlId), position, TRACK_RADIUS)}
        stroke={COLORS.accent}
        strokeWidth={trackWidth}
      />
      {isModulated && (
        <PatchPath
          store={store}
          selectInput={(patch) => patch}
          buildPath={(patch) =>
            buildRangePath(patch, controlId, getModulationRange(patch, controlId), MODULATION_RADIUS)
          }
          stroke={COLORS.modulation}
          strokeWidth={trackWidth / 2}
        />
      )}
      <Circle cy={2} r={CAP_RADIUS} fill={COLORS.text} fillOpacity={0.35} />
      <Circle r={CAP_RADIUS} fill={COLORS.white} />
      <PatchPath
        store={store}
        selectInput={selectPosition}
        buildPath={buildPointerPath}
        stroke={COLORS.text}
        strokeWidth={trackWidth * 0.7}
      />
    </Canvas>
  );
}
