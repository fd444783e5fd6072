import { DAY_MS, MINUTE_MS } from "@/domain/time";
import { formatDate } from "@/src/components/ui/dateFormatting";
import { formatCount, formatDuration } from "@/src/components/ui/formatting";
import type { IconName } from "@/src/components/ui/Icon";
import { useSyncStatus } from "@/src/hooks/useSyncStatus";
import { useNowMs } from "@/src/hooks/useTime";
import type { SyncStatus } from "@/src/stores/sync/syncStatus";

type SyncText = { icon: IconName; summary: string; detail: string };

function describeSyncTime(syncedAtMs: number, nowMs: number): string {
  const elapsedMs = nowMs - syncedAtMs;
  if (elapsedMs < MINUTE_MS) return "just now";
  return elapsedMs < DAY_MS ? `${formatDuration(elapsedMs)} ago` : formatDate(syncedAtMs);
}

/** Describes the account's sync status to the learner. */
export function useSyncText(): SyncText {
  const { status, pendingCount, lastSyncedAtMs } = useSyncStatus();
  const nowMs = useNowMs();
  const savedChanges =
    pendingCount > 0
      ? `${formatCount(pendingCount, "change is", "changes are")} saved on this phone.`
      : "Your progress is saved on this phone.";

  const texts: Record<SyncStatus, SyncText> = {
    synced: {
      icon: "check",
      summary: `Synced ${describeSyncTime(lastSyncedAtMs ?? nowMs, nowMs)}`,
      detail: "Your progress and patches follow you to any device you sign in on.",
    },
    syncing: { icon: "rotate", summary: "Syncing…", detail: savedChanges },
    pending: { icon: "cloud-arrow-up", summary: "Waiting to sync", detail: savedChanges },
    offline: {
      icon: "plane",
      summary: "Offline",
      detail: `${savedChanges} We'll sync when you're back online.`,
    },
    failed: {
      icon: "triangle-exclamation",
      summary: "Sync is delayed",
      detail: `${savedChanges} We'll keep trying.`,
    },
  };
  return texts[status];
}
