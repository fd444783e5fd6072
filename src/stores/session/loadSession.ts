import { openDeviceDatabase, readDeviceDocuments } from "@/src/storage/deviceDatabase";

import type { ActionContext } from "../actionContext";
import { loadPresets, openUser, publishSession } from "./activeUser";
import { refreshAccount } from "../sync/refreshAccount";

async function restoreStoredSession(context: ActionContext): Promise<void> {
  const { services, stores } = context;
  context.deviceConnection = await openDeviceDatabase(services.database);
  const documents = await readDeviceDocuments(context.deviceConnection);
  const { session, pendingSignIn, storeEntitlement, submittedPurchaseId, ...settings } = documents;
  stores.settings.setState(settings);
  stores.entitlements.setState({ storeEntitlement });
  stores.receipt.setState({ submittedPurchaseId });
  stores.session.setState({ pendingSignIn });
  if (!session) return publishSession(context);

  const activeUser = await openUser(context, session);
  activeUser.hasToken = !activeUser.isGuest && (await services.tokenStore.getToken()) !== null;
  publishSession(context);
  await loadPresets(context);
}

/** Loads the stores from the device, then syncs. The screens appear before the sync starts. */
export async function loadSession(context: ActionContext): Promise<void> {
  const { services, stores } = context;
  stores.session.setState({ status: "loading" });
  try {
    await context.enqueueTask(() => restoreStoredSession(context));
    await refreshAccount(context);
  } catch (error) {
    services.crashReporter.reportError(error, "storage");
    stores.session.setState({ status: "storageFailed" });
  }
}
