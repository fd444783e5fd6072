import { compareValues } from "@/domain/compare";
import { restorePatch } from "@/domain/presets/restorePatch";
import type { SyncRecord } from "@/domain/sync/records";
import type { PatchParams } from "@/domain/synth/patchParams";
import type { StoredPreset } from "@/src/storage/presetRepository";
import type { FreePlayDraft } from "@/src/storage/userDatabase";

export type PresetState = {
  /** Newest first, without deleted presets. */
  presets: StoredPreset[];
  /** `presets` loads just after the launch, so that its size does not delay the first screen. */
  isLoaded: boolean;
  freePlayDraft: FreePlayDraft | null;
};

export const INITIAL_PRESET_STATE: PresetState = { presets: [], isLoaded: false, freePlayDraft: null };

export function applyPresetRecords(presets: StoredPreset[], records: readonly SyncRecord[]): StoredPreset[] {
  const presetRecords = records.filter((record) => record.type === "preset");
  if (presetRecords.length === 0) return presets;

  const presetsById = new Map(presets.map((preset) => [preset.id, preset]));
  for (const { key: id, updatedAt, value } of presetRecords) {
    const { params, deleted, ...fields } = value;
    if (deleted) presetsById.delete(id);
    else presetsById.set(id, { ...fields, id, updatedAt, paramsJson: JSON.stringify(params) });
  }
  return [...presetsById.values()].sort(
    (left, right) => compareValues(right.createdAt, left.createdAt) || compareValues(right.id, left.id),
  );
}

const patchCache = new WeakMap<StoredPreset, PatchParams>();

/** Parses and validates the preset's patch on first use. Later calls return the same object. */
export function getPresetPatch(preset: StoredPreset): PatchParams {
  const patch = patchCache.get(preset) ?? restorePatch(JSON.parse(preset.paramsJson));
  patchCache.set(preset, patch);
  return patch;
}
