import { getControlDefinition } from "@/domain/synth/controls";
import { formatControlValue } from "@/domain/synth/formatting";
import type { ControlId, PatchParams } from "@/domain/synth/patchParams";

/** Returns "Cutoff 550 Hz", "Reverb on" or "Low-pass". */
export function describeControl(patch: PatchParams, controlId: ControlId): string {
  const { kind, label } = getControlDefinition(controlId);
  const valueText = formatControlValue(patch, controlId);
  if (kind === "choice") return valueText;
  return `${label} ${kind === "switch" ? valueText.toLowerCase() : valueText}`;
}
