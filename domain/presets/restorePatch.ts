import type { JsonObject } from "../synth/objectPaths";
import { createPatch } from "../synth/patch";
import type { PatchParams } from "../synth/patchParams";
import { findPatchErrors } from "../synth/patchValidation";

/**
 * Returns a playable patch for stored `params` from any release. Missing fields get their defaults and unknown
 * fields are kept. A section that this release cannot play, such as one with a newer wavetable, gets its defaults.
 */
export function restorePatch(params: JsonObject): PatchParams {
  const validSections = Object.entries(params).filter(
    ([key, section]) => findPatchErrors({ [key]: section }, { allowUnknownFields: true }).length === 0,
  );
  return createPatch(Object.fromEntries(validSections));
}
