import type { Entitlement } from "@/domain/access/entitlement";
import { formatTimestamp } from "@/domain/time";
import type {
  StoreKitModule,
  StoreKitProduct,
  StoreKitTransaction,
} from "@/modules/store-billing/storeKitModule";

import type { Clock } from "../clock";
import {
  PLAN_IDS,
  PRODUCT_IDS,
  type BillingService,
  type Plan,
  type PlanId,
  type StorePurchase,
} from "./billingService";
import { getNativeErrorCode } from "./storeErrors";
import { ALL_PRODUCT_IDS, convertPeriodToDays, getPlanId, getProduct } from "./storeProducts";

export function createAppStoreBilling(storeKit: StoreKitModule, clock: Clock): BillingService {
  async function getEntitlement() {
    // Both plans are in one subscription group, so the newest transaction supersedes the other plan's.
    const transactions = await storeKit.getLatestTransactions(ALL_PRODUCT_IDS);
    const [newest] = transactions.sort((left, right) => right.purchaseTimeMs - left.purchaseTimeMs);
    return newest ? createPurchase(newest, clock.getTimeMs()) : null;
  }

  return {
    getEntitlement,
    async getPlans() {
      const products = await storeKit.getProducts(ALL_PRODUCT_IDS);
      return PLAN_IDS.map((planId) => createPlan(planId, getProduct(products, planId)));
    },
    async purchase(planId) {
      try {
        const result = await storeKit.purchaseProduct(PRODUCT_IDS[planId]);
        if (result.outcome !== "purchased") return result;
        return { outcome: "purchased", purchase: createPurchase(result.transaction, clock.getTimeMs()) };
      } catch (error) {
        if (isCancellation(error)) return { outcome: "cancelled" };
        throw error;
      }
    },
    async restore() {
      try {
        await storeKit.syncTransactions();
      } catch (error) {
        if (!isCancellation(error)) throw error;
      }
      return getEntitlement();
    },
    finishPurchase: (purchase) => storeKit.finishTransactions(purchase.id),
    addUpdateListener(listener) {
      const subscription = storeKit.addListener("onPurchasesUpdated", () => listener());
      return () => subscription.remove();
    },
    getManagementUrl: () => "https://apps.apple.com/account/subscriptions",
  };
}

function isCancellation(error: unknown): boolean {
  return getNativeErrorCode(error) === "ERR_STOREKIT_CANCELLED";
}

function createPlan(id: PlanId, product: StoreKitProduct): Plan {
  const { displayPrice, price, currencyCode, freeTrialPeriod, isEligibleForIntroOffer } = product;
  const trialDays = freeTrialPeriod && isEligibleForIntroOffer ? convertPeriodToDays(freeTrialPeriod) : null;
  return { id, displayPrice, price, currencyCode, trialDays };
}

function createPurchase(transaction: StoreKitTransaction, nowMs: number): StorePurchase {
  const { originalId, productId, signedTransaction, expirationTimeMs, renewal } = transaction;
  const status = getStatus(transaction, nowMs);
  const hasEnded = status === "cancelled" || status === "expired";
  const gracePeriodEndMs = status === "past_due" ? renewal?.gracePeriodEndMs : undefined;
  return {
    id: originalId,
    entitlement: {
      plan: getPlanId(productId),
      status,
      currentPeriodEnd: formatTimestamp(gracePeriodEndMs ?? expirationTimeMs),
      willRenew: !hasEnded && (renewal?.willAutoRenew ?? true),
      updatedAt: formatTimestamp(nowMs),
    },
    receipt: { store: "apple", signedTransaction },
  };
}

function getStatus(transaction: StoreKitTransaction, nowMs: number): Entitlement["status"] {
  if (transaction.isRevoked) return "cancelled";
  if (transaction.renewal?.isInBillingRetry) return "past_due";
  if (transaction.expirationTimeMs <= nowMs) return "expired";
  return transaction.isFreeTrial ? "trialing" : "active";
}
