import type { SyncRecord } from "./records";
import type { ProgressEvent } from "../progress/events";
import type { Totals } from "../progress/totals";

/** Sync queue entries, each array in the order in which its entries were written. */
export type SyncBatch = { events: ProgressEvent[]; records: SyncRecord[] };

/** `id` is an event's `id` or a record's `entryId`. `record` is the row that the server now stores. */
export type PushResult =
  | { id: string; status: "accepted"; record?: SyncRecord }
  | { id: string; status: "rejected"; reason: string };

/** `records` changed after the requested revision, and `revision` is the `since` of the next request. */
export type PullPage = { records: SyncRecord[]; totals: Totals; revision: number; hasMore: boolean };

export function listEntryIds({ events, records }: SyncBatch): string[] {
  return [...events.map(({ id }) => id), ...records.map(({ entryId }) => entryId)];
}
