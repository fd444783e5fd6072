import type { EventPayload, ProgressEvent } from "@/domain/progress/events";
import { getTimeAfter } from "@/domain/sync/merge";
import type { SyncBatch } from "@/domain/sync/protocol";
import { getRecordId, type RecordContent, type SyncRecord } from "@/domain/sync/records";
import { createUuid } from "@/domain/sync/uuid";
import { formatTimestamp } from "@/domain/time";

import type { DatabaseConnection } from "./database";
import { readRecords, writeRecords } from "./recordRepository";
import { eventSchema, recordSchema } from "./schemas";
import { runTransaction } from "./sql";
import { appendEntries, countEntries, deleteSupersededEntries, type QueueCounts } from "./syncQueue";
import { writeUserDocuments, type UserDocuments } from "./userDatabase";

/** What a read or a transaction produced, for the stores to publish. */
export type UserDataUpdate = {
  records: SyncRecord[];
  documents: Partial<UserDocuments>;
  queueCounts: QueueCounts;
};

// Stamping also validates, so that nothing is written that a later launch could not read.

export function stampEvent(payload: EventPayload, timeMs: number): ProgressEvent {
  return eventSchema.parse({ ...payload, id: createUuid(timeMs), occurredAt: formatTimestamp(timeMs) });
}

export function stampRecord(content: RecordContent, timeMs: number): SyncRecord {
  return recordSchema.parse({ ...content, entryId: createUuid(timeMs), updatedAt: formatTimestamp(timeMs) });
}

/** Stamps each edit later than the stored version that it edits, whatever `nowMs` is. */
export async function stampEdits(
  connection: DatabaseConnection,
  edits: readonly RecordContent[],
  nowMs: number,
): Promise<SyncRecord[]> {
  const storedRecords = await readRecords(connection, edits);
  return edits.map((edit) =>
    stampRecord(edit, getTimeAfter(storedRecords.get(getRecordId(edit))?.updatedAt, nowMs)),
  );
}

/** Commits a user action and its sync queue entries in one transaction. */
export function saveLocalChanges(
  connection: DatabaseConnection,
  batch: SyncBatch,
  documents: Partial<UserDocuments>,
): Promise<UserDataUpdate> {
  return runTransaction(connection, async () => {
    await writeRecords(connection, batch.records);
    await writeUserDocuments(connection, documents);
    await deleteSupersededEntries(connection, batch.records);
    await appendEntries(connection, batch);
    return { records: batch.records, documents, queueCounts: await countEntries(connection) };
  });
}
