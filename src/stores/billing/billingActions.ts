import { shallow } from "zustand/vanilla/shallow";

import { NO_ENTITLEMENT } from "@/domain/access/entitlement";
import { isReportableError } from "@/src/services/api/apiError";
import {
  BillingError,
  type Plan,
  type PlanId,
  type PurchaseResult,
  type StorePurchase,
} from "@/src/services/billing/billingService";
import { createTaskQueue } from "@/src/services/taskQueue";

import type { ActionContext } from "../actionContext";
import { resetReceiptSubmission, submitReceiptOnce } from "./receiptSubmission";
import { createEntitlementActions } from "../entitlement/entitlementActions";
import { selectIsPro } from "../progress/progressSelectors";

export type PurchaseOutcome = PurchaseResult["outcome"];
export type RestoreOutcome = "restored" | "nothingToRestore";

/** The actions that a tap starts reject with a `BillingError`, which they have already reported. */
export function createBillingActions(context: ActionContext) {
  const { billing, crashReporter } = context.services;
  const { saveStoreEntitlement, refreshServerEntitlement } = createEntitlementActions(context);
  /** Keeps a read that started before a purchase from overwriting that purchase. */
  const enqueueSave = createTaskQueue();
  const enqueueCompletion = createTaskQueue();

  function reportError(error: unknown): void {
    const isReportable = error instanceof BillingError ? error.code === "failed" : isReportableError(error);
    if (isReportable) crashReporter.reportError(error, "billing");
  }

  function reportAndRethrow(error: unknown): never {
    reportError(error);
    throw error;
  }

  async function savePurchase(purchase: StorePurchase | null): Promise<StorePurchase | null> {
    const entitlement = purchase?.entitlement ?? NO_ENTITLEMENT;
    const { storeEntitlement } = context.stores.entitlements.getState();
    if (!shallow(entitlement, storeEntitlement)) await saveStoreEntitlement(entitlement);
    return purchase;
  }

  /** Tells the store and the server. It never rejects: `refreshPurchase` repeats a step that failed. */
  function completePurchase(purchase: StorePurchase): Promise<void> {
    return enqueueCompletion(async () => {
      await billing.finishPurchase(purchase).catch(reportError);
      await submitReceiptOnce(context, purchase).catch(reportError);
    });
  }

  /** Resolves as soon as Pro works on this device, without waiting for the network. */
  async function deliverPurchase(purchase: StorePurchase): Promise<void> {
    await resetReceiptSubmission(context);
    await enqueueSave(() => savePurchase(purchase));
    void completePurchase(purchase);
  }

  return {
    loadPlans: (): Promise<Plan[]> => billing.getPlans().catch(reportAndRethrow),

    async purchasePlan(planId: PlanId): Promise<PurchaseOutcome> {
      const result = await billing.purchase(planId).catch(reportAndRethrow);
      if (result.outcome === "purchased") await deliverPurchase(result.purchase);
      return result.outcome;
    },

    /** Moves the store's subscription to the signed-in account. Without one, it checks the account's own. */
    async restorePurchase(): Promise<RestoreOutcome> {
      const purchase = await billing.restore().catch(reportAndRethrow);
      if (purchase) await deliverPurchase(purchase);
      if (!selectIsPro(context.stores)) await refreshServerEntitlement();
      return selectIsPro(context.stores) ? "restored" : "nothingToRestore";
    },

    /** Adopts the store's current subscription, and completes it if that was interrupted. It never rejects. */
    async refreshPurchase(): Promise<void> {
      try {
        const purchase = await enqueueSave(async () => savePurchase(await billing.getEntitlement()));
        if (purchase) await completePurchase(purchase);
      } catch (error) {
        reportError(error);
      }
    },
  };
}
