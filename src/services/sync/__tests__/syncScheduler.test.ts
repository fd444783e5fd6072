import { ApiError } from "../../api/apiError";
import { calculateRetryDelayMs, createSyncScheduler } from "../syncScheduler";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function createFailedScheduler(error = new Error("Failed")) {
  const attemptSync = jest.fn().mockRejectedValue(error);
  const scheduler = createSyncScheduler(attemptSync);
  await scheduler.syncNow();
  return { scheduler, attemptSync: attemptSync.mockClear() };
}

it.each([
  [1, 1_500],
  [2, 3_000],
  [3, 6_000],
  [5000, 225_000],
])("after failure %i, waits %i ms on average", (failureCount, expectedDelayMs) => {
  expect(calculateRetryDelayMs(failureCount, () => 0.5)).toBe(expectedDelayMs);
});

it("makes one attempt for several writes", async () => {
  const attemptSync = jest.fn();
  const scheduler = createSyncScheduler(attemptSync);
  scheduler.scheduleSync();
  scheduler.scheduleSync();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(attemptSync).toHaveBeenCalledTimes(1);
});

it("follows a running attempt with one more, however often a sync is requested meanwhile", async () => {
  const attemptSync = jest.fn(() => new Promise<void>((resolve) => setTimeout(resolve, 1000)));
  const scheduler = createSyncScheduler(attemptSync);

  for (let request = 0; request < 4; request++) {
    void scheduler.syncNow();
    await jest.advanceTimersByTimeAsync(100);
  }
  await jest.runAllTimersAsync();

  expect(attemptSync).toHaveBeenCalledTimes(2);
});

it("does not let a write shorten the backoff", async () => {
  const { scheduler, attemptSync } = await createFailedScheduler();
  scheduler.scheduleSync();

  await jest.advanceTimersByTimeAsync(999);

  expect(attemptSync).not.toHaveBeenCalled();
});

it("waits as long as the server asks", async () => {
  const { attemptSync } = await createFailedScheduler(
    new ApiError("rate_limited", "", { retryAfterSeconds: 60 }),
  );

  await jest.advanceTimersByTimeAsync(60_000);

  expect(attemptSync).toHaveBeenCalledTimes(1);
});

it("stops retrying after a success", async () => {
  const { attemptSync } = await createFailedScheduler();
  attemptSync.mockResolvedValue(undefined);

  await jest.runAllTimersAsync();

  expect(attemptSync).toHaveBeenCalledTimes(1);
});
