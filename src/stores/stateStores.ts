import { createStore } from "zustand/vanilla";

import { NO_ENTITLEMENT, type EntitlementSources } from "@/domain/access/entitlement";
import { getLocalDate, type LocalDate } from "@/domain/time";
import type { PushPermission } from "@/src/services/push/pushService";
import { DEFAULT_SETTINGS, type DeviceDocuments, type Settings } from "@/src/storage/deviceDatabase";
import type { QueueCounts } from "@/src/storage/syncQueue";

import { INITIAL_PRESET_STATE, type PresetState } from "./presets/presetState";
import { INITIAL_PROGRESS_STATE, type ProgressState } from "./progress/progressState";

/** `expired`: the server refused the account's token. Its data stays on the device until it signs in again. */
export type SessionStatus = "loading" | "storageFailed" | "signedOut" | "expired" | "guest" | "account";

/** `email` is null for a guest, and for an Apple account that shares no address. */
export type SessionUser = { id: string; email: string | null };

export type SessionState = {
  status: SessionStatus;
  user: SessionUser | null;
  /** The last sign-in code that this device requested. */
  pendingSignIn: DeviceDocuments["pendingSignIn"];
};

export type SyncState = QueueCounts & {
  isSyncing: boolean;
  /** Why the last attempt failed, or null if it succeeded. */
  failure: "offline" | "failed" | null;
  lastSyncedAtMs: number | null;
};

export type ReceiptState = Pick<DeviceDocuments, "submittedPurchaseId">;

/** `permission` is null until the system has answered. */
export type NotificationState = { permission: PushPermission | null };

export type TimeState = { nowMs: number; today: LocalDate };

/** `message` tells the learner what was not saved. */
export type WriteFailureState = { message: string | null };

export function createTimeState(nowMs: number): TimeState {
  return { nowMs, today: getLocalDate(nowMs) };
}

/** The stores hold plain data. Only actions and sync change them. */
export function createStateStores(nowMs: number) {
  return {
    session: createStore<SessionState>(() => ({ status: "loading", user: null, pendingSignIn: null })),
    progress: createStore<ProgressState>(() => INITIAL_PROGRESS_STATE),
    presets: createStore<PresetState>(() => INITIAL_PRESET_STATE),
    entitlements: createStore<EntitlementSources>(() => ({
      storeEntitlement: NO_ENTITLEMENT,
      serverEntitlement: NO_ENTITLEMENT,
    })),
    receipt: createStore<ReceiptState>(() => ({ submittedPurchaseId: null })),
    notifications: createStore<NotificationState>(() => ({ permission: null })),
    settings: createStore<Settings>(() => DEFAULT_SETTINGS),
    sync: createStore<SyncState>(() => ({
      pendingCount: 0,
      rejectedCount: 0,
      isSyncing: false,
      failure: null,
      lastSyncedAtMs: null,
    })),
    time: createStore<TimeState>(() => createTimeState(nowMs)),
    writeFailure: createStore<WriteFailureState>(() => ({ message: null })),
  };
}

export type StateStores = ReturnType<typeof createStateStores>;
