import { getActiveUser, runWrite, waitForQueuedTasks, type ActionContext } from "../actionContext";
import { removeActiveUser } from "./activeUser";
import { runAuthorized } from "./runAuthorized";
import { resetReceiptSubmission } from "../billing/receiptSubmission";

/** `unsynced`: nothing happened, because `unsyncedCount` changes exist only on this device. */
export type SignOutResult = { outcome: "signedOut" } | { outcome: "unsynced"; unsyncedCount: number };

/** Each action resolves to null when the device's data cannot be removed. */
export function createSignOutActions(context: ActionContext) {
  const { services, stores } = context;

  function removeUser() {
    return runWrite(context, "session", async () => {
      if (context.activeUser) await removeActiveUser(context);
      return true;
    });
  }

  return {
    /** Syncs first. Pass `discardUnsynced` once the learner has agreed to lose what did not sync. */
    async signOut({ discardUnsynced = false } = {}): Promise<SignOutResult | null> {
      if (!discardUnsynced) {
        await context.syncScheduler.syncNow();
        await waitForQueuedTasks(context);
        const { pendingCount, rejectedCount } = stores.sync.getState();
        const unsyncedCount = pendingCount + rejectedCount;
        if (unsyncedCount > 0) return { outcome: "unsynced", unsyncedCount };
      }

      // Sign-out must work offline. The device forgets the token either way, and the server's session expires.
      const isOnline = await services.network.isOnline();
      const serverRequest = isOnline ? services.apiClient.signOut().catch(() => {}) : undefined;
      // The removal does not wait for the response, because it would discard a change made in the meantime.
      const isRemoved = await removeUser();
      await serverRequest;
      return isRemoved ? { outcome: "signedOut" } : null;
    },

    /** Rejects with an `ApiError`, and deletes nothing, when the server does not confirm. */
    async deleteAccount() {
      await runAuthorized(context, getActiveUser(context), () => services.apiClient.deleteAccount());
      // The store subscription now belongs to no account, so the next one to sign in gets it.
      await resetReceiptSubmission(context);
      return removeUser();
    },

    async eraseGuestData() {
      if (context.activeUser?.isGuest === false) throw new Error("eraseGuestData requires a guest session");
      return removeUser();
    },
  };
}
