import { compareValues } from "../compare";
import type { ProgressEvent } from "../progress/events";
import { formatTimestamp, type Timestamp } from "../time";
import {
  getRecordId,
  type DailyAttempt,
  type LessonProgress,
  type RecordVersion,
  type SyncRecord,
} from "./records";

function compareVersions(left: RecordVersion, right: RecordVersion): number {
  return compareValues(left.updatedAt, right.updatedAt) || compareValues(left.entryId, right.entryId);
}

/** Returns `nowMs`, or the millisecond after `previous` when the clock has not passed it. */
export function getTimeAfter(previous: Timestamp | undefined, nowMs: number): number {
  return previous === undefined ? nowMs : Math.max(nowMs, Date.parse(previous) + 1);
}

function mergeLessonProgress(newer: LessonProgress, older: LessonProgress): LessonProgress {
  const [completedAt] = [newer.completedAt, older.completedAt].filter((time) => time !== null).sort();
  return completedAt === undefined ? newer : { ...newer, status: "complete", completedAt };
}

function mergeDailyAttempts(newer: DailyAttempt, older: DailyAttempt): DailyAttempt {
  return { passed: newer.passed || older.passed, tries: Math.max(newer.tries, older.tries) };
}

/** Merges two versions of one record. The newer wins, except that it cannot undo a completion or a pass. */
export function mergeRecords(left: SyncRecord, right: SyncRecord): SyncRecord {
  const [newer, older] = compareVersions(left, right) >= 0 ? [left, right] : [right, left];

  if (newer.type === "lessonProgress" && older.type === "lessonProgress") {
    return { ...newer, value: mergeLessonProgress(newer.value, older.value) };
  }
  if (newer.type === "dailyAttempt" && older.type === "dailyAttempt") {
    return { ...newer, value: mergeDailyAttempts(newer.value, older.value) };
  }
  return newer;
}

/** Merges each of `records` with its counterpart in `storedRecords`, which is keyed by record id. */
export function mergeWithStored(
  records: readonly SyncRecord[],
  storedRecords: ReadonlyMap<string, SyncRecord>,
): SyncRecord[] {
  return records.map((record) => {
    const stored = storedRecords.get(getRecordId(record));
    return stored ? mergeRecords(stored, record) : record;
  });
}

function clampTimestamp(timestamp: Timestamp, maxTimeMs: number): Timestamp {
  return formatTimestamp(Math.min(Date.parse(timestamp), maxTimeMs));
}

/** Returns a pushed event as the server stores it: a future `occurredAt` becomes the server's time. */
export function clampEvent(event: ProgressEvent, serverTimeMs: number): ProgressEvent {
  return { ...event, occurredAt: clampTimestamp(event.occurredAt, serverTimeMs) };
}

/**
 * Returns the row that the server stores for a pushed record. A future `updatedAt` becomes the server's time,
 * but stays later than the stored version. Call it once per `entryId`: a retry would get a later timestamp.
 */
export function mergePushedRecord(
  stored: SyncRecord | undefined,
  pushed: SyncRecord,
  serverTimeMs: number,
): SyncRecord {
  const updatedAt = clampTimestamp(pushed.updatedAt, getTimeAfter(stored?.updatedAt, serverTimeMs));
  const clamped = { ...pushed, updatedAt };
  return stored ? mergeRecords(stored, clamped) : clamped;
}
