import { View } from "react-native";

import { PARAMETERS } from "@/domain/synth/parameters";
import type { PatchParams } from "@/domain/synth/patchParams";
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

type DrawingOverTraceProps = {
  store: PatchStore;
  label: string;
  traceKind: TraceKind;
  drawPatch: (patch: PatchParams) => Drawing;
};

function DrawingOverTrace({ store, label, traceKind, drawPatch }: DrawingOverTraceProps) {
  return (
    <PlotArea label={label}>
      {(size) => (
        <>
          <LiveTrace kind={traceKind} size={size} isBackdrop />
          <PatchSubscriber store={store}>
            {(patch) => (
              <LineArt drawing={drawPatch(patch)} color={COLORS.accent} strokeWidth={2.5} {...size} />
            )}
          </PatchSubscriber>
        </>
      )}
    </PlotArea>
  );
}

export function PagePlot({ store, kind }: { store: PatchStore; kind: PagePlotKind }) {
  switch (kind) {
    case "osc1":
    case "osc2":
      return (
        <View className="flex-1 flex-row gap-4">
          <PlotArea label="Wavetable">
            {(size) => <WavetableStack store={store} oscillator={kind} size={size} />}
          </PlotArea>
          <PagePlot store={store} kind="mix" />
        </View>
      );
    case "mix":
      return (
        <DrawingOverTrace
          store={store}
          label="Mixed wave"
          traceKind="spectrum"
          drawPatch={(patch) => drawPlotKind(patch, "scope")}
        />
      );
    case "scope":
    case "filter":
      return <StorePlotArea store={store} kind={kind} />;
    case "ampEnv":
    case "filtEnv":
      return <EnvelopeEditor store={store} envelopeId={kind} />;
    case "lfo":
      return (
        <DrawingOverTrace
          store={store}
          label={PLOT_LABELS.lfo}
          traceKind="level"
          drawPatch={(patch) => drawPlotKind(patch, "lfo")}
        />
      );
    default:
      return (
        <DrawingOverTrace
          store={store}
          label={`${PARAMETERS[`fx.${kind}.on`].name} diagram`}
          traceKind="spectrum"
          drawPatch={(patch) => drawEffect(patch, kind)}
        />
      );
  }
}
