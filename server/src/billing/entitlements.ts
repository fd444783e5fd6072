import { grantsPro, NO_ENTITLEMENT, type Entitlement } from "../../../domain/access/entitlement";
import { MINUTE_MS } from "../../../domain/time";
import type { Receipt } from "../api/billingRoutes";
import { ApiError } from "../api/errors";
import type { Dependencies } from "../dependencies";
import type { Store, StoreClient, StoreNotification } from "./storeClient";
import {
  ENDED_STATE,
  listSubscriptions,
  saveStatusCheck,
  type Subscription,
  type SubscriptionKey,
} from "./subscriptionRepository";

/** How often the store is asked about a period that has ended, while it retries the payment. */
const RECHECK_INTERVAL_MS = 5 * MINUTE_MS;

function requireStoreClient({ stores }: Dependencies, store: Store): StoreClient {
  const client = stores[store];
  if (!client) throw new ApiError("store_not_configured", `Store "${store}" is not configured`);
  return client;
}

async function checkStatus(dependencies: Dependencies, { store, id }: SubscriptionKey) {
  const checkedAt = new Date(dependencies.clock.getTimeMs());
  const state = await requireStoreClient(dependencies, store).fetchSubscription(id);
  return { store, id, state, checkedAt };
}

function convertToEntitlement(subscription: Subscription): Entitlement {
  return {
    plan: subscription.plan,
    status: subscription.status,
    currentPeriodEnd: subscription.currentPeriodEnd.toISOString(),
    willRenew: subscription.willRenew,
    updatedAt: subscription.updatedAt.toISOString(),
  };
}

async function readStoredEntitlement(
  { database, clock }: Dependencies,
  userId: string,
): Promise<Entitlement> {
  const entitlements = (await listSubscriptions(database, userId)).map(convertToEntitlement);
  const grantingEntitlement = entitlements.find((entitlement) => grantsPro(entitlement, clock.getTimeMs()));
  return grantingEntitlement ?? entitlements[0] ?? NO_ENTITLEMENT;
}

function needsRecheck({ status, currentPeriodEnd, checkedAt }: Subscription, nowMs: number): boolean {
  if (status === "cancelled" || status === "expired" || nowMs < currentPeriodEnd.getTime()) return false;
  return checkedAt < currentPeriodEnd || nowMs - checkedAt.getTime() >= RECHECK_INTERVAL_MS;
}

/** A failure leaves the stored state, which no longer grants Pro because its period has ended. */
async function recheckSubscription(dependencies: Dependencies, subscription: Subscription): Promise<void> {
  const { plan, currentPeriodEnd, replacedId, store } = subscription;
  try {
    const check = await checkStatus(dependencies, subscription);
    const state = check.state ?? { plan, currentPeriodEnd, replacedId, ...ENDED_STATE };
    await saveStatusCheck(dependencies.database, { ...check, state });
  } catch (error) {
    dependencies.logger.warn({ error, store }, "Rechecking a subscription failed");
  }
}

export async function getEntitlement(dependencies: Dependencies, userId: string): Promise<Entitlement> {
  const { database, clock } = dependencies;
  for (const subscription of await listSubscriptions(database, userId)) {
    if (needsRecheck(subscription, clock.getTimeMs())) await recheckSubscription(dependencies, subscription);
  }
  return readStoredEntitlement(dependencies, userId);
}

export async function redeemReceipt(
  dependencies: Dependencies,
  userId: string,
  receipt: Receipt,
): Promise<Entitlement> {
  const { store } = receipt;
  const receiptText = store === "apple" ? receipt.signedTransaction : receipt.purchaseToken;
  const id = await requireStoreClient(dependencies, store).identifyReceipt(receiptText);

  const { state, ...check } = await checkStatus(dependencies, { store, id });
  if (!state)
    throw new ApiError("invalid_receipt", "The store has no paid Pro subscription for this receipt");

  await saveStatusCheck(dependencies.database, { ...check, state }, userId);
  return readStoredEntitlement(dependencies, userId);
}

export async function processNotification(
  dependencies: Dependencies,
  store: Store,
  notification: StoreNotification,
): Promise<void> {
  const id = await requireStoreClient(dependencies, store).identifyNotification(notification);
  if (!id) return;

  const { state, ...check } = await checkStatus(dependencies, { store, id });
  if (state) await saveStatusCheck(dependencies.database, { ...check, state });
}
