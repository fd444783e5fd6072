import { z } from "zod";

import { ENTITLEMENT_PLANS, ENTITLEMENT_STATUSES, type Entitlement } from "@/domain/access/entitlement";
import type { ProgressEvent } from "@/domain/progress/events";
import type { Totals } from "@/domain/progress/totals";
import { EXPERIENCE_LEVELS, type RecordType, type SyncRecord } from "@/domain/sync/records";

// These schemas check the structure of stored and received JSON. Ranges and sizes are the server's to enforce.

const timestamp = z.string();

export const userSchema = z.object({ id: z.string(), email: z.string().nullable() });

export const entitlementSchema = z.object({
  plan: z.enum(ENTITLEMENT_PLANS),
  status: z.enum(ENTITLEMENT_STATUSES),
  currentPeriodEnd: timestamp.nullable(),
  willRenew: z.boolean(),
  updatedAt: timestamp,
}) satisfies z.ZodType<Entitlement>;

const eventBase = z.object({ id: z.string(), occurredAt: timestamp });
const heartEventSchema = eventBase.extend({ type: z.enum(["heartLost", "heartRestored"]) });
const drillScoreShape = { skillId: z.string(), correctCount: z.int(), questionCount: z.int() };

export const eventSchema = z.discriminatedUnion("type", [
  eventBase.extend({ type: z.literal("lessonCompleted"), lessonId: z.string(), isPerfect: z.boolean() }),
  eventBase.extend({ type: z.literal("checkpointPassed"), actId: z.int(), isFirstTry: z.boolean() }),
  eventBase.extend({ type: z.literal("dailyPassed"), date: z.iso.date(), isFirstTry: z.boolean() }),
  eventBase.extend({ type: z.literal("placementPassed"), actId: z.int() }),
  eventBase.extend({ type: z.literal("drillCompleted"), ...drillScoreShape }),
  eventBase.extend({ type: z.literal("achievementUnlocked"), code: z.string() }),
  heartEventSchema,
]) satisfies z.ZodType<ProgressEvent>;

export const totalsSchema = z.object({
  xp: z.int(),
  heartEvents: z.array(heartEventSchema),
  completedLessonIds: z.array(z.string()),
  checkpointActIds: z.array(z.int()),
  placementActIds: z.array(z.int()),
  passedDates: z.array(z.object({ first: z.string(), last: z.string() })),
  achievements: z.array(z.object({ code: z.string(), unlockedAt: timestamp })),
  perfectLessonCount: z.int(),
  firstTryCount: z.int(),
  drillRoundCount: z.int(),
  perfectDrillCount: z.int(),
}) satisfies z.ZodType<Totals>;

function createRecordSchema<Type extends RecordType, Shape extends z.ZodRawShape>(type: Type, shape: Shape) {
  return z.object({
    type: z.literal(type),
    key: z.string(),
    value: z.object(shape),
    updatedAt: timestamp,
    entryId: z.string(),
  });
}

export const recordSchema = z.discriminatedUnion("type", [
  createRecordSchema("preset", {
    name: z.string(),
    params: z.record(z.string(), z.unknown()),
    origin: z.enum(["freeplay", "checkpoint"]),
    actId: z.int().nullable(),
    createdAt: timestamp,
    deleted: z.boolean(),
  }),
  createRecordSchema("lessonProgress", {
    status: z.enum(["notStarted", "inProgress", "complete"]),
    stepIndex: z.int(),
    missedStepIds: z.array(z.string()),
    retryStepIds: z.array(z.string()),
    completedAt: timestamp.nullable(),
  }),
  createRecordSchema("reviewItem", { dueAt: timestamp, correctStreak: z.int(), cleared: z.boolean() }),
  createRecordSchema("dailyAttempt", { passed: z.boolean(), tries: z.int() }),
  createRecordSchema("drillRound", {
    ...drillScoreShape,
    nextDifficulty: z.number(),
    trialHistory: z.array(z.number()),
    threshold: z.number().nullable(),
    completedAt: timestamp,
  }),
  createRecordSchema("profile", {
    experienceLevel: z.enum(EXPERIENCE_LEVELS).nullable(),
    reminderTime: z.string().nullable(),
    pushToken: z.string().nullable(),
  }),
]) satisfies z.ZodType<SyncRecord>;
