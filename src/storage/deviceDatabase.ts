import { z } from "zod";

import { NO_ENTITLEMENT } from "@/domain/access/entitlement";

import type { Database, DatabaseConnection } from "./database";
import { readDocuments, writeDocuments } from "./documents";
import { applyMigrations, DEVICE_MIGRATIONS } from "./migrations";
import { entitlementSchema, userSchema } from "./schemas";

const DEVICE_FILE_NAME = "device.db";

const volumeSchema = z.number().min(0).max(1);

const settingsSchema = z.object({
  narrationVolume: volumeSchema.default(1),
  backingVolume: volumeSchema.default(1),
  isNarrationMuted: z.boolean().default(false),
  isBackingMuted: z.boolean().default(false),
  hasSeenHeadphoneHint: z.boolean().default(false),
});

const sessionSchema = z.object({ status: z.enum(["guest", "account"]), user: userSchema });

const deviceDocumentsSchema = settingsSchema.extend({
  session: sessionSchema.nullable().default(null),
  pendingSignIn: z.object({ email: z.string(), requestedAtMs: z.number() }).nullable().default(null),
  /** It belongs to the device's store account, so it outlives a sign-out. */
  storeEntitlement: entitlementSchema.default(NO_ENTITLEMENT),
  /** The purchase whose receipt the server has accepted or refused. */
  submittedPurchaseId: z.string().nullable().default(null),
});

export type StoredSession = z.output<typeof sessionSchema>;
export type Settings = z.output<typeof settingsSchema>;
export type DeviceDocuments = z.output<typeof deviceDocumentsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export async function openDeviceDatabase(database: Database): Promise<DatabaseConnection> {
  const connection = await database.openFile(DEVICE_FILE_NAME);
  await applyMigrations(connection, DEVICE_MIGRATIONS);
  return connection;
}

export function readDeviceDocuments(connection: DatabaseConnection): Promise<DeviceDocuments> {
  return readDocuments(connection, deviceDocumentsSchema);
}

export function writeDeviceDocuments(connection: DatabaseConnection, documents: Partial<DeviceDocuments>) {
  return writeDocuments(connection, deviceDocumentsSchema, documents);
}
