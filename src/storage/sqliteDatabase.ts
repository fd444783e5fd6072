import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import type { Database } from "./database";

const openFiles = new Map<string, SQLiteDatabase>();

async function getOpenFile(fileName: string): Promise<SQLiteDatabase> {
  const openFile = openFiles.get(fileName);
  if (openFile) return openFile;

  const file = await openDatabaseAsync(fileName);
  // With a write-ahead log, a commit waits for one flush to disk and not two.
  await file.execAsync("PRAGMA journal_mode = WAL");
  openFiles.set(fileName, file);
  return file;
}

export const sqliteDatabase: Database = {
  async openFile(fileName) {
    const file = await getOpenFile(fileName);
    return {
      async runStatement(sql, parameters = []) {
        // `runAsync` waits for three native calls (prepare, run and finalize), and `execAsync` for one.
        if (parameters.length === 0) await file.execAsync(sql);
        else await file.runAsync(sql, parameters);
      },
      getRows: (sql, parameters = []) => file.getAllAsync(sql, parameters),
    };
  },

  async deleteFile(fileName) {
    // expo-sqlite refuses to delete a file that is open or missing.
    const file = await getOpenFile(fileName);
    await file.closeAsync();
    openFiles.delete(fileName);
    await deleteDatabaseAsync(fileName);
  },
};
