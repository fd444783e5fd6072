import assert from "node:assert";

import { EMPTY_TOTALS } from "../../../domain/progress/totals";
import type { Transaction } from "../database/database";
import { users } from "../database/schema";

export type User = typeof users.$inferSelect;

/** `email` must be verified. Null matches no existing user. */
export async function findOrCreateUser(
  transaction: Transaction,
  email: string | null,
  nowMs: number,
): Promise<User> {
  const [user] = await transaction
    .insert(users)
    .values({ email, createdAt: new Date(nowMs), totals: EMPTY_TOTALS })
    // DO NOTHING would not return the existing row.
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  assert(user, "An upsert returns one row");
  return user;
}
