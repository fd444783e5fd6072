import { z } from "zod";

import { ENTITLEMENT_PLANS, ENTITLEMENT_STATUSES } from "../../domain/access/entitlement";
import { ApiError } from "../src/api/errors";
import type { StoreClient, SubscriptionState } from "../src/billing/storeClient";
import { identifierSchema, parseUnsignedToken } from "./unsignedToken";

const receiptSchema = z.object({
  subscriptionId: identifierSchema,
  plan: z.enum(ENTITLEMENT_PLANS).exclude(["none"]),
  status: z.enum(ENTITLEMENT_STATUSES).exclude(["none"]),
  currentPeriodEnd: z.iso.datetime().pipe(z.coerce.date<string>().min(new Date(0))),
  willRenew: z.boolean(),
});

/** Accepts the unsigned receipts of the app's `FakeBilling`, and reports the state in the latest one. */
export function createFakeStore(): StoreClient {
  const states = new Map<string, SubscriptionState>();

  return {
    async identifyReceipt(receipt) {
      const { subscriptionId, ...state } = parseUnsignedToken(receipt, receiptSchema, "invalid_receipt");
      states.set(subscriptionId, { ...state, replacedId: null });
      return subscriptionId;
    },
    async identifyNotification() {
      throw new ApiError("invalid_notification", "The development store sends no notifications");
    },
    async fetchSubscription(subscriptionId) {
      return states.get(subscriptionId) ?? null;
    },
  };
}
