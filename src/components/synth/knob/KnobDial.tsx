import { Circle, Path } from "react-native-svg";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { getKnobOrigin, getKnobPosition } from "@/domain/synth/knobPositions";
import { getModulationRange, type ValueRange } from "@/domain/synth/modulation";
import type { ControlId, PatchParams } from "@/domain/synth/patchParams";

import { Canvas } from "../../ui/line-art/Canvas";
import { usePalette } from "../../ui/palette";
import { COLORS } from "../../ui/tokens";
import type { ControlProps } from "../controlProps";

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

type ArcProps = { from: number; to: number; radius: number; width: number; color: string; opacity?: number };

function Arc({ from, to, radius, width, color, opacity }: ArcProps) {
  const start = Math.min(from, to);
  // An arc of zero length is not drawn, so the shortest one is a dot.
  const end = Math.max(from, to, start + 0.001);
  const largeArcFlag = Number((end - start) * SWEEP_RADIANS > Math.PI);

  return (
    <Path
      d={`M${formatPoint(start, radius)}A${radius} ${radius} 0 ${largeArcFlag} 1 ${formatPoint(end, radius)}`}
      stroke={color}
      strokeOpacity={opacity}
      strokeWidth={width}
    />
  );
}

/** Each is a knob position in [0, 1]. */
function getDialPositions(patch: PatchParams, controlId: ControlId, hint?: ValueRange) {
  const modulation = getModulationRange(patch, controlId);
  return {
    position: getKnobPosition(patch, controlId),
    modulationStart: modulation && getKnobPosition(patch, controlId, modulation.minValue),
    modulationEnd: modulation && getKnobPosition(patch, controlId, modulation.maxValue),
    hintStart: hint && getKnobPosition(patch, controlId, hint.minValue),
    hintEnd: hint && getKnobPosition(patch, controlId, hint.maxValue),
  };
}

type DialProps = Pick<ControlProps, "store" | "controlId" | "hint">;

/** The arcs and the pointer, which are all that renders on each frame of a drag. */
function DialMarks({ store, controlId, hint, trackWidth }: DialProps & { trackWidth: number }) {
  const palette = usePalette();
  const origin = getKnobOrigin(controlId);
  const { position, modulationStart, modulationEnd, hintStart, hintEnd } = useStore(
    store,
    useShallow(({ patch }) => getDialPositions(patch, controlId, hint)),
  );

  return (
    <>
      {hintStart !== undefined && hintEnd !== undefined && (
        <>
          <Arc from={hintStart} to={hintEnd} radius={TRACK_RADIUS} width={14} color={COLORS.white} />
          <Arc from={hintStart} to={hintEnd} radius={TRACK_RADIUS} width={9.5} color={palette.shade} />
        </>
      )}
      <Arc from={origin} to={position} radius={TRACK_RADIUS} width={trackWidth} color={COLORS.accent} />
      {modulationStart !== undefined && modulationEnd !== undefined && (
        <Arc
          from={modulationStart}
          to={modulationEnd}
          radius={MODULATION_RADIUS}
          width={trackWidth / 2}
          color={COLORS.modulation}
        />
      )}
      <Path
        d={`M${formatPoint(position, 12)}L${formatPoint(position, CAP_RADIUS - 6)}`}
        stroke={COLORS.text}
        strokeWidth={trackWidth * 0.7}
      />
    </>
  );
}

export function KnobDial({ diameter, ...dialProps }: DialProps & { diameter: number }) {
  const trackWidth = diameter >= LARGE_DIAMETER ? 5.5 : 7;

  return (
    <Canvas width={diameter} height={diameter} viewBox="-50 -50 100 100">
      <Arc from={0} to={1} radius={TRACK_RADIUS} width={trackWidth} color={COLORS.white} opacity={0.22} />
      <Circle cy={2} r={CAP_RADIUS} fill={COLORS.text} fillOpacity={0.35} />
      <Circle r={CAP_RADIUS} fill={COLORS.white} />
      <DialMarks {...dialProps} trackWidth={trackWidth} />
    </Canvas>
  );
}
