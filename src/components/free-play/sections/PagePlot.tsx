import type { ReactNode } from "react";
import { View } from "react-native";

import { PARAMETERS } from "@/domain/synth/parameters";
import type { PatchParams } from "@/domain/synth/patchParams";
import type { Size } from "@/src/hooks/useLayoutSize";
import type { PatchStore } from "@/src/stores/patchStore";

import { EnvelopeEditor } from "./EnvelopeEditor";
import type { PagePlotKind } from "./sectionPages";
import { WavetableStack } from "./WavetableStack";
import { drawEffect } from "../../synth/plots/effectDrawings";
import { LiveTrace, type TraceKind } from "../../synth/plots/LiveTrace";
import { drawPlotKind } from "../../synth/plots/patchDrawings";
import { PatchSubscriber, StorePlotArea } from "../../synth/plots/Plot";
import { PlotArea } from "../../synth/plots/PlotArea";
import { PLOT_LABELS } from "../../synth/plots/PlotContent";
import type { Drawing } from "../../ui/line-art/drawing";
import { LineArt } from "../../ui/line-art/LineArt";
import { COLORS } from "../../ui/tokens";

/** From this height on, a strip below the drawing shows the engine's output. */
const MIN_HEIGHT_WITH_TRACE = 100;
const HEIGHT_FRACTIONS = { drawing: 0.72, trace: 0.26 };

type RenderDrawing = (size: Size) => ReactNode;

function TraceLayout({
  size,
  traceKind,
  children,
}: {
  size: Size;
  traceKind: TraceKind;
  children: RenderDrawing;
}) {
  const { width, height } = size;
  const traceSize = { width, height: height * HEIGHT_FRACTIONS.trace };
  if (height < MIN_HEIGHT_WITH_TRACE) return children(size);

  return (
    <>
      <View className="absolute bottom-0" style={traceSize}>
        <LiveTrace kind={traceKind} size={traceSize} isBackdrop />
      </View>
      {children({ width, height: height * HEIGHT_FRACTIONS.drawing })}
    </>
  );
}

export function PagePlot({ store, kind }: { store: PatchStore; kind: PagePlotKind }) {
  const renderWithTrace = (label: string, traceKind: TraceKind, renderDrawing: RenderDrawing) => (
    <PlotArea label={label}>
      {(size) => (
        <TraceLayout size={size} traceKind={traceKind}>
          {renderDrawing}
        </TraceLayout>
      )}
    </PlotArea>
  );

  const renderCurves = (label: string, traceKind: TraceKind, drawPatch: (patch: PatchParams) => Drawing) =>
    renderWithTrace(label, traceKind, (size) => (
      <PatchSubscriber store={store}>
        {(patch) => <LineArt drawing={drawPatch(patch)} color={COLORS.accent} strokeWidth={2.5} {...size} />}
      </PatchSubscriber>
    ));

  switch (kind) {
    case "osc1":
    case "osc2":
      return renderWithTrace("Wavetable", "spectrum", (size) => (
        <WavetableStack store={store} oscillator={kind} size={size} />
      ));
    case "mix":
      return renderCurves("Mixed wave", "spectrum", (patch) => drawPlotKind(patch, "scope"));
    case "scope":
    case "filter":
      return <StorePlotArea store={store} kind={kind} />;
    case "ampEnv":
    case "filtEnv":
      return <EnvelopeEditor store={store} envelopeId={kind} />;
    case "lfo":
      return renderCurves(PLOT_LABELS.lfo, "level", (patch) => drawPlotKind(patch, "lfo"));
    default:
      return renderCurves(`${PARAMETERS[`fx.${kind}.on`].name} diagram`, "spectrum", (patch) =>
        drawEffect(patch, kind),
      );
  }
}
