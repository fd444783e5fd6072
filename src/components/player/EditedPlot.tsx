import { useStore } from "zustand";

import type { Step } from "@/domain/course/steps";
import type { ControlId } from "@/domain/synth/patchParams";
import { StorePlot } from "@/src/components/synth/plots/Plot";
import type { PatchStore } from "@/src/stores/patchStore";

import { getStepPlotKind } from "./stepPlot";

type EditedPlotProps = { step: Step; store: PatchStore; visibleControlIds?: ControlId[] };

/** Plots the learner's own sound, with the plot that explains the visible control that they moved last. */
export function EditedPlot({ step, store, visibleControlIds = step.controls }: EditedPlotProps) {
  const controlId = useStore(
    store,
    ({ lastControlId }) => visibleControlIds.find((id) => id === lastControlId) ?? visibleControlIds[0],
  );
  return <StorePlot store={store} kind={getStepPlotKind(step, controlId)} controlId={controlId} />;
}
