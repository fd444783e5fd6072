import { z } from "zod";

import { NO_ENTITLEMENT } from "@/domain/access/entitlement";
import { restorePatch } from "@/domain/presets/restorePatch";
import { EMPTY_TOTALS } from "@/domain/progress/totals";

import type { Database, DatabaseConnection } from "./database";
import { readDocuments, writeDocuments } from "./documents";
import { applyMigrations, USER_MIGRATIONS } from "./migrations";
import { entitlementSchema, totalsSchema } from "./schemas";

const patchSchema = z.record(z.string(), z.unknown()).transform(restorePatch);

const freePlayDraftSchema = z.object({
  name: z.string(),
  /** Null for the init patch and for factory sounds. */
  presetId: z.string().nullable(),
  sequenceId: z.string().nullable(),
  /** The patch as it was last loaded or saved. The draft is edited when `params` differs from it. */
  savedParams: patchSchema,
  params: patchSchema,
});

/** An unfinished attempt. `tryCount` is the number of failed tries. */
const challengeDraftSchema = z.object({ params: patchSchema, tryCount: z.int() });

const challengeDraftsSchema = z.object({
  /** By act id. */
  checkpoints: z.record(z.string(), challengeDraftSchema.optional()),
  /** The Daily Patch that was edited last. */
  daily: challengeDraftSchema.extend({ date: z.string() }).nullable(),
});

export type ChallengeDraft = z.output<typeof challengeDraftSchema>;
export type ChallengeDrafts = z.output<typeof challengeDraftsSchema>;

export const NO_CHALLENGE_DRAFTS: ChallengeDrafts = { checkpoints: {}, daily: null };

const userDocumentsSchema = z.object({
  /** The server's totals plus this device's unsynced events, stored so that a launch folds nothing. */
  totals: totalsSchema.default(EMPTY_TOTALS),
  uncelebratedCodes: z.array(z.string()).default([]),
  freePlayDraft: freePlayDraftSchema.nullable().default(null),
  challengeDrafts: challengeDraftsSchema.default(NO_CHALLENGE_DRAFTS),
  serverEntitlement: entitlementSchema.default(NO_ENTITLEMENT),
  /** The `since` of the next pull. */
  revision: z.int().default(0),
  lastSyncedAtMs: z.number().nullable().default(null),
  /** The guest whose data this account took over, until `POST /auth/link` has answered. */
  unlinkedGuestId: z.string().nullable().default(null),
});

export type FreePlayDraft = z.output<typeof freePlayDraftSchema>;
export type UserDocuments = z.output<typeof userDocumentsSchema>;

function getUserFileName(userId: string): string {
  return `user-${userId}.db`;
}

export async function openUserDatabase(database: Database, userId: string): Promise<DatabaseConnection> {
  const connection = await database.openFile(getUserFileName(userId));
  await applyMigrations(connection, USER_MIGRATIONS);
  return connection;
}

export function deleteUserDatabase(database: Database, userId: string): Promise<void> {
  return database.deleteFile(getUserFileName(userId));
}

export function readUserDocuments(connection: DatabaseConnection): Promise<UserDocuments> {
  return readDocuments(connection, userDocumentsSchema);
}

export function writeUserDocuments(connection: DatabaseConnection, documents: Partial<UserDocuments>) {
  return writeDocuments(connection, userDocumentsSchema, documents);
}
