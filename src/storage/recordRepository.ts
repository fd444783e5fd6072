import { getRecordId, type RecordKey, type SyncRecord } from "@/domain/sync/records";

import type { DatabaseConnection, SqlValue } from "./database";
import { recordSchema } from "./schemas";
import { createValuesClauses, runForRows } from "./sql";

/** Screens need the tries of recent dates only. The streak comes from the totals. */
const LOADED_DAILY_ATTEMPT_COUNT = 14;
const LOADED_ROUNDS_PER_SKILL = 30;

type RecordRow = { type: string; key: string; updatedAt: string; entryId: string; value: string };

async function selectRecords(
  connection: DatabaseConnection,
  conditionSql: string,
  parameters?: SqlValue[],
): Promise<SyncRecord[]> {
  const rows = await connection.getRows<RecordRow>(
    `SELECT type, key, updated_at AS updatedAt, entry_id AS entryId, value FROM records WHERE ${conditionSql}`,
    parameters,
  );
  return rows.map((row) => recordSchema.parse({ ...row, value: JSON.parse(row.value) }));
}

/** Returns the stored records among `keys`, by record id. */
export async function readRecords(
  connection: DatabaseConnection,
  keys: readonly RecordKey[],
): Promise<Map<string, SyncRecord>> {
  const records = new Map<string, SyncRecord>();
  for (const { sql, parameters } of createValuesClauses(keys.map(({ type, key }) => [type, key]))) {
    const condition = `(type, key) IN (SELECT * FROM (${sql}))`;
    for (const record of await selectRecords(connection, condition, parameters)) {
      records.set(getRecordId(record), record);
    }
  }
  return records;
}

export async function readRecord(
  connection: DatabaseConnection,
  key: RecordKey,
): Promise<SyncRecord | undefined> {
  return (await readRecords(connection, [key])).get(getRecordId(key));
}

/** Returns what a launch needs. Its size depends on the course, not on the age of the account. */
export function readProgressRecords(connection: DatabaseConnection): Promise<SyncRecord[]> {
  return selectRecords(
    connection,
    `rowid IN (
      SELECT rowid FROM records WHERE type IN ('lessonProgress', 'reviewItem', 'profile')
      UNION ALL
      SELECT * FROM (SELECT rowid FROM records WHERE type = 'dailyAttempt' ORDER BY key DESC LIMIT ?)
      UNION ALL
      SELECT id FROM (
        SELECT rowid AS id, row_number() OVER (
          PARTITION BY value ->> 'skillId' ORDER BY value ->> 'completedAt' DESC
        ) AS recency
        FROM records WHERE type = 'drillRound'
      ) WHERE recency <= ?
    )`,
    [LOADED_DAILY_ATTEMPT_COUNT, LOADED_ROUNDS_PER_SKILL],
  );
}

/** When `records` has several versions of one record, the last is stored. */
export function writeRecords(connection: DatabaseConnection, records: readonly SyncRecord[]): Promise<void> {
  return runForRows(
    connection,
    records.map(({ type, key, updatedAt, entryId, value }) => [
      type,
      key,
      updatedAt,
      entryId,
      JSON.stringify(value),
    ]),
    (values) => `INSERT OR REPLACE INTO records (type, key, updated_at, entry_id, value) ${values}`,
  );
}
