import {
  bigint,
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
  varchar,
} from "drizzle-orm/pg-core";

import type { ProgressEvent } from "../../../domain/progress/events";
import type { Totals } from "../../../domain/progress/totals";
import type { RecordType, SyncRecord } from "../../../domain/sync/records";
import type { Store, SubscriptionState } from "../billing/storeClient";

function defineTimeColumn(name: string) {
  return timestamp(name, { withTimezone: true }).notNull();
}

/** The cascade is what makes account deletion complete. */
function defineUserIdColumn() {
  return uuid("user_id")
    .notNull()
    .references(() => users.id, { onDelete: "cascade" });
}

export const users = pgTable("users", {
  id: uuid("id").primaryKey().defaultRandom(),
  /** Normalized and verified. Null when Apple gave no verified address. */
  email: text("email").unique(),
  createdAt: defineTimeColumn("created_at"),
  /** Counts this user's changes. It is incremented only under this row's lock. */
  revision: bigint("revision", { mode: "number" }).notNull().default(0),
  totals: json("totals").$type<Totals>().notNull(),
});

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text("token_hash").primaryKey(),
    userId: defineUserIdColumn(),
    expiresAt: defineTimeColumn("expires_at"),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

export const signInCodes = pgTable("sign_in_codes", {
  emailHash: text("email_hash").primaryKey(),
  codeHash: text("code_hash").notNull(),
  wrongAttemptCount: integer("wrong_attempt_count").notNull(),
  expiresAt: defineTimeColumn("expires_at"),
});

export const appleIdentities = pgTable(
  "apple_identities",
  {
    subject: text("subject").primaryKey(),
    userId: defineUserIdColumn(),
    encryptedRefreshToken: text("encrypted_refresh_token").notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const guestLinks = pgTable(
  "guest_links",
  { guestId: uuid("guest_id").primaryKey(), userId: defineUserIdColumn() },
  (table) => [index().on(table.userId)],
);

/** One row for each queue entry that has been applied, so that a retry is recognized. */
export const appliedEntries = pgTable(
  "applied_entries",
  {
    userId: defineUserIdColumn(),
    id: uuid("id").notNull(),
    /** Null for a record. Sync never reads it back; it is kept so that totals can be rebuilt. */
    event: json("event").$type<ProgressEvent>(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

export const records = pgTable(
  "records",
  {
    userId: defineUserIdColumn(),
    type: text("type").$type<RecordType>().notNull(),
    key: text("key").notNull(),
    revision: bigint("revision", { mode: "number" }).notNull(),
    record: json("record").$type<SyncRecord>().notNull(),
    /** Set only for a preset that is not deleted. */
    presetName: text("preset_name"),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.type, table.key] }),
    index().on(table.userId, table.revision),
  ],
);

export const subscriptions = pgTable(
  "subscriptions",
  {
    store: text("store").$type<Store>().notNull(),
    /** Chosen by the store's `StoreClient`. */
    id: text("id").notNull(),
    userId: defineUserIdColumn(),
    plan: text("plan").$type<SubscriptionState["plan"]>().notNull(),
    status: text("status").$type<SubscriptionState["status"]>().notNull(),
    currentPeriodEnd: defineTimeColumn("current_period_end"),
    willRenew: boolean("will_renew").notNull(),
    replacedId: text("replaced_id"),
    /** When the store was last asked. */
    checkedAt: defineTimeColumn("checked_at"),
    /** When its answer last differed. */
    updatedAt: defineTimeColumn("updated_at"),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.id] }),
    index().on(table.userId),
    index().on(table.replacedId),
  ],
);

/** The layout that rate-limiter-flexible requires, in its column order. */
export const rateLimits = pgTable("rate_limits", {
  key: varchar("key", { length: 255 }).primaryKey(),
  points: integer("points").notNull().default(0),
  expire: bigint("expire", { mode: "number" }),
});
