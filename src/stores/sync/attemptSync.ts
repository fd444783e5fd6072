import { isConnectionError, isReportableError } from "@/src/services/api/apiError";
import { syncReplica } from "@/src/services/sync/syncReplica";

import { canSync, type ActionContext } from "../actionContext";
import { createReplica } from "./createReplica";
import { runAuthorized } from "../session/runAuthorized";

/** Syncs the signed-in account, if there is one. It rejects only when a retry could succeed. */
export async function attemptSync(context: ActionContext): Promise<void> {
  const { activeUser, services, stores } = context;
  if (!activeUser || !canSync(context, activeUser)) return;

  stores.sync.setState({ isSyncing: true });
  try {
    const replica = createReplica(context, activeUser);
    await runAuthorized(context, activeUser, () => syncReplica(services.apiClient, replica));
    stores.sync.setState({ failure: null });
  } catch (error) {
    if (!canSync(context, activeUser)) return;
    if (isReportableError(error)) services.crashReporter.reportError(error, "sync");
    stores.sync.setState({ failure: isConnectionError(error) ? "offline" : "failed" });
    throw error;
  } finally {
    stores.sync.setState({ isSyncing: false });
  }
}
