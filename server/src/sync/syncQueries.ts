import type { ProgressEvent } from "../../../domain/progress/events";
import type { Totals } from "../../../domain/progress/totals";
import type { SyncRecord } from "../../../domain/sync/records";
import { createUnauthorizedError } from "../api/errors";
import type { Database, Transaction } from "../database/database";

// Sync is nearly all of the traffic. Its queries are named statements, which each connection plans once,
// because Drizzle cannot reuse a prepared query in another transaction. A batch travels as one JSON parameter.

export type SyncState = { revision: number; totals: Totals };
export type RevisedRecord = { revision: number; record: SyncRecord };

/** node-postgres returns a bigint as a string. */
type Row<Value> = Omit<Value, "revision"> & { revision: string };

function parseSyncState([row]: Row<SyncState>[]): SyncState {
  // The account was deleted after the session was verified.
  if (!row) throw createUnauthorizedError();
  return { revision: Number(row.revision), totals: row.totals };
}

export async function selectSyncState(database: Database, userId: string): Promise<SyncState> {
  const { rows } = await database.$client.query<Row<SyncState>>({
    name: "select_sync_state",
    text: "SELECT revision, totals FROM users WHERE id = $1",
    values: [userId],
  });
  return parseSyncState(rows);
}

export async function lockSyncState(transaction: Transaction, userId: string): Promise<SyncState> {
  const { rows } = await transaction.$client.query<Row<SyncState>>({
    name: "lock_sync_state",
    text: "SELECT revision, totals FROM users WHERE id = $1 FOR NO KEY UPDATE",
    values: [userId],
  });
  return parseSyncState(rows);
}

/** Marks `entries` as applied, and returns the ids of those that were not already. */
export async function insertAppliedEntries(
  transaction: Transaction,
  userId: string,
  entries: { id: string; event?: ProgressEvent }[],
): Promise<Set<string>> {
  const { rows } = await transaction.$client.query<{ id: string }>({
    name: "insert_applied_entries",
    text: `
      INSERT INTO applied_entries (user_id, id, event)
      SELECT $1, id, event FROM json_to_recordset($2) AS entry (id uuid, event json)
      ON CONFLICT DO NOTHING
      RETURNING id`,
    values: [userId, JSON.stringify(entries)],
  });
  return new Set(rows.map((row) => row.id));
}

export async function selectStoredVersions(
  transaction: Transaction,
  userId: string,
  records: SyncRecord[],
): Promise<SyncRecord[]> {
  if (records.length === 0) return [];

  const { rows } = await transaction.$client.query<{ record: SyncRecord }>({
    name: "select_stored_versions",
    text: "SELECT record FROM records WHERE user_id = $1 AND type = ANY($2) AND key = ANY($3)",
    values: [userId, records.map((record) => record.type), records.map((record) => record.key)],
  });
  return rows.map((row) => row.record);
}

/** Returns the name of each preset that is not deleted, by record key. */
export async function selectPresetNames(
  transaction: Transaction,
  userId: string,
): Promise<Map<string, string>> {
  const { rows } = await transaction.$client.query<{ key: string; name: string }>({
    name: "select_preset_names",
    text: `
      SELECT key, preset_name AS name FROM records
      WHERE user_id = $1 AND type = 'preset' AND preset_name IS NOT NULL`,
    values: [userId],
  });
  return new Map(rows.map((row) => [row.key, row.name]));
}

export async function saveChanges(
  transaction: Transaction,
  userId: string,
  state: SyncState,
  changedRecords: RevisedRecord[],
): Promise<void> {
  const recordRows = changedRecords.map(({ revision, record }) => ({
    type: record.type,
    key: record.key,
    revision,
    record,
    preset_name: record.type === "preset" && !record.value.deleted ? record.value.name : null,
  }));
  await transaction.$client.query({
    name: "save_changes",
    text: `
      WITH updated_user AS (UPDATE users SET revision = $2, totals = $3 WHERE id = $1)
      INSERT INTO records (user_id, type, key, revision, record, preset_name)
      SELECT $1, type, key, revision, record, preset_name FROM json_populate_recordset(NULL::records, $4)
      ON CONFLICT (user_id, type, key) DO UPDATE
      SET revision = excluded.revision, record = excluded.record, preset_name = excluded.preset_name`,
    values: [userId, state.revision, JSON.stringify(state.totals), JSON.stringify(recordRows)],
  });
}

/** Returns records with a revision in (`after`, `upTo`], in revision order. */
export async function selectChangedRecords(
  database: Database,
  userId: string,
  range: { after: number; upTo: number; limit: number },
): Promise<RevisedRecord[]> {
  if (range.after === range.upTo) return [];

  const { rows } = await database.$client.query<Row<RevisedRecord>>({
    name: "select_changed_records",
    text: `
      SELECT revision, record FROM records
      WHERE user_id = $1 AND revision > $2 AND revision <= $3
      ORDER BY revision LIMIT $4`,
    values: [userId, range.after, range.upTo, range.limit],
  });
  return rows.map((row) => ({ revision: Number(row.revision), record: row.record }));
}
