import type { EntitlementPlan, EntitlementStatus } from "../../../domain/access/entitlement";

export type Store = "apple" | "google";

export type SubscriptionState = {
  plan: Exclude<EntitlementPlan, "none">;
  status: Exclude<EntitlementStatus, "none">;
  currentPeriodEnd: Date;
  willRenew: boolean;
  /** The id of the subscription that this one replaced, after a plan change on Google Play. */
  replacedId: string | null;
};

export type StoreNotification = { payload: string; bearerToken?: string };

/**
 * A receipt or a notification only identifies a subscription. Its state always comes from `fetchSubscription`.
 * Every method throws `unavailable` when the store cannot answer.
 */
export interface StoreClient {
  /** Returns a subscription id, or throws `invalid_receipt`. */
  identifyReceipt(receipt: string): Promise<string>;
  /** Returns a subscription id, or null for a notification about something else, or throws `invalid_notification`. */
  identifyNotification(notification: StoreNotification): Promise<string | null>;
  /** Resolves to null when the store has no paid Pro subscription with this id. */
  fetchSubscription(subscriptionId: string): Promise<SubscriptionState | null>;
}

const PLAN_BY_PRODUCT_ID = new Map<string, SubscriptionState["plan"]>([
  ["earshape.pro.monthly", "monthly"],
  ["earshape.pro.yearly", "yearly"],
]);

export function findPlan(productId = ""): SubscriptionState["plan"] | undefined {
  return PLAN_BY_PRODUCT_ID.get(productId);
}
