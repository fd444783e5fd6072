import { MAX_PUSH_ENTRIES } from "@/domain/sync/limits";
import { listEntryIds, type PullPage, type PushResult, type SyncBatch } from "@/domain/sync/protocol";

import type { ApiClient } from "../api/apiClient";
import { ApiError, hasErrorCode } from "../api/apiError";

/** One account's data on this device. Its methods reject once that account is no longer signed in. */
export interface Replica {
  readSyncPosition(): Promise<{ revision: number; unlinkedGuestId: string | null }>;
  markGuestLinked(): Promise<void>;
  readPendingEntries(limit: number): Promise<SyncBatch>;
  savePushResults(results: PushResult[]): Promise<void>;
  savePullPage(page: PullPage): Promise<void>;
}

async function linkGuest(apiClient: ApiClient, replica: Replica): Promise<void> {
  const { unlinkedGuestId } = await replica.readSyncPosition();
  if (unlinkedGuestId === null) return;

  try {
    await apiClient.linkGuest(unlinkedGuestId);
  } catch (error) {
    // A restored backup repeats a guest id. This device's copy of the progress is still the learner's.
    if (!hasErrorCode(error, "guest_already_linked")) throw error;
  }
  await replica.markGuestLinked();
}

async function pushBatch(apiClient: ApiClient, batch: SyncBatch): Promise<PushResult[]> {
  const { results } = await apiClient.pushChanges(batch);
  return listEntryIds(batch).map((entryId) => {
    const result = results.find(({ id }) => id === entryId);
    if (!result) throw new ApiError("invalid_response", `POST /sync returned no result for entry ${entryId}`);
    return result;
  });
}

/** When the server refuses a whole request, the batch is halved until it fits or the invalid entry is alone. */
async function pushPendingEntries(apiClient: ApiClient, replica: Replica): Promise<void> {
  let batchSize = MAX_PUSH_ENTRIES;

  while (true) {
    const batch = await replica.readPendingEntries(batchSize);
    const entryIds = listEntryIds(batch);
    if (entryIds.length === 0) return;

    try {
      await replica.savePushResults(await pushBatch(apiClient, batch));
    } catch (error) {
      if (entryIds.length > 1 && hasErrorCode(error, "payload_too_large", "invalid_request")) {
        batchSize = Math.ceil(entryIds.length / 2);
      } else if (hasErrorCode(error, "invalid_request")) {
        await replica.savePushResults(
          entryIds.map((id) => ({ id, status: "rejected", reason: error.message })),
        );
        batchSize = MAX_PUSH_ENTRIES;
      } else {
        throw error;
      }
    }
  }
}

async function pullPages(apiClient: ApiClient, replica: Replica): Promise<void> {
  let page: PullPage;
  do {
    const { revision } = await replica.readSyncPosition();
    page = await apiClient.pullChanges(revision);
    await replica.savePullPage(page);
  } while (page.hasMore);
}

async function hasPendingEntries(replica: Replica): Promise<boolean> {
  return listEntryIds(await replica.readPendingEntries(1)).length > 0;
}

/**
 * Pushes before it pulls: after a lost response, pulled totals would include events that are still queued.
 * It repeats when the pull itself queued something, such as an achievement.
 */
export async function syncReplica(apiClient: ApiClient, replica: Replica): Promise<void> {
  await linkGuest(apiClient, replica);
  do {
    await pushPendingEntries(apiClient, replica);
    await pullPages(apiClient, replica);
  } while (await hasPendingEntries(replica));
}
