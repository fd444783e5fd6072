import { createUniquePresetName, getPresetNameKey } from "../../../domain/presets/presetNames";
import type { ProgressEvent } from "../../../domain/progress/events";
import { applyEvents } from "../../../domain/progress/totals";
import { clampEvent, mergePushedRecord } from "../../../domain/sync/merge";
import { getRecordId, type SyncRecord } from "../../../domain/sync/records";
import { MAX_PRESET_COUNT } from "../limits";
import type { Changes, PushSnapshot } from "./syncQueries";

type PresetRecord = Extract<SyncRecord, { type: "preset" }>;

/** Applies the entries of one push in memory. Each sees the result of those before it, and applies only once. */
export class PushMerger {
  private readonly appliedIds: Set<string>;
  private readonly storedVersions: Map<string, SyncRecord>;
  private readonly presetNamesByKey: Map<string, string>;
  /** Finds a collision without normalizing every name again for each preset. */
  private readonly takenNameKeys: Set<string>;
  private readonly newEntries: Changes["appliedEntries"] = [];
  private readonly changedRecords = new Map<string, SyncRecord>();

  constructor(
    private readonly snapshot: PushSnapshot,
    private readonly nowMs: number,
  ) {
    this.appliedIds = new Set(snapshot.appliedIds);
    this.storedVersions = new Map(snapshot.storedVersions.map((record) => [getRecordId(record), record]));
    this.presetNamesByKey = new Map(snapshot.presets.map(({ key, name }) => [key, name]));
    this.takenNameKeys = new Set(snapshot.presets.map(({ name }) => getPresetNameKey(name)));
  }

  applyEvent(event: ProgressEvent): void {
    if (!this.appliedIds.has(event.id)) this.addEntry({ id: event.id, event: clampEvent(event, this.nowMs) });
  }

  applyRecord(pushed: SyncRecord): "applied" | "tooManyPresets" {
    if (this.appliedIds.has(pushed.entryId)) return "applied";

    const merged = mergePushedRecord(this.getCurrentVersion(pushed), pushed, this.nowMs);
    if (merged.type === "preset" && this.exceedsPresetLimit(merged)) return "tooManyPresets";

    this.changedRecords.set(getRecordId(merged), merged.type === "preset" ? this.assignName(merged) : merged);
    this.addEntry({ id: pushed.entryId });
    return "applied";
  }

  getCurrentVersion(record: SyncRecord): SyncRecord | undefined {
    const recordId = getRecordId(record);
    return this.changedRecords.get(recordId) ?? this.storedVersions.get(recordId);
  }

  /** Returns null when no entry was new. Each record gets its own revision, so that a page can end at any. */
  getChanges(): Changes | null {
    if (this.newEntries.length === 0) return null;

    const { revision: baseRevision, totals } = this.snapshot;
    const events = this.newEntries.flatMap((entry) => entry.event ?? []);
    const records = [...this.changedRecords.values()];
    return {
      baseRevision,
      revision: baseRevision + records.length + events.length,
      totals: applyEvents(totals, events, this.nowMs),
      appliedEntries: this.newEntries,
      records: records.map((record, index) => ({ record, revision: baseRevision + index + 1 })),
    };
  }

  private addEntry(entry: Changes["appliedEntries"][number]): void {
    this.appliedIds.add(entry.id);
    this.newEntries.push(entry);
  }

  private exceedsPresetLimit({ key, value }: PresetRecord): boolean {
    return (
      !value.deleted && !this.presetNamesByKey.has(key) && this.presetNamesByKey.size >= MAX_PRESET_COUNT
    );
  }

  private releaseName(presetKey: string): void {
    const name = this.presetNamesByKey.get(presetKey);
    if (name) this.takenNameKeys.delete(getPresetNameKey(name));
    this.presetNamesByKey.delete(presetKey);
  }

  private assignName(preset: PresetRecord): PresetRecord {
    this.releaseName(preset.key);
    if (preset.value.deleted) return preset;

    const name = this.takenNameKeys.has(getPresetNameKey(preset.value.name))
      ? createUniquePresetName(preset.value.name, [...this.presetNamesByKey.values()])
      : preset.value.name;
    this.presetNamesByKey.set(preset.key, name);
    this.takenNameKeys.add(getPresetNameKey(name));
    return { ...preset, value: { ...preset.value, name } };
  }
}
