import { z } from "@hono/zod-openapi";

import {
  findPresetNameError,
  MAX_PRESET_NAME_LENGTH,
  normalizePresetName,
} from "../../../domain/presets/presetNames";
import {
  MAX_STEPS_PER_LESSON,
  MAX_TRIAL_HISTORY_LENGTH,
  REMINDER_TIME_PATTERN,
} from "../../../domain/sync/limits";
import {
  EXPERIENCE_LEVELS,
  PROFILE_KEY,
  type RecordType,
  type RecordValues,
} from "../../../domain/sync/records";
import { findPatchErrors } from "../../../domain/synth/patchValidation";
import { MAX_PRESET_PARAMS_BYTES } from "../limits";
import { hasOnlyStorableText } from "./jsonChecks";
import {
  actIdSchema,
  countSchema,
  idSchema,
  lessonIdSchema,
  localDateSchema,
  skillIdSchema,
  stepIdSchema,
  timestampSchema,
} from "./syncFieldSchemas";

const presetNameSchema = z
  .string()
  .refine((name) => findPresetNameError(name) === null, `Must have 1 to ${MAX_PRESET_NAME_LENGTH} characters`)
  .overwrite(normalizePresetName);

const patchSchema = z
  .record(z.string(), z.unknown())
  .refine((patch) => Buffer.byteLength(JSON.stringify(patch)) <= MAX_PRESET_PARAMS_BYTES, {
    error: `Must be at most ${MAX_PRESET_PARAMS_BYTES} bytes of JSON`,
    abort: true,
  })
  .superRefine((patch, context) => {
    for (const message of findPatchErrors(patch, { allowUnknownFields: true })) context.addIssue(message);
  })
  .describe("Known fields are checked against the parameter table. Unknown fields are preserved.");

const stepIdsSchema = z.array(stepIdSchema).max(MAX_STEPS_PER_LESSON);

function defineRecord<Type extends RecordType>(
  type: Type,
  keySchema: z.ZodType<string>,
  valueSchema: z.ZodType<RecordValues[Type]>,
) {
  return z.object({
    type: z.literal(type),
    key: keySchema,
    value: valueSchema.refine(hasOnlyStorableText, "Must not contain U+0000 or a lone surrogate"),
    updatedAt: timestampSchema,
    entryId: idSchema,
  });
}

const presetSchema = z.object({
  name: presetNameSchema,
  params: patchSchema,
  origin: z.enum(["freeplay", "checkpoint"]),
  actId: actIdSchema.nullable(),
  createdAt: timestampSchema,
  deleted: z.boolean(),
});

const lessonProgressSchema = z.object({
  status: z.enum(["notStarted", "inProgress", "complete"]),
  stepIndex: countSchema,
  missedStepIds: stepIdsSchema,
  retryStepIds: stepIdsSchema,
  completedAt: timestampSchema.nullable(),
});

const reviewItemSchema = z.object({
  dueAt: timestampSchema,
  correctStreak: countSchema,
  cleared: z.boolean(),
});

const dailyAttemptSchema = z.object({ passed: z.boolean(), tries: countSchema });

const drillRoundSchema = z.object({
  skillId: skillIdSchema,
  correctCount: countSchema,
  questionCount: countSchema,
  nextDifficulty: z.number(),
  trialHistory: z.array(z.number()).max(MAX_TRIAL_HISTORY_LENGTH),
  threshold: z.number().nullable(),
  completedAt: timestampSchema,
});

const profileSchema = z.object({
  experienceLevel: z.enum(EXPERIENCE_LEVELS).nullable(),
  reminderTime: z.string().regex(REMINDER_TIME_PATTERN).nullable(),
  pushToken: z.string().max(4096).nullable(),
});

export const syncRecordSchema = z
  .discriminatedUnion("type", [
    defineRecord("preset", idSchema, presetSchema),
    defineRecord("lessonProgress", lessonIdSchema, lessonProgressSchema),
    defineRecord("reviewItem", stepIdSchema, reviewItemSchema),
    defineRecord("dailyAttempt", localDateSchema, dailyAttemptSchema),
    defineRecord("drillRound", idSchema, drillRoundSchema),
    defineRecord("profile", z.string().regex(new RegExp(`^${PROFILE_KEY}$`)), profileSchema),
  ])
  .openapi("SyncRecord");
