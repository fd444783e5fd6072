import type { JsonObject } from "../synth/objectPaths";
import type { Timestamp } from "../time";

export type Preset = {
  name: string;
  /** A patch. One from a newer release can have fields that this release does not know. */
  params: JsonObject;
  origin: "freeplay" | "checkpoint";
  actId: number | null;
  createdAt: Timestamp;
  deleted: boolean;
};

/** Where a run through a lesson resumes. */
export type LessonPosition = {
  stepIndex: number;
  /** The questions missed during this run. */
  missedStepIds: string[];
  /** The missed questions that still return at the end of the lesson, in order. */
  retryStepIds: string[];
};

/** A complete lesson stays complete while its position tracks a replay. */
export type LessonProgress = LessonPosition & {
  status: "notStarted" | "inProgress" | "complete";
  completedAt: Timestamp | null;
};

export type ReviewItem = { dueAt: Timestamp; correctStreak: number; cleared: boolean };

export type DailyAttempt = { passed: boolean; tries: number };

export type DrillRound = {
  skillId: string;
  correctCount: number;
  questionCount: number;
  /** The difficulty at which the skill's next round starts. */
  nextDifficulty: number;
  /** The staircase's own encoding of its trials. Storage and sync do not interpret it. */
  trialHistory: number[];
  /** Null when the answers do not support an estimate. */
  threshold: number | null;
  completedAt: Timestamp;
};

export const EXPERIENCE_LEVELS = ["new", "producer"] as const;
export type ExperienceLevel = (typeof EXPERIENCE_LEVELS)[number];

export type Profile = {
  /** Null until onboarding is complete. */
  experienceLevel: ExperienceLevel | null;
  /** A local "HH:mm", or null when the reminder is off. */
  reminderTime: string | null;
  pushToken: string | null;
};

export const PROFILE_KEY = "profile";
export const EMPTY_PROFILE: Profile = { experienceLevel: null, reminderTime: null, pushToken: null };

export type RecordValues = {
  /** Keyed by a UUID. */
  preset: Preset;
  /** Keyed by lesson id. */
  lessonProgress: LessonProgress;
  /** Keyed by step id. */
  reviewItem: ReviewItem;
  /** Keyed by local date. */
  dailyAttempt: DailyAttempt;
  /** Keyed by a UUID. */
  drillRound: DrillRound;
  /** Keyed by `PROFILE_KEY`. */
  profile: Profile;
};

export type RecordType = keyof RecordValues;

/** A record without a version. `type` and `key` identify it within one user's data. */
export type RecordContent = {
  [Type in RecordType]: { type: Type; key: string; value: RecordValues[Type] };
}[RecordType];

/** `entryId` is the client UUID of the sync queue entry that wrote this version. */
export type RecordVersion = { updatedAt: Timestamp; entryId: string };

export type SyncRecord = RecordContent & RecordVersion;

export type RecordKey = { type: RecordType; key: string };

export function getRecordId({ type, key }: RecordKey): string {
  return `${type}/${key}`;
}
