import { NO_ENTITLEMENT, type Entitlement } from "@/domain/access/entitlement";
import { isAchievementCode } from "@/domain/achievements/definitions";
import { createUniquePresetName, findPresetNameError } from "@/domain/presets/presetNames";
import type { ProgressEvent } from "@/domain/progress/events";
import { applyEvents, EMPTY_TOTALS } from "@/domain/progress/totals";
import { LESSON_ID_PATTERN, MAX_PUSH_ENTRIES, STEP_ID_PATTERN } from "@/domain/sync/limits";
import { clampEvent, mergePushedRecord } from "@/domain/sync/merge";
import { listEntryIds, type PullPage, type PushResult, type SyncBatch } from "@/domain/sync/protocol";
import { getRecordId, type SyncRecord } from "@/domain/sync/records";
import { findPatchErrors } from "@/domain/synth/patchValidation";
import type { ApiSession } from "@/src/services/api/apiClient";
import { eventSchema, recordSchema } from "@/src/storage/schemas";

import { HttpError } from "./HttpError";

function isValidEvent(event: ProgressEvent): boolean {
  if (!eventSchema.safeParse(event).success) return false;
  if (event.type === "lessonCompleted") return LESSON_ID_PATTERN.test(event.lessonId);
  return event.type !== "achievementUnlocked" || isAchievementCode(event.code);
}

function isValidRecord(record: SyncRecord): boolean {
  if (!recordSchema.safeParse(record).success) return false;
  if (record.type === "lessonProgress") return LESSON_ID_PATTERN.test(record.key);
  if (record.type === "reviewItem") return STEP_ID_PATTERN.test(record.key);
  if (record.type !== "preset") return true;

  const { name, params } = record.value;
  return !findPresetNameError(name) && findPatchErrors(params, { allowUnknownFields: true }).length === 0;
}

/** One user's data on the fake server. */
export class FakeAccount {
  readonly user: ApiSession["user"];
  readonly guestIds = new Set<string>();
  appleSubject: string | null = null;
  subscription: { id: string; entitlement: Entitlement } | null = null;
  totals = EMPTY_TOTALS;

  private readonly appliedEntryIds = new Set<string>();
  private readonly rows = new Map<string, { record: SyncRecord; revision: number }>();
  private revision = 0;

  constructor(user: ApiSession["user"]) {
    this.user = user;
  }

  get entitlement(): Entitlement {
    return this.subscription?.entitlement ?? NO_ENTITLEMENT;
  }

  get records(): SyncRecord[] {
    return [...this.rows.values()].map(({ record }) => record);
  }

  pushChanges(batch: SyncBatch, nowMs: number): PushResult[] {
    if (listEntryIds(batch).length > MAX_PUSH_ENTRIES) throw new HttpError(413, "payload_too_large");
    return [
      ...batch.events.map((event) => this.pushEvent(event, nowMs)),
      ...batch.records.map((record) => this.pushRecord(record, nowMs)),
    ];
  }

  pullChanges(since: number, pageSize: number): PullPage {
    const startRevision = since > this.revision ? 0 : since;
    const changedRows = [...this.rows.values()]
      .filter(({ revision }) => revision > startRevision)
      .sort((left, right) => left.revision - right.revision);
    const nextRow = changedRows[pageSize];
    return {
      records: changedRows.slice(0, pageSize).map(({ record }) => record),
      totals: this.totals,
      revision: nextRow ? nextRow.revision - 1 : this.revision,
      hasMore: nextRow !== undefined,
    };
  }

  private pushEvent(event: ProgressEvent, nowMs: number): PushResult {
    const { id } = event;
    if (!isValidEvent(event)) return { id, status: "rejected", reason: "Invalid event" };

    if (this.claimEntry(id)) this.totals = applyEvents(this.totals, [clampEvent(event, nowMs)], nowMs);
    return { id, status: "accepted" };
  }

  private pushRecord(pushed: SyncRecord, nowMs: number): PushResult {
    const id = pushed.entryId;
    if (!isValidRecord(pushed)) return { id, status: "rejected", reason: "Invalid record" };

    const recordId = getRecordId(pushed);
    if (this.claimEntry(id)) {
      const merged = mergePushedRecord(this.rows.get(recordId)?.record, pushed, nowMs);
      this.rows.set(recordId, { record: this.resolveNameCollision(merged), revision: this.revision });
    }
    return { id, status: "accepted", record: this.rows.get(recordId)?.record };
  }

  /** Returns false for an entry that has been applied before. */
  private claimEntry(entryId: string): boolean {
    if (this.appliedEntryIds.has(entryId)) return false;
    this.appliedEntryIds.add(entryId);
    this.revision += 1;
    return true;
  }

  private resolveNameCollision(record: SyncRecord): SyncRecord {
    if (record.type !== "preset" || record.value.deleted) return record;

    const otherNames = this.records
      .filter((other) => other.type === "preset")
      .filter(({ key, value }) => key !== record.key && !value.deleted)
      .map(({ value }) => value.name);
    return {
      ...record,
      value: { ...record.value, name: createUniquePresetName(record.value.name, otherNames) },
    };
  }
}
