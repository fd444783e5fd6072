import {
  AutoRenewStatus,
  OfferDiscountType,
  Status,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from "@apple/app-store-server-library";

import { findPlan, type SubscriptionState } from "../storeClient";

function mapStatus(status: Status, transaction: JWSTransactionDecodedPayload): SubscriptionState["status"] {
  switch (status) {
    case Status.ACTIVE:
      return transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL ? "trialing" : "active";
    case Status.BILLING_GRACE_PERIOD:
    case Status.BILLING_RETRY:
      return "past_due";
    case Status.REVOKED:
      return "cancelled";
    case Status.EXPIRED:
      return "expired";
  }
}

/** Returns null for a product that is not a Pro subscription. */
export function mapAppStoreSubscription(
  status: Status,
  transaction: JWSTransactionDecodedPayload,
  renewalInfo: JWSRenewalInfoDecodedPayload,
): SubscriptionState | null {
  const plan = findPlan(transaction.productId);
  if (!plan || transaction.expiresDate === undefined) return null;

  const graceEndMs = status === Status.BILLING_GRACE_PERIOD ? renewalInfo.gracePeriodExpiresDate : undefined;
  const hasEnded = status === Status.REVOKED || status === Status.EXPIRED;
  return {
    plan,
    status: mapStatus(status, transaction),
    currentPeriodEnd: new Date(graceEndMs ?? transaction.expiresDate),
    willRenew: !hasEnded && renewalInfo.autoRenewStatus === AutoRenewStatus.ON,
    replacedId: null,
  };
}
