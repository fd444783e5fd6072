import { useStore } from "zustand";

import type { PlotKind } from "@/domain/course/steps";
import { clamp } from "@/domain/math";
import { getModulationRange } from "@/domain/synth/modulation";
import { PARAMETERS } from "@/domain/synth/parameters";
import type { ControlId, PatchParams } from "@/domain/synth/patchParams";
import type { Size } from "@/src/hooks/useLayoutSize";
import type { PatchStore } from "@/src/stores/patchStore";

import { EnvelopeGraph } from "./EnvelopeGraph";
import { LiveTrace } from "./LiveTrace";
import { MatrixDiagram } from "./MatrixDiagram";
import { PatchCurves } from "./PatchCurves";
import { drawPlotKind } from "./patchDrawings";
import { createFilterCurve } from "./signalCurves";
import type { Drawing } from "../../ui/line-art/drawing";
import { COLORS } from "../../ui/tokens";

/** What a screen reader says. A label names no value, so it cannot give an answer away. */
export const PLOT_LABELS: Record<PlotKind, string> = {
  scope: "Oscilloscope",
  spectrum: "Spectrum",
  level: "Level over time",
  wave: "Wave shape",
  filter: "Filter curve",
  ampEnvelope: "Volume envelope",
  filterEnvelope: "Filter envelope",
  lfo: "LFO movement",
  matrix: "Modulation routes",
};

/** The filter's curve, then its curves at the two ends of the cutoff's modulation. */
function drawFilterSweep(patch: PatchParams): Drawing {
  const { min, max } = PARAMETERS["filter.cutoffHz"];
  const range = getModulationRange(patch, "filter.cutoffHz");
  const cutoffsHz = [patch.filter.cutoffHz, ...(range ? [range.minValue, range.maxValue] : [])];
  return [...new Set(cutoffsHz)].map((cutoffHz) =>
    createFilterCurve({ ...patch.filter, cutoffHz: clamp(cutoffHz, min, max) }),
  );
}

function StoreMatrixDiagram({ store, size }: { store: PatchStore; size: Size }) {
  const slots = useStore(store, ({ labelPatch }) => labelPatch.mod);
  return <MatrixDiagram slots={slots} size={size} />;
}

type PlotContentProps = { kind: PlotKind; store: PatchStore; controlId?: ControlId; size: Size };

export function PlotContent({ kind, store, controlId, size }: PlotContentProps) {
  switch (kind) {
    case "scope":
    case "spectrum":
    case "level":
      return <LiveTrace key={kind} kind={kind} size={size} />;
    case "wave":
    case "lfo":
      return (
        <PatchCurves store={store} drawPatch={(patch) => drawPlotKind(patch, kind, controlId)} size={size} />
      );
    case "filter":
      return (
        <>
          <LiveTrace kind="spectrum" size={size} isBackdrop />
          <PatchCurves store={store} drawPatch={drawFilterSweep} faintColor={COLORS.modulation} size={size} />
        </>
      );
    case "ampEnvelope":
      return <EnvelopeGraph store={store} envelopeId="ampEnv" size={size} />;
    case "filterEnvelope":
      return <EnvelopeGraph store={store} envelopeId="filtEnv" size={size} />;
    case "matrix":
      return <StoreMatrixDiagram store={store} size={size} />;
  }
}
