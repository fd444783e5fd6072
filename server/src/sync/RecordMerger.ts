import { createUniquePresetName } from "../../../domain/presets/presetNames";
import { mergePushedRecord } from "../../../domain/sync/merge";
import type { SyncRecord } from "../../../domain/sync/records";

type PresetRecord = Extract<SyncRecord, { type: "preset" }>;

function getRecordId({ type, key }: SyncRecord): string {
  return `${type} ${key}`;
}

/** Merges the records of one push in memory, so that each one sees the result of those before it. */
export class RecordMerger {
  private readonly storedRecords: Map<string, SyncRecord>;
  private readonly changedRecords = new Map<string, SyncRecord>();

  /** `presetNames` holds the name of each of the user's presets that is not deleted, by record key. */
  constructor(
    storedVersions: SyncRecord[],
    private readonly presetNames: Map<string, string>,
  ) {
    this.storedRecords = new Map(storedVersions.map((record) => [getRecordId(record), record]));
  }

  mergeRecord(pushed: SyncRecord, nowMs: number): void {
    const merged = mergePushedRecord(this.getCurrentVersion(pushed), pushed, nowMs);
    this.changedRecords.set(getRecordId(merged), merged.type === "preset" ? this.assignName(merged) : merged);
  }

  getCurrentVersion(record: SyncRecord): SyncRecord | undefined {
    const recordId = getRecordId(record);
    return this.changedRecords.get(recordId) ?? this.storedRecords.get(recordId);
  }

  listChangedRecords(): SyncRecord[] {
    return [...this.changedRecords.values()];
  }

  private assignName(preset: PresetRecord): PresetRecord {
    this.presetNames.delete(preset.key);
    if (preset.value.deleted) return preset;

    const name = createUniquePresetName(preset.value.name, [...this.presetNames.values()]);
    this.presetNames.set(preset.key, name);
    return { ...preset, value: { ...preset.value, name } };
  }
}
