import { SECOND_MS } from "@/domain/time";
import type { Unsubscribe } from "@/src/services/subscription";
import { createSyncScheduler } from "@/src/services/sync/syncScheduler";
import { createTaskQueue } from "@/src/services/taskQueue";
import type { Settings } from "@/src/storage/deviceDatabase";

import {
  refreshTime,
  runWrite,
  saveDeviceDocuments,
  type ActionContext,
  type StoreServices,
} from "./actionContext";
import { createEntitlementActions } from "./entitlement/entitlementActions";
import { createPresetActions } from "./presets/presetActions";
import { createProgressActions } from "./progress/progressActions";
import { loadSession } from "./session/loadSession";
import { createSessionActions } from "./session/sessionActions";
import { createStateStores } from "./stateStores";
import { attemptSync } from "./sync/attemptSync";
import { refreshAccount } from "./sync/refreshAccount";

const TICK_INTERVAL_MS = SECOND_MS;

function startStores(context: ActionContext): Unsubscribe {
  context.isRunning = true;
  const tickTimer = setInterval(() => refreshTime(context), TICK_INTERVAL_MS);
  // Offline, the attempt sends nothing and only updates the sync status.
  const removeNetworkListener = context.services.network.addListener(() => void refreshAccount(context));
  void loadSession(context);

  return () => {
    context.isRunning = false;
    clearInterval(tickTimer);
    removeNetworkListener();
    context.syncScheduler.cancelScheduledSync();
  };
}

/** Creates the app's user data stores and their actions. Nothing runs until `start`. */
export function createStores(services: StoreServices) {
  const stores = createStateStores(services.clock.getTimeMs());
  const context: ActionContext = {
    services,
    stores,
    enqueueTask: createTaskQueue(),
    enqueueEntitlementRequest: createTaskQueue(),
    syncScheduler: createSyncScheduler(() => attemptSync(context)),
    isRunning: false,
    deviceConnection: null,
    activeUser: null,
  };

  return {
    ...stores,
    sessionActions: createSessionActions(context),
    progressActions: createProgressActions(context),
    presetActions: createPresetActions(context),
    entitlementActions: createEntitlementActions(context),

    /** Loads the session and starts the clock and sync. Returns the function that stops them. */
    start: () => startStores(context),

    /** Never rejects: the sync store holds the outcome. */
    syncNow: () => refreshAccount(context),

    handleForeground(): Promise<void> {
      refreshTime(context);
      return refreshAccount(context);
    },

    /** Takes effect at once, so that a slider follows the finger, and is then saved. */
    async updateSettings(changes: Partial<Settings>): Promise<void> {
      stores.settings.setState(changes);
      await runWrite(context, "setting", () => saveDeviceDocuments(context, changes));
    },

    dismissWriteFailure: () => stores.writeFailure.setState({ message: null }),
  };
}

export type Stores = ReturnType<typeof createStores>;
