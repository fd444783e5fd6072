import type { RandomSource } from "@/domain/random";
import { MINUTE_MS, SECOND_MS } from "@/domain/time";

import { ApiError } from "../api/apiError";
import { createTaskQueue } from "../taskQueue";

/** Lets the writes of one tap share a request. */
const SYNC_DELAY_MS = 500;
const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/** Doubles with each failure. Its upper half is random, so that devices do not return together after an outage. */
export function calculateRetryDelayMs(failureCount: number, random: RandomSource = Math.random): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return (delayMs * (1 + random())) / 2;
}

export type SyncScheduler = {
  /** Syncs shortly, unless an attempt or a retry is already scheduled. */
  scheduleSync(): void;
  /** Resolves when an attempt that started after this call has ended. It never rejects. */
  syncNow(): Promise<void>;
  cancelScheduledSync(): void;
};

/** Runs one `attemptSync` at a time, and retries with backoff while it rejects. */
export function createSyncScheduler(attemptSync: () => Promise<void>): SyncScheduler {
  const enqueueTask = createTaskQueue();
  let queuedAttempt: Promise<void> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function cancelScheduledSync(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function scheduleRetry(error: unknown): void {
    const retryAfterSeconds = error instanceof ApiError ? (error.retryAfterSeconds ?? 0) : 0;
    failureCount += 1;
    cancelScheduledSync();
    timer = setTimeout(syncNow, Math.max(calculateRetryDelayMs(failureCount), retryAfterSeconds * SECOND_MS));
  }

  async function runAttempt(): Promise<void> {
    queuedAttempt = undefined;
    cancelScheduledSync();
    try {
      await attemptSync();
      failureCount = 0;
    } catch (error) {
      scheduleRetry(error);
    }
  }

  function syncNow(): Promise<void> {
    queuedAttempt ??= enqueueTask(runAttempt);
    return queuedAttempt;
  }

  function scheduleSync(): void {
    timer ??= setTimeout(syncNow, SYNC_DELAY_MS);
  }

  return { scheduleSync, syncNow, cancelScheduledSync };
}
