import { getActiveRoutes } from "./modulation";
import type { ControlId, MatrixSource, PatchParams } from "./patchParams";

export function isSourceRouted(patch: PatchParams, source: MatrixSource): boolean {
  return getActiveRoutes(patch).some((route) => route.source === source);
}

export function isOsc2InUse(patch: PatchParams): boolean {
  const isRouted = getActiveRoutes(patch).some(({ dest }) => ["osc2.level", "fm", "ring"].includes(dest));
  return isRouted || patch.osc2.level > 0 || patch.fm > 0 || patch.ring > 0;
}

/** True when an oscillator, envelope or LFO control does nothing until another control of `patch` has moved. */
export function isControlInactive(patch: PatchParams, controlId: ControlId): boolean {
  if (controlId.startsWith("osc2.")) return controlId !== "osc2.level" && !isOsc2InUse(patch);
  if (controlId.startsWith("lfo.")) return !isSourceRouted(patch, "lfo");
  if (controlId.startsWith("filtEnv.")) return !isSourceRouted(patch, "env2");
  return controlId === "ampEnv.d" && patch.ampEnv.s === 1;
}
