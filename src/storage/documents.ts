import type { z } from "zod";

import type { DatabaseConnection } from "./database";
import { runForRows } from "./sql";

/** Reads the `documents` table as one object. `schema` validates it and supplies defaults for missing keys. */
export async function readDocuments<Schema extends z.ZodObject>(
  connection: DatabaseConnection,
  schema: Schema,
): Promise<z.output<Schema>> {
  const rows = await connection.getRows<{ key: string; value: string }>("SELECT key, value FROM documents");
  return schema.parse(Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)])));
}

/** Writes the keys of `documents` atomically. It refuses a value that could not be read back. */
export async function writeDocuments<Schema extends z.ZodObject>(
  connection: DatabaseConnection,
  schema: Schema,
  documents: Partial<z.output<Schema>>,
): Promise<void> {
  schema.parse(documents);
  const rows = Object.entries(documents).map(([key, value]) => [key, JSON.stringify(value)]);
  await runForRows(connection, rows, (values) => `INSERT OR REPLACE INTO documents (key, value) ${values}`);
}
