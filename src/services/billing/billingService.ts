import type { Entitlement } from "@/domain/access/entitlement";

import type { Unsubscribe } from "../subscription";

export const PLAN_IDS = ["yearly", "monthly"] as const;
export type PlanId = (typeof PLAN_IDS)[number];

/** The same in both stores. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  yearly: "earshape.pro.yearly",
  monthly: "earshape.pro.monthly",
};

export type Plan = {
  id: PlanId;
  /** The amount billed each period, as the store formats it: "$59.99". */
  displayPrice: string;
  /** The same amount in units of `currencyCode`. */
  price: number;
  currencyCode: string;
  /** Null when the plan has no free trial, or the store account has used it. */
  trialDays: number | null;
};

/** The body of `POST /entitlement`. */
export type StoreReceipt =
  { store: "apple"; signedTransaction: string } | { store: "google"; purchaseToken: string };

/** A subscription that the store has verified on this device. */
export type StorePurchase = {
  id: string;
  entitlement: Entitlement;
  receipt: StoreReceipt;
};

export type PurchaseResult =
  | { outcome: "purchased"; purchase: StorePurchase }
  /** The purchase awaits a parent's approval or a cash payment. An update follows if it completes. */
  | { outcome: "pending" }
  | { outcome: "cancelled" };

/** `unavailable`: this device or store account cannot make purchases. */
export type BillingErrorCode = "offline" | "unavailable" | "failed";

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, message: string) {
    super(message);
    this.name = "BillingError";
    this.code = code;
  }
}

/** Every method that returns a promise rejects with a `BillingError`. */
export interface BillingService {
  /** Returns the yearly plan, then the monthly plan. Needs a connection. */
  getPlans(): Promise<Plan[]>;
  /** Shows the store's payment sheet. Needs a connection. */
  purchase(planId: PlanId): Promise<PurchaseResult>;
  /** Refreshes purchases from the store, which can ask for a password: call it only on a tap. Needs a connection. */
  restore(): Promise<StorePurchase | null>;
  /** Returns the store account's current subscription, without a prompt. Call it at launch and on foreground. */
  getEntitlement(): Promise<StorePurchase | null>;
  /**
   * Tells the store that Pro was delivered. Call it for every purchase once its entitlement is saved, for a guest
   * too: Google refunds an unacknowledged purchase after three days. Repeating it is harmless.
   */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Calls `listener` when the result of `getEntitlement` may have changed: an approval, a renewal or a refund. */
  addUpdateListener(listener: () => void): Unsubscribe;
  /** Returns the store's page for changing or cancelling the subscription. */
  getManagementUrl(): string;
}
