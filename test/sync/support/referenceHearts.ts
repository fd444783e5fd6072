const REFILL_MS = 4 * 60 * 60 * 1000;
const WINDOW_MS = 12 * REFILL_MS;

export type HeartChange = { id: string; isLoss: boolean; timeMs: number };

/**
 * A second model of hearts that shares no code with the app's. It tracks only the time at which hearts will be
 * full again: a loss moves that time four hours later, and a restore four hours earlier.
 */
export function calculateReferenceHearts(changes: HeartChange[], nowMs: number): number {
  let fullAtMs = 0;
  const countHeartsAt = (timeMs: number) => 5 - Math.max(0, Math.ceil((fullAtMs - timeMs) / REFILL_MS));

  const recentChanges = changes
    .filter(({ timeMs }) => nowMs - timeMs < WINDOW_MS)
    .sort((left, right) => left.timeMs - right.timeMs || (left.id < right.id ? -1 : 1));
  for (const { isLoss, timeMs } of recentChanges) {
    if (!isLoss) fullAtMs -= REFILL_MS;
    else if (countHeartsAt(timeMs) > 0) fullAtMs = Math.max(fullAtMs, timeMs) + REFILL_MS;
  }
  return countHeartsAt(nowMs);
}
