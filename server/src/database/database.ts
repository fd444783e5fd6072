import { DrizzleQueryError, sql } from "drizzle-orm";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import pg from "pg";
import type { Logger } from "pino";

import { UPSTREAM_TIMEOUT_MS } from "../limits";

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = NodePgDatabase & { $client: pg.PoolClient };

export const DEFAULT_POOL_SIZE = 10;

/** SQLSTATE classes: connection, transaction state, authorization, rollback, resources, operator intervention. */
const TRANSIENT_SQLSTATE = /^(08|25|28|40|53|57)/;
/** node-postgres reports these without an error code. */
const TRANSIENT_DRIVER_MESSAGE =
  /^(Connection terminated|Client has encountered a connection error|Query read timeout|timeout exceeded)/;

export function openDatabase(url: string, logger: Logger, poolSize = DEFAULT_POOL_SIZE): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: UPSTREAM_TIMEOUT_MS,
    query_timeout: UPSTREAM_TIMEOUT_MS,
    // Releases a user's row lock when the host that holds it disappears without closing its socket.
    idle_in_transaction_session_timeout: UPSTREAM_TIMEOUT_MS,
  });

  // An error event without a listener ends the process. The pool listens only to its idle clients.
  const logConnectionError = (error: Error) => logger.warn({ error }, "PostgreSQL connection lost");
  pool.on("error", logConnectionError);
  pool.on("acquire", (client) => client.on("error", logConnectionError));
  pool.on("release", (_error, client) => client.off("error", logConnectionError));
  return drizzle(pool);
}

/** Unlike Drizzle's `transaction`, this does not leak the pooled client when BEGIN fails. */
export async function runInTransaction<Result>(
  database: Database,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    await client.query("BEGIN");
    const result = await operation(drizzle(client));
    await client.query("COMMIT");
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back, and also works when the connection is what failed.
    client.release(true);
    throw error;
  }
}

/** Holds a lock on `name` until the transaction ends. Use it where the row to lock may not exist yet. */
export async function acquireLock(transaction: Transaction, name: string): Promise<void> {
  await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}

function getDriverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const driverError = getDriverError(error);
  if (driverError instanceof pg.DatabaseError) return TRANSIENT_SQLSTATE.test(driverError.code ?? "");
  // A host name with several addresses fails with one error for each.
  if (driverError instanceof AggregateError) return driverError.errors.every(isDatabaseUnavailable);
  if (!(driverError instanceof Error)) return false;
  return "syscall" in driverError || TRANSIENT_DRIVER_MESSAGE.test(driverError.message);
}

export function isForeignKeyViolation(error: unknown): boolean {
  const driverError = getDriverError(error);
  return driverError instanceof pg.DatabaseError && driverError.code === "23503";
}
