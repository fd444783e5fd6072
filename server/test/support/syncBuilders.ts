import { randomUUID } from "node:crypto";

import { ACHIEVEMENT_CODES } from "../../../domain/achievements/definitions";
import type { EventPayload, ProgressEvent } from "../../../domain/progress/events";
import type { LessonProgress, Preset, RecordVersion } from "../../../domain/sync/records";
import { INIT_PATCH } from "../../../domain/synth/patch";
import { START_TIME, YESTERDAY } from "./TestClock";

type RecordFields = Partial<RecordVersion & { key: string }>;

export function buildEvent(payload: EventPayload, occurredAt = START_TIME): ProgressEvent {
  return { ...payload, id: randomUUID(), occurredAt };
}

/** Pays 10 XP. */
export function buildLessonCompletion(lessonId = "m01-l1") {
  return buildEvent({ type: "lessonCompleted", lessonId, isPerfect: false });
}

export function buildRecord<const Type, Value>(type: Type, value: Value, fields: RecordFields = {}) {
  return { type, key: randomUUID(), value, updatedAt: START_TIME, entryId: randomUUID(), ...fields };
}

export function buildPreset(overrides: Partial<Preset> = {}, fields: RecordFields = {}) {
  const preset: Preset = {
    name: "Pad",
    params: INIT_PATCH,
    origin: "freeplay",
    actId: null,
    createdAt: START_TIME,
    deleted: false,
    ...overrides,
  };
  return buildRecord("preset", preset, fields);
}

export function buildLessonProgress(overrides: Partial<LessonProgress> = {}, fields: RecordFields = {}) {
  const progress: LessonProgress = {
    status: "inProgress",
    stepIndex: 3,
    missedStepIds: [],
    retryStepIds: [],
    completedAt: null,
    ...overrides,
  };
  return buildRecord("lessonProgress", progress, { key: "m01-l1", ...fields });
}

export function buildList<Item>(length: number, buildItem: (index: number) => Item): Item[] {
  return Array.from({ length }, (_, index) => buildItem(index));
}

export function buildEventOfEachType() {
  return [
    buildEvent({ type: "lessonCompleted", lessonId: "m01-l1", isPerfect: true }),
    buildEvent({ type: "checkpointPassed", actId: 1, isFirstTry: true }),
    buildEvent({ type: "dailyPassed", date: "2027-01-10", isFirstTry: false }),
    buildEvent({ type: "placementPassed", actId: 2 }),
    buildEvent({ type: "drillCompleted", skillId: "cutoff", correctCount: 9, questionCount: 12 }),
    buildEvent({ type: "achievementUnlocked", code: ACHIEVEMENT_CODES[0]! }),
    buildEvent({ type: "heartLost" }, YESTERDAY),
    buildEvent({ type: "heartRestored" }),
  ];
}

export function buildRecordOfEachType() {
  const drillScore = { skillId: "cutoff", correctCount: 9, questionCount: 12, completedAt: START_TIME };
  return [
    buildPreset(),
    buildLessonProgress({ missedStepIds: ["m01-l1.brighter"] }),
    buildRecord(
      "reviewItem",
      { dueAt: START_TIME, correctStreak: 1, cleared: false },
      { key: "m01-l1.brighter" },
    ),
    buildRecord("dailyAttempt", { passed: true, tries: 2 }, { key: "2027-01-10" }),
    buildRecord("drillRound", {
      ...drillScore,
      nextDifficulty: 0.4,
      trialHistory: [1, -2.5],
      threshold: null,
    }),
    buildRecord(
      "profile",
      { experienceLevel: "new", reminderTime: "19:30", pushToken: "abc" },
      { key: "profile" },
    ),
  ];
}
