import type { PlotKind, Step } from "@/domain/course/steps";
import type { ControlId } from "@/domain/synth/patchParams";
import { getPlotKind } from "@/src/components/synth/plots/plotKinds";

export function getStepPlotKind(step: Step, controlId: ControlId | undefined = step.controls[0]): PlotKind {
  return step.plot ?? getPlotKind(controlId);
}
