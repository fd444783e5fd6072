import { createUniquePresetName, findPresetNameError } from "@/domain/presets/presetNames";
import { getTimeAfter } from "@/domain/sync/merge";
import type { Preset, RecordContent } from "@/domain/sync/records";
import { createUuid } from "@/domain/sync/uuid";
import { formatTimestamp } from "@/domain/time";
import type { StoredPreset } from "@/src/storage/presetRepository";

import type { StateStores } from "../stateStores";

export function getPreset(stores: StateStores, presetId: string): StoredPreset {
  const preset = stores.presets.getState().presets.find(({ id }) => id === presetId);
  if (!preset) throw new Error(`No preset has id ${presetId}`);
  return preset;
}

/** Returns the record for a version of a preset, with a name that no other preset has. */
export function createPresetRecord(stores: StateStores, presetId: string, preset: Preset): RecordContent {
  const nameError = findPresetNameError(preset.name);
  if (nameError) throw new Error(`preset.name must pass findPresetNameError, got "${nameError}"`);

  const otherPresets = stores.presets.getState().presets.filter(({ id }) => id !== presetId);
  const otherNames = otherPresets.map(({ name }) => name);
  const name = createUniquePresetName(preset.name, otherNames);
  return { type: "preset", key: presetId, value: { ...preset, name } };
}

/** `actId` tags a checkpoint's patch. */
export type NewPreset = Pick<Preset, "name" | "params"> & { actId?: number };

export function createNewPresetRecord(stores: StateStores, preset: NewPreset, nowMs: number): RecordContent {
  const [newestPreset] = stores.presets.getState().presets;
  return createPresetRecord(stores, createUuid(nowMs), {
    name: preset.name,
    params: preset.params,
    origin: preset.actId === undefined ? "freeplay" : "checkpoint",
    actId: preset.actId ?? null,
    createdAt: formatTimestamp(getTimeAfter(newestPreset?.createdAt, nowMs)),
    deleted: false,
  });
}
