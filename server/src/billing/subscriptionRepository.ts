import { isDeepStrictEqual } from "node:util";

import { and, desc, eq } from "drizzle-orm";

import { acquireLock, runInTransaction, type Database, type Transaction } from "../database/database";
import { subscriptions } from "../database/schema";
import type { Store, SubscriptionState } from "./storeClient";

export type Subscription = typeof subscriptions.$inferSelect;
export type SubscriptionKey = { store: Store; id: string };
/** A store's answer. `checkedAt` is the time at which it was asked. */
export type StatusCheck = SubscriptionKey & { state: SubscriptionState; checkedAt: Date };

export const ENDED_STATE = { status: "expired", willRenew: false } as const;

function matchKey({ store, id }: SubscriptionKey) {
  return and(eq(subscriptions.store, store), eq(subscriptions.id, id));
}

async function findSubscription(transaction: Transaction, key: SubscriptionKey) {
  const [subscription] = await transaction.select().from(subscriptions).where(matchKey(key));
  return subscription;
}

async function isReplaced(transaction: Transaction, { store, id }: SubscriptionKey): Promise<boolean> {
  const replacesIt = and(eq(subscriptions.store, store), eq(subscriptions.replacedId, id));
  return (await transaction.$count(subscriptions, replacesIt)) > 0;
}

/** Ignores an answer that is older than the stored one, and moves `updatedAt` only when the state differs. */
function applyState(stored: Subscription, state: Partial<SubscriptionState>, checkedAt: Date): Subscription {
  if (checkedAt < stored.checkedAt) return stored;

  const next = { ...stored, ...state };
  return { ...next, checkedAt, updatedAt: isDeepStrictEqual(next, stored) ? stored.updatedAt : checkedAt };
}

async function upsertSubscription(transaction: Transaction, subscription: Subscription): Promise<void> {
  await transaction
    .insert(subscriptions)
    .values(subscription)
    .onConflictDoUpdate({ target: [subscriptions.store, subscriptions.id], set: subscription });
}

/**
 * Stores a store's answer, and moves the subscription to `newUserId` when that is given. Without one, a new
 * subscription goes to the owner of the one that it replaced, and is dropped when there is none.
 */
export function saveStatusCheck(database: Database, check: StatusCheck, newUserId?: string): Promise<void> {
  const { store, id, checkedAt } = check;

  return runInTransaction(database, async (transaction) => {
    // A write can touch two subscriptions. Writes are rare and short, so they all take turns.
    await acquireLock(transaction, "subscriptions");
    // Google Play goes on reporting a replaced purchase as valid.
    const state = (await isReplaced(transaction, check)) ? { ...check.state, ...ENDED_STATE } : check.state;
    const stored = await findSubscription(transaction, check);
    const replaced = state.replacedId
      ? await findSubscription(transaction, { store, id: state.replacedId })
      : null;

    const userId = newUserId ?? stored?.userId ?? replaced?.userId;
    if (!userId) return;

    const subscription = stored
      ? applyState(stored, state, checkedAt)
      : { store, id, ...state, checkedAt, updatedAt: checkedAt };
    await upsertSubscription(transaction, { ...subscription, userId });
    if (replaced && replaced.status !== ENDED_STATE.status) {
      await upsertSubscription(transaction, { ...replaced, ...ENDED_STATE, updatedAt: checkedAt });
    }
  });
}

/** The subscription whose period ends last comes first. */
export function listSubscriptions(database: Database, userId: string): Promise<Subscription[]> {
  return database
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.userId, userId))
    .orderBy(desc(subscriptions.currentPeriodEnd));
}
