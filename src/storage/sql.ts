import type { DatabaseConnection, SqlValue } from "./database";

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_STATEMENT = 500;

/** The caller must serialize access to `connection`: any other statement would join the transaction. */
export async function runTransaction<Result>(
  connection: DatabaseConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.runStatement("BEGIN");
  try {
    const result = await task();
    await connection.runStatement("COMMIT");
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and this statement fails.
    await connection.runStatement("ROLLBACK").catch(() => {});
    throw error;
  }
}

export type ValuesClause = { sql: string; parameters: SqlValue[] };

/** Turns `rows` into clauses of the form `VALUES (?, ?), (?, ?)`. No rows give no clause. */
export function createValuesClauses(rows: SqlValue[][]): ValuesClause[] {
  const clauses: ValuesClause[] = [];
  for (let startIndex = 0; startIndex < rows.length; startIndex += MAX_ROWS_PER_STATEMENT) {
    const chunk = rows.slice(startIndex, startIndex + MAX_ROWS_PER_STATEMENT);
    const tuples = chunk.map((row) => `(${row.map(() => "?").join(", ")})`);
    clauses.push({ sql: `VALUES ${tuples.join(", ")}`, parameters: chunk.flat() });
  }
  return clauses;
}

/** Runs the statement that `createSql` builds around each `VALUES` clause of `rows`. */
export async function runForRows(
  connection: DatabaseConnection,
  rows: SqlValue[][],
  createSql: (valuesSql: string) => string,
): Promise<void> {
  for (const { sql, parameters } of createValuesClauses(rows)) {
    await connection.runStatement(createSql(sql), parameters);
  }
}
