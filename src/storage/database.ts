export type SqlValue = string | number | null;

export interface DatabaseConnection {
  /** Runs one statement. */
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  getRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** The device's SQLite files. */
export interface Database {
  /** Creates the file if it does not exist. Calls with the same `fileName` share one connection. */
  openFile(fileName: string): Promise<DatabaseConnection>;
  /** Closes the file's connection and deletes it. */
  deleteFile(fileName: string): Promise<void>;
}
