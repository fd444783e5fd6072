import type { ProgressEvent } from "@/domain/progress/events";
import type { SyncBatch } from "@/domain/sync/protocol";
import { getRecordId, type SyncRecord } from "@/domain/sync/records";

import type { DatabaseConnection } from "./database";
import { eventSchema, recordSchema } from "./schemas";
import { runForRows } from "./sql";

// An event's entry has no `record_id`. A rejected entry is never sent again, but its row stays so that sign-out
// can warn about it.

export type QueueCounts = { pendingCount: number; rejectedCount: number };

/** SQLite reads a negative `LIMIT` as no limit. */
const NO_LIMIT = -1;

function convertToRows(ids: readonly string[]): string[][] {
  return ids.map((id) => [id]);
}

/** Ignores an entry that is already in the queue. */
export function appendEntries(connection: DatabaseConnection, { events, records }: SyncBatch): Promise<void> {
  return runForRows(
    connection,
    [
      ...events.map((event) => [event.id, null, JSON.stringify(event)]),
      ...records.map((record) => [record.entryId, getRecordId(record), JSON.stringify(record)]),
    ],
    (values) => `INSERT OR IGNORE INTO sync_queue (id, record_id, payload) ${values}`,
  );
}

/**
 * Deletes the entries that new versions of `records` make redundant. A preset's pending entries stay: the server
 * checks names as it applies them, so skipping a rename could make a later one collide.
 */
export function deleteSupersededEntries(connection: DatabaseConnection, records: readonly SyncRecord[]) {
  return runForRows(
    connection,
    convertToRows(records.map(getRecordId)),
    (values) =>
      `DELETE FROM sync_queue WHERE record_id IN (${values}) AND (is_rejected OR payload ->> 'type' != 'preset')`,
  );
}

export function deleteEntries(connection: DatabaseConnection, ids: readonly string[]): Promise<void> {
  return runForRows(
    connection,
    convertToRows(ids),
    (values) => `DELETE FROM sync_queue WHERE id IN (${values})`,
  );
}

export function markEntriesRejected(connection: DatabaseConnection, ids: readonly string[]): Promise<void> {
  return runForRows(
    connection,
    convertToRows(ids),
    (values) => `UPDATE sync_queue SET is_rejected = 1 WHERE id IN (${values})`,
  );
}

/** Returns the oldest pending entries. */
export async function readPendingEntries(
  connection: DatabaseConnection,
  limit = NO_LIMIT,
): Promise<SyncBatch> {
  const rows = await connection.getRows<{ recordId: string | null; payload: string }>(
    "SELECT record_id AS recordId, payload FROM sync_queue WHERE NOT is_rejected ORDER BY position LIMIT ?",
    [limit],
  );
  return {
    events: rows.filter((row) => !row.recordId).map((row) => eventSchema.parse(JSON.parse(row.payload))),
    records: rows.filter((row) => row.recordId).map((row) => recordSchema.parse(JSON.parse(row.payload))),
  };
}

/** Returns the events that the server's totals lack: the pending and the rejected. */
export async function readUnsyncedEvents(connection: DatabaseConnection): Promise<ProgressEvent[]> {
  const rows = await connection.getRows<{ payload: string }>(
    "SELECT payload FROM sync_queue WHERE record_id IS NULL",
  );
  return rows.map(({ payload }) => eventSchema.parse(JSON.parse(payload)));
}

export async function readUnsyncedRecordIds(connection: DatabaseConnection): Promise<Set<string>> {
  const rows = await connection.getRows<{ recordId: string }>(
    "SELECT DISTINCT record_id AS recordId FROM sync_queue WHERE record_id IS NOT NULL",
  );
  return new Set(rows.map(({ recordId }) => recordId));
}

export async function countEntries(connection: DatabaseConnection): Promise<QueueCounts> {
  const [counts] = await connection.getRows<QueueCounts>(
    `SELECT
      count(*) FILTER (WHERE NOT is_rejected) AS pendingCount,
      count(*) FILTER (WHERE is_rejected) AS rejectedCount
    FROM sync_queue`,
  );
  return { pendingCount: 0, rejectedCount: 0, ...counts };
}
