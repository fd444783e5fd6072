import { ApiError } from "@/src/services/api/apiError";
import type { Services } from "@/src/services/services";
import type { SyncScheduler } from "@/src/services/sync/syncScheduler";
import type { EnqueueTask } from "@/src/services/taskQueue";
import type { DatabaseConnection } from "@/src/storage/database";
import { writeDeviceDocuments, type DeviceDocuments } from "@/src/storage/deviceDatabase";

import { createTimeState, type SessionUser, type StateStores } from "./stateStores";

export type StoreServices = Pick<
  Services,
  | "apiClient"
  | "appleAuth"
  | "billing"
  | "clock"
  | "crashReporter"
  | "database"
  | "network"
  | "push"
  | "tokenStore"
>;

/** The user whose database is open. Each sign-in makes a new object, so identity detects a stale request. */
export type ActiveUser = {
  user: SessionUser;
  connection: DatabaseConnection;
  isGuest: boolean;
  /** False for a guest, and for an account whose token was refused. */
  hasToken: boolean;
};

/** What every action works with. */
export type ActionContext = {
  readonly services: StoreServices;
  readonly stores: StateStores;
  /** Serializes all database access. A task reads the stores, writes, then updates the stores, undisturbed. */
  readonly enqueueTask: EnqueueTask;
  /** Serializes entitlement requests, so that a slow response cannot overwrite a newer one. */
  readonly enqueueEntitlementRequest: EnqueueTask;
  readonly syncScheduler: SyncScheduler;
  isRunning: boolean;
  deviceConnection: DatabaseConnection | null;
  activeUser: ActiveUser | null;
};

export function getActiveUser({ activeUser }: ActionContext): ActiveUser {
  if (!activeUser) throw new Error("activeUser is null: no guest or account is open");
  return activeUser;
}

export function canSync(context: ActionContext, activeUser: ActiveUser): boolean {
  return context.isRunning && context.activeUser === activeUser && activeUser.hasToken;
}

export function waitForQueuedTasks(context: ActionContext): Promise<void> {
  return context.enqueueTask(async () => {});
}

/** Reads the clock and publishes the time, so that hooks evaluate new data at the time that it was written. */
export function refreshTime({ services, stores }: ActionContext): number {
  const nowMs = services.clock.getTimeMs();
  stores.time.setState(createTimeState(nowMs));
  return nowMs;
}

/** Call it inside a task. */
export function saveDeviceDocuments(
  context: ActionContext,
  documents: Partial<DeviceDocuments>,
): Promise<void> {
  if (!context.deviceConnection) throw new Error("deviceConnection is null: the launch has not succeeded");
  return writeDeviceDocuments(context.deviceConnection, documents);
}

export async function assertOnline({ services }: ActionContext): Promise<void> {
  if (!(await services.network.isOnline())) throw new ApiError("offline", "The device has no connection");
}

const WRITE_FAILURE_MESSAGES = {
  progress: "Your progress couldn't be saved.",
  patch: "Your patch couldn't be saved.",
  setting: "That setting couldn't be saved.",
  purchase: "Your subscription couldn't be saved on this phone.",
  session: "That change couldn't be saved.",
};

/** Runs `task` in turn. When it fails, the failure is shown and reported, and the result is null. */
export async function runWrite<Result>(
  context: ActionContext,
  subject: keyof typeof WRITE_FAILURE_MESSAGES,
  task: (nowMs: number) => Promise<Result>,
): Promise<Result | null> {
  try {
    return await context.enqueueTask(() => task(refreshTime(context)));
  } catch (error) {
    context.services.crashReporter.reportError(error, "storage");
    context.stores.writeFailure.setState({
      message: `${WRITE_FAILURE_MESSAGES[subject]} Check that your phone has free space, then try again.`,
    });
    return null;
  }
}
