import { z } from "zod";

import { findPlan, type SubscriptionState } from "../storeClient";

const lineItemSchema = z.object({
  productId: z.string(),
  expiryTime: z.coerce.date().optional(),
  latestSuccessfulOrderId: z.string().optional(),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
  offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
});

/** The fields of SubscriptionPurchaseV2 that decide an entitlement. */
export const purchaseSchema = z.object({
  subscriptionState: z.string(),
  linkedPurchaseToken: z.string().optional(),
  lineItems: z.array(lineItemSchema).default([]),
});

type Purchase = z.infer<typeof purchaseSchema>;
type Status = SubscriptionState["status"];

/** Returns null for a purchase that is pending, or was canceled while it was pending. */
function mapStatus(subscriptionState: string, isTrial: boolean, hasLapsed: boolean): Status | null {
  const paidStatus = isTrial ? "trialing" : "active";
  switch (subscriptionState) {
    case "SUBSCRIPTION_STATE_ACTIVE":
      return paidStatus;
    case "SUBSCRIPTION_STATE_CANCELED":
      return hasLapsed ? "expired" : paidStatus;
    case "SUBSCRIPTION_STATE_IN_GRACE_PERIOD":
    case "SUBSCRIPTION_STATE_ON_HOLD":
      return "past_due";
    case "SUBSCRIPTION_STATE_EXPIRED":
    case "SUBSCRIPTION_STATE_PAUSED":
      return "expired";
    default:
      return null;
  }
}

/** After a deferred plan change, a purchase has a line item for each plan. The current one expires last. */
export function findCurrentLineItem({ lineItems }: Purchase) {
  return lineItems
    .filter((item) => findPlan(item.productId) && item.expiryTime)
    .sort((left, right) => Number(left.expiryTime) - Number(right.expiryTime))
    .at(-1);
}

/** Returns null unless `purchase` is a paid Pro subscription. It does not show whether an order was voided. */
export function mapGooglePlaySubscription(purchase: Purchase, nowMs: number): SubscriptionState | null {
  const item = findCurrentLineItem(purchase);
  const plan = findPlan(item?.productId);
  if (!plan || !item?.expiryTime) return null;

  const isTrial = item.offerPhase?.freeTrial !== undefined;
  const status = mapStatus(purchase.subscriptionState, isTrial, item.expiryTime.getTime() <= nowMs);
  if (!status) return null;

  return {
    plan,
    status,
    currentPeriodEnd: item.expiryTime,
    willRenew: status !== "expired" && item.autoRenewingPlan?.autoRenewEnabled === true,
    replacedId: purchase.linkedPurchaseToken ?? null,
  };
}
