import type { Entitlement } from "@/domain/access/entitlement";
import type { EventPayload, ProgressEvent } from "@/domain/progress/events";
import { START_POSITION } from "@/domain/progress/lessonProgress";
import type {
  DailyAttempt,
  DrillRound,
  LessonProgress,
  Preset,
  RecordVersion,
  SyncRecord,
} from "@/domain/sync/records";
import { createUuid } from "@/domain/sync/uuid";
import { formatTimestamp } from "@/domain/time";

export const NOON = "2027-01-10T12:00:00.000Z";
export const NOON_MS = Date.parse(NOON);

const PRESET_ID = "00000000-0000-7000-8000-000000000001";

type RecordFields = Partial<RecordVersion> & { key?: string };

export function buildEvent<Payload extends EventPayload>(payload: Payload, timeMs = NOON_MS) {
  return { ...payload, id: createUuid(timeMs), occurredAt: formatTimestamp(timeMs) };
}

export function buildLessonEvent(lessonId = "m01-l1"): ProgressEvent {
  return buildEvent({ type: "lessonCompleted", lessonId, isPerfect: false });
}

function buildVersion(): RecordVersion {
  return { updatedAt: NOON, entryId: createUuid(NOON_MS) };
}

/** Unless `fields` has a key, every record is a version of the same preset. */
export function buildPresetRecord(preset: Partial<Preset> = {}, fields: RecordFields = {}): SyncRecord {
  const value: Preset = {
    name: "Pad",
    params: {},
    origin: "freeplay",
    actId: null,
    createdAt: NOON,
    deleted: false,
    ...preset,
  };
  return { type: "preset", key: PRESET_ID, value, ...buildVersion(), ...fields };
}

export function buildLessonRecord(
  progress: Partial<LessonProgress> = {},
  fields: RecordFields = {},
): SyncRecord {
  const value: LessonProgress = { ...START_POSITION, status: "inProgress", completedAt: null, ...progress };
  return { type: "lessonProgress", key: "m01-l1", value, ...buildVersion(), ...fields };
}

export function buildDailyRecord(value: DailyAttempt, fields: RecordFields = {}): SyncRecord {
  return { type: "dailyAttempt", key: "2027-01-10", value, ...buildVersion(), ...fields };
}

export function buildDrillRound(overrides: Partial<DrillRound> = {}): DrillRound {
  return {
    skillId: "brightness",
    correctCount: 8,
    questionCount: 10,
    nextDifficulty: 0.5,
    trialHistory: [0.4, 1, 0.5, 0],
    threshold: null,
    completedAt: NOON,
    ...overrides,
  };
}

export function buildEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return {
    plan: "yearly",
    status: "active",
    currentPeriodEnd: "2027-02-10T12:00:00.000Z",
    willRenew: true,
    updatedAt: NOON,
    ...overrides,
  };
}
