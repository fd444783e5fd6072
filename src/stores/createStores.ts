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
import { createBillingActions } from "./billing/billingActions";
import { createEntitlementActions } from "./entitlement/entitlementActions";
import { createPresetActions } from "./presets/presetActions";
import { createProgressActions } from "./progress/progressActions";
import { createReminderActions } from "./reminder/reminderActions";
import { loadSession } from "./session/loadSession";
import { createSessionActions } from "./session/sessionActions";
import { createStateStores } from "./stateStores";
import { attemptSync } from "./sync/attemptSync";
import { refreshAccount } from "./sync/refreshAccount";

const TICK_INTERVAL_MS = SECOND_MS;

function createLifecycleActions(context: ActionContext) {
  let tickTimer: ReturnType<typeof setInterval> | undefined;
  let removeNetworkListener: Unsubscribe | undefined;

  return {
    /** Starts the clock, loads the session and syncs. It never rejects: the session store holds the outcome. */
    start(): Promise<void> {
      context.isRunning = true;
      tickTimer = setInterval(() => refreshTime(context), TICK_INTERVAL_MS);
      // Offline, the attempt sends nothing and only updates the sync status.
      removeNetworkListener = context.services.network.addListener(() => void refreshAccount(context));
      return loadSession(context);
    },

    stop(): void {
      context.isRunning = false;
      clearInterval(tickTimer);
      removeNetworkListener?.();
      context.syncScheduler.cancelScheduledSync();
    },

    handleForeground(): Promise<void> {
      refreshTime(context);
      return refreshAccount(context);
    },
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
    ...createLifecycleActions(context),
    sessionActions: createSessionActions(context),
    progressActions: createProgressActions(context),
    presetActions: createPresetActions(context),
    entitlementActions: createEntitlementActions(context),
    billingActions: createBillingActions(context),
    reminderActions: createReminderActions(context),

    /** Never rejects: the sync store holds the outcome. */
    syncNow: () => refreshAccount(context),

    /** Takes effect at once, so that a slider follows the finger, and is then saved. */
    async updateSettings(changes: Partial<Settings>): Promise<void> {
      stores.settings.setState(changes);
      await runWrite(context, "setting", () => saveDeviceDocuments(context, changes));
    },

    dismissWriteFailure: () => stores.writeFailure.setState({ message: null }),
  };
}

export type Stores = ReturnType<typeof createStores>;
