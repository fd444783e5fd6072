import type pg from "pg";

import type { ProgressEvent } from "../../../domain/progress/events";
import type { Totals } from "../../../domain/progress/totals";
import type { SyncRecord } from "../../../domain/sync/records";
import { createUnauthorizedError } from "../api/errors";

// Sync is nearly all of the traffic, and round trips are most of its cost. So each step is one prepared statement,
// which also makes it atomic: a read sees one snapshot, and a write commits entirely or not at all.

export type Connection = pg.Pool | pg.PoolClient;
export type RevisedRecord = { revision: number; record: SyncRecord };

export type PullSnapshot = { revision: number; totals: Totals; changedRecords: RevisedRecord[] };

/** What is stored about the entries of one push. */
export type PushSnapshot = {
  revision: number;
  totals: Totals;
  appliedIds: string[];
  storedVersions: SyncRecord[];
  /** Every preset that is not deleted. Empty when the push has no preset. */
  presets: { key: string; name: string }[];
};

export type Changes = {
  baseRevision: number;
  revision: number;
  totals: Totals;
  appliedEntries: { id: string; event?: ProgressEvent }[];
  records: RevisedRecord[];
};

const SELECT_PULL_SNAPSHOT = `
  SELECT json_build_object(
    'revision', revision,
    'totals', totals,
    'changedRecords', ARRAY(
      SELECT json_build_object('revision', records.revision, 'record', record) FROM records
      WHERE user_id = $1 AND records.revision > $2
      ORDER BY records.revision LIMIT $3
    )
  ) AS snapshot
  FROM users WHERE id = $1`;

const SELECT_PUSH_SNAPSHOT = `
  WITH lookups AS (
    SELECT
      entry.type,
      (SELECT id FROM applied_entries WHERE user_id = $1 AND id = entry.id) AS applied_id,
      (SELECT record FROM records WHERE user_id = $1 AND type = entry.type AND key = entry.key) AS record
    FROM json_to_recordset($2) AS entry (id uuid, type text, key text)
  )
  SELECT json_build_object(
    'revision', revision,
    'totals', totals,
    'appliedIds', ARRAY(SELECT applied_id FROM lookups WHERE applied_id IS NOT NULL),
    'storedVersions', ARRAY(SELECT record FROM lookups WHERE record IS NOT NULL),
    'presets', ARRAY(
      SELECT json_build_object('key', key, 'name', preset_name) FROM records
      WHERE user_id = $1 AND type = 'preset' AND preset_name IS NOT NULL
        AND EXISTS (SELECT FROM lookups WHERE lookups.type = 'preset')
    )
  ) AS snapshot
  FROM users WHERE id = $1`;

const SAVE_CHANGES = `
  WITH updated_user AS (
    UPDATE users SET revision = $3, totals = $4 WHERE id = $1 AND revision = $2 RETURNING id
  ), inserted_entries AS (
    INSERT INTO applied_entries (user_id, id, event)
    SELECT updated_user.id, entry.id, event
    FROM updated_user, json_populate_recordset(NULL::applied_entries, $5) AS entry
  ), upserted_records AS (
    INSERT INTO records (user_id, type, key, revision, record, preset_name)
    SELECT updated_user.id, type, key, revision, record, preset_name
    FROM updated_user, json_populate_recordset(NULL::records, $6)
    ON CONFLICT (user_id, type, key) DO UPDATE
    SET revision = excluded.revision, record = excluded.record, preset_name = excluded.preset_name
  )
  SELECT id FROM updated_user`;

async function selectSnapshot<Snapshot>(connection: Connection, query: pg.QueryConfig): Promise<Snapshot> {
  const [row] = (await connection.query<{ snapshot: Snapshot }>(query)).rows;
  // The account was deleted after the session was verified.
  if (!row) throw createUnauthorizedError();
  return row.snapshot;
}

export function selectPullSnapshot(
  connection: Connection,
  userId: string,
  { since, limit }: { since: number; limit: number },
): Promise<PullSnapshot> {
  const values = [userId, since, limit];
  return selectSnapshot(connection, { name: "select_pull_snapshot", text: SELECT_PULL_SNAPSHOT, values });
}

export function selectPushSnapshot(
  connection: Connection,
  userId: string,
  { events, records }: { events: ProgressEvent[]; records: SyncRecord[] },
): Promise<PushSnapshot> {
  const entries = [
    ...events.map(({ id }) => ({ id })),
    ...records.map(({ entryId, type, key }) => ({ id: entryId, type, key })),
  ];
  const values = [userId, JSON.stringify(entries)];
  return selectSnapshot(connection, { name: "select_push_snapshot", text: SELECT_PUSH_SNAPSHOT, values });
}

/** Writes under the user's row lock. Returns false, and writes nothing, unless they are at `baseRevision`. */
export async function saveChanges(
  connection: Connection,
  userId: string,
  changes: Changes,
): Promise<boolean> {
  const recordRows = changes.records.map(({ revision, record }) => ({
    type: record.type,
    key: record.key,
    revision,
    record,
    preset_name: record.type === "preset" && !record.value.deleted ? record.value.name : null,
  }));
  const jsonValues = [changes.totals, changes.appliedEntries, recordRows].map((value) =>
    JSON.stringify(value),
  );
  const values = [userId, changes.baseRevision, changes.revision, ...jsonValues];

  const { rowCount } = await connection.query({ name: "save_changes", text: SAVE_CHANGES, values });
  return rowCount === 1;
}
