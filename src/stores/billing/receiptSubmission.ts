import { grantsPro } from "@/domain/access/entitlement";
import { hasErrorCode } from "@/src/services/api/apiError";
import type { StorePurchase } from "@/src/services/billing/billingService";

import { refreshTime, runWrite, saveDeviceDocuments, type ActionContext } from "../actionContext";
import { createEntitlementActions } from "../entitlement/entitlementActions";

async function saveSubmittedPurchaseId(
  context: ActionContext,
  submittedPurchaseId: string | null,
): Promise<void> {
  if (context.stores.receipt.getState().submittedPurchaseId === submittedPurchaseId) return;
  context.stores.receipt.setState({ submittedPurchaseId });
  await runWrite(context, "purchase", () => saveDeviceDocuments(context, { submittedPurchaseId }));
}

/** Makes `submitReceiptOnce` send the device's receipt again. */
export function resetReceiptSubmission(context: ActionContext): Promise<void> {
  return saveSubmittedPurchaseId(context, null);
}

/**
 * Sends the receipt until the server has accepted or refused it. A receipt moves its subscription to the account that
 * sends it, so a device that sent it at every launch would take the subscription from another account.
 */
export async function submitReceiptOnce(context: ActionContext, purchase: StorePurchase): Promise<void> {
  if (context.stores.receipt.getState().submittedPurchaseId === purchase.id) return;
  if (!grantsPro(purchase.entitlement, refreshTime(context))) return;

  try {
    const serverEntitlement = await createEntitlementActions(context).submitReceipt(purchase.receipt);
    if (serverEntitlement) await saveSubmittedPurchaseId(context, purchase.id);
  } catch (error) {
    if (hasErrorCode(error, "invalid_receipt")) await saveSubmittedPurchaseId(context, purchase.id);
    throw error;
  }
}
