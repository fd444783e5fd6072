import type { ProgressEvent } from "../../../domain/progress/events";
import { applyEvents } from "../../../domain/progress/totals";
import { clampEvent } from "../../../domain/sync/merge";
import type { SyncRecord } from "../../../domain/sync/records";
import { progressEventSchema } from "../api/eventSchemas";
import { syncRecordSchema } from "../api/recordSchemas";
import type { PushRequest, PushResult } from "../api/syncRoutes";
import { runInTransaction, type Transaction } from "../database/database";
import type { Dependencies } from "../dependencies";
import { enforcePresetLimit, listAcceptedValues, validateEntries, type PushedEntry } from "./pushedEntries";
import { RecordMerger } from "./RecordMerger";
import {
  insertAppliedEntries,
  lockSyncState,
  saveChanges,
  selectPresetNames,
  selectStoredVersions,
} from "./syncQueries";

/** Marks the entries as applied, and returns those that had not been applied before. */
async function claimNewEntries(
  transaction: Transaction,
  userId: string,
  events: ProgressEvent[],
  records: SyncRecord[],
) {
  const newIds = await insertAppliedEntries(transaction, userId, [
    ...events.map((event) => ({ id: event.id, event })),
    ...records.map((record) => ({ id: record.entryId })),
  ]);
  // `delete` is true only once for each id, which also drops a repeat within the batch.
  return {
    newEvents: events.filter((event) => newIds.delete(event.id)),
    newRecords: records.filter((record) => newIds.delete(record.entryId)),
  };
}

function createEventResult(entry: PushedEntry<ProgressEvent>): PushResult {
  return entry.status === "rejected" ? entry : { id: entry.id, status: "accepted" };
}

function createRecordResult(entry: PushedEntry<SyncRecord>, merger: RecordMerger): PushResult {
  if (entry.status === "rejected") return entry;
  return { id: entry.id, status: "accepted", record: merger.getCurrentVersion(entry.value) };
}

/** Applies a batch under the user's row lock, so that revisions commit in the order in which they are assigned. */
export function pushChanges(
  { database, clock }: Dependencies,
  userId: string,
  request: PushRequest,
): Promise<PushResult[]> {
  const eventEntries = validateEntries(request.events, progressEventSchema, "id");
  const validatedRecordEntries = validateEntries(request.records, syncRecordSchema, "entryId");
  const hasPresets = listAcceptedValues(validatedRecordEntries).some((record) => record.type === "preset");

  return runInTransaction(database, async (transaction) => {
    const state = await lockSyncState(transaction, userId);
    const nowMs = clock.getTimeMs();
    const presetNames = hasPresets ? await selectPresetNames(transaction, userId) : new Map<string, string>();
    const recordEntries = enforcePresetLimit(validatedRecordEntries, presetNames.keys());

    const events = listAcceptedValues(eventEntries).map((event) => clampEvent(event, nowMs));
    const records = listAcceptedValues(recordEntries);
    const { newEvents, newRecords } = await claimNewEntries(transaction, userId, events, records);

    const merger = new RecordMerger(await selectStoredVersions(transaction, userId, records), presetNames);
    for (const record of newRecords) merger.mergeRecord(record, nowMs);

    let revision = state.revision + newEvents.length;
    const changedRecords = merger.listChangedRecords().map((record) => ({ record, revision: ++revision }));
    if (revision > state.revision) {
      const totals = applyEvents(state.totals, newEvents, nowMs);
      await saveChanges(transaction, userId, { revision, totals }, changedRecords);
    }

    return [
      ...eventEntries.map(createEventResult),
      ...recordEntries.map((entry) => createRecordResult(entry, merger)),
    ];
  });
}
