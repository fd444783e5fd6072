import { createPatch } from "@/domain/synth/patch";
import { MATRIX_DESTINATIONS, MAX_MATRIX_SLOTS, type PatchParams } from "@/domain/synth/patchParams";

/** Velocity routes fill every slot, the first of them to pitch. */
export function buildFullMatrixPatch(): PatchParams {
  const destinations = MATRIX_DESTINATIONS.slice(0, MAX_MATRIX_SLOTS);
  return createPatch({ mod: destinations.map((dest) => ({ source: "velocity", dest, amount: 0.5 })) });
}
