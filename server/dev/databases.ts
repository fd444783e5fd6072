import { randomBytes } from "node:crypto";

import pg from "pg";

import { describeError } from "../src/lifecycle";
import { UPSTREAM_TIMEOUT_MS } from "../src/limits";
import { migrateDatabase } from "../src/migrations";
import { readDevSettings } from "./settings";

const MAINTENANCE_DATABASE = "postgres";
const UNKNOWN_DATABASE_SQLSTATE = "3D000";

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** The encoding is explicit because a cluster that was created in the C locale defaults to SQL_ASCII. */
function formatCreateStatement(name: string): string {
  return `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`;
}

function createConnectionError(databaseUrl: string, error: unknown): Error {
  const url = new URL(databaseUrl);
  url.password = "";
  url.searchParams.delete("password");
  return new Error(
    `Cannot use PostgreSQL at ${url.href} (${describeError(error)}). Start PostgreSQL, or set ` +
      "DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/earshape in the environment or in server/.env.",
  );
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: UPSTREAM_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  try {
    await runStatement(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE), statement);
  } catch (error) {
    throw createConnectionError(databaseUrl, error);
  }
}

/** Creates the database that `databaseUrl` names unless it exists, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, "SELECT 1");
  } catch (error) {
    const isMissing = error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE_SQLSTATE;
    if (!isMissing) throw createConnectionError(databaseUrl, error);

    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runMaintenanceStatement(databaseUrl, formatCreateStatement(name));
  }
  await migrateDatabase(databaseUrl);
}

/** `WITH (FORCE)` fails for a role that is not a superuser while autovacuum is connected. A plain drop stops autovacuum. */
async function dropDatabase(serverUrl: string, name: string): Promise<void> {
  await runMaintenanceStatement(
    serverUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${name}' AND usename = current_user`,
  );
  await runMaintenanceStatement(serverUrl, `DROP DATABASE IF EXISTS ${name}`);
}

export type TemporaryDatabase = { url: string; drop(): Promise<void> };

/** Creates a migrated database with a random name, on the PostgreSQL server of DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const serverUrl = readDevSettings().DATABASE_URL;
  const name = `earshape_test_${randomBytes(6).toString("hex")}`;
  const url = replaceDatabaseName(serverUrl, name);

  await runMaintenanceStatement(serverUrl, formatCreateStatement(name));
  await migrateDatabase(url);
  return {
    url,
    drop: () => dropDatabase(serverUrl, name),
  };
}
