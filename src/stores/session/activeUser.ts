import { NO_ENTITLEMENT } from "@/domain/access/entitlement";
import type { StoredSession } from "@/src/storage/deviceDatabase";
import { readPresets } from "@/src/storage/presetRepository";
import { readProgressRecords } from "@/src/storage/recordRepository";
import { countEntries } from "@/src/storage/syncQueue";
import { deleteUserDatabase, openUserDatabase, readUserDocuments } from "@/src/storage/userDatabase";

import {
  getActiveUser,
  runWrite,
  saveDeviceDocuments,
  type ActionContext,
  type ActiveUser,
} from "../actionContext";
import { publishUpdate } from "../publishUpdate";
import type { SessionStatus } from "../stateStores";

function setActiveUser(context: ActionContext, activeUser: ActiveUser | null): void {
  const { progress, presets, sync, entitlements } = context.stores;
  context.activeUser = activeUser;
  context.syncScheduler.cancelScheduledSync();
  context.services.crashReporter.setUserId(activeUser?.user.id ?? null);
  progress.setState(progress.getInitialState());
  presets.setState(presets.getInitialState());
  sync.setState(sync.getInitialState());
  entitlements.setState({ serverEntitlement: NO_ENTITLEMENT });
}

function getSessionStatus(activeUser: ActiveUser | null): SessionStatus {
  if (!activeUser) return "signedOut";
  if (activeUser.isGuest) return "guest";
  return activeUser.hasToken ? "account" : "expired";
}

/** Shows the active user to the screens. */
export function publishSession({ activeUser, stores }: ActionContext): void {
  stores.session.setState({ status: getSessionStatus(activeUser), user: activeUser?.user ?? null });
}

/** Opens a user's database and loads everything but the presets into the stores. Call it inside a task. */
export async function openUser(context: ActionContext, { status, user }: StoredSession): Promise<ActiveUser> {
  const { services, stores } = context;
  const connection = await openUserDatabase(services.database, user.id);
  const [documents, records, queueCounts] = await Promise.all([
    readUserDocuments(connection),
    readProgressRecords(connection),
    countEntries(connection),
  ]);

  const activeUser = { user, connection, isGuest: status === "guest", hasToken: false };
  setActiveUser(context, activeUser);
  publishUpdate(stores, { documents, records, queueCounts });
  stores.presets.setState({ freePlayDraft: documents.freePlayDraft });
  stores.entitlements.setState({ serverEntitlement: documents.serverEntitlement });
  return activeUser;
}

/** Call it inside the task that called `openUser`, so that no action runs without the presets. */
export async function loadPresets(context: ActionContext): Promise<void> {
  const presets = await readPresets(getActiveUser(context).connection);
  context.stores.presets.setState({ presets, isLoaded: true });
}

/** Removes the active user's session and data from the device. Call it inside a task. */
export async function removeActiveUser(context: ActionContext): Promise<void> {
  const { services, stores } = context;
  const { user } = getActiveUser(context);

  await saveDeviceDocuments(context, { session: null, pendingSignIn: null });
  stores.session.setState({ pendingSignIn: null });
  setActiveUser(context, null);
  publishSession(context);
  await deleteUserDatabase(services.database, user.id);
  await services.tokenStore.clearToken();
}

/** Handles a 401 for a request of `activeUser`. Its database stays open, so an action in progress still saves. */
export async function expireSession(context: ActionContext, activeUser: ActiveUser): Promise<void> {
  await runWrite(context, "session", async () => {
    if (context.activeUser !== activeUser) return;
    activeUser.hasToken = false;
    publishSession(context);
    await context.services.tokenStore.clearToken();
  });
}
