import { shallow } from "zustand/vanilla/shallow";

import { NO_ENTITLEMENT, type Entitlement } from "@/domain/access/entitlement";
import { isReportableError } from "@/src/services/api/apiError";
import type { StoreReceipt } from "@/src/services/billing/billingService";
import { writeUserDocuments } from "@/src/storage/userDatabase";

import { canSync, runWrite, saveDeviceDocuments, type ActionContext } from "../actionContext";
import { runAuthorized } from "../session/runAuthorized";

/** Caches the response to `sendRequest`. Without a signed-in account it sends nothing and resolves to null. */
function requestEntitlement(
  context: ActionContext,
  sendRequest: () => Promise<Entitlement>,
): Promise<Entitlement | null> {
  return context.enqueueEntitlementRequest(async () => {
    const { activeUser } = context;
    if (!activeUser?.hasToken) return null;

    const serverEntitlement = await runAuthorized(context, activeUser, sendRequest);
    await runWrite(context, "purchase", async () => {
      if (!canSync(context, activeUser)) return;
      if (shallow(serverEntitlement, context.stores.entitlements.getState().serverEntitlement)) return;
      context.stores.entitlements.setState({ serverEntitlement });
      await writeUserDocuments(activeUser.connection, { serverEntitlement });
    });
    return serverEntitlement;
  });
}

/** Keeps the cached entitlement when the request fails, and never rejects. */
export async function refreshServerEntitlement(context: ActionContext): Promise<void> {
  const { apiClient, crashReporter } = context.services;
  try {
    await requestEntitlement(context, () => apiClient.getEntitlement());
  } catch (error) {
    if (isReportableError(error)) crashReporter.reportError(error, "billing");
  }
}

export function createEntitlementActions(context: ActionContext) {
  return {
    /**
     * Caches what the store verified on this device; null means no subscription. Pro starts even if the write
     * fails, in which case the result is null.
     */
    saveStoreEntitlement: (entitlement: Entitlement | null) =>
      runWrite(context, "purchase", async () => {
        const storeEntitlement = entitlement ?? NO_ENTITLEMENT;
        context.stores.entitlements.setState({ storeEntitlement });
        await saveDeviceDocuments(context, { storeEntitlement });
        return true;
      }),

    /** Resolves to null for a guest, and rejects with an `ApiError` when the server does not verify the receipt. */
    submitReceipt: (receipt: StoreReceipt) =>
      requestEntitlement(context, () => context.services.apiClient.submitReceipt(receipt)),

    /** The stores already call it at launch, at sign-in, on foreground and on reconnect. */
    refreshServerEntitlement: () => refreshServerEntitlement(context),
  };
}
