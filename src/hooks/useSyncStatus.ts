import { useStore } from "zustand";

import { getSyncStatus } from "@/src/stores/sync/syncStatus";

import { useStores } from "./useStores";

/** Meaningful for an account only: a guest's changes stay pending until it is linked. */
export function useSyncStatus() {
  const { sync, syncNow } = useStores();
  const state = useStore(sync);
  const { pendingCount, rejectedCount, lastSyncedAtMs } = state;
  return { status: getSyncStatus(state), pendingCount, rejectedCount, lastSyncedAtMs, syncNow };
}
