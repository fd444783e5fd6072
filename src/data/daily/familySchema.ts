import { z } from "zod";

import { getControlDefinition } from "@/domain/synth/controls";
import { findValueErrors } from "@/domain/synth/patchValidation";

import { CONTROL_COUNT_BY_WEEKDAY } from "./dailyCycle";
import { MAX_TOLERANCE } from "../course/lessonSchema";
import { controlIdSchema, patchOverridesSchema, textSchema } from "../course/parseContent";

const controlValueSchema = z.union([z.number(), z.string(), z.boolean()]);

const familyControlSchema = z
  .strictObject({
    id: controlIdSchema,
    /** The learner's starting value on a day when the control is graded. */
    start: controlValueSchema,
    /** Each day's target has one of these values, whether or not the control is graded. */
    targets: z.array(controlValueSchema).min(1),
    /** The options that a selector offers. The default is all of them. */
    choices: z.array(textSchema).min(2).optional(),
    tolerance: z.number().positive().max(MAX_TOLERANCE).optional(),
  })
  .superRefine(({ id, start, targets }, context) => {
    const messages = [start, ...targets].flatMap((value) =>
      findValueErrors(id, value, getControlDefinition(id)),
    );
    for (const message of messages) context.addIssue({ code: "custom", message });
  });

export const familySchema = z.strictObject({
  /** The act whose color the day takes. */
  actId: z.int().positive(),
  /** A day's name is one of `adjectives`, then `noun`. */
  noun: textSchema,
  adjectives: z.array(textSchema).min(1),
  description: textSchema,
  explanation: textSchema,
  backingTrackAsset: textSchema,
  sequence: textSchema,
  basePatch: patchOverridesSchema,
  /** The first control defines the family, so it is graded on every day. */
  controls: z.array(familyControlSchema).min(Math.max(...CONTROL_COUNT_BY_WEEKDAY)),
});

export type DailyFamily = z.infer<typeof familySchema>;
export type FamilyControl = z.infer<typeof familyControlSchema>;
