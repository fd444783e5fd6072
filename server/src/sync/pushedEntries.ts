import type { z } from "zod";

import type { SyncRecord } from "../../../domain/sync/records";
import { getAtPath } from "../../../domain/synth/objectPaths";
import { describeValidationError } from "../api/errors";
import { MAX_PRESET_COUNT } from "../limits";

/** `id` is as the client spelled it, and empty when the entry has none. */
export type PushedEntry<Value> =
  { id: string; status: "accepted"; value: Value } | { id: string; status: "rejected"; reason: string };

export function validateEntries<Value>(
  inputs: unknown[],
  schema: z.ZodType<Value>,
  idField: keyof Value & string,
): PushedEntry<Value>[] {
  return inputs.map((input) => {
    const rawId = getAtPath(input, idField);
    const id = typeof rawId === "string" ? rawId : "";
    const result = schema.safeParse(input);
    return result.success
      ? { id, status: "accepted", value: result.data }
      : { id, status: "rejected", reason: describeValidationError(result.error) };
  });
}

/** Rejects each preset that would be one too many. `storedKeys` are those of the presets that are not deleted. */
export function enforcePresetLimit(
  entries: PushedEntry<SyncRecord>[],
  storedKeys: Iterable<string>,
): PushedEntry<SyncRecord>[] {
  const presetKeys = new Set(storedKeys);

  return entries.map((entry) => {
    if (entry.status === "rejected" || entry.value.type !== "preset") return entry;

    const { key, value: preset } = entry.value;
    if (!preset.deleted && !presetKeys.has(key) && presetKeys.size >= MAX_PRESET_COUNT) {
      return {
        id: entry.id,
        status: "rejected",
        reason: `A user can have at most ${MAX_PRESET_COUNT} presets`,
      };
    }
    if (preset.deleted) presetKeys.delete(key);
    else presetKeys.add(key);
    return entry;
  });
}

export function listAcceptedValues<Value>(entries: PushedEntry<Value>[]): Value[] {
  return entries.filter((entry) => entry.status === "accepted").map((entry) => entry.value);
}
