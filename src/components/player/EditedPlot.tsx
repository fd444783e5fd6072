import { useStore } from "zustand";

import type { Step } from "@/domain/course/steps";
import { StorePlot } from "@/src/components/synth/plots/Plot";
import type { PatchStore } from "@/src/stores/patchStore";

import { getStepPlotKind } from "./stepPlot";

/** Plots the learner's own sound, with the plot that explains the control that they moved last. */
export function EditedPlot({ step, store }: { step: Step; store: PatchStore }) {
  const controlId = useStore(store, ({ lastControlId }) => lastControlId ?? step.controls[0]);
  return <StorePlot store={store} kind={getStepPlotKind(step, controlId)} controlId={controlId} />;
}
