import type { Entitlement } from "@/domain/access/entitlement";
import { DAY_MS, formatTimestamp } from "@/domain/time";
import {
  BillingError,
  type BillingService,
  type Plan,
  type PlanId,
  type PurchaseResult,
  type StorePurchase,
} from "@/src/services/billing/billingService";
import { systemClock, type Clock } from "@/src/services/clock";
import type { Network } from "@/src/services/network/network";

import { Emitter } from "./Emitter";
import { FakeNetwork } from "./FakeNetwork";
import {
  createMemoryStorage,
  createStoredValue,
  type KeyValueStorage,
  type StoredValue,
} from "./keyValueStorage";

export const BILLING_OUTCOMES = ["succeed", "pending", "cancel", "fail", "offline", "unavailable"] as const;
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

const TRIAL_DAYS = 7;
const PERIOD_DAYS: Record<PlanId, number> = { yearly: 365, monthly: 30 };

type Subscription = {
  id: string;
  entitlement: Entitlement;
  /** False for a purchase made on another device, until `restore`. */
  isOnDevice: boolean;
  isFinished: boolean;
};

type StoreAccount = {
  subscription: Subscription | null;
  pendingPlanId: PlanId | null;
  isTrialEligible: boolean;
};

const NEW_ACCOUNT: StoreAccount = { subscription: null, pendingPlanId: null, isTrialEligible: true };

type Dependencies = { clock?: Clock; network?: Network; storage?: KeyValueStorage };

/** A store with one account. Only the development server and the fake API accept its unsigned receipts. */
export class FakeBilling implements BillingService {
  /** How `purchase` ends. `fail` also applies to `restore`, and the last two to `getPlans` as well. */
  outcome: BillingOutcome = "succeed";

  private readonly clock: Clock;
  private readonly network: Network;
  private readonly storedAccount: StoredValue<StoreAccount>;
  private readonly updates = new Emitter();

  constructor({ clock, network, storage }: Dependencies = {}) {
    this.clock = clock ?? systemClock;
    this.network = network ?? new FakeNetwork();
    this.storedAccount = createStoredValue(storage ?? createMemoryStorage(), "dev.storeAccount", NEW_ACCOUNT);
  }

  get account(): StoreAccount {
    return this.storedAccount.get();
  }

  setTrialEligible(isTrialEligible: boolean): void {
    this.updateAccount({ isTrialEligible });
  }

  /** Does nothing when no purchase is pending. */
  approvePendingPurchase(): void {
    const { pendingPlanId } = this.account;
    if (!pendingPlanId) return;
    this.startSubscription(pendingPlanId, { isOnDevice: true });
    this.updates.emit();
  }

  /** Leaves a subscription for `restore` to find. */
  purchaseOnAnotherDevice(planId: PlanId): void {
    this.startSubscription(planId, { isOnDevice: false });
  }

  /** Changes the subscription as the store would. Without one, it starts from a yearly subscription. */
  changeSubscription(changes: Partial<Entitlement>): void {
    const subscription = this.account.subscription ?? this.startSubscription("yearly", { isOnDevice: true });
    const updatedAt = formatTimestamp(this.clock.getTimeMs());
    const entitlement = { ...subscription.entitlement, updatedAt, ...changes };
    this.updateAccount({ subscription: { ...subscription, entitlement } });
    this.updates.emit();
  }

  resetAccount(): void {
    this.storedAccount.set(NEW_ACCOUNT);
    this.updates.emit();
  }

  async getPlans(): Promise<Plan[]> {
    await this.connectToStore();
    const trialDays = this.account.isTrialEligible ? TRIAL_DAYS : null;
    return [
      { id: "yearly", displayPrice: "$59.99", price: 59.99, currencyCode: "USD", trialDays },
      { id: "monthly", displayPrice: "$9.99", price: 9.99, currencyCode: "USD", trialDays: null },
    ];
  }

  async purchase(planId: PlanId): Promise<PurchaseResult> {
    await this.connectToStore();
    if (this.outcome === "fail") throw new BillingError("failed", "The purchase failed (simulated)");
    if (this.outcome === "cancel") return { outcome: "cancelled" };
    if (this.outcome === "pending") {
      this.updateAccount({ pendingPlanId: planId });
      return { outcome: "pending" };
    }
    const subscription = this.startSubscription(planId, { isOnDevice: true });
    return { outcome: "purchased", purchase: createPurchase(subscription) };
  }

  async restore() {
    await this.connectToStore();
    if (this.outcome === "fail") throw new BillingError("failed", "The restore failed (simulated)");
    const { subscription } = this.account;
    if (subscription) this.updateAccount({ subscription: { ...subscription, isOnDevice: true } });
    return this.getEntitlement();
  }

  async getEntitlement() {
    const { subscription } = this.account;
    return subscription?.isOnDevice ? createPurchase(subscription) : null;
  }

  async finishPurchase(purchase: StorePurchase) {
    const { subscription } = this.account;
    if (subscription?.id !== purchase.id) return;
    this.updateAccount({ subscription: { ...subscription, isFinished: true } });
  }

  addUpdateListener(listener: () => void) {
    return this.updates.addListener(listener);
  }

  getManagementUrl() {
    return "https://apps.apple.com/account/subscriptions";
  }

  private async connectToStore(): Promise<void> {
    if (this.outcome === "offline" || !(await this.network.isOnline())) {
      throw new BillingError("offline", "The store is unreachable (simulated)");
    }
    if (this.outcome === "unavailable") {
      throw new BillingError("unavailable", "Purchases are disabled (simulated)");
    }
  }

  private startSubscription(planId: PlanId, { isOnDevice }: { isOnDevice: boolean }): Subscription {
    const isTrial = planId === "yearly" && this.account.isTrialEligible;
    const periodDays = isTrial ? TRIAL_DAYS : PERIOD_DAYS[planId];
    const nowMs = this.clock.getTimeMs();
    const subscription: Subscription = {
      id: `fake-${Math.random().toString(36).slice(2)}`,
      entitlement: {
        plan: planId,
        status: isTrial ? "trialing" : "active",
        currentPeriodEnd: formatTimestamp(nowMs + periodDays * DAY_MS),
        willRenew: true,
        updatedAt: formatTimestamp(nowMs),
      },
      isOnDevice,
      isFinished: false,
    };
    this.storedAccount.set({ subscription, pendingPlanId: null, isTrialEligible: false });
    return subscription;
  }

  private updateAccount(changes: Partial<StoreAccount>): void {
    this.storedAccount.set({ ...this.account, ...changes });
  }
}

function createPurchase({ id, entitlement }: Subscription): StorePurchase {
  const { plan, status, currentPeriodEnd, willRenew } = entitlement;
  const signedTransaction = JSON.stringify({ subscriptionId: id, plan, status, currentPeriodEnd, willRenew });
  return { id, entitlement, receipt: { store: "apple", signedTransaction } };
}
