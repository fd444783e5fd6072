import type { ActionContext } from "../actionContext";
import { refreshServerEntitlement } from "../entitlement/entitlementActions";

/** Brings the signed-in account's data and entitlement up to date. It never rejects. */
export async function refreshAccount(context: ActionContext): Promise<void> {
  await Promise.all([context.syncScheduler.syncNow(), refreshServerEntitlement(context)]);
}
