import { HOUR_MS } from "../../domain/time";
import { deleteExpiredSessions } from "./auth/sessions";
import { deleteExpiredSignInCodes } from "./auth/signInCodes";
import type { Dependencies } from "./dependencies";
import type { HttpServer } from "./http/httpServer";

const CLEANUP_INTERVAL_MS = HOUR_MS;

export async function deleteExpiredRows({ database, clock, logger }: Dependencies): Promise<void> {
  try {
    await deleteExpiredSignInCodes(database, clock.getTimeMs());
    await deleteExpiredSessions(database, clock.getTimeMs());
  } catch (error) {
    logger.warn({ error }, "Deleting expired rows failed");
  }
}

/** Runs periodic cleanup until SIGINT or SIGTERM, then answers the requests in progress and closes the pool. */
export async function runUntilSignal(server: HttpServer, dependencies: Dependencies): Promise<void> {
  const { database, logger } = dependencies;
  const cleanupTimer = setInterval(() => void deleteExpiredRows(dependencies), CLEANUP_INTERVAL_MS);
  const receivedSignal = new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
  logger.info({ port: server.port }, "Server started");

  logger.info({ signal: await receivedSignal }, "Server stopping");
  clearInterval(cleanupTimer);
  await server.close();
  await database.$client.end();
}

export function describeError(error: unknown): string {
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}

/** For a failure at start, where the operator needs the reason and not a stack trace. */
export function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}
