import { normalizeEmail, normalizeSignInCode, SIGN_IN_CODE_LIFETIME_MS } from "@/domain/account/credentials";
import { createUuid } from "@/domain/sync/uuid";
import type { ApiSession } from "@/src/services/api/apiClient";
import { importGuestData } from "@/src/storage/guestImport";
import { deleteUserDatabase, openUserDatabase } from "@/src/storage/userDatabase";

import { assertOnline, runWrite, saveDeviceDocuments, type ActionContext } from "../actionContext";
import { loadPresets, openUser, publishSession } from "./activeUser";
import { loadSession } from "./loadSession";
import { selectIsOnboarded } from "../progress/progressSelectors";
import { refreshAccount } from "../sync/refreshAccount";

/**
 * The app can be killed between any two of these steps. The guest's file is deleted only after its data is the
 * account's, and a token is never stored beside another user's session.
 */
async function switchToAccount(context: ActionContext, apiSession: ApiSession, nowMs: number): Promise<void> {
  const { database, tokenStore } = context.services;
  const user = { id: apiSession.user.id, email: apiSession.user.email };
  const guest = context.activeUser?.isGuest ? context.activeUser : null;

  if (guest) {
    const account = await openUserDatabase(database, user.id);
    await importGuestData(account, { id: guest.user.id, connection: guest.connection }, nowMs);
  }
  await tokenStore.clearToken();
  await saveDeviceDocuments(context, { session: { status: "account", user }, pendingSignIn: null });
  const activeUser = await openUser(context, { status: "account", user });
  await loadPresets(context);
  if (guest) await deleteUserDatabase(database, guest.user.id);

  await tokenStore.setToken(apiSession.token);
  activeUser.hasToken = true;
}

async function completeSignIn(context: ActionContext, apiSession: ApiSession): Promise<void> {
  const result = await runWrite(context, "session", (nowMs) => switchToAccount(context, apiSession, nowMs));
  if (result === null) {
    // The failure may have come before or after the session was written. Storage knows which.
    await loadSession(context);
    throw new Error("The session could not be stored");
  }

  // On a new device only the account's profile can tell whether the learner has been through onboarding.
  const firstSync = refreshAccount(context);
  if (!selectIsOnboarded(context.stores)) await firstSync;
  context.stores.session.setState({ pendingSignIn: null });
  publishSession(context);
}

/** The actions that call the server reject with an `ApiError` when it refuses or cannot be reached. */
export function createSignInActions(context: ActionContext) {
  const { services, stores } = context;

  return {
    continueAsGuest: () =>
      runWrite(context, "session", async (nowMs) => {
        if (context.activeUser?.isGuest || context.activeUser?.hasToken) return true;

        const session = { status: "guest" as const, user: { id: createUuid(nowMs), email: null } };
        await saveDeviceDocuments(context, { session });
        await openUser(context, session);
        await loadPresets(context);
        publishSession(context);
        return true;
      }),

    async requestSignInCode(emailInput: string): Promise<void> {
      const email = normalizeEmail(emailInput);
      await assertOnline(context);
      await services.apiClient.requestSignInCode(email);
      await runWrite(context, "session", async (requestedAtMs) => {
        const pendingSignIn = { email, requestedAtMs };
        stores.session.setState({ pendingSignIn });
        await saveDeviceDocuments(context, { pendingSignIn });
      });
    },

    /** An emailed link may sign in only while this is true. Otherwise a stranger's link could capture a guest's data. */
    isSignInPending(email: string): boolean {
      const { pendingSignIn } = stores.session.getState();
      if (pendingSignIn?.email !== normalizeEmail(email)) return false;
      return services.clock.getTimeMs() - pendingSignIn.requestedAtMs < SIGN_IN_CODE_LIFETIME_MS;
    },

    async signInWithCode(email: string, code: string): Promise<void> {
      await assertOnline(context);
      const apiSession = await services.apiClient.verifySignInCode(
        normalizeEmail(email),
        normalizeSignInCode(code),
      );
      await completeSignIn(context, apiSession);
    },

    async signInWithApple(): Promise<"signedIn" | "cancelled"> {
      await assertOnline(context);
      const credential = await services.appleAuth.requestCredential();
      if (!credential) return "cancelled";

      await completeSignIn(context, await services.apiClient.signInWithApple(credential));
      return "signedIn";
    },
  };
}
