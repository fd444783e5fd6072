import type { DatabaseConnection } from "./database";
import { runTransaction } from "./sql";

/** The statements that take a file from one version to the next. A released migration never changes. */
export type Migration = readonly string[];

const CREATE_DOCUMENTS = "CREATE TABLE IF NOT EXISTS documents (key TEXT PRIMARY KEY, value TEXT NOT NULL)";

export const DEVICE_MIGRATIONS: readonly Migration[] = [[CREATE_DOCUMENTS]];

export const USER_MIGRATIONS: readonly Migration[] = [
  [
    CREATE_DOCUMENTS,
    `CREATE TABLE IF NOT EXISTS records (
      type TEXT NOT NULL,
      key TEXT NOT NULL,
      updated_at TEXT NOT NULL,
      entry_id TEXT NOT NULL,
      value TEXT NOT NULL,
      PRIMARY KEY (type, key)
    )`,
    `CREATE TABLE IF NOT EXISTS sync_queue (
      position INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      record_id TEXT,
      is_rejected INTEGER NOT NULL DEFAULT 0,
      payload TEXT NOT NULL
    )`,
    "CREATE INDEX IF NOT EXISTS sync_queue_record_id ON sync_queue (record_id, is_rejected)",
  ],
];

/** Applies the migrations that the file lacks. SQLite's `user_version` counts those that it has. */
export async function applyMigrations(
  connection: DatabaseConnection,
  migrations: readonly Migration[],
): Promise<void> {
  const [row] = await connection.getRows<{ user_version: number }>("PRAGMA user_version");
  const fileVersion = row?.user_version ?? 0;
  if (fileVersion > migrations.length) {
    throw new Error(`user_version must be at most ${migrations.length}, got ${fileVersion}`);
  }

  for (const [index, statements] of migrations.entries()) {
    if (index < fileVersion) continue;
    await runTransaction(connection, async () => {
      for (const statement of statements) await connection.runStatement(statement);
      await connection.runStatement(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
