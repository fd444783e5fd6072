import type { SyncState } from "../stateStores";

/** `offline` and `failed` describe the last attempt, which is retried automatically. */
export type SyncStatus = "synced" | "syncing" | "pending" | "offline" | "failed";

export function getSyncStatus({ isSyncing, failure, pendingCount, lastSyncedAtMs }: SyncState): SyncStatus {
  if (failure) return failure;
  if (isSyncing) return "syncing";
  return pendingCount > 0 || lastSyncedAtMs === null ? "pending" : "synced";
}
