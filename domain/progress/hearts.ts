import { compareValues } from "../compare";
import { HOUR_MS, type Timestamp } from "../time";

export const MAX_HEARTS = 5;
export const HEART_REFILL_MS = 4 * HOUR_MS;
const HEART_WINDOW_MS = 48 * HOUR_MS;
/** Bounds the size of the totals. The oldest events are dropped first. */
const MAX_HEART_EVENTS = 100;

export type HeartEvent = { id: string; type: "heartLost" | "heartRestored"; occurredAt: Timestamp };

/** `refillAtMs` is the time of the next refill, and null when `count` is `MAX_HEARTS`. */
export type Hearts = { count: number; refillAtMs: number | null };

export const FULL_HEARTS: Hearts = { count: MAX_HEARTS, refillAtMs: null };

function compareHeartEvents(left: HeartEvent, right: HeartEvent): number {
  return compareValues(left.occurredAt, right.occurredAt) || compareValues(left.id, right.id);
}

/**
 * Returns the events that count at `nowMs`, in `(occurredAt, id)` order. The window also extends into the
 * future, so a slow clock still counts another device's losses, while a loss stamped months ahead is ignored.
 */
export function selectRecentHeartEvents(events: readonly HeartEvent[], nowMs: number): HeartEvent[] {
  return events
    .filter((event) => Math.abs(nowMs - Date.parse(event.occurredAt)) < HEART_WINDOW_MS)
    .sort(compareHeartEvents)
    .slice(-MAX_HEART_EVENTS);
}

function applyRefills(hearts: Hearts, timeMs: number): Hearts {
  if (hearts.refillAtMs === null || timeMs < hearts.refillAtMs) return hearts;

  const refillCount = 1 + Math.floor((timeMs - hearts.refillAtMs) / HEART_REFILL_MS);
  const count = hearts.count + refillCount;
  if (count >= MAX_HEARTS) return FULL_HEARTS;
  return { count, refillAtMs: hearts.refillAtMs + refillCount * HEART_REFILL_MS };
}

function applyHeartEvent(hearts: Hearts, event: HeartEvent): Hearts {
  const timeMs = Date.parse(event.occurredAt);
  const { count, refillAtMs } = applyRefills(hearts, timeMs);

  if (event.type === "heartLost") {
    return { count: Math.max(count - 1, 0), refillAtMs: refillAtMs ?? timeMs + HEART_REFILL_MS };
  }
  return count + 1 >= MAX_HEARTS ? FULL_HEARTS : { count: count + 1, refillAtMs };
}

export function calculateHearts(events: readonly HeartEvent[], nowMs: number): Hearts {
  return applyRefills(selectRecentHeartEvents(events, nowMs).reduce(applyHeartEvent, FULL_HEARTS), nowMs);
}
