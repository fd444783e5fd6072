import { getControlDefinition } from "@/domain/synth/controls";
import type { ControlId } from "@/domain/synth/patchParams";

const MAX_KNOBS_IN_ONE_ROW = 4;

/** Whether a `ControlGrid` needs more than one row for `controlIds`. A selector has a row to itself. */
export function hasSeveralRows(controlIds: readonly ControlId[]): boolean {
  const hasSelector = controlIds.some((controlId) => getControlDefinition(controlId).kind === "choice");
  return controlIds.length > (hasSelector ? 1 : MAX_KNOBS_IN_ONE_ROW);
}
