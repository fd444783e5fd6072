import { z } from "@hono/zod-openapi";

import { isAchievementCode } from "../../../domain/achievements/definitions";
import type { ProgressEvent } from "../../../domain/progress/events";
import type { Totals } from "../../../domain/progress/totals";
import {
  actIdSchema,
  countSchema,
  idSchema,
  lessonIdSchema,
  localDateSchema,
  skillIdSchema,
  timestampSchema,
} from "./syncFieldSchemas";

function defineEvent<Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) {
  return z.object({ id: idSchema, type: z.literal(type), occurredAt: timestampSchema, ...shape });
}

export const progressEventSchema = z.discriminatedUnion("type", [
  defineEvent("lessonCompleted", { lessonId: lessonIdSchema, isPerfect: z.boolean() }),
  defineEvent("checkpointPassed", { actId: actIdSchema, isFirstTry: z.boolean() }),
  defineEvent("dailyPassed", { date: localDateSchema, isFirstTry: z.boolean() }),
  defineEvent("placementPassed", { actId: actIdSchema }),
  defineEvent("drillCompleted", {
    skillId: skillIdSchema,
    correctCount: countSchema,
    questionCount: countSchema,
  }),
  defineEvent("achievementUnlocked", {
    code: z.string().refine(isAchievementCode, "Must be an achievement code"),
  }),
  defineEvent("heartLost", {}),
  defineEvent("heartRestored", {}),
]) satisfies z.ZodType<ProgressEvent>;

export const totalsSchema = z
  .object({
    xp: countSchema,
    heartEvents: z.array(
      z.object({ id: idSchema, type: z.enum(["heartLost", "heartRestored"]), occurredAt: timestampSchema }),
    ),
    completedLessonIds: z.array(lessonIdSchema),
    checkpointActIds: z.array(actIdSchema),
    placementActIds: z.array(actIdSchema),
    passedDates: z.array(z.object({ first: localDateSchema, last: localDateSchema })),
    achievements: z.array(z.object({ code: z.string(), unlockedAt: timestampSchema })),
    perfectLessonCount: countSchema,
    firstTryCount: countSchema,
    drillRoundCount: countSchema,
    perfectDrillCount: countSchema,
  })
  .openapi("Totals") satisfies z.ZodType<Totals>;
