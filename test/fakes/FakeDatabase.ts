import initSqlJs, { type Database as SqlJsDatabase } from "sql.js";

import type { Database, DatabaseConnection, SqlValue } from "@/src/storage/database";

/** Real SQLite, in memory. Files last as long as the instance, so a relaunch on it finds them. */
export class FakeDatabase implements Database {
  isOpenFailing = false;
  /** Statements that match this pattern fail as on a full disk. */
  failingSql: RegExp | null = null;

  private readonly files = new Map<string, SqlJsDatabase>();

  get fileNames(): string[] {
    return [...this.files.keys()];
  }

  failWrites(): void {
    this.failingSql = /^(INSERT|UPDATE|DELETE)/;
  }

  async openFile(fileName: string): Promise<DatabaseConnection> {
    if (this.isOpenFailing) throw new Error("unable to open database file (simulated)");

    const sqlJs = await initSqlJs();
    const file = this.files.get(fileName) ?? new sqlJs.Database();
    this.files.set(fileName, file);

    const getRows = async <Row>(sql: string, parameters: SqlValue[] = []) => {
      if (this.failingSql?.test(sql)) throw new Error("database or disk is full (simulated)");
      const statement = file.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    };
    return {
      getRows,
      async runStatement(sql, parameters) {
        await getRows(sql, parameters);
      },
    };
  }

  async deleteFile(fileName: string) {
    this.files.get(fileName)?.close();
    this.files.delete(fileName);
  }
}
