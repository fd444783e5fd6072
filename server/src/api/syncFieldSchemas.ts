import { z } from "@hono/zod-openapi";

import { ACT_COUNT, LESSON_ID_PATTERN, SKILL_ID_PATTERN, STEP_ID_PATTERN } from "../../../domain/sync/limits";
import { formatTimestamp } from "../../../domain/time";

/** Later times have a six-digit year, which does not sort as a string. */
const MAX_TIME_MS = Date.parse("9999-12-31T23:59:59.999Z");

export const idSchema = z.guid().toLowerCase();

/** The merge rules compare timestamps as strings, so every accepted spelling becomes the canonical one. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine((text) => Date.parse(text) >= 0 && Date.parse(text) <= MAX_TIME_MS, "Must be in 1970 to 9999")
  .transform((text) => formatTimestamp(Date.parse(text)));

/** The range bounds the size of `Totals.passedDates`. */
export const localDateSchema = z.iso
  .date()
  .refine((date) => date >= "2020-01-01" && date <= "2100-12-31", "Must be in 2020 to 2100");

export const countSchema = z.int().min(0);
export const actIdSchema = z.int().min(1).max(ACT_COUNT);
export const lessonIdSchema = z.string().regex(LESSON_ID_PATTERN);
export const stepIdSchema = z.string().regex(STEP_ID_PATTERN);
export const skillIdSchema = z.string().regex(SKILL_ID_PATTERN);
