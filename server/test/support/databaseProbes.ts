import pg from "pg";
import { expect, onTestFinished } from "vitest";

import { buildList } from "./syncBuilders";
import type { TestServer } from "./testServer";

const BLOCKED_BACKENDS = "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";

export async function runQuery(server: TestServer, query: string) {
  return (await server.dependencies.database.$client.query(query)).rows;
}

/** Returns the rows of every table that has any, by table name. */
export async function dumpDatabase(server: TestServer) {
  const tables = await runQuery(server, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const dump: Record<string, unknown[]> = {};
  for (const { tablename } of tables) {
    const rows = await runQuery(server, `SELECT * FROM ${tablename}`);
    if (rows.length > 0) dump[tablename] = rows;
  }
  return dump;
}

async function holdLock(server: TestServer, lockStatement: string) {
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query("BEGIN");
  await client.query(lockStatement);

  return {
    waitUntilBlocked: (writeCount = 1) =>
      expect.poll(() => runQuery(server, `SELECT pid FROM ${BLOCKED_BACKENDS}`)).toHaveLength(writeCount),
    /** Ends the write as a PostgreSQL shutdown does. */
    terminateBlockedWrite: () =>
      runQuery(server, `SELECT pg_terminate_backend(pid) FROM ${BLOCKED_BACKENDS}`),
    deleteUser: (userId: string) => client.query("DELETE FROM users WHERE id = $1", [userId]),
    release: () => client.query("COMMIT"),
  };
}

/** Holds a user's row lock, which stops their next push just before it writes. */
export function blockWrites(server: TestServer, userId: string) {
  return holdLock(server, `SELECT FROM users WHERE id = '${userId}' FOR UPDATE`);
}

/** Lets no sign-in commit until all of them are inside their transactions. */
export async function runOverlappingSignIns<Result>(
  server: TestServer,
  count: number,
  signIn: () => Promise<Result>,
) {
  const lock = await holdLock(server, "LOCK TABLE sessions");
  const results = Promise.all(buildList(count, signIn));
  await lock.waitUntilBlocked(count);
  await lock.release();
  return results;
}
