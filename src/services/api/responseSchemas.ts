import { z } from "zod";

import { recordSchema, totalsSchema, userSchema } from "@/src/storage/schemas";

import type { components } from "./apiTypes.generated";

type Schemas = components["schemas"];

/** A record from a newer release that this one cannot read is skipped, so that it does not block the rest. */
const readableRecordSchema = recordSchema.optional().catch(undefined);

export const sessionSchema = z.object({
  token: z.string(),
  user: userSchema.extend({ createdAt: z.string() }),
}) satisfies z.ZodType<Schemas["Session"]>;

export const pushResponseSchema = z.object({
  results: z.array(
    z.discriminatedUnion("status", [
      z.object({ id: z.string(), status: z.literal("accepted"), record: readableRecordSchema }),
      z.object({ id: z.string(), status: z.literal("rejected"), reason: z.string() }),
    ]),
  ),
}) satisfies z.ZodType<Schemas["PushResponse"]>;

export const pullResponseSchema = z.object({
  records: z
    .array(readableRecordSchema)
    .transform((records) => records.filter((record) => record !== undefined)),
  totals: totalsSchema,
  revision: z.int(),
  hasMore: z.boolean(),
}) satisfies z.ZodType<Schemas["PullResponse"]>;
