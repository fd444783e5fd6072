import assert from "node:assert";

import { eq } from "drizzle-orm";
import type { z } from "zod";

import type { ProgressEvent } from "../../../domain/progress/events";
import type { SyncRecord } from "../../../domain/sync/records";
import { getAtPath } from "../../../domain/synth/objectPaths";
import { describeValidationError } from "../api/errors";
import { progressEventSchema } from "../api/eventSchemas";
import { syncRecordSchema } from "../api/recordSchemas";
import type { PushRequest, PushResult } from "../api/syncRoutes";
import type { Clock } from "../clock";
import { runInTransaction } from "../database/database";
import { users } from "../database/schema";
import type { Dependencies } from "../dependencies";
import { MAX_PRESET_COUNT } from "../limits";
import { PushMerger } from "./PushMerger";
import { saveChanges, selectPushSnapshot, type Connection } from "./syncQueries";

/** `id` is as the client spelled it, and empty when the entry has none. */
type Entry<Value> = { id: string; parsed: z.ZodSafeParseResult<Value> };
type Batch = { userId: string; events: Entry<ProgressEvent>[]; records: Entry<SyncRecord>[] };

function parseEntry<Value>(input: unknown, schema: z.ZodType<Value>, idField: string): Entry<Value> {
  const id = getAtPath(input, idField);
  return { id: typeof id === "string" ? id : "", parsed: schema.safeParse(input) };
}

function applyEventEntry(merger: PushMerger, { id, parsed }: Entry<ProgressEvent>): PushResult {
  if (!parsed.success) return { id, status: "rejected", reason: describeValidationError(parsed.error) };
  merger.applyEvent(parsed.data);
  return { id, status: "accepted" };
}

function applyRecordEntry(merger: PushMerger, { id, parsed }: Entry<SyncRecord>): PushResult {
  if (!parsed.success) return { id, status: "rejected", reason: describeValidationError(parsed.error) };
  if (merger.applyRecord(parsed.data) === "tooManyPresets") {
    return { id, status: "rejected", reason: `A user can have at most ${MAX_PRESET_COUNT} presets` };
  }
  return { id, status: "accepted", record: parsed.data };
}

/** A later entry can change the same record, so this runs after all of them are applied. */
function attachStoredVersion(merger: PushMerger, result: PushResult): PushResult {
  if (result.status === "rejected" || !result.record) return result;
  return { ...result, record: merger.getCurrentVersion(result.record) };
}

/** Returns null, and changes nothing, when another push of the user commits between the read and the write. */
async function attemptPush(connection: Connection, batch: Batch, clock: Clock): Promise<PushResult[] | null> {
  const snapshot = await selectPushSnapshot(connection, batch.userId, {
    events: batch.events.flatMap((entry) => entry.parsed.data ?? []),
    records: batch.records.flatMap((entry) => entry.parsed.data ?? []),
  });

  const merger = new PushMerger(snapshot, clock.getTimeMs());
  const results = [
    ...batch.events.map((entry) => applyEventEntry(merger, entry)),
    ...batch.records.map((entry) => applyRecordEntry(merger, entry)),
  ];

  const changes = merger.getChanges();
  if (changes && !(await saveChanges(connection, batch.userId, changes))) return null;
  return results.map((result) => attachStoredVersion(merger, result));
}

export async function pushChanges(
  { database, clock }: Pick<Dependencies, "database" | "clock">,
  userId: string,
  request: PushRequest,
): Promise<PushResult[]> {
  const batch = {
    userId,
    events: request.events.map((input) => parseEntry(input, progressEventSchema, "id")),
    records: request.records.map((input) => parseEntry(input, syncRecordSchema, "entryId")),
  };
  const results = await attemptPush(database.$client, batch, clock);
  if (results) return results;

  // Two of the user's devices pushed at once. With the row locked before the read, the retry cannot conflict.
  return runInTransaction(database, async (transaction) => {
    await transaction.select({ id: users.id }).from(users).where(eq(users.id, userId)).for("no key update");
    const retryResults = await attemptPush(transaction.$client, batch, clock);
    assert(retryResults, "The revision changed under the user's row lock");
    return retryResults;
  });
}
