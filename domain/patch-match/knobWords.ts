import { isSignInaudible } from "./grading";
import type { NumberControl } from "../synth/controlDefinition";
import { getControlDefinition } from "../synth/controls";
import type { ControlId, PatchParams } from "../synth/patchParams";
import { isRouteId } from "../synth/routes";

/** Each completes "Yours is ...". With `isMagnitude`, they describe the distance from zero, not the signed value. */
type KnobWords = Pick<NumberControl, "tooHigh" | "tooLow"> & { isMagnitude: boolean };

/** Returns the parameter table's words, except where the rest of the target changes what the knob sounds like. */
export function getKnobWords(
  { tooHigh, tooLow }: NumberControl,
  controlId: ControlId,
  targetPatch: PatchParams,
): KnobWords {
  const { filter, osc2, sub, noise } = targetPatch;

  if (controlId === "filter.cutoffHz" && filter.type === "hp") {
    return { tooHigh: "thinner", tooLow: "fuller", isMagnitude: false };
  }
  if (controlId === "osc1.level" && osc2.level + sub.level + noise.level === 0) {
    return { tooHigh: "louder", tooLow: "quieter", isMagnitude: false };
  }
  return { tooHigh, tooLow, isMagnitude: isRouteId(controlId) || isSignInaudible(controlId, targetPatch) };
}

/** Says what to listen for when one control is compared, without saying which way it is off. */
export function getListeningTip(controlId: ControlId, targetPatch: PatchParams): string {
  const definition = getControlDefinition(controlId);
  if (definition.kind !== "number") return definition.description;

  const { tooHigh, tooLow, isMagnitude } = getKnobWords(definition, controlId, targetPatch);
  const [decrease, increase] = isMagnitude ? ["toward zero", "away from zero"] : ["down", "up"];
  return `If yours is ${tooHigh}, turn it ${decrease}. If it's ${tooLow}, turn it ${increase}.`;
}
