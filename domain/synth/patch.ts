import { isJsonObject, setAtPath, type JsonObject } from "./objectPaths";
import { PARAMETER_IDS, PARAMETERS } from "./parameters";
import type { PatchOverrides, PatchParams } from "./patchParams";

/** One saw through an open low-pass filter, at full sustain, with everything else off. */
export const INIT_PATCH = PARAMETER_IDS.reduce<JsonObject>(
  (patch, parameterId) => setAtPath(patch, parameterId, PARAMETERS[parameterId].defaultValue),
  { mod: [] },
) as PatchParams;

function mergeObjects(base: JsonObject, overrides: JsonObject): JsonObject {
  const mergedEntries = Object.entries(overrides).map(([key, value]) => {
    const baseValue = base[key];
    return [
      key,
      isJsonObject(baseValue) && isJsonObject(value) ? mergeObjects(baseValue, value) : (value ?? baseValue),
    ];
  });
  return { ...base, ...Object.fromEntries(mergedEntries) };
}

export function mergePatch(base: PatchParams, overrides: PatchOverrides): PatchParams {
  return mergeObjects(base, overrides) as PatchParams;
}

export function createPatch(overrides: PatchOverrides): PatchParams {
  return mergePatch(INIT_PATCH, overrides);
}
