import { applyEvents } from "@/domain/progress/totals";
import { mergeWithStored } from "@/domain/sync/merge";
import type { PullPage, PushResult } from "@/domain/sync/protocol";
import { getRecordId, type SyncRecord } from "@/domain/sync/records";

import type { DatabaseConnection } from "./database";
import type { UserDataUpdate } from "./localChanges";
import { readRecords, writeRecords } from "./recordRepository";
import { runTransaction } from "./sql";
import {
  countEntries,
  deleteEntries,
  markEntriesRejected,
  readUnsyncedEvents,
  readUnsyncedRecordIds,
} from "./syncQueue";
import { writeUserDocuments } from "./userDatabase";

/**
 * The server's row replaces a synced local copy even when it is older, because the server may have clamped the
 * local timestamp. It is merged with a local copy that the server does not have.
 */
async function adoptRecords(
  connection: DatabaseConnection,
  serverRecords: SyncRecord[],
): Promise<SyncRecord[]> {
  const unsyncedIds = await readUnsyncedRecordIds(connection);
  const conflictingRecords = serverRecords.filter((record) => unsyncedIds.has(getRecordId(record)));
  const records = mergeWithStored(serverRecords, await readRecords(connection, conflictingRecords));
  await writeRecords(connection, records);
  return records;
}

/** Leaves the totals alone: they already count the pushed events. */
export function savePushResults(
  connection: DatabaseConnection,
  results: PushResult[],
): Promise<UserDataUpdate> {
  const accepted = results.filter((result) => result.status === "accepted");
  const acceptedIds = accepted.map(({ id }) => id);
  const rejectedIds = results.filter((result) => result.status === "rejected").map(({ id }) => id);
  const serverRecords = accepted.flatMap(({ record }) => record ?? []);

  return runTransaction(connection, async () => {
    await deleteEntries(connection, acceptedIds);
    await markEntriesRejected(connection, rejectedIds);
    const records = await adoptRecords(connection, serverRecords);
    return { records, documents: {}, queueCounts: await countEntries(connection) };
  });
}

/** Every event sent before the pull must have its result saved, or `page.totals` would count it twice. */
export function savePullPage(
  connection: DatabaseConnection,
  page: PullPage,
  nowMs: number,
): Promise<UserDataUpdate> {
  return runTransaction(connection, async () => {
    const totals = applyEvents(page.totals, await readUnsyncedEvents(connection), nowMs);
    const documents = { totals, revision: page.revision, ...(page.hasMore ? {} : { lastSyncedAtMs: nowMs }) };
    await writeUserDocuments(connection, documents);
    const records = await adoptRecords(connection, page.records);
    return { records, documents, queueCounts: await countEntries(connection) };
  });
}
