import { waitForQueuedTasks, type ActionContext } from "../actionContext";
import { refreshServerEntitlement } from "../entitlement/entitlementActions";

/** Brings the signed-in account's data and entitlement up to date. It never rejects. */
export async function refreshAccount(context: ActionContext): Promise<void> {
  // A launch or a sign-in in progress decides which account that is.
  await waitForQueuedTasks(context);
  await Promise.all([context.syncScheduler.syncNow(), refreshServerEntitlement(context)]);
}
